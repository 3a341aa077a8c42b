import { findMinimum } from '../core/localities/plane.js';
import { isForeignPlace } from './foreignPlaces.js';
import { matchFeatures } from './matchFeatures.js';
import { isCity, matchLocalities } from './matchLocalities.js';
import { getNeighbors, isOverlapping, listSpans } from './parseAddress.js';
import { isNumber, isTypeWord } from './vocabulary.js';

const MAX_LOCALITY_READING_COUNT = 6;
const MAX_EXACT_COST = 0.05;
const MIN_INEXACT_CITY_LETTER_COUNT = 4;
const MIN_INEXACT_VILLAGE_LETTER_COUNT = 6;
const MIN_UNMISTAKABLE_LETTER_COUNT = 8;

export const isExactMatch = (match) => match.cost <= MAX_EXACT_COST;

/** True when the address names a place abroad other than as one of its streets. */
function namesForeignPlace(tokens, { localityMatch, featureMatches }) {
  const matchedSpans = [localityMatch, ...featureMatches]
    .filter((match) => isExactMatch(match) || match !== localityMatch)
    .map((match) => match.span);
  return listSpans(tokens).some((span) => {
    const { previous, next } = getNeighbors(tokens, span);
    const isStreet = isTypeWord(previous?.word) || isTypeWord(next?.word) || isNumber(next?.word);
    const isPartOfName =
      previous?.isSignificant &&
      !isOverlapping({ start: previous.index, end: span.start }, localityMatch.span);
    return (
      !matchedSpans.some((matchedSpan) => isOverlapping(span, matchedSpan)) &&
      (isOverlapping(span, localityMatch.span) || !(isStreet || isPartOfName)) &&
      isForeignPlace(span.name)
    );
  });
}

/**
 * True when the address gives enough evidence for its locality. Many villages are named with a
 * common word, and almost any short word is one letter away from some village.
 */
function isCredible(tokens, { localityMatch, featureMatches: [featureMatch] }) {
  const { locality, span, isFirst, isLast, isOwnSegment } = localityMatch;
  const isExact = isExactMatch(localityMatch);
  const isAlone = isFirst && isLast;
  const isDelimited = isFirst || isLast || isOwnSegment;

  if (featureMatch?.isComplete && (isExact || isExactMatch(featureMatch))) {
    return isExact || (isDelimited && span.letterCount >= MIN_INEXACT_CITY_LETTER_COUNT);
  }
  if (localityMatch.hasStreetType || (localityMatch.hasHouseNumber && !isAlone && !isLast)) {
    return false;
  }
  if (!isExact) {
    const minLetterCount = isCity(locality)
      ? MIN_INEXACT_CITY_LETTER_COUNT
      : MIN_INEXACT_VILLAGE_LETTER_COUNT;
    const isNotable = isCity(locality) || span.letterCount >= MIN_UNMISTAKABLE_LETTER_COUNT;
    const hasAddressForm = isOwnSegment || tokens.some((token) => isNumber(token.word));
    return (
      span.letterCount >= minLetterCount &&
      (isAlone || (isDelimited && hasAddressForm && isNotable))
    );
  }
  const hasNumber = tokens.some((token) => isNumber(token.word));
  const isUnmistakable = isCity(locality) || span.end - span.start > 1;
  return (
    isOwnSegment ||
    localityMatch.hasLocalityPrefix ||
    (isDelimited && (isUnmistakable || hasNumber))
  );
}

/**
 * Returns the best credible reading of `tokens` as a locality with its streets and sites:
 * `{ localityMatch, featureMatches }`, or undefined.
 */
export function interpretAddress(gazetteer, tokens) {
  const readings = matchLocalities(tokens, gazetteer.localityIndex)
    .slice(0, MAX_LOCALITY_READING_COUNT)
    .map((localityMatch) => {
      const featureIndex = gazetteer.getFeatureIndex(localityMatch.locality);
      const featureMatches = matchFeatures(tokens, featureIndex, localityMatch.span);
      return { localityMatch, featureMatches };
    })
    .filter((reading) => isCredible(tokens, reading));
  const getScore = ({ localityMatch, featureMatches }) =>
    localityMatch.score + (featureMatches[0]?.score ?? 0) / 2;
  const bestReading = findMinimum(readings, (reading) => -getScore(reading));
  return bestReading && !namesForeignPlace(tokens, bestReading) ? bestReading : undefined;
}
