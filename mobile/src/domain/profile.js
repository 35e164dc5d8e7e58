import { z } from 'zod/v3';
import { teacherCodeField } from './teacher-code';

export const MAX_TEACHER_CLASS_COUNT = 5;

/** The Class setup form. Messages are translation keys. */
export const classSetupSchema = z
  .discriminatedUnion('role', [
    z.object({
      role: z.literal('student'),
      classIds: z.array(z.string()).length(1, 'validation.studentClass'),
      teacherCode: z.unknown().transform(() => null),
    }),
    z.object({
      role: z.literal('teacher'),
      classIds: z.array(z.string()).max(MAX_TEACHER_CLASS_COUNT, 'validation.teacherClassLimit'),
      teacherCode: teacherCodeField,
    }),
  ])
  .refine((profile) => profile.role === 'student' || getTopicNames(profile).length > 0, {
    path: ['classIds'],
    message: 'validation.teacherFilter',
  });

export function getOwnTeacherCode({ role, teacherCode }) {
  return role === 'teacher' ? teacherCode : null;
}

/** Returns what the user follows, such as ["8b", "MEY"]. */
export function getTopicNames(profile) {
  const teacherCode = getOwnTeacherCode(profile);
  return teacherCode ? [...profile.classIds, teacherCode] : profile.classIds;
}

/** Identifies the choice of classes and teacher code that selects the user's entries. */
export function getFilterKey(profile) {
  return profile.isSetUp ? getTopicNames(profile).join() : '';
}

/** @param {{ id: string }[] | null} classes The school's classes, or null while unknown. */
export function needsClassSetup(profile, classes) {
  if (!profile.isSetUp || getTopicNames(profile).length === 0) return true;
  if (!classes) return false;
  return profile.classIds.some((classId) => !classes.some(({ id }) => id === classId));
}
