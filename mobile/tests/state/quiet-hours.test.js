import { createLocalTime, MONDAY, setClock, TUESDAY } from '../support/clock';
import { network } from '../support/network';
import { getScheduledAlerts, getShownAlerts, runBackgroundTask, setUpApp } from '../support/phone';
import { addEntry, server, withdrawEntry } from '../support/server';

const SUMMARY_TIME = createLocalTime(TUESDAY, '06:00');

async function setUpWithSummary() {
  const { account } = await setUpApp({ quietHours: true });
  setClock(MONDAY, '22:30');
  const entry = addEntry();
  await account.checkPlan();
  expect(getScheduledAlerts()).toHaveLength(1);
  return { account, entry };
}

test('scenario 24: two alerts in quiet hours become one summary at 06:00', async () => {
  await setUpWithSummary();

  setClock(TUESDAY, '01:00');
  addEntry({ period: 4, subject: 'Bio' });
  await runBackgroundTask();

  expect(getShownAlerts()).toEqual([]);
  expect(getScheduledAlerts()).toEqual([
    { at: SUMMARY_TIME, text: '2 new substitutions for 8b (Tue)' },
  ]);
});

test('a check after 06:00 alerts only for what the summary did not name', async () => {
  await setUpWithSummary();

  setClock(TUESDAY, '06:15');
  addEntry({ period: 4, subject: 'Bio' });
  await runBackgroundTask();

  expect(getShownAlerts()).toEqual(['1 new substitution for 8b (Tue)']);
});

test('with the option off, an alert at night is shown at once', async () => {
  await setUpApp({ quietHours: false });

  setClock(MONDAY, '23:00');
  addEntry();
  await runBackgroundTask();

  expect(getShownAlerts()).toHaveLength(1);
});

test('turning the option off replaces the summary with an alert', async () => {
  const { account } = await setUpWithSummary();

  account.profile.getState().changeProfile({ quietHours: false });
  await account.deliverAlerts();

  expect(getScheduledAlerts()).toEqual([]);
  expect(getShownAlerts()).toHaveLength(1);
});

test('the summary leaves out an entry that is past by 06:00', async () => {
  await setUpApp({ quietHours: true });

  setClock(MONDAY, '22:30');
  addEntry({ date: MONDAY });
  await runBackgroundTask();

  expect(getScheduledAlerts()).toEqual([]);
});

test('a class change while offline cancels the summary of the former class', async () => {
  const { account } = await setUpWithSummary();
  network.isOnline = false;

  account.profile.getState().changeProfile({ classIds: ['9a'] });
  await account.checkPlan();

  expect(getScheduledAlerts()).toEqual([]);
});

describe('a withdrawal in quiet hours', () => {
  async function setUpWithWithdrawal() {
    const entry = addEntry();
    await setUpApp({ quietHours: true });
    setClock(MONDAY, '23:00');
    withdrawEntry(entry);
    await runBackgroundTask();
    return entry;
  }

  test('is still in the summary after midnight, also without period times', async () => {
    server.state.school.periods = [];
    await setUpWithWithdrawal();

    setClock(TUESDAY, '00:30');
    await runBackgroundTask();

    expect(getScheduledAlerts()).toEqual([
      { at: SUMMARY_TIME, text: '1 substitution withdrawn for 8b (Tue)' },
    ]);
  });

  test('leaves the summary when the entry returns', async () => {
    const entry = await setUpWithWithdrawal();

    entry.removed = false;
    await runBackgroundTask();

    expect(getScheduledAlerts()).toMatchObject([{ text: '1 new substitution for 8b (Tue)' }]);
  });
});
