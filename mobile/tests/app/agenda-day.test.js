import { screen } from '@testing-library/react-native';
import { advanceTime, goOffline } from '../support/app-driver';
import { MINUTE_MS, setClock, TUESDAY } from '../support/clock';
import { createLesson, TEACHER } from '../support/fixtures';
import { failRequests } from '../support/network';
import { addEntry, server } from '../support/server';
import { getRowLabels, openAgenda, swipeLeft } from '../support/user-actions';

const FULL_DAY = [
  createLesson({ period: 1, subjectId: 'art' }),
  createLesson({ period: 3 }),
  createLesson({ period: 6, subjectId: 'music' }),
];

beforeEach(() => setClock(TUESDAY));

test('a double lesson is one card with its times, teacher and room', async () => {
  const lessons = [3, 4].map((period) => createLesson({ period, teacherCode: 'KRA', room: '104' }));

  await openAgenda({ lessons });

  expect(getRowLabels()).toEqual(['Math, periods 3–4, Teacher KRA, Room 104']);
  expect(screen.getByText(/^09:40\s11:15$/)).toBeOnTheScreen();
});

test('the current lesson counts down its minutes', async () => {
  setClock(TUESDAY, '10:00');
  await openAgenda({ lessons: FULL_DAY });
  expect(getRowLabels()).toEqual([
    'Art, period 1',
    'Math, period 3, Now · 25 min left',
    'Music, period 6',
  ]);

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('Now · 24 min left')).toBeOnTheScreen();
});

test('A and B lessons are not left out silently while the week parity is unknown', async () => {
  failRequests('/config/parity');

  await openAgenda({ lessons: [createLesson({ weekPattern: 'A' })] });

  expect(screen.getByText(/^A and B week lessons are missing/)).toBeOnTheScreen();
});

describe('the summary', () => {
  test('says when school starts after a cancellation', async () => {
    addEntry({ period: 1, subject: 'Ku' });

    await openAgenda({ lessons: FULL_DAY });

    expect(screen.getByText('School from 09:40 to 13:00 · 1 change')).toBeOnTheScreen();
  });

  test('gives no start time for a day without lessons in the timetable', async () => {
    addEntry({ kind: 'roomChange' });

    await openAgenda({ lessons: [createLesson({ weekday: 1 })] });

    expect(screen.getByText('1 change')).toBeOnTheScreen();
  });

  test('names periods when the school has no times', async () => {
    server.state.school.periods = [];

    await openAgenda({ lessons: FULL_DAY });

    expect(screen.getByText(/^School from period 1 to 6/)).toBeOnTheScreen();
  });

  test('says when no lesson takes place', async () => {
    addEntry();

    await openAgenda();

    expect(screen.getByText(/^No lesson takes place/)).toBeOnTheScreen();
  });

  test('tells "No changes" from "Plan not published yet"', async () => {
    await openAgenda();
    expect(screen.getByText(/No changes$/)).toBeOnTheScreen();

    await swipeLeft();

    expect(screen.getByText(/Plan not published yet$/)).toBeOnTheScreen();
  });

  test('does not promise "No changes" while offline', async () => {
    await openAgenda();

    await goOffline();

    expect(screen.getByText(/Changes may be missing$/)).toBeOnTheScreen();
  });
});

test.each([
  ['2027-01-12', 'A', 'Art'],
  ['2027-01-19', 'B', 'Music'],
])('scenario 19: %s is named week %s and shows %s', async (date, parity, subject) => {
  setClock(date);
  const lessons = [
    createLesson({ weekPattern: 'A', subjectId: 'art' }),
    createLesson({ weekPattern: 'B', subjectId: 'music' }),
  ];

  await openAgenda({ lessons });

  expect(screen.getByText(new RegExp(`Week ${parity}$`))).toBeOnTheScreen();
  expect(getRowLabels()).toEqual([`${subject}, period 3`]);
});

const CANCELLED_PHYSICS = { period: 4, subject: 'Ph' };
const SHIFTED_ENGLISH = { period: 4, subject: 'E', originalTeacher: 'LOH', kind: 'shifted' };

test.each([
  ['first', [CANCELLED_PHYSICS, SHIFTED_ENGLISH]],
  ['last', [SHIFTED_ENGLISH, CANCELLED_PHYSICS]],
])('scenario 20: English replaces Physics, whose cancellation comes %s', async (_, entries) => {
  entries.forEach((fields) => addEntry(fields));

  await openAgenda({ lessons: [createLesson({ period: 4, subjectId: 'physics' })] });

  expect(getRowLabels()).toEqual([
    expect.stringMatching(/^English, period 4.*Shifted/),
    expect.stringMatching(/^Physics, period 4.*Replaced$/),
  ]);
  expect(screen.getByText(/^School from 10:30 to 11:15/)).toBeOnTheScreen();
});

test('scenario 30: a holiday shows its name and no lessons', async () => {
  const holiday = { name: 'Winter break', startDate: '2027-02-08', endDate: '2027-02-12' };
  server.state.school.holidays = [holiday];
  setClock('2027-02-09');

  await openAgenda();

  expect(screen.getByText('Winter break')).toBeOnTheScreen();
  expect(getRowLabels()).toEqual([]);
});

test("a teacher's break supervision is a card of its own before the lesson", async () => {
  const supervision = { isBreakSupervision: true, subject: '', classIds: [], kind: 'substitute' };
  addEntry({ ...supervision, substituteTeacher: 'MEY' });

  await openAgenda(TEACHER);

  expect(getRowLabels()).toEqual([
    expect.stringMatching(/^Break supervision, break 2\/3/),
    'Math, period 3',
  ]);
});

test("a followed class's entry does not cancel a teacher's own lesson", async () => {
  addEntry();

  await openAgenda({ ...TEACHER, classIds: ['8b'] });

  expect(getRowLabels()).toEqual(['Math, period 3']);
});
