// Each scene is one state of one screen:
//   route, now, permission, isSignedOut, isSetUp, user, lessons, hiddenCourses: the starting point
//   changeState(state): edits the fake server's data
//   apiRoutes: Playwright route handlers by API path
//   act({ page, t, pressControl }): what the user does before the picture
import { createSubstitution } from '../fake-server/create-substitution.js';

const SHARED_FRAGMENT =
  '1.1VJNb4JAEP0vnjEp1rb2qJZWUvyI1jSN4bCSLZAsYJbl4L_vzC7MAtVbk8ZMeDsfb97OkD0cXKdro5bd92zcs4fGQgd0kI-5R2fiPGulJu7WJr24xQWdARNi4PwDTuGb_bEq7pMxlUBYH9-S51HHKU-FVK1TpIpLpirJhyrhTEl-LRlzmbEcnCQtVSHP9haexyIt0TumhShiLFmP-siJEp6BhpZo-1Yn5kUs2SnRl1RlGvWYUIFk2fFsdz2WnZO254JHShY5dAwjUR2vpC7OQSLNQPU-8NfzSgjnZgCfydL7gg0MvuzxIRp89XeEu_mih4vplrre13PAwF8Rtpkrb09omJ_rAJ998EH5re8RGo5RNreYeX5zjI6pGjW8EXca3Y0havCJ8O2cEU4rwezR7bA4c0eE7fwcExpM7GrG0m2yG_Q0XFLGWTaa1lcwNa2D6TD8AQ.1qzzmw1';
const TEACHER = { role: 'teacher', classIds: ['8b', '9a'], teacherCode: 'MEY' };
const HIDDEN_COURSES = [
  { subject: 'E', teacher: 'KOC' },
  { subject: 'bio2', teacher: 'LIN' },
];

const stallRequest = () => {};
const failRequest = (route) =>
  route.fulfill({ status: 503, json: { code: 'unavailable', message: '' } });
const clearPlan = (state) => Object.assign(state.plan, { substitutions: [], announcements: [] });
const openCell = (page, index) => page.getByRole('button', { name: /: / }).nth(index).click();

async function goOffline({ page }) {
  await page.waitForTimeout(500);
  await page.context().setOffline(true);
}

async function submitWrongPassword({ page, t, pressControl }) {
  await page.getByLabel(t('signIn.username')).fill('l.sommer');
  await page.getByLabel(t('signIn.password'), { exact: true }).fill('mistyped');
  await pressControl('button', 'signIn.submit');
}

function addCrowdedDay(state) {
  const kinds = ['substitute', 'cancelled', 'roomChange', 'shifted', 'exam', 'other'];
  for (let index = 0; index < 12; index += 1) {
    const fields = {
      ...{ date: '2027-01-12', periodFrom: (index % 10) + 1, periodTo: (index % 10) + 2 },
      ...{ classIds: ['8b'], kind: kinds[index % kinds.length], originalSubject: 'LuT' },
      subject: index % 2 ? 'LuT' : 'Naturwissenschaftliches Praktikum',
      ...{ originalTeacher: 'MEY, MÜL', substituteTeacher: 'Frau Dr. Schmidt-Lindenberg' },
      ...{ originalRoom: 'Sporthalle 2', room: 'Großer Musiksaal' },
      note: index % 3 ? null : 'Bitte die Unterlagen für das Schulentwicklungsprojekt mitbringen.',
    };
    state.plan.substitutions.push(createSubstitution(fields, new Date()));
  }
}

function openTimetableMenu(actionKey) {
  return async ({ pressControl }) => {
    await pressControl('button', 'timetable.menu');
    if (actionKey) await pressControl('button', actionKey);
  };
}

export const SCENES = [
  { name: 'sign-in', route: '/', isSignedOut: true },
  { name: 'sign-in-wrong', route: '/', isSignedOut: true, act: submitWrongPassword },
  {
    name: 'sign-in-invalid',
    route: '/',
    isSignedOut: true,
    act: ({ pressControl }) => pressControl('button', 'signIn.submit'),
  },
  { name: 'class-setup', route: '/', isSetUp: false },
  { name: 'class-setup-teacher', route: '/class-setup', user: TEACHER },
  {
    name: 'class-setup-loading',
    route: '/',
    isSetUp: false,
    apiRoutes: { '/classes': stallRequest },
  },
  { name: 'substitutions', route: '/substitutions' },
  { name: 'substitutions-permission', route: '/substitutions', permission: 'default' },
  { name: 'substitutions-teacher', route: '/substitutions', user: TEACHER },
  { name: 'substitutions-crowded', route: '/substitutions', changeState: addCrowdedDay },
  {
    name: 'substitutions-loading',
    route: '/substitutions',
    apiRoutes: { '/substitutions': stallRequest },
  },
  { name: 'substitutions-empty', route: '/substitutions', changeState: clearPlan },
  { name: 'substitutions-offline', route: '/substitutions', act: goOffline },
  {
    name: 'substitutions-error',
    route: '/substitutions',
    apiRoutes: { '/substitutions': failRequest },
  },
  {
    name: 'substitutions-offline-empty',
    route: '/substitutions',
    apiRoutes: { '/substitutions': failRequest },
    act: goOffline,
  },
  {
    name: 'substitutions-stale',
    route: '/substitutions',
    changeState: (state) =>
      clearPlan(
        Object.assign(state, { planImportedAt: new Date('2027-01-11T07:10').toISOString() }),
      ),
  },
  {
    name: 'substitutions-hidden',
    route: '/substitutions',
    user: { classIds: ['K1'] },
    hiddenCourses: HIDDEN_COURSES,
  },
  {
    name: 'entry',
    route: '/substitutions',
    act: ({ page }) => page.getByRole('button', { name: /BRA/ }).first().click(),
  },
  { name: 'agenda', route: '/agenda' },
  { name: 'agenda-crowded', route: '/agenda', changeState: addCrowdedDay },
  { name: 'agenda-teacher', route: '/agenda', user: TEACHER },
  {
    name: 'agenda-no-times',
    route: '/agenda?date=2027-01-13',
    changeState: (state) => (state.school.periods = []),
  },
  { name: 'agenda-weekend', route: '/agenda', now: '2027-01-16T10:00', changeState: clearPlan },
  { name: 'agenda-holiday', route: '/agenda?date=2027-02-03' },
  { name: 'agenda-empty', route: '/agenda', lessons: [] },
  { name: 'timetable', route: '/timetable' },
  { name: 'timetable-empty', route: '/timetable', lessons: [] },
  { name: 'timetable-menu', route: '/timetable', act: openTimetableMenu() },
  { name: 'timetable-share', route: '/timetable', act: openTimetableMenu('share.action') },
  { name: 'timetable-clear', route: '/timetable', act: openTimetableMenu('timetable.clear') },
  { name: 'editor', route: '/timetable', act: ({ page }) => openCell(page, 11) },
  { name: 'editor-alternating', route: '/timetable', act: ({ page }) => openCell(page, 37) },
  {
    name: 'editor-picker',
    route: '/timetable',
    act: async ({ page, pressControl }) => {
      await openCell(page, 30);
      await pressControl('combobox', 'entry.subject');
    },
  },
  {
    name: 'editor-invalid',
    route: '/timetable',
    act: async ({ page, t, pressControl }) => {
      await openCell(page, 30);
      await page.getByLabel(t('editor.teacherCode')).fill('MEYER');
      await page.getByLabel(t('entry.room'), { exact: true }).fill('Großer Musiksaal');
      await pressControl('button', 'common.save');
    },
  },
  {
    name: 'editor-replace',
    route: '/timetable',
    act: async ({ page, pressControl }) => {
      await openCell(page, 11);
      await page.getByRole('switch').click();
      await pressControl('button', 'common.save');
    },
  },
  { name: 'menu', route: '/menu' },
  {
    name: 'menu-next-week',
    route: '/menu',
    act: ({ pressControl }) => pressControl('radio', 'menu.next'),
  },
  { name: 'menu-offline', route: '/menu', act: goOffline },
  { name: 'menu-empty', route: '/menu', changeState: (state) => (state.menu = []) },
  {
    name: 'menu-legend',
    route: '/menu',
    act: ({ page, t }) =>
      page.getByRole('button', { name: t('menu.allergens'), exact: true }).click(),
  },
  { name: 'settings', route: '/settings', permission: 'denied' },
  {
    name: 'settings-appearance',
    route: '/settings',
    act: ({ pressControl }) => pressControl('button', 'settings.appearance'),
  },
  {
    name: 'sign-out',
    route: '/settings',
    act: ({ pressControl }) => pressControl('button', 'signOut.action'),
  },
  { name: 'courses', route: '/courses', hiddenCourses: HIDDEN_COURSES },
  { name: 'courses-empty', route: '/courses' },
  { name: 'about', route: '/about' },
  { name: 'share', route: `/share#${SHARED_FRAGMENT}` },
  { name: 'share-damaged', route: '/share#1.damaged' },
  { name: 'not-found', route: '/unknown' },
  { name: 'timetable-unreadable', route: '/timetable', lessons: 'damaged' },
  {
    name: 'session-expired',
    route: '/substitutions',
    changeState: (state) => state.sessions.clear(),
  },
  {
    name: 'update-failed',
    route: '/substitutions',
    act: async ({ page, pressControl }) => {
      await page.waitForTimeout(500);
      await page.route('**/api/substitutions*', failRequest);
      await pressControl('button', 'common.refresh');
    },
  },
  {
    name: 'crash',
    route: '/substitutions',
    act: async ({ page, pressControl }) => {
      await page.route('**/AgendaScreen-*', (route) => route.abort());
      await pressControl('tab', 'tabs.agenda');
    },
  },
];
