import { expect } from 'vitest';
import { recordImportFailure, recordImportSuccess } from '../../src/db/imports.db.js';
import { createApiClient, signInNewUser } from '../support/api-client.js';
import { SCHOOL } from '../support/database.js';
import { test } from '../support/fixtures.js';

test("GET /classes keeps the school's order", async ({ server, database }) => {
  const { body } = await (await signInNewUser(server, database)).get('/classes').expect(200);
  expect(body.map(({ id }) => id)).toEqual(SCHOOL.classes);
  expect(body[1]).toEqual({ id: '8b', label: '8b', sortOrder: 1 });
});

test('GET /config/parity returns the reference week', async ({ server, database }) => {
  const client = await signInNewUser(server, database);
  await client.get('/config/parity').expect(200, SCHOOL.weekParity);
});

test('GET /config/school is public', async ({ server }) => {
  await createApiClient(server).get('/config/school').expect(200, {
    name: SCHOOL.name,
    periods: SCHOOL.periods,
    holidays: [],
    subjects: [],
    allergens: {},
    legalNoticeUrl: null,
    privacyPolicyUrl: null,
  });
});

test('a school that is not configured gets 503 with the remedy', async ({ server, database }) => {
  await database.query('DELETE FROM school');
  const { body } = await createApiClient(server).get('/config/school').expect(503);
  expect(body.message).toContain('configure-school');
});

test('GET /health reports the age and state of each import', async ({ server, database }) => {
  await recordImportSuccess(database, 'plan', []);
  await database.query(`UPDATE imports SET succeeded_at = succeeded_at - interval '1 hour'`);
  await recordImportFailure(database, 'plan', 'Not found');
  const { body } = await createApiClient(server).get('/health').expect(200);
  expect(body.imports.plan.ageSeconds).toBeGreaterThanOrEqual(3600);
  expect(body.imports.plan.isFailing).toBe(true);
  expect(body.imports.menu).toEqual({ ageSeconds: null, isFailing: false });
});

test('HEAD /health answers a connectivity probe', async ({ server }) => {
  await createApiClient(server).head('/health').expect(200);
});
