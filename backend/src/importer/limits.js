import { ImportError } from './import-error.js';

const MEGABYTE = 1024 * 1024;

/** The limits of one import. docs/sources.md lists them. */
export const LIMITS = {
  requestTimeoutMs: 15_000,
  importTimeoutMs: 120_000,
  redirectCount: 5,
  fileCount: 200,
  fileBytes: 5 * MEGABYTE,
  importBytes: 25 * MEGABYTE,
  unpackedBytes: 25 * MEGABYTE,
  workbookCellCount: 3_000_000,
  rowCount: 20_000,
  columnCount: 100,
  cellLength: 1000,
  messageLength: 5000,
  warningCount: 100,
};

export function formatMegabytes(byteCount) {
  return `${byteCount / MEGABYTE} MB`;
}

export function assertRowCount(rowCount) {
  if (rowCount > LIMITS.rowCount) {
    throw new ImportError(`the source has more than the limit of ${LIMITS.rowCount} rows`);
  }
}

/** Removes repeated warnings and cuts the list to `LIMITS.warningCount`. */
export function limitWarnings(warnings) {
  const distinctWarnings = [...new Set(warnings)];
  const omittedCount = distinctWarnings.length - LIMITS.warningCount;
  if (omittedCount <= 0) return distinctWarnings;
  return [...distinctWarnings.slice(0, LIMITS.warningCount), `${omittedCount} more warnings`];
}
