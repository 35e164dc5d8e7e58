import AsyncStorage from '@react-native-async-storage/async-storage';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { fetch } from 'expo/fetch';
import { defineBackgroundTask } from '../../src/services/background-task.service';
import { createPushService } from '../../src/services/push.service';
import { createApp } from '../../src/store/create-app';
import { createLocalTime, TUESDAY } from '../support/clock';
import { fetchOverLoopback, network } from '../support/network';
import { phone, setUpApp } from '../support/phone';
import { addEntry, server } from '../support/server';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-background-task');
jest.mock('expo-task-manager');
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const [[notificationHandler]] = Notifications.setNotificationHandler.mock.calls;
const createTap = (route) => ({ notification: { request: { content: { data: { route } } } } });
const getLastRequest = () => Notifications.scheduleNotificationAsync.mock.lastCall[0];
let pushService;

function setSystemPermission(granted, canAskAgain) {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain });
}

function runSystemTask() {
  defineBackgroundTask(createApp(phone).checkPlanInBackground);
  const [, runTask] = TaskManager.defineTask.mock.lastCall;
  return runTask();
}

beforeEach(async () => {
  await AsyncStorage.clear();
  setSystemPermission(true, true);
  pushService = createPushService(phone);
  phone.pushService = pushService;
});

test("a message of the server's stream reaches the listener", async () => {
  fetch.mockImplementation(fetchOverLoopback);
  const { account } = await setUpApp();
  const waitForMessage = () => new Promise((resolve) => pushService.onMessage(resolve));
  const closeStream = pushService.connect(account.token);
  await waitForMessage();

  server.publishChange({ date: TUESDAY });

  expect(await waitForMessage()).toMatchObject({ topic: 'class:8b', newCount: 1 });
  closeStream();
});

test('the push token is the same after a restart', async () => {
  const token = await pushService.getToken();

  expect(token).toHaveLength(36);
  expect(await createPushService(phone).getToken()).toBe(token);
});

describe('the background task', () => {
  test('is registered under its defined name for every 15 minutes, and unregistered', async () => {
    defineBackgroundTask(jest.fn());
    const [taskName] = TaskManager.defineTask.mock.lastCall;

    await pushService.setBackgroundTaskEnabled(true);
    await pushService.setBackgroundTaskEnabled(false);

    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, {
      minimumInterval: 15,
    });
    expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(taskName);
  });

  test('shows a notification for a new entry with no screen mounted', async () => {
    await setUpApp();
    addEntry();

    expect(await runSystemTask()).toBe(BackgroundTask.BackgroundTaskResult.Success);
    expect(getLastRequest().content.title).toBe('1 new substitution for 8b (Tue)');
  });

  test('reports a failure when offline', async () => {
    await setUpApp();
    network.isOnline = false;

    expect(await runSystemTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
  });
});

describe('the permission', () => {
  test('is undetermined before the first request and denied after one refusal', async () => {
    setSystemPermission(false, true);

    expect(await pushService.getPermission()).toBe('undetermined');
    expect(await pushService.requestPermission()).toBe('denied');
  });

  test('is denied when the system will not ask', async () => {
    setSystemPermission(false, false);

    expect(await pushService.getPermission()).toBe('denied');
  });
});

describe('a notification', () => {
  test('is shown at once on the named channel', async () => {
    await pushService.setChannelName('Substitutions');
    const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;

    await pushService.scheduleLocal(new Date(), 'Title', { id: 'a', body: 'Body', route: '/menu' });

    expect(getLastRequest()).toEqual({
      identifier: 'a',
      content: { title: 'Title', body: 'Body', sound: true, data: { route: '/menu' } },
      trigger: { channelId },
    });
  });

  test('for a later time gets a date trigger', async () => {
    const date = createLocalTime(TUESDAY, '06:00');

    await pushService.scheduleLocal(date, 'Title');

    expect(getLastRequest().trigger).toMatchObject({ type: 'date', date });
  });

  test('is not scheduled without the permission', async () => {
    setSystemPermission(false, false);

    await pushService.scheduleLocal(new Date(), 'Title');

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('is also shown in the foreground', async () => {
    expect(await notificationHandler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
    });
  });

  test('is removed at sign-out, whether scheduled or shown', async () => {
    const { app } = await setUpApp();

    await app.session.getState().signOut();

    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  test('reports the tap that started the app, and later taps', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(createTap('/substitutions'));
    const onOpen = jest.fn();

    pushService.onOpen(onOpen);
    const [emitTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    emitTap(createTap('/agenda'));

    expect(onOpen.mock.calls).toEqual([['/substitutions'], ['/agenda']]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
  });
});
