import Papa from 'papaparse';
import { ImportError, quoteValue } from '../import-error.js';
import { assertRowCount, LIMITS } from '../limits.js';
import { cleanText } from '../normalize/text.js';

const DELIMITERS = [';', '\t', ',', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;

/** Converts a CSV or workbook cell to clean text. */
export function formatCell(value) {
  if (typeof value === 'string') return cleanText(value);
  // The workbook reader returns a date as its UTC midnight.
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  if (typeof value === 'number') return String(Number(value.toPrecision(12)));
  return String(value ?? '');
}

function isFilled(value) {
  return value !== null && /\S/.test(value);
}

function findHeader(rows, { findField, isHeader }) {
  for (const [index, row] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
    const headers = row.slice(0, LIMITS.columnCount).map(formatCell);
    const fields = headers.map(findField);
    if (isHeader(fields)) return { index, headers, fields };
  }
  return null;
}

// A download that broke off ends without a line break, in a row shorter than all the others.
function assertLastRowComplete(rows, header) {
  const otherRows = rows.slice(header.index + 1, -1).filter((row) => row.some(isFilled));
  const isShort = (row) => row.length < header.headers.length;
  const lastRow = rows.at(-1);
  if (lastRow.length > 1 && isShort(lastRow) && otherRows.length > 0 && !otherRows.some(isShort)) {
    throw new ImportError(`row ${rows.length} has too few cells; the file seems to be cut off`);
  }
}

// Guessing from cell counts fails on titles and decimal commas; the right delimiter splits the header.
function parseCsv(csv, layout) {
  const text = csv.replace(/\r\n?/g, '\n');
  const parseRows = (delimiter, preview) => Papa.parse(text, { delimiter, newline: '\n', preview });
  for (const delimiter of DELIMITERS) {
    const header = findHeader(parseRows(delimiter, HEADER_SEARCH_ROW_COUNT).data, layout);
    if (!header) continue;
    const { data: rows, errors } = parseRows(delimiter, 0);
    if (errors.length > 0) {
      throw new ImportError(
        `row ${errors[0].row + 1} has an unbalanced quotation mark, or the file is cut off`,
      );
    }
    assertLastRowComplete(rows, header);
    return [{ name: '', rows }];
  }
  return [];
}

function readTable(sheet, layout) {
  const header = findHeader(sheet.rows, layout);
  if (!header) return [];
  const { index: headerIndex, headers, fields } = header;
  const locationPrefix = sheet.name ? `sheet ${quoteValue(sheet.name)}, ` : '';
  const isHeaderRow = (values) =>
    headers.every((text, index) => text === formatCell(values[index]));

  const rows = [];
  for (const [index, values] of sheet.rows.entries()) {
    if (index <= headerIndex || !values.some(isFilled) || isHeaderRow(values)) continue;
    // In a CSV file, a value beyond the header means that an unquoted delimiter shifted the cells.
    const problem =
      !sheet.name && values.slice(headers.length).some(isFilled)
        ? 'the row has more cells than the header; quote values that contain the delimiter'
        : null;
    rows.push({ location: `${locationPrefix}row ${index + 1}`, values, problem });
    assertRowCount(rows.length);
  }
  const titleCells = sheet.rows.slice(0, headerIndex).flat().filter(isFilled);
  const titles = [...titleCells, sheet.name].map(formatCell).filter(Boolean);
  return [{ titles, headers, fields, rows }];
}

/**
 * Finds the table in a CSV file, or in each sheet of a workbook, and returns
 * `{ titles, headers, fields, rows }` for each. A row is `{ location, values, problem }`.
 *
 * @param content The result of readFileContent.
 * @param layout `findField(header)` names a column's field, `isHeader(fields)` recognises the
 *   header row, and `requiredColumns` describes it for the error message.
 */
export function readSheetTables({ sheets, csv = '' }, layout) {
  const tables = (sheets ?? parseCsv(csv, layout)).flatMap((sheet) => readTable(sheet, layout));
  if (tables.length > 0) return tables;
  throw new ImportError(
    `none of the first ${HEADER_SEARCH_ROW_COUNT} rows is a header with ${layout.requiredColumns}`,
  );
}

/** Returns a warning for each column that has a header but no field. */
export function describeUnknownColumns(headers, fields) {
  return headers
    .filter((header, index) => header !== '' && !fields[index])
    .map((header) => `the column ${quoteValue(header)} is unknown and ignored`);
}
