import { ImportError } from '../import-error.js';
import { findDate, findWeekday } from '../normalize/dates.js';
import { createDay, createPage } from './plan-page.js';
import { hasClass } from './scan-html.js';
import { addUntisTable, isMessageTitle, readMessageTable } from './untis-table.js';

function isSubstitutionTable(block) {
  return block.name === 'table' && hasClass(block, 'subst');
}

function isMessageTable(block) {
  return block?.name === 'table' && isMessageTitle(block.rows[0]?.[0]);
}

function isDayTitle({ name, text, parentTable }) {
  if (name !== 'b' || isMessageTable(parentTable)) return false;
  return /^\d\d?\.\d\d?\.(\d{4})? \S+/.test(text) && findWeekday(text) !== null;
}

export function isUntisInfo({ blocks }) {
  return blocks.some(isSubstitutionTable);
}

/** Reads an Untis Info page: one week of one class or of all classes. */
export function parseUntisInfo({ blocks }, today) {
  const page = createPage();
  let classHeading = '';
  let weekTitle = '';
  let day = null;
  for (const block of blocks) {
    if (isSubstitutionTable(block)) {
      if (!day) throw new ImportError('a substitution table has no title with a date');
      addUntisTable(page, day, block, classHeading);
      day = null;
    } else if (isMessageTable(block)) {
      day?.messages.push(...readMessageTable(block));
    } else if (isDayTitle(block)) {
      const date = findDate(block.text, today);
      // Only its table releases a day.
      day = date && { ...createDay(date, `${block.text} ${weekTitle}`), isReleased: false };
      if (day) page.days.push(day);
    } else if (block.name === 'h2') {
      classHeading = block.text;
    } else if (block.name === 'div') {
      weekTitle = block.text;
    }
  }
  return page;
}
