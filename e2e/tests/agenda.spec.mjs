import { format, nextFriday, nextMonday, nextTuesday } from 'date-fns';
import {
  formatSchoolDate,
  getNextSchoolDay,
  getSchoolDay,
} from '../../dev/sample-school/school-calendar.js';
import { expect, test } from '../support/fixtures.mjs';
import { getButton, getEntryRows, getHeading } from '../support/locators.mjs';
import { CHANGE_NOTE } from '../support/sample-plan.mjs';
import { waitForServiceWorker } from '../support/service-worker.mjs';
import { addLesson, openTab, signIn, signInWithLesson } from '../support/user-actions.mjs';

const FRIDAY = nextFriday(new Date());
const MONDAY = nextMonday(FRIDAY);

async function expectDay(page, date) {
  await expect(getHeading(page, format(date, 'EEEE'))).toBeVisible();
  await expect(page.getByText(new RegExp(`^${format(date, 'd MMMM')} · Week [AB]$`))).toBeVisible();
}

async function openAgenda(page, date) {
  await page.goto(`/agenda?date=${formatSchoolDate(date)}`);
  await expectDay(page, date);
}

async function dragHorizontally(page, startX, endX, y = page.viewportSize().height / 2) {
  await page.mouse.move(startX, y);
  await page.mouse.down();
  await page.mouse.move(endX, y, { steps: 10 });
  await page.mouse.up();
}

test('a drag to the left leads from Friday to Monday', async ({ page }) => {
  await signInWithLesson(page);
  await openAgenda(page, FRIDAY);
  await dragHorizontally(page, 330, 80);

  await expectDay(page, MONDAY);
});

test('a drag to the right leads from Monday to Friday', async ({ page }) => {
  await signInWithLesson(page);
  await openAgenda(page, MONDAY);
  await dragHorizontally(page, 80, 330);

  await expectDay(page, FRIDAY);
});

test('a drag that starts on a substitution changes the day and opens no sheet', async ({
  page,
}) => {
  await signInWithLesson(page);
  await openTab(page, 'Agenda');
  const row = getEntryRows(page).first();
  await row.scrollIntoViewIfNeeded();
  const { y, height } = await row.boundingBox();
  await dragHorizontally(page, 330, 120, y + height / 2);

  await expectDay(page, getSchoolDay(new Date(), 1));
  await expect(page.locator('[aria-modal=true]')).toHaveCount(0);
});

test('the arrow keys move by one school day', async ({ page }) => {
  await signIn(page);
  await openAgenda(page, FRIDAY);

  await page.keyboard.press('ArrowRight');
  await expectDay(page, MONDAY);
  await page.keyboard.press('ArrowLeft');
  await expectDay(page, FRIDAY);
});

test('the week strip opens a day with its lessons', async ({ page }) => {
  const tuesday = nextTuesday(MONDAY);
  await signIn(page);
  await openTab(page, 'Timetable');
  // The sample school has no entry for 8b in period 7.
  await addLesson(page, 'Tuesday, period 7', { subject: 'Math', room: '204' });
  await openAgenda(page, MONDAY);
  await page.getByRole('button', { name: format(tuesday, 'EEEE, d MMMM') }).click();

  await expectDay(page, tuesday);
  await expect(page.getByRole('group', { name: 'Math, period 7, Room 204' })).toBeInViewport();
});

test('"Today" leaves the date of the URL for the current school day', async ({ page }) => {
  await signIn(page);
  // From the cache, the screen can load before its navigator is ready.
  await waitForServiceWorker(page);
  await openAgenda(page, MONDAY);
  await getButton(page, 'Today').click();

  await expectDay(page, getSchoolDay(new Date(), 0));
});

test('an imported cancellation strikes the lesson through', async ({ page, school }) => {
  const date = getNextSchoolDay(new Date());
  await signIn(page);
  await openTab(page, 'Timetable');
  await addLesson(page, `${format(date, 'EEEE')}, period 8`, { subject: 'Chemistry' });
  await openAgenda(page, date);
  await expect(page.getByRole('group', { name: 'Chemistry, period 8' })).toBeVisible();
  school.publishChange();
  await school.importPlan();

  const row = getEntryRows(page).filter({ hasText: CHANGE_NOTE });
  await expect(row).toContainText('Cancelled');
  await expect(row.getByText('Chemistry')).toHaveCSS('text-decoration-line', 'line-through');
});
