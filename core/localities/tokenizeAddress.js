import { normalizeText } from '../text.js';

const TOKENS = /\d+|[^\s\d,;.:/\\|()\-\u05be\u2010-\u2015]+/g;
// A hyphen without spaces joins the words of one name, so it does not end a segment.
const SEGMENT_SEPARATOR = /[,;|()\n]|\s[-\u2013\u2014]|[-\u2013\u2014]\s/;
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
const REPEATED_LETTERS = /([a-zוי])\1+/g;

/**
 * Splits `text` into words and numbers: `{ word, start, end, segmentIndex }`. `word` is normalized,
 * `start` and `end` are offsets in `text`, and `segmentIndex` increases after each comma or dash.
 */
export function tokenizeAddress(text) {
  const tokens = [];
  let segmentIndex = 0;
  let previousEnd = 0;
  for (const match of text.matchAll(TOKENS)) {
    const word = normalizeText(match[0]).replace(/[ %]/g, '');
    if (word !== '') {
      if (SEGMENT_SEPARATOR.test(text.slice(previousEnd, match.index))) {
        segmentIndex += 1;
      }
      previousEnd = match.index + match[0].length;
      tokens.push({ word, start: match.index, end: previousEnd, segmentIndex });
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
    .replace(/ /g, '')
    .replace(REPEATED_LETTERS, '$1');
}
