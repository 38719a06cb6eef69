import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';

export default defineConfig({
  globalSetup: './e2e/support/startEnvironment.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    // Chromium asks before a page that Playwright serves from disk may call the API on localhost.
    permissions: ['local-network-access'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'screens', testDir: 'e2e/screens', use: { deviceScaleFactor: 2 }, timeout: 300_000 },
  ],
});
