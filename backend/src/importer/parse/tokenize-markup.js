import { Tokenizer } from 'htmlparser2';

function ignoreToken() {}

/**
 * Calls `handler.onOpenTag(name, attributes, index)`, `onCloseTag(name, index)` and `onText(text)`
 * for the tags as they are written, with lower-case names and decoded entities. A tree builder would
 * close open elements by itself and so hide that a file is cut off.
 */
export function tokenizeMarkup(markup, handler, { isXml = false } = {}) {
  const readName = (start, end) => markup.slice(start, end).toLowerCase();
  let tagName;
  let attributes;
  let attributeName;

  const tokenizer = new Tokenizer(
    { xmlMode: isXml },
    {
      onopentagname(start, end) {
        tagName = readName(start, end);
        attributes = {};
      },
      onattribname(start, end) {
        attributeName = readName(start, end);
        attributes[attributeName] = '';
      },
      onattribdata(start, end) {
        attributes[attributeName] += markup.slice(start, end);
      },
      onattribentity(codePoint) {
        attributes[attributeName] += String.fromCodePoint(codePoint);
      },
      onopentagend: (index) => handler.onOpenTag(tagName, attributes, index),
      onselfclosingtag(index) {
        handler.onOpenTag(tagName, attributes, index);
        if (isXml) handler.onCloseTag(tagName, index);
      },
      onclosetag: (start, end) => handler.onCloseTag(readName(start, end), end),
      ontext: (start, end) => handler.onText(markup.slice(start, end)),
      ontextentity: (codePoint) => handler.onText(String.fromCodePoint(codePoint)),
      oncdata: (start, end, endOffset) => handler.onText(markup.slice(start, end - endOffset)),
      onattribend: ignoreToken,
      oncomment: ignoreToken,
      ondeclaration: ignoreToken,
      onprocessinginstruction: ignoreToken,
      onend: ignoreToken,
    },
  );
  tokenizer.write(markup);
  tokenizer.end();
}
