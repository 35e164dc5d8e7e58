import { getCourse } from './courses';
import { getWeekday } from './school-date';
import { keepsTeacher, namesTeacher } from './substitutions';
import { includesTeacher } from './teacher-code';
import { fitsParity, hasSameContent } from './timetable';

/**
 * One card of the agenda.
 * @typedef {object} AgendaItem
 * @property {number} periodFrom
 * @property {number} periodTo
 * @property {boolean} isBreakSupervision
 * @property {object | null} lesson
 * @property {object[]} entries The entries that cover the periods, the most relevant one first.
 * @property {boolean} isFree The user does not have to attend.
 */

function isCancelled(entry) {
  return entry.kind === 'cancelled';
}

/** Tests whether `entry` takes place instead of `cancelledEntry`, rather than in a parallel course. */
export function replacesEntry(entry, cancelledEntry) {
  if (!isCancelled(cancelledEntry) || isCancelled(entry) || keepsTeacher(entry)) return false;
  const course = getCourse(entry);
  const cancelledCourse = getCourse(cancelledEntry);
  return entry.kind === 'shifted' || !course || course.teacher === cancelledCourse?.teacher;
}

/** @returns {'same' | 'different' | 'unknown'} How the entry's course relates to the lesson. */
export function compareWithLesson(entry, lesson, catalog) {
  if (!lesson) return 'unknown';
  if (includesTeacher(getCourse(entry)?.teacher ?? entry.originalTeacher, lesson.teacherCode)) {
    return 'same';
  }
  const entrySubject = catalog.getPlanSubject(entry.originalSubject ?? entry.subject);
  const lessonSubject = lesson.customSubject
    ? catalog.getPlanSubject(lesson.customSubject)
    : catalog.getLessonSubject(lesson);
  if (entrySubject.id && lessonSubject.id) {
    return entrySubject.id === lessonSubject.id ? 'same' : 'different';
  }
  return entrySubject.name.toLowerCase() === lessonSubject.name.toLowerCase() ? 'same' : 'unknown';
}

function rankEntries(entries, lesson, catalog) {
  const getScore = (entry) => {
    const hasTeacher = includesTeacher(entry.originalTeacher, lesson?.teacherCode);
    const matchesLesson = compareWithLesson(entry, lesson, catalog) === 'same';
    return 4 * Number(hasTeacher) + 2 * Number(matchesLesson) + Number(!isCancelled(entry));
  };
  const rankedEntries = [...entries].sort((left, right) => getScore(right) - getScore(left));
  const replacement = rankedEntries.find((entry) => replacesEntry(entry, rankedEntries[0]));
  if (!replacement) return rankedEntries;
  return [replacement, ...rankedEntries.filter((entry) => entry !== replacement)];
}

function isPeriodFree(entries, lesson, { catalog, teacherCode }) {
  if (entries.length === 0) return false;
  if (teacherCode) {
    const isCoveredByColleague = (entry) =>
      entry.substituteTeacher !== null && !includesTeacher(entry.substituteTeacher, teacherCode);
    return entries.every((entry) => isCancelled(entry) || isCoveredByColleague(entry));
  }
  // The cancellation of a parallel course must not tell a student to come later.
  return isCancelled(entries[0]) && compareWithLesson(entries[0], lesson, catalog) !== 'different';
}

function continuesItem(previous, item) {
  if (previous?.periodTo !== item.periodFrom - 1) return false;
  if (previous.isBreakSupervision || item.isBreakSupervision) return false;
  const hasSameLesson =
    previous.lesson && item.lesson
      ? hasSameContent(previous.lesson, item.lesson)
      : previous.lesson === item.lesson;
  return (
    hasSameLesson &&
    previous.entries.length === item.entries.length &&
    previous.entries.every((entry, index) => entry === item.entries[index])
  );
}

function joinDoubleLessons(items) {
  const joinedItems = [];
  for (const item of items) {
    const previous = joinedItems.at(-1);
    if (continuesItem(previous, item)) previous.periodTo = item.periodTo;
    else joinedItems.push(item);
  }
  return joinedItems;
}

/** A teacher with a code gets only that code's entries; anyone else gets all of theirs. */
export function getAgendaEntries(entries, teacherCode) {
  return teacherCode ? entries.filter((entry) => namesTeacher(entry, teacherCode)) : entries;
}

/**
 * Merges one day of the timetable with the user's entries.
 * @returns {AgendaItem[]}
 */
export function buildAgenda({ date, parity, lessons, entries, catalog, teacherCode = null }) {
  const weekday = getWeekday(date);
  const dayLessons = lessons.filter(
    (lesson) => lesson.weekday === weekday && fitsParity(lesson, parity),
  );
  const dayEntries = entries.filter((entry) => entry.date === date);
  const lastPeriod = Math.max(
    ...dayLessons.map((lesson) => lesson.period),
    ...dayEntries.map((entry) => entry.periodTo),
  );

  const items = [];
  function addItem(period, lesson, itemEntries, isBreakSupervision) {
    if (!lesson && itemEntries.length === 0) return;
    const rankedEntries = rankEntries(itemEntries, lesson, catalog);
    items.push({
      periodFrom: period,
      periodTo: period,
      isBreakSupervision,
      lesson,
      entries: rankedEntries,
      isFree: isPeriodFree(rankedEntries, lesson, { catalog, teacherCode }),
    });
  }

  for (let period = 0; period <= lastPeriod; period += 1) {
    const periodEntries = dayEntries.filter(
      (entry) => entry.periodFrom <= period && period <= entry.periodTo,
    );
    const supervisions = periodEntries.filter((entry) => entry.isBreakSupervision);
    const lessonEntries = periodEntries.filter((entry) => !entry.isBreakSupervision);
    const lesson = dayLessons.find((candidate) => candidate.period === period) ?? null;
    addItem(period, null, supervisions, true);
    addItem(period, lesson, lessonEntries, false);
  }
  return joinDoubleLessons(items);
}

/** Returns the first and last item that the user attends, or null when there is none. */
export function getAttendance(items) {
  const attendedItems = items.filter((item) => !item.isFree);
  if (attendedItems.length === 0) return null;
  return { firstItem: attendedItems[0], lastItem: attendedItems.at(-1) };
}
