import { getLocalityNames } from '../../core/localities/aliases.js';
import { createNameKey, normalizeName } from '../../core/localities/tokenizeAddress.js';
import { cleanText } from '../../core/text.js';
import {
  expandAbbreviations,
  GENERIC_WORDS,
  isNumber,
  isTypeWord,
  STREET_PREFIXES,
  TITLES,
} from '../vocabulary.js';

const MIN_PARTIAL_NAME_LENGTH = 3;
const SITE_NAME =
  /^(?:קניונ|מתחמ|מרכז|בית חולימ|אזור תעשיה|אוניברסיטת|מכללת|מלונ|תחנה מרכזית|תחנת רכבת|מסופ|צומת|מחלפ)(?: |$)/;

/** Returns `text` in the form in which the names of streets and sites are indexed. */
export const normalizeFeatureName = (text) => expandAbbreviations(normalizeName(text));

/** True for the name of a mall, a hospital or the like, which a source may list as a street. */
export const hasSiteName = (text) => SITE_NAME.test(normalizeFeatureName(text));

const removeWords = (name, shouldRemove) =>
  name
    .split(' ')
    .filter((word) => !shouldRemove(word))
    .join(' ');

export const removeTypeWords = (name) => removeWords(name, isTypeWord);
const removeTitles = (name) => removeWords(name, (word) => TITLES.has(word));

function getPartialNames(name, isSite, locality) {
  if (isSite) {
    // "קניון עזריאלי חולון" is also "קניון עזריאלי" and "עזריאלי".
    const localName = getLocalityNames(locality).reduce(
      (text, localityName) => ` ${text} `.replace(` ${localityName} `, ' ').trim(),
      name,
    );
    // An interchange keeps the name of the junction that it replaced.
    const junctionName = name.replace(/^מחלפ /, 'צומת ');
    return [localName, removeWords(localName, (word) => GENERIC_WORDS.has(word)), junctionName];
  }
  const words = removeTitles(removeTypeWords(name)).split(' ');
  return [words[0], words.at(-1), words.slice(0, 2).join(' '), words.slice(-2).join(' ')];
}

/** True when the normalized `name` can tell one feature from another. */
export const isDistinctive = (name) =>
  name.length >= MIN_PARTIAL_NAME_LENGTH &&
  name
    .split(' ')
    .some(
      (word) =>
        !GENERIC_WORDS.has(word) && !isNumber(word) && !isTypeWord(word) && !TITLES.has(word),
    );

// The register inverts some synonyms, and "הרצל שדרות" is how people write a street in Sderot.
const isUsableAlias = (alias) => alias.length > 1 && !STREET_PREFIXES.has(alias.split(' ').at(-1));

/** Returns the `names`, `aliases` and `partialNames` of a feature, with no key repeated. */
export function createFeatureNames({ name, nameEn, synonyms, isSite }, locality) {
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
    aliases: keepUnused(fullNames.flatMap(addShortForms).filter(isUsableAlias)),
    partialNames: keepUnused(
      officialNames
        .flatMap((fullName) => getPartialNames(fullName, isSite, locality))
        .filter(isDistinctive),
    ),
  };
}

/**
 * Returns a street or a site without geometry. The sources add `{ lat, lng }` to its `positions`
 * and `{ number, lat, lng }` to its `houses`.
 */
export function createFeature(
  { code = null, name, nameEn = null, synonyms = [], isSite },
  locality,
) {
  const feature = { code, name: cleanText(name), nameEn, synonyms, isSite };
  return { ...feature, ...createFeatureNames(feature, locality), positions: [], houses: [] };
}
