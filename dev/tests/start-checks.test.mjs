import assert from 'node:assert/strict';
import { test } from 'node:test';
import express from 'express';
import { getLanHost } from '../scripts/addresses.mjs';
import { checkPorts } from '../scripts/check-ports.mjs';
import { describeDatabaseError, ensureDatabase } from '../scripts/ensure-database.mjs';
import { serveApp } from './helpers.mjs';

const loopback = { lo: [{ family: 'IPv4', address: '127.0.0.1', internal: true }] };
const connection = { host: 'localhost', port: 5432, user: 'ada', database: 'freistunde_dev' };

test('the LAN host is the IPv4 address of a physical interface', () => {
  const interfaces = {
    ...loopback,
    docker0: [{ family: 'IPv4', address: '172.17.0.1', internal: false }],
    wlan0: [
      { family: 'IPv6', address: 'fe80::1', internal: false },
      { family: 'IPv4', address: '192.168.1.20', internal: false },
    ],
  };
  assert.equal(getLanHost(interfaces), '192.168.1.20');
});

test('the LAN host is localhost without a network', () => {
  assert.equal(getLanHost(loopback), 'localhost');
});

test('a port in use is named', async (context) => {
  const { port } = new URL(await serveApp(context, express()));
  await assert.rejects(checkPorts([Number(port)]), new RegExp(`Port ${port} is in use`));
});

test('a DATABASE_URL of another form is refused', async () => {
  await assert.rejects(ensureDatabase('localhost:5432/freistunde'), /not a PostgreSQL URL/);
});

for (const [code, expectedMessage] of [
  ['ECONNREFUSED', /does not answer at localhost:5432: start it/],
  ['28P01', /refused the password of "ada"/],
  ['28000', /refused the role "ada"/],
  ['42501', /may not create or open the database "freistunde_dev"/],
]) {
  test(`the database error ${code} is explained`, () => {
    const error = Object.assign(new Error('Connection failed.'), { code });
    assert.match(describeDatabaseError(error, connection), expectedMessage);
  });
}
