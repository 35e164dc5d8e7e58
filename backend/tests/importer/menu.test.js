import { describe, expect, test } from 'vitest';
import { normalizeDish, parsePriceCents } from '../../src/importer/normalize/dish.js';
import { readMenu } from '../../src/importer/read-menu.js';
import {
  buildWorkbook,
  getFixturePath,
  getTemplatePath,
  readFixture,
  readMenuContent,
  TODAY,
} from './helpers.js';

const readLines = (...lines) => readMenuContent(`${lines.join('\n')}\n`);
const buildDish = (fields) =>
  normalizeDish({ name: 'Eintopf', category: '', price: '', notes: [], allergens: '', ...fields });

test('reads an OpenMensa feed', async () => {
  expect(await readMenu([getFixturePath('openmensa.xml')], { today: TODAY })).toEqual({
    days: [
      {
        date: '2027-01-11',
        closed: false,
        dishes: [
          {
            name: 'Käsespätzle',
            category: 'vegetarian',
            priceCents: 380,
            allergens: ['A', 'C', 'Milch & Milcherzeugnisse'],
          },
          { name: 'Apfelmus', category: 'dessert', priceCents: null, allergens: [] },
        ],
      },
      { date: '2027-01-12', closed: true, dishes: [] },
    ],
    warnings: [],
  });
});

test.each([
  ['a login page', '<html><body>Anmelden</body></html>', 'not an OpenMensa feed'],
  [
    'a feed that is cut off',
    (await readFixture('openmensa.xml')).split('</canteen>')[0],
    'cut off',
  ],
  ['a sheet without a dish column', 'Datum;Preis\n11.1.27;4\n', 'the columns Date and Dish'],
  [
    'weekdays without a week',
    'Tag;Gericht\nMontag;Eintopf\n',
    'row 2: "Montag" is a weekday without a date',
  ],
  [
    'a sheet without a readable row',
    'Datum;Gericht\nbald;Eintopf\n',
    'row 2: the date "bald" cannot be read',
  ],
])('%s fails', async (_description, content, message) => {
  await expect(readMenuContent(content)).rejects.toThrow(message);
});

describe('sheets', () => {
  test('reads the documented template', async () => {
    expect(await readMenu([getTemplatePath('menu.csv')], { today: TODAY })).toMatchObject({
      days: [
        {
          date: '2027-01-11',
          dishes: [
            {
              name: 'Hähnchencurry mit Reis',
              category: 'main',
              priceCents: 420,
              allergens: ['G', 'I'],
            },
            { category: 'vegetarian' },
            { category: 'dessert', allergens: [] },
          ],
        },
        { date: '2027-01-12', closed: false },
        { date: '2027-01-13', closed: true, dishes: [] },
      ],
      warnings: [],
    });
  });

  test('reads a workbook', async () => {
    const rows = [
      ['Price', 'Dish', 'Date'],
      [4.1 + 0.1, 'Eintopf', new Date('2027-01-11')],
    ];
    expect((await readMenuContent(await buildWorkbook({ Menu: rows }))).days).toMatchObject([
      { date: '2027-01-11', dishes: [{ name: 'Eintopf', priceCents: 420 }] },
    ]);
  });

  test('reads one column for each course, with the week from the title', async () => {
    const menu = await readLines(
      'Speiseplan ab 11.01.2027',
      'Tag;Menü 1;Preis;Vegetarisch;Preis;Dessert',
      'Mittwoch;"Gulasch\nmit Nudeln (A)";4,40 €;Ofengemüse;3,90 €;-',
    );
    expect(menu.days).toMatchObject([
      {
        date: '2027-01-13',
        dishes: [
          { name: 'Gulasch mit Nudeln', category: 'main', priceCents: 440, allergens: ['A'] },
          { name: 'Ofengemüse', category: 'vegetarian', priceCents: 390 },
        ],
      },
    ]);
  });

  test("reads a caterer's export with diet codes and the students' price", async () => {
    const menu = await readLines(
      'datum;tag;warengruppe;name;kennz;preis;stud;bed;gast',
      '11.01.2027;Mo;HG1;Linsendal (3,I);VG;2,80 / 4,00;2,80;4,00;5,00',
    );
    expect(menu.days[0].dishes).toEqual([
      { name: 'Linsendal', category: 'vegetarian', priceCents: 280, allergens: ['3', 'I'] },
    ]);
  });

  test.each([
    ['11.1.27;Auflauf;1.234', 'row 3: the price "1.234" cannot be read'],
    ['11.1.27;;4,20', 'row 3: the dish has no name'],
  ])('warns of the row %s', async (row, warning) => {
    const menu = await readLines('Datum;Gericht;Preis', '11.1.27;Eintopf;4', row);
    expect(menu.warnings).toEqual([expect.stringContaining(warning)]);
  });
});

describe('dishes', () => {
  test.each([
    ['4,20 €', 420],
    ['EUR 4.2', 420],
    ['6', 600],
    ['4,-', 400],
    ['0.90', 90],
    ['', null],
  ])('the price "%s" is %s cents', (text, cents) => {
    expect(parsePriceCents(text)).toBe(cents);
  });

  test.each([
    ['Eintopf⚠️Bestellzeit abgelaufen', 'Eintopf'],
    ['Eintopf, Obst 4,20 € Eintopf [A1,10,] Obst', 'Eintopf, Obst'],
    ['Eintopf (ACG), Brot', 'Eintopf, Brot'],
    ['Bratwurst (Schwein)', 'Bratwurst (Schwein)'],
    ['Milch (BIO) (0,2 l)', 'Milch (BIO) (0,2 l)'],
  ])('the name "%s" becomes "%s"', (name, expected) => {
    expect(buildDish({ name }).name).toBe(expected);
  });

  test.each([
    [{ name: 'Eintopf 4,20 € Eintopf [A1,10,] Obst [G]' }, ['A1', '10', 'G']],
    [{ name: 'Kuchen (enthält Walnüsse)' }, ['Walnüsse']],
    [{ notes: ['mit Dip (1, G) und einer Beilage nach Wahl'] }, ['1', 'G']],
    [{ notes: ['Eier, Eiprodukte', 'Einkorn'] }, ['Eier, Eiprodukte', 'Einkorn']],
    [{ notes: ['grün (Ampel)', 'vegan', 'glutenfrei', 'Rind'] }, []],
    [{ allergens: 'A C 2' }, ['A', 'C', '2']],
    [{ allergens: 'Gluten (Weizen, Hafer); Milch' }, ['Gluten (Weizen, Hafer)', 'Milch']],
  ])('%j has the allergens %j', (fields, allergens) => {
    expect(buildDish(fields).allergens).toEqual(allergens);
  });

  test.each([
    'Putengyros',
    'Nudeln mit Thunfisch',
    'Gemüse mit Bratwurst',
    'Kartoffelsuppe mit Würstchen',
    'Linseneintopf Bockwurst',
    'Käse-Bratwurst',
    'Spaghetti Bolognese',
    'Chicken wrap',
  ])('"%s" is not vegetarian, whatever its label says', (name) => {
    expect(buildDish({ name, category: 'Vegetarisch', notes: ['vegan'] }).category).toBe('main');
  });

  test.each([
    'Gemüseschnitzel',
    'vegane Bratwurst',
    'Linsen-Bolognese',
    'Flammkuchen',
    'Oldenburger Auflauf',
    'Chili ohne Fleisch',
  ])('"%s" is vegetarian when its label says so', (name) => {
    expect(buildDish({ name, notes: ['vegetarisch'] }).category).toBe('vegetarian');
  });

  test('a side dish stays one when it is vegan', () => {
    expect(buildDish({ category: 'Beilagen', notes: ['vegan'] }).category).toBe('other');
  });
});
