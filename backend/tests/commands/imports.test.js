import { expect } from 'vitest';
import { listMenuDays } from '../../src/db/menu.db.js';
import { readPlanSnapshot } from '../../src/db/plan.db.js';
import { test } from '../support/fixtures.js';
import { waitForBlockedQuery } from '../support/imports.js';
import { formatPlanCsv, FUTURE_DATE, startPlanSource } from '../support/plan-source.js';
import { runCli } from '../support/processes.js';
import { waitUntil } from '../support/wait-until.js';

const MENU_CSV = `date;dish;category;price\n${FUTURE_DATE};Lentil soup;main;4,20 €\n`;

test('import-plan stores a file', async ({ database, writeTemporaryFile }) => {
  const filePath = await writeTemporaryFile('plan.csv', formatPlanCsv([{ room: '202' }]));
  expect(await runCli(database, ['import-plan', filePath])).toEqual({
    exitCode: 0,
    stdout: 'Imported the plan. Days: 1, entries: 1, changes: 1, push messages: 1.\n',
    stderr: '',
  });
  expect((await readPlanSnapshot(database)).substitutions).toMatchObject([{ room: '202' }]);
});

test('import-menu defaults to MENU_SOURCE', async ({ database, writeTemporaryFile }) => {
  const environment = { MENU_SOURCE: await writeTemporaryFile('menu.csv', MENU_CSV) };
  await runCli(database, ['import-menu'], { environment });
  expect(await listMenuDays(database, FUTURE_DATE)).toMatchObject([
    { dishes: [{ name: 'Lentil soup', priceCents: 420 }] },
  ]);
});

test('the schedule imports MENU_SOURCE', async ({ database, startServer, writeTemporaryFile }) => {
  await startServer({ MENU_SOURCE: await writeTemporaryFile('menu.csv', MENU_CSV) });
  await expect.poll(() => listMenuDays(database, FUTURE_DATE), { timeout: 30_000 }).toHaveLength(1);
});

test('import-plan without a source names the setting', async ({ database }) => {
  expect(await runCli(database, ['import-plan'])).toMatchObject({
    exitCode: 1,
    stderr: 'Name a source, or set PLAN_SOURCE.\n',
  });
});

test('a source that is no plan fails and changes nothing', async ({ database }) => {
  const source = await startPlanSource([{}]);
  await runCli(database, ['import-plan', source.url]);
  const snapshot = await readPlanSnapshot(database);
  source.body = '<html><body><h1>Please sign in</h1></body></html>';
  expect(await runCli(database, ['import-plan', source.url])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('plan.csv'),
  });
  expect(await readPlanSnapshot(database)).toEqual(snapshot);
});

test('a slow import does not overwrite a later one', async ({ database }) => {
  const source = await startPlanSource([]);
  let sendOldPlan;
  source.body = new Promise((resolve) => (sendOldPlan = resolve));
  const slowImport = runCli(database, ['import-plan', source.url]);
  await waitUntil(() => source.requests.length === 1);

  source.body = formatPlanCsv([{ room: 'new' }]);
  const laterImport = runCli(database, ['import-plan', source.url]);
  await waitForBlockedQuery(database);
  sendOldPlan(formatPlanCsv([{ room: 'old' }]));
  await Promise.all([slowImport, laterImport]);
  expect((await readPlanSnapshot(database)).substitutions).toMatchObject([{ room: 'new' }]);
});

test('show-status prints the last success, error and warnings', async ({ database }) => {
  const source = await startPlanSource([{}, { period: 'soon' }]);
  await runCli(database, ['import-plan', source.url]);
  source.status = 503;
  await runCli(database, ['import-plan', source.url]);
  const { stdout } = await runCli(database, ['show-status']);
  expect(stdout.split('\n').slice(0, 5)).toEqual([
    'plan: failing',
    expect.stringMatching(/Last success: \d{4}-/),
    expect.stringMatching(/Last error: \d{4}-.*503/),
    expect.stringMatching(/Warning: .*soon/),
    'menu: never run',
  ]);
});
