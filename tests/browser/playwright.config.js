import { defineConfig } from '@playwright/test';
import getLaunchOptions from '../../dev/chromium.js';

export default defineConfig({
  testMatch: '*.spec.js',
  globalSetup: './support/globalSetup.js',
  outputDir: '../../test-results',
  // The server source is plain ESM and needs no transpiling.
  build: { external: ['**/apps/api/**', '**/packages/rules/**'] },
  fullyParallel: true,
  forbidOnly: true,
  workers: 3,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Phoenix',
    screenshot: 'only-on-failure',
  },
});
