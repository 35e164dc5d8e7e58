import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import {
  appRoutes,
  launchApp,
  openLink,
  returnToForeground,
  sendToBackground,
} from '../support/app-driver';
import { FRIDAY, SATURDAY, setClock, setTimeZone, THURSDAY, TUESDAY } from '../support/clock';
import { createLesson } from '../support/fixtures';
import { setUpApp } from '../support/phone';
import { addEntry } from '../support/server';
import {
  dragAgenda,
  openAgenda,
  pressControl,
  getScreenTitle,
  openTab,
  pressButton,
  swipeLeft,
  swipeRight,
} from '../support/user-actions';

test('without a timetable, a button leads to Timetable', async () => {
  await openAgenda({ lessons: [] });
  expect(screen.getByText('Add your timetable to see your agenda')).toBeOnTheScreen();

  await pressButton('Go to Timetable');

  expect(getScreenTitle()).toBe('Timetable');
});

test('a swipe right on Monday shows Friday, and Today returns', async () => {
  await openAgenda();

  await swipeRight();
  expect(screen.getByText(/^8 January/)).toBeOnTheScreen();

  await pressButton('Today');
  expect(screen.getByText(/^11 January/)).toBeOnTheScreen();
});

test.each([
  ['is past', THURSDAY, 'Thursday'],
  ['is still ahead', TUESDAY, 'Wednesday'],
])('when the chosen day %s on a return on %s, the agenda shows %s', async (_, today, title) => {
  await openAgenda();
  await pressButton('Wednesday, 13 January');
  await sendToBackground();

  setClock(today);
  await returnToForeground();

  expect(getScreenTitle()).toBe(title);
});

describe('started by a link to Thursday', () => {
  const url = `freistunde://agenda?date=${THURSDAY}`;

  beforeEach(async () => {
    await setUpApp();
    await launchApp({ url });
    expect(getScreenTitle()).toBe('Thursday');
    await pressButton('Today');
  });

  test('the agenda can leave that day', () => {
    expect(getScreenTitle()).toBe('Monday');
  });

  test('the same link works again', async () => {
    await openLink(url);

    expect(getScreenTitle()).toBe('Thursday');
  });
});

test('a short drag keeps the day', async () => {
  await openAgenda();

  await dragAgenda(-30);

  expect(getScreenTitle()).toBe('Monday');
});

test('the week strip marks a day with changes and opens it', async () => {
  addEntry();
  await openAgenda();

  await pressButton(/, has changes$/);

  expect(getScreenTitle()).toBe('Tuesday');
});

test('scenario 16: a swipe left on the Friday before the clock change shows Monday', async () => {
  setTimeZone('Europe/Berlin');
  setClock('2026-10-23', '00:30');
  expect(new Date().getTimezoneOffset()).toBe(-120);
  await openAgenda();

  await swipeLeft();

  expect(getScreenTitle()).toBe('Monday');
  expect(screen.getByText(/^26 October/)).toBeOnTheScreen();
});

test('scenario 21: on a Saturday, the agenda shows Monday and says why', async () => {
  setClock(SATURDAY);

  await openAgenda();

  expect(getScreenTitle()).toBe('Monday');
  expect(screen.getByText(/^18 January/)).toBeOnTheScreen();
  expect(screen.getByText(/this is your next school day/i)).toBeOnTheScreen();
});

test("the day's lunch opens Menu in that week", async () => {
  setClock(FRIDAY);
  await openAgenda();
  await swipeLeft();

  await pressControl('link', /^Lunch/);

  expect(getScreenTitle()).toBe('Menu');
  expect(screen.getByRole('radio', { name: 'Next week' })).toBeChecked();
});

/** Returns the app's routes with a Profiler around each tab's screen. Its id is the route's name. */
function createProfiledRoutes(onRender) {
  const routesByKey = new Map(appRoutes.keys().map((key) => [key, appRoutes(key)]));
  for (const [key, { default: TabScreen }] of routesByKey) {
    const tabName = key.match(/\(tabs\)\/([a-z]+)\.js$/)?.[1];
    const ProfiledScreen = () => (
      <Profiler id={tabName} onRender={onRender}>
        <TabScreen />
      </Profiler>
    );
    if (tabName) routesByKey.set(key, { default: ProfiledScreen });
  }
  return Object.assign((key) => routesByKey.get(key), appRoutes);
}

test('a swipe re-renders no other tab', async () => {
  const renderedTabs = new Set();
  await setUpApp({ lessons: [createLesson()] });
  await launchApp({ routeContext: createProfiledRoutes((tabName) => renderedTabs.add(tabName)) });
  for (const tab of ['Timetable', 'Menu', 'Settings', 'Agenda']) await openTab(tab);
  expect(renderedTabs.size).toBe(5);
  renderedTabs.clear();

  await swipeLeft();

  expect([...renderedTabs]).toEqual(['agenda']);
});
