import { storePlan } from '../../src/importer/store/store-plan.js';
import { SCHOOL } from './database.js';

export const FRIDAY = '2027-01-08';
export const MONDAY = '2027-01-11';
export const TUESDAY = '2027-01-12';
export const WEDNESDAY = '2027-01-13';

/** Returns an entry as readPlan does. */
export const buildEntry = (fields) => ({
  date: TUESDAY,
  periodFrom: fields?.period ?? 3,
  periodTo: fields?.period ?? 3,
  isBreakSupervision: false,
  classIds: ['8b'],
  subject: 'M',
  originalSubject: null,
  originalTeacher: null,
  substituteTeacher: null,
  room: '101',
  originalRoom: null,
  kind: 'substitute',
  note: null,
  ...fields,
});

/** Returns a plan as readPlan does. The entries' dates are published by default. */
export const buildPlan = (substitutions, fields) => ({
  substitutions,
  announcements: [],
  publishedDates: [...new Set(substitutions.map(({ date }) => date))],
  unpublishedDates: [],
  weekParity: null,
  warnings: [],
  ...fields,
});

/** Stores a plan as if the school's clock showed `date` and `time`. */
export function storePlanAt(
  database,
  plan,
  { date = MONDAY, time = '07:00', school = SCHOOL } = {},
) {
  return database.runTransaction((transaction) =>
    storePlan(transaction, plan, { school, schoolTime: { date, time } }),
  );
}
