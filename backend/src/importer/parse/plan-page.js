import { quoteValue } from '../import-error.js';
import { getCellText } from '../normalize/changes.js';
import { parseDate } from '../normalize/dates.js';
import { joinDistinct } from '../normalize/text.js';

/**
 * @typedef {object} PlanPage What a format module extracts from one file.
 * @property {boolean} isPlan False for a page that at most links to the plan.
 * @property {PlanDay[]} days
 * @property {PlanRow[]} rows
 * @property {string[][]} links Further pages, each as a list of alternative hrefs.
 * @property {string[]} warnings
 *
 * @typedef {object} PlanDay A day, or one page of a day.
 * @property {string} date
 * @property {boolean} isReleased
 * @property {string[]} messages
 * @property {string} [week] The letter of "Woche A".
 * @property {string} [timestamp] The time of the export.
 * @property {number} [pageNumber]
 * @property {number} [pageCount]
 *
 * @typedef {object} PlanRow
 * @property {'untis' | 'davinci' | 'indiware' | 'sheet'} format
 * @property {string} location Names the row in a warning.
 * @property {string} heading The class or teacher above the row's group, or ''.
 * @property {Record<string, { text: string, struckText: string, isChanged?: boolean }>} cells
 *   By the field names of normalize/columns.js.
 * @property {string} [date]
 * @property {string} [problem] Why the row cannot be read.
 */

/** @returns {PlanPage} */
export function createPage() {
  return { isPlan: true, days: [], rows: [], links: [], warnings: [] };
}

/** @returns {PlanDay} */
export function createDay(date, title = '') {
  const week = /(?:Woche|Week|unterricht Gruppe) ([A-D])\b|\b([A-D])-Woche/.exec(title);
  return { date, isReleased: true, messages: [], week: week?.[1] ?? week?.[2] };
}

export function createCell(text) {
  return { text, struckText: '' };
}

/** Assigns a row's cells to `fields`. Notes of several columns are joined; otherwise the first wins. */
export function assignCells(fields, cells) {
  const cellsByField = {};
  for (const [index, field] of fields.entries()) {
    if (!field || field === 'ignored') continue;
    const cell = cells[index];
    const earlierCell = cellsByField[field];
    if (field === 'note' && earlierCell) {
      cellsByField.note = createCell(joinDistinct([earlierCell.text, cell.text], '; '));
    } else if (getCellText(earlierCell) === '') {
      cellsByField[field] = cell;
    }
  }
  return cellsByField;
}

/** Returns the text of a row's date cell. A "Tag" column may hold a date or only a weekday. */
function getDateText({ cells }) {
  return getCellText(cells.date) || (/\d/.test(cells.day?.text ?? '') ? cells.day.text : '');
}

/** Sets `date` on each row, from its date cell or else `defaultDate`, or sets `problem`. */
export function assignDates(rows, defaultDate, today) {
  const datesByText = new Map([['', defaultDate]]);
  for (const row of rows) {
    const text = getDateText(row);
    if (!datesByText.has(text)) {
      datesByText.set(text, parseDate(text, defaultDate ?? today, row.location));
    }
    row.date = datesByText.get(text);
    if (!row.date) row.problem ??= `the date ${quoteValue(text)} cannot be read`;
  }
}

/** Fills empty cells of `fields` from the row above. */
export function fillFromRowAbove(rows, fields) {
  for (const field of fields) {
    let cellAbove;
    for (const { cells } of rows) {
      if (cells[field]?.text) cellAbove = cells[field];
      else if (cells[field] && cellAbove) cells[field] = cellAbove;
    }
  }
}
