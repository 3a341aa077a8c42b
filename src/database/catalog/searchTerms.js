import { normalizeText } from '../../../core/text.js';

// Chains and shoppers differ in doubling yod and vav (עגבנייה, עגבניה), and in the space between
// a number and a word (חלב3%, 500גרם). The index and the query are folded alike.
const DOUBLED_LETTERS = /([יו])\1+/g;
const NUMBERS = /\d[\d.]*%?/g;

const MAX_QUERY_TOKEN_COUNT = 8;

/** For each ending of a Hebrew noun, the endings of its other forms. Final letters are medial. */
const INFLECTIONS = [
  { pattern: /^([א-ת]{3,})(ימ|ות)$/, endings: ['', 'ה', 'ת', 'י', 'ית'] },
  { pattern: /^([א-ת]{2})ות$/, endings: ['ה', 'ת'] },
  { pattern: /^([א-ת]{3,})ה$/, endings: ['ת', 'ות', 'ימ'] },
  { pattern: /^([א-ת]{2})ה$/, endings: ['ת', 'ות'] },
  { pattern: /^([א-ת]{3,})ת$/, endings: ['ה', 'ות'] },
  { pattern: /^([א-ת]{3,})$/, endings: ['ימ', 'ות', 'י'] },
];

function foldText(text) {
  return normalizeText(text).replace(DOUBLED_LETTERS, '$1').replace(NUMBERS, ' $& ');
}

/** Returns the text that the search index holds for `product`. */
export function createSearchTerms({ name, brand }) {
  return foldText(brand === null ? name : `${name} ${brand}`);
}

function listWordForms(token) {
  const inflection = INFLECTIONS.find(({ pattern }) => pattern.test(token));
  const stem = inflection?.pattern.exec(token)[1];
  return [token, ...(inflection?.endings ?? []).map((ending) => stem + ending)];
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
  const tokens = foldText(query).split(' ').filter(Boolean).slice(0, MAX_QUERY_TOKEN_COUNT);
  if (tokens.length === 0) {
    return null;
  }
  const words = tokens.map((token) => listWordForms(token).map((form) => `"${form}"`));
  const prefixes = words.map(([word, ...otherForms]) => [`${word}*`, ...otherForms]);
  return {
    headWord: matchAllWithHead(words),
    word: matchAll(words),
    headPrefix: matchAllWithHead(prefixes),
    prefix: matchAll(prefixes),
  };
}
