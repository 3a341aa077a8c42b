import { createNameKey } from '../core/localities/tokenizeAddress.js';
import { groupBy } from '../core/collections.js';
import { createPhoneticKey, isOneEditApart } from './spelling.js';
import {
  createConsonantFilter,
  createConsonantKey,
  getTransliterationCost,
} from './transliteration.js';
import { isLatin } from './vocabulary.js';

// A cost is the fraction of a match's score that an inexact spelling loses.
const PHONETIC_COST = 0.15;
export const TYPO_COST = 0.25;
const MIN_TRANSLITERATION_COST = 0.1;
const TRANSLITERATION_COST_SCALE = 0.2;

const MIN_INEXACT_LENGTH = 3;
const MIN_TYPO_LENGTH = 4;

/** The Hebrew and Arabic articles alternate in names: הגליל and אלגליל. */
const removeArticle = (name) => name.replace(/^(?:ה|אל ?)/, '');

/** Groups `entries` by key, and returns the table's `getKeys()` and `getEntries(key)`. */
function createTable(entries, getKey) {
  const table = groupBy(entries, getKey);
  // Most keys have one entry, and an array for each would be much of the geocoder's memory.
  table.forEach((group, key) => table.set(key, group.length === 1 ? group[0] : group.slice()));
  return { getKeys: () => table.keys(), getEntries: (key) => [].concat(table.get(key) ?? []) };
}

/**
 * Indexes `entries`, each with a normalized `name`. Look-ups take a normalized name and return
 * `{ entry, spellingCost }` for each match. Every table is built on its first use.
 */
export function createNameIndex(entries) {
  let entriesByKey;
  let entriesByPhoneticKey;
  let entriesByConsonantKey;
  let keysByStart;
  let keysByEnd;

  const createMatches = (matchedEntries, spellingCost) =>
    matchedEntries.map((entry) => ({ entry, spellingCost }));

  function findExact(name) {
    entriesByKey ??= createTable(entries, (entry) => createNameKey(entry.name));
    return createMatches(entriesByKey.getEntries(createNameKey(name)), 0);
  }

  function findPhonetic(name) {
    entriesByPhoneticKey ??= createTable(entries, (entry) => createPhoneticKey(entry.name));
    const phoneticKey = createPhoneticKey(name);
    const letterCount = createNameKey(name).length;
    // Two or three consonants are shared by unrelated names, unless the rest is nearly the same.
    const isSimilar = (entry) =>
      phoneticKey.length > MIN_INEXACT_LENGTH ||
      isOneEditApart(createNameKey(entry.name), createNameKey(name)) ||
      removeArticle(entry.name) === removeArticle(name);
    return letterCount < MIN_INEXACT_LENGTH
      ? []
      : createMatches(
          entriesByPhoneticKey.getEntries(phoneticKey).filter(isSimilar),
          PHONETIC_COST,
        );
  }

  function findTypos(name) {
    const key = createNameKey(name);
    keysByStart ??= groupBy(entriesByKey.getKeys(), (other) => other[0] + other.length);
    keysByEnd ??= groupBy(entriesByKey.getKeys(), (other) => other.at(-1) + other.length);
    // One edit leaves the first or the last letter of a key unchanged.
    const similarKeys = [key.length - 1, key.length, key.length + 1]
      .filter((length) => length >= MIN_TYPO_LENGTH)
      .flatMap((length) => [keysByStart.get(key[0] + length), keysByEnd.get(key.at(-1) + length)])
      .flatMap((keys = []) => keys.filter((other) => isOneEditApart(key, other)));
    return [...new Set(similarKeys)].flatMap((other) =>
      createMatches(entriesByKey.getEntries(other), TYPO_COST),
    );
  }

  function findTransliterations(name) {
    if (!isLatin(name) || name.length < MIN_INEXACT_LENGTH) {
      return [];
    }
    entriesByConsonantKey ??= createTable(
      entries.filter((entry) => !isLatin(entry.name)),
      (entry) => createConsonantKey(entry.name),
    );
    const candidates = entriesByConsonantKey.getEntries(createConsonantKey(name));
    const isPossible = createConsonantFilter(name);
    return candidates
      .filter((entry) => isPossible(entry.name))
      .flatMap((entry) => {
        const alignmentCost = getTransliterationCost(name, entry.name);
        const spellingCost = MIN_TRANSLITERATION_COST + alignmentCost * TRANSLITERATION_COST_SCALE;
        return Number.isFinite(alignmentCost) ? [{ entry, spellingCost }] : [];
      });
  }

  /** Returns the exact matches or, when there is none, the inexact ones. */
  function findClosest(name) {
    const exactMatches = findExact(name);
    // A number one digit away is a different street, not a typo.
    if (exactMatches.length > 0 || /\d/.test(name)) {
      return exactMatches;
    }
    return [...findPhonetic(name), ...findTypos(name), ...findTransliterations(name)];
  }

  return { findExact, findPhonetic, findClosest };
}
