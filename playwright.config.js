import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from './e2e/support/chromiumLaunchOptions.js';

const PORT = 8099;

const exportServer = {
  command: `expo export --platform web --output-dir dist/web && expo serve dist/web --port ${PORT}`,
  port: PORT,
  timeout: 600_000,
};

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  timeout: 60_000,
  // Touch timing varies on a shared machine. A test that needs a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  // APP_URL points the tests at a running dev server in place of a fresh export.
  webServer: process.env.APP_URL ? undefined : exportServer,
  use: {
    baseURL: process.env.APP_URL ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    launchOptions: chromiumLaunchOptions,
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.js' },
    { name: 'screenshots', testMatch: 'captureScreenshots.js' },
    { name: 'benchmark', testDir: 'benchmark/screens', testMatch: 'measureScreens.js' },
  ],
});
