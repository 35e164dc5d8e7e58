import { ImportError, prefixImportErrors } from '../import-error.js';
import { formatMegabytes, LIMITS } from '../limits.js';
import { downloadFile } from './download-file.js';
import { expandPlaceholders } from './placeholders.js';
import { readLocalFile } from './read-local-file.js';
import { describeUrl, parseSource } from './source-url.js';

/** Loads the files of one import and enforces the limits that apply to all of them together. */
export class FileLoader {
  #responseCache;
  #deadline = performance.now() + LIMITS.importTimeoutMs;
  #fileCount = 0;
  #byteCount = 0;

  constructor(responseCache = new Map()) {
    this.#responseCache = responseCache;
  }

  /**
   * Returns `{ name, url, bytes }` for each file that `sources` name. A source with a placeholder
   * names several files, of which at least one must exist.
   */
  async loadSources(sources, today, dayCount) {
    if (sources.length === 0) throw new ImportError('no source is given');
    const files = [];
    for (const source of sources) {
      const urls = expandPlaceholders(source, today, dayCount).map(parseSource);
      files.push(...(await this.loadExistingFiles(urls)));
    }
    return files;
  }

  /** Returns those of `urls` that exist, and throws when none does. */
  async loadExistingFiles(urls) {
    const files = [];
    for (const url of urls) {
      const name = describeUrl(url);
      const file = await prefixImportErrors(name, () => this.#loadFile(url));
      if (file) files.push({ name, ...file });
    }
    if (files.length > 0) return files;
    const detail = urls.length > 1 ? `, nor do ${urls.length - 1} alternative addresses` : '';
    throw new ImportError(`${describeUrl(urls[0])}: the file does not exist${detail}`);
  }

  async #loadFile(url) {
    this.#fileCount += 1;
    if (this.#fileCount > LIMITS.fileCount) {
      throw new ImportError(`the source has more than the limit of ${LIMITS.fileCount} pages`);
    }
    if (performance.now() > this.#deadline) {
      throw new ImportError(`the import timed out after ${LIMITS.importTimeoutMs / 1000} s`);
    }
    const file = await (url.protocol === 'file:'
      ? readLocalFile(url)
      : downloadFile(url, this.#responseCache));
    if (file?.bytes.length === 0) throw new ImportError('the file is empty');
    this.#byteCount += file?.bytes.length ?? 0;
    if (this.#byteCount > LIMITS.importBytes) {
      throw new ImportError(
        `all files together exceed the limit of ${formatMegabytes(LIMITS.importBytes)}`,
      );
    }
    return file;
  }
}
