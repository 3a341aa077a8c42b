import { findMinimum } from '../core/findMinimum.js';
import { isExactMatch, NAME_COSTS } from './nameEntries.js';
import {
  canBeMisspelled,
  findAdjacentNumber,
  findDetachedNumber,
  getNeighbors,
  hasSeveralWords,
  isHouseNumber,
  isInSpan,
  isOverlapping,
  listSpans,
} from './parseAddress.js';
import { expandAbbreviations, GENERIC_WORDS, isTypeWord } from './vocabulary.js';

// Scores are in letters of the address that a match explains.
const NUMBERED_STREET_BONUS = 12;
const UNLOCATED_PENALTY = 2;
const INCOMPLETE_PENALTY = 2;
const GENERIC_NAME_WEIGHT = 0.3;
const MAX_STREET_SIZE_BONUS = 0.5;
const LARGE_STREET_POINT_COUNT = 50;

const MAX_COST = 0.5;
const MAX_INCOMPLETE_WORD_COST = 0.15;
const MIN_INCOMPLETE_LETTER_COUNT = 4;
// A larger town has several commercial centres and industrial zones.
const MAX_GENERIC_SITE_POPULATION = 40_000;

const isGenericName = (name) =>
  name.split(' ').every((word) => GENERIC_WORDS.has(word) || isTypeWord(word));

/** True when a word next to `span` may belong to the same name. */
function hasAdjoiningWord(tokens, span, localitySpan) {
  return Object.values(getNeighbors(tokens, span)).some(
    (token) =>
      token?.isSignificant &&
      !GENERIC_WORDS.has(token.word) &&
      !(localitySpan && isInSpan(token, localitySpan)),
  );
}

/**
 * True when a match can stand although it leaves out an adjoining word. "משה גושן" is the street
 * גושן, but "יצחק כהן" is not the street אלי כהן, whose alias is כהן.
 */
function isSafeWhenIncomplete(span, { feature, cost }) {
  if (hasSeveralWords(span)) {
    return cost < NAME_COSTS.partialNames;
  }
  const officialWords = feature.names[0].split(' ').filter((word) => !isTypeWord(word));
  return (
    officialWords.length === 1 &&
    cost <= MAX_INCOMPLETE_WORD_COST &&
    span.letterCount >= MIN_INCOMPLETE_LETTER_COUNT
  );
}

/** True for the first word of "אכסאל 0, אכסאל", which is not a street named after the town. */
function isRepeatedLocality(gazetteer, tokens, { span, houseNumber, feature }, locality) {
  const isStreetAddress =
    isHouseNumber(houseNumber) || isTypeWord(getNeighbors(tokens, span).previous?.word);
  const isOwnName = gazetteer.localityIndex
    .findClosest(span.name)
    .some(({ entry }) => entry.locality === locality);
  return isOwnName && !isStreetAddress && !feature.isDistrict;
}

function scoreMatch({ feature, span, houseNumber, cost, isComplete, isGeneric }) {
  const letterScore = span.letterCount * (isGeneric ? GENERIC_NAME_WEIGHT : 1);
  const numberScore = houseNumber !== null && !feature.isSite ? NUMBERED_STREET_BONUS : 0;
  // Of two streets that match about as well, the longer one has more addresses.
  // A site's own name also outranks a street that has it as a synonym.
  const relativeSize =
    feature.isDistrict || (feature.isSite && cost === 0)
      ? 1
      : Math.min(1, feature.points.length / LARGE_STREET_POINT_COUNT);
  return (
    (letterScore + numberScore) * (1 - cost) +
    relativeSize * MAX_STREET_SIZE_BONUS -
    (feature.points.length === 0 ? UNLOCATED_PENALTY : 0) -
    (isComplete ? 0 : INCOMPLETE_PENALTY)
  );
}

function matchSpan(gazetteer, tokens, span, { locality, span: localitySpan }) {
  const name = expandAbbreviations(span.name);
  const isComplete = !hasAdjoiningWord(tokens, span, localitySpan);
  const isGeneric = isGenericName(name);
  const houseNumber = findAdjacentNumber(tokens, span, localitySpan);
  const isIdentified = ({ feature, cost }) =>
    !isGeneric ||
    (isComplete &&
      cost <= NAME_COSTS.aliases &&
      (!feature.isSite || locality.population <= MAX_GENERIC_SITE_POPULATION));
  const { findClosest, findExact } = gazetteer.getFeatureIndex(locality);
  const findNames = canBeMisspelled(tokens, span) ? findClosest : findExact;
  const matches = findNames(name)
    .map(({ entry: { feature, nameCost }, spellingCost }) => {
      const cost = nameCost + spellingCost;
      return { feature, span, houseNumber, cost, isComplete, isGeneric };
    })
    .filter((match) => match.cost <= MAX_COST && isIdentified(match))
    .filter((match) => isComplete || isSafeWhenIncomplete(span, match))
    .map((match) => ({ ...match, score: scoreMatch(match) }));
  const bestMatch = findMinimum(matches, (match) => -match.score);
  return bestMatch && !isRepeatedLocality(gazetteer, tokens, bestMatch, locality)
    ? bestMatch
    : undefined;
}

/** True for the street that "אביב" could mean, inside the exact name "רמת אביב". */
function isFragment(match, matches) {
  const containsMatch = ({ span }) =>
    span.start <= match.span.start &&
    span.end >= match.span.end &&
    span.letterCount > match.span.letterCount;
  return (
    !isExactMatch(match) &&
    matches.some(
      (other) => isExactMatch(other) && other.feature.points.length > 0 && containsMatch(other),
    )
  );
}

/** An unlocated "אזור תעשיה סגולה" leaves the located site "סגולה" as a fallback. */
function isDisplacedBy(match, betterMatch) {
  const isFallback = betterMatch.feature.points.length === 0 && match.feature.isSite;
  return isOverlapping(match.span, betterMatch.span) && !isFallback;
}

/**
 * Returns the streets and sites of `localityMatch.locality` that `tokens` name outside the
 * optional `localityMatch.span`, best first and without overlaps. Each match has `feature`, `span`,
 * `houseNumber`, `cost`, `isComplete`, `isGeneric` and `score`.
 */
export function matchFeatures(gazetteer, tokens, localityMatch) {
  const matches = listSpans(tokens)
    .filter((span) => !(localityMatch.span && isOverlapping(span, localityMatch.span)))
    .filter((span) => tokens.slice(span.start, span.end).some((token) => token.isSignificant))
    .map((span) => matchSpan(gazetteer, tokens, span, localityMatch))
    .filter(Boolean)
    .filter((match, index, allMatches) => !isFragment(match, allMatches))
    .sort((first, second) => second.score - first.score);
  const selectedMatches = [];
  for (const match of matches) {
    if (!selectedMatches.some((selected) => isDisplacedBy(match, selected))) {
      selectedMatches.push(match);
    }
  }
  // In "הרצל קניון השרון 60" the number belongs to the street.
  return selectedMatches.map((match) => ({
    ...match,
    houseNumber: match.houseNumber ?? findDetachedNumber(tokens, match.span),
  }));
}
