import { FileLoader } from './fetch/file-loader.js';
import { prefixImportErrors } from './import-error.js';
import { limitWarnings } from './limits.js';
import { groupMenuDays, normalizeMenuRows } from './normalize/menu.js';
import { parseMenuFile } from './parse/menu-file.js';

// Reaches the end of next week from any day of this week.
const PLACEHOLDER_DAY_COUNT = 13;

async function readMenuFile({ name, bytes }, today) {
  const parsedFile = await parseMenuFile(bytes, today);
  const { entries, warnings } = normalizeMenuRows(parsedFile.rows, today);
  const allWarnings = [...parsedFile.warnings, ...warnings];
  return { entries, warnings: allWarnings.map((warning) => `${name}: ${warning}`) };
}

/**
 * Reads a cafeteria menu. Throws an ImportError when a source is not a complete menu.
 *
 * @param {string[]} sources URLs or file paths.
 * @param {object} options
 * @param {string} options.today YYYY-MM-DD; resolves placeholders and dates without a year.
 * @param {Map} [options.responseCache] Kept between imports, for conditional requests.
 * @returns `{ days: [{ date, closed, dishes }], warnings }`
 */
export async function readMenu(sources, { today, responseCache }) {
  const files = await new FileLoader(responseCache).loadSources(
    sources,
    today,
    PLACEHOLDER_DAY_COUNT,
  );
  const results = [];
  for (const file of files) {
    results.push(await prefixImportErrors(file.name, () => readMenuFile(file, today)));
  }
  return {
    days: groupMenuDays(results.flatMap((result) => result.entries)),
    warnings: limitWarnings(results.flatMap((result) => result.warnings)),
  };
}
