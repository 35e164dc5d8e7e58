import { getOwnTeacherCode } from './profile';
import { keepsTeacher, namesTeacher } from './substitutions';

/** Returns the entry's original `{ subject, teacher }`, or null when either is unknown. */
export function getCourse(entry) {
  const subject = entry.originalSubject ?? entry.subject;
  const teacher = entry.originalTeacher ?? (keepsTeacher(entry) ? entry.substituteTeacher : null);
  if (!subject || !teacher || entry.isBreakSupervision) return null;
  return { subject, teacher: teacher.toUpperCase() };
}

/** Subjects are compared with case, because schools use "M1" and "m1" for different courses. */
export function isSameCourse(left, right) {
  return left?.subject === right?.subject && left?.teacher === right?.teacher;
}

/** Returns null for an entry that is never hidden: it has no course, or names the user. */
export function getHideableCourse(entry, profile) {
  return namesTeacher(entry, getOwnTeacherCode(profile)) ? null : getCourse(entry);
}

export function isEntryHidden(entry, profile, hiddenCourses) {
  if (hiddenCourses.length === 0) return false;
  const course = getHideableCourse(entry, profile);
  return hiddenCourses.some((hiddenCourse) => isSameCourse(hiddenCourse, course));
}
