import { expect, onTestFinished, vi } from 'vitest';
import { recordImportSuccess } from '../../src/db/imports.db.js';
import { upsertMenuDays } from '../../src/db/menu.db.js';
import { signInNewUser } from '../support/api-client.js';
import { test as baseTest } from '../support/fixtures.js';
import {
  buildEntry,
  buildPlan,
  MONDAY,
  storePlanAt,
  TUESDAY,
  WEDNESDAY,
} from '../support/plans.js';

const PLAN_PATH = `/substitutions?since=${MONDAY}`;

const test = baseTest.extend({
  client: async ({ server, database }, use) => use(await signInNewUser(server, database)),
});

function setSystemTime(instant) {
  vi.setSystemTime(instant);
  onTestFinished(() => vi.useRealTimers());
}

test('the plan is empty before the first import', async ({ client }) => {
  const { headers } = await client
    .get(PLAN_PATH)
    .expect(200, { substitutions: [], announcements: [], publishedDates: [] });
  expect(headers).not.toHaveProperty('plan-imported-at');
});

test('the plan holds every imported field', async ({ client, database }) => {
  const entry = buildEntry({
    periodFrom: 0,
    periodTo: 12,
    isBreakSupervision: true,
    classIds: ['8b', '8c'],
    originalSubject: 'Bio',
    originalTeacher: 'MEY, MÜL',
    substituteTeacher: 'KRA',
    originalRoom: '202',
    note: 'Bring "Faust", p. {3}',
  });
  await storePlanAt(database, buildPlan([entry]));
  const { body } = await client.get(PLAN_PATH).expect(200);
  expect(body.substitutions).toMatchObject([{ ...entry, removed: false }]);
});

test('since applies to entries, announcements and published dates', async ({
  client,
  database,
}) => {
  const plan = buildPlan([buildEntry({ date: MONDAY }), buildEntry({ date: TUESDAY })], {
    publishedDates: [MONDAY, TUESDAY, WEDNESDAY],
    announcements: [MONDAY, WEDNESDAY].map((date) => ({ date, text: 'Sports day' })),
  });
  await storePlanAt(database, plan);
  await client.get(PLAN_PATH).expect(200);
  const { body } = await client.get(`/substitutions?since=${TUESDAY}`).expect(200);
  expect(body).toMatchObject({
    substitutions: [{ date: TUESDAY }],
    announcements: [{ date: WEDNESDAY, text: 'Sports day' }],
    publishedDates: [TUESDAY, WEDNESDAY],
  });
});

test("since defaults to today in the school's time zone", async ({ client, database }) => {
  await storePlanAt(database, buildPlan([], { publishedDates: [MONDAY, TUESDAY] }));
  setSystemTime(`${MONDAY}T23:30:00Z`);
  expect((await client.get('/substitutions')).body.publishedDates).toEqual([TUESDAY]);
});

test('removed entries are included', async ({ client, database }) => {
  await storePlanAt(database, buildPlan([buildEntry()]));
  await storePlanAt(database, buildPlan([], { publishedDates: [TUESDAY] }));
  expect((await client.get(PLAN_PATH)).body.substitutions).toMatchObject([{ removed: true }]);
});

test('a matching ETag gets 304 with the latest import time', async ({ client, database }) => {
  const { headers } = await client.get(PLAN_PATH);
  await recordImportSuccess(database, 'plan', []);
  const response = await client.get(PLAN_PATH).set('If-None-Match', headers.etag).expect(304);
  const { rows } = await database.query(`SELECT succeeded_at FROM imports WHERE name = 'plan'`);
  expect(response.headers['plan-imported-at']).toBe(rows[0].succeeded_at.toISOString());
});

test("a browser's conditional request, with no-cache, gets 304", async ({ client }) => {
  const { headers } = await client.get(PLAN_PATH);
  const conditionalHeaders = { 'If-None-Match': headers.etag, 'Cache-Control': 'no-cache' };
  await client.get(PLAN_PATH).set(conditionalHeaders).expect(304);
});

test('a changed announcement changes the ETag', async ({ client, database }) => {
  await storePlanAt(database, buildPlan([buildEntry()]));
  const { headers } = await client.get(PLAN_PATH);
  const announcements = [{ date: TUESDAY, text: 'Lessons end after period 4' }];
  await storePlanAt(database, buildPlan([buildEntry()], { announcements }));
  const { body } = await client.get(PLAN_PATH).set('If-None-Match', headers.etag).expect(200);
  expect(body.announcements).toEqual(announcements);
});

test.for([
  ['gzip, deflate, br', 'br'],
  ['gzip', 'gzip'],
  ['br;q=0, gzip', 'gzip'],
  ['identity', undefined],
])('Accept-Encoding "%s" gets %s', async ([acceptEncoding, expected], { client, database }) => {
  await storePlanAt(database, buildPlan([buildEntry()]));
  const { headers, body } = await client.get(PLAN_PATH).set('Accept-Encoding', acceptEncoding);
  expect(headers['content-encoding']).toBe(expected);
  expect(body.substitutions).toHaveLength(1);
});

test('a browser may not store the plan', async ({ client }) => {
  await client.get(PLAN_PATH).expect('Cache-Control', 'no-store');
});

test("the menu starts on Monday of the school's current week", async ({ client, database }) => {
  const dishes = [{ name: 'Soup', category: 'main', priceCents: 420, allergens: ['A'] }];
  const days = ['2027-01-19', '2027-01-18', '2027-01-15'].map((date) => ({
    date,
    closed: false,
    dishes,
  }));
  await upsertMenuDays(database, days);
  setSystemTime('2027-01-17T23:30:00Z');
  expect((await client.get('/menu').expect(200)).body).toMatchObject([days[1], days[0]]);
});
