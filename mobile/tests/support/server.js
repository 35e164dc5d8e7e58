import { once } from 'node:events';
import { createFakeServer } from '../../../dev/fake-server/create-fake-server';
import { createState } from '../../../dev/fake-server/create-state';
import { MONDAY, TUESDAY } from './clock';
import { createEntry } from './fixtures';

export const CREDENTIALS = { username: 'l.sommer', password: 'freistunde' };

export const server = createFakeServer();
let httpServer;

export async function startServer() {
  httpServer = server.app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
}

export async function stopServer() {
  httpServer.closeAllConnections();
  await once(httpServer.close(), 'close');
}

export function getServerUrl() {
  return `http://127.0.0.1:${httpServer.address().port}`;
}

/** Restores the fixtures, with a plan that is published for Monday and Tuesday and has no entries. */
export function resetServer() {
  server.endStreams();
  Object.assign(server.state, createState(new Date()), {
    plan: { substitutions: [], announcements: [], publishedDates: [MONDAY, TUESDAY] },
  });
}

export function getServerUser() {
  return server.state.accounts[0].user;
}

/** Adds a second account and returns its credentials. */
export function addClassmate() {
  const credentials = { username: 'm.winter', password: 'classmate' };
  const user = { ...createState(new Date()).accounts[0].user, username: credentials.username };
  server.state.accounts.push({
    password: credentials.password,
    user: { ...user, id: '0b9d3c1e-6a47-4f25-8c90-2d7e5f1a3b02' },
  });
  return credentials;
}

export function expireSessions() {
  server.state.sessions.clear();
}

/** Adds an entry to the plan and returns it. `fields` override those of `createEntry`. */
export function addEntry(fields) {
  const entry = createEntry(fields);
  server.state.plan.substitutions.push(entry);
  return entry;
}

/** Like an import, this keeps the id and computes a new hash. */
export function changeEntry(entry, changes) {
  const { hash, ...fields } = entry;
  Object.assign(entry, createEntry({ ...fields, ...changes }));
}

export function withdrawEntry(entry) {
  entry.removed = true;
}
