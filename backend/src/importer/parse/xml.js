import { ImportError, quoteValue } from '../import-error.js';
import { cleanText } from '../normalize/text.js';
import { tokenizeMarkup } from './tokenize-markup.js';

function removeNamespacePrefix(name) {
  return name.slice(name.indexOf(':') + 1);
}

/** Returns the lower-case name of the first element, or ''. */
export function getRootName(markup) {
  const prolog = markup.slice(0, 10_000).replace(/<!--.*?-->/gs, '');
  return removeNamespacePrefix(/<([a-z][\w:.-]*)/i.exec(prolog)?.[1] ?? '').toLowerCase();
}

/** Returns the root element, `{ name, attributes, text, children }`. Throws unless all tags match. */
export function parseXml(xml) {
  const document = { text: '', children: [] };
  const openElements = [document];
  const handler = {
    onOpenTag(name, attributes) {
      const element = { name: removeNamespacePrefix(name), attributes, text: '', children: [] };
      openElements.at(-1).children.push(element);
      openElements.push(element);
    },
    onCloseTag(name, index) {
      if (openElements.pop().name === removeNamespacePrefix(name)) return;
      const lineNumber = xml.slice(0, index).split('\n').length;
      throw new ImportError(`line ${lineNumber}: the end tag ${quoteValue(name)} does not match`);
    },
    onText(text) {
      openElements.at(-1).text += text;
    },
  };
  tokenizeMarkup(xml, handler, { isXml: true });
  if (openElements.length > 1 || document.children.length === 0) {
    throw new ImportError('the XML document is cut off');
  }
  return document.children[0];
}

export function findChildren(element, name) {
  return element.children.filter((child) => child.name === name);
}

/** Returns the text of the first child called `name`, or ''. */
export function getChildText(element, name) {
  return cleanText(findChildren(element, name)[0]?.text ?? '');
}
