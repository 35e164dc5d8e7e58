import { waitUntil } from './wait-until.js';

/** Resolves when a scheduled plan import that starts after this call has succeeded. */
export async function waitForNextImport(database) {
  const { rows } = await database.query('SELECT now()::text');
  await waitUntil(async () => {
    const { rowCount } = await database.query(
      `SELECT FROM imports WHERE name = 'plan' AND claimed_tick > $1 AND succeeded_at > claimed_tick`,
      [rows[0].now],
    );
    return rowCount === 1;
  });
}

/** Resolves when a connection to `database` waits for a lock. */
export function waitForBlockedQuery(database) {
  return waitUntil(async () => {
    const { rowCount } = await database.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rowCount > 0;
  });
}
