import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, MAILBOX_PORT, PREVIEW_PORT, PREVIEW_URL } from './support/addresses';

const PHONE_VIEWPORT = { width: 390, height: 844 };

const executablePath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

function defineScreenProject(name, use, metadata = {}) {
  // Transitions would only delay the captures. The journeys run with them.
  return {
    name,
    testDir: 'screens',
    use: { contextOptions: { reducedMotion: 'reduce' }, ...use },
    metadata,
  };
}

export default defineConfig({
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? 'test-results',
  fullyParallel: true,
  // The default of half the cores leaves a two-core machine idle while its one test waits.
  workers: '100%',
  retries: process.env.CI ? 1 : 0,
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
  webServer: [
    {
      command: `poetry run python -m dev --throwaway --port ${API_PORT} --inbox-port ${MAILBOX_PORT}`,
      cwd: path.join(__dirname, '../backend'),
      url: `${API_URL}/health`,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      reuseExistingServer: Boolean(process.env.E2E_API_PORT),
    },
    {
      command: `npx expo export --platform web && npx expo serve --port ${PREVIEW_PORT}`,
      cwd: path.join(__dirname, '../frontend/dev'),
      env: { EXPO_OFFLINE: '1' },
      url: PREVIEW_URL,
      timeout: 600_000,
      reuseExistingServer: Boolean(process.env.E2E_PREVIEW_PORT),
    },
  ],
  projects: [
    { name: 'journeys', testDir: 'journeys' },
    defineScreenProject('light', { deviceScaleFactor: 2 }, { scansAccessibility: true }),
    defineScreenProject('dark', { colorScheme: 'dark' }),
    defineScreenProject('arabic', { locale: 'ar-EG' }),
    defineScreenProject('german', { locale: 'de-DE' }),
    defineScreenProject('narrow', { viewport: { width: 320, height: 568 } }),
  ],
});
