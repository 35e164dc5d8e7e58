import { expect } from '@playwright/test';
import { getISODay } from 'date-fns';
import { FIXED_DAYS } from '../../dev/sample-school/fixed-rows.mjs';
import { getSchoolDay } from '../../dev/sample-school/school-calendar.js';
import { getEntryRows } from './locators.mjs';

/** The note of the first change that the sample school publishes. */
export const CHANGE_NOTE = 'Arbeitsblatt 1 bearbeiten';

/** Expects exactly the rows that the sample school lists for `classId`, which is 8b, K1 or K2. */
export async function expectEntriesOfClass(page, classId) {
  const expectedRows = [0, 1, 2]
    .flatMap((offset) => FIXED_DAYS[getISODay(getSchoolDay(new Date(), offset)) - 1].rows)
    .filter(([rowClassId]) => rowClassId === classId);

  await expect(getEntryRows(page)).toHaveCount(expectedRows.length);
  for (const [, periods, , substituteTeacher, , , originalTeacher] of expectedRows) {
    const teacher = originalTeacher || substituteTeacher;
    const name = new RegExp(`periods? ${periods.replace(' - ', '–')}, Teacher [^,]*${teacher}`);
    await expect(page.getByRole('button', { name })).not.toHaveCount(0);
  }
}
