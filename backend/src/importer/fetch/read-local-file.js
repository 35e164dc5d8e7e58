import { createReadStream } from 'node:fs';
import { ImportError } from '../import-error.js';
import { readStream } from './read-stream.js';

/** Returns `{ url, bytes }`, or null when the file does not exist. */
export async function readLocalFile(url) {
  try {
    return { url, bytes: await readStream(createReadStream(url)) };
  } catch (error) {
    if (error instanceof ImportError) throw error;
    if (error.code === 'ENOENT') return null;
    throw new ImportError(`the file cannot be read (${error.code ?? error.message})`);
  }
}
