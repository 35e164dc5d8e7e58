import { screen } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';
import { WEEKDAYS } from '../../src/domain/school-date';
import { encodeTimetable } from '../../src/domain/share-link';
import { PERIODS } from '../../src/domain/timetable';
import { closeApp, launchApp, launchSignedIn, openLink } from '../support/app-driver';
import { catalog, createLesson } from '../support/fixtures';
import {
  phone,
  resetPhone,
  restoreAccount,
  runBackgroundTask,
  setUpApp,
  WEBSITE_URL,
} from '../support/phone';
import { scanQrCode } from '../support/qr-code';
import { expireSessions } from '../support/server';
import {
  chooseClass,
  getLessonLabels,
  getScreenTitle,
  openTimetable,
  pressButton,
  signIn,
} from '../support/user-actions';

const FRAGMENT = encodeTimetable([createLesson({ weekday: 5, period: 1, subjectId: 'art' })]);
const APP_LINK = `freistunde://share#${FRAGMENT}`;
const SHARED_LABELS = ['Friday, period 1: Art'];
const OWN_LABELS = ['Tuesday, period 3: Math'];

/** An A and a B lesson in every cell, in an irregular order, with many teachers and rooms. */
function createFullTimetable() {
  const slots = WEEKDAYS.flatMap((weekday) =>
    PERIODS.flatMap((period) =>
      ['A', 'B'].map((weekPattern) => ({ weekday, period, weekPattern })),
    ),
  );
  return slots.map((slot, index) => {
    const subjectIndex = (index ** 3 % 113) % catalog.subjects.length;
    return createLesson({
      ...slot,
      subjectId: catalog.subjects[subjectIndex].id,
      teacherCode: `${String.fromCharCode(65 + subjectIndex, 90 - subjectIndex)}Ü`,
      room: `R${100 + (index ** 2 % 199)}`,
    });
  });
}

async function openShareSheet(lessons) {
  await openTimetable(lessons);
  await pressButton('Timetable options');
  await pressButton(/^Share timetable/);
}

function expectTimetable(lessonLabels) {
  expect(getScreenTitle()).toBe('Timetable');
  expect(getLessonLabels()).toEqual(lessonLabels);
}

test('the QR code of a full A/B timetable imports the same lessons on another phone', async () => {
  const lessons = createFullTimetable();
  await openShareSheet(lessons);
  const url = scanQrCode();
  closeApp();
  resetPhone();
  await setUpApp();

  await launchApp({ url });
  await pressButton('Use this timetable');

  expect((await restoreAccount()).timetable.getState().lessons).toMatchObject(lessons);
});

test("the system's share sheet gets a link with the lessons in its fragment", async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await openShareSheet([createLesson({ weekday: 5, period: 1, subjectId: 'art' })]);

  await pressButton('Share link');

  const field = Platform.select({ ios: 'url', android: 'message' });
  expect(Share.share).toHaveBeenCalledWith({ [field]: `${WEBSITE_URL}/share#${FRAGMENT}` });
});

test('an empty timetable has nothing to share', async () => {
  await openShareSheet([]);

  expect(screen.getByText('Nothing to share yet')).toBeOnTheScreen();
});

test('an app link previews its lessons, survives sign-in and class setup, and imports', async () => {
  await launchApp({ url: APP_LINK });
  expect(getLessonLabels()).toEqual(SHARED_LABELS);

  await pressButton('Sign in to use it');
  await signIn();
  await chooseClass('8b');
  await pressButton('Use this timetable');

  expectTimetable(SHARED_LABELS);
});

test('an app link survives a sign-in after an expired session', async () => {
  await setUpApp();
  expireSessions();
  await runBackgroundTask();
  await launchApp({ url: APP_LINK });

  await pressButton('Sign in to use it');
  await signIn();
  await pressButton('Use this timetable');

  expectTimetable(SHARED_LABELS);
});

describe('with a timetable in the running app', () => {
  beforeEach(() => launchSignedIn({ lessons: [createLesson()] }));

  test('a link replaces it only after a confirmation', async () => {
    await openLink(APP_LINK);
    await pressButton('Use this timetable');
    expect(screen.getByText('Replace your timetable?')).toBeOnTheScreen();

    await pressButton('Replace timetable');

    expectTimetable(SHARED_LABELS);
  });

  test('Cancel keeps it', async () => {
    await openLink(APP_LINK);
    await pressButton('Use this timetable');

    await pressButton('Cancel');
    await pressButton('Close');

    expectTimetable(OWN_LABELS);
  });

  test('a failed import is shown', async () => {
    await openLink(APP_LINK);
    await pressButton('Use this timetable');
    phone.storage.setItem.mockRejectedValueOnce(new Error('Disk full.'));

    await pressButton('Replace timetable');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  });

  test.each([
    ['damaged', APP_LINK.slice(0, -10), 'This link is damaged or incomplete'],
    ['oversized', APP_LINK + 'x'.repeat(20_000), 'This link is too large to be a timetable'],
  ])('a link that is %s gets a message and changes nothing', async (_, url, message) => {
    await openLink(url);
    expect(screen.getByText(message)).toBeOnTheScreen();

    await pressButton('Back to Freistunde');

    expectTimetable(OWN_LABELS);
  });
});
