import { readFile, writeFile } from 'node:fs/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ImportError } from '../../src/importer/import-error.js';
import { ClassNormalizer } from '../../src/importer/normalize/classes.js';
import { parseDate } from '../../src/importer/normalize/dates.js';
import { parsePeriods } from '../../src/importer/normalize/periods.js';
import { normalizePlan } from '../../src/importer/normalize/plan.js';
import { normalizeTeachers } from '../../src/importer/normalize/teachers.js';
import { cleanText } from '../../src/importer/normalize/text.js';
import { parsePlanMarkup } from '../../src/importer/parse/plan-file.js';
import { readAccounts } from '../../src/importer/read-accounts.js';
import { readMenu } from '../../src/importer/read-menu.js';
import { readPlan } from '../../src/importer/read-plan.js';
import {
  buildMonitorPage,
  buildWorkbook,
  CLASS_IDS,
  getFixturePath,
  getTemplatePath,
  PLAN_OPTIONS,
  PROPERTY_OPTIONS,
  TODAY,
  writeFiles,
} from './helpers.js';

const DAMAGE_OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 100 };
const createTextArbitrary = (characters) =>
  fc.string({ unit: fc.constantFrom(...characters), maxLength: 12 });
const checkProperty = (...args) => fc.assert(fc.property(...args), PROPERTY_OPTIONS);

function expectStorableStrings(value) {
  // JSON.stringify escapes NUL and lone surrogates, and no other character this way.
  expect(JSON.stringify(value)).not.toMatch(/(?<!\\)\\u(0000|d[89a-f])/);
}

test('a date reads the same in German and ISO notation', () => {
  const dates = fc.date({
    min: new Date('2000-01-01'),
    max: new Date('2099-12-31'),
    noInvalidDate: true,
  });
  checkProperty(dates, (date) => {
    const isoDate = date.toISOString().slice(0, 10);
    const [year, month, day] = isoDate.split('-');
    for (const text of [isoDate, `${day}.${month}.${year}`, `${+day}.${+month}.${year.slice(2)}`]) {
      expect(parseDate(text, TODAY, 'row 1')).toBe(isoDate);
    }
  });
});

test('a period cell gives null or an ordered range, and a break never spans two periods', () => {
  checkProperty(
    createTextArbitrary('0134-/,. ').map((text) => text.slice(0, 4)),
    (text) => {
      const periods = parsePeriods(text);
      fc.pre(periods !== null);
      expect(periods.periodFrom).toBeGreaterThanOrEqual(0);
      expect(periods.periodTo - periods.periodFrom).toBeGreaterThanOrEqual(0);
      if (periods.isBreakSupervision) expect(periods.periodTo).toBe(periods.periodFrom);
    },
  );
});

test('a list of listed classes reads as those classes in any order and spelling', () => {
  checkProperty(fc.shuffledSubarray(CLASS_IDS), (classIds) => {
    const cell = classIds.map((classId) => classId.toUpperCase().replace(/^\d/, '0$&')).join(', ');
    expect(new ClassNormalizer(CLASS_IDS).normalizeCell(cell)).toEqual(
      CLASS_IDS.filter((classId) => classIds.includes(classId)),
    );
  });
});

test('any class cell gives distinct, non-empty class ids', () => {
  checkProperty(createTextArbitrary('0125abK-/,.( '), (cell) => {
    const classIds = new ClassNormalizer(CLASS_IDS).normalizeCell(cell);
    expect([...new Set(classIds)].filter(Boolean)).toEqual(classIds);
  });
});

test('normalizing teachers twice changes nothing', () => {
  checkProperty(createTextArbitrary('MÜy,;/+- '), (cell) => {
    const teachers = normalizeTeachers(cell);
    expect(normalizeTeachers(teachers ?? '')).toBe(teachers);
  });
});

test('cleaned text can be stored in PostgreSQL', () => {
  checkProperty(createTextArbitrary(['a', '\0', '\ud83d', '\ude00', '\n', '\u200b']), (text) =>
    expectStorableStrings(cleanText(text)),
  );
});

test('the order and repetition of rows never matter', () => {
  const row = fc
    .tuple(
      fc.constantFrom('5a', '05A', '5ab', '8b', ''),
      fc.constantFrom('1', '1 - 2', '1/2', '10'),
      fc.constantFrom('MEY', '<s>ROT</s>?MEY', '---', '+'),
      fc.constantFrom('Ma', '---', ''),
      fc.constantFrom('104', '---'),
      fc.constantFrom('', 'Klausur'),
    )
    .map((cells) => cells.join('|'));
  const rowLists = fc
    .array(row, { minLength: 1 })
    .chain((rows) =>
      fc.tuple(
        fc.constant(rows),
        fc.shuffledSubarray([...rows, ...rows], { minLength: rows.length * 2 }),
      ),
    );
  const readRows = (rows) =>
    normalizePlan([parsePlanMarkup(buildMonitorPage({ rows }), TODAY)], PLAN_OPTIONS);
  checkProperty(rowLists, ([rows, shuffledRows]) => {
    expect(readRows(shuffledRows)).toEqual(readRows(rows));
  });
});

const edits = fc.array(
  fc.record({
    offsetPermille: fc.nat(1000),
    deleteCount: fc.constantFrom(0, 1, 5, 50, Infinity),
    insertion: fc.oneof(
      fc.uint8Array({ maxLength: 4 }),
      fc.constantFrom(
        '<',
        '"',
        ';',
        '\n',
        '</table>',
        '<td colspan=99>',
        '<!--',
        '&#0;',
        '&#xd800;',
      ),
    ),
  }),
  { minLength: 1, maxLength: 3 },
);

function applyEdit(bytes, { offsetPermille, deleteCount, insertion }) {
  const offset = Math.floor((bytes.length * offsetPermille) / 1000);
  return Buffer.concat([
    bytes.subarray(0, offset),
    Buffer.from(insertion),
    bytes.subarray(offset + deleteCount),
  ]);
}

const readPlanFile = (filePath) => readPlan([filePath], PLAN_OPTIONS);
const readMenuFile = (filePath) => readMenu([filePath], { today: TODAY });
const PLAN_FIXTURES = ['untis-monitor.htm', 'untis-info.htm', 'davinci.html', 'indiware.xml'];

test.each([
  ...PLAN_FIXTURES.map((name) => [name, () => readFile(getFixturePath(name)), readPlanFile]),
  ['plan.csv', () => readFile(getTemplatePath('plan.csv')), readPlanFile],
  [
    'plan.xlsx',
    () =>
      buildWorkbook({
        Plan: [
          ['Datum', 'Klasse', 'Stunde'],
          ['12.1.27', '8b', 1],
        ],
      }),
    readPlanFile,
  ],
  ['openmensa.xml', () => readFile(getFixturePath('openmensa.xml')), readMenuFile],
  ['menu.csv', () => readFile(getTemplatePath('menu.csv')), readMenuFile],
  ['accounts.csv', () => Buffer.from('username;password\nanna;007\nben;Wolke 12\n'), readAccounts],
])('a randomly damaged %s gives a result or an ImportError', async (name, loadBytes, read) => {
  const bytes = await loadBytes();
  const [filePath] = await writeFiles({ [name]: bytes });
  const property = fc.asyncProperty(edits, async (editList) => {
    await writeFile(filePath, editList.reduce(applyEdit, bytes));
    const result = await read(filePath).catch((error) => {
      if (error instanceof ImportError) return error.message;
      throw error;
    });
    expectStorableStrings(result);
  });
  await fc.assert(property, DAMAGE_OPTIONS);
});

test.each(PLAN_FIXTURES)('%s cut off at any point never loses an entry silently', async (name) => {
  const markup = await readFile(getFixturePath(name), 'utf8');
  const endIndex = markup.search(/<\/(body|vp)>/);
  checkProperty(fc.nat(endIndex), (length) => {
    let page;
    try {
      page = parsePlanMarkup(markup.slice(0, length), TODAY);
    } catch (error) {
      expect(error).toBeInstanceOf(ImportError);
      return;
    }
    expect(page.isPlan).toBe(false);
  });
});
