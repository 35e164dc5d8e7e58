import { z } from 'zod/v3';
import { teacherCodeField, teacherCodeText } from './teacher-code';

export const PERIODS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];
export const WEEK_PATTERNS = ['all', 'A', 'B'];

const MAX_CUSTOM_SUBJECT_LENGTH = 40;
const MAX_ROOM_LENGTH = 10;

function hasSubject({ subjectId, customSubject }) {
  return Boolean(subjectId || customSubject);
}

/** A lesson without its id and timestamp, as the editor and a shared link produce it. */
export const lessonDraftSchema = z
  .object({
    weekday: z.number().int().min(1).max(5),
    period: z.number().int().min(1).max(PERIODS.length),
    weekPattern: z.enum(WEEK_PATTERNS),
    subjectId: z.string().nullable(),
    customSubject: z.string().max(MAX_CUSTOM_SUBJECT_LENGTH).nullable(),
    teacherCode: teacherCodeField.nullable(),
    room: z.string().max(MAX_ROOM_LENGTH).nullable(),
  })
  .refine(hasSubject);

/**
 * The Lesson editor form. Messages are translation keys. The transform is not on the fields, because
 * an invalid field with a transform would skip the subject's check and hide its error.
 */
export const lessonFormSchema = z
  .object({
    subjectId: z.string().nullable(),
    customSubject: z
      .string()
      .trim()
      .max(MAX_CUSTOM_SUBJECT_LENGTH, 'validation.customSubject')
      .nullable(),
    teacherCode: teacherCodeText,
    room: z.string().trim().max(MAX_ROOM_LENGTH, 'validation.room'),
    weekPattern: z.enum(WEEK_PATTERNS),
    fillsNextPeriod: z.boolean(),
  })
  .refine(hasSubject, { path: ['customSubject'], message: 'validation.subject' })
  .transform((values) => ({
    ...values,
    customSubject: values.customSubject || null,
    teacherCode: values.teacherCode || null,
    room: values.room || null,
  }));

/** Returns the cell's every-week lesson, or its A and B lessons in that order. */
export function getCellLessons(lessons, { weekday, period }) {
  return lessons
    .filter((lesson) => lesson.weekday === weekday && lesson.period === period)
    .sort((left, right) => left.weekPattern.localeCompare(right.weekPattern));
}

export function fitsParity({ weekPattern }, parity) {
  return weekPattern === 'all' || weekPattern === parity;
}

/** Tests whether two lessons would take place at the same time in some week. */
export function overlapsLesson(left, right) {
  if (left.weekday !== right.weekday || left.period !== right.period) return false;
  return right.weekPattern === 'all' || fitsParity(left, right.weekPattern);
}

function hasSameSubject(left, right) {
  return left.subjectId === right.subjectId && left.customSubject === right.customSubject;
}

export function hasSameContent(left, right) {
  return (
    hasSameSubject(left, right) &&
    left.teacherCode === right.teacherCode &&
    left.room === right.room
  );
}

/** Returns the lessons, other than the edited one, that saving `drafts` would overwrite. */
export function findOverwrittenLessons(lessons, drafts, editedLessonId) {
  const isOverwrittenBy = (lesson, draft) =>
    overlapsLesson(lesson, draft) &&
    !(hasSameContent(lesson, draft) && fitsParity(draft, lesson.weekPattern));
  return lessons.filter(
    (lesson) =>
      lesson.id !== editedLessonId && drafts.some((draft) => isOverwrittenBy(lesson, draft)),
  );
}

/** Adds `newLessons`, dropping the edited lesson and every lesson that they overlap. */
export function mergeLessons(lessons, newLessons, editedLessonId) {
  const keptLessons = lessons.filter(
    (lesson) =>
      lesson.id !== editedLessonId && !newLessons.some((other) => overlapsLesson(lesson, other)),
  );
  return [...keptLessons, ...newLessons];
}

/** `lessons` is in the order of saving, so the last match is the most recent one. */
export function findLatestLesson(lessons, subject) {
  return lessons.findLast((lesson) => hasSameSubject(lesson, subject));
}
