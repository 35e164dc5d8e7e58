import { expect } from '@playwright/test';
import { getButton, getCell, getField, getHeading, getSheet, getTab } from './locators.mjs';

// An account of the sample school.
export const USERNAME = 'l.sommer';
export const PASSWORD = 'freistunde';

export async function submitCredentials(
  page,
  { username = USERNAME, password = PASSWORD, isPersistent = false } = {},
) {
  await getField(page, 'Username').fill(username);
  await getField(page, 'Password').fill(password);
  if (isPersistent) await page.getByRole('checkbox', { name: 'Keep me signed in' }).check();
  await getButton(page, 'Sign in').click();
}

export async function chooseClass(page, classId) {
  await page.getByRole('radio', { name: classId, exact: true }).click();
  await getButton(page, 'Save').click();
}

export async function waitForPlan(page) {
  await expect(getHeading(page, 'Substitutions')).toBeVisible();
  await expect(page.getByRole('main').getByText('Last updated')).toBeVisible();
}

/** Signs in for the first time in this browser, as a student of 8b, and ends on Substitutions. */
export async function signIn(page, credentials) {
  await page.goto('/');
  await submitCredentials(page, credentials);
  await chooseClass(page, '8b');
  await waitForPlan(page);
}

export async function signOut(page) {
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign out and delete').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
}

export async function openTab(page, name) {
  await getTab(page, name).click();
  await expect(page).toHaveTitle(`${name} · Freistunde`);
}

export async function closeSheet(page) {
  await getButton(page, 'Close').click();
  await expect(page.locator('[aria-modal=true]')).toHaveCount(0);
}

/** Fills a free cell of the open Timetable with the mouse. */
export async function addLesson(page, cellName, { subject, room = '' }) {
  await getCell(page, cellName).click();
  await page.getByRole('combobox', { name: 'Subject' }).click();
  await page.getByRole('dialog').last().getByText(subject, { exact: true }).click();
  await getField(page, 'Room').fill(room);
  await getButton(page, 'Save').click();
  await expect(getSheet(page, cellName)).toBeHidden();
}

export async function signInWithLesson(page, credentials) {
  await signIn(page, credentials);
  await openTab(page, 'Timetable');
  await addLesson(page, 'Tuesday, period 3', { subject: 'Math' });
}

/** Returns the link that the open Timetable shares. */
export async function copyShareLink(page) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  // Without a system share sheet, which Chromium has on some systems, the link is copied.
  await page.evaluate(() => delete Navigator.prototype.share);
  await getButton(page, 'Timetable options').click();
  await page.getByRole('button', { name: 'Share timetable' }).click();
  await getButton(page, 'Share link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  await closeSheet(page);
  return page.evaluate(() => navigator.clipboard.readText());
}

export async function expectCell(page, cellName, content) {
  await expect(getCell(page, cellName)).toHaveAccessibleName(`${cellName}: ${content}`);
}
