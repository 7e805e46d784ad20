import { defineConfig } from '@playwright/test';
import { findChromium } from './support/findChromium';

export default defineConfig({
  globalSetup: './support/compileServer.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  // Each worker runs its own server, database and browser.
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    viewport: { width: 390, height: 844 },
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
});
