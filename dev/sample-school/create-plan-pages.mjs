import { differenceInCalendarISOWeeks, format, getISODay, parseISO } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { FIXED_DAYS } from './fixed-rows.mjs';
import { generateEntries } from './generate-entries.mjs';
import { formatSchoolDate, getSchoolDay } from './school-calendar.js';
import { baseSettings } from './school-settings.mjs';

const SCHOOL_DAY_OFFSETS = [0, 1, 2];
const ROWS_PER_PAGE = 16;
const NO_VALUE = '---';

export const COLUMN_HEADERS = [
  'Klasse(n)',
  'Stunde',
  'Art',
  'Vertreter',
  'Fach',
  'Raum',
  '(Lehrer)',
  '(Fach)',
  '(Raum)',
  'Text',
];

const KIND_LABELS = {
  substitute: 'Vertretung',
  cancelled: 'Entfall',
  roomChange: 'Raum-Vtr.',
  shifted: 'Verlegung',
  exam: 'Klausur',
  other: 'Veranst.',
};

/** Returns the cells of `entry` in the order of COLUMN_HEADERS. */
function createRow(entry) {
  const { periodFrom, periodTo } = entry;
  return [
    entry.classIds.join(', '),
    periodFrom === periodTo ? String(periodFrom) : `${periodFrom} - ${periodTo}`,
    KIND_LABELS[entry.kind],
    entry.substituteTeacher ?? NO_VALUE,
    entry.kind === 'cancelled' ? NO_VALUE : entry.subject,
    entry.room ?? NO_VALUE,
    entry.originalTeacher,
    entry.originalSubject,
    entry.originalRoom,
    entry.note,
  ];
}

function compareRows([firstClass, firstPeriod], [secondClass, secondPeriod]) {
  return `${firstClass} ${firstPeriod}`.localeCompare(`${secondClass} ${secondPeriod}`, 'de', {
    numeric: true,
  });
}

function getWeekParity(date) {
  const { referenceMonday, referenceParity } = baseSettings.weekParity;
  const isEvenWeek = differenceInCalendarISOWeeks(date, parseISO(referenceMonday)) % 2 === 0;
  return isEvenWeek === (referenceParity === 'A') ? 'A' : 'B';
}

function createDayPages(date, changes) {
  const { messages, rows: fixedRows } = FIXED_DAYS[getISODay(date) - 1];
  const dayChanges = changes.filter((change) => change.date === formatSchoolDate(date));
  const entries = [...generateEntries(date), ...dayChanges];
  const rows = [...fixedRows, ...entries.map(createRow)].sort(compareRows);
  const dayTitle = `${format(date, 'd.M.yyyy EEEE', { locale: de })}, Woche ${getWeekParity(date)}`;
  const pageCount = Math.ceil(rows.length / ROWS_PER_PAGE);
  return Array.from({ length: pageCount }, (_, index) => ({
    title: `${dayTitle} (Seite ${index + 1} / ${pageCount})`,
    messages,
    rows: rows.slice(index * ROWS_PER_PAGE, (index + 1) * ROWS_PER_PAGE),
  }));
}

function getFileName(pageIndex) {
  return `subst_${String(pageIndex + 1).padStart(3, '0')}.htm`;
}

/** Returns the monitor pages of three school days. The last page refreshes to the first. */
export function createPlanPages(now, changes) {
  const pages = SCHOOL_DAY_OFFSETS.flatMap((offset) =>
    createDayPages(getSchoolDay(now, offset), changes),
  );
  return pages.map((page, index) => ({
    ...page,
    fileName: getFileName(index),
    nextFileName: getFileName((index + 1) % pages.length),
  }));
}
