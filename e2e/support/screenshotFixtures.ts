import { createInstance } from 'i18next';
import { en } from '../../src/i18n/en';
import { fr } from '../../src/i18n/fr';
import { signInAgent } from './agents';
import { test as baseTest } from './fixtures';

const ANIMATION_TIMEOUT_MS = 700;

export const test = baseTest.extend({
  /** Translates into the project's language, to find controls by their label. */
  t: async ({ locale }, use) =>
    use(
      await createInstance().init({
        lng: locale.slice(0, 2),
        resources: { en: { translation: en }, fr: { translation: fr } },
        interpolation: { escapeValue: false },
      }),
    ),

  /** The seeded Pro agent. Every screenshot shares it, so do not change its records. */
  establishedAgent: async ({}, use) => use(await signInAgent('established')),

  /** Waits for `locator` and saves `screenshots/<project>/<name>.png`. */
  captureScreen: async ({ page }, use, testInfo) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 28 } });
    await use(async (name, locator) => {
      await locator.first().waitFor();
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await page.screenshot({ path: `screenshots/${testInfo.project.name}/${name}.png` });
    });
  },
});
