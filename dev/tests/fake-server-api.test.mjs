import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SUNDAY, TEST_LOGIN, TUESDAY, startFakeServer } from './helpers.mjs';

const JSON_PATHS = [
  '/me',
  '/classes',
  '/config/parity',
  '/config/school',
  '/substitutions',
  '/menu',
  '/health',
];

for (const [dayName, now] of Object.entries({ weekday: TUESDAY, weekend: SUNDAY })) {
  test(`every response is valid against openapi.yaml on a ${dayName}`, async (context) => {
    const { sendRequest } = await startFakeServer(context, now);
    for (const path of JSON_PATHS) {
      const response = await sendRequest(path);
      assert.equal(response.status, 200, `${path}: ${await response.text()}`);
    }
  });
}

test('state that violates openapi.yaml gives a 500', async (context) => {
  context.mock.method(console, 'error', () => {});
  const { state, sendRequest } = await startFakeServer(context);
  state.plan.substitutions[0].kind = 'postponed';
  assert.equal((await sendRequest('/substitutions')).status, 500);
});

test('a request that violates openapi.yaml gives a 400 with code and message', async (context) => {
  const { updateUser } = await startFakeServer(context);
  const response = await updateUser({ teacherCode: 'm' });
  const { code, message } = await response.json();
  assert.deepEqual([response.status, code], [400, 'bad_request']);
  assert.match(message, /teacherCode/);
});

test('only the fixed user can sign in', async (context) => {
  const { signIn } = await startFakeServer(context);
  assert.equal((await signIn({ ...TEST_LOGIN, username: ' L.Sommer ' })).status, 200);
  assert.equal((await signIn({ ...TEST_LOGIN, username: 'a.meyer' })).status, 401);
  assert.equal((await signIn({ ...TEST_LOGIN, password: 'wrong' })).status, 401);
});

test('the token is invalid after sign-out', async (context) => {
  const { sendRequest } = await startFakeServer(context);
  assert.equal((await sendRequest('/auth/logout', { method: 'POST' })).status, 204);
  assert.equal((await sendRequest('/substitutions')).status, 401);
});

test('PUT /me changes only the given fields', async (context) => {
  const { getJson, updateUser } = await startFakeServer(context);
  const previousUser = await getJson('/me');
  await updateUser({ classIds: ['8b'] });
  assert.deepEqual(await getJson('/me'), { ...previousUser, classIds: ['8b'] });
});

test('PUT /me refuses an unknown class and a second class for a student', async (context) => {
  const { updateUser } = await startFakeServer(context);
  assert.equal((await updateUser({ classIds: ['13z'] })).status, 400);
  assert.equal((await updateUser({ classIds: ['8a', '8b'] })).status, 400);
});

test('two fake servers share no state', async (context) => {
  await (await startFakeServer(context)).updateUser({ classIds: ['8b'] });
  const { getJson } = await startFakeServer(context);
  assert.deepEqual((await getJson('/me')).classIds, []);
});

test('the plan gives 304 until it changes', async (context) => {
  const { sendRequest, publishChange } = await startFakeServer(context);
  const headers = { 'If-None-Match': (await sendRequest('/substitutions')).headers.get('ETag') };
  assert.equal((await sendRequest('/substitutions', { headers })).status, 304);
  publishChange();
  assert.equal((await sendRequest('/substitutions', { headers })).status, 200);
});

test('Plan-Imported-At is the current time unless the state sets it', async (context) => {
  const { state, sendRequest } = await startFakeServer(context);
  const getImportTime = async () =>
    (await sendRequest('/substitutions')).headers.get('Plan-Imported-At');
  assert.equal(await getImportTime(), TUESDAY.toISOString());
  state.planImportedAt = '2027-01-11T05:00:00.000Z';
  assert.equal(await getImportTime(), state.planImportedAt);
});

test('a page of another origin may read the custom headers', async (context) => {
  const { sendRequest } = await startFakeServer(context);
  const { headers } = await sendRequest('/substitutions');
  assert.equal(headers.get('Access-Control-Allow-Origin'), '*');
  assert.equal(headers.get('Access-Control-Expose-Headers'), 'ETag,Plan-Imported-At,Retry-After');
});

test('since omits earlier dates', async (context) => {
  const { getJson } = await startFakeServer(context);
  const plan = await getJson('/substitutions?since=2027-01-15');
  const dates = [...plan.substitutions, ...plan.announcements].map(({ date }) => date);
  assert.deepEqual(new Set([...dates, ...plan.publishedDates]), new Set(['2027-01-15']));
});
