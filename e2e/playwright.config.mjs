import { defineConfig } from '@playwright/test';
import { BROWSER_OPTIONS, CONTEXT_OPTIONS } from './support/browser-options.mjs';
import { setMiddayTimeZone } from './support/time-zone.mjs';

const timezoneId = setMiddayTimeZone();

export default defineConfig({
  testDir: 'tests',
  outputDir: 'test-results',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The timeouts only end a failing test. They leave room for a slow, busy computer.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...CONTEXT_OPTIONS,
    launchOptions: BROWSER_OPTIONS,
    actionTimeout: 20_000,
    timezoneId,
    screenshot: 'only-on-failure',
  },
});
