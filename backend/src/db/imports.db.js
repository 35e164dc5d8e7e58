const LOCK_KEY = `hashtext('import:' || $1)`;

/** Waits until no other import of `name` runs. The lock ends with the transaction. */
export async function lockImport(transaction, name) {
  await transaction.query(`SELECT pg_advisory_xact_lock(${LOCK_KEY})`, [name]);
}

/**
 * Returns true for exactly one caller per tick, and false while an import of `name` is running.
 * Ticks follow the database's clock, so the clocks of the server processes do not matter.
 */
export async function claimImportTick(database, name, intervalSeconds) {
  const tick = `date_bin(make_interval(secs => $2), now(), 'epoch')`;
  const { rowCount } = await database.query(
    `UPDATE imports SET claimed_tick = ${tick}
     WHERE name = $1 AND claimed_tick < ${tick} AND pg_try_advisory_xact_lock(${LOCK_KEY})`,
    [name, intervalSeconds],
  );
  return rowCount === 1;
}

export async function recordImportSuccess(database, name, warnings) {
  await database.query(
    'UPDATE imports SET succeeded_at = clock_timestamp(), warnings = $2 WHERE name = $1',
    [name, warnings],
  );
}

export async function recordImportFailure(database, name, errorMessage) {
  await database.query('UPDATE imports SET failed_at = now(), error_message = $2 WHERE name = $1', [
    name,
    errorMessage,
  ]);
}

export async function listImportStates(database) {
  const { rows } = await database.query(
    `SELECT name, succeeded_at AS "succeededAt", warnings, failed_at AS "failedAt",
            error_message AS "errorMessage",
            extract(epoch FROM now() - succeeded_at)::integer AS "ageSeconds",
            coalesce(failed_at > succeeded_at, failed_at IS NOT NULL) AS "isFailing"
     FROM imports ORDER BY name DESC`,
  );
  return rows;
}
