import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createState } from '../fake-server/create-state.js';
import { FRIDAY, SUNDAY, TUESDAY } from './helpers.mjs';

test('the plan covers four school days from today and skips the weekend', () => {
  const expectedDates = ['2027-01-15', '2027-01-18', '2027-01-19', '2027-01-20'];
  assert.deepEqual(createState(FRIDAY).plan.publishedDates, expectedDates);
});

test('at a weekend the plan begins on Monday', () => {
  assert.equal(createState(SUNDAY).plan.publishedDates[0], '2027-01-18');
});

test('one published day has no entries', () => {
  const { publishedDates, substitutions } = createState(TUESDAY).plan;
  const emptyDates = publishedDates.filter(
    (date) => !substitutions.some((entry) => entry.date === date),
  );
  assert.deepEqual(emptyDates, ['2027-01-14']);
});

test('weekday names in notes follow the date', () => {
  const getShiftNote = (now) =>
    createState(now).plan.substitutions.find(({ kind }) => kind === 'shifted').note;
  assert.equal(getShiftNote(TUESDAY), 'Moved from Friday, period 2');
  assert.equal(getShiftNote(FRIDAY), 'Moved from Wednesday, period 2');
});

test('the menu covers this week and the next, with one closed day', () => {
  const { menu } = createState(SUNDAY);
  assert.deepEqual([menu[0].date, menu.length], ['2027-01-11', 10]);
  assert.deepEqual(
    menu.filter(({ closed }) => closed).map(({ date }) => date),
    ['2027-01-22'],
  );
});

test('the menu has an allergen code that the legend lacks', () => {
  const { menu, school } = createState(TUESDAY);
  const codes = menu.flatMap(({ dishes }) => dishes).flatMap(({ allergens }) => allergens);
  assert.deepEqual(new Set(codes.filter((code) => !school.allergens[code])), new Set(['X']));
});

test('the holiday is three weeks ahead', () => {
  const [{ startDate, endDate }] = createState(TUESDAY).school.holidays;
  assert.deepEqual([startDate, endDate], ['2027-02-01', '2027-02-05']);
});
