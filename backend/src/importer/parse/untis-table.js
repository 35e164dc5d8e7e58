import { getCellText } from '../normalize/changes.js';
import { readPlanTable } from './html-plan-table.js';
import { assignDates, createCell } from './plan-page.js';
import { getCellLines } from './scan-html.js';

function isContinuation({ cells, problem }) {
  const hasText = (field) => getCellText(cells[field]) !== '';
  const isOwnEntry = hasText('classes') && (hasText('kind') || hasText('subject'));
  return !problem && !hasText('period') && !isOwnEntry;
}

// Untis wraps long cells into further rows, and splits a word only when it fills the whole column.
function mergeContinuationRows(rows) {
  const noteWidth = rows.reduce(
    (width, row) => Math.max(width, row.cells.note?.text.length ?? 0),
    0,
  );
  const mergedRows = [];
  let lastNoteLine = '';
  for (const row of rows) {
    const entry = mergedRows.at(-1);
    const noteLine = row.cells.note?.text ?? '';
    if (entry && isContinuation(row)) {
      const isSplitWord =
        lastNoteLine.length === noteWidth &&
        /^\S{8,}$/.test(lastNoteLine) &&
        /^\p{Ll}/u.test(noteLine);
      for (const [field, { text }] of Object.entries(row.cells)) {
        if (text === '' || field === 'date' || !entry.cells[field]) continue;
        const separator = field === 'note' && isSplitWord ? '' : ' ';
        const { text: start, struckText } = entry.cells[field];
        entry.cells[field] = { ...createCell(start ? start + separator + text : text), struckText };
      }
    } else {
      mergedRows.push(row);
    }
    lastNoteLine = noteLine;
  }
  return mergedRows;
}

/** Adds the rows and messages of an Untis substitution table to `page` and its `day`. */
export function addUntisTable(page, day, table, heading) {
  const result = readPlanTable(table, {
    format: 'untis',
    tableName: `table of ${day.date}`,
    heading,
  });
  const rows = mergeContinuationRows(result.rows);
  assignDates(rows, day.date, day.date);
  day.isReleased = result.isReleased;
  day.messages.push(...result.messages);
  page.rows.push(...rows);
  page.warnings.push(...result.warnings);
}

/** Reads the table "Nachrichten zum Tag", whose rows are free text or a label and a value. */
export function readMessageTable(table) {
  return table.rows
    .filter((cells) => cells.some((cell) => cell.name === 'td' && !isMessageTitle(cell)))
    .map((cells) => {
      if (cells.length === 1) return getCellLines(cells[0]);
      const texts = cells.map((cell) => cell.text.replace(/:$/, ''));
      return texts.filter(Boolean).join(': ');
    });
}

export function isMessageTitle(cell) {
  return /^(Nachrichten zum Tag|Messages? of the day|Daily (news|comments?))$/i.test(
    cell?.text ?? '',
  );
}
