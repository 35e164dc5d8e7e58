const MAX_CLASS_ID_LENGTH = 40;
const HIGHEST_GRADE = 13;
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
const WHOLE_GRADE =
  /^(?:jahrgang|stufe|jgst|jg)?\.?([a-z]?\d+)(?:\.j|\.?(?:jahrgang|jgst|jg))?\.?$/;
const collator = new Intl.Collator('de', { numeric: true });

/** "Klasse 05 A" and "5a" share the key "5a". */
function toClassKey(text) {
  return text
    .toLowerCase()
    .replace(/^(klassen?|kl\.|class) ?(?=\d)/, '')
    .replace(/(?<!\d)0+(?=\d)/g, '')
    .replace(/[‐-―]/g, '-')
    .replaceAll(' ', '');
}

/** The spelling of a class that the school's list lacks. */
function formatUnlistedClass(text) {
  const key = toClassKey(text);
  return /^\d+[a-z]?$/.test(key) ? key : text.replace(/^0+(?=\d)/, '');
}

function listNumbers(first, last) {
  return Array.from({ length: Math.max(last - first + 1, 0) }, (_, index) => first + index);
}

/** Splits "5a-5c", "5a-c", "5/1-5/3", "5-7", "9-234" and "1112" into their members. */
function splitRange(key) {
  const letterRange = /^(\d+)([a-z])-\1?([a-z])$/.exec(key);
  if (letterRange) {
    const [, grade, first, last] = letterRange;
    const indexes = listNumbers(ALPHABET.indexOf(first), ALPHABET.indexOf(last));
    return indexes.map((index) => grade + ALPHABET[index]);
  }
  const numberRange = /^(\d+[./]|[a-z]*)(\d\d?)-\1(\d\d?)$/.exec(key);
  if (numberRange && Number(numberRange[3]) <= HIGHEST_GRADE) {
    const [, prefix, first, last] = numberRange;
    const numbers = listNumbers(Number(first), Number(last));
    if (numbers.length > 0) return numbers.map((number) => prefix + number);
  }
  const digitList = /^(\d\d?-)(\d{2,9})$/.exec(key);
  if (digitList) return [...digitList[2]].map((digit) => digitList[1] + digit);
  return /^(1\d){2,3}$/.test(key) ? key.match(/1\d/g) : [];
}

/** Splits "5abc". Consecutive letters are a list of classes even without the school's list. */
function splitLetterRun(key) {
  const [, grade, letters] = /^(\d+)([a-z]{2,})$/.exec(key) ?? [];
  return letters && ALPHABET.includes(letters) ? [...letters].map((letter) => grade + letter) : [];
}

/** Converts class cells to class ids in the spelling of the school's list. */
export class ClassNormalizer {
  #classIdsByKey;
  #classIdsByCell = new Map();

  constructor(schoolClassIds) {
    this.#classIdsByKey = new Map(schoolClassIds.map((classId) => [toClassKey(classId), classId]));
  }

  isListed(classId) {
    return this.#classIdsByKey.has(toClassKey(classId));
  }

  /** Returns the sorted class ids of a cell. Classes that the list lacks are kept. */
  normalizeCell(text) {
    if (!this.#classIdsByCell.has(text)) {
      const classIds = (this.isListed(text) ? [text] : text.replace(/[()!]/g, '').split(/[,;]/))
        .map((item) => item.trim())
        .filter((item) => /[\p{L}\d]/u.test(item))
        .flatMap((item) => this.#normalizeItem(item));
      this.#classIdsByCell.set(text, [...new Set(classIds)].sort(collator.compare));
    }
    return this.#classIdsByCell.get(text);
  }

  /** Reads a heading such as "Klasse 5d (Sp)" or "3B 3BF", where a description follows the class. */
  normalizeHeading(heading) {
    const words = heading.replace(/^(Klasse|Class):? /i, '').split(' ', 5);
    for (let wordCount = words.length; wordCount > 1; wordCount -= 1) {
      const prefix = words.slice(0, wordCount).join(' ');
      if (this.isListed(prefix)) return this.normalizeCell(prefix);
    }
    return this.normalizeCell(words[0]);
  }

  #normalizeItem(item) {
    const key = toClassKey(item);
    if (this.#classIdsByKey.has(key)) return [this.#classIdsByKey.get(key)];
    if (key.length > MAX_CLASS_ID_LENGTH && !item.includes(' ')) return [item];

    const courseMatch = /^(.*?\S)\/ \S+$/.exec(item);
    if (courseMatch && !this.isListed(item.slice(courseMatch[1].length + 2))) {
      return this.#normalizeItem(courseMatch[1]);
    }
    const members = [
      this.#listGrade(key),
      this.#splitConcatenation(key),
      splitRange(key),
      splitLetterRun(key),
      this.#splitAtSeparators(item),
    ].find((candidates) => candidates.length > 0);
    return members?.flatMap((member) => this.#normalizeItem(member)) ?? [formatUnlistedClass(item)];
  }

  /** Lists the classes of a whole grade: "11", "11.", "11. Jg.", "6.J", "JG11" or "Q1". */
  #listGrade(key) {
    const grade = WHOLE_GRADE.exec(key)?.[1];
    if (!grade) return [];
    return [...this.#classIdsByKey.keys()].filter(
      (classKey) => /^(?:jg)?([a-z]?\d+)/.exec(classKey)?.[1] === grade,
    );
  }

  /** Splits "6acd", "7abm7c" or "8f/l", but only when every part is a listed class. */
  #splitConcatenation(key) {
    const members = [];
    let remainder = key;
    while (remainder && /[a-z]/.test(key)) {
      const grade = /^[a-z]*\d+/.exec(members.at(-1) ?? '')?.[0];
      const prefix = [...this.#classIdsByKey.keys()]
        .filter((classKey) => classKey && remainder.startsWith(classKey))
        .sort((left, right) => right.length - left.length)[0];
      const member = prefix ?? `${grade}${remainder[0]}`;
      if (!this.#classIdsByKey.has(member)) return [];
      members.push(member);
      remainder = remainder.slice(prefix?.length ?? 1).replace(/^[/+]/, '');
    }
    return members;
  }

  /** Splits "K1/K2" and "5a 5b", but not "5/1" or "BS HW 19". */
  #splitAtSeparators(item) {
    const parts = item.split(/[ /+&]+|\bund\b/).filter(Boolean);
    const isClass = (part) =>
      this.isListed(part) ||
      /^(\d+[a-z]+|[a-z]\d)$/i.test(part) ||
      this.#listGrade(toClassKey(part)).length > 0;
    return parts.length > 1 && parts.every(isClass) ? parts : [];
  }
}
