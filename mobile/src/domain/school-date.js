// A school date is a YYYY-MM-DD string. It is only ever converted to local time, never to UTC.
import { addBusinessDays } from 'date-fns/addBusinessDays';
import { addDays } from 'date-fns/addDays';
import { differenceInBusinessDays } from 'date-fns/differenceInBusinessDays';
import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

export const WEEKDAYS = [1, 2, 3, 4, 5];

/** @param {Date | number} instant */
export function toSchoolDate(instant) {
  return formatISO(instant, { representation: 'date' });
}

export function isSchoolDate(value) {
  return /^\d{4}-\d\d-\d\d$/.test(value) && isValid(parseISO(value));
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getWeekday(date) {
  return getISODay(parseISO(date));
}

export function isWeekend(date) {
  return !WEEKDAYS.includes(getWeekday(date));
}

export function addCalendarDays(date, dayCount) {
  return toSchoolDate(addDays(parseISO(date), dayCount));
}

export function addSchoolDays(date, dayCount) {
  return toSchoolDate(addBusinessDays(parseISO(date), dayCount));
}

/** Returns the signed number of school days from `startDate` to `endDate`. */
export function countSchoolDays(startDate, endDate) {
  return differenceInBusinessDays(parseISO(endDate), parseISO(startDate));
}

/** Returns `date`, or the following Monday when `date` is on a weekend. */
export function getUpcomingSchoolDay(date) {
  return isWeekend(date) ? addSchoolDays(date, 1) : date;
}

export function getMonday(date) {
  return toSchoolDate(startOfISOWeek(parseISO(date)));
}

/** Returns Monday to Friday of the week that contains `date`. */
export function getWeekDates(date) {
  const monday = getMonday(date);
  return WEEKDAYS.map((weekday) => addCalendarDays(monday, weekday - 1));
}

/** @returns {'A' | 'B'} */
export function getWeekParity(date, { referenceMonday, referenceParity }) {
  const weekCount = differenceInCalendarISOWeeks(parseISO(date), parseISO(referenceMonday));
  if (weekCount % 2 === 0) return referenceParity;
  return referenceParity === 'A' ? 'B' : 'A';
}

export function findHoliday(date, holidays) {
  return holidays.find(({ startDate, endDate }) => startDate <= date && date <= endDate);
}
