/** The codes that a user can enter. The same pattern as UserUpdate.teacherCode in openapi.yaml. */
const TEACHER_CODE = /^[A-ZÄÖÜ]{2,4}$/;

const buildTopics = (classIds, teacherCodes) => [
  ...classIds.map((classId) => `class:${classId}`),
  ...teacherCodes.map((teacherCode) => `teacher:${teacherCode}`),
];

/** Returns "8b" for "class:8b". */
export const getTopicLabel = (topic) => topic.slice(topic.indexOf(':') + 1);

export function getUserTopics({ role, classIds, teacherCode }) {
  return buildTopics(classIds, role === 'teacher' && teacherCode ? [teacherCode] : []);
}

/** Returns the topics that `entry` names, without those that no user can choose. */
export function getEntryTopics(entry, schoolClassIds) {
  const teacherCodes = [entry.originalTeacher, entry.substituteTeacher]
    .flatMap((teachers) => teachers?.split(',') ?? [])
    .map((teacher) => teacher.trim().toUpperCase())
    .filter((teacher) => TEACHER_CODE.test(teacher));
  const classIds = entry.classIds.filter((classId) => schoolClassIds.has(classId));
  return buildTopics(classIds, [...new Set(teacherCodes)]);
}
