import { readdir } from 'node:fs/promises';
import path from 'node:path';

const MIGRATIONS_DIRECTORY = path.resolve(import.meta.dirname, '../../migrations');
const UNDEFINED_TABLE_SQLSTATE = '42P01';

/** Applies the pending migrations and returns their names. */
export async function applyMigrations(database) {
  const { runner } = await import('node-pg-migrate');
  const client = await database.openClient();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: () => {},
    });
    return migrations.map(({ name }) => name);
  } finally {
    await client.end();
  }
}

async function listAppliedMigrations(database) {
  try {
    const { rows } = await database.query('SELECT name FROM migrations');
    return rows.map(({ name }) => name);
  } catch (error) {
    if (error.code === UNDEFINED_TABLE_SQLSTATE) return [];
    throw error;
  }
}

export async function assertMigrated(database) {
  const appliedNames = await listAppliedMigrations(database);
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const pendingFileName = fileNames.find(
    (fileName) => fileName.endsWith('.sql') && !appliedNames.includes(path.parse(fileName).name),
  );
  if (pendingFileName) {
    throw new Error(
      `Migration ${pendingFileName} is pending. Run "npm run migrate --prefix backend".`,
    );
  }
}
