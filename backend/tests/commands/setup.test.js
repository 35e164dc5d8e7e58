import { expect, onTestFinished } from 'vitest';
import { findSchool } from '../../src/db/school.db.js';
import { createEmptyDatabase, SCHOOL, SCHOOL_FILE_CONTENT } from '../support/database.js';
import { test } from '../support/fixtures.js';
import { runCli, runScript } from '../support/processes.js';

async function createTestDatabase() {
  const database = await createEmptyDatabase();
  onTestFinished(database.drop);
  return database;
}

test('parallel migrations create the tables once', async () => {
  const database = await createTestDatabase();
  const results = await Promise.all([runCli(database, ['migrate']), runCli(database, ['migrate'])]);
  expect(results.map(({ stdout }) => stdout).sort()).toEqual([
    expect.stringContaining('Applied'),
    'The database is up to date.\n',
  ]);
});

test('a migrated database has no account and no school', async () => {
  const database = await createTestDatabase();
  await runCli(database, ['migrate']);
  const { rowCount } = await database.query('SELECT FROM users UNION ALL SELECT FROM school');
  expect(rowCount).toBe(0);
});

test('the server does not start before the migration', async () => {
  const environment = { DATABASE_URL: (await createTestDatabase()).url };
  expect(await runScript('server.js', [], { environment })).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('npm run migrate'),
  });
});

test('the server does not start with an invalid setting', async ({ database }) => {
  const environment = { DATABASE_URL: database.url, PORT: 'http' };
  expect(await runScript('server.js', [], { environment })).toMatchObject({
    exitCode: 1,
    stderr: 'Invalid settings: PORT must be an integer from 0 to 65535.\n',
  });
});

test('configure-school replaces all settings', async ({ database, writeTemporaryFile }) => {
  const school = {
    name: 'Other School',
    timeZone: 'Europe/Vienna',
    classes: ['1a', '1b'],
    weekParity: { referenceMonday: '2027-09-06', referenceParity: 'B' },
    periods: [{ period: 0, startTime: '07:00', endTime: '07:45' }],
    holidays: [{ name: 'Winter break', startDate: '2027-02-08', endDate: '2027-02-12' }],
    subjects: [{ id: 'math', name: 'Math', short: 'M', aliases: ['Ma'] }],
    allergens: { A: 'Gluten' },
    legalNoticeUrl: 'https://school.example/impressum',
    privacyPolicyUrl: 'https://school.example/datenschutz',
  };
  const filePath = await writeTemporaryFile('school.json', JSON.stringify(school));
  expect((await runCli(database, ['configure-school', filePath])).exitCode).toBe(0);
  expect(await findSchool(database)).toEqual(school);
});

test('an invalid school file changes nothing', async ({ database, writeTemporaryFile }) => {
  const content = JSON.stringify({ ...SCHOOL_FILE_CONTENT, name: 'Other', classes: [] });
  const filePath = await writeTemporaryFile('school.json', content);
  expect(await runCli(database, ['configure-school', filePath])).toMatchObject({
    exitCode: 1,
    stderr: `${filePath} is invalid:\n  classes = []: must list at least one class\n`,
  });
  expect(await findSchool(database)).toEqual(SCHOOL);
});
