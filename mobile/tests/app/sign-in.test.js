import { screen } from '@testing-library/react-native';
import { goOffline, launchApp, launchSignedIn, restartApp } from '../support/app-driver';
import { createLesson } from '../support/fixtures';
import { failRequests, network, removeFaults, replaceResponses } from '../support/network';
import {
  addClassmate,
  addEntry,
  CREDENTIALS,
  expireSessions,
  getServerUser,
  server,
} from '../support/server';
import {
  chooseClass,
  getLessonLabels,
  getRowLabels,
  getScreenTitle,
  openTab,
  pressButton,
  pressControl,
  pullToRefresh,
  signIn,
  typeText,
} from '../support/user-actions';

describe('Sign-in', () => {
  beforeEach(() => launchApp());

  test('requires both fields', async () => {
    await pressButton('Sign in');

    expect(screen.getByText('Enter your username')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
    expect(network.requestLog).not.toContain('POST /auth/login');
  });

  test('masks the password until the user shows it', async () => {
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  test('says that it needs internet when offline', async () => {
    await goOffline();

    await signIn();

    expect(screen.getByText('No connection – sign-in needs internet')).toBeOnTheScreen();
  });

  test('does not blame the password for a server error', async () => {
    failRequests('/auth/login');

    await signIn();

    expect(screen.getByText('Could not sign in – try again later')).toBeOnTheScreen();
  });

  test('scenario 11: after too many failures, the message names the waiting time', async () => {
    const body = { code: 'too_many_attempts', message: 'Too many attempts.' };
    replaceResponses('/auth/login', { status: 429, headers: { 'Retry-After': '841' }, body });

    await signIn();

    expect(screen.getByText('Too many attempts – try again in 15 minutes')).toBeOnTheScreen();
  });
});

describe('after the session has expired', () => {
  beforeEach(async () => {
    addEntry();
    await launchSignedIn({ lessons: [createLesson()] });
    expireSessions();
    await pullToRefresh();
  });

  async function expectUnchangedAccount() {
    expect(screen.getByRole('button', { name: 'Change class: 8b' })).toBeOnTheScreen();
    await openTab('Timetable');
    expect(getLessonLabels()).toEqual(['Tuesday, period 3: Math']);
  }

  test('scenario 9: parallel 401s and a mistyped password keep the class and lessons', async () => {
    expect(screen.getAllByText(/^Please sign in again/)).toHaveLength(1);

    await signIn({ ...CREDENTIALS, password: 'mistyped' });
    await signIn();

    await expectUnchangedAccount();
  });

  test('scenario 10: a second user sees nothing of the first, whose timetable stays', async () => {
    await signIn(addClassmate());
    expect(screen.getByRole('radio', { name: '8b' })).not.toBeChecked();
    await chooseClass('9a');
    expect(getRowLabels()).toEqual([]);
    await openTab('Timetable');
    expect(getLessonLabels()).toEqual([]);

    expireSessions();
    await restartApp();
    await signIn();

    await expectUnchangedAccount();
  });
});

describe('Class setup', () => {
  async function openClassSetup() {
    await launchApp();
    await signIn();
  }

  test("preselects the server's class on a new device", async () => {
    getServerUser().classIds = ['9a'];

    await openClassSetup();

    expect(screen.getByRole('radio', { name: '9a' })).toBeChecked();
  });

  test('requires a class of a student', async () => {
    await openClassSetup();

    await pressButton('Save');

    expect(screen.getByText('Pick your class')).toBeOnTheScreen();
  });

  test("saves only a student's last choice", async () => {
    await openClassSetup();

    await pressControl('radio', '8a');
    await chooseClass('8b');

    expect(getServerUser()).toMatchObject({ role: 'student', classIds: ['8b'] });
  });

  test('lets a teacher pick five classes and a code, but no sixth class', async () => {
    const classIds = ['5a', '6a', '7a', '8a', '9a'];
    await openClassSetup();
    await pressControl('radio', 'Teacher');
    await typeText('Teacher code (optional)', 'mül');

    for (const classId of [...classIds, 'K1']) await pressControl('checkbox', classId);
    expect(screen.getByText('You can pick up to 5 classes')).toBeOnTheScreen();

    await pressButton('Save');
    expect(getServerUser()).toMatchObject({ role: 'teacher', classIds, teacherCode: 'MÜL' });
  });

  test('offers a retry when the classes cannot be loaded', async () => {
    failRequests('/classes');
    await openClassSetup();

    removeFaults();
    await pressButton('Try again');

    expect(screen.getByRole('radio', { name: '8b' })).toBeOnTheScreen();
  });

  test('scenario 22: opens when the school no longer lists the saved class', async () => {
    await launchSignedIn();
    server.state.classes = server.state.classes.filter(({ id }) => id !== '8b');

    await restartApp();
    expect(screen.getByText(/^The school no longer lists 8b/)).toBeOnTheScreen();

    await chooseClass('9b');
    expect(getScreenTitle()).toBe('Substitutions');
  });
});
