import { expect } from 'vitest';
import { MAX_FAILURE_COUNT } from '../../src/services/sign-in-limit.service.js';
import { createApiClient, PASSWORD, requestSignIn, signInNewUser } from '../support/api-client.js';
import { test } from '../support/fixtures.js';
import { waitForNextImport } from '../support/imports.js';
import { FUTURE_DATE, startPlanSource } from '../support/plan-source.js';
import { runCli } from '../support/processes.js';
import { waitUntil } from '../support/wait-until.js';

const MARKUP = '<b>Soup</b><img src=x onerror=run>';

const failSignIn = (server, forwardedFor) =>
  requestSignIn(server, 'nobody', 'wrong').set('X-Forwarded-For', forwardedFor);

async function exhaustSignInLimit(server, forwardedFor) {
  for (let index = 0; index < MAX_FAILURE_COUNT; index++) {
    await failSignIn(server, forwardedFor).expect(401);
  }
}

test('an oversized body gets 413', async ({ startProcess }) => {
  const { body } = await requestSignIn(await startProcess(), 'x'.repeat(20_000)).expect(413);
  expect(body.code).toBe('payload_too_large');
});

test('markup in a note or dish name stays text', async ({
  database,
  startProcess,
  writeTemporaryFile,
}) => {
  const source = await startPlanSource([{ note: MARKUP }]);
  const menuPath = await writeTemporaryFile('menu.csv', `date;dish\n${FUTURE_DATE};${MARKUP}\n`);
  await runCli(database, ['import-plan', source.url]);
  await runCli(database, ['import-menu', menuPath]);
  const client = await signInNewUser(await startProcess(), database);

  const [plan, menu] = await Promise.all(
    ['/substitutions', '/menu'].map((path) =>
      client.get(path).expect('Content-Type', /json/).expect('X-Content-Type-Options', 'nosniff'),
    ),
  );
  expect(plan.body.substitutions[0].note).toBe(MARKUP);
  expect(menu.body[0].dishes[0].name).toBe(MARKUP);
});

test('no log holds a token or a password', async ({ database, startProcess }) => {
  const server = await startProcess();
  const client = await signInNewUser(server, database);
  await createApiClient(server).post('/auth/login').type('json').send(`{"password":"${PASSWORD}`);
  await database.query('ALTER TABLE users RENAME TO hidden_users');
  try {
    await client.get('/me').expect(500);
    await requestSignIn(server, client.username).expect(500);
  } finally {
    await database.query('ALTER TABLE hidden_users RENAME TO users');
  }

  await server.stop();
  expect(server.getOutput()).toContain('Request failed');
  expect(server.getOutput()).not.toContain(client.token);
  expect(server.getOutput()).not.toContain(PASSWORD);
});

test("no log or status holds a source's credentials", async ({ database, startProcess }) => {
  const source = await startPlanSource([{}, { period: 'soon' }]);
  const server = await startProcess({ PLAN_SOURCE: source.url.replace('//', '//school:hunter2@') });
  await waitForNextImport(database);
  source.status = 500;
  await waitUntil(() => server.getOutput().includes('The plan import failed'));

  const encodedCredentials = btoa('school:hunter2');
  expect(source.requests[0].headers.authorization).toBe(`Basic ${encodedCredentials}`);
  const output = server.getOutput() + (await runCli(database, ['show-status'])).stdout;
  expect(output).not.toContain('hunter2');
  expect(output).not.toContain(encodedCredentials);
});

test('X-Forwarded-For is ignored by default', async ({ startProcess }) => {
  const server = await startProcess();
  await exhaustSignInLimit(server, '192.0.2.1');
  await failSignIn(server, '192.0.2.2').expect(429);
});

test('behind a trusted proxy, each client address has its own limit', async ({ startProcess }) => {
  const server = await startProcess({ TRUST_PROXY: 'loopback' });
  await exhaustSignInLimit(server, '192.0.2.1');
  await failSignIn(server, '192.0.2.2').expect(401);
});

test('behind a trusted proxy, only the address that it appended counts', async ({
  startProcess,
}) => {
  const server = await startProcess({ TRUST_PROXY: 'loopback' });
  await exhaustSignInLimit(server, '192.0.2.1');
  await failSignIn(server, '198.51.100.7, 192.0.2.1').expect(429);
});
