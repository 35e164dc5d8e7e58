import { expect } from 'vitest';
import { findActiveAccount } from '../../src/db/users.db.js';
import { setPassword } from '../../src/services/account.service.js';
import { createSession, createSessionResolver } from '../../src/services/session.service.js';
import { createAccount, createApiClient, signIn, signInNewUser } from '../support/api-client.js';
import { test } from '../support/fixtures.js';
import { waitUntil } from '../support/wait-until.js';

const PROTECTED_OPERATIONS = [
  ['get', '/me'],
  ['get', '/classes'],
  ['get', '/config/parity'],
  ['get', '/substitutions'],
  ['get', '/menu'],
  ['get', '/push/stream'],
  ['post', '/auth/logout'],
  ['put', '/me', {}],
];

test.for(PROTECTED_OPERATIONS)(
  '%s %s needs a session',
  async ([method, path, body], { server }) => {
    for (const token of [undefined, 'unknown-token']) {
      const response = await createApiClient(server, token)[method](path).send(body).expect(401);
      expect(response.body.code).toBe('unauthorized');
    }
  },
);

test('signing out ends only that session', async ({ server, database }) => {
  const phone = await signInNewUser(server, database);
  const tablet = await signIn(server, phone.username);
  await phone.post('/auth/logout').expect(204);
  await phone.get('/me').expect(401);
  await tablet.get('/me').expect(200);
});

test('parallel requests each resolve to their own session', async ({ server, database }) => {
  const clients = [await signInNewUser(server, database), await signInNewUser(server, database)];
  const resolveSession = createSessionResolver(database);
  const [first, unknown, second] = await Promise.allSettled(
    [clients[0].token, 'unknown', clients[1].token].map(resolveSession),
  );
  expect(first.value.userId).toBe((await clients[0].get('/me')).body.id);
  expect(unknown.reason.status).toBe(401);
  expect(second.value.userId).toBe((await clients[1].get('/me')).body.id);
});

test('the token is not stored', async ({ server, database }) => {
  const { token } = await signInNewUser(server, database);
  const { rows } = await database.query('SELECT * FROM sessions');
  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(token);
});

test('an expired session gets 401', async ({ server, database }) => {
  const client = await signInNewUser(server, database);
  await database.query(`UPDATE sessions SET expires_at = now() - interval '1 second'`);
  await client.get('/me').expect(401);
});

test('using a session extends it to 180 days', async ({ server, database }) => {
  const client = await signInNewUser(server, database);
  await database.query(`UPDATE sessions SET expires_at = now() + interval '1 day'`);
  await client.get('/substitutions').expect(200);
  const { rows } = await database.query(
    'SELECT round(extract(epoch FROM expires_at - now()) / 86400)::integer AS days FROM sessions',
  );
  expect(rows).toEqual([{ days: 180 }]);
});

test('a password change during a sign-in yields no session', async ({ database }) => {
  const account = await findActiveAccount(database, await createAccount(database));
  await setPassword(database, account.user.id, 'another password');
  expect(await createSession(database, account)).toBeUndefined();
});

test('the cleanup deletes only expired sessions', async ({ server, startServer, database }) => {
  const expiredClient = await signInNewUser(server, database);
  await database.query('UPDATE sessions SET expires_at = now()');
  const activeClient = await signIn(server, expiredClient.username);
  await startServer();
  await waitUntil(async () => (await database.query('SELECT FROM sessions')).rowCount === 1);
  await activeClient.get('/me').expect(200);
});

test('the cleanup deletes accounts missing for over 180 days', async ({
  startServer,
  database,
}) => {
  const [oldUsername, recentUsername] = [
    await createAccount(database),
    await createAccount(database),
  ];
  const markMissing = `UPDATE users SET missing_since = now() - $2::interval WHERE username = $1`;
  await database.query(markMissing, [oldUsername, '181 days']);
  await database.query(markMissing, [recentUsername, '179 days']);
  await startServer();
  await waitUntil(async () => (await database.query('SELECT FROM users')).rowCount < 2);
  const { rows } = await database.query('SELECT username FROM users');
  expect(rows).toEqual([{ username: recentUsername }]);
});
