import { getMonday } from '../../school-time.js';
import { ImportError, quoteValue } from '../import-error.js';
import { LIMITS, limitWarnings } from '../limits.js';
import { normalizeAnnouncement } from './announcements.js';
import { getCellText } from './changes.js';
import { ClassNormalizer } from './classes.js';
import { parsePeriods } from './periods.js';
import { normalizeSubstitution } from './substitution.js';
import { joinDistinct } from './text.js';

function compareStrings(left, right) {
  return Number(left > right) - Number(left < right);
}

/** Returns `{ substitution }`, or `{ problem }` for a row that cannot be read. */
function readRow(row, classNormalizer) {
  const { cells } = row;
  if (row.problem) return { problem: row.problem };
  const isTooLong = (cell) => cell.text.length + cell.struckText.length > LIMITS.cellLength;
  if (Object.values(cells).some(isTooLong)) {
    return { problem: `a cell is longer than ${LIMITS.cellLength} characters` };
  }
  const periodText = joinDistinct([getCellText(cells.period), getCellText(cells.lastPeriod)], '-');
  // People write a double lesson as "3/4"; timetabling programs mean the break.
  const isSlashRange =
    row.format === 'sheet' && Boolean(cells.classes?.text && cells.subject?.text);
  const periods = parsePeriods(periodText, isSlashRange);
  if (!periods) return { problem: `the period ${quoteValue(periodText)} cannot be read` };
  const fields = normalizeSubstitution(row, classNormalizer);
  return { substitution: { date: row.date, ...periods, ...fields } };
}

function readPage(page, classNormalizer) {
  const substitutions = [];
  const problems = [];
  for (const row of page.rows) {
    const { substitution, problem } = readRow(row, classNormalizer);
    if (substitution) substitutions.push(substitution);
    else problems.push(`${row.location}: ${problem}`);
  }
  // Importing such a page would withdraw every entry of its days.
  if (problems.length > 1 && substitutions.length === 0) {
    throw new ImportError(`${page.name}: no row can be read; ${problems[0]}`);
  }
  const warnings = [...page.warnings, ...problems.map((problem) => `${problem}; row skipped`)];
  return { substitutions, warnings: warnings.map((warning) => `${page.name}: ${warning}`) };
}

/** Removes equal entries and sorts by date, period and then content. */
function sortDistinct(substitutions) {
  const entries = new Map(substitutions.map((entry) => [Object.values(entry).join('\n'), entry]));
  return [...entries]
    .sort(
      ([leftKey, left], [rightKey, right]) =>
        compareStrings(left.date, right.date) ||
        left.periodFrom - right.periodFrom ||
        compareStrings(leftKey, rightKey),
    )
    .map(([, entry]) => entry);
}

function listAnnouncements(days) {
  const announcements = days
    .flatMap(({ date, messages }) =>
      messages.map((message) => ({ date, text: normalizeAnnouncement(message) })),
    )
    .filter(({ text }) => text !== '');
  return [...new Map(announcements.map((entry) => [entry.date + entry.text, entry])).values()];
}

// The current or next week is the best reference: holidays may have shifted earlier ones.
function findWeekParity(days, today) {
  const labelledDays = days.filter((day) => day.week === 'A' || day.week === 'B');
  const day = labelledDays.find(({ date }) => date >= today) ?? labelledDays.at(-1);
  return day ? { referenceMonday: getMonday(day.date), referenceParity: day.week } : null;
}

function describeUnlistedClasses(substitutions, classNormalizer) {
  return [...new Set(substitutions.flatMap((entry) => entry.classIds))]
    .filter((classId) => !classNormalizer.isListed(classId))
    .map((classId) => `the class ${quoteValue(classId)} is not in the school's list`);
}

/** Merges named PlanPages into the result of readPlan. */
export function normalizePlan(pages, { today, classIds }) {
  const classNormalizer = new ClassNormalizer(classIds);
  const results = pages.map((page) => readPage(page, classNormalizer));
  const substitutions = sortDistinct(results.flatMap((result) => result.substitutions));
  const days = pages
    .flatMap((page) => page.days)
    .sort((left, right) => compareStrings(left.date, right.date));
  const releasedDays = days.filter((day) => day.isReleased);
  const publishedDates = new Set([...releasedDays, ...substitutions].map(({ date }) => date));
  const unpublishedDates = new Set(
    days.map(({ date }) => date).filter((date) => !publishedDates.has(date)),
  );

  return {
    substitutions,
    announcements: listAnnouncements(days),
    publishedDates: [...publishedDates].sort(),
    unpublishedDates: [...unpublishedDates],
    weekParity: findWeekParity(days, today),
    warnings: limitWarnings([
      ...results.flatMap((result) => result.warnings),
      ...(classIds.length > 0 ? describeUnlistedClasses(substitutions, classNormalizer) : []),
    ]),
  };
}
