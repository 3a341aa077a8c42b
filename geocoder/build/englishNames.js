import { createNameKey } from '../../core/localities/tokenizeAddress.js';
import { findMinimum } from '../../core/findMinimum.js';
import { cleanText } from '../../core/text.js';
import { groupBy } from '../../core/collections.js';
import { isLatin } from '../vocabulary.js';
import { normalizeFeatureName } from './feature.js';

/** English names of streets that are not transliterations, and that stop names do not use. */
const EXONYMS = {
  יפו: 'Jaffa',
  חברון: 'Hebron',
  'בית לחם': 'Bethlehem',
  עזה: 'Gaza',
  שכם: 'Nablus',
  העצמאות: 'Independence',
};

const createKey = (text) => createNameKey(normalizeFeatureName(text));

function findMostFrequent(names) {
  return findMinimum(groupBy(names, (name) => name).values(), (group) => -group.length)[0];
}

/** Returns the usual English form of each part of a stop name, by the key of its Hebrew form. */
function createDictionary(translations) {
  const pairs = translations
    .filter((row) => row.lang === 'EN')
    .flatMap((row) => {
      const hebrewParts = row.trans_id.split(/[/\\]/);
      const englishParts = row.translation.split(/[/\\]/).map(cleanText);
      return hebrewParts.length === englishParts.length
        ? hebrewParts.map((part, index) => ({ key: createKey(part), nameEn: englishParts[index] }))
        : [];
    })
    .filter(({ key, nameEn }) => /[א-ת]/.test(key) && isLatin(nameEn));
  return new Map(
    [...groupBy(pairs, (pair) => pair.key)].map(([key, group]) => [
      key,
      findMostFrequent(group.map((pair) => pair.nameEn)),
    ]),
  );
}

/** Gives an English name to each feature whose Hebrew name occurs in a stop name, in any city. */
export function addEnglishNames(localities, { translations }) {
  const dictionary = createDictionary(translations);
  const exonyms = new Map(
    Object.entries(EXONYMS).map(([name, nameEn]) => [createKey(name), nameEn]),
  );
  const translateName = (name) => dictionary.get(createNameKey(name));
  for (const feature of localities.flatMap((locality) => locality.features)) {
    // A synonym can be a former name, so only one that shares a word may supply the label.
    const words = feature.names[0]?.split(' ') ?? [];
    const isSameName = (name) => name.split(' ').every((word) => words.includes(word));
    const hebrewNames = [...feature.names, ...feature.aliases];
    feature.nameEn =
      hebrewNames.filter(isSameName).map(translateName).find(Boolean) ?? feature.nameEn;
    const englishNames = hebrewNames.flatMap((name) => [
      translateName(name),
      exonyms.get(createNameKey(name)),
    ]);
    feature.synonyms = [...feature.synonyms, ...englishNames.filter(Boolean)];
  }
}
