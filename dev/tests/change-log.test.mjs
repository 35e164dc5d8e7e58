import assert from 'node:assert/strict';
import { test } from 'node:test';
import express from 'express';
import { CHANGES_PATH, createChangeLog } from '../sample-school/change-log.js';
import { FRIDAY, SUNDAY, TUESDAY, serveApp } from './helpers.mjs';

test('a change is dated on the next school day after today', () => {
  const dates = [TUESDAY, FRIDAY, SUNDAY].map(
    (now) => createChangeLog({ getNow: () => now }).publishChange().date,
  );
  assert.deepEqual(dates, ['2027-01-13', '2027-01-18', '2027-01-18']);
});

test('no change repeats, also after a withdrawal', () => {
  const { publishChange, withdrawChange } = createChangeLog({ getNow: () => TUESDAY });
  const changes = Array.from({ length: 20 }, () => {
    publishChange();
    return JSON.stringify(withdrawChange());
  });
  assert.equal(new Set(changes).size, 20);
});

test('DELETE withdraws the last change, and gives 409 when none is left', async (context) => {
  const { router } = createChangeLog({ getNow: () => TUESDAY });
  const url = (await serveApp(context, express().use(router))) + CHANGES_PATH;
  const change = await (await fetch(url, { method: 'POST' })).json();
  assert.deepEqual(await (await fetch(url, { method: 'DELETE' })).json(), change);
  assert.equal((await fetch(url, { method: 'DELETE' })).status, 409);
});
