import { describe, expect, test } from 'vitest';
import { ClassNormalizer } from '../../src/importer/normalize/classes.js';
import { findPlanField } from '../../src/importer/normalize/columns.js';
import { parseDate } from '../../src/importer/normalize/dates.js';
import { parsePeriods } from '../../src/importer/normalize/periods.js';
import { normalizeTeachers } from '../../src/importer/normalize/teachers.js';
import { readMonitorRows, TODAY } from './helpers.js';

describe('classes', () => {
  test('scenario 7: 5a matches "5a", "5abc" and "05A", and K2 matches "K1/K2"', async () => {
    const cells = ['5a', '15a', '5abc', '05A', '5b, 6a', 'K1/K2'];
    const entries = await readMonitorRows(
      'Klasse|Stunde',
      ...cells.map((cell, index) => `${cell}|${index + 1}`),
    );
    const findPeriods = (classId) =>
      entries.filter((entry) => entry.classIds.includes(classId)).map((entry) => entry.periodFrom);
    expect(findPeriods('5a')).toEqual([1, 3, 4]);
    expect(findPeriods('K2')).toEqual([6]);
  });

  test.each([
    ['05 A,06 D', '5a 6d', '5a|6d'],
    ['06ACD', '6a 6b 6c 6d', '6a|6c|6d'],
    ['7abM7c', '7a 7b M7c', '7a|7b|M7c'],
    ['7EM', '7e 7EM 7m', '7EM'],
    ['3AF', '3a', '3AF'],
    ['8F/L', '8F/L', '8F/L'],
    ['5a 5b', '5a 5b', '5a|5b'],
    ['5a-5c', '5a 5b 5c 5d', '5a|5b|5c'],
    ['5/1-5/2', '5/1 5/2 5/3', '5/1|5/2'],
    ['5/1', '5a', '5/1'],
    ['5-7', '5a 6a 7a 8a', '5a|6a|7a'],
    ['1112', '11 12a 12b', '11|12a|12b'],
    ['09-23', '9-1 9-2 9-3', '9-2|9-3'],
    ['11. Jg.', '1a 11a 11b', '11a|11b'],
    ['6.J', '6a 6J 7a', '6a|6J'],
    ['7', '7.1 7.2 17', '7.1|7.2'],
    ['11', '11 11a', '11'],
    ['11.', '11', '11'],
    ['JG11/ de3', '11', '11'],
    ['(08B, 08A)', '8a 8b', '8a|8b'],
    ['12 Abi', '12', '12 Abi'],
    ['5abc', '', '5a|5b|5c'],
    ['( )', '5a', ''],
  ])('"%s" with the classes "%s" is %s', (cell, schoolClasses, expected) => {
    const normalizer = new ClassNormalizer(schoolClasses.split(' ').filter(Boolean));
    expect(normalizer.normalizeCell(cell).join('|')).toBe(expected);
  });
});

describe('dates', () => {
  test.each([
    '12.1.27',
    '12. 1. 2027',
    'Di, 12.01.2027',
    '12.1.',
    '2027-1-12',
    '2027-01-12T00:00:00Z',
    '12.01.2027 00:00',
    '12. Januar 2027',
    'Jan 12, 2027',
    '12-Jan-27',
    '20270112',
    '46399',
  ])('"%s" is 12 January', (text) => {
    expect(parseDate(text, TODAY, 'row 1')).toBe('2027-01-12');
  });

  test.each(['13/01/2027', '1/13/27'])('"%s" can only be 13 January', (text) => {
    expect(parseDate(text, TODAY, 'row 1')).toBe('2027-01-13');
  });

  test('a missing year is the closest one', () => {
    expect(parseDate('22.12.', TODAY, 'row 1')).toBe('2026-12-22');
  });

  test.each(['29.2.2027', '12.13.2027', 'Stand: 12.1.2027', '11.1.-15.1.', 'morgen', ''])(
    '"%s" is no date',
    (text) => {
      expect(parseDate(text, TODAY, 'row 1')).toBeNull();
    },
  );
});

describe('periods', () => {
  test.each([
    ['3', 3, 3, false],
    ['3. Std.', 3, 3, false],
    ['3.0', 3, 3, false],
    ['0-3', 0, 3, false],
    ['3. – 4.', 3, 4, false],
    ['3+4', 3, 4, false],
    ['12 - 14', 12, 14, false],
    ['0/1', 1, 1, true],
    ['8/', 9, 9, true],
  ])('"%s" is %i to %i', (text, periodFrom, periodTo, isBreakSupervision) => {
    expect(parsePeriods(text)).toEqual({ periodFrom, periodTo, isBreakSupervision });
  });

  test.each(['', '/', '4-3', '1, 3', '1 2', '3.4', '08:00', '104'])('"%s" is no period', (text) => {
    expect(parsePeriods(text)).toBeNull();
  });
});

test.each([
  ['MEY,MÜL', 'MEY, MÜL'],
  ['MEY/MÜL; MEY', 'MEY, MÜL'],
  ['MEY, +', 'MEY'],
  ['Frau Dr. Rothe', 'Frau Dr. Rothe'],
  ['---', null],
])('the teacher cell "%s" is %s', (cell, expected) => {
  expect(normalizeTeachers(cell)).toBe(expected);
});

test.each([
  ['classes', 'Klasse(n)/Jgst|Class(es)|betr. Klasse(n)|Kl.'],
  ['originalClasses', '(Klasse(n))|statt Klasse(n)|Klasse_alt'],
  ['period', 'Stu|Block|Klasse Stunde|Lernzeit|UE|Pos'],
  ['newSubject', 'Vertretungs- fach|Fach neu|Neues Fach|V Fach|Vertretung Fach / Kurs'],
  [
    'originalSubject',
    '(Kurs/Fach)|(Subject)|planmäßiges Fach|Fach / Kurs nach Plan|von / für|Original Fach',
  ],
  [
    'newTeacher',
    'Vertreter(in)|Sub-T.|Vertretungslehrkraft|VLehrer Bezeichnung|Substitute teacher',
  ],
  ['originalTeacher', '(Leh)|- für -|statt Leh.|Lehrer n. Plan|Lehrkraft nach Plan|abwes. Lehrer'],
  ['newRoom', 'Raum neu(!)|neuer Raum|VRaum'],
  ['cancelled', 'Entf.|frei/EA|fällt aus|f\ufffdllt aus|faellt aus'],
  ['movedTo', '(Le.) nach|verschoben nach'],
  ['note', 'Vertr-Text-2|Bemerkungen (Leh.)|Hinweise !|VText'],
])('recognises the headers of %s', (field, headers) => {
  for (const header of headers.split('|')) expect(findPlanField(header), header).toBe(field);
});

test('an empty header names no field', () => {
  expect(findPlanField('')).toBeNull();
});
