import { getDayOfYear } from 'date-fns';
import { baseSettings } from './school-settings.mjs';

const ENTRY_COUNT = 34;
// Coprime with MORNING_PERIOD_COUNT, so that no teacher has two entries in one period.
const ABSENT_TEACHER_COUNT = 7;
const MORNING_PERIOD_COUNT = 6;

// The rows of the omitted classes are in fixed-rows.mjs.
const CLASS_IDS = baseSettings.classes.filter((classId) => !['8b', 'K1', 'K2'].includes(classId));

const TEACHERS = Object.entries({
  ADL: 'D',
  BÖH: 'M',
  CAS: 'E',
  DRE: 'Bio',
  EBE: 'Geo',
  FAL: 'Sp',
  GRÜ: 'Mu',
  HEI: 'M',
  IMM: 'D',
  JUN: 'E',
  KRA: 'G',
  LOR: 'Ph',
  MÜL: 'M',
  NOW: 'BK',
  OTT: 'D',
  PFE: 'E',
  QUA: 'Eth',
  ROT: 'Sp',
  SEI: 'F',
  THI: 'M',
  ULL: 'Bio',
  VET: 'D',
  WEB: 'E',
  ZAN: 'Geo',
}).map(([code, subject]) => ({ code, subject }));

const KIND_SEQUENCE = [
  'substitute',
  'cancelled',
  'substitute',
  'roomChange',
  'substitute',
  'shifted',
  'cancelled',
  'substitute',
  'exam',
  'substitute',
  'other',
];

function createLesson({ code, subject }) {
  return { subject, originalSubject: subject, originalTeacher: code, substituteTeacher: code };
}

/** Returns the fields in which an entry of `kind` differs from the absent teacher's lesson. */
function getChangedFields(kind, availableTeacher) {
  const { code, subject } = availableTeacher;
  const fieldsByKind = {
    substitute: { substituteTeacher: code },
    cancelled: { substituteTeacher: null, room: null },
    roomChange: { ...createLesson(availableTeacher), room: 'PC2' },
    shifted: { substituteTeacher: code, subject, note: 'aus der 8. Stunde vorgezogen' },
    exam: { ...createLesson(availableTeacher), note: 'Klassenarbeit' },
    other: { substituteTeacher: code, note: 'Besuch der Stadtbücherei' },
  };
  return { kind, ...fieldsByKind[kind] };
}

function getCyclicItem(items, index) {
  return items[index % items.length];
}

/** Returns the entries of classes 5 to 10 except 8b. The result depends on `date` alone. */
export function generateEntries(date) {
  const seed = getDayOfYear(date) * 5;
  const teachers = TEACHERS.map((_, index) => getCyclicItem(TEACHERS, seed + index));
  const absentTeachers = teachers.slice(0, ABSENT_TEACHER_COUNT);
  const availableTeachers = teachers.slice(ABSENT_TEACHER_COUNT);

  return Array.from({ length: ENTRY_COUNT }, (_, index) => {
    const classId = getCyclicItem(CLASS_IDS, seed + index);
    const room = String(101 + CLASS_IDS.indexOf(classId));
    const period = 1 + (index % MORNING_PERIOD_COUNT);
    const kind = getCyclicItem(KIND_SEQUENCE, index);
    return {
      ...createLesson(getCyclicItem(absentTeachers, index)),
      classIds: [classId],
      periodFrom: period,
      periodTo: period,
      room,
      originalRoom: room,
      ...getChangedFields(kind, getCyclicItem(availableTeachers, index)),
    };
  });
}
