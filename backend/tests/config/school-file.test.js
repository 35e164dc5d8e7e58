import { expect } from 'vitest';
import { readSchoolFile } from '../../src/config/school-file.js';
import { SCHOOL_FILE_CONTENT } from '../support/database.js';
import { test } from '../support/fixtures.js';

const NAME = 'Käthe-Kollwitz-Gymnasium Süd';
const TEXT = JSON.stringify({ ...SCHOOL_FILE_CONTENT, name: NAME }, null, 2);

test.for([
  ['UTF-8 with a byte order mark', `\uFEFF${TEXT}`],
  ['UTF-16', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
  ['Windows-1252', Buffer.from(TEXT, 'latin1')],
  ['a comment and a trailing comma', `// 2027\n${TEXT.replace('"K2"', '"K2",')}`],
])('a file in %s is read', async ([, content], { writeTemporaryFile }) => {
  const school = await readSchoolFile(await writeTemporaryFile('school.json', content));
  expect(school.name).toBe(NAME);
});

test('control characters and no-break spaces become spaces', async ({ writeTemporaryFile }) => {
  const content = JSON.stringify({ ...SCHOOL_FILE_CONTENT, name: 'Test\u00a0School\0' });
  const school = await readSchoolFile(await writeTemporaryFile('school.json', content));
  expect(school.name).toBe('Test School');
});

test('a syntax error names the file and the line', async ({ writeTemporaryFile }) => {
  const filePath = await writeTemporaryFile('school.json', '{\n"name": "A"\n"classes": []\n}');
  await expect(readSchoolFile(filePath)).rejects.toThrow(/school\.json.* at 3:1/);
});

test.for([
  [{ timeZone: undefined }, 'timeZone is missing'],
  [{ timeZone: 'Berlin' }, 'timeZone = "Berlin"'],
  [{ holiday: [] }, 'Unrecognized key: "holiday"'],
  [{ classes: ['8b', '8B'] }, 'classes[1] = "8B": is listed twice'],
  [{ weekParity: { referenceMonday: '2027-01-12', referenceParity: 'A' } }, 'must be a Monday'],
  [{ weekParity: { referenceMonday: '11.01.2027', referenceParity: 'A' } }, '"11.01.2027"'],
  [{ periods: [{ period: 1, startTime: '7:45', endTime: '08:30' }] }, 'startTime = "7:45"'],
  [{ periods: [{ period: 1, startTime: '08:30', endTime: '07:45' }] }, 'must end after'],
  [{ holidays: [{ name: 'A', startDate: '2027-02-12', endDate: '2027-02-08' }] }, 'holidays[0]'],
  [{ legalNoticeUrl: 'javascript:alert(1)' }, 'legalNoticeUrl'],
])('%j is refused', async ([fields, expectedMessage], { writeTemporaryFile }) => {
  const content = JSON.stringify({ ...SCHOOL_FILE_CONTENT, ...fields });
  await expect(readSchoolFile(await writeTemporaryFile('school.json', content))).rejects.toThrow(
    expectedMessage,
  );
});
