import { test as base, expect } from '@playwright/test';
import { API_URL, APP_URL } from './environment.js';

const ALLOWED_URL_PREFIXES = [APP_URL, API_URL, 'data:', 'blob:'];

/** The browser itself logs a 404, a 409 and a lost connection, all of which tests cause on purpose. */
const NETWORK_LOG = /^Failed to load resource/;

/** Every test fails on a console error or warning, and on a request to any other server. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const violations = [];
    page.on('pageerror', (error) => violations.push(error.message));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !NETWORK_LOG.test(message.text())) violations.push(message.text());
    });
    page.on('request', (request) => {
      if (!ALLOWED_URL_PREFIXES.some((prefix) => request.url().startsWith(prefix)))
        violations.push(request.url());
    });
    await page.goto('/');
    await runTest(page);
    expect(violations).toEqual([]);
  },
});

export { expect };
