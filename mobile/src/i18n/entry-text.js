import { formatPeriodRange } from '../domain/periods';
import { keepsTeacher } from '../domain/substitutions';

/**
 * A value with the one that it replaces, which is shown struck through.
 * @typedef {{ previous: string | null, current: string | null }} ValueChange
 */

/** @returns {ValueChange} */
function createChange(previous, current) {
  return { previous: previous === current ? null : previous, current };
}

function describeTeacher(entry, lesson) {
  const original = entry.originalTeacher ?? lesson?.teacherCode ?? null;
  if (entry.kind === 'cancelled') return createChange(original ?? entry.substituteTeacher, null);
  const current = entry.substituteTeacher ?? (keepsTeacher(entry) ? original : null);
  return createChange(original, current);
}

function describeRoom(entry, lesson) {
  const original = entry.originalRoom ?? lesson?.room ?? null;
  if (entry.kind === 'cancelled')
    return createChange(entry.originalRoom ?? entry.room ?? original, null);
  return createChange(original, entry.room ?? original);
}

/**
 * Returns what a row shows of an entry. `lesson` fills in what the plan leaves out.
 * @returns {{ title: string, previousTitle: string | null, teacher: ValueChange, room: ValueChange }}
 */
export function describeEntry(entry, { lesson = null, catalog, t }) {
  const getName = (text) => (text ? catalog.getPlanSubject(text).name : null);
  const originalName = getName(entry.originalSubject);
  const lessonName = lesson && catalog.getLessonSubject(lesson).name;
  const fallbackTitle = t(entry.isBreakSupervision ? 'entry.breakSupervision' : 'entry.untitled');
  const title = getName(entry.subject) ?? originalName ?? lessonName ?? fallbackTitle;
  return {
    title,
    previousTitle: createChange(originalName, title).previous,
    teacher: describeTeacher(entry, lesson),
    room: describeRoom(entry, lesson),
  };
}

/** Returns a regular lesson in the shape of `describeEntry`. */
export function describeLesson(lesson, catalog) {
  return {
    title: catalog.getLessonSubject(lesson).name,
    previousTitle: null,
    teacher: createChange(null, lesson.teacherCode),
    room: createChange(null, lesson.room),
  };
}

/** Unsupervised study has the kind "other" and an absent teacher, which "Other" would not tell. */
export function describeKind({ kind, originalTeacher, substituteTeacher, isBreakSupervision }, t) {
  const isUnsupervised =
    kind === 'other' && originalTeacher && !substituteTeacher && !isBreakSupervision;
  return t(isUnsupervised ? 'entry.unsupervised' : `kinds.${kind}`);
}

/** Returns "period 3", "periods 5–6" or "break 3/4". */
export function describePeriods(periodRange, t) {
  const range = formatPeriodRange(periodRange);
  if (periodRange.isBreakSupervision) return t('entry.break', { range });
  return t('entry.periods', { range, count: periodRange.periodTo - periodRange.periodFrom + 1 });
}

function describeChange({ previous, current }, t) {
  return previous && current ? t('entry.insteadOf', { current, previous }) : (current ?? previous);
}

/** Joins a row's parts into the one sentence that a screen reader speaks. */
export function buildRowLabel({ periodRange, description, details }, t) {
  const teacher = describeChange(description.teacher, t);
  const room = describeChange(description.room, t);
  return [
    describeChange({ previous: description.previousTitle, current: description.title }, t),
    describePeriods(periodRange, t),
    teacher && `${t('entry.teacher')} ${teacher}`,
    room && `${t('entry.room')} ${room}`,
    ...details,
  ]
    .filter(Boolean)
    .join(', ');
}
