import { ImportError } from '../import-error.js';
import { readFileContent } from './file-content.js';
import { parseMenuSheet } from './menu-sheet.js';
import { parseOpenMensa } from './openmensa.js';
import { getRootName } from './xml.js';

/**
 * @typedef {object} MenuRow A dish as its source writes it, or a closed day.
 * @property {string} location Names the row in a warning.
 * @property {string} dateText
 * @property {boolean} [isClosed] When true, the fields below are absent.
 * @property {string} name
 * @property {string} category
 * @property {string} price
 * @property {string[]} notes Free text that may name allergens or a diet.
 * @property {string} allergens A list that holds only allergens and additives.
 * @property {string} [diet]
 * @property {string} [problem] Why the row cannot be read.
 */

/** Detects the format of a file from its content and returns `{ rows, warnings }` with MenuRows. */
export async function parseMenuFile(bytes, today) {
  const content = await readFileContent(bytes);
  if (!content.markup) return parseMenuSheet(content, today);
  if (getRootName(content.markup) === 'openmensa') return parseOpenMensa(content.markup);
  throw new ImportError('the page is not an OpenMensa feed; it may be an error or login page');
}
