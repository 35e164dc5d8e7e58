const getIds = ({ rows }) => rows.map(({ id }) => id);

export async function listAccounts(database) {
  const { rows } = await database.query(
    'SELECT username, password_hash AS "passwordHash", is_disabled AS "isDisabled" FROM users',
  );
  return rows;
}

/** Creates the accounts or replaces their password hashes. Returns the user ids. */
export async function upsertAccounts(database, accounts) {
  const result = await database.query(
    `INSERT INTO users (username, password_hash) SELECT * FROM unnest($1::text[], $2::text[])
     ON CONFLICT (username) DO UPDATE SET password_hash = excluded.password_hash
     RETURNING id`,
    [accounts.map(({ username }) => username), accounts.map(({ passwordHash }) => passwordHash)],
  );
  return getIds(result);
}

/** Returns the ids of the users that were marked as missing. */
export async function unmarkMissingAccounts(database, usernames) {
  const result = await database.query(
    `UPDATE users SET missing_since = NULL
     WHERE missing_since IS NOT NULL AND username = ANY($1) RETURNING id`,
    [usernames],
  );
  return getIds(result);
}

/** Marks every account outside `listedUsernames` as missing. Returns the newly marked ids. */
export async function markMissingAccounts(database, listedUsernames) {
  const result = await database.query(
    `UPDATE users SET missing_since = now()
     WHERE missing_since IS NULL AND username <> ALL($1) RETURNING id`,
    [listedUsernames],
  );
  return getIds(result);
}

export async function deleteMissingAccounts(database, retentionDays) {
  await database.query(
    'DELETE FROM users WHERE missing_since < now() - make_interval(days => $1)',
    [retentionDays],
  );
}

export async function findUserId(database, username) {
  return getIds(await database.query('SELECT id FROM users WHERE username = $1', [username]))[0];
}

export async function enableAccount(database, userId, passwordHash) {
  await database.query(
    'UPDATE users SET password_hash = $2, is_disabled = false, missing_since = NULL WHERE id = $1',
    [userId, passwordHash],
  );
}

export async function disableAccount(database, userId) {
  await database.query('UPDATE users SET is_disabled = true WHERE id = $1', [userId]);
}

export async function getFingerprintHash(database) {
  const { rows } = await database.query('SELECT fingerprint_hash FROM account_import');
  return rows[0].fingerprint_hash;
}

export async function saveFingerprintHash(database, fingerprintHash) {
  await database.query('UPDATE account_import SET fingerprint_hash = $1', [fingerprintHash]);
}
