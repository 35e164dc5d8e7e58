import * as fc from 'fast-check';

const anySubject = fc.oneof(
  fc.record({ subjectId: fc.constantFrom('math', 'art'), customSubject: fc.constant(null) }),
  fc.record({
    subjectId: fc.constant(null),
    // A code point is up to two of the 40 UTF-16 code units.
    customSubject: fc.string({ unit: 'binary', minLength: 1, maxLength: 20 }),
  }),
);

const anyCell = fc.record({
  weekday: fc.integer({ min: 1, max: 5 }),
  period: fc.integer({ min: 1, max: 11 }),
  weekPatterns: fc.constantFrom(['all'], ['A'], ['B'], ['A', 'B']),
  subject: anySubject,
  teacherCode: fc.constantFrom(null, 'MÜL', 'KRA'),
  room: fc.option(fc.string({ minLength: 1, maxLength: 10 })),
});

/** Valid lesson drafts, no two of which overlap. */
export const anyTimetable = fc
  .uniqueArray(anyCell, {
    minLength: 1,
    maxLength: 40,
    size: 'max',
    selector: ({ weekday, period }) => `${weekday}/${period}`,
  })
  .map((cells) =>
    cells.flatMap(({ weekPatterns, subject, ...fields }) =>
      weekPatterns.map((weekPattern) => ({ ...fields, ...subject, weekPattern })),
    ),
  );
