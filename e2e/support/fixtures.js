import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver.js';

/** What libraries log only in a development bundle. */
const DEVELOPMENT_NOTICE_PATTERN = /deprecated|Reduced motion setting is enabled/;

/** Adds the `app` fixture, which fails a test on a console warning or an outside request. */
export const test = baseTest.extend({
  async app({ page, baseURL }, provideFixture) {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) problems.push(message.text());
    });
    page.on('request', (request) => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(baseURL)) problems.push(`Request to ${url}`);
    });

    // A dev server would hot-reload the page whenever a file changes, screenshots included.
    if (process.env.APP_URL) await page.routeWebSocket('**', () => {});

    await provideFixture(new AppDriver(page));
    const isExpected = (text) => process.env.APP_URL && DEVELOPMENT_NOTICE_PATTERN.test(text);
    expect(problems.filter((text) => !isExpected(text))).toEqual([]);
  },
});

export { expect };
