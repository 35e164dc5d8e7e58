import { expect } from 'vitest';
import { createRequestQueue, MAX_QUEUE_LENGTH } from '../../src/request-queue.js';
import { MAX_FAILURE_COUNT } from '../../src/services/sign-in-limit.service.js';
import { createSignInService } from '../../src/services/sign-in.service.js';
import { createAccount, PASSWORD, requestSignIn } from '../support/api-client.js';
import { test } from '../support/fixtures.js';

/** Sends wrong passwords one after another, and returns the responses. */
async function failSignIns(server, username, count, getHeaders = () => ({})) {
  const responses = [];
  for (let index = 0; index < count; index++) {
    responses.push(await requestSignIn(server, username, 'wrong').set(getHeaders(index)));
  }
  return responses;
}

test('a new user signs in as a student with no class', async ({ server, database }) => {
  const username = await createAccount(database);
  const { body } = await requestSignIn(server, username).expect(200);
  expect(body.user).toMatchObject({
    username,
    role: 'student',
    classIds: [],
    teacherCode: null,
    notifyEnabled: true,
    quietHours: false,
    pushToken: null,
  });
});

test('a username ignores case and surrounding spaces', async ({ server, database }) => {
  const username = await createAccount(database);
  await requestSignIn(server, `  ${username.toUpperCase()} `).expect(200);
});

test('a password is case-sensitive', async ({ server, database }) => {
  await requestSignIn(server, await createAccount(database), PASSWORD.toUpperCase()).expect(401);
});

test('a password matches however its umlauts are composed', async ({ server, database }) => {
  const username = await createAccount(database, 'grün'.normalize('NFC'));
  await requestSignIn(server, username, 'grün'.normalize('NFD')).expect(200);
});

test('an unknown username gets the answer of a wrong password', async ({ server, database }) => {
  const known = await requestSignIn(server, await createAccount(database), 'wrong').expect(401);
  const unknown = await requestSignIn(server, 'nobody', 'wrong').expect(401);
  expect(unknown.body).toEqual(known.body);
});

test('passwords are stored as Argon2id hashes with the OWASP parameters', async ({ database }) => {
  await createAccount(database);
  const { rows } = await database.query('SELECT password_hash FROM users');
  expect(rows[0].password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

test('scenario 11: ten failures give a waiting time, and a classmate signs in', async ({
  server,
  database,
}) => {
  const response = (await failSignIns(server, await createAccount(database), 10)).at(-1);
  expect(response.status).toBe(429);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  expect(response.body.message).toContain(`${response.headers['retry-after']} seconds`);
  await requestSignIn(server, await createAccount(database)).expect(200);
});

test('the limit also refuses the right password until it expires', async ({ server, database }) => {
  const username = await createAccount(database);
  await failSignIns(server, username, MAX_FAILURE_COUNT);
  await requestSignIn(server, username).expect(429);
  await database.query('UPDATE sign_in_attempts SET expire = 1');
  await requestSignIn(server, username).expect(200);
});

test('a successful sign-in resets the failure count', async ({ server, database }) => {
  const username = await createAccount(database);
  await failSignIns(server, username, MAX_FAILURE_COUNT - 1);
  await requestSignIn(server, username).expect(200);
  const responses = await failSignIns(server, username, MAX_FAILURE_COUNT);
  expect(responses.at(-1).status).toBe(401);
});

test('parallel failures cannot exceed the limit', async ({ server }) => {
  const responses = await Promise.all(
    Array.from({ length: 20 }, () => requestSignIn(server, 'nobody', 'wrong')),
  );
  expect(responses.filter(({ status }) => status === 401)).toHaveLength(MAX_FAILURE_COUNT);
});

test('parallel valid sign-ins of one user all succeed', async ({ server, database }) => {
  const username = await createAccount(database);
  const responses = await Promise.all(
    Array.from({ length: 20 }, () => requestSignIn(server, username)),
  );
  expect(responses.map(({ status }) => status)).toEqual(Array(20).fill(200));
});

test('addresses of one IPv6 /64 network share the limit', async ({ startServer }) => {
  const server = await startServer({ TRUST_PROXY: 'loopback' });
  const responses = await failSignIns(server, 'nobody', MAX_FAILURE_COUNT + 1, (index) => ({
    'X-Forwarded-For': `2001:db8::${index + 1}`,
  }));
  expect(responses.at(-1).status).toBe(429);
});

test('a sign-in whose client has disconnected creates no session', async ({ database }) => {
  const { signIn } = await createSignInService(database);
  const credentials = { username: await createAccount(database), password: PASSWORD };
  await expect(signIn({ ...credentials, isAborted: () => true })).rejects.toThrow('disconnected');
  expect((await database.query('SELECT FROM sessions')).rowCount).toBe(0);
});

test('a full queue refuses further requests with 503', () => {
  const enqueueTask = createRequestQueue(1);
  const enqueueEndlessTask = () => enqueueTask(() => new Promise(() => {}));
  for (let index = 0; index < MAX_QUEUE_LENGTH; index++) enqueueEndlessTask();
  expect(enqueueEndlessTask).toThrow(expect.objectContaining({ status: 503 }));
});
