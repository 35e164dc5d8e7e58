import { MONDAY, setClock, TUESDAY } from '../support/clock';
import { getShownAlerts, phone, setUpApp } from '../support/phone';
import { addEntry, changeEntry, server, withdrawEntry } from '../support/server';

async function getAlertsForWithdrawal(entryFields, clockTime) {
  const entry = addEntry(entryFields);
  const { account } = await setUpApp();
  setClock(MONDAY, clockTime);
  withdrawEntry(entry);
  await account.checkPlan();
  await account.checkPlan();
  return getShownAlerts();
}

test("scenario 28: the withdrawal of tomorrow's cancellation raises an alert that says so", async () => {
  await getAlertsForWithdrawal({ date: TUESDAY }, '16:00');

  expect(phone.pushService.state.shownNotifications).toMatchObject([
    {
      text: '1 substitution withdrawn for 8b (Tue)',
      body: 'Tue, period 3: Math is no longer cancelled',
      route: `/agenda?date=${TUESDAY}`,
    },
  ]);
});

test('scenario 29: a period that is over and leaves the plan at noon raises no alert', async () => {
  expect(await getAlertsForWithdrawal({ date: MONDAY, period: 3 }, '12:00')).toEqual([]);
});

test('a withdrawal one minute before its period raises an alert', async () => {
  expect(await getAlertsForWithdrawal({ date: MONDAY, period: 3 }, '09:39')).toHaveLength(1);
});

test.each([
  ['today', MONDAY, 0],
  ['tomorrow', TUESDAY, 1],
])('without period times, a withdrawal for %s (%s) raises %i alerts', async (_, date, count) => {
  server.state.school.periods = [];

  expect(await getAlertsForWithdrawal({ date }, '07:10')).toHaveLength(count);
});

test("the withdrawal of a hidden course's entry raises no alert", async () => {
  const entry = addEntry();
  const { account } = await setUpApp();
  account.courses.getState().hideCourse({ subject: 'M', teacher: 'KRA' });

  withdrawEntry(entry);
  await account.checkPlan();

  expect(getShownAlerts()).toEqual([]);
});

test('a cancellation that becomes a substitution is new, not withdrawn', async () => {
  const entry = addEntry();
  const { account } = await setUpApp();

  changeEntry(entry, { kind: 'substitute', substituteTeacher: 'LOH' });
  await account.checkPlan();

  expect(getShownAlerts()).toEqual(['1 new substitution for 8b (Tue)']);
});

test('an entry that is replaced by one for the same course is new, not withdrawn', async () => {
  const entry = addEntry();
  const { account } = await setUpApp();

  withdrawEntry(entry);
  addEntry({ periodTo: 4 });
  await account.checkPlan();

  expect(getShownAlerts()).toEqual(['1 new substitution for 8b (Tue)']);
});

test("an entry that no longer names the user's class is withdrawn", async () => {
  const entry = addEntry({ classIds: ['8a', '8b'] });
  const { account } = await setUpApp();

  changeEntry(entry, { classIds: ['8a'] });
  await account.checkPlan();

  expect(getShownAlerts()).toEqual(['1 substitution withdrawn for 8b (Tue)']);
});
