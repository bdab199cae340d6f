import { expect } from '@playwright/test';

/** Waits until the test-login sheet has opened: Playwright scrolls to a moving control, which cancels the press. */
export async function selectTestLogin(device, name) {
  const firstButton = device.getControl('New agent');
  await expect(firstButton).toBeInViewport();
  await (await firstButton.elementHandle()).waitForElementState('stable');
  await device.getControl(name).scrollIntoViewIfNeeded();
  await device.tapControl(name);
}
