import { defineConfig } from '@playwright/test';
import testConfig from '../playwright.config';

export default defineConfig(testConfig, {
  globalSetup: '../support/compileServer.ts',
  // Playwright empties this directory before each run.
  outputDir: '../../../../screenshots',
  testMatch: '*.capture.ts',
  timeout: 240_000,
  use: { contextOptions: { reducedMotion: 'reduce' } },
});
