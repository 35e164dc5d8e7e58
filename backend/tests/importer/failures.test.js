import { unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { ImportError } from '../../src/importer/import-error.js';
import { LIMITS } from '../../src/importer/limits.js';
import { readPlan } from '../../src/importer/read-plan.js';
import {
  buildMonitorPage,
  buildWorkbook,
  getFixturePath,
  PLAN_OPTIONS,
  readFixture,
  readPlanContent,
  readPlanFiles,
} from './helpers.js';

const MONITOR_PAGE = buildMonitorPage();
const INDIWARE_XML = await readFixture('indiware.xml');
const HEADER = 'Datum;Klasse;Stunde\n';
const cutBefore = (text, marker) => text.slice(0, text.lastIndexOf(marker));

test.each([
  ['an empty file', '', 'the file is empty'],
  [
    'a login page',
    '<html><body><form><input name="password"></form></body></html>',
    'no substitution plan',
  ],
  ['an error text', 'Service unavailable', 'none of the first 30 rows is a header'],
  ['a PDF', '%PDF-1.7', 'a PDF file'],
  ['an .xls workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'save it as .xlsx or CSV'],
  ['a damaged workbook', 'PK\x03\x04 damaged', 'not a readable .xlsx workbook'],
  ['a table that is cut off', cutBefore(MONITOR_PAGE, '</table>'), 'a table is cut off'],
  ['a page cut off before its table', cutBefore(MONITOR_PAGE, '<table'), 'the page is cut off'],
  ['XML that is cut off', cutBefore(INDIWARE_XML, '<aktion>'), 'cut off'],
  [
    'XML with a missing end tag',
    INDIWARE_XML.replace('</haupt>', ''),
    'the end tag "vp" does not match',
  ],
  ["Indiware's mobile format", '<VpMobil></VpMobil>', 'VpMobil format is not supported'],
  [
    'a title without a date',
    buildMonitorPage({ title: 'Morgen' }),
    'the title "Morgen" holds no date',
  ],
  [
    'a table without a period column',
    buildMonitorPage({ headers: ['Klasse|Fach'], rows: ['8b|Ma'] }),
    'holds the period',
  ],
  [
    'a page without a readable row',
    `${HEADER}12.1.27;8b;x\n12.1.27;8b;y\n`,
    'no row can be read; row 2',
  ],
  ['CSV cut off in a row', `${HEADER}12.1.27;8b;1\n12.1.27;8`, 'row 3 has too few cells'],
  [
    'CSV with an open quotation',
    `${HEADER}12.1.27;"8b;1\n`,
    'row 2 has an unbalanced quotation mark',
  ],
  [
    'an ambiguous date',
    `${HEADER}01/02/2027;8b;1\n`,
    'row 2: the order of day and month in "01/02/2027" is ambiguous',
  ],
  ['a sheet without dates', 'Klasse;Stunde;Fach\n8b;1;Ma\n', 'needs a Date (Datum) column'],
  ['too many rows', HEADER + '12.1.27;8b;1\n'.repeat(LIMITS.rowCount + 1), 'limit of 20000 rows'],
  ['too many bytes', ' '.repeat(LIMITS.fileBytes + 1), 'limit of 5 MB'],
  [
    'a workbook that unpacks too large',
    zipSync({ 'a.xml': new Uint8Array(LIMITS.unpackedBytes + 1) }, { level: 1 }),
    'unpacks to more than the limit of 25 MB',
  ],
])('%s fails with an error that names the file', async (_description, content, message) => {
  const error = await readPlanContent(content).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(ImportError);
  expect(error.message).toContain('/plan: ');
  expect(error.message).toContain(message);
});

test('a workbook with a value in its last cell is refused', async () => {
  const files = unzipSync(await buildWorkbook({ Plan: [[1]] }));
  const xml = Buffer.from(files['xl/worksheets/sheet1.xml']).toString();
  files['xl/worksheets/sheet1.xml'] = Buffer.from(xml.replace('r="A1"', 'r="XFD1048576"'));
  await expect(readPlanContent(zipSync(files))).rejects.toThrow('limit of 3000000 cells');
});

test.each([
  [getFixturePath('missing.htm'), 'missing.htm: the file does not exist'],
  [getFixturePath(''), 'the file cannot be read (EISDIR)'],
])('an unreadable path fails (%#)', async (source, message) => {
  await expect(readPlan([source], PLAN_OPTIONS)).rejects.toThrow(message);
});

const FIRST_PAGE = buildMonitorPage({
  title: '12.1.2027 Dienstag (Seite 1 / 2)',
  nextPage: 'subst_002.htm',
});
const secondPageOptions = { title: '12.1.2027 Dienstag (Seite 2 / 2)', nextPage: 'subst_001.htm' };

test.each([
  ['does not exist', {}, 'subst_002.htm: the file does not exist'],
  [
    'is an error page',
    {
      'subst_002.htm':
        '<html><meta http-equiv="refresh" content="5; URL=subst_001.htm">Fehler</html>',
    },
    'subst_002.htm: the page holds no substitution plan',
  ],
  [
    'belongs to another day',
    { 'subst_002.htm': buildMonitorPage({ title: '13.1.2027 Mittwoch' }) },
    'page 2 of 2 of 2027-01-12 is missing',
  ],
  [
    'has another timestamp',
    { 'subst_002.htm': buildMonitorPage({ ...secondPageOptions, timestamp: '10.01.2027 15:00' }) },
    'has the timestamp 10.01.2027 15:00',
  ],
])('a cycle fails when its second page %s', async (_description, files, message) => {
  await expect(readPlanFiles({ 'subst_001.htm': FIRST_PAGE, ...files })).rejects.toThrow(message);
});

test('without following links, a missing page is a warning', async () => {
  const plan = await readPlanContent(FIRST_PAGE, { followLinks: false });
  expect(plan.warnings).toEqual([expect.stringContaining('page 2 of 2 of 2027-01-12 is missing')]);
});
