import { screen } from '@testing-library/react-native';
import { launchSignedIn, receivePushMessage, restartApp } from '../support/app-driver';
import { MONDAY } from '../support/clock';
import { createLesson } from '../support/fixtures';
import { getShownAlerts } from '../support/phone';
import { addEntry } from '../support/server';
import { getRowLabels, openTab, pressButton } from '../support/user-actions';

const FRENCH_FIELDS = { subject: 'F', originalTeacher: 'DUP' };
const FRENCH_ROWS = [expect.stringMatching(/^French, period 3/)];

beforeEach(async () => {
  addEntry(FRENCH_FIELDS);
  await launchSignedIn({ lessons: [createLesson({ weekday: 1, subjectId: 'latin' })] });
  await pressButton(/^French/);
  await pressButton('Not my course');
});

test('scenario 26: a hidden course has no row, badge or alert, and Latin stays regular', async () => {
  await openTab('Agenda');

  addEntry({ ...FRENCH_FIELDS, date: MONDAY });
  await receivePushMessage();

  expect(getShownAlerts()).toEqual([]);
  expect(getRowLabels()).toEqual(['Latin, period 3']);
  expect(screen.queryByRole('tab', { name: /new/ })).not.toBeOnTheScreen();
  await openTab('Substitutions');
  expect(getRowLabels()).toEqual([]);
});

test('scenario 27: an assembly without a subject is shown and alerted, and cannot be hidden', async () => {
  await openTab('Settings');

  addEntry({ ...FRENCH_FIELDS, subject: '', kind: 'other', note: 'Assembly' });
  await receivePushMessage();
  expect(getShownAlerts()).toEqual(['1 new substitution for 8b (Tue)']);

  await openTab('Substitutions');
  await pressButton(/Assembly/);
  expect(screen.queryByRole('button', { name: 'Not my course' })).not.toBeOnTheScreen();
});

test('after a restart, the list counts hidden entries and can show them', async () => {
  await restartApp();
  expect(screen.getByText('1 entry hidden')).toBeOnTheScreen();

  await pressButton('Show');

  expect(getRowLabels()).toEqual(FRENCH_ROWS);
});

test('My courses restores a course without an alert', async () => {
  await openTab('Settings');
  await pressButton(/^My courses/);

  await pressButton('Restore: French, DUP');
  expect(screen.getByText('You see all courses')).toBeOnTheScreen();

  await pressButton('Back');
  await openTab('Substitutions');
  expect(getRowLabels()).toEqual(FRENCH_ROWS);
  expect(getShownAlerts()).toEqual([]);
});
