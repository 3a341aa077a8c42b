import { tokenizeAddress } from '../core/localities/tokenizeAddress.js';
import {
  COUNTRY_WORDS,
  FILLER_WORDS,
  isNumber,
  isTypeWord,
  LOCALITY_PREFIXES,
  TITLES,
  UNIT_WORDS,
} from './vocabulary.js';

const MAX_NAME_WORD_COUNT = 6;
const MAX_STREET_NUMBER_DIGITS = 4;
const MAX_HOUSE_NUMBER = 999;

const isUnitValue = (token) => token && (isNumber(token.word) || token.word.length === 1);

/** True when the token at `index` belongs to an apartment, a floor or a postcode. */
function isUnitToken(tokens, index) {
  const { word } = tokens[index];
  const previous = tokens[index - 1];
  return (
    (isNumber(word) && word.length > MAX_STREET_NUMBER_DIGITS) ||
    (UNIT_WORDS.has(word) && isUnitValue(tokens[index + 1])) ||
    (UNIT_WORDS.has(previous?.word) && isUnitValue(tokens[index])) ||
    // The letter of "12א", and the second number of "12/4" or "12-14".
    (isNumber(previous?.word) && isUnitValue(tokens[index]) && isAttached(previous, tokens[index]))
  );
}

function isAttached(previous, token) {
  const isSameSegment = previous.segmentIndex === token.segmentIndex;
  return (
    token.start === previous.end ||
    (isSameSegment && isNumber(token.word) && token.start === previous.end + 1)
  );
}

/** True when `word` could be part of a name, so that a match which leaves it out is less sure. */
function isSignificantWord(word) {
  const isFunctionWord =
    isTypeWord(word) ||
    [FILLER_WORDS, TITLES, LOCALITY_PREFIXES, COUNTRY_WORDS, UNIT_WORDS].some((set) =>
      set.has(word),
    );
  return word.length > 1 && !isNumber(word) && !isFunctionWord;
}

/** Returns the tokens of `text` that bear on its location, each with `index` and `isSignificant`. */
export function parseAddress(text) {
  return tokenizeAddress(text)
    .filter((token, index, tokens) => !isUnitToken(tokens, index))
    .map((token, index) => ({ ...token, index, isSignificant: isSignificantWord(token.word) }));
}

/** True when both tokens exist and no comma separates them. */
export const isSameSegment = (first, second) =>
  first !== undefined && first.segmentIndex === second?.segmentIndex;

/**
 * Returns every run of tokens that could be one name, as `{ start, end, name, letterCount }`.
 * `end` is exclusive.
 */
export function listSpans(tokens) {
  return tokens.flatMap((firstToken, start) => {
    const words = tokens
      .slice(start, start + MAX_NAME_WORD_COUNT)
      .filter((token) => isSameSegment(firstToken, token))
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

/** Returns the tokens just before and just after `span` within its segment. */
export function getNeighbors(tokens, { start, end }) {
  return {
    previous: isSameSegment(tokens[start - 1], tokens[start]) ? tokens[start - 1] : undefined,
    next: isSameSegment(tokens[end], tokens[start]) ? tokens[end] : undefined,
  };
}

/** Returns the significant tokens that are in none of `spans`. */
export function listUnmatchedTokens(tokens, spans) {
  return tokens.filter((token) => token.isSignificant && !spans.some((s) => isInSpan(token, s)));
}

/** Returns the number written directly after or before the name at `span`, or null. */
export function findAdjacentNumber(tokens, span) {
  const isDecisive = (token) => token.isSignificant || isNumber(token.word);
  const following = tokens.slice(span.end).find(isDecisive);
  const preceding = tokens.slice(0, span.start).findLast(isDecisive);
  // In "הרצל 5 קניון השרון" the number belongs to the name before it.
  const isPrecedingFree =
    preceding &&
    !getNeighbors(tokens, { start: preceding.index, end: preceding.index + 1 }).previous
      ?.isSignificant;
  const token = [following, isPrecedingFree ? preceding : undefined].find((item) =>
    isNumber(item?.word),
  );
  return token ? Number(token.word) : null;
}

/** True when `number` can be a house number. Registers write 0 for none. */
export const isHouseNumber = (number) => number >= 1 && number <= MAX_HOUSE_NUMBER;
