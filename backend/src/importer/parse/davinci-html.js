import { findDate } from '../normalize/dates.js';
import { isHeaderRow, readPlanTable } from './html-plan-table.js';
import { assignDates, createDay, createPage, fillFromRowAbove } from './plan-page.js';
import { hasClass } from './scan-html.js';

function isPlanTable(block) {
  if (block.name !== 'table') return false;
  return hasClass(block, 'list-table') || block.rows.slice(0, 2).some(isHeaderRow);
}

function isCaption(block) {
  return block.name !== 'table' && hasClass(block, 'list-table-caption');
}

export function isDavinciHtml({ blocks }) {
  return blocks.some((block) => isPlanTable(block) || isCaption(block));
}

/** Reads a DaVinci page. The heading above a table names its day or, with a date column, its class. */
export function parseDavinciHtml({ blocks }, today) {
  const page = createPage();
  let day = null;
  let heading = '';
  let tableCount = 0;
  for (const block of blocks) {
    if (isPlanTable(block)) {
      tableCount += 1;
      const options = { format: 'davinci', tableName: `table ${tableCount}`, heading };
      const { rows, messages, warnings } = readPlanTable(block, options);
      fillFromRowAbove(rows, ['date', 'day', 'classes', 'period']);
      assignDates(rows, day?.date, today);
      day?.messages.push(...messages);
      page.rows.push(...rows);
      page.warnings.push(...warnings);
    } else if (/^h\d$/.test(block.name) || isCaption(block)) {
      // An export time ("Stand: 11.01.2027 07:30") does not release that day.
      if (/\d:\d\d/.test(block.text)) continue;
      const date = findDate(block.text, today);
      if (date) {
        day = createDay(date, block.text);
        page.days.push(day);
      } else {
        heading = block.text;
      }
    }
  }
  return page;
}
