import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import {
  MENU_PATH,
  PLAN_PATH,
  createSampleSchool,
} from '../sample-school/create-sample-school.mjs';
import { formatSchoolDate } from '../sample-school/school-calendar.js';
import { baseSettings } from '../sample-school/school-settings.mjs';
import { BACKEND_DIRECTORY } from '../scripts/directories.mjs';
import { FRIDAY, SUNDAY, TUESDAY, serveApp } from './helpers.mjs';

async function runPreview(command, ...commandArguments) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['src/cli.js', command, '--json', ...commandArguments],
    { cwd: BACKEND_DIRECTORY },
  );
  return JSON.parse(stdout);
}

/** Starts the sample school at the time `now`, with functions that read it through the backend. */
async function startSampleSchool(context, now = TUESDAY) {
  const school = createSampleSchool({ getNow: () => now });
  const origin = await serveApp(context, school.app);
  const options = ['--today', formatSchoolDate(now), '--classes', baseSettings.classes.join(',')];
  return {
    ...school,
    getPageBytes: async () => Buffer.from(await (await fetch(origin + PLAN_PATH)).arrayBuffer()),
    previewPlan: () => runPreview('preview-plan', ...options, origin + PLAN_PATH),
    previewMenu: () => runPreview('preview-menu', origin + MENU_PATH),
  };
}

for (const [dayName, now, expectedDates] of [
  ['Tuesday', TUESDAY, ['2027-01-12', '2027-01-13', '2027-01-14']],
  ['Friday', FRIDAY, ['2027-01-15', '2027-01-18', '2027-01-19']],
  ['Sunday', SUNDAY, ['2027-01-18', '2027-01-19', '2027-01-20']],
]) {
  test(`the backend reads three school days with no warning on a ${dayName}`, async (context) => {
    const { previewPlan } = await startSampleSchool(context, now);
    const { warnings, publishedDates, announcements } = await previewPlan();
    assert.deepEqual(warnings, []);
    assert.deepEqual(publishedDates, expectedDates);
    assert.deepEqual(
      announcements.map(({ date }) => date),
      expectedDates,
    );
  });
}

test('the plan has every kind and every class', async (context) => {
  const { substitutions } = await (await startSampleSchool(context)).previewPlan();
  assert.deepEqual(
    new Set(substitutions.map(({ kind }) => kind)),
    new Set(['substitute', 'cancelled', 'roomChange', 'shifted', 'exam', 'other']),
  );
  assert.deepEqual(
    new Set(substitutions.flatMap(({ classIds }) => classIds)),
    new Set(baseSettings.classes),
  );
});

test("the plan has 8b's French and Latin groups in one period", async (context) => {
  const { substitutions } = await (await startSampleSchool(context)).previewPlan();
  const subjects = substitutions
    .filter(
      ({ date, classIds, periodFrom }) =>
        date === '2027-01-14' && classIds.includes('8b') && periodFrom === 6,
    )
    .map(({ subject }) => subject);
  assert.deepEqual(subjects.sort(), ['F', 'L']);
});

test('the plan has a break supervision for MEY', async (context) => {
  const { substitutions } = await (await startSampleSchool(context)).previewPlan();
  assert.equal(
    substitutions.find(({ isBreakSupervision }) => isBreakSupervision).substituteTeacher,
    'MEY',
  );
});

test('the page title alternates between week A and week B', async (context) => {
  assert.match(String(await (await startSampleSchool(context, FRIDAY)).getPageBytes()), /Woche A/);
  assert.match(String(await (await startSampleSchool(context, SUNDAY)).getPageBytes()), /Woche B/);
});

test('pages are encoded in windows-1252', async (context) => {
  const { getPageBytes } = await startSampleSchool(context);
  assert.ok((await getPageBytes()).includes('schließt', 'latin1'));
});

test('a published change appears in the plan', async (context) => {
  const { publishChange, previewPlan } = await startSampleSchool(context);
  const changes = [publishChange(), publishChange(), publishChange()];
  const { substitutions } = await previewPlan();
  for (const change of changes) {
    const entry = substitutions.find(({ note }) => note === change.note);
    for (const field of ['date', 'classIds', 'periodFrom', 'subject', 'kind', 'room']) {
      assert.deepEqual(entry[field], change[field], field);
    }
  }
});

test('withdrawing a change restores the previous plan', async (context) => {
  const { publishChange, withdrawChange, previewPlan } = await startSampleSchool(context);
  const previousPlan = await previewPlan();
  publishChange();
  withdrawChange();
  assert.deepEqual(await previewPlan(), previousPlan);
});

test('the backend reads two weeks of menu with no warning', async (context) => {
  const { days, warnings } = await (await startSampleSchool(context)).previewMenu();
  assert.deepEqual(warnings, []);
  assert.deepEqual([days.length, days[0].date, days.at(-1).closed], [10, '2027-01-11', true]);
});

test('dishes have a category, a price and allergen codes', async (context) => {
  const { days } = await (await startSampleSchool(context)).previewMenu();
  assert.deepEqual(days.find(({ date }) => date === '2027-01-12').dishes, [
    {
      name: 'Linsen mit Spätzle und Würstchen',
      category: 'main',
      priceCents: 420,
      allergens: ['A', 'C', 'L'],
    },
    {
      name: 'Gemüsecurry mit Reis',
      category: 'vegetarian',
      priceCents: 380,
      allergens: ['F', 'L'],
    },
    { name: 'Apfelstreusel', category: 'dessert', priceCents: 120, allergens: ['A', 'G'] },
  ]);
});
