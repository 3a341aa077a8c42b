const DIACRITICS = /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u064b-\u065f]/g;
const INVISIBLE_CHARACTERS =
  /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff\ufffc]/g;
const QUOTES = /['"`\u00b4\u05f3\u05f4\u2018\u2019\u201c\u201d\u201e\u2032\u2033]/g;
/** Everything but digits and the letters of Latin, Hebrew and the other scripts. */
const SEPARATORS = /[^a-z0-9%.\u05d0-\u05ea\u0370-\u058f\u0621-\u1fff\u3041-\ud7af]+/g;
const NON_DECIMAL_POINTS = /\.(?!\d)|(^|\D)\./g;
const FINAL_LETTERS = /[ךםןףץ]/g;
const MEDIAL_FORMS = { ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ' };

/** Returns `text` for display: no direction marks, single spaces, trimmed. */
export function cleanText(text) {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim();
}

/**
 * Returns the form of `text` used for matching: lower case, without niqqud, quotes or
 * punctuation, and with Hebrew final letters in medial form so that prefixes match.
 * Percent signs and decimal points are kept.
 */
export function normalizeText(text) {
  return text
    .replace(QUOTES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(DIACRITICS, '')
    .replace(FINAL_LETTERS, (letter) => MEDIAL_FORMS[letter])
    .replace(NON_DECIMAL_POINTS, '$1 ')
    .replace(SEPARATORS, ' ')
    .trim();
}

/** Splits `text` into normalized tokens. */
export function tokenizeText(text) {
  const normalizedText = normalizeText(text);
  return normalizedText === '' ? [] : normalizedText.split(' ');
}

/** True when every token of `query` is a prefix of a token of `text`, in any order. */
export function matchesQuery(text, query) {
  const textTokens = tokenizeText(text);
  return tokenizeText(query).every((queryToken) =>
    textTokens.some((textToken) => textToken.startsWith(queryToken)),
  );
}
