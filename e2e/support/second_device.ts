import { AppDriver } from './app_driver';
import { test as baseTest } from './fixtures';

export const test = baseTest.extend({
  /** The app in a second browser context, which shares no storage with `app`. */
  secondApp: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(new AppDriver(await context.newPage()));
    await context.close();
  },
});
