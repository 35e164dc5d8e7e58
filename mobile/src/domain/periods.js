import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { parseISO } from 'date-fns/parseISO';

export function formatPeriodRange({ periodFrom, periodTo, isBreakSupervision }) {
  if (isBreakSupervision) return `${periodFrom - 1}/${periodFrom}`;
  return periodFrom === periodTo ? `${periodFrom}` : `${periodFrom}–${periodTo}`;
}

export function findPeriod(period, periods) {
  return periods.find((candidate) => candidate.period === period);
}

/** Returns `{ startTime, endTime }`, or null when the school has no times for these periods. */
export function getTimeRange({ periodFrom, periodTo, isBreakSupervision }, periods) {
  const startTime = isBreakSupervision
    ? findPeriod(periodFrom - 1, periods)?.endTime
    : findPeriod(periodFrom, periods)?.startTime;
  const endTime = isBreakSupervision
    ? findPeriod(periodFrom, periods)?.startTime
    : findPeriod(periodTo, periods)?.endTime;
  return startTime && endTime ? { startTime, endTime } : null;
}

function toInstant(date, clockTime) {
  return parseISO(`${date}T${clockTime}`).getTime();
}

/** Without a time for its first period, an entry starts with its day. */
export function hasStarted(entry, periods, now) {
  const startTime = findPeriod(entry.periodFrom, periods)?.startTime ?? '00:00';
  return now >= toInstant(entry.date, startTime);
}

/** Returns the minutes until `endTime`, or null when `now` is outside the time range. */
export function getRemainingMinutes(date, { startTime, endTime }, now) {
  const end = toInstant(date, endTime);
  if (now < toInstant(date, startTime) || now >= end) return null;
  return differenceInMinutes(end, now, { roundingMethod: 'ceil' });
}
