import { createHash } from 'node:crypto';

/** Returns the SHA-256 digest of a string or buffer in base64url. */
export const computeDigest = (data) => createHash('sha256').update(data).digest('base64url');
