import { findMinimum } from '../core/localities/plane.js';
import { NAME_COSTS } from './featureNames.js';
import {
  findAdjacentNumber,
  getNeighbors,
  isInSpan,
  isOverlapping,
  listSpans,
} from './parseAddress.js';
import { expandAbbreviations, GENERIC_WORDS, isNumber, STREET_PREFIXES } from './vocabulary.js';

// Scores are in letters of the address that a match explains.
const NUMBERED_STREET_BONUS = 12;
const UNLOCATED_PENALTY = 1;
const INCOMPLETE_PENALTY = 2;
const MAX_COST = 0.5;
const MIN_INCOMPLETE_LETTER_COUNT = 4;

/** Returns the significant words next to `span` that may belong to the same name. */
function listAdjoiningTokens(tokens, span, localitySpan) {
  return Object.values(getNeighbors(tokens, span)).filter(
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
function isSafeIncompleteMatch(span, { entry, spellingCost }) {
  const isSeveralWords = span.end - span.start > 1;
  if (isSeveralWords) {
    return spellingCost + entry.nameCost < NAME_COSTS.partialNames;
  }
  const isWholeName = !entry.feature.names[0].includes(' ');
  return (
    isWholeName &&
    spellingCost < NAME_COSTS.partialNames / 2 &&
    span.letterCount >= MIN_INCOMPLETE_LETTER_COUNT
  );
}

function isNameCandidate(tokens, span) {
  const spanTokens = tokens.slice(span.start, span.end);
  // Some towns number their streets: "רחוב 7090".
  const isNumberedStreet = STREET_PREFIXES.has(spanTokens[0].word) && isNumber(spanTokens[1]?.word);
  return isNumberedStreet || spanTokens.some((token) => token.isSignificant);
}

function matchSpan(tokens, span, featureIndex, localitySpan) {
  const isComplete = listAdjoiningTokens(tokens, span, localitySpan).length === 0;
  const houseNumber = findAdjacentNumber(tokens, span);
  const matches = featureIndex
    .findClosest(expandAbbreviations(span.name))
    .filter((match) => isComplete || isSafeIncompleteMatch(span, match))
    .map(({ entry: { feature, nameCost }, spellingCost }) => {
      const cost = nameCost + spellingCost;
      const score =
        span.letterCount * (1 - cost) +
        (houseNumber !== null && !feature.isSite ? NUMBERED_STREET_BONUS * (1 - cost) : 0) -
        (feature.points.length === 0 ? UNLOCATED_PENALTY : 0) -
        (isComplete ? 0 : INCOMPLETE_PENALTY);
      return { feature, span, houseNumber, cost, isComplete, score };
    })
    .filter(({ cost }) => cost <= MAX_COST);
  // Of two streets with equal scores, the longer one has more addresses.
  return findMinimum(matches, ({ score, feature }) => -score - feature.points.length / 1000);
}

/**
 * Returns the streets and sites of one locality that `tokens` name outside `localitySpan`, best
 * first and without overlaps, as `{ feature, span, houseNumber, cost, isComplete, score }`.
 */
export function matchFeatures(tokens, featureIndex, localitySpan) {
  const matches = listSpans(tokens)
    .filter((span) => !(localitySpan && isOverlapping(span, localitySpan)))
    .filter((span) => isNameCandidate(tokens, span))
    .map((span) => matchSpan(tokens, span, featureIndex, localitySpan))
    .filter(Boolean)
    .sort((first, second) => second.score - first.score);
  const selectedMatches = [];
  for (const match of matches) {
    if (!selectedMatches.some((selected) => isOverlapping(selected.span, match.span))) {
      selectedMatches.push(match);
    }
  }
  return selectedMatches;
}
