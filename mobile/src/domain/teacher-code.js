import { z } from 'zod/v3';

/** Parses a form field: an empty field gives null. The message is a translation key. */
export const teacherCodeField = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^([A-ZÄÖÜ]{2,4})?$/, 'validation.teacherCode')
  .transform((code) => code || null);

/** Tests whether `teacherList`, such as "MEY, MÜL", contains `teacherCode`. */
export function includesTeacher(teacherList, teacherCode) {
  if (!teacherList || !teacherCode) return false;
  const upperCaseCode = teacherCode.toUpperCase();
  return teacherList.split(',').some((code) => code.trim().toUpperCase() === upperCaseCode);
}
