import { randomUUID } from 'node:crypto';
import { createFakePushService } from '../../../dev/fake-push.service';
import { createApp } from '../../src/store/create-app';
import { STUDENT } from './fixtures';
import { createMemoryStorage, createMemoryTokenStorage } from './memory-storage';
import { waitForIdleNetwork } from './network';
import { CREDENTIALS, getServerUrl } from './server';

export const WEBSITE_URL = 'https://plan.lindenpark.example';

/** The services of the app under test. What they hold outlives a restart of the app. */
export const phone = {};

export function resetPhone() {
  Object.assign(phone, {
    serverUrl: getServerUrl(),
    websiteUrl: WEBSITE_URL,
    storage: createMemoryStorage(),
    tokenStorage: createMemoryTokenStorage(),
    pushService: createFakePushService(),
    crashReports: { reportCrash: jest.fn() },
    createId: randomUUID,
  });
}

/** Signs in, sets the class and loads all data without a screen. Returns the app's state. */
export async function setUpApp({ lessons = [], credentials = CREDENTIALS, ...settings } = {}) {
  const app = createApp(phone);
  await app.session.getState().restoreSession();
  await app.session.getState().signIn(credentials);
  const { account } = app.session.getState();
  const profile = { ...STUDENT, ...settings };
  account.profile.getState().completeClassSetup(profile);
  account.profile.getState().changeProfile(profile);
  if (lessons.length > 0) await account.timetable.getState().replaceLessons(lessons);
  await account.refreshAll();
  await waitForIdleNetwork();
  return { app, account };
}

/** Returns the account that a new start of the app loads from the phone. */
export async function restoreAccount() {
  const { session } = createApp(phone);
  await session.getState().restoreSession();
  return session.getState().account;
}

/** Runs the background task in a process of its own, as the system does while the app is closed. */
export function runBackgroundTask() {
  return createApp(phone).checkPlanInBackground();
}

export function getShownAlerts() {
  return phone.pushService.state.shownNotifications.map(({ text }) => text);
}

export function getScheduledAlerts() {
  const notifications = [...phone.pushService.state.scheduledNotifications.values()];
  return notifications.map(({ at, text }) => ({ at, text }));
}
