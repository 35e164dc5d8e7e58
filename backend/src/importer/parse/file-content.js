import chardet from 'chardet';
import iconv from 'iconv-lite';
import { ImportError } from '../import-error.js';
import { readWorkbook } from './xlsx.js';

const UNSUPPORTED_SIGNATURES = {
  '%PDF': 'a PDF file',
  '\xd0\xcf\x11\xe0': 'an .xls or password-protected workbook; save it as .xlsx or CSV',
};

/** Declared charsets are often wrong, so the bytes alone decide. */
export function decodeText(bytes) {
  const encoding = chardet.detect(bytes);
  if (!iconv.encodingExists(encoding)) throw new ImportError('the file is not text');
  return iconv.decode(bytes, encoding);
}

/** Returns `{ sheets }` for an xlsx workbook, `{ markup }` for HTML or XML, or else `{ csv }`. */
export async function readFileContent(bytes) {
  const signature = bytes.toString('latin1', 0, 4);
  if (signature === 'PK\x03\x04') return { sheets: await readWorkbook(bytes) };
  if (Object.hasOwn(UNSUPPORTED_SIGNATURES, signature)) {
    throw new ImportError(`the file is ${UNSUPPORTED_SIGNATURES[signature]}`);
  }
  const text = decodeText(bytes);
  return /^\s*<|<(html|body|table)[\s>]/i.test(text.slice(0, 1000))
    ? { markup: text }
    : { csv: text };
}
