import { expect } from 'vitest';
import { readPlanSnapshot } from '../../src/db/plan.db.js';
import { runImport } from '../../src/services/import.service.js';
import { test } from '../support/fixtures.js';
import { waitForBlockedQuery, waitForNextImport } from '../support/imports.js';
import { formatPlanCsv, startPlanSource } from '../support/plan-source.js';

test('a server killed during an import leaves the old plan, and the next one imports the new', async ({
  database,
  startProcess,
}) => {
  const source = await startPlanSource([{ period: 1 }, { period: 2 }]);
  await runImport(database, 'plan', { sources: [source.url] });
  const oldSnapshot = await readPlanSnapshot(database);
  source.body = formatPlanCsv([{ period: 2, room: '202' }, { period: 3 }]);

  await database.runTransaction(async (transaction) => {
    // The revision is updated after the entries, so this lock halts the import half-way.
    await transaction.query('SELECT FROM plan_revision FOR UPDATE');
    const server = await startProcess({ PLAN_SOURCE: source.url });
    await waitForBlockedQuery(database);
    await server.stop('SIGKILL');
  });
  expect(await readPlanSnapshot(database)).toEqual(oldSnapshot);

  await startProcess({ PLAN_SOURCE: source.url });
  await waitForNextImport(database);
  expect((await readPlanSnapshot(database)).substitutions).toMatchObject([
    { periodFrom: 1, removed: true },
    { periodFrom: 2, removed: false, room: '202' },
    { periodFrom: 3, removed: false },
  ]);
});
