import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './scripts/support/chromium';
import { PHONE_CONTEXT_OPTIONS } from './scripts/support/phoneContext';

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // Software WebGL uses several cores per page.
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 45_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    contextOptions: { reducedMotion: PHONE_CONTEXT_OPTIONS.reducedMotion },
    launchOptions: getLaunchOptions(),
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
});
