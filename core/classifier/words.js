import { normalizeText } from '../text.js';

const WORD = /[א-ת]+|[a-z]+|%/g;
// A doubled ו stays before ח, where it tells מלווח (a pastry) from מלוח (salty).
const DOUBLED_VOWEL_LETTER = /(י)י+|(ו)ו+(?!ח)/g;
// Shoppers put a weight first (500 גרם שניצל). Only a later one indicates a factory package.
const LEADING_WEIGHT = /^[\d. ]+(גרמ|גר|ג) /;
const HEBREW_LETTER = /[א-ת]/;

// normalizeText drops commas but keeps digits, which no term contains.
const TERM_SEPARATOR = ' 0 ';

/** Makes full and defective Hebrew spellings equal: עגבנייה and עגבניה, וופל and ופל. */
function normalizeSpelling(text) {
  return normalizeText(text).replace(DOUBLED_VOWEL_LETTER, '$1$2');
}

export function isHebrew(text) {
  return HEBREW_LETTER.test(text);
}

/** Splits `name` into normalized words. Digits separate words and are dropped; `%` is a word. */
export function splitWords(name) {
  return normalizeSpelling(name).replace(LEADING_WEIGHT, '').match(WORD) ?? [];
}

/**
 * Splits a comma-separated lexicon list into normalized terms. The list is normalized in one
 * call, because a call for each term would dominate the first classification.
 */
export function splitTerms(list) {
  return normalizeSpelling(list.replace(/,/g, TERM_SEPARATOR)).split(TERM_SEPARATOR);
}
