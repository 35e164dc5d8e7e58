import { pathToFileURL } from 'node:url';
import { FileLoader } from './fetch/file-loader.js';
import { prefixImportErrors } from './import-error.js';
import { parseAccountSheet } from './parse/account-sheet.js';
import { readFileContent } from './parse/file-content.js';

/**
 * Reads `[{ username, password }]` from a CSV or xlsx file. Throws one ImportError that lists every
 * invalid or duplicate row and holds no password.
 */
export async function readAccounts(filePath) {
  const [{ name, bytes }] = await new FileLoader().loadExistingFiles([pathToFileURL(filePath)]);
  return prefixImportErrors(name, async () => parseAccountSheet(await readFileContent(bytes)));
}
