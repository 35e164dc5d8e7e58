import { randomBytes } from 'node:crypto';
import { ApiError } from '../api-error.js';
import { findSession, insertSession, renewSession } from '../db/sessions.db.js';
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

/** Returns the session of `token` and extends its lifetime, with at most one write per hour. */
export async function resumeSession(database, token) {
  const session = token && (await findSession(database, computeDigest(token)));
  if (!session) throw createUnauthorizedError();
  if (session.isRenewalDue) await renewSession(database, session.id);
  return session;
}
