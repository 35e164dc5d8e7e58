import { addDays } from 'date-fns/addDays';
import { getHours } from 'date-fns/getHours';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

const START_HOUR = 22;
const END_HOUR = 6;

export function isInQuietHours(now) {
  const hour = getHours(now);
  return hour >= START_HOUR || hour < END_HOUR;
}

/** Returns the next 06:00 in local time. */
export function getQuietHoursEnd(now) {
  const dayCount = getHours(now) < END_HOUR ? 0 : 1;
  return setHours(addDays(startOfDay(now), dayCount), END_HOUR);
}
