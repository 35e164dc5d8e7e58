import { screen } from '@testing-library/react-native';
import { launchSignedIn, receivePushMessage } from '../support/app-driver';
import { addEntry, changeEntry, withdrawEntry } from '../support/server';
import { pressButton } from '../support/user-actions';

let entry;

beforeEach(async () => {
  entry = addEntry({ kind: 'roomChange', room: '104' });
  await launchSignedIn();
  await pressButton(/^Math/);
});

test('an open sheet follows a change of its entry', async () => {
  changeEntry(entry, { room: '210' });

  await receivePushMessage();

  expect(screen.queryByText('104')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Not my course' })).toBeOnTheScreen();
});

test('an open sheet closes when its entry is withdrawn', async () => {
  withdrawEntry(entry);

  await receivePushMessage();

  expect(screen.queryByRole('button', { name: 'Not my course' })).not.toBeOnTheScreen();
});
