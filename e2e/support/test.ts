import { test as base, expect } from '@playwright/test';

/** Every test fails on a console error, or on a request that leaves the preview's origin. */
export const test = base.extend<{ expectedErrorPattern: RegExp | undefined }>({
  expectedErrorPattern: [undefined, { option: true }],
  page: async ({ page, baseURL, expectedErrorPattern }, runTest) => {
    const problems: string[] = [];
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('request', (request) => {
      const url = request.url();
      if (!url.startsWith('data:') && new URL(url).origin !== baseURL)
        problems.push(`request to ${url}`);
    });
    // A development server would otherwise reload the page whenever a file is saved.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await runTest(page);
    expect(problems.filter((problem) => !expectedErrorPattern?.test(problem))).toEqual([]);
  },
});
