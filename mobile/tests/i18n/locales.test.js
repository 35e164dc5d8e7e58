import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import german from '../../src/i18n/locales/de.json';
import english from '../../src/i18n/locales/en.json';
import { getTranslator } from '../../src/i18n/translator';
import { createLocalTime, NEXT_MONDAY, TUESDAY } from '../support/clock';
import { catalog } from '../support/fixtures';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

/** Replaces each text with its sorted placeholders. */
function extractPlaceholders(node) {
  if (typeof node === 'string') return [...new Set(node.match(/%\{\w+\}/g))].sort();
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, extractPlaceholders(child)]),
  );
}

function findLiteralKeys() {
  const pattern = new RegExp(`(?<=')(?:${Object.keys(english).join('|')})\\.[\\w.]+(?=')`, 'g');
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => source.match(pattern) ?? []);
}

test('both languages have the same keys and placeholders', () => {
  expect(extractPlaceholders(german)).toEqual(extractPlaceholders(english));
});

test('every key that the source code names is translated', () => {
  const keys = findLiteralKeys();

  expect(keys).toContain('signIn.submit');
  keys.forEach((key) => expect(english).toHaveProperty(key));
});

test('the subjects include Geology, Literature and Theatre, and Electronics club', () => {
  expect(catalog.subjects.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['Geology', 'Literature and Theatre', 'Electronics club']),
  );
});

test('every built-in subject has a name', () => {
  expect(catalog.subjects.filter(({ name }) => !name)).toEqual([]);
});

test.each([
  [['tr', 'de'], 'de'],
  [['en', 'de'], 'en'],
  [['tr'], 'en'],
])('the system languages %j give %s', (languageCodes, expectedLanguage) => {
  const locales = languageCodes.map((languageCode) => ({ languageCode }));

  expect(getTranslator('system', locales).language).toBe(expectedLanguage);
});

test.each([
  [NEXT_MONDAY, '07:10'],
  [TUESDAY, 'Tuesday 07:10'],
  ['2027-01-11', '11 Jan 07:10'],
])('on 18 January, a timestamp of %s reads %p', (date, expectedText) => {
  const timestamp = createLocalTime(date, '07:10');

  expect(getTranslator('en').formatTimestamp(timestamp, NEXT_MONDAY)).toBe(expectedText);
});
