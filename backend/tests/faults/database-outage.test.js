import { expect } from 'vitest';
import { requestSignIn, signInNewUser } from '../support/api-client.js';
import { startDatabaseProxy } from '../support/database-proxy.js';
import { drainMessages, openStream } from '../support/event-stream.js';
import { test } from '../support/fixtures.js';
import { waitForNextImport } from '../support/imports.js';
import { formatPlanCsv, startPlanSource } from '../support/plan-source.js';
import { buildEntry, buildPlan, storePlanAt } from '../support/plans.js';
import { waitUntil } from '../support/wait-until.js';

test('requests get 503 during an outage, and succeed after it', async ({
  database,
  startProcess,
}) => {
  const proxy = await startDatabaseProxy(database);
  const server = await startProcess({ DATABASE_URL: proxy.url });
  const client = await signInNewUser(server, database);
  const expectStatus = (status) =>
    Promise.all([
      ...['/substitutions', '/me', '/menu', '/health'].map((path) =>
        client.get(path).expect(status),
      ),
      client.put('/me').send({ quietHours: true }).expect(status),
      requestSignIn(server, client.username).expect(status),
    ]);

  await expectStatus(200);
  proxy.interrupt();
  await expectStatus(503);
  proxy.restore();
  await expectStatus(200);
});

test('an outage ends streams, and new streams work after it', async ({
  database,
  startProcess,
}) => {
  const proxy = await startDatabaseProxy(database);
  const server = await startProcess({ DATABASE_URL: proxy.url });
  const client = await signInNewUser(server, database, { classIds: ['8b'] });
  let stream = await openStream(server, client);

  proxy.interrupt();
  await waitUntil(() => stream.isEnded);
  await client.get('/push/stream').expect(503);

  proxy.restore();
  await waitUntil(async () => {
    stream = await openStream(server, client);
    return stream.response.statusCode === 200;
  });
  await storePlanAt(database, buildPlan([buildEntry()]));
  expect(await drainMessages(database, stream, 'class:8b')).toHaveLength(1);
});

test('connections that fall silent are replaced', async ({ database, startProcess }) => {
  const proxy = await startDatabaseProxy(database);
  const server = await startProcess({ DATABASE_URL: proxy.url });
  const client = await signInNewUser(server, database);
  const stream = await openStream(server, client);

  proxy.stall();
  await client.get('/substitutions').expect(503);
  await waitUntil(() => stream.isEnded);

  proxy.restore();
  await waitUntil(async () => (await openStream(server, client)).response.statusCode === 200);
  await client.get('/substitutions').expect(200);
});

test('the schedule recovers from connections terminated during an import', async ({
  database,
  startProcess,
}) => {
  const source = await startPlanSource([]);
  let sendPlan;
  source.body = new Promise((resolve) => (sendPlan = resolve));
  const url = new URL(database.url);
  url.searchParams.set('application_name', 'terminated');
  const server = await startProcess({ DATABASE_URL: url.href, PLAN_SOURCE: source.url });
  await waitUntil(() => source.requests.length === 1);

  await database.query(
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'terminated'`,
  );
  sendPlan(formatPlanCsv([{}]));
  await waitForNextImport(database);
  expect(server.getOutput()).toContain('The plan import failed');
  const client = await signInNewUser(server, database);
  expect((await client.get('/substitutions')).body.substitutions).toHaveLength(1);
});
