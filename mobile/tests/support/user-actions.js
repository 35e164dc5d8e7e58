// What a user does and sees, by role, label and text. Each action resolves once the app is idle.
import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { launchSignedIn, runAction } from './app-driver';
import { createLesson } from './fixtures';
import { CREDENTIALS } from './server';

const SWIPE_DISTANCE = 150;

export function pressControl(role, name) {
  const control = screen.getByRole(role, { name });
  return runAction(() => fireEvent.press(control));
}

export const pressButton = (name) => pressControl('button', name);
export const openTab = (title) => pressControl('tab', new RegExp(`^${title}`));

export function typeText(label, text) {
  const input = screen.getByLabelText(label);
  return runAction(() => fireEvent.changeText(input, text));
}

export function pullToRefresh() {
  const [refreshControl] = screen.UNSAFE_getAllByType(RefreshControl);
  return runAction(() => fireEvent(refreshControl, 'refresh'));
}

export function dragAgenda(translationX) {
  const events = [{ translationX: 0 }, { translationX }, { translationX }];
  return runAction(() => fireGestureHandler(getByGestureTestId('agenda-swipe'), events));
}

export const swipeLeft = () => dragAgenda(-SWIPE_DISTANCE);
export const swipeRight = () => dragAgenda(SWIPE_DISTANCE);

export async function signIn({ username, password } = CREDENTIALS) {
  await typeText('Username', username);
  await typeText('Password', password);
  await pressButton('Sign in');
}

export async function signOut() {
  await openTab('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out and delete');
}

export async function chooseClass(classId) {
  await pressControl('radio', classId);
  await pressButton('Save');
}

/** Starts the app for a signed-in user, by default with one lesson, and opens Agenda. */
export async function openAgenda(options) {
  await launchSignedIn({ lessons: [createLesson()], ...options });
  await openTab('Agenda');
}

/** Starts the app for a signed-in user with `lessons` and opens Timetable. */
export async function openTimetable(lessons) {
  await launchSignedIn({ lessons });
  await openTab('Timetable');
}

/** Opens the lesson editor of a timetable cell, such as "Tuesday, period 3". */
export function openCell(cellName) {
  return pressButton(new RegExp(`^${cellName}:`));
}

/** Searches for `query` in the open lesson editor and picks the best match. */
export async function pickSubject(query) {
  await pressControl('combobox', 'Subject');
  await typeText('Search or type your own', query);
  const searchField = screen.getByLabelText('Search or type your own');
  await runAction(() => fireEvent(searchField, 'submitEditing'));
}

/** Returns the title of the visible screen. */
export function getScreenTitle() {
  const headings = screen.getAllByRole('heading');
  return headings.find((heading) => heading.props['aria-level'] === 1).props.children;
}

function getLabels(pattern) {
  const elements = screen.queryAllByLabelText(pattern);
  return elements.map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

/** Returns what a screen reader says for each row of Substitutions or card of Agenda. */
export function getRowLabels() {
  return getLabels(/, (periods?|break) [\d–/]+(,|$)/);
}

/** Returns the label of each timetable cell that holds a lesson. */
export function getLessonLabels() {
  return getLabels(/day, period \d+: (?!free$)/);
}
