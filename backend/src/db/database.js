import os from 'node:os';
import pg from 'pg';

function findSystemUsername() {
  try {
    return os.userInfo().username;
  } catch {
    return undefined; // A container's user id may have no name.
  }
}

// Like psql, fall back to the operating-system user. pg itself only consults $USER.
pg.defaults.user = findSystemUsername();
// School dates stay YYYY-MM-DD strings.
pg.types.setTypeParser(pg.types.builtins.DATE, (date) => date);

/** SQLSTATE classes: connection, authorization, database name, resources, intervention. */
const UNAVAILABLE_SQLSTATE = /^(08|28|3D|53|55000|57)/;

export class DatabaseUnavailableError extends Error {
  name = 'DatabaseUnavailableError';

  constructor(cause) {
    super(`The database is unavailable: ${cause.message || cause.code}`, { cause });
  }
}

function throwClassifiedError(error) {
  const isQueryError = error instanceof pg.DatabaseError && !UNAVAILABLE_SQLSTATE.test(error.code);
  throw isQueryError ? error : new DatabaseUnavailableError(error);
}

const bindQuery = (connection) => (query, values) =>
  connection.query(query, values).catch(throwClassifiedError);

// pg reports a lost connection as an event, and also rejects that connection's queries.
const ignoreErrorEvent = () => {};

/**
 * Creates the connection pool. The functions in this directory take the result, or a transaction,
 * as their first parameter.
 */
export function createDatabase(databaseUrl, { queryTimeoutMs } = {}) {
  const connectionOptions = {
    connectionString: databaseUrl,
    application_name: 'freistunde',
    connectionTimeoutMillis: 5000,
    query_timeout: queryTimeoutMs,
    // Releases the locks of a process whose machine has disappeared.
    idle_in_transaction_session_timeout: 600_000,
  };
  const pool = new pg.Pool(connectionOptions);
  pool.on('error', ignoreErrorEvent);
  pool.on('connect', (client) => client.on('error', ignoreErrorEvent));

  async function runTransaction(callback) {
    const client = await pool.connect().catch(throwClassifiedError);
    const transaction = { query: bindQuery(client) };
    let connectionError;
    try {
      await transaction.query('BEGIN');
      const result = await callback(transaction);
      await transaction.query('COMMIT');
      return result;
    } catch (error) {
      if (error instanceof DatabaseUnavailableError) connectionError = error;
      else await client.query('ROLLBACK').catch((cause) => (connectionError = cause));
      throw error;
    } finally {
      // With an error, the pool closes the connection, which also rolls back.
      client.release(connectionError);
    }
  }

  /** Opens a connection outside the pool. The caller ends it. */
  async function openClient() {
    const client = new pg.Client(connectionOptions);
    client.on('error', ignoreErrorEvent);
    await client.connect().catch(throwClassifiedError);
    return client;
  }

  return { query: bindQuery(pool), runTransaction, openClient, close: () => pool.end() };
}
