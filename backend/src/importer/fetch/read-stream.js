import { ImportError } from '../import-error.js';
import { formatMegabytes, LIMITS } from '../limits.js';

/** Collects a stream of bytes and stops as soon as it exceeds `LIMITS.fileBytes`. */
export async function readStream(stream) {
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount > LIMITS.fileBytes) {
      throw new ImportError(
        `the file is larger than the limit of ${formatMegabytes(LIMITS.fileBytes)}`,
      );
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
