import { defineConfig } from '@playwright/test';
import { API_PORT, API_URL, findChromium, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/environment';

const screenshotProject = { testMatch: 'screenshots/*.screens.ts' };

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-FR',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'benchmark', testMatch: 'benchmark/*.bench.ts' },
    { name: 'light', ...screenshotProject, use: { deviceScaleFactor: 2 } },
    { name: 'dark', ...screenshotProject, use: { deviceScaleFactor: 2, colorScheme: 'dark' } },
    {
      name: 'french',
      ...screenshotProject,
      use: { deviceScaleFactor: 2, locale: 'fr-FR', viewport: { width: 360, height: 780 } },
    },
  ],
  webServer: [
    {
      command: 'node --import tsx dev/index.ts --temporary-database',
      cwd: 'server',
      env: { PORT: String(API_PORT) },
      url: `${API_URL}/health`,
      timeout: 120_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
    },
    {
      command: `npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
    },
  ],
});
