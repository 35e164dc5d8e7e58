import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/app-driver';
import { createLesson } from '../support/fixtures';
import { phone, restoreAccount, setUpApp } from '../support/phone';
import { getLessonLabels, openTab, openTimetable, pressButton } from '../support/user-actions';

test('the grid has a cell for each of 11 periods on five days', async () => {
  await openTimetable([]);

  expect(screen.getAllByLabelText(/day, period \d+: free$/)).toHaveLength(55);
});

describe('Clear timetable', () => {
  beforeEach(async () => {
    await openTimetable([createLesson()]);
    await pressButton('Timetable options');
    await pressButton('Clear timetable');
  });

  test('deletes all lessons after a confirmation', async () => {
    await pressButton('Clear timetable');

    expect(getLessonLabels()).toEqual([]);
    expect((await restoreAccount()).timetable.getState().lessons).toEqual([]);
  });

  test('keeps them after Cancel', async () => {
    await pressButton('Cancel');

    expect(getLessonLabels()).toHaveLength(1);
  });

  test('shows a failed write', async () => {
    phone.storage.setItem.mockRejectedValueOnce(new Error('Disk full.'));

    await pressButton('Clear timetable');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  });
});

test('a timetable that cannot be read is reported and can be read again', async () => {
  await setUpApp({ lessons: [createLesson()] });
  const key = phone.storage.findKey('timetable');
  const storedText = phone.storage.items.get(key);
  phone.storage.items.set(key, '{');
  await launchApp();
  await openTab('Timetable');
  expect(screen.getByText(/^Your saved timetable could not be read/)).toBeOnTheScreen();

  phone.storage.items.set(key, storedText);
  await pressButton('Try again');

  expect(getLessonLabels()).toHaveLength(1);
});
