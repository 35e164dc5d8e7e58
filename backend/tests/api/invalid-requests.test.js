import fc from 'fast-check';
import { expect } from 'vitest';
import { createApiClient, signInNewUser } from '../support/api-client.js';
import { test } from '../support/fixtures.js';

const sendSignIn = (client) => client.post('/auth/login').type('json');

const INVALID_REQUESTS = [
  ['an unknown path', 404, (client) => client.get('/unknown')],
  ['a malformed path', 404, (client) => client.get('/%E0%A4%A')],
  ['an unsupported method', 405, (client) => client.delete('/me')],
  ['no body', 415, (client) => client.post('/auth/login')],
  ['an empty body', 400, (client) => sendSignIn(client).send('')],
  ['malformed JSON', 400, (client) => sendSignIn(client).send('{"username":')],
  ['a JSON null', 400, (client) => sendSignIn(client).send('null')],
  ['a JSON array', 400, (client) => sendSignIn(client).send('[]')],
  ['a form body', 415, (client) => client.post('/auth/login').send('username=a&password=b')],
  ['a multipart body', 415, (client) => client.post('/auth/login').field('username', 'a')],
  ['a malformed content type', 415, (client) => client.put('/me').type('/;=').send('{}')],
  [
    'a wrong gzip body',
    400,
    (client) => sendSignIn(client).set('Content-Encoding', 'gzip').send({}),
  ],
  ['a missing password', 400, (client) => sendSignIn(client).send({ username: 'a' })],
  ['a numeric username', 400, (client) => sendSignIn(client).send({ username: 1, password: 'b' })],
  [
    'NUL in a username',
    400,
    (client) => sendSignIn(client).send({ username: '\0', password: 'b' }),
  ],
  ['NUL in a push token', 400, (client) => client.put('/me').send({ pushToken: 'a\0' })],
  ['NUL in a class', 400, (client) => client.put('/me').send({ classIds: ['a\0'] })],
  ['a read-only field', 400, (client) => client.put('/me').send({ id: 'other' })],
  ['an unknown role', 400, (client) => client.put('/me').send({ role: 'admin' })],
  ['a one-letter teacher code', 400, (client) => client.put('/me').send({ teacherCode: 'M' })],
  ['an impossible date', 400, (client) => client.get('/substitutions?since=2027-02-30')],
  ['a date with a time', 400, (client) => client.get('/substitutions?since=2027-01-11T07:00')],
  ['an empty date', 400, (client) => client.get('/substitutions?since=')],
  ['two dates', 400, (client) => client.get('/substitutions?since=2027-01-11&since=2027-01-12')],
  ['an unknown parameter', 400, (client) => client.get('/substitutions?until=2027-01-11')],
];

test.for(INVALID_REQUESTS)('%s gets %i', async ([, status, sendRequest], { server, database }) => {
  await sendRequest(await signInNewUser(server, database)).expect(status);
});

test('an error for malformed JSON does not quote the body', async ({ server }) => {
  const { text } = await sendSignIn(createApiClient(server)).send('{"password": hunter2}');
  expect(text).not.toContain('hunter2');
});

test('no user update causes a server error', async ({ server, database }) => {
  const client = await signInNewUser(server, database);
  const text = fc.string({ unit: 'binary' });
  const value = fc.oneof(fc.jsonValue(), text, fc.array(text));
  const key = fc.constantFrom('role', 'classIds', 'teacherCode', 'quietHours', 'pushToken');
  const property = fc.asyncProperty(fc.dictionary(key, value, { maxKeys: 2 }), async (update) => {
    const { status } = await client.put('/me').send(update);
    expect([200, 400]).toContain(status);
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
