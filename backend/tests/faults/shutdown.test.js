import { expect } from 'vitest';
import { signInNewUser } from '../support/api-client.js';
import { openStream } from '../support/event-stream.js';
import { test } from '../support/fixtures.js';
import { waitForBlockedQuery } from '../support/imports.js';
import { startPlanSource } from '../support/plan-source.js';
import { waitUntil } from '../support/wait-until.js';

test('SIGTERM ends streams and exits with status 0', async ({ database, startProcess }) => {
  const server = await startProcess();
  const stream = await openStream(server, await signInNewUser(server, database));
  expect(await server.stop('SIGTERM')).toBe(0);
  await waitUntil(() => stream.isEnded);
  expect(stream.response.complete).toBe(true);
});

test('SIGTERM lets a request in progress finish', async ({ database, startProcess }) => {
  const server = await startProcess();
  const client = await signInNewUser(server, database);
  let statusPromise;
  let exitCodePromise;
  await database.runTransaction(async (transaction) => {
    await transaction.query('LOCK TABLE menu_days');
    statusPromise = client.get('/menu').then(({ status }) => status);
    await waitForBlockedQuery(database);
    exitCodePromise = server.stop('SIGTERM');
    await waitUntil(() => server.getOutput().includes('Server stopping'));
  });
  expect(await statusPromise).toBe(200);
  expect(await exitCodePromise).toBe(0);
});

test('SIGTERM exits although the source does not answer', async ({ startProcess }) => {
  const source = await startPlanSource([]);
  source.body = new Promise(() => {});
  const server = await startProcess({ PLAN_SOURCE: source.url });
  await waitUntil(() => source.requests.length === 1);
  expect(await server.stop('SIGTERM')).toBe(0);
});
