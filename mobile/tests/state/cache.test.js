import { setClock } from '../support/clock';
import { createLesson } from '../support/fixtures';
import { replaceResponses } from '../support/network';
import { phone, restoreAccount, setUpApp } from '../support/phone';
import { addEntry, server } from '../support/server';

const getData = (resource) => resource.cache.getState().data;

describe.each([
  ['truncated JSON', '{"state":{"data":'],
  ['the wrong shape', '{"state":{"data":{"etag":"x"},"fetchedAt":1},"version":1}'],
])('a cache with %s', (_, storedText) => {
  test('is refetched and leaves the timetable untouched', async () => {
    addEntry();
    await setUpApp({ lessons: [createLesson()] });
    const { items, findKey } = phone.storage;
    const storedTimetable = items.get(findKey('timetable'));
    for (const name of ['plan', 'menu', 'classes', 'week-parity', 'school', 'alerts']) {
      items.set(findKey(name), storedText);
    }

    const account = await restoreAccount();
    expect(getData(account.plan)).toBeNull();
    await account.refreshAll();

    expect(getData(account.plan).substitutions).toHaveLength(1);
    expect(getData(account.menu)).toHaveLength(10);
    expect(items.get(findKey('timetable'))).toBe(storedTimetable);
  });
});

test.each(['plan', 'menu'])('the %s is cached for 14 days', async (name) => {
  await setUpApp();

  setClock('2027-01-25', '06:59');
  expect(getData((await restoreAccount())[name])).not.toBeNull();

  setClock('2027-01-25', '07:01');
  expect(getData((await restoreAccount())[name])).toBeNull();
});

test('a cache that cannot be written does not fail the fetch', async () => {
  const { account } = await setUpApp();
  phone.storage.setItem.mockRejectedValue(new Error('Disk full.'));
  addEntry();

  expect(await account.checkPlan()).toBe(true);
  expect(getData(account.plan).substitutions).toHaveLength(1);
});

test('a 304 keeps the entries and updates the import time', async () => {
  addEntry();
  const { account } = await setUpApp();
  const { substitutions } = getData(account.plan);
  server.state.planImportedAt = '2027-01-10T05:00:00.000Z';

  await account.checkPlan();

  expect(getData(account.plan).substitutions).toBe(substitutions);
  expect(getData(account.plan).importedAt).toBe('2027-01-10T05:00:00.000Z');
});

test('a 304 without a cached plan is a failure', async () => {
  replaceResponses('/substitutions', { status: 304 });

  const { account } = await setUpApp();

  expect(getData(account.plan)).toBeNull();
});

test('an entry of an unknown kind is kept as "other"', async () => {
  const substitutions = [addEntry({ kind: 'fieldTrip' })];
  replaceResponses('/substitutions', {
    status: 200,
    body: { ...server.state.plan, substitutions },
  });

  const { account } = await setUpApp();

  expect(getData(account.plan).substitutions).toMatchObject([{ kind: 'other' }]);
});
