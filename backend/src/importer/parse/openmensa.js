import { assertRowCount } from '../limits.js';
import { cleanText } from '../normalize/text.js';
import { findChildren, getChildText, parseXml } from './xml.js';

// A feed without a price for pupils or students charges everyone the "other" price.
const PRICE_ROLES = ['pupil', 'student', 'other'];

function readPrice(meal) {
  const prices = findChildren(meal, 'price');
  const pricesByRole = PRICE_ROLES.map((role) =>
    prices.find((price) => price.attributes.role === role),
  );
  return cleanText(pricesByRole.find(Boolean)?.text ?? '');
}

function readDay(day) {
  const dateText = cleanText(day.attributes.date ?? '');
  if (findChildren(day, 'closed').length > 0) return [{ dateText, isClosed: true }];
  return findChildren(day, 'category').flatMap((category) =>
    findChildren(category, 'meal').map((meal) => ({
      dateText,
      name: getChildText(meal, 'name'),
      category: cleanText(category.attributes.name ?? ''),
      price: readPrice(meal),
      notes: findChildren(meal, 'note').map((note) => cleanText(note.text)),
      allergens: '',
    })),
  );
}

/** Reads an OpenMensa v2 feed into `{ rows, warnings }` with MenuRows. */
export function parseOpenMensa(xml) {
  const rows = findChildren(parseXml(xml), 'canteen')
    .flatMap((canteen) => findChildren(canteen, 'day'))
    .flatMap((day, dayIndex) =>
      readDay(day).map((row, index) => ({
        ...row,
        location: `day ${dayIndex + 1}, meal ${index + 1}`,
      })),
    );
  assertRowCount(rows.length);
  return { rows, warnings: [] };
}
