import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { readAccounts } from '../../src/importer/read-accounts.js';
import { buildWorkbook, writeFiles } from './helpers.js';

async function readContent(content) {
  const [filePath] = await writeFiles({ accounts: content });
  return readAccounts(filePath);
}

const CSV = 'Klasse;PASSWORT;Benutzername\n8b;007; Anna.Müller \n5a;Grüße  42;jörg\n';
const ACCOUNTS = [
  { username: 'anna.müller', password: '007' },
  { username: 'jörg', password: 'Grüße  42' },
];

test.each([
  ['UTF-8', CSV],
  ['Windows-1252', iconv.encode(CSV, 'windows-1252')],
  ['UTF-16 with tabs', iconv.encode(CSV.replaceAll(';', '\t'), 'utf16le', { addBOM: true })],
  ['decomposed umlauts in a username', CSV.replace('jörg', 'jörg'.normalize('NFD'))],
  ['a title and commas', `Zugänge 2027\n\n${CSV.replaceAll(';', ',')}`],
  ['xlsx', await buildWorkbook({ Konten: CSV.split('\n').map((line) => line.split(';')) })],
])('reads accounts from %s', async (_variant, content) => {
  expect(await readContent(content)).toEqual(ACCOUNTS);
});

test('lists every bad and duplicate row, and no password', async () => {
  const rows = [
    'anna,secret1',
    ',secret2',
    'ben,',
    'ANNA,secret3',
    'cem,secret4,secret5',
    `dora,${'secret'.repeat(40)}`,
  ];
  const error = await readContent(`username,password\n${rows.join('\n')}\n`).catch(
    (thrown) => thrown,
  );
  expect(
    error.message
      .split('\n')
      .slice(1)
      .map((line) => line.trim()),
  ).toEqual([
    'row 3: the username is empty',
    'row 4: the password is empty',
    'row 5: the username "anna" repeats row 2',
    'row 6: the row has more cells than the header; quote values that contain the delimiter',
    'row 7: the password is longer than 200 characters',
  ]);
  expect(error.message).not.toContain('secret');
});

test.each([
  [
    'a list without passwords',
    'Nachname;Vorname\nMüller;Anna\n',
    'the columns Username and Password',
  ],
  ['a header without rows', 'username;password\n', 'holds no accounts'],
  [
    'two username columns',
    'Login;Account;Passwort\na;b;c\n',
    '"Login" and "Account" could each hold the username',
  ],
  ['a rounded password', 'username;password\nanna;1,23457E+11\n', 'scientific notation'],
  [
    'a password stored as a number',
    await buildWorkbook({
      Konten: [
        ['username', 'password'],
        ['anna', 7],
      ],
    }),
    'sheet "Konten", row 2: the password is stored as a number',
  ],
])('refuses %s', async (_description, content, message) => {
  await expect(readContent(content)).rejects.toThrow(message);
});
