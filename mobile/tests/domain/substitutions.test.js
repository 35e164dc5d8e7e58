import { getCourse, isEntryHidden } from '../../src/domain/courses';
import { filterSubstitutions, groupByDate, isImportStale } from '../../src/domain/substitutions';
import { MINUTE_MS, MONDAY, TUESDAY, WEDNESDAY } from '../support/clock';
import { catalog, createEntry, STUDENT, TEACHER } from '../support/fixtures';

function isShown(entryFields, profile = STUDENT) {
  return filterSubstitutions([createEntry(entryFields)], profile, TUESDAY).length === 1;
}

describe('filterSubstitutions', () => {
  test('scenario 6: MEY and MÜL see the substitutes "MEY, MÜL", and ME does not', () => {
    const seesEntry = (teacherCode) =>
      isShown({ substituteTeacher: 'MEY, MÜL' }, { ...TEACHER, teacherCode });

    expect(['MEY', 'MÜL', 'ME'].filter(seesEntry)).toEqual(['MEY', 'MÜL']);
  });

  test.each([
    ['of today', { date: TUESDAY }, STUDENT],
    ['for several classes', { classIds: ['8a', '8b'] }, STUDENT],
    ['with the teacher code in lower case', { originalTeacher: 'Mey' }, TEACHER],
  ])('keeps an entry %s', (_, fields, profile) => expect(isShown(fields, profile)).toBe(true));

  test.each([
    ['of yesterday', { date: MONDAY }, STUDENT],
    ['that is removed', { removed: true }, STUDENT],
    ['of class 18b', { classIds: ['18b'] }, STUDENT],
    ["with a student's former teacher code", { classIds: [] }, { ...STUDENT, teacherCode: 'KRA' }],
  ])('drops an entry %s', (_, fields, profile) => expect(isShown(fields, profile)).toBe(false));

  test('sorts by date and period, with a break before its period', () => {
    const expectedEntries = [
      createEntry({ period: 2, isBreakSupervision: true }),
      createEntry({ period: 2 }),
      createEntry({ period: 10 }),
      createEntry({ period: 1, date: WEDNESDAY }),
    ];

    expect(filterSubstitutions(expectedEntries.toReversed(), STUDENT, MONDAY)).toEqual(
      expectedEntries,
    );
  });
});

test('groupByDate includes a day that has only an announcement', () => {
  const days = groupByDate([createEntry()], [{ date: MONDAY, text: 'Assembly' }]);

  expect(days.map(({ date }) => date)).toEqual([MONDAY, TUESDAY]);
});

test('an import is stale when it is over an hour old at the fetch, or has never run', () => {
  const importedAt = new Date().toISOString();

  expect(isImportStale(importedAt, Date.now() + 60 * MINUTE_MS)).toBe(false);
  expect(isImportStale(importedAt, Date.now() + 61 * MINUTE_MS)).toBe(true);
  expect(isImportStale(null, Date.now())).toBe(true);
});

describe('with the course M1 of KRA hidden', () => {
  const isHidden = (fields, profile = STUDENT) =>
    isEntryHidden(createEntry({ subject: 'M1', ...fields }), profile, [
      { subject: 'M1', teacher: 'KRA' },
    ]);

  test.each([
    ['its cancellation', {}],
    ['another subject in its place', { subject: 'E', originalSubject: 'M1' }],
    ['its room change', { kind: 'roomChange', originalTeacher: null, substituteTeacher: 'Kra' }],
  ])('%s is hidden', (_, fields) => expect(isHidden(fields)).toBe(true));

  test.each([
    ["another teacher's M1", { originalTeacher: 'LOH' }],
    ['the course m1', { subject: 'm1' }],
    ['an entry without a teacher', { originalTeacher: null }],
    ['an entry without a subject', { subject: '' }],
  ])('%s is shown', (_, fields) => expect(isHidden(fields)).toBe(false));

  test('a teacher who substitutes in it still sees it', () => {
    expect(isHidden({ kind: 'substitute', substituteTeacher: 'MEY' }, TEACHER)).toBe(false);
  });
});

test('a break supervision belongs to no course', () => {
  expect(getCourse(createEntry({ isBreakSupervision: true }))).toBeNull();
});

test.each([
  ['M', 'Math'],
  ['BIO', 'Biology'],
  ['Geol', 'Geology'],
  ['M1', 'Math (M1)'],
  ['E-LK', 'English (E-LK)'],
  ['Chor', 'Chor'],
])('the subject %p of a plan is named %p', (text, expectedName) => {
  expect(catalog.getPlanSubject(text).name).toBe(expectedName);
});
