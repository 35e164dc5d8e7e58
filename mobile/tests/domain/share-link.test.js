import { str as computeCrc32 } from 'crc-32';
import * as fc from 'fast-check';
import { deflateRawSync } from 'node:zlib';
import { decodeTimetable, encodeTimetable } from '../../src/domain/share-link';
import { anyTimetable } from '../support/arbitraries';
import { createLesson } from '../support/fixtures';

/** Wraps any JSON text in a fragment with a valid checksum. */
function createFragment(json) {
  const data = deflateRawSync(json).toString('base64url');
  return `1.${data}.${(computeCrc32(data) >>> 0).toString(36)}`;
}

test('every timetable survives a round trip through URL-safe characters', () => {
  fc.assert(
    fc.property(anyTimetable, (lessons) => {
      const fragment = encodeTimetable(lessons);
      expect(fragment).toMatch(/^[\w.-]+$/);
      expect(new Set(decodeTimetable(fragment).lessons)).toEqual(new Set(lessons));
    }),
  );
});

test('a link of format version 1 keeps opening', () => {
  const fragment =
    '1.i4421DHSMYrVAdLGOsZAWikxJ0dJR8kRiJ2UQPzcxJIMICexqERJJ680JwcoBqLAbB0l54z8IoW0w3uKFID6UsEafA_P8YEohalXMjQwQRaJBQA.zv7d4';

  expect(decodeTimetable(fragment).lessons).toEqual([
    createLesson({ weekday: 1, period: 1, teacherCode: 'MÜL', room: '104' }),
    createLesson({ weekPattern: 'A', subjectId: 'art' }),
    createLesson({ weekPattern: 'B', subjectId: null, customSubject: 'Chor für alle' }),
  ]);
});

test('a link that is cut off anywhere is damaged', () => {
  const fragment = encodeTimetable([createLesson()]);

  for (let length = 0; length < fragment.length; length += 1) {
    expect(decodeTimetable(fragment.slice(0, length))).toEqual({ error: 'damaged' });
  }
});

test('a link with any one character changed is refused', () => {
  const fragment = encodeTimetable([createLesson()]);

  for (let index = 0; index < fragment.length; index += 1) {
    const characters = [...fragment].with(index, fragment[index] === 'x' ? 'y' : 'x');
    expect(decodeTimetable(characters.join(''))).toEqual({ error: 'damaged' });
  }
});

test.each([
  ['no lessons', []],
  ['period 12', [createLesson({ period: 12 })]],
  ['a room of 11 characters', [createLesson({ room: 'x'.repeat(11) })]],
  ['no subject', [createLesson({ subjectId: null })]],
  ['overlapping lessons', [createLesson(), createLesson({ weekPattern: 'A' })]],
])('a link with %s is damaged', (_, lessons) => {
  expect(decodeTimetable(encodeTimetable(lessons))).toEqual({ error: 'damaged' });
});

test.each(['null', '{}', '[[1]]', 'not JSON'])('a link with the content %p is damaged', (json) => {
  expect(decodeTimetable(createFragment(json))).toEqual({ error: 'damaged' });
});

test.each([
  ['20,000 characters', () => 'x'.repeat(20_000)],
  ['111 lessons', () => encodeTimetable(Array(111).fill(createLesson()))],
  ['data that inflates to a megabyte', () => createFragment(`["${'x'.repeat(1_000_000)}"]`)],
])('a link with %s is oversized', (_, getFragment) => {
  expect(decodeTimetable(getFragment())).toEqual({ error: 'oversized' });
});

test('a link of a later format version asks for a newer app', () => {
  const fragment = encodeTimetable([createLesson()]).replace(/^1/, '2');

  expect(decodeTimetable(fragment)).toEqual({ error: 'newerVersion' });
});
