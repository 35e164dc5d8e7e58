import { ImportError } from '../import-error.js';
import { findPlanField, isPlanHeader, resolvePlanFields } from '../normalize/columns.js';
import { findDate } from '../normalize/dates.js';
import {
  assignCells,
  assignDates,
  createCell,
  createDay,
  createPage,
  fillFromRowAbove,
} from './plan-page.js';
import { describeUnknownColumns, formatCell, readSheetTables } from './sheet-table.js';

const LAYOUT = {
  findField: findPlanField,
  isHeader: isPlanHeader,
  requiredColumns: 'the columns of a plan, such as Date, Period and Class (Datum, Stunde, Klasse)',
};

function readRows(table) {
  const fields = resolvePlanFields(table.fields);
  const rows = table.rows.map(({ location, values, problem }) => {
    const cells = fields.map((_, index) => createCell(formatCell(values[index])));
    return { format: 'sheet', location, heading: '', cells: assignCells(fields, cells), problem };
  });
  // Indiware marks changed values with "!"; in such a sheet every other value is unchanged.
  const changeCells = rows
    .flatMap(({ cells }) => [cells.subject, cells.teacher, cells.room])
    .filter(Boolean);
  if (changeCells.some((cell) => cell.text.startsWith('!'))) {
    for (const cell of changeCells) cell.isChanged = false;
  }
  return rows;
}

function findTitleDate({ titles, fields }, rows, today) {
  if (fields.includes('date') || rows.some(({ cells }) => /\d/.test(cells.day?.text ?? ''))) {
    return undefined;
  }
  const dates = new Set(titles.map((title) => findDate(title, today)).filter(Boolean));
  const weekdays = new Set(rows.map(({ cells }) => cells.day?.text).filter(Boolean));
  if (dates.size === 1 && weekdays.size <= 1) return [...dates][0];
  throw new ImportError('the sheet needs a Date (Datum) column, or one date above its header');
}

// A row with a date and at most a note releases the day, and the note is the day's message.
function isDayRow({ cells, problem }) {
  const isEmpty = ([field, cell]) => ['date', 'day', 'note'].includes(field) || cell.text === '';
  return !problem && Object.entries(cells).every(isEmpty);
}

/** Reads a plan from a CSV file or a workbook. */
export function parsePlanSheet(content, today) {
  const page = createPage();
  for (const table of readSheetTables(content, LAYOUT)) {
    const rows = readRows(table);
    const titleDate = findTitleDate(table, rows, today);
    if (titleDate) page.days.push(createDay(titleDate));
    fillFromRowAbove(rows, ['date', 'day']);
    assignDates(rows, titleDate, today);
    for (const row of rows) {
      if (!isDayRow(row)) page.rows.push(row);
      else page.days.push({ ...createDay(row.date), messages: [row.cells.note?.text ?? ''] });
    }
    page.warnings.push(...describeUnknownColumns(table.headers, table.fields));
  }
  if (page.days.length + page.rows.length === 0) page.warnings.push('the sheet has no rows');
  return page;
}
