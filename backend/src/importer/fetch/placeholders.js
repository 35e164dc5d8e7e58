import { addDays } from 'date-fns/addDays';
import { getISOWeek } from 'date-fns/getISOWeek';
import { getISOWeekYear } from 'date-fns/getISOWeekYear';
import { isWeekend } from 'date-fns/isWeekend';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const PLACEHOLDER = /\{(?:(week)|(year)|date(?::([^{}]+))?)\}/g;
const DATE_TOKENS = { YYYY: 'yyyy', YY: 'yy', MM: 'MM', DD: 'dd' };

function fillPlaceholders(source, date) {
  return source.replace(PLACEHOLDER, (_placeholder, week, year, pattern = 'YYYY-MM-DD') => {
    if (week) return String(getISOWeek(date)).padStart(2, '0');
    if (year) return String(getISOWeekYear(date));
    return pattern.replace(/YYYY|YY|MM|DD/gi, (token) =>
      lightFormat(date, DATE_TOKENS[token.toUpperCase()]),
    );
  });
}

/**
 * Returns the addresses that `source` stands for: with {date} one for each weekday from `today` to
 * `dayCount` days later, with {week} this week's and the next, otherwise `source` itself.
 */
export function expandPlaceholders(source, today, dayCount) {
  const startDate = parseISO(today);
  const dates = source.includes('{date')
    ? Array.from({ length: dayCount + 1 }, (_, offset) => addDays(startDate, offset)).filter(
        (date) => !isWeekend(date),
      )
    : [startDate, addDays(startDate, 7)];
  return [...new Set(dates.map((date) => fillPlaceholders(source, date)))];
}
