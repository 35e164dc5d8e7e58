import { userInfo } from 'node:os';
import pg from 'pg';
import { ScriptError } from './run-script.mjs';

// For a URL without a user name pg falls back to USER, which may be unset.
pg.defaults.user ||= userInfo().username;

const CONNECTION_TIMEOUT_MS = 5000;
const URL_EXAMPLE = 'postgres://user:password@localhost:5432/freistunde_dev';

// https://www.postgresql.org/docs/current/errcodes-appendix.html
const INVALID_AUTHORIZATION = '28000';
const INVALID_PASSWORD = '28P01';
const DATABASE_MISSING = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';

/** Returns one sentence that names the cause and the remedy, and never the password. */
export function describeDatabaseError(error, { host, port, user, database }) {
  const remedy = `set DATABASE_URL (such as ${URL_EXAMPLE})`;
  // pg fails in its SASL code, with no error code, when the URL lacks a required password.
  if (error.code === INVALID_PASSWORD || error.message.startsWith('SASL')) {
    return `PostgreSQL refused the password of "${user}": ${remedy} with the right one.`;
  }
  if (error.code === INVALID_AUTHORIZATION) {
    return `PostgreSQL refused the role "${user}": ${remedy} with a role that may log in.`;
  }
  if (error.code === INSUFFICIENT_PRIVILEGE) {
    return `The role "${user}" may not create or open the database "${database}": have an administrator create it with that role as its owner.`;
  }
  if (error instanceof pg.DatabaseError) {
    return `PostgreSQL reported "${error.message}": correct that, or ${remedy} to another database.`;
  }
  return `PostgreSQL does not answer at ${host}:${port}: start it, or ${remedy} to a running server.`;
}

function createClient(url) {
  return new pg.Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
}

async function runStatement(client, statement) {
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function createDatabase(url, name) {
  const maintenanceUrl = new URL(url);
  maintenanceUrl.pathname = '/postgres';
  await runStatement(
    createClient(maintenanceUrl),
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

/** Creates the database of `databaseUrl` if it is missing. */
export async function ensureDatabase(databaseUrl) {
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new ScriptError(`DATABASE_URL is not a PostgreSQL URL: use the form ${URL_EXAMPLE}.`);
  }
  const url = new URL(databaseUrl);
  const client = createClient(url);
  try {
    await runStatement(client, 'SELECT 1').catch((error) => {
      if (error.code !== DATABASE_MISSING) throw error;
      return createDatabase(url, client.database);
    });
  } catch (error) {
    throw new ScriptError(describeDatabaseError(error, client), { cause: error });
  }
}
