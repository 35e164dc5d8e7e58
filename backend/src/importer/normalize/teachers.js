import { joinDistinct } from './text.js';

/** Writes a teacher cell as "MEY, MÜL", or null when it names nobody. */
export function normalizeTeachers(text) {
  const teachers = text
    .split(/[,;/]/)
    .map((teacher) => teacher.trim())
    .filter((teacher) => /[\p{L}\d]/u.test(teacher));
  return joinDistinct(teachers, ', ') || null;
}
