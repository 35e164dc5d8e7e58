import { screen } from '@testing-library/react-native';
import { goOffline, launchApp } from '../support/app-driver';
import { MONDAY, NEXT_MONDAY, SATURDAY, setClock } from '../support/clock';
import { setUpApp } from '../support/phone';
import { server } from '../support/server';
import { openTab, pressButton, pressControl } from '../support/user-actions';

function createMenuDay(date, dishFields) {
  const dish = { name: 'Soup', category: 'main', priceCents: 420, allergens: [], ...dishFields };
  return { date, closed: false, dishes: [dish], updatedAt: new Date().toISOString() };
}

/** Loads `days` and opens Menu after a restart without a connection. */
async function openCachedMenu(days) {
  server.state.menu = days;
  await setUpApp();
  await goOffline();
  await launchApp();
  await openTab('Menu');
}

test('a dish shows its category, price and allergen codes', async () => {
  await openCachedMenu([createMenuDay(MONDAY, { category: 'vegetarian', allergens: ['A', 'G'] })]);

  for (const text of ['Soup', 'Vegetarian', '€4.20', 'A', 'G']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('"Next week" shows the dishes of that week only', async () => {
  await openCachedMenu([createMenuDay(MONDAY), createMenuDay(NEXT_MONDAY, { name: 'Pizza' })]);
  expect(screen.queryByText('Pizza')).not.toBeOnTheScreen();

  await pressControl('radio', 'Next week');

  expect(screen.getByText('Pizza')).toBeOnTheScreen();
  expect(screen.queryByText('Soup')).not.toBeOnTheScreen();
});

test('at the weekend, Menu opens on next week', async () => {
  setClock(SATURDAY);

  await openCachedMenu([createMenuDay(NEXT_MONDAY)]);

  expect(screen.getByRole('radio', { name: 'Next week' })).toBeChecked();
});

test('a closed day says so', async () => {
  await openCachedMenu([{ ...createMenuDay(MONDAY), closed: true, dishes: [] }]);

  expect(screen.getByText('The cafeteria is closed.')).toBeOnTheScreen();
});

test('an empty menu says that none is published', async () => {
  await openCachedMenu([]);

  expect(screen.getByText('No menu published yet.')).toBeOnTheScreen();
});

test('scenario 23: known allergen codes are named and an unknown one is kept, offline', async () => {
  await openCachedMenu([createMenuDay(MONDAY, { allergens: ['A', 'N', 'X'] })]);

  await pressButton(/Allergens: Gluten, Sesame, X$/);

  for (const text of ['Gluten', 'Sesame', 'As written by the cafeteria']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('scenario 23: a dish without codes is not called allergen-free', async () => {
  await openCachedMenu([createMenuDay(MONDAY)]);

  await pressButton(/^Soup/);

  expect(screen.getByText(/It may still contain some/)).toBeOnTheScreen();
});
