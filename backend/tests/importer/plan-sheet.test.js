import { readFileSync } from 'node:fs';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { buildWorkbook, getTemplatePath, readPlanContent } from './helpers.js';

const TEMPLATE = readFileSync(getTemplatePath('plan.csv'), 'utf8');
const readLines = (...lines) => readPlanContent(`${lines.join('\n')}\n`);

test('reads the documented template', async () => {
  expect(await readPlanContent(TEMPLATE)).toMatchObject({
    substitutions: [
      {
        periodTo: 2,
        classIds: ['8b'],
        kind: 'substitute',
        originalTeacher: 'KÖH',
        substituteTeacher: 'MEY',
      },
      { kind: 'roomChange', room: '210', originalRoom: '112' },
      { classIds: ['5a', '5b'], kind: 'cancelled', subject: 'Bio' },
      { date: '2027-01-13', kind: 'shifted', room: '007' },
    ],
    announcements: [{ date: '2027-01-13', text: 'Der Unterricht endet nach der 4. Stunde.' }],
    publishedDates: ['2027-01-12', '2027-01-13', '2027-01-14'],
    warnings: [],
  });
});

test.each([
  ['tabs', TEMPLATE.replaceAll(';', '\t')],
  ['commas', TEMPLATE.replace(/[^;\n]*,[^;\n]*/g, '"$&"').replaceAll(';', ',')],
  ['a title and empty rows', `Vertretungen, Januar\n\n${TEMPLATE.replaceAll('\n', '\n;;\n')}`],
  ['a repeated header', TEMPLATE + TEMPLATE],
  ['CRLF', TEMPLATE.replaceAll('\n', '\r\n')],
  ['ISO dates', TEMPLATE.replace(/(\d\d)\.01\.2027/g, '2027-01-$1')],
  ['short dates', TEMPLATE.replaceAll('.01.2027', '.1.27')],
  ['merged date cells', TEMPLATE.replace(/12\.01\.2027;(?=[46])/g, ';')],
  [
    'English headers',
    TEMPLATE.replace(
      /.*/,
      'DATE;period;Class;Subject;Original subject;Substitute;Teacher;Room;Old room;Kind;Note',
    ),
  ],
  ['UTF-16', iconv.encode(TEMPLATE, 'utf16le', { addBOM: true })],
  ['Windows-1252', iconv.encode(TEMPLATE, 'windows-1252')],
])('a sheet with %s reads like the template', async (_variant, content) => {
  expect(await readPlanContent(content)).toEqual(await readPlanContent(TEMPLATE));
});

test('reads date and number cells from every sheet of a workbook that has the header', async () => {
  const header = ['Datum', 'Stunde', 'Klasse', 'Raum'];
  const workbook = await buildWorkbook({
    Hinweise: [['Bitte nichts löschen']],
    Dienstag: [['Plan'], header, [new Date('2027-01-12'), 3, '8b', 104]],
    Mittwoch: [header, [new Date('2027-01-13'), '1-2', '5a', null]],
  });
  expect((await readPlanContent(workbook)).substitutions).toMatchObject([
    { date: '2027-01-12', periodFrom: 3, room: '104' },
    { date: '2027-01-13', periodTo: 2, room: null },
  ]);
});

test("reads Indiware's pipe-delimited export", async () => {
  const plan = await readLines(
    'Tag|LastMod|Klasse|Stunde|Fach|Lehrer|Raum|Info',
    '12.1.2027|08.01.2027, 13:00|08B|1|!Ma|!MEY|104|für De ROT',
    '12.1.2027|08.01.2027, 13:00|08B|2|En|MÜL|!210|',
  );
  expect(plan.substitutions).toMatchObject([
    {
      date: '2027-01-12',
      subject: 'Ma',
      originalTeacher: 'ROT',
      substituteTeacher: 'MEY',
      note: null,
    },
    { kind: 'roomChange', room: '210' },
  ]);
});

test('reads the export for Schulportal Hessen', async () => {
  const plan = await readLines(
    'Tag;Lehrer;Stunde;Klasse;Art;Vertreter;Fach;Raum;Hinweis;Raum_alt;Fach_alt;Klasse_alt;Hinweis2;Lerngruppe',
    '2027-01-12;ROT;1 - 2;8b;Vertretung;MEY;Ma;104;Buch;12;De;8b;Zirkel;D08b',
  );
  expect(plan).toMatchObject({
    substitutions: [
      {
        classIds: ['8b'],
        originalTeacher: 'ROT',
        originalSubject: 'De',
        originalRoom: '12',
        note: 'Buch; Zirkel',
      },
    ],
    warnings: [],
  });
});

test('takes the date from the title when there is no date column', async () => {
  const plan = await readLines(
    'Plan für Dienstag, 12. Januar 2027',
    'Klasse;Stunde;Fach',
    '8b;1;Ma',
  );
  expect(plan.substitutions[0].date).toBe('2027-01-12');
});

test('reads first and last period from two columns', async () => {
  const plan = await readLines('Datum;Klasse;Stunde von;Stunde bis', '12.1.27;8b;3;4');
  expect(plan.substitutions).toMatchObject([{ periodFrom: 3, periodTo: 4 }]);
});

test('"3/4" beside a class and a subject is a double lesson', async () => {
  const plan = await readLines('Datum;Klasse;Stunde;Fach', '12.1.27;8b;3/4;Ma');
  expect(plan.substitutions).toMatchObject([
    { periodFrom: 3, periodTo: 4, isBreakSupervision: false },
  ]);
});

test('an ordinary note that starts with "für" stays a note', async () => {
  const plan = await readLines('Datum;Klasse;Stunde;Hinweis', '12.1.27;8b;3;für den Test');
  expect(plan.substitutions).toMatchObject([{ note: 'für den Test', originalTeacher: null }]);
});

test.each([
  ['31.2.2027,8b,2', 'row 3: the date "31.2.2027" cannot be read'],
  ['12.1.2027,5a,5b,2', 'row 3: the row has more cells than the header'],
])('skips the row %s with a warning', async (row, warning) => {
  const plan = await readLines('Datum,Klasse,Stunde', '12.1.2027,8b,1', row);
  expect(plan.substitutions).toHaveLength(1);
  expect(plan.warnings).toEqual([expect.stringContaining(warning)]);
});
