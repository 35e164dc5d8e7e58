import { runCli } from '../../backend/tests/support/processes.js';
import { expect, test } from '../support/fixtures.mjs';
import { getButton, getHeading } from '../support/locators.mjs';
import {
  USERNAME,
  chooseClass,
  expectCell,
  openTab,
  signIn,
  signInWithLesson,
  signOut,
  submitCredentials,
} from '../support/user-actions.mjs';

/** Closing the only tab ends the browser session, because sessionStorage belongs to the tab. */
async function reopenWebsite(page) {
  const newPage = await page.context().newPage();
  await page.close();
  await newPage.goto('/');
  return newPage;
}

test('by default a sign-in ends with the browser session', async ({ page }) => {
  await signIn(page);
  const newPage = await reopenWebsite(page);

  await expect(getButton(newPage, 'Sign in')).toBeVisible();
});

test('"Keep me signed in" outlasts the browser session', async ({ page }) => {
  await signIn(page, { isPersistent: true });
  const newPage = await reopenWebsite(page);

  await expect(getHeading(newPage, 'Substitutions')).toBeVisible();
});

test('a session that the server ends asks for sign-in and keeps the timetable', async ({
  page,
  school,
}) => {
  await signInWithLesson(page);
  await runCli(school.database, ['set-password', USERNAME], { input: 'new password\n' });

  await expect(page.getByRole('alert')).toContainText('Please sign in again');
  await submitCredentials(page, { password: 'new password' });
  await openTab(page, 'Timetable');
  await expectCell(page, 'Tuesday, period 3', 'Math');
});

test('signing out deletes the timetable', async ({ page }) => {
  await signInWithLesson(page);
  await signOut(page);

  await submitCredentials(page);
  await chooseClass(page, '8b');
  await openTab(page, 'Timetable');
  await expectCell(page, 'Tuesday, period 3', 'free');
});

test('signing out leaves no session and no user data in the browser', async ({ page }) => {
  const findUserKeys = () =>
    page.evaluate(() =>
      Object.keys({ ...localStorage, ...sessionStorage }).filter((key) => /session|user/.test(key)),
    );
  await signInWithLesson(page, { isPersistent: true });
  expect(await findUserKeys()).not.toEqual([]);
  await signOut(page);

  expect(await findUserKeys()).toEqual([]);
});
