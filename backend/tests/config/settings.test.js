import { expect, test } from 'vitest';
import { parseSettings } from '../../src/config/settings.js';

const DATABASE_URL = 'postgres://localhost/freistunde';

test('by default nothing is imported, trusted or shared', () => {
  expect(parseSettings({ DATABASE_URL, PORT: '' })).toMatchObject({
    port: 3000,
    importIntervalSeconds: 60,
    sources: { plan: [], menu: [] },
    trustedProxies: [],
    corsOrigins: [],
  });
});

test('sources are separated by spaces', () => {
  const settings = parseSettings({ DATABASE_URL, PLAN_SOURCE: ' today.htm  tomorrow.htm ' });
  expect(settings.sources.plan).toEqual(['today.htm', 'tomorrow.htm']);
});

test.for([
  ['DATABASE_URL', ''],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['IMPORT_INTERVAL_SECONDS', '0'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '1'],
  ['CORS_ORIGINS', '*'],
  ['CORS_ORIGINS', 'http://localhost:8081/'],
  ['SENTRY_DSN', 'key'],
  ['LOG_LEVEL', 'loud'],
])('%s="%s" is refused by name', ([name, value]) => {
  expect(() => parseSettings({ DATABASE_URL, [name]: value })).toThrow(`${name} must`);
});

test('an error does not repeat the value', () => {
  expect(() => parseSettings({ DATABASE_URL: 'mysql://school:hunter2@localhost' })).toThrow(
    new Error('Invalid settings: DATABASE_URL must start with postgres://.'),
  );
});
