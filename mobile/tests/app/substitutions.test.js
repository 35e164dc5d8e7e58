import { screen } from '@testing-library/react-native';
import { advanceTime, launchSignedIn } from '../support/app-driver';
import {
  createLocalTime,
  MINUTE_MS,
  MONDAY,
  setClock,
  setTimeZone,
  TUESDAY,
  WEDNESDAY,
} from '../support/clock';
import { createLesson, TEACHER } from '../support/fixtures';
import { addEntry, server } from '../support/server';
import {
  getRowLabels,
  getScreenTitle,
  openTab,
  pressButton,
  pullToRefresh,
  swipeLeft,
} from '../support/user-actions';

test('unsupervised study is labelled "No teacher"', async () => {
  addEntry({ kind: 'other' });

  await launchSignedIn();

  expect(screen.getByText('No teacher')).toBeOnTheScreen();
});

test('a row shows periods, subject, kind, substitute, room and note', async () => {
  addEntry({
    periodTo: 4,
    kind: 'substitute',
    substituteTeacher: 'LOH',
    room: '104',
    note: 'Book',
  });

  await launchSignedIn();

  for (const text of ['3–4', 'Math', 'Substitute', 'LOH', '104', 'Book']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByText('KRA')).toHaveStyle({ textDecorationLine: 'line-through' });
});

test("a teacher also sees each row's classes", async () => {
  addEntry({ classIds: ['8a', '8b'], originalTeacher: 'MEY' });

  await launchSignedIn(TEACHER);

  expect(screen.getByText('8a, 8b')).toBeOnTheScreen();
});

test('pull to refresh loads new entries and updates the time', async () => {
  await launchSignedIn();
  addEntry();
  setClock(MONDAY, '07:02');

  await pullToRefresh();

  expect(getRowLabels()).toHaveLength(1);
  expect(screen.getByText('Last updated 07:02')).toBeOnTheScreen();
});

test('a current plan without entries says that everything runs as planned', async () => {
  await launchSignedIn();

  expect(screen.getByText('No substitutions for your class.')).toBeOnTheScreen();
  expect(screen.getByText('Everything runs as planned.')).toBeOnTheScreen();
});

test('an unpublished plan says so', async () => {
  server.state.plan.publishedDates = [];

  await launchSignedIn();

  expect(screen.getByText('The school has not published the next days yet.')).toBeOnTheScreen();
});

test('scenario 8: a cancelled row without a subject names its original subject', async () => {
  addEntry({ date: MONDAY, subject: '', originalSubject: 'Bio' });
  const expectedLabels = [expect.stringMatching(/^Biology, period 3/)];

  await launchSignedIn({ lessons: [createLesson()] });
  expect(getRowLabels()).toEqual(expectedLabels);

  await openTab('Agenda');
  expect(getRowLabels()).toEqual(expectedLabels);
});

test("scenario 13: on Wednesday, Monday's last import is named in a warning", async () => {
  server.state.planImportedAt = createLocalTime(MONDAY, '07:10').toISOString();
  setClock(WEDNESDAY);

  await launchSignedIn();

  expect(screen.getByText(/^The school's plan was last read Monday 07:10/)).toBeOnTheScreen();
  expect(screen.getByText(/^This may be out of date/)).toBeOnTheScreen();
});

test.each([
  ['UTC−4', 'America/Puerto_Rico', 240],
  ['UTC+11', 'Pacific/Noumea', -660],
])('scenario 14: at %s, 2027-01-12 is Tuesday 12 January', async (_, timeZone, offsetMinutes) => {
  setTimeZone(timeZone);
  setClock(MONDAY);
  expect(new Date().getTimezoneOffset()).toBe(offsetMinutes);
  addEntry({ date: '2027-01-12' });

  await launchSignedIn({ lessons: [createLesson()] });
  expect(screen.getByText('Tue, 12 Jan')).toBeOnTheScreen();

  await openTab('Agenda');
  await swipeLeft();
  expect(screen.getByText(/^12 January/)).toBeOnTheScreen();
  expect(getRowLabels()).toEqual([expect.stringMatching(/Cancelled$/)]);
});

test("scenario 15: past midnight, yesterday's entries are gone and Today has moved", async () => {
  setClock(MONDAY, '23:59');
  addEntry({ date: MONDAY, subject: 'M' });
  addEntry({ date: TUESDAY, subject: 'Bio' });
  await launchSignedIn();
  await openTab('Agenda');
  expect(getScreenTitle()).toBe('Monday');

  await advanceTime(MINUTE_MS);
  expect(getScreenTitle()).toBe('Tuesday');

  await openTab('Substitutions');
  expect(getRowLabels()).toEqual([expect.stringMatching(/^Biology/)]);
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test("scenario 31: a day's message is shown with that day, even with no entries", async () => {
  const text = 'Lessons end after period 4.';
  server.state.plan.announcements = [{ date: TUESDAY, text }];

  await launchSignedIn();
  expect(screen.getByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();
  expect(screen.getByText(text)).toBeOnTheScreen();

  await openTab('Agenda');
  expect(screen.queryByText(text)).not.toBeOnTheScreen();
  await swipeLeft();
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a tap on an entry opens its details', async () => {
  addEntry({ classIds: ['8a', '8b'] });
  await launchSignedIn();

  await pressButton(/^Math, period 3/);

  for (const text of ['Tuesday, 12 January · period 3', '09:40 – 10:25', '8a, 8b']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});
