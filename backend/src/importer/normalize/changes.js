const NO_CHANGE = { current: '', previous: '', isRemoved: false, isChanged: null, marker: '' };

/** Returns a cell's text, also when it is struck through, or '' for a missing cell. */
export function getCellText(cell) {
  return cell ? cell.text || cell.struckText : '';
}

function isPlaceholder(text) {
  return /^([-–—]+|\+|\?+)$/.test(text);
}

function splitNotation({ text, struckText }) {
  // Untis: <s>old</s>→new, with "?" for the arrow in a page that is not Unicode.
  if (struckText) return [text.replace(/^(→|\?(?!\?\?$)) ?/, ''), struckText];
  if (text.includes('→')) return text.split('→', 2).reverse();

  // DaVinci: "+new (old)", "+new", "(absent)" and "kept, (absent)". Indiware sheets: "!new".
  const [, head = text, absent = ''] = /^([^()]*)\(([^()]*)\)$/.exec(text) ?? [];
  const unmarkedHead = head.replace(/(^|, ?)[+!](?=\S)/g, '$1');
  const isNotation = unmarkedHead !== head || /(^|, ?)$/.test(head);
  return isNotation ? [unmarkedHead.replace(/, ?$/, ''), absent] : [text, ''];
}

/**
 * Splits a subject, teacher or room cell into its value after (`current`) and before (`previous`)
 * the change. `marker` is the placeholder that stands for `current`: "---", "+" or "???".
 * `isChanged` is null when the cell does not tell.
 */
function splitChange(cell) {
  if (!cell) return NO_CHANGE;
  const [current, previous] = splitNotation(cell).map((text) => text.trim());
  const marker = isPlaceholder(current) ? current : '';
  return {
    current: marker ? '' : current,
    previous: isPlaceholder(previous) ? '' : previous,
    isRemoved: /^[-–—]/.test(marker) || (current === '' && Boolean(cell.struckText)),
    isChanged: current !== cell.text || (cell.isChanged ?? null),
    marker,
  };
}

/** Combines a cell with the cell of the same row that holds the value before the change. */
export function combineChange(cell, originalCell) {
  const change = splitChange(cell);
  if (!originalCell) return change;
  const original = splitChange(originalCell);
  const isOnlyNewValue = /^\+./.test(originalCell.text);
  return {
    ...change,
    current: change.current || (isOnlyNewValue ? original.current : ''),
    previous: original.previous || (isOnlyNewValue ? '' : original.current) || change.previous,
  };
}
