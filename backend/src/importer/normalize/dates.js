import { getMonday, shiftDate } from '../../school-time.js';
import { ImportError, quoteValue } from '../import-error.js';
import { LIMITS } from '../limits.js';

// Timestamps here are UTC midnights, so no result depends on the process's time zone.
const DAY_MS = 86_400_000;
const EXCEL_EPOCH_MS = Date.UTC(1899, 11, 30);

// In the order of Date.prototype.getUTCDay.
const WEEKDAY_NAMES = [
  'sonntag|sunday|sun|so',
  'montag|monday|mon|mo',
  'dienstag|tuesday|tue|di',
  'mittwoch|wednesday|wed|mi',
  'donnerstag|thursday|thu|do',
  'freitag|friday|fri|fr',
  'samstag|sonnabend|saturday|sat|sa',
];
const MONTH_PREFIXES = 'j[aä]n feb m(?:.{1,2})r apr ma[iy] jun jul aug sep o[ck]t nov de[cz]'.split(
  ' ',
);
const WEEKDAY_PATTERNS = WEEKDAY_NAMES.map((names) => new RegExp(`\\b(?:${names})\\b`, 'i'));
const MONTH_PATTERNS = MONTH_PREFIXES.map((prefix) => new RegExp(`^${prefix}`, 'i'));

const MONTH_NAME = `(?<month>(?:${MONTH_PREFIXES.join('|')})[a-z]{0,6})\\.?`;
const YEAR = '(?<year>\\d{4}|\\d\\d)(?![\\d:])';
const DATE_PATTERNS = [
  '(?<year>\\d{4})[-/.](?<month>\\d\\d?)[-/.](?<day>\\d\\d?)',
  `(?<day>\\d\\d?)\\. ?(?<month>\\d\\d?)\\.(?:(?:| (?=\\d{4}))${YEAR})?`,
  `(?<first>\\d\\d?)[-/](?<second>\\d\\d?)[-/]${YEAR}`,
  `(?<day>\\d\\d?)\\.?[ -]?${MONTH_NAME}(?:,?[ -]${YEAR})?`,
  `${MONTH_NAME} (?<day>\\d\\d?),? (?<year>\\d{4})`,
  '(?<year>20\\d\\d)(?<month>\\d\\d)(?<day>\\d\\d)',
].map((pattern) => new RegExp(`(?<!\\d)${pattern}(?!\\d)`, 'i'));

const MAX_DATE_CELL_LENGTH = 60;
// What a date cell may hold besides the date: a weekday and a time of day.
const DATE_CELL_REMAINDER = new RegExp(
  `^[ ,]*(?:\\(?(?:${WEEKDAY_NAMES.join('|')})\\)?)?[ ,.]*(?:den)? *` +
    '(?:T?\\d\\d?:\\d\\d[\\d:.+Z-]*(?: [AP]M)?)?$',
  'i',
);

function formatDate(timestamp) {
  return new Date(timestamp).toISOString().slice(0, 10);
}

function createDate(year, month, day) {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid = year >= 1990 && year < 2100 && date.getUTCMonth() === month - 1;
  return isValid ? formatDate(date) : null;
}

function getWeekday(date) {
  return new Date(date).getUTCDay();
}

/** Returns the date of `weekday` (0 is Sunday) in the Monday-to-Sunday week of `date`. */
export function getDateInWeek(date, weekday) {
  return shiftDate(getMonday(date), (weekday + 6) % 7);
}

/** Returns the weekday that `text` names (0 is Sunday), or null. */
export function findWeekday(text) {
  const weekday = WEEKDAY_PATTERNS.findIndex((pattern) => pattern.test(text));
  return weekday === -1 ? null : weekday;
}

// The weekday keeps a page left over from an earlier year from being read as a current one.
function inferYear(month, day, weekday, referenceDate) {
  const nextYear = Number(referenceDate.slice(0, 4)) + 1;
  const getDistance = (date) => Math.abs(Date.parse(date) - Date.parse(referenceDate));
  const candidates = Array.from({ length: 13 }, (_, age) => createDate(nextYear - age, month, day))
    .filter((date) => date && (weekday === null || getWeekday(date) === weekday))
    .sort((left, right) => getDistance(left) - getDistance(right));
  return candidates[0] ?? null;
}

function getMonthAndDay(match, location) {
  const { first, second, month, day } = match.groups;
  if (!first) {
    const monthNumber = MONTH_PATTERNS.findIndex((pattern) => pattern.test(month)) + 1;
    return [monthNumber || Number(month), Number(day)];
  }
  const [smaller, larger] = [Number(first), Number(second)].sort((left, right) => left - right);
  if (larger <= 12 && smaller !== larger) {
    throw new ImportError(
      `${location}: the order of day and month in ${quoteValue(match[0])} is ambiguous; ` +
        'write dates as DD.MM.YYYY or YYYY-MM-DD',
    );
  }
  return [smaller, larger];
}

function matchDate(text) {
  const start = text.slice(0, LIMITS.cellLength);
  const matches = DATE_PATTERNS.map((pattern) => pattern.exec(start)).filter(Boolean);
  return matches.sort((left, right) => left.index - right.index)[0];
}

function convertMatch(match, { weekday = null, referenceDate, location }) {
  const [month, day] = getMonthAndDay(match, location);
  const { year } = match.groups;
  if (!year) return inferYear(month, day, weekday, referenceDate);
  return createDate(Number(year.padStart(4, '20')), month, day);
}

/**
 * Returns the first date in a title as YYYY-MM-DD, or null. A missing year is the one closest to
 * `referenceDate` in which the date falls on the weekday that the title names.
 */
export function findDate(title, referenceDate) {
  const match = matchDate(title);
  if (!match) return null;
  return convertMatch(match, { weekday: findWeekday(title), referenceDate, location: 'title' });
}

/**
 * Converts a date cell to YYYY-MM-DD, or null. A missing year is the one closest to
 * `referenceDate`. An ambiguous date such as 01/02/2027 throws an ImportError that names `location`.
 */
export function parseDate(text, referenceDate, location) {
  const isExcelSerial = /^[45]\d{4}$/.test(text);
  if (isExcelSerial) return formatDate(EXCEL_EPOCH_MS + Number(text) * DAY_MS);
  const match = matchDate(text);
  if (!match || text.length > MAX_DATE_CELL_LENGTH) return null;
  if (!DATE_CELL_REMAINDER.test(text.replace(match[0], ''))) return null;
  return convertMatch(match, { referenceDate, location });
}
