import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { API_URL, PREVIEW_PORT, PREVIEW_URL } from './support/addresses';

const PHONE_VIEWPORT = { width: 390, height: 844 };

const executablePath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

function defineScreenProject(name, use, metadata = {}) {
  return { name, testDir: 'screens', use, metadata };
}

export default defineConfig({
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? 'test-results',
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'journeys', testDir: 'journeys' },
    defineScreenProject('light', { deviceScaleFactor: 2 }, { scansAccessibility: true }),
    defineScreenProject('dark', { colorScheme: 'dark' }),
    defineScreenProject('arabic', { locale: 'ar-EG' }),
    defineScreenProject('german', { locale: 'de-DE' }),
    defineScreenProject('narrow', { viewport: { width: 320, height: 568 } }),
  ],
});
