import { expect } from 'vitest';
import { claimImportTick, lockImport } from '../../src/db/imports.db.js';
import { runImport } from '../../src/services/import.service.js';
import { createApiClient, signInNewUser } from '../support/api-client.js';
import { drainMessages, openStream, publishMessages } from '../support/event-stream.js';
import { test } from '../support/fixtures.js';
import { waitForNextImport } from '../support/imports.js';
import { formatPlanCsv, startPlanSource } from '../support/plan-source.js';
import { runCli } from '../support/processes.js';
import { waitUntil } from '../support/wait-until.js';

const startTwoProcesses = (startProcess, environment) =>
  Promise.all([startProcess(environment), startProcess(environment)]);

test('two processes run one import per tick', async ({ database, startProcess }) => {
  await database.query(`
    CREATE TABLE claimed_ticks (tick timestamptz);
    CREATE RULE record_tick AS ON UPDATE TO imports
    WHERE new.claimed_tick <> old.claimed_tick
    DO ALSO INSERT INTO claimed_ticks VALUES (new.claimed_tick)`);
  const source = await startPlanSource([{}]);
  const servers = await startTwoProcesses(startProcess, { PLAN_SOURCE: source.url });
  await waitUntil(() => source.requests.length >= 5);
  await Promise.all(servers.map((server) => server.stop()));

  const { rowCount: tickCount } = await database.query(
    `SELECT DISTINCT date_trunc('second', tick) FROM claimed_ticks`,
  );
  await database.query('DROP TABLE claimed_ticks CASCADE');
  expect(source.requests.length).toBeLessThanOrEqual(tickCount);
});

test('no tick is claimed while an import runs', async ({ database }) => {
  await database.runTransaction(async (transaction) => {
    await lockImport(transaction, 'plan');
    expect(await claimImportTick(database, 'plan', 60)).toBe(false);
  });
  expect(await claimImportTick(database, 'plan', 60)).toBe(true);
});

test('the clients of two processes each get a push once', async ({ database, startProcess }) => {
  const source = await startPlanSource([{ period: 1 }]);
  const servers = await startTwoProcesses(startProcess, { PLAN_SOURCE: source.url });
  await waitForNextImport(database);
  const client = await signInNewUser(servers[0], database, { classIds: ['8b'] });
  const streams = await Promise.all(servers.map((server) => openStream(server, client)));

  source.body = formatPlanCsv([{ period: 1 }, { period: 2 }]);
  await waitForNextImport(database);
  await waitForNextImport(database);
  for (const stream of streams) {
    expect(await drainMessages(database, stream, 'class:8b')).toMatchObject([{ newCount: 1 }]);
  }
});

test('a cached plan is replaced after an import by another process', async ({
  database,
  startProcess,
}) => {
  const client = await signInNewUser(await startProcess(), database);
  const source = await startPlanSource([]);
  let etag = '"none"';
  for (const room of ['101', '202', '101']) {
    source.body = formatPlanCsv([{ room }]);
    await runImport(database, 'plan', { sources: [source.url] });
    const response = await client.get('/substitutions').set('If-None-Match', etag).expect(200);
    expect(response.body.substitutions).toMatchObject([{ room }]);
    etag = response.headers.etag;
  }
});

test('an ETag is valid on every process, and after an import with no change', async ({
  database,
  startProcess,
}) => {
  const source = await startPlanSource([{ period: 1 }, { period: 2 }]);
  await runCli(database, ['import-plan', source.url]);
  const [first, second] = await startTwoProcesses(startProcess);
  const client = await signInNewUser(first, database);
  const { headers } = await client.get('/substitutions').expect(200);
  await runCli(database, ['import-plan', source.url]);
  const secondClient = createApiClient(second, client.token);
  await secondClient.get('/substitutions').set('If-None-Match', headers.etag).expect(304);
});

test('a stream follows a class change made on another process', async ({
  database,
  startProcess,
}) => {
  const [first, second] = await startTwoProcesses(startProcess);
  const client = await signInNewUser(first, database, { classIds: ['8b'] });
  const stream = await openStream(second, client);
  await client
    .put('/me')
    .send({ classIds: ['9a'] })
    .expect(200);
  await publishMessages(database, ['class:8b', 'class:9a']);
  expect(await drainMessages(database, stream, 'class:9a')).toMatchObject([{ topic: 'class:9a' }]);
});

test('scenario 1: 12 imports, one reordered and one after a restart, send one push', async ({
  database,
  server,
  startProcess,
}) => {
  const stream = await openStream(
    server,
    await signInNewUser(server, database, { classIds: ['8b'] }),
  );
  const rows = [{ period: 1 }, { period: 2 }, { period: 3 }];
  const source = await startPlanSource(rows);

  for (let index = 0; index < 10; index++) {
    source.body = formatPlanCsv(index === 5 ? rows.toReversed() : rows);
    await runImport(database, 'plan', { sources: [source.url] });
  }
  for (let index = 0; index < 2; index++) {
    const importingServer = await startProcess({ PLAN_SOURCE: source.url });
    await waitForNextImport(database);
    await importingServer.stop();
  }
  expect(await drainMessages(database, stream, 'class:8b')).toMatchObject([{ newCount: 3 }]);
});
