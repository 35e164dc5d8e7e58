import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  goOffline,
  launchApp,
  launchSignedIn,
  receivePushMessage,
  restartApp,
  returnToForeground,
  sendToBackground,
} from '../support/app-driver';
import { FRIDAY, setClock } from '../support/clock';
import { createLesson, TEACHER } from '../support/fixtures';
import { getShownAlerts, phone } from '../support/phone';
import { addEntry, changeEntry, CREDENTIALS } from '../support/server';
import {
  chooseClass,
  getLessonLabels,
  getRowLabels,
  getScreenTitle,
  openCell,
  openTab,
  pickSubject,
  pressButton,
  signIn,
  signOut,
  swipeLeft,
} from '../support/user-actions';

test('acceptance check 1: wrong credentials show an error and stay on Sign-in', async () => {
  await launchApp();

  await signIn({ ...CREDENTIALS, password: 'wrong' });

  expect(screen.getByText('Username or password wrong')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
});

test('acceptance check 2: the first sign-in opens Class setup, and 8b leads to Substitutions', async () => {
  await launchApp();

  await signIn();
  expect(getScreenTitle()).toBe('Your class');

  await chooseClass('8b');
  expect(getScreenTitle()).toBe('Substitutions');
  expect(screen.getByRole('button', { name: 'Change class: 8b' })).toBeOnTheScreen();
});

test('acceptance check 3: a student of 8b sees only the entries of 8b', async () => {
  addEntry({ classIds: ['8b'], subject: 'M' });
  addEntry({ classIds: ['9a'], subject: 'Bio' });

  await launchSignedIn({ classIds: ['8b'] });

  expect(getRowLabels()).toEqual([expect.stringMatching(/^Math, period 3/)]);
});

test('acceptance check 4: teacher MEY with no classes sees only the entries that name MEY', async () => {
  addEntry({ period: 1, subject: 'M', originalTeacher: 'MEY' });
  addEntry({ period: 2, subject: 'Bio', kind: 'substitute', substituteTeacher: 'MEY' });
  addEntry({ period: 3, subject: 'E', kind: 'substitute', substituteTeacher: 'LOH' });

  await launchSignedIn(TEACHER);

  expect(getRowLabels()).toEqual([
    expect.stringMatching(/^Math, period 1, Teacher MEY/),
    expect.stringMatching(/^Biology, period 2, Teacher MEY instead of KRA/),
  ]);
});

test('acceptance check 5: a new entry raises one alert and is badged until viewed', async () => {
  await launchSignedIn();
  await sendToBackground();

  addEntry();
  await receivePushMessage();
  expect(getShownAlerts()).toEqual(['1 new substitution for 8b (Tue)']);

  await returnToForeground();
  expect(screen.getByText('new')).toBeOnTheScreen();

  await openTab('Agenda');
  await openTab('Substitutions');
  expect(getRowLabels()).toHaveLength(1);
  expect(screen.queryByText('new')).not.toBeOnTheScreen();
  expect(getShownAlerts()).toHaveLength(1);
});

test('acceptance check 6: a seen entry whose room changes is new again and raises an alert', async () => {
  const entry = addEntry({ kind: 'roomChange', room: '104' });
  await launchSignedIn();
  await restartApp();
  expect(screen.queryByText('new')).not.toBeOnTheScreen();
  await sendToBackground();

  changeEntry(entry, { room: '207' });
  await receivePushMessage();
  await returnToForeground();

  expect(getShownAlerts()).toEqual(['1 new substitution for 8b (Tue)']);
  expect(getRowLabels()).toEqual([expect.stringMatching(/Room 207.*, new$/)]);
});

test('acceptance check 7: Math added on Tuesday period 3 shows in the agenda of Tuesday', async () => {
  await launchSignedIn();
  await openTab('Timetable');
  await openCell('Tuesday, period 3');
  await pickSubject('Math');
  await pressButton('Save');

  await openTab('Agenda');
  await swipeLeft();

  expect(getScreenTitle()).toBe('Tuesday');
  expect(getRowLabels()).toEqual(['Math, period 3']);
});

test('acceptance check 8: a cancelled period is struck through and marked cancelled', async () => {
  addEntry({ kind: 'cancelled' });
  await launchSignedIn({ lessons: [createLesson()] });

  await openTab('Agenda');
  await swipeLeft();

  expect(getRowLabels()).toEqual([expect.stringMatching(/^Math, period 3.*Cancelled$/)]);
  expect(screen.getByText('Math')).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});

test('acceptance check 9: in airplane mode, Menu shows its dishes with the offline banner', async () => {
  await launchSignedIn();
  await goOffline();
  await restartApp();

  await openTab('Menu');

  expect(screen.getByText('Lentils with spaetzle and sausage')).toBeOnTheScreen();
  expect(screen.getByText('Offline – data from 07:00')).toBeOnTheScreen();
});

test('acceptance check 10: a swipe left on Friday shows Monday', async () => {
  setClock(FRIDAY);
  await launchSignedIn({ lessons: [createLesson({ weekday: 1 })] });
  await openTab('Agenda');
  expect(getScreenTitle()).toBe('Friday');

  await swipeLeft();

  expect(getScreenTitle()).toBe('Monday');
  expect(screen.getByText(/^18 January/)).toBeOnTheScreen();
  expect(getRowLabels()).toEqual(['Math, period 3']);
});

test('acceptance check 11: a confirmed sign-out shows Sign-in and deletes the timetable', async () => {
  await launchSignedIn({ lessons: [createLesson()] });

  await signOut();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();

  await signIn();
  await chooseClass('8b');
  await openTab('Timetable');
  expect(screen.getByText(/No lessons yet/)).toBeOnTheScreen();
  expect(getLessonLabels()).toEqual([]);
});

test('acceptance check 12: with the permission denied, Settings shows the note and its button', async () => {
  phone.pushService.state.permission = 'denied';
  await launchSignedIn();

  await openTab('Settings');
  expect(screen.getByText('Notifications are blocked on this phone.')).toBeOnTheScreen();

  await pressButton('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
