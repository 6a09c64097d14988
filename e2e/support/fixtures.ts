import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './app_driver';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../screenshots');

/** Longer than the app's longest transition. */
const SETTLE_TIMEOUT_MS = 1000;

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

export const test = baseTest.extend({
  app: async ({ page, locale }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await provide(new AppDriver(page, locale.split('-')[0]));
    expect(pageErrors).toEqual([]);
  },

  /** Saves a screenshot and scans the screen for accessibility violations. */
  captureScreen: async ({ page }, provide, { project }) => {
    await provide(async (screenName) => {
      await page.waitForTimeout(SETTLE_TIMEOUT_MS);
      await page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, project.name, `${screenName}.png`),
      });
      if (project.metadata.scansAccessibility) {
        expect.soft(await listSeriousViolations(page), screenName).toEqual([]);
      }
    });
  },
});

export { expect };
