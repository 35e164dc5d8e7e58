import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  goOffline,
  goOnline,
  launchApp,
  launchSignedIn,
  returnToForeground,
  runAction,
  sendToBackground,
} from '../support/app-driver';
import { MINUTE_MS, setClock, TUESDAY } from '../support/clock';
import {
  ALL_PATHS,
  failRequests,
  holdResponses,
  removeFaults,
  replaceResponses,
} from '../support/network';
import { setUpApp } from '../support/phone';
import { addEntry } from '../support/server';
import { getRowLabels, openTab, pressButton, pullToRefresh } from '../support/user-actions';

const UPDATE_FAILED = 'Could not update – try again later';

describe.each([
  { tab: 'Substitutions', path: '/substitutions', content: 'Math' },
  { tab: 'Menu', path: '/menu', content: 'Lentils with spaetzle and sausage' },
])('$tab', ({ tab, path, content }) => {
  beforeEach(() => void addEntry());

  async function launchOnTab() {
    await launchApp();
    await openTab(tab);
  }

  describe('without data', () => {
    beforeEach(async () => {
      failRequests(path);
      await setUpApp();
    });

    test('shows a skeleton until the response arrives', async () => {
      const releaseResponses = holdResponses(path);
      await launchOnTab();
      expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

      await runAction(releaseResponses);

      expect(screen.getByText(content)).toBeOnTheScreen();
    });

    test('offers a retry after a server error', async () => {
      await launchOnTab();
      expect(screen.getByText(UPDATE_FAILED)).toBeOnTheScreen();

      removeFaults();
      await pressButton('Try again');

      expect(screen.getByText(content)).toBeOnTheScreen();
      expect(screen.queryByText(UPDATE_FAILED)).not.toBeOnTheScreen();
    });

    test('says that it is offline, and loads when the connection returns', async () => {
      removeFaults();
      await goOffline();
      await launchOnTab();
      expect(screen.getByText('You are offline')).toBeOnTheScreen();

      await goOnline();

      expect(screen.getByText(content)).toBeOnTheScreen();
    });
  });

  describe('with data', () => {
    beforeEach(async () => {
      await setUpApp();
      setClock(TUESDAY);
    });

    test('keeps it after a server error', async () => {
      failRequests(path);

      await launchOnTab();

      expect(screen.getByText(content)).toBeOnTheScreen();
      expect(screen.getByText(UPDATE_FAILED)).toBeOnTheScreen();
    });

    test('shows it offline with its time', async () => {
      await goOffline();

      await launchOnTab();

      expect(screen.getByText(content)).toBeOnTheScreen();
      expect(screen.getByText('Offline – data from Monday 07:00')).toBeOnTheScreen();
    });
  });
});

describe('a cold start with a cache', () => {
  beforeEach(async () => {
    addEntry();
    await setUpApp();
    setClock(TUESDAY);
  });

  function expectCachedPlan() {
    expect(getRowLabels()).toHaveLength(1);
    expect(screen.getByText('Last updated Monday 07:00')).toBeOnTheScreen();
  }

  test('scenario 12: shows the plan before any response, and keeps it after 15 s', async () => {
    holdResponses(ALL_PATHS);

    await launchApp();
    expectCachedPlan();

    await advanceTime(13_000);
    expect(screen.queryByText(UPDATE_FAILED)).not.toBeOnTheScreen();

    await advanceTime(2_000);
    expect(screen.getByText(UPDATE_FAILED)).toBeOnTheScreen();
    expectCachedPlan();
  });

  test("scenario 12: keeps the cache and the session behind a captive portal's page", async () => {
    replaceResponses(ALL_PATHS, { status: 200, body: '<h1>Welcome to the Wi-Fi</h1>' });

    await launchApp();

    expect(screen.getByText(UPDATE_FAILED)).toBeOnTheScreen();
    expectCachedPlan();
  });
});

test('a request that failed offline shows no error once the connection returns', async () => {
  await launchSignedIn();
  await goOffline();
  await pullToRefresh();
  holdResponses(ALL_PATHS);

  await goOnline();

  expect(screen.queryByText(UPDATE_FAILED)).not.toBeOnTheScreen();
});

test('a return to the foreground refreshes the plan', async () => {
  await launchSignedIn();
  await sendToBackground();
  addEntry();

  await returnToForeground();

  expect(getRowLabels()).toHaveLength(1);
});

test('an open app refreshes within five minutes without a push message', async () => {
  await launchSignedIn();
  addEntry();

  await advanceTime(5 * MINUTE_MS);

  expect(getRowLabels()).toHaveLength(1);
});

test('an app that stays offline drops its plan after 14 days without a restart', async () => {
  await launchSignedIn();
  await goOffline();
  await sendToBackground();

  setClock('2027-01-26');
  await returnToForeground();

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});
