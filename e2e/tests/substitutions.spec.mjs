import { formatSchoolDate, getSchoolDay } from '../../dev/sample-school/school-calendar.js';
import { expect, test } from '../support/fixtures.mjs';
import { getButton, getEntryRows } from '../support/locators.mjs';
import { CHANGE_NOTE, expectEntriesOfClass } from '../support/sample-plan.mjs';
import { openTab, signIn } from '../support/user-actions.mjs';

const MARKUP = '<img src=/injected.png><b>fett</b>';

test('a student of 8b sees only the entries of 8b', async ({ page }) => {
  await signIn(page);

  await expectEntriesOfClass(page, '8b');
});

test.describe('with the import schedule', () => {
  test.use({ hasImportSchedule: true });

  test('a change that the school publishes appears by itself', async ({ page, school }) => {
    const streamResponse = page.waitForResponse('/api/push/stream');
    await signIn(page);
    await streamResponse;
    school.publishChange();

    await expect(getEntryRows(page).filter({ hasText: CHANGE_NOTE })).toHaveAccessibleName(
      `Chemistry, period 8, Teacher NEU, Room C2, Cancelled, ${CHANGE_NOTE}, new`,
    );
  });
});

test('"Not my course" hides an entry, also after a reload', async ({ page, school }) => {
  school.publishChange();
  await school.importPlan();
  await signIn(page);
  await page.getByText(CHANGE_NOTE).click();
  await getButton(page, 'Not my course').click();
  await page.reload();

  await expect(page.getByText('1 entry hidden')).toBeVisible();
  await expect(page.getByText(CHANGE_NOTE)).toHaveCount(0);
});

test('markup in a note stays text', async ({ page, school }) => {
  school.publishChange({ note: MARKUP });
  await school.importPlan();
  await signIn(page);

  await expect(page.getByText(MARKUP)).toBeVisible();
});

test('markup in a dish name stays text', async ({ page, school }) => {
  const date = formatSchoolDate(getSchoolDay(new Date(), 0));
  await school.importCsv('menu', `date;dish;category\n${date};${MARKUP};main\n`);
  await signIn(page);
  await openTab(page, 'Menu');

  await expect(page.getByText(MARKUP)).toBeVisible();
});
