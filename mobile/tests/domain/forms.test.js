import { classSetupSchema } from '../../src/domain/profile';
import { findOverwrittenLessons, lessonFormSchema } from '../../src/domain/timetable';
import { createLesson } from '../support/fixtures';

const getMessages = ({ error }) => error?.issues.map(({ message }) => message) ?? [];

describe('the lesson form', () => {
  function parseLesson(fields) {
    const defaults = { ...createLesson(), teacherCode: '', room: '', fillsNextPeriod: false };
    return lessonFormSchema.safeParse({ ...defaults, ...fields });
  }

  test('trims text, capitalizes the teacher code and stores an empty field as null', () => {
    const { data } = parseLesson({ customSubject: ' Choir ', teacherCode: ' mül ', room: ' ' });

    expect(data).toMatchObject({ customSubject: 'Choir', teacherCode: 'MÜL', room: null });
  });

  test('accepts values at the limits', () => {
    const fields = { customSubject: 'x'.repeat(40), teacherCode: 'ABCD', room: 'x'.repeat(10) };

    expect(getMessages(parseLesson(fields))).toEqual([]);
  });

  test.each([
    [{ customSubject: 'x'.repeat(41) }, 'validation.customSubject'],
    [{ subjectId: null, customSubject: '  ' }, 'validation.subject'],
    [{ room: 'x'.repeat(11) }, 'validation.room'],
    [{ teacherCode: 'A' }, 'validation.teacherCode'],
    [{ teacherCode: 'ABCDE' }, 'validation.teacherCode'],
    [{ teacherCode: 'A1' }, 'validation.teacherCode'],
  ])('refuses %j', (fields, message) =>
    expect(getMessages(parseLesson(fields))).toEqual([message]),
  );

  test('reports all errors at once', () => {
    const result = parseLesson({ subjectId: null, teacherCode: 'A', room: 'x'.repeat(11) });

    expect(getMessages(result).sort()).toEqual([
      'validation.room',
      'validation.subject',
      'validation.teacherCode',
    ]);
  });
});

describe('the class setup form', () => {
  test.each([
    ['student', [], '', 'validation.studentClass'],
    ['student', ['8a', '8b'], '', 'validation.studentClass'],
    ['teacher', [], '', 'validation.teacherFilter'],
    ['teacher', [], 'M', 'validation.teacherCode'],
    ['teacher', ['5a', '5b', '5c', '5d', '6a', '6b'], '', 'validation.teacherClassLimit'],
  ])('refuses a %s with %j and the code %p', (role, classIds, teacherCode, message) => {
    const result = classSetupSchema.safeParse({ role, classIds, teacherCode });

    expect(getMessages(result)).toEqual([message]);
  });

  test("drops a student's teacher code", () => {
    const profile = classSetupSchema.parse({ role: 'student', classIds: ['8b'], teacherCode: '1' });

    expect(profile.teacherCode).toBeNull();
  });
});

test.each([
  ['all', 'A', 1],
  ['A', 'all', 1],
  ['A', 'A', 1],
  ['A', 'B', 0],
])('a stored "%s" lesson and a new "%s" lesson overwrite %i', (stored, saved, expectedCount) => {
  const lessons = [createLesson({ id: '1', weekPattern: stored })];
  const drafts = [createLesson({ subjectId: 'art', weekPattern: saved })];

  expect(findOverwrittenLessons(lessons, drafts)).toHaveLength(expectedCount);
});
