import { describe, expect, test } from 'vitest';
import { readPlan } from '../../src/importer/read-plan.js';
import {
  buildMonitorPage,
  getFixturePath,
  PLAN_OPTIONS,
  readMonitorRows,
  readPlanContent,
} from './helpers.js';

const readPage = (options) => readPlanContent(buildMonitorPage(options));

test('reads entries, messages, date and week of a page', async () => {
  const common = { date: '2027-01-12', isBreakSupervision: false, originalRoom: null };
  expect(await readPlan([getFixturePath('untis-monitor.htm')], PLAN_OPTIONS)).toEqual({
    substitutions: [
      {
        ...common,
        periodFrom: 1,
        periodTo: 2,
        classIds: ['8b'],
        subject: 'Ma',
        originalSubject: 'De',
        originalTeacher: 'ROT',
        substituteTeacher: 'MEY, MÜL',
        room: '104',
        kind: 'substitute',
        note: 'Buch mitbringen',
      },
      {
        ...common,
        periodFrom: 6,
        periodTo: 6,
        classIds: ['5a', '5b'],
        subject: 'Bio',
        originalSubject: 'Bio',
        originalTeacher: 'KÖH',
        substituteTeacher: null,
        room: null,
        kind: 'cancelled',
        note: null,
      },
    ],
    announcements: [{ date: '2027-01-12', text: 'Die Bücherei bleibt zu.\nRückgabe am Freitag.' }],
    publishedDates: ['2027-01-12'],
    unpublishedDates: [],
    weekParity: { referenceMonday: '2027-01-11', referenceParity: 'B' },
    warnings: [],
  });
});

describe('columns', () => {
  test('joins a header of two rows', async () => {
    const plan = await readPage({
      headers: ['||Ver-|statt|', 'Kl.|Std.|treter|Fach|Fach'],
      rows: ['8b|1|MEY|De|Ma'],
    });
    expect(plan.substitutions).toMatchObject([
      { substituteTeacher: 'MEY', originalSubject: 'De', subject: 'Ma' },
    ]);
  });

  test('reads the first of two subject columns as the original', async () => {
    expect(await readMonitorRows('Klasse|Stunde|Fach|Fach', '8b|1|De|Ma')).toMatchObject([
      { originalSubject: 'De', subject: 'Ma' },
    ]);
  });

  test.each([
    ['Lehrer|Vertreter', 'ROT|MEY'],
    ['(Lehrer)|Lehrer', 'ROT|MEY'],
  ])('tells the teachers apart in the columns %s', async (header, row) => {
    expect(await readMonitorRows(`Klasse|Stunde|${header}`, `8b|1|${row}`)).toMatchObject([
      { originalTeacher: 'ROT', substituteTeacher: 'MEY' },
    ]);
  });

  test('warns of an unknown column and reads the others', async () => {
    const plan = await readPage({ headers: ['Klasse|Stunde|Wetter'], rows: ['8b|1|Regen'] });
    expect(plan.substitutions).toHaveLength(1);
    expect(plan.warnings).toEqual([expect.stringContaining('the column "Wetter" is unknown')]);
  });

  test('never reads the reason for an absence', async () => {
    const plan = await readPage({ headers: ['Klasse|Stunde|Grund'], rows: ['8b|1|Grippe'] });
    expect(JSON.stringify(plan)).not.toContain('Grippe');
  });
});

describe('rows', () => {
  test('scenario 8: a cancelled row with an empty subject names its original subject', async () => {
    expect(
      await readMonitorRows('Klasse|Stunde|Fach|(Fach)|Art', '8b|1||Biology|Entfall'),
    ).toMatchObject([{ kind: 'cancelled', subject: 'Biology' }]);
  });

  test.each(['<s>ROT</s>?MEY', '<s>ROT</s>→MEY', '<b><strike>ROT</strike></b>&rarr;MEY'])(
    'splits %s into old and new',
    async (cell) => {
      expect(await readMonitorRows('Klasse|Stunde|Vertreter', `8b|1|${cell}`)).toMatchObject([
        { originalTeacher: 'ROT', substituteTeacher: 'MEY' },
      ]);
    },
  );

  test('keeps cells apart after a tag that is left open', async () => {
    expect(
      await readMonitorRows('Klasse|Stunde|Vertreter|Raum', '<b>8b|1|<s>ROT|104'),
    ).toMatchObject([{ classIds: ['8b'], originalTeacher: 'ROT', room: '104' }]);
  });

  test.each(['8B  8B-Musik', 'Klasse 8b (ROT)'])(
    'takes the class from the heading "%s"',
    async (heading) => {
      expect(await readMonitorRows('Stunde|Fach', `#${heading}`, '1|Ma')).toMatchObject([
        { classIds: ['8b'] },
      ]);
    },
  );

  test("takes the substitute from a teacher view's heading", async () => {
    expect(await readMonitorRows('Stunde|Klasse|(Lehrer)', '#MEY Meyer', '1|8b|ROT')).toMatchObject(
      [{ substituteTeacher: 'MEY', originalTeacher: 'ROT' }],
    );
  });

  test('counts a row that is repeated under each of its classes once', async () => {
    expect(
      await readMonitorRows('Stunde|Klasse|Fach', '#5a', '1|5a, 5b|Sp', '#5b', '1|5b, 5a|Sp'),
    ).toHaveLength(1);
  });

  test.each([
    [['Aufgaben im', 'Fach'], 'Aufgaben im Fach'],
    [['Nachschreib', 'termin'], 'Nachschreibtermin'],
  ])('joins the continued note %j', async ([first, second], note) => {
    expect(
      await readMonitorRows('Klasse|Stunde|Text', `8b|1|${first}`, `||${second}`),
    ).toMatchObject([{ note }]);
  });

  test('reads "3/4" as the break before period 4', async () => {
    expect(await readMonitorRows('Klasse|Stunde|Vertreter', '|3/4|MEY')).toMatchObject([
      { periodFrom: 4, periodTo: 4, isBreakSupervision: true },
    ]);
  });

  test("prefers a row's own date to the title's", async () => {
    const plan = await readPage({ headers: ['Datum|Klasse|Stunde'], rows: ['14.1.|8b|1'] });
    expect(plan.substitutions[0].date).toBe('2027-01-14');
    expect(plan.publishedDates).toEqual(['2027-01-12', '2027-01-14']);
  });

  test.each([
    ['8b|bald|MEY|Ma|104|', 'the period "bald" cannot be read'],
    ['8b|2|MEY', 'the row has 3 cells, but the header has 6'],
    [`8b|2|MEY|Ma|104|${'x'.repeat(1001)}`, 'a cell is longer than 1000 characters'],
  ])('skips unreadable row %# with a warning that names it', async (row, problem) => {
    const plan = await readPage({ rows: ['8b|1|MEY|Ma|104|', row] });
    expect(plan.substitutions).toHaveLength(1);
    expect(plan.warnings).toEqual([
      expect.stringContaining(`table of 2027-01-12, row 3: ${problem}`),
    ]);
  });

  test('keeps a class that the school does not list, with a warning', async () => {
    const plan = await readPage({ rows: ['AG|1|MEY|Ma|104|'] });
    expect(plan.substitutions[0].classIds).toEqual(['AG']);
    expect(plan.warnings).toEqual(['the class "AG" is not in the school\'s list']);
  });
});

describe('days', () => {
  test.each(['Keine Vertretungen', '#-----'])(
    '"%s" is a released day without entries',
    async (row) => {
      expect(await readPage({ headers: [], rows: [row] })).toMatchObject({
        substitutions: [],
        announcements: [],
        publishedDates: ['2027-01-12'],
      });
    },
  );

  test('a day that is not released is not an empty day', async () => {
    expect(
      await readPage({ headers: [], rows: ['Vertretungen sind nicht freigegeben'] }),
    ).toMatchObject({ publishedDates: [], unpublishedDates: ['2027-01-12'] });
  });

  test('reads several days from one file', async () => {
    const plan = await readPlanContent(
      buildMonitorPage() + buildMonitorPage({ title: '13.1.2027 Mittwoch' }),
    );
    expect(plan.substitutions.map(({ date }) => date)).toEqual(['2027-01-12', '2027-01-13']);
  });

  test('week C does not change the parity', async () => {
    expect((await readPage({ title: '12.1.2027 Dienstag, Woche C' })).weekParity).toBeNull();
  });

  test('a row of one cell is a message to its group', async () => {
    const plan = await readPage({ rows: ['#8b', 'Treffpunkt am Bahnhof'] });
    expect(plan.announcements).toEqual([{ date: '2027-01-12', text: '8b: Treffpunkt am Bahnhof' }]);
  });

  test.each([
    'Abwesende Lehrkräfte|ROT',
    'Betroffene Lehrer|ROT',
    'Es fehlen: ROT, MEY',
    '<b>Abwesende Lehrer:</b><br>ROT<br>MEY',
  ])('leaves "%s" out of the announcements', async (message) => {
    const plan = await readPage({ messages: [message, 'Hitzefrei ab 12 Uhr'] });
    expect(plan.announcements.map(({ text }) => text)).toEqual(['Hitzefrei ab 12 Uhr']);
  });
});
