import supertest from 'supertest';
import { expect } from 'vitest';
import { createApiClient } from '../support/api-client.js';
import { test } from '../support/fixtures.js';

const ORIGIN = 'http://localhost:8081';

const getHeaders = async (server, origin) =>
  (await createApiClient(server).get('/me').set('Origin', origin)).headers;

test('no origin is allowed by default', async ({ server }) => {
  expect(await getHeaders(server, ORIGIN)).not.toHaveProperty('access-control-allow-origin');
});

test('an origin outside CORS_ORIGINS is not allowed', async ({ startServer }) => {
  const headers = await getHeaders(await startServer({ CORS_ORIGINS: ORIGIN }), 'http://localhost');
  expect(headers).not.toHaveProperty('access-control-allow-origin');
});

test("a listed origin may read the API's headers, also of errors", async ({ startServer }) => {
  const server = await startServer({ CORS_ORIGINS: `http://localhost:1 ${ORIGIN}` });
  expect(await getHeaders(server, ORIGIN)).toMatchObject({
    'access-control-allow-origin': ORIGIN,
    'access-control-expose-headers': 'ETag,Plan-Imported-At,Retry-After',
  });
});

test('a preflight needs no session', async ({ startServer }) => {
  const server = await startServer({ CORS_ORIGINS: ORIGIN });
  await supertest(server.url)
    .options('/api/substitutions')
    .set({ Origin: ORIGIN, 'Access-Control-Request-Headers': 'authorization,if-none-match' })
    .expect(204)
    .expect('Access-Control-Allow-Headers', 'authorization,if-none-match');
});
