import { expect } from 'vitest';
import { readPlanSnapshot } from '../../src/db/plan.db.js';
import { findSchool } from '../../src/db/school.db.js';
import { test } from '../support/fixtures.js';
import {
  buildEntry,
  buildPlan,
  MONDAY,
  storePlanAt,
  TUESDAY,
  WEDNESDAY,
} from '../support/plans.js';

/** Stores the entries and returns all stored ones. */
async function storeEntries(database, entries, planFields) {
  await storePlanAt(database, buildPlan(entries, planFields));
  return (await readPlanSnapshot(database)).substitutions;
}

/** xmin identifies the transaction that last wrote a row. */
async function getRowVersions(database) {
  const { rows } = await database.query(
    `SELECT xmin::text FROM substitutions UNION ALL SELECT xmin::text FROM plan_days
     UNION ALL SELECT xmin::text FROM plan_revision UNION ALL SELECT xmin::text FROM school`,
  );
  return rows;
}

test.for([
  { room: '202' },
  { substituteTeacher: 'KRA' },
  { kind: 'exam' },
  { note: 'Bring a calculator' },
  { kind: 'cancelled', subject: '', originalSubject: 'M', room: null },
])('a change of %o keeps the id and changes the hash', async (change, { database }) => {
  const [before] = await storeEntries(database, [buildEntry()]);
  const entries = await storeEntries(database, [buildEntry(change)]);
  expect(entries).toMatchObject([{ ...change, id: before.id, removed: false }]);
  expect(entries[0].hash).not.toBe(before.hash);
});

test('an added class keeps the id and the hash', async ({ database }) => {
  const [{ id, hash }] = await storeEntries(database, [buildEntry()]);
  const classIds = ['8b', '8c'];
  expect(await storeEntries(database, [buildEntry({ classIds })])).toMatchObject([
    { id, hash, classIds },
  ]);
});

test("another subject in the same teacher's lesson keeps the id", async ({ database }) => {
  const [{ id }] = await storeEntries(database, [buildEntry({ originalTeacher: 'MEY' })]);
  const changedEntry = buildEntry({ originalTeacher: 'MEY', subject: 'D' });
  expect(await storeEntries(database, [changedEntry])).toMatchObject([{ id, subject: 'D' }]);
});

test('parallel courses keep their own ids when both rooms change', async ({ database }) => {
  const buildCourses = (room) => ['F', 'L'].map((subject) => buildEntry({ subject, room }));
  const before = await storeEntries(database, buildCourses('101'));
  const after = await storeEntries(database, buildCourses('202').reverse());
  expect(after).toMatchObject(before.map(({ id, subject }) => ({ id, subject })));
});

test('cancellations of different original subjects have different hashes', async ({ database }) => {
  const [french, latin] = await storeEntries(
    database,
    ['F', 'L'].map((originalSubject) => buildEntry({ subject: '', originalSubject })),
  );
  expect(french.hash).not.toBe(latin.hash);
});

test('an entry that returns gets its id back', async ({ database }) => {
  const [{ id }] = await storeEntries(database, [buildEntry()]);
  await storeEntries(database, [], { publishedDates: [TUESDAY] });
  expect(await storeEntries(database, [buildEntry()])).toMatchObject([{ id, removed: false }]);
});

test('dates that the source omits or has not published stay as they are', async ({ database }) => {
  const before = await storeEntries(database, [buildEntry({ date: MONDAY }), buildEntry()]);
  const planFields = { publishedDates: [WEDNESDAY], unpublishedDates: [TUESDAY] };
  expect(await storeEntries(database, [], planFields)).toEqual(before);
});

test('an import with no change rewrites no row', async ({ database }) => {
  const plan = buildPlan([buildEntry()], {
    announcements: [{ date: TUESDAY, text: 'Sports day' }],
    weekParity: { referenceMonday: MONDAY, referenceParity: 'B' },
  });
  await storePlanAt(database, plan);
  const rowVersions = await getRowVersions(database);
  await storePlanAt(database, plan);
  expect(await getRowVersions(database)).toEqual(rowVersions);
});

test('dates more than 14 days old are deleted and not stored again', async ({ database }) => {
  const plan = buildPlan([buildEntry({ date: MONDAY }), buildEntry({ date: TUESDAY })]);
  await storePlanAt(database, plan);
  await storePlanAt(database, plan, { date: '2027-01-26' });
  expect(await readPlanSnapshot(database)).toMatchObject({
    days: [{ date: TUESDAY }],
    substitutions: [{ date: TUESDAY }],
  });
});

test("the plan's week parity replaces the school's", async ({ database }) => {
  const weekParity = { referenceMonday: '2027-01-18', referenceParity: 'A' };
  await storeEntries(database, [buildEntry()], { weekParity });
  expect((await findSchool(database)).weekParity).toEqual(weekParity);
});
