import { ImportError } from '../import-error.js';
import { assertRowCount, LIMITS } from '../limits.js';
import { cleanText } from '../normalize/text.js';
import { tokenizeMarkup } from './tokenize-markup.js';

const STRIKE_TAGS = new Set(['s', 'strike', 'del']);
const LINE_BREAK_TAGS = new Set(['br', 'p', 'div', 'li']);
const HIDDEN_TAGS = new Set(['script', 'style']);
const HEADING_TAGS = new Set(['h1', 'h2', 'h3', 'caption']);
const LIST_TAGS = new Set(['ul', 'select']);
const LINK_TAGS = new Set(['meta', 'frame', 'iframe', 'a', 'input', 'option']);
// Separates the lines of a cell. Line breaks in the HTML source are only whitespace.
const LINE_SEPARATOR = '\u2028';

export function hasClass(element, className) {
  return element.className.toLowerCase().split(/\s/).includes(className);
}

/** Returns the text of a scanned cell with one line for each <br>. */
export function getCellLines(cell) {
  return cell.rawText.split(LINE_SEPARATOR).map(cleanText).join('\n').trim();
}

class HtmlScanner {
  blocks = [];
  linkElements = [];
  openTables = [];
  isDocumentOpen = false;
  #openListNames = [];
  #rowCount = 0;
  #table = null;
  #heading = null;
  #isStruck = false;
  #isHidden = false;

  onOpenTag(name, attributes, index) {
    const className = attributes.class ?? '';
    if (name === 'td' || name === 'th') this.#openCell(name, className, attributes.colspan);
    else if (name === 'tr') this.#openRow();
    else if (name === 'table') this.#openTable(className);
    else if (name === 'body' || name === 'html') this.isDocumentOpen = true;
    else if (STRIKE_TAGS.has(name)) this.#isStruck = true;
    else if (HIDDEN_TAGS.has(name)) this.#isHidden = true;
    else if (LIST_TAGS.has(name)) this.#openListNames.push(attributes.name ?? className);
    else if (LINK_TAGS.has(name)) {
      this.linkElements.push({ name, attributes, listNames: this.#openListNames.slice(-3) });
    } else if (!this.#heading && this.#isHeading(name, className)) {
      this.#heading = { name, className, index, text: '', parentTable: this.#table };
      this.blocks.push(this.#heading);
    }
    if (LINE_BREAK_TAGS.has(name)) this.onText(LINE_SEPARATOR);
  }

  onCloseTag(name, index) {
    if (name === 'td' || name === 'th' || name === 'tr') this.#closeCell();
    else if (name === 'table') this.#closeTable(index);
    else if (STRIKE_TAGS.has(name)) this.#isStruck = false;
    else if (HIDDEN_TAGS.has(name)) this.#isHidden = false;
    else if (LIST_TAGS.has(name)) this.#openListNames.pop();
    else if (name === 'body' || name === 'html') this.isDocumentOpen = false;
    else if (name === this.#heading?.name) this.#heading = null;
  }

  onText(text) {
    if (this.#isHidden) return;
    if (this.#heading) this.#heading.text += text;
    const cell = this.#table?.openCell;
    if (!cell) return;
    if (this.#isStruck) cell.rawStruckText += text;
    else cell.rawText += text;
  }

  #isHeading(name, className) {
    // Untis Info titles a day in bold. Bold text in a table with a class is a value.
    if (name === 'b') return !this.#table?.className;
    return HEADING_TAGS.has(name) || (name === 'div' && /title/i.test(className));
  }

  #openTable(className) {
    this.#heading = null;
    this.#table = { name: 'table', className, rows: [], openCell: null };
    this.openTables.push(this.#table);
    this.blocks.push(this.#table);
  }

  #closeTable(index) {
    if (!this.#table) return;
    this.#closeCell();
    this.openTables.pop().index = index;
    this.#table = this.openTables.at(-1) ?? null;
  }

  #openRow() {
    this.#rowCount += 1;
    assertRowCount(this.#rowCount);
    this.#closeCell();
    this.#table?.rows.push([]);
  }

  #openCell(name, className, colspan) {
    if (!this.#table) return;
    if (this.#table.rows.length === 0) this.#openRow();
    this.#closeCell();
    const columnSpan = Math.min(Math.max(Number.parseInt(colspan, 10) || 1, 1), LIMITS.columnCount);
    const cell = {
      name,
      className,
      columnSpan,
      rawText: '',
      rawStruckText: '',
      text: '',
      struckText: '',
    };
    this.#table.rows.at(-1).push(cell);
    this.#table.openCell = cell;
  }

  // Formatting that a cell leaves open ends with the cell.
  #closeCell() {
    const cell = this.#table?.openCell;
    if (!cell) return;
    cell.text = cleanText(cell.rawText);
    cell.struckText = cleanText(cell.rawStruckText);
    this.#table.openCell = null;
    this.#isStruck = false;
    this.#heading = null;
  }
}

/**
 * Reads what plans are made of in one pass, without building a tree:
 * - `blocks`, in document order: tables `{ name, className, index, rows }`, whose rows are arrays of
 *   cells, and headings `{ name, className, index, text, parentTable }`. `index` is the offset in
 *   `html` of a table's end or a heading's start.
 * - `linkElements`: `{ name, attributes, listNames }`, with the names or classes of enclosing lists.
 *
 * Throws an ImportError when the page is cut off.
 */
export function scanHtml(html) {
  const scanner = new HtmlScanner();
  tokenizeMarkup(html, scanner);
  const { blocks, linkElements, openTables, isDocumentOpen } = scanner;
  // A page template may leave its own layout table open, but a plan table always ends.
  if (openTables.some((table) => /list|subst/i.test(table.className))) {
    throw new ImportError('a table is cut off');
  }
  if (isDocumentOpen) throw new ImportError('the page is cut off before </body>');
  for (const block of blocks) {
    if (block.name !== 'table') block.text = cleanText(block.text).slice(0, LIMITS.cellLength);
  }
  return { blocks, linkElements };
}
