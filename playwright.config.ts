import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/findChromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: require.resolve('./test/e2e/support/globalSetup'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    // The business is in Chicago, so every test also proves independence from the phone's zone.
    timezoneId: 'Asia/Tokyo',
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
