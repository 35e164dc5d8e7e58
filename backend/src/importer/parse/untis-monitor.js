import { ImportError, quoteValue } from '../import-error.js';
import { findDate } from '../normalize/dates.js';
import { createDay, createPage } from './plan-page.js';
import { hasClass } from './scan-html.js';
import { addUntisTable, readMessageTable } from './untis-table.js';

const TIMESTAMP = /(?:\d\d?\.\d\d?\.\d{4},? |(?<=Stand: ?))\d\d?:\d\d/;

export function isUntisMonitor({ blocks }) {
  return blocks.some((block) => hasClass(block, 'mon_title') || hasClass(block, 'mon_list'));
}

function readTitle(title, headHtml, today) {
  const date = findDate(title, today);
  if (!date) throw new ImportError(`the title ${quoteValue(title)} holds no date`);
  const [, pageNumber = 1, pageCount = 1] = /(?:Seite|Page) (\d+) ?\/ ?(\d+)/i.exec(title) ?? [];
  return {
    ...createDay(date, title),
    pageNumber: Number(pageNumber),
    pageCount: Number(pageCount),
    // Customised templates move the timestamp anywhere above the title, even into a comment.
    timestamp: TIMESTAMP.exec(headHtml.replace(/(\s|&nbsp;)+/g, ' '))?.[0],
  };
}

/** Reads Untis monitor pages. One file may hold several pages and days. */
export function parseUntisMonitor({ blocks }, html, today) {
  const page = createPage();
  let headStartIndex = 0;
  for (const block of blocks) {
    const day = page.days.at(-1);
    if (hasClass(block, 'mon_title') && block.name !== 'table') {
      page.days.push(readTitle(block.text, html.slice(headStartIndex, block.index), today));
      headStartIndex = block.index;
    } else if (block.name === 'table' && hasClass(block, 'mon_list')) {
      if (!day) throw new ImportError('the substitution table has no title with a date');
      addUntisTable(page, day, block);
      headStartIndex = block.index;
    } else if (block.name === 'table' && hasClass(block, 'info') && day) {
      day.messages.push(...readMessageTable(block));
    }
  }
  return page;
}
