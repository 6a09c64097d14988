import path from 'node:path';

import { test as baseTest, expect } from '@playwright/test';
import axe from 'axe-core';

import { AppDriver } from './app_driver';
import { PageActivity } from './page_activity';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../screenshots');

async function listSeriousViolations(page) {
  // The library's source is large, so each page load receives it once.
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate("axe.run({ resultTypes: ['violations'] })");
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

  /** The app in a second browser context, which shares no storage with `app`. */
  secondApp: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(new AppDriver(await context.newPage()));
    await context.close();
  },

  /** Saves a screenshot and scans the screen for accessibility violations. */
  captureScreen: async ({ page }, provide, { project }) => {
    const activity = new PageActivity(page);
    await provide(async (screenName) => {
      await activity.waitUntilIdle();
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
