import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const formatterByTimeZone = new Map();

function getFormatter(timeZone) {
  if (!formatterByTimeZone.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat('en', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
    formatterByTimeZone.set(timeZone, formatter);
  }
  return formatterByTimeZone.get(timeZone);
}

/** Returns the wall clock of `timeZone` at `instant` as `{ date: 'YYYY-MM-DD', time: 'HH:mm' }`. */
export function getSchoolTime(timeZone, instant = new Date()) {
  const parts = getFormatter(timeZone).formatToParts(instant);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

const formatDate = (localDate) => formatISO(localDate, { representation: 'date' });

export const shiftDate = (date, dayCount) => formatDate(addDays(parseISO(date), dayCount));

export const getMonday = (date) => formatDate(startOfISOWeek(parseISO(date)));

export const getWeekdayName = (date) => WEEKDAY_NAMES[parseISO(date).getDay()];
