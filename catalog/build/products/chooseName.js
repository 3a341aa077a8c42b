import { MAX_ITEM_NAME_LENGTH } from '../../../core/limits.js';
import { findMaxBy, incrementCount } from '../collections.js';
import { getWordStems, isMultipackName } from './nameMatching.js';

/** Longer names wrap to a third line on a phone. */
const COMFORTABLE_LENGTH = 45;
/** A word that only one chain uses still adds a little information. */
const BASE_WORD_SCORE = 0.2;
const FIRST_WORD_WEIGHT = 0.8;
/** A six-pack named as one bottle would look overpriced. */
const MULTIPACK_WEIGHT = 2;
const TRUNCATION_PENALTY = 1.2;

const PATTERN_SCORES = [
  { pattern: /[א-ת]/, score: 3 },
  { pattern: /\d (גרם|מ"ל|ק"ג|ליטר|יח)/, score: 0.8 },
  { pattern: /\d%/, score: 0.3 },
  // Some chains strip the geresh, which changes the word.
  { pattern: /[גזצ]'[א-ת]/, score: 0.3 },
  // Abbreviations, such as "מ.עשיר", and fragments
  { pattern: /[א-ת]\./, score: -1 },
  { pattern: / [א-ת]( |$)/, score: -0.7 },
  { pattern: /…$/, score: -0.7 },
  // Seasonal labels that outlive their season
  { pattern: /לפסח|(?<![א-ת])כש?ל"?פ(?![א-ת])|חדש$/, score: -1 },
  { pattern: /[/(*]| - /, score: -0.3 },
  { pattern: /(?<!שלב|מידה|מספר|מס'?) \d+$/, score: -0.4 },
];

function scoreName({ text, isTruncated, stems }, getSupport) {
  const wordScore = stems.reduce((sum, stem) => sum + BASE_WORD_SCORE + getSupport(stem), 0);
  const patternScore = PATTERN_SCORES.reduce(
    (sum, { pattern, score }) => sum + (pattern.test(text) ? score : 0),
    0,
  );
  const lengthPenalty = Math.max(0, text.length - COMFORTABLE_LENGTH) / 12;
  return wordScore + patternScore - lengthPenalty - (isTruncated ? TRUNCATION_PENALTY : 0);
}

/** True when another name continues this one in the middle of a word. */
function isCutCopy({ text }, candidates) {
  return candidates.some(
    (other) => other.text.startsWith(text) && /^[^\s,…]/.test(other.text.slice(text.length)),
  );
}

/** Returns a function from a stem to a weight from 0 to 1, by how many other chains use it. */
function createSupportLookup(candidatesByChain, getStems) {
  const chainCounts = Object.create(null);
  for (const candidates of candidatesByChain) {
    new Set(candidates.flatMap(getStems)).forEach((stem) => incrementCount(chainCounts, stem));
  }
  // A word that half of the chains use has full weight.
  return (stem) => Math.min(1, (2 * (chainCounts[stem] - 1)) / candidatesByChain.length);
}

/**
 * Returns the name that best covers the words on which the chains agree, preferring complete and
 * unabbreviated ones that start as the others do. Null when no chain names the product.
 */
export function chooseName(items) {
  const candidatesByChain = items.map(({ names }) =>
    names.map((name) => ({ ...name, stems: [...getWordStems(name.text)] })),
  );
  const candidates = candidatesByChain.flat();
  const getSupport = createSupportLookup(candidatesByChain, ({ stems }) => stems);
  const getFirstWordSupport = createSupportLookup(candidatesByChain, ({ stems }) => [stems[0]]);
  const getPackSupport = createSupportLookup(candidatesByChain, ({ text }) => [
    isMultipackName(text),
  ]);
  const bestCandidate = findMaxBy(
    candidates.filter((candidate) => !isCutCopy(candidate, candidates)),
    (candidate) =>
      scoreName(candidate, getSupport) +
      FIRST_WORD_WEIGHT * getFirstWordSupport(candidate.stems[0]) +
      (isMultipackName(candidate.text) ? MULTIPACK_WEIGHT * getPackSupport(true) : 0),
  );
  return bestCandidate?.text.slice(0, MAX_ITEM_NAME_LENGTH) ?? null;
}
