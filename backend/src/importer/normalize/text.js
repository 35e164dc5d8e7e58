const NEEDS_CLEANING = /[^ -~À-ÿ]| {2}/;

/** Collapses whitespace and removes what PostgreSQL cannot store or a reader cannot see. */
export function cleanText(text) {
  if (!NEEDS_CLEANING.test(text)) return text.trim();
  return text
    .toWellFormed()
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/**
 * Reduces a header or a label to lower-case letters for table look-ups. Umlauts are dropped in
 * every spelling, so that "Schüler", "Schueler" and a wrongly encoded "Sch?ler" share one key.
 */
export function toLookupKey(text) {
  return text
    .toLowerCase()
    .replace(/\B[aou]e|ss/g, '')
    .replace(/[^a-z]/g, '');
}

/** Inverts `{ value: 'name|name' }` into a Map from each name's look-up key to its value. */
export function createLookup(namesByValue) {
  return new Map(
    Object.entries(namesByValue).flatMap(([value, names]) =>
      names.split('|').map((name) => [toLookupKey(name), value]),
    ),
  );
}

/** Joins the distinct non-empty `parts`. */
export function joinDistinct(parts, separator) {
  return [...new Set(parts.filter(Boolean))].join(separator);
}
