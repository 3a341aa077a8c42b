import { normalizeText } from '../../../core/text.js';

// Chains and shoppers differ in doubling yod and vav (עגבנייה, עגבניה), and in the space between
// a number and a word (חלב3%, 500גרם). The index and the query are folded alike.
const DOUBLED_LETTERS = /([יו])\1+/g;
const NUMBERS = /\d[\d.]*%?/g;
const SPELLED_PERCENT = /(\d)\s*(%|אחוז(ים)?)/g;

const MAX_QUERY_TOKEN_COUNT = 8;

// The first pattern that matches a token gives its stem and the endings of its other forms, with
// final letters in medial form. A construct form often names another product, as ביצת הפתעה does
// for ביצים, so it ranks with prefixes.
const INFLECTIONS = [
  { pattern: /^([א-ת]{3,})(ימ|ות)$/, endings: ['', 'ה'], constructEndings: ['ת', 'י'] },
  { pattern: /^([א-ת]{2})ות$/, endings: ['ה'], constructEndings: ['ת'] },
  { pattern: /^([א-ת]{3,})ה$/, endings: ['ות', 'ימ'], constructEndings: ['ת'] },
  { pattern: /^([א-ת]{2})ה$/, endings: ['ות'], constructEndings: ['ת'] },
  { pattern: /^([א-ת]{3,})ת$/, endings: ['ה', 'ות'] },
  { pattern: /^([א-ת]{4,})י$/, endings: ['', 'ימ'] },
  { pattern: /^([א-ת]{3,})$/, endings: ['ימ', 'ות'] },
  { pattern: /^([\d.]+)$/, endings: ['%'] },
];

function foldText(text) {
  return normalizeText(text).replace(DOUBLED_LETTERS, '$1').replace(NUMBERS, ' $& ');
}

/** Returns the text that the search index holds for `product`. */
export function createSearchTerms({ name, brand }) {
  return foldText(brand === null ? name : `${name} ${brand}`);
}

/** Returns the FTS5 phrases that match `token` as a whole word, and all those that match it. */
function listPhrases(token) {
  const inflection = INFLECTIONS.find(({ pattern }) => pattern.test(token));
  const inflect = (endings = []) =>
    endings.map((ending) => `"${inflection.pattern.exec(token)[1]}${ending}"`);
  const otherForms = inflect(inflection?.endings);
  return {
    words: [`"${token}"`, ...otherForms],
    prefixes: [`"${token}"*`, ...otherForms, ...inflect(inflection?.constructEndings)],
  };
}

const matchAny = (expressions) => `(${expressions.join(' OR ')})`;
const matchAll = (phrasesByToken) => phrasesByToken.map(matchAny).join(' AND ');

/** Hebrew names start with what the product is: חלב תנובה is milk, שוקולד חלב is not. */
function matchAllWithHead(phrasesByToken) {
  const headPhrases = phrasesByToken.flat().map((phrase) => `^${phrase}`);
  return `${matchAll(phrasesByToken)} AND ${matchAny(headPhrases)}`;
}

/**
 * Returns FTS5 expressions for `query`, or null if it has no letters or digits. `prefix` matches
 * every result; the others match subsets. Tokens contain no quote, so they stay text.
 */
export function createMatchExpressions(query) {
  const tokens = foldText(query.replace(SPELLED_PERCENT, '$1%'))
    .split(' ')
    .filter(Boolean)
    .slice(0, MAX_QUERY_TOKEN_COUNT);
  if (tokens.length === 0) {
    return null;
  }
  const phrases = tokens.map(listPhrases);
  const words = phrases.map((tokenPhrases) => tokenPhrases.words);
  const prefixes = phrases.map((tokenPhrases) => tokenPhrases.prefixes);
  return {
    headWord: matchAllWithHead(words),
    word: matchAll(words),
    headPrefix: matchAllWithHead(prefixes),
    prefix: matchAll(prefixes),
  };
}
