import { test as baseTest, expect } from '@playwright/test';
import { createAgent } from './agents';
import { Device } from './Device';

export { expect };

export const test = baseTest.extend({
  /** An empty, onboarded account on its trial. */
  agent: async ({}, use) => use(await createAgent()),

  device: async ({ page }, use) => {
    const device = await Device.attachToPage(page);
    await use(device);
    expect(device.uncaughtErrors).toEqual([]);
  },

  secondDevice: async ({ browser }, use) => {
    const context = await browser.newContext();
    await use(await Device.attachToPage(await context.newPage()));
    await context.close();
  },
});
