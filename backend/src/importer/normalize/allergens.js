const BRACKETS = /[([]([^()[\]]*)[)\]]/g;
const CODE = /^(\p{L}{1,2}\d{0,2}|[1-9]\d?[a-z]?)$/iu;
const CODE_IN_LIST = /^(\p{L}{1,3}\d{0,2}|[1-9]\d?[a-z]?)$/iu;
const DIET_CODE = /^(v|vg|veg)$/i;
const ALLERGEN_LABEL = /^(haupt)?(allergene?|allergens|zusatzstoffe|enthält|contains)( ?: ?| )/i;
const ALLERGEN_WORD = new RegExp(
  'gluten|getreide|weizen|roggen|gerste|hafer|dinkel|kamut|krebs|garnele|\\bei\\b|eier|eiwei|' +
    'fisch|nuss|nüsse|soja|milch|la[ck]tose|schalenfr|mandel|cashew|pistazie|pe[ck]an|macadamia|' +
    'sellerie|senf|sesam|schwefel|sulfi|lupine|weichtier|muschel|wheat|barley|\\brye|\\boat|egg|' +
    'fish|nuts?\\b|soy|milk|dairy|celery|mustard|sulph|lupin|mollus|crustace',
  'i',
);
const NEGATION = /(?<!\p{L})\p{L}{1,20}[- ]?(frei\p{L}*|free)|\b(ohne|without) \p{L}+/giu;
// Notes about diet, meat, origin, nutrition and side dishes.
const OTHER_NOTE = new RegExp(
  'veg(an|etari|gie)|fleisch|\\b(rind|schwein|geflügel|lamm|pute|huhn|wild)|ampel|klima|' +
    '\\b(bio|msc|asc|co2|regional|halal|k?cal|kj)\\b|beilage|sauce|soße|frei\\b|free\\b|^ohne ',
  'i',
);
const MAX_UNKNOWN_NOTE_WORD_COUNT = 4;

/** Splits "ACDG", but not words such as "BIO" or "MSC". */
function splitLetterCodes(text) {
  const isCodeRun = /^[A-R]{2,14}$/.test(text) && new Set(text).size === text.length;
  return isCodeRun && !/^(BIO|EI|RIND|MILCH)$/.test(text) ? [...text] : [text];
}

/** Returns the codes in `text`, or null when it holds anything else. */
function parseCodes(text) {
  const items = text
    .split(/[,;/]/)
    .map((item) => item.trim())
    .filter(Boolean);
  if (items.length > 1) return items.every((item) => CODE_IN_LIST.test(item)) ? items : null;
  const codes = items.flatMap((item) => item.split(' ')).flatMap(splitLetterCodes);
  const isQuantity = /\d (g|kg|l|ml|cl|st|x)$/.test(text);
  return codes.length > 0 && !isQuantity && codes.every((code) => CODE.test(code)) ? codes : null;
}

function namesAllergen(text) {
  return ALLERGEN_WORD.test(text.replace(NEGATION, ''));
}

/** Splits a list at commas outside brackets. */
function splitList(list) {
  return (list.match(/(?:[^,;(]|\([^()]*\)|\()+/g) ?? [])
    .map((item) => item.trim())
    .flatMap((item) => parseCodes(item) ?? [item])
    .filter((item) => /[\p{L}\d]/u.test(item) && !/^(keine|none)$/i.test(item));
}

/** Removes bracketed codes such as "(A, C)" or "[A1,10]" from `text` and returns both parts. */
export function extractCodes(text) {
  const codes = [];
  const remainder = text.replace(BRACKETS, (brackets, content) => {
    const bracketCodes = parseCodes(content);
    if (bracketCodes) codes.push(...bracketCodes);
    return bracketCodes ? ' ' : brackets;
  });
  return { codes, remainder: remainder.replace(/ +/g, ' ').replaceAll(' ,', ',').trim() };
}

export function isDietCode(text) {
  return DIET_CODE.test(text);
}

// A note that is not known to be something else is kept: a wrong entry is safer than a missing one.
function readNote(note) {
  const { codes, remainder } = extractCodes(note);
  const text = remainder.replace(ALLERGEN_LABEL, '');
  const textCodes = parseCodes(text);
  if (textCodes) return [...codes, ...textCodes];
  const isUnknown =
    codes.length === 0 &&
    !OTHER_NOTE.test(text) &&
    text.split(' ').length <= MAX_UNKNOWN_NOTE_WORD_COUNT;
  return text !== remainder || namesAllergen(text) || isUnknown ? [...codes, text] : codes;
}

/** Collects a MenuRow's allergens and additives, as written, from its name, notes and list. */
export function listAllergens({ name, notes, allergens }) {
  const { codes, remainder } = extractCodes(name);
  const wordsInName = [...remainder.matchAll(BRACKETS)]
    .flatMap(([, content]) => splitList(content.replace(ALLERGEN_LABEL, '')))
    .filter((item) => namesAllergen(item) || /^[A-R]\d?$/.test(item));
  const listed = splitList(allergens.replace(/^[([]([^()[\]]*)[)\]]$/, '$1'));
  const items = [...codes, ...wordsInName, ...notes.flatMap(readNote), ...listed];
  return [...new Set(items)].filter((item) => item !== '' && !isDietCode(item));
}
