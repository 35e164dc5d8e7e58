import { getCourse, isSameCourse } from './courses';
import { hasStarted } from './periods';
import { getOwnTeacherCode } from './profile';
import { namesTeacher } from './substitutions';

/** An entry is also superseded by a new one for the same course and periods. */
function isStillInPlan(previousEntry, entries) {
  return entries.some(
    (entry) =>
      entry.id === previousEntry.id ||
      entry.hash === previousEntry.hash ||
      (entry.date === previousEntry.date &&
        entry.periodFrom <= previousEntry.periodFrom &&
        entry.periodTo >= previousEntry.periodTo &&
        getCourse(entry) !== null &&
        isSameCourse(getCourse(entry), getCourse(previousEntry))),
  );
}

/**
 * Adds the difference between two states of the user's entries to the undelivered changes.
 * @param {{ newHashes: string[], withdrawnEntries: object[] }} options.pendingChanges
 */
export function collectChanges({ pendingChanges, previousEntries, entries, periods, now }) {
  const previousHashes = new Set(previousEntries.map(({ hash }) => hash));
  const pendingHashes = new Set(pendingChanges.newHashes);
  const newHashes = entries
    .map(({ hash }) => hash)
    .filter((hash) => pendingHashes.has(hash) || !previousHashes.has(hash));

  // Only the time of the withdrawal counts: one that waits for the 06:00 summary stays in it.
  const upcomingEntries = previousEntries.filter((entry) => !hasStarted(entry, periods, now));
  const withdrawnEntries = [...pendingChanges.withdrawnEntries, ...upcomingEntries].filter(
    (entry) => !isStillInPlan(entry, entries),
  );

  return { newHashes, withdrawnEntries };
}

/** Returns the followed classes and teacher code that `entries` concern, such as ["8b"]. */
export function getAffectedTopicNames(entries, profile) {
  const classIds = profile.classIds.filter((classId) =>
    entries.some((entry) => entry.classIds.includes(classId)),
  );
  const teacherCode = getOwnTeacherCode(profile);
  const concernsTeacher = entries.some((entry) => namesTeacher(entry, teacherCode));
  return concernsTeacher ? [...classIds, teacherCode] : classIds;
}
