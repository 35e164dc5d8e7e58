import { expect, test } from '../support/fixtures.mjs';
import { getButton, getField, getHeading } from '../support/locators.mjs';
import { expectEntriesOfClass } from '../support/sample-plan.mjs';
import { waitForServiceWorker } from '../support/service-worker.mjs';
import {
  chooseClass,
  openTab,
  signIn,
  submitCredentials,
  waitForPlan,
} from '../support/user-actions.mjs';

test('a wrong password shows an error and stays on Sign-in', async ({ page }) => {
  await page.goto('/');
  await submitCredentials(page, { password: 'mistyped' });

  await expect(page.getByRole('alert')).toContainText('Username or password wrong');
  await expect(page).toHaveURL('/sign-in');
});

test('signing in offline says that a connection is needed', async ({ page, context }) => {
  await page.goto('/');
  await expect(getField(page, 'Username')).toBeVisible();
  await waitForServiceWorker(page);
  await context.setOffline(true);
  await submitCredentials(page);

  await expect(page.getByRole('alert')).toContainText('No connection – sign-in needs internet');
});

test('the first sign-in leads through Class setup to Substitutions', async ({ page }) => {
  await page.goto('/');
  await submitCredentials(page);
  await expect(getHeading(page, 'Your class')).toBeVisible();
  await chooseClass(page, '8b');

  await expect(page).toHaveURL('/substitutions');
  await expect(getButton(page, 'Change class: 8b')).toBeVisible();
});

test('changing the class in Settings shows the entries of the new class', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Change class' }).click();
  await chooseClass(page, 'K1');

  await waitForPlan(page);
  await expectEntriesOfClass(page, 'K1');
});

test("the browser's back button leaves Class setup without saving", async ({ page }) => {
  await signIn(page);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Change class' }).click();
  await page.getByRole('radio', { name: 'K1' }).click();
  await page.goBack();

  await expect(getHeading(page, 'Settings')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Change class' })).toContainText('8b');
});
