import { test as baseTest, expect } from '@playwright/test';
import { recordBrowserErrors } from './browser-errors.mjs';
import { WEBSITE_DIRECTORY, startSchool } from './start-school.mjs';

export { expect };

/** Gives each test its own school, and fails a test in which the browser reports an error. */
export const test = baseTest.extend({
  websiteDirectory: [WEBSITE_DIRECTORY, { option: true }],
  hasImportSchedule: [false, { option: true }],

  async school({ websiteDirectory, hasImportSchedule }, runTest) {
    const school = await startSchool({ websiteDirectory, hasImportSchedule });
    await runTest(school);
    await school.stopSchool();
  },

  baseURL: ({ school }, runTest) => runTest(school.url),

  async context({ context }, runTest) {
    const browserErrors = await recordBrowserErrors(context);
    await runTest(context);
    expect(browserErrors, 'errors in the browser').toEqual([]);
  },
});
