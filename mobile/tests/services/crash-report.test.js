import * as Sentry from '@sentry/react-native';
import { startCrashReports } from '../../src/services/crash-report.service';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.example/1';
const PRIVATE_VALUES = ['l.sommer', 'hunter2', 'session-token', 'Choir', 'Phone of Lena'];

const EVENT = {
  event_id: 'abc',
  message: 'Invalid subject "Choir"',
  user: { username: 'l.sommer' },
  request: { headers: { Authorization: 'Bearer session-token' }, data: { password: 'hunter2' } },
  breadcrumbs: [{ category: 'ui.input', message: 'hunter2' }],
  extra: { __serialized__: { config: { data: 'hunter2' } } },
  tags: { route: '/share#Choir' },
  transaction: '/share#Choir',
  contexts: { os: { name: 'iOS' }, device: { name: 'Phone of Lena' } },
  exception: {
    values: [
      {
        type: 'TypeError',
        value: 'Cannot read "Choir" of l.sommer',
        mechanism: { type: 'onerror', handled: false, data: { url: '/share#Choir' } },
        stacktrace: {
          frames: [{ filename: '/share#Choir', lineno: 7, vars: { password: 'hunter2' } }],
        },
      },
    ],
  },
};

async function getSentEvent() {
  await startCrashReports(DSN).reportCrash(new Error('Crash.'));
  const [{ beforeSend }] = Sentry.init.mock.lastCall;
  return beforeSend(EVENT);
}

test('an event holds no username, password, token or user content', async () => {
  const sentText = JSON.stringify(await getSentEvent());

  expect(PRIVATE_VALUES.filter((value) => sentText.includes(value))).toEqual([]);
});

test('an event still locates the fault', async () => {
  expect((await getSentEvent()).exception.values).toMatchObject([
    { type: 'TypeError', stacktrace: { frames: [{ filename: '/share', lineno: 7 }] } },
  ]);
});

test('a crash is reported to the configured DSN', async () => {
  const error = new Error('Crash.');

  await startCrashReports(DSN).reportCrash(error);

  expect(Sentry.init).toHaveBeenCalledWith(expect.objectContaining({ dsn: DSN }));
  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test('without a DSN, Sentry is off', async () => {
  await startCrashReports(undefined).reportCrash(new Error('Crash.'));

  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('the app carries on when Sentry fails to start', async () => {
  Sentry.init.mockImplementationOnce(() => {
    throw new Error('No native module.');
  });

  await expect(startCrashReports(DSN).reportCrash(new Error('Crash.'))).resolves.toBeUndefined();
});
