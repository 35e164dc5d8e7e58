import { screen } from '@testing-library/react-native';
import { restartApp } from '../support/app-driver';
import { createLesson } from '../support/fixtures';
import { phone } from '../support/phone';
import {
  getLessonLabels,
  openCell,
  openTab,
  openTimetable,
  pickSubject,
  pressButton,
  pressControl,
  typeText,
} from '../support/user-actions';

const MATH_LABEL = 'Tuesday, period 3: Math';

async function openEditor(lessons, cellName = 'Tuesday, period 3') {
  await openTimetable(lessons);
  await openCell(cellName);
}

test('a custom subject with a room and a week pattern outlives a restart', async () => {
  await openEditor([]);
  await pickSubject('Choir');
  await typeText('Room', 'Hall');
  await pressControl('radio', 'B weeks');
  await pressButton('Save');

  await restartApp();
  await openTab('Timetable');

  expect(getLessonLabels()).toEqual(['Tuesday, period 3: Choir, Hall, B weeks']);
});

test('each broken limit gets its message, and nothing is saved', async () => {
  await openEditor([]);
  await pickSubject('x'.repeat(41));
  await typeText('Teacher code', 'A');
  await typeText('Room', 'x'.repeat(11));

  await pressButton('Save');

  for (const text of ['Use up to 40 characters', 'Use 2 to 4 letters', 'Use up to 10 characters']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(phone.storage.findKey('timetable')).toBeUndefined();
});

test('a subject is required', async () => {
  await openEditor([]);

  await pressButton('Save');

  expect(screen.getByText('Pick or enter a subject')).toBeOnTheScreen();
});

test('picking a subject prefills its last teacher, but keeps a typed room', async () => {
  await openEditor([createLesson({ teacherCode: 'KRA', room: '104' })], 'Friday, period 1');
  await typeText('Room', '207');

  await pickSubject('Math');

  expect(screen.getByLabelText('Teacher code')).toHaveDisplayValue('KRA');
  expect(screen.getByLabelText('Room')).toHaveDisplayValue('207');
});

test('"Also period" fills a double lesson', async () => {
  await openEditor([]);
  await pickSubject('Math');

  await pressControl('switch', 'Also period 4');
  await pressButton('Save');

  expect(getLessonLabels()).toEqual([MATH_LABEL, 'Tuesday, period 4: Math']);
});

test('overwriting another lesson asks first', async () => {
  await openEditor([createLesson(), createLesson({ period: 4, subjectId: 'art' })]);
  await pressControl('switch', 'Also period 4');

  await pressButton('Save');
  expect(screen.getByText('Saving replaces Art (period 4, Every week).')).toBeOnTheScreen();

  await pressButton('Replace');
  expect(getLessonLabels()).toEqual([MATH_LABEL, 'Tuesday, period 4: Math']);
});

test('Delete asks first', async () => {
  await openEditor([createLesson()]);

  await pressButton('Delete');
  expect(screen.getByText('Delete Math (period 3, Every week)?')).toBeOnTheScreen();

  await pressButton('Delete lesson');
  expect(getLessonLabels()).toEqual([]);
});

describe('closing with unsaved changes', () => {
  beforeEach(async () => {
    await openEditor([createLesson()]);
    await typeText('Room', '207');
    await pressButton('Close');
  });

  test('keeps the typed text after Cancel', async () => {
    await pressButton('Cancel');

    expect(screen.getByLabelText('Room')).toHaveDisplayValue('207');
  });

  test('leaves the lesson unchanged after Discard', async () => {
    await pressButton('Discard changes');

    expect(screen.queryByRole('button', { name: 'Close' })).not.toBeOnTheScreen();
    expect(getLessonLabels()).toEqual([MATH_LABEL]);
  });
});

test.each([
  ['A: Art', 'Art, 207, A weeks; Music, B weeks'],
  ['B: Music', 'Art, A weeks; Music, 207, B weeks'],
])('scenario 19: "%s" is edited without the other lesson of its cell', async (slot, label) => {
  await openEditor([
    createLesson({ weekPattern: 'A', subjectId: 'art' }),
    createLesson({ weekPattern: 'B', subjectId: 'music' }),
  ]);

  await pressControl('radio', slot);
  await typeText('Room', '207');
  await pressButton('Save');

  expect(getLessonLabels()).toEqual([`Tuesday, period 3: ${label}`]);
});

test('a B lesson can be added beside an A lesson', async () => {
  await openEditor([createLesson({ weekPattern: 'A' })]);

  await pressControl('radio', 'B: Add lesson');
  await pickSubject('Music');
  await pressButton('Save');

  expect(getLessonLabels()).toEqual([`${MATH_LABEL}, A weeks; Music, B weeks`]);
});

test('a failed write is shown, and Save works again with the same input', async () => {
  await openEditor([createLesson()]);
  await typeText('Room', '207');
  phone.storage.setItem.mockRejectedValueOnce(new Error('Disk full.'));

  await pressButton('Save');
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();

  await pressButton('Save');
  expect(getLessonLabels()).toEqual([`${MATH_LABEL}, 207`]);
});
