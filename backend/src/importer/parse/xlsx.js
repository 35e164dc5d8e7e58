import { unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { ImportError } from '../import-error.js';
import { formatMegabytes, LIMITS } from '../limits.js';

function unpackXmlFiles(bytes) {
  let byteCount = 0;
  // unzipSync writes no more than an entry's declared size, so that size is a reliable bound.
  const filter = ({ name, size, originalSize }) => {
    if (!/\.(xml|rels)$/.test(name)) return false;
    byteCount += Math.max(size, originalSize);
    if (byteCount > LIMITS.unpackedBytes) {
      throw new ImportError(
        `the workbook unpacks to more than the limit of ${formatMegabytes(LIMITS.unpackedBytes)}`,
      );
    }
    return true;
  };
  return unzipSync(bytes, { filter });
}

// The reader fills every gap, so one value in a distant cell would allocate the whole rectangle.
function countAllocatedCells(xmlBytes) {
  const xml = Buffer.from(xmlBytes).toString('latin1');
  let lastRow = 0;
  let lastFilledRow = 0;
  let lastFilledColumn = 0;
  for (const [, letters, digits, rest] of xml.matchAll(/\sr\s*=\s*["']([A-Z]*)(\d+)([^<>]*)/g)) {
    lastRow = Math.max(lastRow, Number(digits));
    if (letters === '' || rest.endsWith('/')) continue;
    const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
    lastFilledRow = Math.max(lastFilledRow, Number(digits));
    lastFilledColumn = Math.max(lastFilledColumn, column);
  }
  return lastRow + lastFilledRow * lastFilledColumn;
}

/** Returns `{ name, rows }` for each sheet. A cell is a string, number, boolean, Date or null. */
export async function readWorkbook(bytes) {
  try {
    const files = unpackXmlFiles(bytes);
    const cellCount = Object.values(files).reduce((sum, xml) => sum + countAllocatedCells(xml), 0);
    if (cellCount > LIMITS.workbookCellCount) {
      throw new ImportError(
        `the workbook spans more than the limit of ${LIMITS.workbookCellCount} cells`,
      );
    }
    // The reader accepts only an archive. Storing the checked files spares a second inflation.
    const sheets = await readExcelFile(zipSync(files, { level: 0 }));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data }));
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError('the file is not a readable .xlsx workbook', { cause: error });
  }
}
