import { loadSettings } from '../config/settings.js';
import { createDatabase } from '../db/database.js';
import { assertMigrated } from '../db/migrations.db.js';

/** Calls `callback(database, settings)`, and closes the database afterwards. */
export async function runWithDatabase(callback, { requireMigrations = true } = {}) {
  const settings = loadSettings();
  const database = createDatabase(settings.databaseUrl);
  try {
    if (requireMigrations) await assertMigrated(database);
    return await callback(database, settings);
  } finally {
    await database.close();
  }
}
