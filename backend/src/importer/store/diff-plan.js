import { randomUUID } from 'node:crypto';
import { computeEntryHash, getContentKey, MATCH_KEY_FUNCTIONS } from './entry-keys.js';

/** Deduplicates and sorts by content, so that the result never depends on the row order. */
function sortByContent(entries) {
  const entryByKey = new Map(entries.map((entry) => [getContentKey(entry), entry]));
  return [...entryByKey.keys()].sort().map((key) => entryByKey.get(key));
}

function groupByKey(entries, getKey) {
  const groups = new Map();
  for (const entry of entries) {
    const key = getKey(entry);
    if (!key) continue;
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(entry);
  }
  return groups;
}

/** Returns a one-to-one Map from imported entries to the stored entries that they continue. */
function matchEntries(importedEntries, storedEntries) {
  const matches = new Map();
  const unmatchedEntries = new Set(importedEntries);
  for (const removed of [false, true]) {
    const candidates = new Set(storedEntries.filter((entry) => entry.removed === removed));
    for (const getKey of MATCH_KEY_FUNCTIONS) {
      if (unmatchedEntries.size === 0) return matches;
      const candidatesByKey = groupByKey(candidates, getKey);
      for (const entry of unmatchedEntries) {
        const match = candidatesByKey.get(getKey(entry))?.pop();
        if (!match) continue;
        matches.set(entry, match);
        unmatchedEntries.delete(entry);
        candidates.delete(match);
      }
    }
  }
  return matches;
}

/**
 * Compares the stored entries of the imported dates, removed ones included, with the imported ones.
 *
 * @returns `currentEntries`, the imported entries with id and hash, and `changedEntries`, the
 *   entries to write: new, changed, restored and newly removed ones.
 */
export function diffPlan(storedEntries, importedEntries) {
  const hashedEntries = sortByContent(
    importedEntries.map((entry) => ({ ...entry, hash: computeEntryHash(entry), removed: false })),
  );
  const matches = matchEntries(hashedEntries, storedEntries);
  const currentEntries = [];
  const changedEntries = [];

  for (const hashedEntry of hashedEntries) {
    const match = matches.get(hashedEntry);
    const entry = { ...hashedEntry, id: match?.id ?? randomUUID() };
    currentEntries.push(entry);
    if (!match || match.removed || getContentKey(match) !== getContentKey(entry)) {
      changedEntries.push(entry);
    }
  }

  const matchedEntries = new Set(matches.values());
  for (const entry of storedEntries) {
    if (!entry.removed && !matchedEntries.has(entry)) {
      changedEntries.push({ ...entry, removed: true });
    }
  }
  return { currentEntries, changedEntries };
}
