import { screen } from '@testing-library/react-native';
import * as menuDomain from '../../src/domain/menu';
import { launchApp, launchSignedIn } from '../support/app-driver';
import { phone, setUpApp } from '../support/phone';
import { getScreenTitle, openTab, pressButton } from '../support/user-actions';

test('a crash is reported and shows a screen whose retry button restores the app', async () => {
  await launchSignedIn();
  const error = new Error('Render failure.');
  const getMenuWeek = jest.spyOn(menuDomain, 'getMenuWeek').mockImplementation(() => {
    throw error;
  });
  // React logs each error that a boundary catches.
  console.error.mockImplementationOnce(() => {});

  await openTab('Menu');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(phone.crashReports.reportCrash.mock.calls).toEqual([[error]]);

  getMenuWeek.mockRestore();
  await pressButton('Try again');
  expect(screen.getAllByRole('tab')).toHaveLength(5);
});

test('an unknown link shows a way back', async () => {
  await setUpApp();
  await launchApp({ url: 'freistunde://no-such-page' });
  expect(screen.getByText('This page does not exist')).toBeOnTheScreen();

  await pressButton('Back to Freistunde');

  expect(getScreenTitle()).toBe('Substitutions');
});

test("a link to an account's screen leads to Sign-in when signed out", async () => {
  await launchApp({ url: 'freistunde://timetable' });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
