import { normalizeText } from '../text.js';

const TOKENS = /\d+|[^\s\d,;.:/\\|()\-\u05be\u2010-\u2015]+/g;
const COMMA = /[,;|\n]/;
// A hyphen without spaces joins the words of one name, so it does not end a segment.
const DASH_OR_PARENTHESIS = /[()]|\s[-\u2013\u2014]|[-\u2013\u2014]\s/;
const LATIN_VARIANTS = /t[sz]|[ck]h|ph|[qcwy]/g;
const LATIN_CANONICAL_FORMS = {
  ts: 'z',
  tz: 'z',
  ch: 'h',
  kh: 'h',
  ph: 'f',
  q: 'k',
  c: 'k',
  w: 'v',
  y: 'i',
};
const REPEATED_LETTERS = /([iוי])\1+|([a-z])\2/g;

/**
 * Splits `text` into words and numbers: `{ word, start, end, partIndex, segmentIndex }`. `word` is
 * normalized, and `start` and `end` are offsets in `text`. `partIndex` increases after each comma,
 * and `segmentIndex` also after each dash or parenthesis.
 */
export function tokenizeAddress(text) {
  const tokens = [];
  let partIndex = 0;
  let segmentIndex = 0;
  let previousEnd = 0;
  for (const match of text.matchAll(TOKENS)) {
    const word = normalizeText(match[0]).replace(/[ %]/g, '');
    if (word !== '') {
      const gap = text.slice(previousEnd, match.index);
      partIndex += COMMA.test(gap) ? 1 : 0;
      segmentIndex += COMMA.test(gap) || DASH_OR_PARENTHESIS.test(gap) ? 1 : 0;
      previousEnd = match.index + match[0].length;
      tokens.push({ word, start: match.index, end: previousEnd, partIndex, segmentIndex });
    }
  }
  return tokens;
}

/** Returns the normalized words of `tokens`, separated by spaces. */
export function joinWords(tokens) {
  return tokens.map((token) => token.word).join(' ');
}

/** Returns the normalized words of `text`, separated by spaces. */
export function normalizeName(text) {
  return joinWords(tokenizeAddress(text));
}

/**
 * Returns the key shared by the standard spellings of a normalized name, whatever its spacing:
 * קרית and קריית, "petah tiqwa" and "petach tikva".
 */
export function createNameKey(name) {
  return name
    .replace(LATIN_VARIANTS, (letters) => LATIN_CANONICAL_FORMS[letters])
    .replace(REPEATED_LETTERS, '$1$2')
    .replace(/ /g, '');
}
