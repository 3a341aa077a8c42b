import { tokenizeAddress } from '../core/localities/tokenizeAddress.js';
import {
  FILLER_WORDS,
  isNumber,
  isTypeWord,
  LOCALITY_PREFIXES,
  STREET_PREFIXES,
  TITLES,
  UNIT_WORDS,
} from './vocabulary.js';

const MAX_NAME_WORD_COUNT = 5;
const INEXACT_EDGE_TOKEN_COUNT = 6;
const MIN_POSTCODE_DIGIT_COUNT = 5;
const MAX_HOUSE_NUMBER = 999;
// "3426 7, תל אביב" is house 7 of street 3426.
const NUMBERED_STREET = /^\s*\d{3,4} +\d{1,3}\s*,/;

const isSameSegment = (first, second) =>
  first !== undefined && first.segmentIndex === second?.segmentIndex;

const isUnitValue = (token) =>
  token !== undefined && (isNumber(token.word) || token.word.length === 1);

/** True for the letter of "12א", and for the second number of "12/4" or "12-14". */
function isNumberSuffix(previous, token) {
  const maxGap = isNumber(token.word) ? 1 : 0;
  return (
    isNumber(previous?.word) &&
    isUnitValue(token) &&
    isSameSegment(previous, token) &&
    token.start - previous.end <= maxGap
  );
}

/** True when the token at `index` belongs to an apartment, a floor or a postcode. */
function isUnitToken(token, index, tokens) {
  const previous = tokens[index - 1];
  return (
    (isNumber(token.word) && token.word.length >= MIN_POSTCODE_DIGIT_COUNT) ||
    (UNIT_WORDS.has(token.word) && isUnitValue(tokens[index + 1])) ||
    (UNIT_WORDS.has(previous?.word) && isUnitValue(token)) ||
    // "רחוב 7090 12" is house 12 of a numbered street.
    (isNumberSuffix(previous, token) && !isTypeWord(tokens[index - 2]?.word))
  );
}

function isNameWord(word) {
  const isFunctionWord = [FILLER_WORDS, LOCALITY_PREFIXES, TITLES].some((set) => set.has(word));
  return word.length > 1 && !isNumber(word) && !isTypeWord(word) && !isFunctionWord;
}

const isLetter = (word) => word.length === 1 && !isNumber(word);

/** True when a match that leaves out the token at `index` is less certain for it. */
function isSignificantToken(tokens, index) {
  const { word } = tokens[index];
  const { previous, next } = getNeighbors(tokens, { start: index, end: index + 1 });
  const hasNeighbor = (predicate) =>
    [previous, next].some((token) => token && predicate(token.word));
  // A title without a person is the name itself: "שדרות הנשיא 127".
  const isLoneTitle = TITLES.has(word) && !hasNeighbor(isNameWord);
  // So is a street prefix without a street: "הרצל 5 שדרות".
  const isLonePrefix = STREET_PREFIXES.has(word) && !next;
  const isStreetNumber = isNumber(word) && STREET_PREFIXES.has(previous?.word);
  const isInitial = isLetter(word) && hasNeighbor(isLetter);
  return isNameWord(word) || isLoneTitle || isLonePrefix || isStreetNumber || isInitial;
}

/** Returns the tokens of `text` that bear on its location, with `index` and `isSignificant`. */
export function parseAddress(text) {
  const allTokens = tokenizeAddress(text.replace(NUMBERED_STREET, 'רחוב $&'));
  const tokens = allTokens.filter((token, index) => !isUnitToken(token, index, allTokens));
  return tokens.map((token, index) => ({
    ...token,
    index,
    isSignificant: isSignificantToken(tokens, index),
  }));
}

/**
 * Returns every run of tokens that could be one name, as `{ start, end, name, letterCount }`.
 * `end` is exclusive.
 */
export function listSpans(tokens) {
  return tokens.flatMap((firstToken, start) => {
    const words = tokens
      .slice(start, start + MAX_NAME_WORD_COUNT)
      .filter((token) => token.partIndex === firstToken.partIndex)
      .map((token) => token.word);
    return words.map((word, offset) => {
      const name = words.slice(0, offset + 1).join(' ');
      return { start, end: start + offset + 1, name, letterCount: name.length - offset };
    });
  });
}

export const isInSpan = (token, span) => token.index >= span.start && token.index < span.end;
export const isOverlapping = (first, second) =>
  first.start < second.end && second.start < first.end;
export const hasSeveralWords = (span) => span.end - span.start > 1;
export const hasNumber = (tokens) => tokens.some((token) => isNumber(token.word));

/**
 * True when `span` is among the first or last six tokens, where a street or a locality is written.
 * Inexact look-ups are slow, so limiting them bounds the time that a long text takes.
 */
export const canBeMisspelled = (tokens, span) =>
  span.end <= INEXACT_EDGE_TOKEN_COUNT || span.start >= tokens.length - INEXACT_EDGE_TOKEN_COUNT;

/** Returns the tokens just before and just after `span` within its segment. */
export function getNeighbors(tokens, { start, end }) {
  return {
    previous: isSameSegment(tokens[start - 1], tokens[start]) ? tokens[start - 1] : undefined,
    next: isSameSegment(tokens[end], tokens[start]) ? tokens[end] : undefined,
  };
}

/** Returns the significant tokens outside `span`. */
export function listTokensOutside(tokens, span) {
  return tokens.filter((token) => token.isSignificant && !isInSpan(token, span));
}

/** Returns the number written directly after or before the name at `span`, or null. */
export function findAdjacentNumber(tokens, span, localitySpan) {
  const isName = (token) => token.isSignificant && !(localitySpan && isInSpan(token, localitySpan));
  const isNameOrNumber = (token) => isName(token) || isNumber(token.word);
  const following = tokens.slice(span.end).find(isNameOrNumber);
  if (isNumber(following?.word)) {
    return Number(following.word);
  }
  const preceding = tokens.slice(0, span.start).findLast(isNameOrNumber);
  if (!isNumber(preceding?.word)) {
    return null;
  }
  // In "הרצל 5 קניון השרון" the number belongs to the name before it.
  const owner = tokens[preceding.index - 1];
  return isSameSegment(owner, preceding) && isName(owner) ? null : Number(preceding.word);
}

/** Returns the last number of the comma-separated part that holds `span`, or null. */
export function findDetachedNumber(tokens, span) {
  const { partIndex } = tokens[span.start];
  const token = tokens
    .slice(span.end)
    .findLast((item) => item.partIndex === partIndex && isNumber(item.word));
  return token ? Number(token.word) : null;
}

/** True when `number` can be a house number. Registers write 0 for none. */
export const isHouseNumber = (number) => number >= 1 && number <= MAX_HOUSE_NUMBER;
