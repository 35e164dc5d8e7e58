import { ImportError, quoteValue } from '../import-error.js';
import { assertRowCount } from '../limits.js';
import { findMenuField } from '../normalize/columns.js';
import { findDate, findWeekday, getDateInWeek } from '../normalize/dates.js';
import { describeUnknownColumns, formatCell, readSheetTables } from './sheet-table.js';

const LAYOUT = {
  findField: findMenuField,
  isHeader: (fields) =>
    ['date', 'day'].some((field) => fields.includes(field)) &&
    ['dish', 'course'].some((field) => fields.includes(field)),
  requiredColumns: 'the columns Date and Dish (Datum, Gericht)',
};
const DETAIL_FIELDS = ['category', 'price', 'studentPrice', 'allergens', 'diet'];

/**
 * Returns `{ index, category, details }` for each column that holds a dish. In a sheet with one
 * column for each course, `details` are the columns up to the next course; a kind of detail that
 * occurs only after the last course applies to all of them.
 */
function findDishColumns({ fields, headers }) {
  const columns = fields.map((field, index) => ({ field, index }));
  const details = columns.filter(({ field }) => DETAIL_FIELDS.includes(field));
  const courses = columns.filter(({ field }) => field === 'course');
  if (fields.includes('dish')) {
    // Beside a dish column, a column such as "Menü" names the category.
    const categories = courses.map(({ index }) => ({ field: 'category', index }));
    return [{ index: fields.indexOf('dish'), category: '', details: [...details, ...categories] }];
  }
  const isShared = ({ field, index }) =>
    index < courses[0].index || fields.indexOf(field) > courses.at(-1).index;
  return courses.map(({ index }, courseIndex) => {
    const endIndex = courses[courseIndex + 1]?.index ?? Infinity;
    const isOwn = (detail) => detail.index > index && detail.index < endIndex;
    const ownDetails = details.filter((detail) => isOwn(detail) || isShared(detail));
    return { index, category: headers[index], details: ownDetails };
  });
}

function readDish(texts, { index, category, details }) {
  const getTexts = (field) =>
    details
      .filter((detail) => detail.field === field && texts[detail.index])
      .map((detail) => texts[detail.index]);
  return {
    name: texts[index],
    category: getTexts('category').join(' ') || category,
    price: getTexts('studentPrice')[0] ?? getTexts('price')[0] ?? '',
    notes: [],
    diet: getTexts('diet').join(' '),
    allergens: getTexts('allergens').join(', '),
  };
}

function isBareWeekday(text) {
  return !/\d/.test(text) && findWeekday(text) !== null;
}

// A sheet that names only weekdays takes its week from a date above the header.
function resolveWeekday(dateText, titleDate, location) {
  if (!isBareWeekday(dateText)) return dateText;
  if (titleDate) return getDateInWeek(titleDate, findWeekday(dateText));
  throw new ImportError(
    `${location}: ${quoteValue(dateText)} is a weekday without a date; ` +
      'add a Date column or a date of that week above the header',
  );
}

// A dash stands for "nothing today".
function isFilled(text) {
  return /[^-–—]/.test(text);
}

function readRows(table, today) {
  const { fields, titles } = table;
  const dishColumns = findDishColumns(table);
  const dateIndex = fields.indexOf(fields.includes('date') ? 'date' : 'day');
  assertRowCount(table.rows.length * dishColumns.length);
  const hasBareWeekday = table.rows.some(({ values }) =>
    isBareWeekday(formatCell(values[dateIndex])),
  );
  const titleDate = hasBareWeekday && titles.map((title) => findDate(title, today)).find(Boolean);
  let dateText = '';
  return table.rows.flatMap(({ location, values, problem }) => {
    const texts = fields.map((_, index) => formatCell(values[index]));
    // An empty date repeats the row above, as in merged cells.
    if (texts[dateIndex]) dateText = resolveWeekday(texts[dateIndex], titleDate, location);
    return dishColumns
      .map((column) => ({ location, problem, dateText, ...readDish(texts, column) }))
      .filter(
        (row) =>
          isFilled(row.name) || (dishColumns.length === 1 && isFilled(row.price + row.allergens)),
      );
  });
}

/** Reads a menu from a CSV file or a workbook into `{ rows, warnings }` with MenuRows. */
export function parseMenuSheet(content, today) {
  const tables = readSheetTables(content, LAYOUT);
  return {
    rows: tables.flatMap((table) => readRows(table, today)),
    warnings: tables.flatMap(({ headers, fields }) => describeUnknownColumns(headers, fields)),
  };
}
