import { format } from 'date-fns';
import { getNextSchoolDay } from '../../dev/sample-school/school-calendar.js';
import { expect, test } from '../support/fixtures.mjs';
import { getEntryRows, getTab } from '../support/locators.mjs';
import { CHANGE_NOTE } from '../support/sample-plan.mjs';
import { openTab, signIn } from '../support/user-actions.mjs';

// The sample school publishes its changes for the next school day.
const WEEKDAY = format(getNextSchoolDay(new Date()), 'EEE');

/** A page cannot list its notifications, so this subclass of the real one records them. */
function recordNotifications() {
  window.shownNotifications = [];
  window.Notification = class extends Notification {
    constructor(title, options) {
      super(title, options);
      window.shownNotifications.push(this);
    }
  };
}

function getNotifications(page) {
  return page.evaluate(() => window.shownNotifications.map(({ title, body }) => ({ title, body })));
}

/** Entries on the open Substitutions screen count as seen, and raise no alert. */
async function signInAndOpenMenu(page) {
  await signIn(page);
  await openTab(page, 'Menu');
}

test.use({ permissions: ['notifications'] });
test.beforeEach(({ page }) => page.addInitScript(recordNotifications));

test('an import raises one notification and the count on the tab', async ({ page, school }) => {
  await signInAndOpenMenu(page);
  school.publishChange();
  await school.importPlan();

  await expect(getTab(page, 'Substitutions')).toHaveAccessibleName('Substitutions, 1 new');
  await expect
    .poll(() => getNotifications(page))
    .toEqual([
      {
        title: `1 new substitution for 8b (${WEEKDAY})`,
        body: `${WEEKDAY}, period 8: Chemistry is cancelled`,
      },
    ]);
});

test('a click on the notification opens its entry', async ({ page, school }) => {
  await signInAndOpenMenu(page);
  school.publishChange();
  await school.importPlan();
  await expect.poll(() => getNotifications(page)).toHaveLength(1);
  await page.evaluate(() => window.shownNotifications[0].dispatchEvent(new Event('click')));

  await expect(getEntryRows(page).filter({ hasText: CHANGE_NOTE })).toBeInViewport();
});

test('a withdrawn cancellation raises a notification', async ({ page, school }) => {
  school.publishChange();
  await school.importPlan();
  await signInAndOpenMenu(page);
  school.withdrawChange();
  await school.importPlan();

  await expect
    .poll(() => getNotifications(page))
    .toEqual([
      {
        title: `1 substitution withdrawn for 8b (${WEEKDAY})`,
        body: `${WEEKDAY}, period 8: Chemistry is no longer cancelled`,
      },
    ]);
});
