import { defineConfig } from '@playwright/test';
import { CHROMIUM, PHONE } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/support/buildBrowserApp.ts',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: CHROMIUM,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
