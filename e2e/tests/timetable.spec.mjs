import { expect, test } from '../support/fixtures.mjs';
import { activateWithKeyboard, pressTabUntil } from '../support/keyboard.mjs';
import { getButton, getCell, getField, getSheet, getTab } from '../support/locators.mjs';
import {
  addLesson,
  expectCell,
  openTab,
  signIn,
  signInWithLesson,
} from '../support/user-actions.mjs';

test('a lesson entered with the mouse is still there after a reload', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'Timetable');
  await addLesson(page, 'Tuesday, period 3', { subject: 'Geology', room: 'B12' });
  await page.reload();

  await expectCell(page, 'Tuesday, period 3', 'Geology, B12');
});

test('a double lesson can be entered with the keyboard alone', async ({ page }) => {
  await signIn(page);
  await activateWithKeyboard(page, getTab(page, 'Timetable'));
  await activateWithKeyboard(page, getCell(page, 'Tuesday, period 1'));
  await activateWithKeyboard(page, page.getByRole('combobox', { name: 'Subject' }));
  await expect(getField(page, 'Search or type your own')).toBeFocused();
  await page.keyboard.type('electro');
  await page.keyboard.press('Enter');
  await expect(getField(page, 'Search or type your own')).toBeHidden();
  await pressTabUntil(page, getField(page, 'Room'));
  await page.keyboard.type('P2');
  await pressTabUntil(page, page.getByRole('switch', { name: 'Also period 2' }));
  await page.keyboard.press('Space');
  await activateWithKeyboard(page, getButton(page, 'Save'));

  await expectCell(page, 'Tuesday, period 1', 'Electronics club, P2');
  await expectCell(page, 'Tuesday, period 2', 'Electronics club, P2');
});

test('Escape closes the Lesson editor and returns the focus to its cell', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'Timetable');
  await activateWithKeyboard(page, getCell(page, 'Tuesday, period 1'));
  await expect(getSheet(page, 'Tuesday, period 1')).toBeVisible();
  await page.keyboard.press('Escape');

  await expect(getSheet(page, 'Tuesday, period 1')).toBeHidden();
  await expect(getCell(page, 'Tuesday, period 1')).toBeFocused();
});

test("two browser tabs keep each other's lessons", async ({ page, context }) => {
  await signInWithLesson(page, { isPersistent: true });
  const otherPage = await context.newPage();
  await otherPage.goto('/timetable');
  await addLesson(otherPage, 'Monday, period 1', { subject: 'Art' });
  await page.bringToFront();
  await addLesson(page, 'Friday, period 2', { subject: 'Biology' });
  await otherPage.bringToFront();
  await otherPage.reload();

  await expectCell(otherPage, 'Monday, period 1', 'Art');
  await expectCell(otherPage, 'Tuesday, period 3', 'Math');
  await expectCell(otherPage, 'Friday, period 2', 'Biology');
});
