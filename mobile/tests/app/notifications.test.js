import { screen } from '@testing-library/react-native';
import { View } from 'react-native';
import {
  launchApp,
  launchSignedIn,
  receivePushMessage,
  restartApp,
  returnToForeground,
  runAction,
  sendToBackground,
} from '../support/app-driver';
import { MONDAY, setClock, THURSDAY } from '../support/clock';
import { createLesson } from '../support/fixtures';
import {
  getScheduledAlerts,
  getShownAlerts,
  phone,
  runBackgroundTask,
  setUpApp,
} from '../support/phone';
import { addEntry, withdrawEntry } from '../support/server';
import {
  getRowLabels,
  getScreenTitle,
  openTab,
  pressButton,
  signOut,
} from '../support/user-actions';

const getLastRoute = () => phone.pushService.state.shownNotifications.at(-1).route;
const tapLastNotification = () => runAction(() => phone.pushService.emitTap(getLastRoute()));

async function receiveEntry(fields) {
  addEntry(fields);
  await receivePushMessage();
}

test('scenario 2: a seventh entry gives "1 new substitution" and one badge', async () => {
  [1, 2, 3, 4, 5, 6].forEach((period) => addEntry({ period }));
  await launchSignedIn();
  await openTab('Settings');

  await receiveEntry({ period: 7 });
  expect(getShownAlerts()).toEqual(['1 new substitution for 8b (Tue)']);

  await openTab('Substitutions');
  expect(getRowLabels()).toHaveLength(7);
  expect(screen.getAllByText('new')).toHaveLength(1);
});

test('a push message updates the open list', async () => {
  await launchSignedIn();

  await receiveEntry();

  expect(getRowLabels()).toEqual([expect.stringMatching(/^Math.*, new$/)]);
});

test('the tab counts unseen entries until they are viewed', async () => {
  await launchSignedIn();
  await openTab('Settings');
  addEntry({ period: 1 });

  await receiveEntry({ period: 2 });
  expect(screen.getByRole('tab', { name: 'Substitutions, 2 new' })).toBeOnTheScreen();

  await openTab('Substitutions');
  expect(screen.queryByRole('tab', { name: /new/ })).not.toBeOnTheScreen();
});

test('an app that the system launches in the background marks nothing as seen', async () => {
  await setUpApp();
  addEntry();
  await runBackgroundTask();
  await sendToBackground();
  await launchApp();

  await restartApp();
  await returnToForeground();

  expect(screen.getByText('new')).toBeOnTheScreen();
});

describe('with a summary scheduled', () => {
  beforeEach(async () => {
    setClock(MONDAY, '23:00');
    await launchSignedIn({ quietHours: true });
    await openTab('Settings');
    await receiveEntry();
    expect(getScheduledAlerts()).toHaveLength(1);
  });

  test('scenario 24: viewing the entries first cancels it', async () => {
    await openTab('Substitutions');

    expect(getScheduledAlerts()).toEqual([]);
    expect(getShownAlerts()).toEqual([]);
  });

  test('sign-out stops the summary, the stream, the background task and later alerts', async () => {
    const { state } = phone.pushService;
    expect(state).toMatchObject({ isConnected: true, isBackgroundTaskEnabled: true });

    await signOut();
    await receiveEntry({ period: 4 });

    expect(state).toMatchObject({ isConnected: false, isBackgroundTaskEnabled: false });
    expect([...getScheduledAlerts(), ...getShownAlerts()]).toEqual([]);
  });
});

test("scenario 25: a tap on Thursday's notification starts the app at that entry", async () => {
  addEntry();
  await setUpApp();
  addEntry({ date: THURSDAY, subject: 'Bio' });
  await runBackgroundTask();
  phone.pushService.state.launchRoute = getLastRoute();

  await launchApp();

  expect(getScreenTitle()).toBe('Substitutions');
  // The list measures the row that it scrolls to.
  const scrollTarget = View.prototype.measureLayout.mock.contexts.at(-1);
  expect(scrollTarget.props.children.props['aria-label']).toMatch(/^Biology, period 3/);
});

test('a tap on a notification leaves another screen for Substitutions', async () => {
  await launchSignedIn();
  await openTab('Settings');
  await pressButton(/^My courses/);
  await receiveEntry();

  await tapLastNotification();

  expect(getScreenTitle()).toBe('Substitutions');
  expect(screen.getAllByRole('tab', { includeHiddenElements: true })).toHaveLength(5);
});

test("a tap on a withdrawal opens that day's agenda", async () => {
  const entry = addEntry({ date: THURSDAY });
  await launchSignedIn({ lessons: [createLesson({ weekday: 4 })] });
  withdrawEntry(entry);
  await receivePushMessage();

  await tapLastNotification();

  expect(getScreenTitle()).toBe('Thursday');
  expect(getRowLabels()).toEqual(['Math, period 3']);
});

describe('the permission prompt', () => {
  const REASON = /^Get an alert when one of your lessons/;

  beforeEach(async () => {
    phone.pushService.state.permission = 'undetermined';
    await launchSignedIn();
  });

  test('gives the reason before the system asks', async () => {
    expect(screen.getByText(REASON)).toBeOnTheScreen();
    expect(phone.pushService.state.permission).toBe('undetermined');

    await pressButton('Turn on alerts');

    expect(phone.pushService.state.permission).toBe('granted');
    expect(screen.queryByText(REASON)).not.toBeOnTheScreen();
  });

  test('stays away after "Not now"', async () => {
    await pressButton('Not now');

    await restartApp();

    expect(screen.queryByText(REASON)).not.toBeOnTheScreen();
  });
});
