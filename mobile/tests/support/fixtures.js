import { createSubstitution } from '../../../dev/fake-server/create-substitution';
import { createSubjectCatalog } from '../../src/domain/subjects';
import english from '../../src/i18n/locales/en.json';
import { TUESDAY } from './clock';

export const STUDENT = { role: 'student', classIds: ['8b'], teacherCode: null };
export const TEACHER = { role: 'teacher', classIds: [], teacherCode: 'MEY' };

export const catalog = createSubjectCatalog([], (subjectId) => english.subjects[subjectId]);

/** By default, 8b's Math with KRA is cancelled on Tuesday in period 3. */
export function createEntry({ period = 3, ...fields } = {}) {
  const defaults = {
    date: TUESDAY,
    periodFrom: period,
    periodTo: period,
    classIds: ['8b'],
    subject: 'M',
    originalTeacher: 'KRA',
    kind: 'cancelled',
  };
  return createSubstitution({ ...defaults, ...fields }, new Date());
}

/** By default, Math on every Tuesday in period 3. */
export function createLesson(fields) {
  return {
    weekday: 2,
    period: 3,
    weekPattern: 'all',
    subjectId: 'math',
    customSubject: null,
    teacherCode: null,
    room: null,
    ...fields,
  };
}
