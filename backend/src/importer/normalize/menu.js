import { ImportError, quoteValue } from '../import-error.js';
import { LIMITS } from '../limits.js';
import { parseDate } from './dates.js';
import { normalizeDish } from './dish.js';

const CLOSED =
  /^((mensa|cafeteria|kantine|heute) )*(geschlossen|closed|kein (mittag)?essen)[.!]?$/i;

/** Returns `{ date, dish }`, with a null dish for a closed day, or `{ problem }`. */
function readRow(row, today) {
  if (row.problem) return { problem: row.problem };
  const date = parseDate(row.dateText, today, row.location);
  if (!date) return { problem: `the date ${quoteValue(row.dateText)} cannot be read` };
  if (row.isClosed || CLOSED.test(row.name)) return { date, dish: null };
  const texts = [row.name, row.category, row.allergens, ...row.notes];
  if (texts.some((text) => text.length > LIMITS.cellLength)) {
    return { problem: `a value is longer than ${LIMITS.cellLength} characters` };
  }
  const dish = normalizeDish(row);
  return dish.name === '' ? { problem: 'the dish has no name' } : { date, dish };
}

/** Converts the MenuRows of one file to `{ entries, warnings }`. An entry is `{ date, dish }`. */
export function normalizeMenuRows(rows, today) {
  const entries = [];
  const warnings = [];
  for (const row of rows) {
    const { problem, date, dish } = readRow(row, today);
    if (problem) {
      warnings.push(`${row.location}: ${problem}; row skipped`);
      continue;
    }
    entries.push({ date, dish });
    if (dish?.priceCents === null && /\d/.test(row.price)) {
      warnings.push(`${row.location}: the price ${quoteValue(row.price)} cannot be read`);
    }
  }
  if (entries.length === 0 && rows.length > 0)
    throw new ImportError(`no row can be read; ${warnings[0]}`);
  return { entries, warnings };
}

/** Groups entries into days sorted by date. Dishes keep their order, and equal ones count once. */
export function groupMenuDays(entries) {
  const dishesByDate = new Map();
  for (const { date, dish } of entries) {
    if (!dishesByDate.has(date)) dishesByDate.set(date, new Map());
    if (dish) dishesByDate.get(date).set(JSON.stringify(dish), dish);
  }
  return [...dishesByDate.keys()].sort().map((date) => {
    const dishes = [...dishesByDate.get(date).values()];
    return { date, closed: dishes.length === 0, dishes };
  });
}
