import { extractCodes, listAllergens } from './allergens.js';
import { getDishCategory } from './dish-category.js';

const PRICE_IN_NAME = /\(?(\d{1,3}[.,]\d\d) ?(?:€|EUR)\)?/;

/** Converts "4,20 €", "4.2" or "4,-" to cents. Returns null for anything else, such as "1.234". */
export function parsePriceCents(text) {
  const amount = text.replace(/€|euro?/gi, '').trim();
  const match = /^(\d{1,3})(?:[.,](?:(\d\d?)|[-–]+))?$/.exec(amount);
  return match && Number(match[1]) * 100 + Number((match[2] ?? '').padEnd(2, '0'));
}

// Converted feeds append an order status, or the price followed by the name once more.
function cleanName(rawName) {
  const [name, , rest = ''] = rawName.replace(/⚠.*/, '').split(PRICE_IN_NAME);
  const isRepetition = rest.trim().startsWith(name.trim().split(/[ ,]/)[0]) && name.trim() !== '';
  return extractCodes(isRepetition ? name : `${name} ${rest}`).remainder;
}

/** Converts a MenuRow to a Dish. */
export function normalizeDish(row) {
  return {
    name: cleanName(row.name),
    category: getDishCategory(row),
    priceCents: parsePriceCents(row.price || (PRICE_IN_NAME.exec(row.name)?.[1] ?? '')),
    allergens: listAllergens(row),
  };
}
