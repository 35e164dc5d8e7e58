import { computeDigest } from '../../digest.js';

const getSlot = (entry) => [entry.date, entry.periodFrom, entry.periodTo, entry.isBreakSupervision];

/**
 * Hashes date, periods, subject, teachers, room, kind and note. A cancellation often has only an
 * original subject, which then counts as the subject.
 */
export function computeEntryHash(entry) {
  const fields = [
    getSlot(entry),
    entry.subject || entry.originalSubject,
    entry.originalTeacher,
    entry.substituteTeacher,
    entry.room,
    entry.kind,
    entry.note,
  ];
  return computeDigest(JSON.stringify(fields)).slice(0, 22);
}

/** Equal for two hashed entries if and only if all their imported fields are equal. */
export const getContentKey = (entry) =>
  JSON.stringify([
    entry.hash,
    entry.classIds.toSorted(),
    entry.subject,
    entry.originalSubject,
    entry.originalRoom,
  ]);

/** The same lesson of the same classes, whatever its room, substitute, kind and note. */
const getLessonKey = (entry) =>
  JSON.stringify([
    getSlot(entry),
    entry.classIds.toSorted(),
    entry.originalSubject ?? entry.subject,
    entry.originalTeacher,
  ]);

/** The same change for other classes. */
const getHashKey = (entry) => entry.hash;

/** A teacher has one lesson at a time, whatever its subject and classes. */
const getTeacherSlotKey = (entry) =>
  entry.originalTeacher && JSON.stringify([getSlot(entry), entry.originalTeacher]);

/** The keys by which an imported entry inherits a stored entry's id, strictest first. */
export const MATCH_KEY_FUNCTIONS = [getContentKey, getLessonKey, getHashKey, getTeacherSlotKey];
