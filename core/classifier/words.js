import { normalizeText } from '../text.js';

const WORD = /[א-ת]+|[a-z]+|%/g;
const DOUBLED_VOWEL_LETTER = /([וי])\1+/g;
const HEBREW_LETTER = /[א-ת]/;

// normalizeText drops commas but keeps digits, which no term contains.
const TERM_SEPARATOR = ' 0 ';

/** Makes full and defective Hebrew spellings equal: עגבנייה and עגבניה, וופל and ופל. */
function normalizeSpelling(text) {
  return normalizeText(text).replace(DOUBLED_VOWEL_LETTER, '$1');
}

export function isHebrew(text) {
  return HEBREW_LETTER.test(text);
}

/** Splits `name` into normalized words. Digits separate words and are dropped; `%` is a word. */
export function splitWords(name) {
  return normalizeSpelling(name).match(WORD) ?? [];
}

/**
 * Splits a comma-separated lexicon list into normalized terms. The list is normalized in one
 * call, because a call for each term would dominate the first classification.
 */
export function splitTerms(list) {
  return normalizeSpelling(list.replace(/,/g, TERM_SEPARATOR)).split(TERM_SEPARATOR);
}
