import { FRIDAY, MONDAY, NEXT_MONDAY, setClock, TUESDAY, WEDNESDAY } from '../support/clock';
import { TEACHER } from '../support/fixtures';
import { failRequests, removeFaults, waitForIdleNetwork } from '../support/network';
import { getShownAlerts, phone, runBackgroundTask, setUpApp } from '../support/phone';
import { addEntry, changeEntry, CREDENTIALS, expireSessions } from '../support/server';

const ONE_NEW_ALERT = '1 new substitution for 8b (Tue)';

function changeClass(account, classId) {
  account.profile.getState().changeProfile({ classIds: [classId] });
  return account.checkPlan();
}

test('scenario 3: entries imported on Friday for Monday and Tuesday name both days', async () => {
  setClock(FRIDAY);
  const { account } = await setUpApp();

  addEntry({ date: '2027-01-19' });
  addEntry({ date: NEXT_MONDAY });
  await account.checkPlan();

  expect(getShownAlerts()).toEqual(['2 new substitutions for 8b (Mon, Tue)']);
});

test('scenario 5: a teacher who follows 8b and is named in an 8b entry gets one alert', async () => {
  const { account } = await setUpApp({ ...TEACHER, classIds: ['8b'] });

  addEntry({ kind: 'substitute', substituteTeacher: 'MEY' });
  // The server sends one message for the class and one for the teacher.
  await Promise.all([account.checkPlan(), account.checkPlan()]);

  expect(getShownAlerts()).toEqual(['1 new substitution for 8b, MEY (Tue)']);
});

test('an alert describes its entries and opens the first one', async () => {
  const { account } = await setUpApp();

  addEntry({ period: 5, periodTo: 6, subject: 'Bio', kind: 'roomChange' });
  const firstEntry = addEntry({ period: 3 });
  await account.checkPlan();

  expect(phone.pushService.state.shownNotifications).toMatchObject([
    {
      body: 'Tue, period 3: Math is cancelled\nTue, periods 5–6: Biology – Room change',
      route: `/substitutions?entry=${firstEntry.id}`,
    },
  ]);
});

test("an alert is in the user's language", async () => {
  const { app, account } = await setUpApp();
  app.preferences.getState().setLanguage('de');

  addEntry();
  await account.checkPlan();

  expect(getShownAlerts()).toEqual([expect.stringMatching(/^1 neue Vertretung für .*8b \(Di/)]);
});

test("another class's entry raises no alert", async () => {
  const { account } = await setUpApp();

  addEntry({ classIds: ['9a'] });
  await account.checkPlan();

  expect(getShownAlerts()).toEqual([]);
});

test("adding the user's class to an existing entry raises an alert", async () => {
  const entry = addEntry({ classIds: ['8a'] });
  const { account } = await setUpApp();

  changeEntry(entry, { classIds: ['8a', '8b'] });
  await account.checkPlan();

  expect(getShownAlerts()).toEqual([ONE_NEW_ALERT]);
});

test('a restart does not repeat an alert', async () => {
  await setUpApp();
  addEntry();

  await runBackgroundTask();
  await runBackgroundTask();

  expect(getShownAlerts()).toEqual([ONE_NEW_ALERT]);
});

test('a failed fetch loses no alert', async () => {
  const { account } = await setUpApp();
  addEntry();
  failRequests('/substitutions');
  await account.checkPlan();

  removeFaults();
  await account.checkPlan();

  expect(getShownAlerts()).toEqual([ONE_NEW_ALERT]);
});

test('an alert that the system refuses is shown by the next check', async () => {
  const { account } = await setUpApp();
  jest.spyOn(phone.pushService, 'scheduleLocal').mockRejectedValueOnce(new Error('Refused.'));
  addEntry();

  await account.checkPlan();
  await account.checkPlan();

  expect(getShownAlerts()).toEqual([ONE_NEW_ALERT]);
});

test('an entry that arrives while an alert is being shown gets an alert of its own', async () => {
  const { account } = await setUpApp();
  const { scheduleLocal } = phone.pushService;
  let secondCheck;
  jest.spyOn(phone.pushService, 'scheduleLocal').mockImplementationOnce(async (...parameters) => {
    addEntry({ date: WEDNESDAY });
    secondCheck = account.checkPlan();
    await waitForIdleNetwork();
    await scheduleLocal(...parameters);
  });

  addEntry();
  await account.checkPlan();
  await secondCheck;

  expect(getShownAlerts()).toEqual([ONE_NEW_ALERT, '1 new substitution for 8b (Wed)']);
});

test('the first fetch after a sign-in raises no alert', async () => {
  const { app, account } = await setUpApp();
  expireSessions();
  await account.checkPlan();
  addEntry();

  await app.session.getState().signIn(CREDENTIALS);
  await app.session.getState().account.checkPlan();

  expect(getShownAlerts()).toEqual([]);
});

test('the first fetch after a class change raises no alert', async () => {
  addEntry({ classIds: ['8b'] });
  addEntry({ classIds: ['9a'], subject: 'Bio' });
  const { account } = await setUpApp();

  await changeClass(account, '9a');

  expect(getShownAlerts()).toEqual([]);
});

test('an entry stays seen while the user looks at another class', async () => {
  const { hash } = addEntry();
  const { account } = await setUpApp();
  account.alerts.getState().markSeen([hash]);

  await changeClass(account, '9a');
  await changeClass(account, '8b');

  expect(account.alerts.getState().seenAtByHash).toHaveProperty(hash);
});

test('a room that changes back is new again', async () => {
  const entry = addEntry({ kind: 'roomChange', room: '104' });
  const { account } = await setUpApp();
  account.alerts.getState().markSeen([entry.hash]);

  for (const room of ['207', '104']) {
    changeEntry(entry, { room });
    await account.checkPlan();
  }

  expect(getShownAlerts()).toEqual([ONE_NEW_ALERT, ONE_NEW_ALERT]);
});

test("a change to yesterday's entry raises no alert", async () => {
  const entry = addEntry({ date: MONDAY });
  const { account } = await setUpApp();

  setClock(TUESDAY);
  changeEntry(entry, { note: 'Corrected' });
  await account.checkPlan();

  expect(getShownAlerts()).toEqual([]);
});

test('an entry that arrived while notifications were off is never alerted', async () => {
  const { account } = await setUpApp({ notifyEnabled: false });
  addEntry();
  await account.checkPlan();

  account.profile.getState().changeProfile({ notifyEnabled: true });
  await account.checkPlan();

  expect(getShownAlerts()).toEqual([]);
});
