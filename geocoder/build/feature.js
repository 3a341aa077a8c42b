import { createNameKey, normalizeName } from '../../core/localities/tokenizeAddress.js';
import { cleanText } from '../../core/text.js';
import { expandAbbreviations, GENERIC_WORDS, isNumber, isTypeWord, TITLES } from '../vocabulary.js';

const MIN_PARTIAL_NAME_LENGTH = 3;
const SITE_TYPE_PREFIX = /^(?:אזור תעשיה|פארק תעשי+(?:ה|ות)|מרכז מסחרי|קניונ|מתחמ|מרכז|צומת) /;

/** Returns `text` in the form in which the names of streets and sites are indexed. */
export const normalizeFeatureName = (text) => expandAbbreviations(normalizeName(text));

const removeWords = (name, shouldRemove) =>
  name
    .split(' ')
    .filter((word) => !shouldRemove(word))
    .join(' ');

const removeTypeWords = (name) => removeWords(name, isTypeWord);
const removeTitles = (name) => removeWords(name, (word) => TITLES.has(word));

function getPartialNames(name, isSite) {
  if (isSite) {
    return SITE_TYPE_PREFIX.test(name) ? [name.replace(SITE_TYPE_PREFIX, '')] : [];
  }
  const words = removeTitles(removeTypeWords(name)).split(' ');
  return [words[0], words.at(-1), words.slice(0, 2).join(' '), words.slice(-2).join(' ')];
}

const isDistinctive = (name) =>
  name.length >= MIN_PARTIAL_NAME_LENGTH &&
  name.split(' ').some((word) => !GENERIC_WORDS.has(word) && !isNumber(word));

/** Returns the `names`, `aliases` and `partialNames` of a feature, with no key repeated. */
export function createFeatureNames({ name, nameEn, synonyms, isSite }) {
  const usedKeys = new Set(['']);
  const keepUnused = (names) =>
    names.filter((candidate) => {
      const key = createNameKey(candidate);
      return !usedKeys.has(key) && usedKeys.add(key);
    });
  const addShortForms = (fullName) => [
    fullName,
    removeTypeWords(fullName),
    removeTitles(removeTypeWords(fullName)),
  ];

  const officialNames = [name, nameEn].filter(Boolean).map(normalizeFeatureName);
  const fullNames = [...officialNames, ...synonyms.map(normalizeFeatureName)];
  return {
    names: keepUnused(officialNames),
    aliases: keepUnused(fullNames.flatMap(addShortForms).filter((alias) => alias.length > 1)),
    partialNames: keepUnused(
      officialNames.flatMap((fullName) => getPartialNames(fullName, isSite)).filter(isDistinctive),
    ),
  };
}

/**
 * Returns a street or a site without geometry. The sources add `{ lat, lng }` to its `positions`
 * and `{ number, lat, lng }` to its `houses`.
 */
export function createFeature({ code = null, name, nameEn = null, synonyms = [], isSite }) {
  const feature = { code, name: cleanText(name), nameEn, synonyms, isSite };
  return { ...feature, ...createFeatureNames(feature), positions: [], houses: [] };
}
