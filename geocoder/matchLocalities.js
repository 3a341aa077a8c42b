import { normalizeName } from '../core/localities/tokenizeAddress.js';
import { groupBy } from '../core/collections.js';
import { canBeMisspelled, getNeighbors, listSpans, listTokensOutside } from './parseAddress.js';
import {
  expandAbbreviations,
  FILLER_WORDS,
  isNumber,
  LOCALITY_PREFIXES,
  STREET_PREFIXES,
  STREET_SUFFIXES,
} from './vocabulary.js';

// Scores are in letters of the address that a match explains.
const EDGE_BONUS = 3;
const LAST_POSITION_BONUS = 1;
const OWN_SEGMENT_BONUS = 4;
const STREET_ROLE_PENALTY = 6;
const PREPOSITION_COST = 0.05;

const MAX_ABBREVIATION_LENGTH = 4;
const MIN_CITY_POPULATION = 15_000;

/** True for a locality that is large enough to be what a doubtful spelling means. */
export const isCity = (locality) => locality.population >= MIN_CITY_POPULATION;

/** True for a name such as כפ"ס or ק. אתא, which is a letter away from many words. */
function isAbbreviation({ name, locality }) {
  const isShortAlias =
    name.length <= MAX_ABBREVIATION_LENGTH &&
    ![locality.name, locality.nameEn].map(normalizeName).includes(name);
  return isShortAlias || /^. /.test(name);
}

function findLocalityNames(tokens, span, localityIndex) {
  const findNames = canBeMisspelled(tokens, span)
    ? localityIndex.findClosest
    : localityIndex.findExact;
  const matches = findNames(span.name).filter(
    ({ entry, spellingCost }) => spellingCost === 0 || !isAbbreviation(entry),
  );
  if (!span.name.startsWith('ב') || matches.some((match) => match.spellingCost === 0)) {
    return matches;
  }
  // The preposition of "בתל אביב".
  const prefixedMatches = localityIndex
    .findExact(span.name.slice(1))
    .map(({ entry }) => ({ entry, spellingCost: PREPOSITION_COST }));
  return prefixedMatches.length > 0 ? prefixedMatches : matches;
}

function describePosition(tokens, span) {
  const { previous, next } = getNeighbors(tokens, span);
  const otherTokens = listTokensOutside(tokens, span);
  const { segmentIndex } = tokens[span.start];
  const isFirst = otherTokens.every((token) => token.index > span.start);
  const isLast = otherTokens.every((token) => token.index < span.start);
  return {
    isLast,
    isAtEdge: isFirst || isLast,
    isAlone: isFirst && isLast,
    isOwnSegment: otherTokens.every((token) => token.segmentIndex !== segmentIndex),
    hasLocalityPrefix: LOCALITY_PREFIXES.has(previous?.word),
    // "דרך חיפה" and "Jaffa Street" are streets named after a locality; "שדרות הרצל" is a boulevard.
    hasStreetType:
      STREET_PREFIXES.has(previous?.word) ||
      STREET_SUFFIXES.has(next?.word) ||
      (STREET_PREFIXES.has(span.name) && next?.isSignificant === true),
    hasHouseNumber: isNumber(next?.word),
  };
}

/** True for the locality אזור in "אזור תעשיה". */
function startsIndustrialZone(tokens, span) {
  const twoWords = `${span.name} ${tokens[span.end]?.word}`;
  return expandAbbreviations(twoWords) === 'אזור תעשיה';
}

/**
 * Returns each reading of a run of `tokens` as a locality, best first, as
 * `{ locality, span, cost, score }` with the flags of its position in the address.
 */
export function matchLocalities(gazetteer, tokens) {
  const matches = listSpans(tokens)
    .filter((span) => !FILLER_WORDS.has(span.name))
    .filter((span) => !/\d/.test(span.name) && !startsIndustrialZone(tokens, span))
    .flatMap((span) => {
      const position = describePosition(tokens, span);
      const positionScore =
        (position.isAtEdge ? EDGE_BONUS : 0) +
        (position.isLast ? LAST_POSITION_BONUS : 0) +
        (position.isOwnSegment ? OWN_SEGMENT_BONUS : 0) -
        (position.hasStreetType || position.hasHouseNumber ? STREET_ROLE_PENALTY : 0);
      return findLocalityNames(tokens, span, gazetteer.localityIndex).map(
        ({ entry, spellingCost: cost }) => {
          const evidence = span.letterCount + Math.log10(entry.locality.population + 10);
          const score = evidence * (1 - cost) + positionScore;
          return { locality: entry.locality, span, cost, score, ...position };
        },
      );
    })
    .sort((first, second) => second.score - first.score);
  // Several names of one locality can match the same words.
  const groups = groupBy(
    matches,
    ({ locality, span }) => `${locality.code} ${span.start} ${span.end}`,
  );
  return [...groups.values()].map(([bestMatch]) => bestMatch);
}
