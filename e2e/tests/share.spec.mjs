import { expect, test } from '../support/fixtures.mjs';
import { getButton, getHeading } from '../support/locators.mjs';
import {
  addLesson,
  chooseClass,
  copyShareLink,
  expectCell,
  signInWithLesson,
  signOut,
  submitCredentials,
} from '../support/user-actions.mjs';

async function createShareLink(page) {
  await signInWithLesson(page);
  return copyShareLink(page);
}

async function importAsNewUser(page, link) {
  await page.goto(link);
  await getButton(page, 'Sign in to use it').click();
  await submitCredentials(page, { username: 'j.winter' });
  await chooseClass(page, '8b');
  await getButton(page, 'Use this timetable').click();
  await expect(getHeading(page, 'Timetable')).toBeVisible();
}

test('a share link survives sign-in and the first Class setup', async ({ page }) => {
  const link = await createShareLink(page);
  await signOut(page);
  await importAsNewUser(page, link);

  await expectCell(page, 'Tuesday, period 3', 'Math');
});

test('no request holds the lessons of a share link', async ({ page, context }) => {
  const requests = [];
  context.on('request', (request) => requests.push(request));
  const link = await createShareLink(page);
  await signOut(page);
  await importAsNewUser(page, link);
  await page.reload();
  await expect(getHeading(page, 'Timetable')).toBeVisible();

  const [, lessonData] = new URL(link).hash.split('.');
  const requestTexts = requests.map((request) =>
    JSON.stringify([request.url(), request.headers(), request.postData()]),
  );
  expect(requestTexts).toContainEqual(expect.stringContaining('/share'));
  expect(requestTexts.filter((text) => text.includes(lessonData))).toEqual([]);
});

test('the preview of a share link survives a reload', async ({ page }) => {
  const link = await createShareLink(page);
  await page.goto(link);
  await expect(getHeading(page, 'Shared timetable')).toBeVisible();
  await page.reload();

  await expect(page.getByRole('img', { name: 'Tuesday, period 3: Math' })).toBeVisible();
  await expect(page).toHaveURL(link);
});

test('a share link replaces a timetable after a confirmation', async ({ page }) => {
  const link = await createShareLink(page);
  await addLesson(page, 'Monday, period 1', { subject: 'Art' });
  await page.goto(link);
  await getButton(page, 'Use this timetable').click();
  await getButton(page, 'Replace timetable').click();

  await expectCell(page, 'Monday, period 1', 'free');
  await expectCell(page, 'Tuesday, period 3', 'Math');
});

test('a truncated share link changes nothing', async ({ page }) => {
  const link = await createShareLink(page);
  await page.goto(link.slice(0, -3));
  await expect(page.getByText('This link is damaged or incomplete')).toBeVisible();
  await getButton(page, 'Back to Freistunde').click();

  await expectCell(page, 'Tuesday, period 3', 'Math');
});
