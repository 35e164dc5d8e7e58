import { format } from 'date-fns';
import { formatSchoolDate, getNextSchoolDay } from '../../dev/sample-school/school-calendar.js';
import { expectAccessible } from '../support/accessibility.mjs';
import { test } from '../support/fixtures.mjs';
import { getButton, getCell, getField, getHeading, getSheet } from '../support/locators.mjs';
import { CHANGE_NOTE } from '../support/sample-plan.mjs';
import { waitForServiceWorker } from '../support/service-worker.mjs';
import {
  addLesson,
  closeSheet,
  copyShareLink,
  openTab,
  signIn,
  signInWithLesson,
  submitCredentials,
} from '../support/user-actions.mjs';

const KINDS = ['cancelled', 'substitute', 'roomChange', 'shifted', 'exam', 'other'];

/** Adds an entry of each kind to the next school day, so that every colour is on screen. */
async function importEveryKind(school) {
  for (const kind of KINDS) school.publishChange({ kind });
  await school.importPlan();
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`axe finds nothing serious in the ${colorScheme} theme on`, () => {
    test.use({ colorScheme });

    test('Sign-in and Class setup', async ({ page }) => {
      await page.goto('/');
      await getButton(page, 'Sign in').click();
      await expectAccessible(page, page.getByText('Enter your username'));
      await submitCredentials(page, { password: 'mistyped' });
      await expectAccessible(page, page.getByText('Username or password wrong'));
      await submitCredentials(page);
      await page.getByRole('radio', { name: '8b' }).click();
      await expectAccessible(page, getHeading(page, 'Your class'));
      await page.getByRole('radio', { name: 'Teacher' }).click();
      await expectAccessible(page, getField(page, 'Teacher code (optional)'));
    });

    test('Substitutions, its sheet and My courses', async ({ page, school }) => {
      await importEveryKind(school);
      await signIn(page);
      await expectAccessible(page, page.getByText(CHANGE_NOTE));
      await page.getByText(CHANGE_NOTE).click();
      await expectAccessible(page, getSheet(page, 'Chemistry'));
      await getButton(page, 'Not my course').click();
      await page.goto('/courses');
      await expectAccessible(page, page.getByText('Hidden courses'));
    });

    test('Agenda', async ({ page, school }) => {
      const date = getNextSchoolDay(new Date());
      await importEveryKind(school);
      await signIn(page);
      await openTab(page, 'Agenda');
      await expectAccessible(page, getButton(page, 'Go to Timetable'));
      await openTab(page, 'Timetable');
      await addLesson(page, `${format(date, 'EEEE')}, period 5`, { subject: 'Math' });
      await page.goto(`/agenda?date=${formatSchoolDate(date)}`);
      await expectAccessible(page, page.getByText(CHANGE_NOTE));
    });

    test('Timetable and the Lesson editor', async ({ page }) => {
      await signInWithLesson(page);
      await expectAccessible(page, getHeading(page, 'Timetable'));
      await getCell(page, 'Tuesday, period 3').click();
      await expectAccessible(page, getSheet(page, 'Tuesday, period 3'));
      await getButton(page, 'Delete').click();
      await expectAccessible(page, getButton(page, 'Delete lesson'));
      await getButton(page, 'Cancel').click();
      await page.getByRole('combobox', { name: 'Subject' }).click();
      await expectAccessible(page, getField(page, 'Search or type your own'));
    });

    test('the Timetable options and a shared timetable', async ({ page }) => {
      await signInWithLesson(page);
      const link = await copyShareLink(page);
      await getButton(page, 'Timetable options').click();
      await expectAccessible(page, getSheet(page, 'Timetable'));
      await page.getByRole('button', { name: 'Share timetable' }).click();
      await expectAccessible(page, page.getByRole('img', { name: 'QR code of your timetable' }));
      await page.goto(link);
      await expectAccessible(page, getHeading(page, 'Shared timetable'));
      await getButton(page, 'Use this timetable').click();
      await expectAccessible(page, getSheet(page, 'Replace your timetable?'));
    });

    test('Menu and its allergen legend', async ({ page, context }) => {
      await signIn(page);
      await openTab(page, 'Menu');
      await expectAccessible(page, page.getByText('Apfelstreusel').first());
      await waitForServiceWorker(page);
      await context.setOffline(true);
      await expectAccessible(page, page.getByRole('alert'));
      await getButton(page, 'Allergens').click();
      await expectAccessible(page, getSheet(page, 'Allergens'));
    });

    test('Settings, its sheets and About', async ({ page }) => {
      await signIn(page);
      await openTab(page, 'Settings');
      await expectAccessible(page, getHeading(page, 'Settings'));
      for (const [buttonName, sheetName] of [
        ['Language', 'Language'],
        ['Appearance', 'Appearance'],
        ['Sign out', 'Sign out?'],
      ]) {
        await page.getByRole('button', { name: buttonName }).click();
        await expectAccessible(page, getSheet(page, sheetName));
        await closeSheet(page);
      }
      await getButton(page, 'About and icon credits').click();
      await expectAccessible(page, getHeading(page, 'About'));
    });

    test('the side bar and the pages for a wrong link', async ({ page }) => {
      await page.setViewportSize({ width: 1280, height: 800 });
      await signIn(page);
      await openTab(page, 'Agenda');
      await expectAccessible(page, getButton(page, 'Previous week'));
      await page.goto('/share#damaged');
      await expectAccessible(page, page.getByText('This link is damaged or incomplete'));
      await page.goto('/no-such-page');
      await expectAccessible(page, page.getByText('This page does not exist'));
    });
  });
}
