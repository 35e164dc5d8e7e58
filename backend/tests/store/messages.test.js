import { describe, expect, test } from 'vitest';
import { buildMessages } from '../../src/importer/notify/build-messages.js';
import { diffPlan } from '../../src/importer/store/diff-plan.js';
import { SCHOOL } from '../support/database.js';
import { buildEntry, FRIDAY, MONDAY, TUESDAY } from '../support/plans.js';

/** Returns the messages of importing `after` when `before` is stored. */
function getMessages(before, after, { date = MONDAY, time = '07:00', school = SCHOOL } = {}) {
  const previousEntries = diffPlan([], before).currentEntries;
  const { currentEntries } = diffPlan(previousEntries, after);
  return buildMessages(previousEntries, currentEntries, { school, schoolTime: { date, time } });
}

describe('new entries', () => {
  test('scenario 2: a seventh entry is one new substitution', () => {
    const entries = [1, 2, 3, 4, 5, 6, 7].map((period) => buildEntry({ period }));
    expect(getMessages(entries.slice(0, 6), entries)).toMatchObject([
      { text: '1 new substitution for 8b (Tue)', newCount: 1 },
    ]);
  });

  test('scenario 3: on Friday, the text names Monday and Tuesday', () => {
    const entries = [buildEntry({ date: TUESDAY }), buildEntry({ date: MONDAY })];
    expect(getMessages([], entries, { date: FRIDAY })).toMatchObject([
      { text: '2 new substitutions for 8b (Mon, Tue)', dates: [MONDAY, TUESDAY] },
    ]);
  });

  test("scenario 4: an edit of yesterday's entry sends nothing", () => {
    const [before, after] = ['101', '202'].map((room) => [buildEntry({ date: MONDAY, room })]);
    expect(getMessages(before, after, { date: TUESDAY })).toEqual([]);
  });

  test('a changed room is new, and not withdrawn', () => {
    expect(getMessages([buildEntry()], [buildEntry({ room: '202' })])).toMatchObject([
      { newCount: 1, withdrawnCount: 0 },
    ]);
  });

  test('adding 8c to an 8b entry notifies 8c alone', () => {
    expect(getMessages([buildEntry()], [buildEntry({ classIds: ['8b', '8c'] })])).toMatchObject([
      { topic: 'class:8c' },
    ]);
  });

  test('a teacher named twice, in any case, gets one upper-case topic', () => {
    const entry = buildEntry({ classIds: [], originalTeacher: 'Mül', substituteTeacher: 'MÜL' });
    expect(getMessages([], [entry])).toMatchObject([
      { topic: 'teacher:MÜL', text: '1 new substitution for MÜL (Tue)' },
    ]);
  });

  test('names that no user can choose get no topic', () => {
    const entry = buildEntry({ classIds: ['13z'], substituteTeacher: 'Frau Meyer' });
    expect(getMessages([], [entry])).toEqual([]);
  });
});

describe('withdrawn entries', () => {
  test("removing tomorrow's entry sends a message", () => {
    expect(getMessages([buildEntry({ kind: 'cancelled' })], [])).toEqual([
      {
        topic: 'class:8b',
        text: '1 withdrawn substitution for 8b (Tue)',
        newCount: 0,
        withdrawnCount: 1,
        dates: [TUESDAY],
      },
    ]);
  });

  test('a class that an entry no longer names is notified alone', () => {
    expect(getMessages([buildEntry({ classIds: ['8b', '8c'] })], [buildEntry()])).toMatchObject([
      { topic: 'class:8c', withdrawnCount: 1 },
    ]);
  });

  test('a replaced substitute teacher is notified', () => {
    const [before, after] = ['MEY', 'KRA'].map((code) => [buildEntry({ substituteTeacher: code })]);
    expect(getMessages(before, after)).toMatchObject([
      { topic: 'class:8b', newCount: 1, withdrawnCount: 0 },
      { topic: 'teacher:KRA', newCount: 1, withdrawnCount: 0 },
      { topic: 'teacher:MEY', newCount: 0, withdrawnCount: 1 },
    ]);
  });

  test('one message counts both new and withdrawn entries', () => {
    expect(getMessages([buildEntry({ date: MONDAY })], [buildEntry()])).toMatchObject([
      {
        text: '1 new substitution for 8b (Tue)',
        newCount: 1,
        withdrawnCount: 1,
        dates: [MONDAY, TUESDAY],
      },
    ]);
  });

  test('merging the rows of two classes withdraws nothing', () => {
    const before = [buildEntry(), buildEntry({ classIds: ['8c'] })];
    expect(getMessages(before, [buildEntry({ classIds: ['8b', '8c'] })])).toEqual([]);
  });

  test('scenario 29: dropping the periods that are over at noon sends nothing', () => {
    const entries = [1, 2, 3, 6].map((period) => buildEntry({ period }));
    expect(getMessages(entries, entries.slice(3), { date: TUESDAY, time: '12:00' })).toEqual([]);
  });

  test.for([
    ['a later period of today', { period: 6 }, SCHOOL, 1],
    ['a block that has not ended', { periodFrom: 1, periodTo: 11 }, SCHOOL, 1],
    ["yesterday's entry", { date: MONDAY, period: 6 }, SCHOOL, 0],
    ['the break before the current period', { period: 3, isBreakSupervision: true }, SCHOOL, 0],
    ["today's entry without period times", { period: 6 }, { ...SCHOOL, periods: [] }, 0],
  ])('at 10:00, removing %s', ([, fields, school, expectedCount]) => {
    const messages = getMessages([buildEntry(fields)], [], {
      date: TUESDAY,
      time: '10:00',
      school,
    });
    expect(messages).toHaveLength(expectedCount);
  });
});
