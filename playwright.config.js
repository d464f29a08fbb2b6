import { defineConfig } from '@playwright/test';
import { APP_URL, getLaunchOptions } from './e2e/support/environment.js';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
