import { expect, test } from 'vitest';
import { readMonitorRows } from './helpers.js';

test.each([
  ['Statt-Vertretung', 'substitute'],
  ['Teil-Vtr.', 'substitute'],
  ['Freisetzung', 'cancelled'],
  ['Fällt aus', 'cancelled'],
  ['Raum-Vtr.', 'roomChange'],
  ['Raum\ufffdnderung', 'roomChange'],
  ['Tausch', 'shifted'],
  ['KLAUSUR', 'exam'],
  ['Veranst.', 'other'],
  ['k e i n e A B S E N Z', 'substitute'],
  ['-> 8.3. / 6', 'substitute'],
])('the label "%s" on a row with a substitute gives %s', async (label, kind) => {
  expect(await readMonitorRows('Klasse|Stunde|Vertreter|Art', `8b|1|MEY|${label}`)).toMatchObject([
    { kind, note: null },
  ]);
});

test.each([
  ['MEY|ROT|Ma|Ma|104|104|||', 'substitute'],
  ['???|ROT|Ma|Ma|104|104|||', 'substitute'],
  ['---|ROT|---|Ma|---|104|||', 'cancelled'],
  ['<s>ROT</s>||<s>Ma</s>||---||||', 'cancelled'],
  ['*Frei|ROT|Ma|Ma|104|104|||', 'cancelled'],
  ['+|ROT|Ma|Ma|104|104|||f.a.', 'cancelled'],
  ['ROT|ROT|Ma|Ma|104|104||x|', 'cancelled'],
  ['ROT|ROT|Ma|Ma|104|104|||Test entfällt', 'other'],
  ['ROT|ROT|Ma|Ma|210|104|||', 'roomChange'],
  ['MEY|ROT|Ma|De|104|104|Do-14.1. / 6||', 'shifted'],
  ['ROT|ROT|Ma|Ma|Aula|104|||Klausur', 'exam'],
  ['+|ROT|Ma|Ma|104|104|||', 'other'],
])('without a label, %s gives %s', async (cells, kind) => {
  const header = 'Klasse|Stunde|Vertreter|(Lehrer)|Fach|(Fach)|Raum|(Raum)|Vertr. von|Entfall|Text';
  expect(await readMonitorRows(header, `8b|1|${cells}`)).toMatchObject([{ kind }]);
});

test('"Entfall" under "(Le.) nach" cancels only a lesson that has no room', async () => {
  const entries = await readMonitorRows(
    'Klasse|Stunde|Vertreter|Raum|(Le.) nach',
    '8b|1|MEY|---|Entfall',
    '8b|2|MEY|104|Entfall',
  );
  expect(entries.map(({ kind }) => kind)).toEqual(['cancelled', 'substitute']);
});

test('an unknown label gives "other" and stays in the note', async () => {
  expect(
    await readMonitorRows('Klasse|Stunde|Art|Text', '8b|1|Videostunde|Link folgt'),
  ).toMatchObject([{ kind: 'other', note: 'Videostunde; Link folgt' }]);
});

test('unsupervised study keeps its wording when nothing else shows that the teacher is missing', async () => {
  expect(await readMonitorRows('Klasse|Stunde|Art', '8b|1|Vtr. ohne Lehrer')).toMatchObject([
    { kind: 'other', note: 'Vtr. ohne Lehrer' },
  ]);
});

test('a lesson that has moved away names its new time', async () => {
  expect(
    await readMonitorRows('Klasse|Stunde|Art|verlegt nach', '8b|1|Entfall|Do-14.1. / 6'),
  ).toMatchObject([{ kind: 'cancelled', note: 'verlegt nach Do-14.1. / 6' }]);
});
