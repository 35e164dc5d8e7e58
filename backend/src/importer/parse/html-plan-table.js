import { ImportError, quoteValue } from '../import-error.js';
import { LIMITS } from '../limits.js';
import { findPlanField, isPlanHeader, resolvePlanFields } from '../normalize/columns.js';
import { assignCells, createCell } from './plan-page.js';
import { getCellLines, hasClass } from './scan-html.js';
import { describeUnknownColumns } from './sheet-table.js';

const EMPTY_CELL = createCell('');
const NOT_RELEASED = /nicht freigegeben|not (yet )?released/i;
const NO_ENTRIES =
  /^(keine (vertretungen|.{1,2}nderungen|eintr.{1,2}ge)|no substitutions)\b[^:]{0,30}$|^-+$/i;

function isFilled(cell) {
  return cell.text !== '' || cell.struckText !== '';
}

function expandColumnSpans(cells) {
  if (cells.every((cell) => cell.columnSpan === 1)) return cells;
  return cells
    .slice(0, LIMITS.columnCount)
    .flatMap((cell) => [cell, ...Array(cell.columnSpan - 1).fill(EMPTY_CELL)]);
}

/** Whether `cells` are column headers. Some exports write them as <td>. */
export function isHeaderRow(cells) {
  return isPlanHeader(cells.slice(0, LIMITS.columnCount).map((cell) => findPlanField(cell.text)));
}

// A header may be split over two rows: "Ver-" above "treter", or "statt" above "Fach".
function readHeader(headerRows) {
  const lines = headerRows.slice(-3).map(expandColumnSpans);
  const columns = lines
    .at(-1)
    .slice(0, LIMITS.columnCount)
    .map((_, index) => lines.map((cells) => cells[index]?.text).filter(Boolean));
  const headers = columns.map((parts) => parts.join(' '));
  const fields = columns.map((parts, index) =>
    [headers[index], ...parts.toReversed()].map(findPlanField).find(Boolean),
  );
  if (!fields.includes('period')) {
    throw new ImportError(`no column of ${quoteValue(headers.join(' | '))} holds the period`);
  }
  return { fields: resolvePlanFields(fields), warnings: describeUnknownColumns(headers, fields) };
}

function readRow(cells, fields) {
  const expandedCells = expandColumnSpans(cells);
  if (expandedCells.length < fields.length || expandedCells.slice(fields.length).some(isFilled)) {
    const problem = `the row has ${expandedCells.length} cells, but the header has ${fields.length}`;
    return { cells: {}, problem };
  }
  return { cells: assignCells(fields, expandedCells) };
}

/**
 * Reads a scanned plan table into `{ rows, messages, isReleased, warnings }`. The rows have no date
 * yet. `heading` applies to rows above the first group heading.
 */
export function readPlanTable(table, { format, tableName, heading = '' }) {
  const result = { rows: [], messages: [], isReleased: true, warnings: [] };
  let groupHeading = '';
  let headerRows = [];
  let fields = null;

  for (const [index, cells] of table.rows.entries()) {
    if (!cells.some(isFilled)) continue;
    if (cells.length === 1) {
      const [cell] = cells;
      if (hasClass(cell, 'inline_header')) groupHeading = cell.text.slice(0, LIMITS.cellLength);
      else if (NOT_RELEASED.test(cell.text) && !fields) result.isReleased = false;
      else if (!NO_ENTRIES.test(cell.text)) {
        const prefix = /[\p{L}\d]/u.test(groupHeading) ? `${groupHeading}: ` : '';
        result.messages.push(prefix + getCellLines(cell));
      }
    } else if (cells.every((cell) => cell.name === 'th') || (!fields && isHeaderRow(cells))) {
      headerRows.push(cells);
    } else {
      if (headerRows.length > 0) {
        const header = readHeader(headerRows);
        fields = header.fields;
        result.warnings.push(...header.warnings);
        headerRows = [];
      }
      if (!fields) throw new ImportError(`${tableName} has no header row`);
      const location = `${tableName}, row ${index + 1}`;
      result.rows.push({
        format,
        location,
        heading: groupHeading || heading,
        ...readRow(cells, fields),
      });
    }
  }
  return result;
}
