import { createApp } from '../../src/store/create-app';
import { MONDAY, setClock } from '../support/clock';
import { createLesson } from '../support/fixtures';
import {
  ALL_PATHS,
  holdResponses,
  network,
  replaceResponses,
  waitForIdleNetwork,
} from '../support/network';
import {
  getScheduledAlerts,
  getShownAlerts,
  phone,
  runBackgroundTask,
  setUpApp,
} from '../support/phone';
import { addEntry, CREDENTIALS, expireSessions, getServerUser, server } from '../support/server';

const getUserKeys = () => [...phone.storage.items.keys()].filter((key) => key.includes(':user:'));

/** Starts a check of the plan whose response arrives only when the result is called. */
async function startSlowCheck(account) {
  const releaseResponses = holdResponses('/substitutions');
  const checkPromise = account.checkPlan();
  await waitForIdleNetwork();
  return async function finishCheck() {
    releaseResponses();
    await checkPromise;
  };
}

test("sign-out deletes the token and the user's data, also offline", async () => {
  const { app } = await setUpApp({ lessons: [createLesson()] });
  network.isOnline = false;

  await app.session.getState().signOut();

  expect(await phone.tokenStorage.readSession()).toBeNull();
  expect(getUserKeys()).toEqual([]);
});

test('sign-out ends the session on the server', async () => {
  const { app } = await setUpApp();

  await app.session.getState().signOut();
  await waitForIdleNetwork();

  expect(server.state.sessions.size).toBe(0);
});

test('the password is never stored, and the token only in the token storage', async () => {
  server.state.accounts[0].password = 'correct horse';
  const { account } = await setUpApp({
    credentials: { ...CREDENTIALS, password: 'correct horse' },
  });

  const storedText = [...phone.storage.items.values()].join();

  expect(storedText).not.toContain(account.token);
  expect(storedText + (await phone.tokenStorage.readSession())).not.toContain('correct horse');
});

test('a response that arrives after sign-out stores nothing and raises no alert', async () => {
  const { app, account } = await setUpApp();
  addEntry();
  const finishCheck = await startSlowCheck(account);

  await app.session.getState().signOut();
  await finishCheck();

  expect(getUserKeys()).toEqual([]);
  expect(getShownAlerts()).toEqual([]);
});

test('a summary that the system accepts only after sign-out is removed', async () => {
  const { app, account } = await setUpApp({ quietHours: true });
  const { scheduleLocal } = phone.pushService;
  jest.spyOn(phone.pushService, 'scheduleLocal').mockImplementation(async (...parameters) => {
    await app.session.getState().signOut();
    await scheduleLocal(...parameters);
  });

  setClock(MONDAY, '23:00');
  addEntry();
  await account.checkPlan();

  expect(getScheduledAlerts()).toEqual([]);
});

test('a plan that arrives after a class change raises no alert for the former class', async () => {
  const { account } = await setUpApp();
  addEntry();
  const finishCheck = await startSlowCheck(account);

  account.profile.getState().changeProfile({ classIds: ['9a'] });
  await finishCheck();

  expect(getShownAlerts()).toEqual([]);
});

test('a profile that arrives after a class change does not undo it', async () => {
  const { account } = await setUpApp();
  const releaseResponses = holdResponses('/me');
  account.profile.getState().syncProfile();
  await waitForIdleNetwork();

  account.profile.getState().changeProfile({ classIds: ['9a'] });
  releaseResponses();
  await waitForIdleNetwork();

  expect(account.profile.getState().classIds).toEqual(['9a']);
  expect(getServerUser().classIds).toEqual(['9a']);
});

test("a proxy's 401 does not end the session", async () => {
  const { app, account } = await setUpApp();
  replaceResponses(ALL_PATHS, { status: 401, body: '<h1>Sign in to the Wi-Fi</h1>' });

  await account.refreshAll();

  expect(app.session.getState().account).toBe(account);
});

test('a 401 in the background task ends the session and keeps the timetable', async () => {
  await setUpApp({ lessons: [createLesson()] });
  expireSessions();

  await runBackgroundTask();

  expect(await phone.tokenStorage.readSession()).toBeNull();
  expect(phone.storage.items.get(phone.storage.findKey('timetable'))).toContain('math');
});

test('without a session, the background task makes no request', async () => {
  expect(await runBackgroundTask()).toBe(false);
  expect(network.requestLog).toEqual([]);
});

test('a damaged stored session leads to Sign-in', async () => {
  await phone.tokenStorage.writeSession('{"token":');
  const { session } = createApp(phone);

  await session.getState().restoreSession();

  expect(session.getState()).toMatchObject({ isRestored: true, account: null });
});

test('the push token reaches the server', async () => {
  await setUpApp();

  expect(getServerUser().pushToken).toBe(await phone.pushService.getToken());
});
