import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Uniwind } from 'uniwind';
import {
  goOffline,
  goOnline,
  launchSignedIn,
  restartApp,
  returnToForeground,
  sendToBackground,
} from '../support/app-driver';
import { phone } from '../support/phone';
import { addEntry, getServerUser, server } from '../support/server';
import {
  chooseClass,
  getRowLabels,
  getScreenTitle,
  openTab,
  pressButton,
  pressControl,
} from '../support/user-actions';

beforeEach(async () => {
  await launchSignedIn();
  await openTab('Settings');
});

test('turning notifications off reaches the server and stops the background task', async () => {
  await pressControl('switch', 'Notifications');

  expect(getServerUser().notifyEnabled).toBe(false);
  expect(phone.pushService.state.isBackgroundTaskEnabled).toBe(false);
});

test('an offline change applies at once and reaches the server after a restart', async () => {
  await goOffline();

  await pressControl('switch', /^Quiet hours/);
  expect(screen.getByRole('switch', { name: /^Quiet hours/ })).toBeChecked();
  expect(getServerUser().quietHours).toBe(false);

  await restartApp();
  await goOnline();
  expect(getServerUser().quietHours).toBe(true);
});

test('the permission is checked again on each return to the app', async () => {
  async function changePermission(permission) {
    await sendToBackground();
    phone.pushService.state.permission = permission;
    await returnToForeground();
  }

  await changePermission('denied');
  expect(screen.getByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();

  await changePermission('granted');
  expect(screen.queryByRole('button', { name: 'Open system settings' })).not.toBeOnTheScreen();
});

test("Change class leads to the new class's entries", async () => {
  addEntry({ classIds: ['9a'] });

  await pressButton(/^Change class/);
  await chooseClass('9a');

  expect(getScreenTitle()).toBe('Substitutions');
  expect(getRowLabels()).toHaveLength(1);
});

test('the language applies at once and outlives a restart', async () => {
  await pressButton(/^Language/);

  await pressControl('radio', 'Deutsch');
  expect(getScreenTitle()).toBe('Einstellungen');

  await restartApp();
  expect(getScreenTitle()).toBe('Vertretungen');
});

test('the appearance sets the theme', async () => {
  await pressButton(/^Appearance/);

  await pressControl('radio', 'Dark');

  expect(Uniwind.currentTheme).toBe('dark');
});

test("About lists the credits and opens the school's legal links", async () => {
  await pressButton(/^About/);
  expect(screen.getByText('Icons by Ionic, MIT License')).toBeOnTheScreen();

  await pressControl('link', 'Privacy policy');

  expect(Linking.openURL).toHaveBeenCalledWith(server.state.school.privacyPolicyUrl);
});

test('a cancelled sign-out keeps the session', async () => {
  await pressButton('Sign out');

  await pressButton('Cancel');
  await restartApp();

  expect(getScreenTitle()).toBe('Substitutions');
});
