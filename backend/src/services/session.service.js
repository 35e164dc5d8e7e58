import { randomBytes } from 'node:crypto';
import DataLoader from 'dataloader';
import { ApiError } from '../api-error.js';
import { findSessions, insertSession, renewSession } from '../db/sessions.db.js';
import { computeDigest } from '../digest.js';

export const createUnauthorizedError = () =>
  new ApiError(401, 'unauthorized', 'The bearer token is missing, unknown or expired.', {
    headers: { 'WWW-Authenticate': 'Bearer' },
  });

/** Returns a Session, or undefined if the account has changed since it was read. */
export async function createSession(database, { user, passwordHash }) {
  const token = randomBytes(32).toString('base64url');
  const tokenHash = computeDigest(token);
  const expiresAt = await insertSession(database, { tokenHash, userId: user.id, passwordHash });
  return expiresAt && { token, expiresAt, user: { ...user, pushToken: null } };
}

/**
 * Returns a function that resolves a token to its session, and extends the session's lifetime with
 * at most one write per hour. The requests of one event loop iteration share one query.
 */
export function createSessionResolver(database) {
  const loader = new DataLoader((tokenHashes) => findSessions(database, tokenHashes), {
    cache: false,
    batchScheduleFn: (dispatch) => setImmediate(dispatch),
  });

  return async function resolveSession(token) {
    const session = token && (await loader.load(computeDigest(token)));
    if (!session) throw createUnauthorizedError();
    if (session.isRenewalDue) await renewSession(database, session.id);
    return session;
  };
}
