import { distance } from 'fastest-levenshtein';
import { findMinimum } from '../core/findMinimum.js';
import { createNameKey } from '../core/localities/tokenizeAddress.js';
import { isForeignPlace } from './foreignPlaces.js';
import { matchFeatures } from './matchFeatures.js';
import { isCity, matchLocalities } from './matchLocalities.js';
import { createLocalityEntries, isExactMatch } from './nameEntries.js';
import { TYPO_COST } from './nameIndex.js';
import {
  getNeighbors,
  hasNumber,
  hasSeveralWords,
  isOverlapping,
  listSpans,
} from './parseAddress.js';
import { AMBIGUOUS_ENGLISH_WORDS, isLatin, isNumber, isTypeWord } from './vocabulary.js';

const MAX_READING_COUNT = 6;
const FEATURE_SCORE_WEIGHT = 0.8;
const MIN_HEBREW_LETTER_COUNTS = { city: 4, village: 6 };
const MIN_LATIN_LETTER_COUNTS = { city: 5, village: 7 };
// With nothing else in the address, "איפה" and "colon" are words and not typos of חיפה and Holon.
const MIN_LONE_HEBREW_TYPO_LETTER_COUNTS = { city: 5, village: 8 };
const MIN_LONE_LATIN_TYPO_LETTER_COUNTS = { city: 6, village: 9 };
const MIN_CONFIRMED_LETTER_COUNT = 3;
const MAX_LATIN_EDIT_RATIO = 0.23;
const MIN_UNMISTAKABLE_LETTER_COUNT = 8;

/** True when a place abroad follows the locality, or is what was misread as the locality. */
function hasForeignPlace(tokens, { localityMatch, featureMatches }) {
  const explainedSpans = [localityMatch, ...featureMatches.slice(0, 1)]
    .filter((match) => isExactMatch(match) || Number.isInteger(match.houseNumber))
    .map((match) => match.span);
  return listSpans(tokens).some((span) => {
    const { previous, next } = getNeighbors(tokens, span);
    const isStreet = isTypeWord(previous?.word) || isTypeWord(next?.word) || isNumber(next?.word);
    const isTrailing = span.start >= localityMatch.span.end && !isStreet && !next?.isSignificant;
    return (
      (isTrailing || isOverlapping(span, localityMatch.span)) &&
      !explainedSpans.some((explainedSpan) => isOverlapping(span, explainedSpan)) &&
      isForeignPlace(span.name)
    );
  });
}

function getMinLetterCounts({ span, cost, isAlone }) {
  if (isAlone && cost >= TYPO_COST && !hasSeveralWords(span)) {
    return isLatin(span.name)
      ? MIN_LONE_LATIN_TYPO_LETTER_COUNTS
      : MIN_LONE_HEBREW_TYPO_LETTER_COUNTS;
  }
  return isLatin(span.name) ? MIN_LATIN_LETTER_COUNTS : MIN_HEBREW_LETTER_COUNTS;
}

/** True when an inexact spelling is unlikely to be another word. */
function isCloseEnough(localityMatch) {
  const { locality, span } = localityMatch;
  if (span.letterCount < getMinLetterCounts(localityMatch)[isCity(locality) ? 'city' : 'village']) {
    return false;
  }
  // Hebrew omits vowels, so many English words could transliterate a name: "screen" for זכרון.
  const isSimilar = ({ name }) =>
    Math.min(distance(span.name, name), distance(createNameKey(span.name), createNameKey(name))) <=
    span.letterCount * MAX_LATIN_EDIT_RATIO;
  return !isLatin(span.name) || createLocalityEntries([locality]).some(isSimilar);
}

/** True when the locality's name is written as a street: "רחוב ירושלים", "ירושלים 5, ברלין". */
function isWrittenAsStreet(tokens, { span, hasStreetType, hasHouseNumber, isLast }) {
  const isStreetAfterNumber =
    hasHouseNumber && getNeighbors(tokens, { start: span.start, end: span.end + 1 }).next;
  return hasStreetType || (hasHouseNumber && !isLast && !isStreetAfterNumber);
}

function isCredibleWithoutStreet(tokens, localityMatch) {
  const { locality, span, isAlone, isAtEdge, isOwnSegment, hasLocalityPrefix } = localityMatch;
  const isCommonWord =
    AMBIGUOUS_ENGLISH_WORDS.has(span.name) || (isTypeWord(span.name) && !isCity(locality));
  if (isCommonWord && !hasLocalityPrefix) {
    return false;
  }
  if (localityMatch.hasHouseNumber && !localityMatch.isLast) {
    return false;
  }
  if (isExactMatch(localityMatch)) {
    const isUnmistakable = isCity(locality) || hasSeveralWords(span);
    return isOwnSegment || hasLocalityPrefix || (isAtEdge && (isUnmistakable || hasNumber(tokens)));
  }

  const isUnmistakable = isCity(locality) || span.letterCount >= MIN_UNMISTAKABLE_LETTER_COUNT;
  const hasAddressForm = isOwnSegment || (isAtEdge && hasNumber(tokens));
  return isCloseEnough(localityMatch) && (isAlone || (isUnmistakable && hasAddressForm));
}

/**
 * True when the address gives enough evidence for its locality. Many villages are named with a
 * common word, and almost any short word is one letter away from some village.
 */
function isCredible(tokens, { localityMatch, featureMatches: [featureMatch] }) {
  const { span, isAtEdge } = localityMatch;
  if (!featureMatch?.isComplete) {
    return isCredibleWithoutStreet(tokens, localityMatch);
  }
  const isConfirmedByStreet = isExactMatch(localityMatch)
    ? isExactMatch(featureMatch) || isAtEdge
    : isExactMatch(featureMatch) && isAtEdge && span.letterCount >= MIN_CONFIRMED_LETTER_COUNT;
  return isConfirmedByStreet || isCredibleWithoutStreet(tokens, localityMatch);
}

const scoreReading = ({ localityMatch, featureMatches }) =>
  localityMatch.score + (featureMatches[0]?.score ?? 0) * FEATURE_SCORE_WEIGHT;

/**
 * Returns the best credible reading of `tokens` as a locality with its streets and sites:
 * `{ localityMatch, featureMatches }`, or undefined.
 */
export function interpretAddress(gazetteer, tokens) {
  const readings = matchLocalities(gazetteer, tokens)
    .slice(0, MAX_READING_COUNT)
    .filter((localityMatch) => !isWrittenAsStreet(tokens, localityMatch))
    .map((localityMatch) => ({
      localityMatch,
      featureMatches: matchFeatures(gazetteer, tokens, localityMatch),
    }))
    .filter((reading) => isCredible(tokens, reading));
  const bestReading = findMinimum(readings, (reading) => -scoreReading(reading));
  return bestReading && !hasForeignPlace(tokens, bestReading) ? bestReading : undefined;
}
