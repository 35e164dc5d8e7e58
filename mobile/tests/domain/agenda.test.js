import * as fc from 'fast-check';
import { buildAgenda, getAgendaEntries, getAttendance } from '../../src/domain/agenda';
import { formatPeriodRange } from '../../src/domain/periods';
import { TUESDAY, WEDNESDAY } from '../support/clock';
import { anyTimetable } from '../support/arbitraries';
import { catalog, createEntry, createLesson } from '../support/fixtures';

function buildTuesday(options) {
  const defaults = { date: TUESDAY, parity: 'A', lessons: [createLesson()], entries: [], catalog };
  return buildAgenda({ ...defaults, ...options });
}

const getRanges = (items) => items.map(formatPeriodRange);
const createLessons = (...periods) => periods.map((period) => createLesson({ period }));

test("another day's lessons and entries are left out", () => {
  const lessons = [createLesson({ weekday: 3 })];

  expect(buildTuesday({ lessons, entries: [createEntry({ date: WEDNESDAY })] })).toEqual([]);
});

test('an entry of another subject still covers the period, but does not free it', () => {
  const entry = createEntry({ subject: 'F' });

  expect(buildTuesday({ entries: [entry] })).toMatchObject([{ entries: [entry], isFree: false }]);
});

test('an entry in a period without a lesson is shown, also beyond period 11', () => {
  const entries = [createEntry({ period: 0 }), createEntry({ period: 12 })];

  expect(getRanges(buildTuesday({ entries }))).toEqual(['0', '3', '12']);
});

test('a double lesson is split when an entry covers only one period', () => {
  const lessons = createLessons(3, 4);

  expect(getRanges(buildTuesday({ lessons }))).toEqual(['3–4']);
  expect(getRanges(buildTuesday({ lessons, entries: [createEntry()] }))).toEqual(['3', '4']);
});

test('the same subject in two rooms is not a double lesson', () => {
  const lessons = [createLesson({ room: '104' }), createLesson({ period: 4, room: '207' })];

  expect(getRanges(buildTuesday({ lessons }))).toEqual(['3', '4']);
});

describe('of several entries for a lesson, the first is', () => {
  const otherFields = { subject: 'F', originalTeacher: 'DUP' };

  test.each([
    ['the one with its teacher', { subject: 'M', originalTeacher: 'LOH' }, {}],
    ['the one with its subject', { ...otherFields, kind: 'exam' }, { originalTeacher: 'LOH' }],
    ['one that takes place', otherFields, { subject: 'L', originalTeacher: 'ROM', kind: 'exam' }],
  ])('%s', (_, secondFields, firstFields) => {
    const lessons = [createLesson({ teacherCode: 'KRA' })];
    const entries = [createEntry(secondFields), createEntry(firstFields)];

    expect(buildTuesday({ lessons, entries })[0].entries).toEqual(entries.toReversed());
  });
});

test("a parallel course's substitution does not replace a cancelled lesson", () => {
  const entries = [
    createEntry({ subject: 'F', originalTeacher: 'DUP', kind: 'substitute' }),
    createEntry(),
  ];

  expect(buildTuesday({ entries })[0].isFree).toBe(true);
});

test('attendance begins and ends with the periods that take place', () => {
  const entries = [createEntry({ period: 1 }), createEntry({ period: 7 })];

  const attendance = getAttendance(buildTuesday({ lessons: createLessons(1, 3, 5, 7), entries }));

  expect(attendance).toMatchObject({ firstItem: { periodFrom: 3 }, lastItem: { periodTo: 5 } });
});

describe('for a teacher with a code', () => {
  test("only that code's entries are in the agenda", () => {
    const ownEntry = createEntry({ originalTeacher: 'MEY' });

    expect(getAgendaEntries([createEntry(), ownEntry], 'MEY')).toEqual([ownEntry]);
  });

  test.each([
    ['a colleague substitutes is free', { originalTeacher: 'MEY', substituteTeacher: 'LOH' }, true],
    ['they substitute is not free', { substituteTeacher: 'MEY' }, false],
  ])('a period in which %s', (_, fields, isFree) => {
    const entries = [createEntry({ kind: 'substitute', ...fields })];

    expect(buildTuesday({ entries, teacherCode: 'MEY' })[0].isFree).toBe(isFree);
  });
});

test('each period shows exactly its lesson and every entry that covers it', () => {
  const anyEntry = fc
    .record({
      period: fc.integer({ min: 0, max: 12 }),
      extraPeriodCount: fc.nat(3),
      subject: fc.constantFrom('M', 'E', ''),
      kind: fc.constantFrom('cancelled', 'substitute', 'shifted', 'roomChange'),
    })
    .map(({ extraPeriodCount, ...fields }) =>
      createEntry({ ...fields, periodTo: fields.period + extraPeriodCount }),
    );
  const anyInput = fc.record({
    lessons: anyTimetable,
    entries: fc.array(anyEntry, { maxLength: 8 }),
    parity: fc.constantFrom('A', 'B'),
  });

  fc.assert(
    fc.property(anyInput, (input) => {
      const items = buildTuesday(input);
      for (let period = 0; period <= 15; period += 1) {
        const coversPeriod = ({ periodFrom, periodTo }) =>
          periodFrom <= period && period <= periodTo;
        const expectedLesson = input.lessons.find(
          (lesson) =>
            lesson.weekday === 2 &&
            lesson.period === period &&
            ['all', input.parity].includes(lesson.weekPattern),
        );
        const [item, ...otherItems] = items.filter(coversPeriod);
        expect(otherItems).toEqual([]);
        expect(item?.lesson?.subjectId).toBe(expectedLesson?.subjectId);
        expect(new Set(item?.entries)).toEqual(new Set(input.entries.filter(coversPeriod)));
      }
    }),
  );
});
