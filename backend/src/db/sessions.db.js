import { CHANNELS } from './events.db.js';

const EXPIRY = `now() + interval '180 days'`;

/**
 * Returns the new session's expiry, or undefined if the account has been disabled or has got
 * another password since `passwordHash` was read.
 */
export async function insertSession(database, { tokenHash, userId, passwordHash }) {
  const { rows } = await database.query({
    name: 'insert-session',
    text: `INSERT INTO sessions (token_hash, user_id, expires_at)
           SELECT $1, id, ${EXPIRY} FROM users
           WHERE id = $2 AND password_hash = $3 AND is_active FOR SHARE
           RETURNING expires_at`,
    values: [tokenHash, userId, passwordHash],
  });
  return rows[0]?.expires_at;
}

/**
 * Returns the unexpired session, or undefined, for each token hash. The plan's revision and import
 * time are included, so that reading a cached plan takes no second query.
 */
export async function findSessions(database, tokenHashes) {
  const { rows } = await database.query({
    name: 'find-sessions',
    text: `SELECT id, token_hash AS "tokenHash", user_id AS "userId",
                  expires_at < ${EXPIRY} - interval '1 hour' AS "isRenewalDue",
                  (SELECT revision FROM plan_revision) AS "planRevision",
                  (SELECT succeeded_at FROM imports WHERE name = 'plan') AS "planImportedAt"
           FROM sessions WHERE token_hash = ANY($1) AND expires_at > now()`,
    values: [tokenHashes],
  });
  const sessionByTokenHash = new Map(rows.map((session) => [session.tokenHash, session]));
  return tokenHashes.map((tokenHash) => sessionByTokenHash.get(tokenHash));
}

export async function renewSession(database, sessionId) {
  await database.query(`UPDATE sessions SET expires_at = ${EXPIRY} WHERE id = $1`, [sessionId]);
}

export async function updatePushToken(database, sessionId, pushToken) {
  await database.query('UPDATE sessions SET push_token = $2 WHERE id = $1', [sessionId, pushToken]);
}

/** Deletes sessions and notifies every server process, which then ends their streams. */
async function deleteSessionsWhere(database, condition, values) {
  await database.query(
    `WITH deleted AS (DELETE FROM sessions WHERE ${condition} RETURNING id)
     SELECT pg_notify('${CHANNELS.sessionEnded}', json_build_object('sessionId', id)::text)
     FROM deleted`,
    values,
  );
}

export const deleteSession = (database, sessionId) =>
  deleteSessionsWhere(database, 'id = $1', [sessionId]);

export const deleteUserSessions = (database, userIds) =>
  deleteSessionsWhere(database, 'user_id = ANY($1)', [userIds]);

export const deleteExpiredSessions = (database) =>
  deleteSessionsWhere(database, 'expires_at <= now()');
