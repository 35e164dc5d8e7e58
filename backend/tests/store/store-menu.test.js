import { expect } from 'vitest';
import { listMenuDays } from '../../src/db/menu.db.js';
import { storeMenu } from '../../src/importer/store/store-menu.js';
import { test } from '../support/fixtures.js';
import { MONDAY, TUESDAY } from '../support/plans.js';

const buildDay = (date, name) => ({
  date,
  closed: false,
  dishes: [{ name, category: 'main', priceCents: 420, allergens: ['A'] }],
});

/** Stores the days and returns all stored ones. */
async function storeDays(database, days, today = MONDAY) {
  await storeMenu(database, { days }, { schoolTime: { date: today } });
  return listMenuDays(database, '2000-01-01');
}

test('an import replaces only the days that it contains', async ({ database }) => {
  await storeDays(database, [buildDay(MONDAY, 'Soup'), buildDay(TUESDAY, 'Pasta')]);
  const closedDay = { date: TUESDAY, closed: true, dishes: [] };
  expect(await storeDays(database, [closedDay])).toMatchObject([
    buildDay(MONDAY, 'Soup'),
    closedDay,
  ]);
});

test('an unchanged day keeps its updatedAt', async ({ database }) => {
  await storeDays(database, [buildDay(MONDAY, 'Soup')]);
  await database.query('UPDATE menu_days SET updated_at = $1', [new Date(0)]);
  const [{ updatedAt }] = await storeDays(database, [buildDay(MONDAY, 'Soup')]);
  expect(updatedAt).toEqual(new Date(0));
});

test('days more than 14 days old are deleted and not stored again', async ({ database }) => {
  const days = [buildDay(MONDAY, 'Soup'), buildDay(TUESDAY, 'Pasta')];
  await storeDays(database, days);
  expect(await storeDays(database, days, '2027-01-26')).toMatchObject([{ date: TUESDAY }]);
});
