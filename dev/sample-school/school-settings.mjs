import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { getHolidayDates } from './school-calendar.js';

export const ACCOUNTS_PATH = fileURLToPath(new URL('accounts.csv', import.meta.url));

export const baseSettings = JSON.parse(readFileSync(new URL('school.json', import.meta.url)));

/**
 * Writes the file for `configure-school` and returns its path. It adds a holiday ahead of `now` to
 * school.json and uses this computer's time zone, so that school, server and app agree on today.
 */
export async function writeSchoolSettings(outputDirectory, now = new Date()) {
  const settings = {
    ...baseSettings,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    holidays: [{ name: 'Schulferien', ...getHolidayDates(now) }],
  };
  const settingsPath = path.join(outputDirectory, 'school.json');
  await writeFile(settingsPath, JSON.stringify(settings, null, 2));
  return settingsPath;
}
