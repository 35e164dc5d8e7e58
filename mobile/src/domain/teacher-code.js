import { z } from 'zod/v3';

/** Accepts a code or an empty string. The message is a translation key. */
export const teacherCodeText = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^([A-ZÄÖÜ]{2,4})?$/, 'validation.teacherCode');

/** Parses a form field: an empty field gives null. */
export const teacherCodeField = teacherCodeText.transform((code) => code || null);

/** Tests whether `teacherList`, such as "MEY, MÜL", contains `teacherCode`. */
export function includesTeacher(teacherList, teacherCode) {
  if (!teacherList || !teacherCode) return false;
  const upperCaseCode = teacherCode.toUpperCase();
  return teacherList.split(',').some((code) => code.trim().toUpperCase() === upperCaseCode);
}
