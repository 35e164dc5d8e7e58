// A shared timetable is the URL fragment `<version>.<data>.<checksum>`. `data` is deflated JSON in
// base64url with one array per field of FIELD_NAMES, which compresses better than one per lesson.
import { str as computeCrc32 } from 'crc-32';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { fromUint8Array, toUint8Array } from 'js-base64';
import { lessonDraftSchema, overlapsLesson, PERIODS } from './timetable';

const FORMAT_VERSION = '1';
const FIELD_NAMES = [
  'weekday',
  'period',
  'weekPattern',
  'subjectId',
  'customSubject',
  'teacherCode',
  'room',
];
const MAX_LESSON_COUNT = 5 * PERIODS.length * 2;
const MAX_FRAGMENT_LENGTH = 16_000;
const MAX_JSON_BYTES = 32_000;

const sharedLessonsSchema = lessonDraftSchema
  .array()
  .min(1)
  .refine((lessons) =>
    lessons.every(
      (lesson, index) => lessons.findIndex((other) => overlapsLesson(lesson, other)) === index,
    ),
  );

function computeChecksum(data) {
  return (computeCrc32(data) >>> 0).toString(36);
}

export function encodeTimetable(lessons) {
  const sortedLessons = [...lessons].sort(
    (left, right) => left.weekday - right.weekday || left.period - right.period,
  );
  const columns = FIELD_NAMES.map((name) => sortedLessons.map((lesson) => lesson[name]));
  const data = fromUint8Array(deflateSync(strToU8(JSON.stringify(columns)), { level: 9 }), true);
  return [FORMAT_VERSION, data, computeChecksum(data)].join('.');
}

function parseLessons(data) {
  const jsonBytes = inflateSync(toUint8Array(data), { out: new Uint8Array(MAX_JSON_BYTES) });
  if (jsonBytes.length >= MAX_JSON_BYTES) return { error: 'oversized' };
  const columns = JSON.parse(strFromU8(jsonBytes));
  if (columns[0].length > MAX_LESSON_COUNT) return { error: 'oversized' };
  const lessons = columns[0].map((_, lessonIndex) =>
    Object.fromEntries(FIELD_NAMES.map((name, index) => [name, columns[index][lessonIndex]])),
  );
  return { lessons: sharedLessonsSchema.parse(lessons) };
}

/** @returns {{ lessons: object[] } | { error: 'oversized' | 'damaged' | 'newerVersion' }} */
export function decodeTimetable(fragment) {
  if (fragment.length > MAX_FRAGMENT_LENGTH) return { error: 'oversized' };
  const [version, data, checksum] = fragment.split('.');
  if (!data || checksum !== computeChecksum(data)) return { error: 'damaged' };
  if (version !== FORMAT_VERSION) {
    return { error: Number(version) > Number(FORMAT_VERSION) ? 'newerVersion' : 'damaged' };
  }
  try {
    return parseLessons(data);
  } catch {
    return { error: 'damaged' };
  }
}
