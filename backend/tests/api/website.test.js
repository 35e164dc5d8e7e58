import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import supertest from 'supertest';
import { expect } from 'vitest';
import { test as baseTest } from '../support/fixtures.js';

const INDEX_PAGE = '<!doctype html><title>Freistunde</title>';
const SCRIPT_PATH = '/_expo/static/js/web/entry-0123abcd.js';
const ASSET_PATH = '/assets/__node_modules/.store/icons/font.0123abcd.ttf';
const FILES = {
  '/index.html': INDEX_PAGE,
  '/sw.js': 'self.skipWaiting()',
  '/manifest.webmanifest': '{}',
  [SCRIPT_PATH]: 'start()',
  [ASSET_PATH]: 'font',
};

const test = baseTest.extend({
  websiteDirectory: async ({ writeTemporaryFile }, use) => {
    for (const [urlPath, content] of Object.entries(FILES)) {
      await writeTemporaryFile(`dist${urlPath}`, content);
      await writeTemporaryFile(`dist${urlPath}.br`, brotliCompressSync(content));
      await writeTemporaryFile(`dist${urlPath}.gz`, gzipSync(content));
    }
    await use(path.join(path.dirname(await writeTemporaryFile('outside.txt', 'secret')), 'dist'));
  },
  website: async ({ startServer, websiteDirectory }, use) => {
    const server = await startServer({ WEBSITE_DIRECTORY: websiteDirectory });
    await use({ get: (urlPath) => supertest(server.url).get(urlPath), url: server.url });
  },
});

test.for(['/', '/menu', '/substitutions?date=2027-01-12', '/settings/about/'])(
  '%s gets the index page',
  async (urlPath, { website }) => {
    await website.get(urlPath).expect('Content-Type', /html/).expect(200, INDEX_PAGE);
  },
);

test.for(['/', '/menu', '/index.html', '/sw.js', '/manifest.webmanifest'])(
  '%s must be revalidated',
  async (urlPath, { website }) => {
    await website.get(urlPath).expect(200).expect('Cache-Control', 'no-cache');
  },
);

test.for([SCRIPT_PATH, ASSET_PATH])('%s is immutable', async (urlPath, { website }) => {
  await website
    .get(urlPath)
    .expect(200)
    .expect('Cache-Control', /max-age=31536000, immutable/);
});

test.for([
  ['gzip, deflate, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', undefined],
])('Accept-Encoding "%s" gets %s', async ([acceptEncoding, expected], { website }) => {
  const { headers } = await website.get(SCRIPT_PATH).set('Accept-Encoding', acceptEncoding);
  expect(headers['content-encoding']).toBe(expected);
  expect(headers['content-type']).toContain('javascript');
});

test.for([
  ['/_expo/static/js/web/entry-outdated.js', 404],
  ['/assets/missing', 404],
  ['/api/missing', 404],
  ['/..%2Foutside.txt', 404],
  ['/%E0%A4%A', 400],
])('%s gets an uncached error %i', async ([urlPath, status], { website }) => {
  const { body } = await website.get(urlPath).expect(status).expect('Cache-Control', 'no-store');
  expect(Object.keys(body)).toEqual(['code', 'message']);
});

test('a POST does not get the index page', async ({ website }) => {
  await supertest(website.url).post('/menu').expect(404);
});

test('the policy allows only own scripts and works over plain HTTP', async ({ website }) => {
  const directives = (await website.get('/')).headers['content-security-policy'].split(';');
  expect(directives).toEqual(expect.arrayContaining(["script-src 'self'", "connect-src 'self'"]));
  expect(directives).not.toContain('upgrade-insecure-requests');
});

test('the policy allows the origin of SENTRY_DSN', async ({ startServer }) => {
  const server = await startServer({ SENTRY_DSN: 'https://key@sentry.example/42' });
  await supertest(server.url)
    .get('/')
    .expect('Content-Security-Policy', /connect-src 'self' https:\/\/sentry\.example;/);
});

test('without a website, only the API is served', async ({ startServer, websiteDirectory }) => {
  const server = await startServer({ WEBSITE_DIRECTORY: path.join(websiteDirectory, 'missing') });
  await supertest(server.url).get('/').expect(404);
  await supertest(server.url).get('/api/health').expect(200);
});
