import { getOwnTeacherCode } from './profile';
import { includesTeacher } from './teacher-code';

/** @typedef {import('../services/api-types').components['schemas']['Substitution']} Substitution */

const STALE_IMPORT_AGE_MS = 60 * 60 * 1000;

/** @param {Substitution} entry */
export function namesTeacher(entry, teacherCode) {
  return (
    includesTeacher(entry.originalTeacher, teacherCode) ||
    includesTeacher(entry.substituteTeacher, teacherCode)
  );
}

/** A room change or an exam is held by the regular teacher, in whichever column the plan names them. */
export function keepsTeacher(entry) {
  return entry.kind === 'roomChange' || entry.kind === 'exam';
}

function compareEntries(left, right) {
  if (left.date !== right.date) return left.date < right.date ? -1 : 1;
  return (
    left.periodFrom - right.periodFrom ||
    Number(right.isBreakSupervision) - Number(left.isBreakSupervision) ||
    left.periodTo - right.periodTo
  );
}

/**
 * Returns the entries from `today` on that affect the user, in chronological order.
 * @param {Substitution[]} entries
 */
export function filterSubstitutions(entries, profile, today) {
  const teacherCode = getOwnTeacherCode(profile);
  const affectsUser = (entry) =>
    entry.classIds.some((classId) => profile.classIds.includes(classId)) ||
    namesTeacher(entry, teacherCode);
  return entries
    .filter((entry) => !entry.removed && entry.date >= today && affectsUser(entry))
    .sort(compareEntries);
}

/** Returns `{ date, entries, announcements }` for each date that has either, in date order. */
export function groupByDate(entries, announcements) {
  const dates = new Set([...entries, ...announcements].map(({ date }) => date));
  return [...dates].sort().map((date) => ({
    date,
    entries: entries.filter((entry) => entry.date === date),
    announcements: announcements.filter((announcement) => announcement.date === date),
  }));
}

/** The age is taken at the fetch: an old cache alone says nothing about the importer. */
export function isImportStale(importedAt, fetchedAt) {
  return importedAt === null || fetchedAt - Date.parse(importedAt) > STALE_IMPORT_AGE_MS;
}

/** Tests whether the absence of entries in a loaded plan means that there are none. */
export function isPlanCurrent({ data, fetchedAt, problem }) {
  return !problem && !isImportStale(data.importedAt, fetchedAt);
}
