import { MAX_ITEM_NAME_LENGTH } from '../limits.js';
import { isConfidentRanking } from './confidence.js';
import { createWordCorrector } from './correctWords.js';
import { LEXICON_SECTIONS } from './lexicon/index.js';
import { isUnknown, matchTerms } from './matchTerms.js';
import { findOverride, listMarkerWords, parseOverrideRules } from './overrides.js';
import { scoreCategories } from './scoreCategories.js';
import { buildTermTrie } from './termTrie.js';
import { isHebrew, splitWords } from './words.js';

const MIN_PRODUCT_SCORE = 10;
const MAX_SHORT_NAME_WORD_COUNT = 3;

// Bounds the time spent on text that is mostly unknown words.
const MAX_CORRECTED_WORD_COUNT = 3;

// Built on first use, so that importing this module costs nothing at app start.
let trie;
let overrideRules;
let correctWords;

function classifyWords(words) {
  const matches = matchTerms(words, trie);
  const ranking = scoreCategories(matches, !words.some(isHebrew));
  const [category, score] = ranking[0] ?? [null, 0];
  const override = findOverride(overrideRules, words, category);
  return {
    category: override ?? category ?? 'other',
    isConfident: override !== null || isConfidentRanking(ranking, matches),
    hasProductTerm: override !== null || score >= MIN_PRODUCT_SCORE,
    unknownIndexes: matches.filter(isUnknown).map(({ startIndex }) => startIndex),
  };
}

/**
 * Returns `{ category, isConfident }` for a typed item or a chain's product name, in Hebrew or
 * English. Unrecognized text is `other`, and an answer that needed a correction is not confident.
 */
export function classifyItem(name) {
  trie ??= buildTermTrie(LEXICON_SECTIONS);
  overrideRules ??= parseOverrideRules();
  const words = splitWords(name.trim().slice(0, MAX_ITEM_NAME_LENGTH));
  const { category, isConfident, hasProductTerm, unknownIndexes } = classifyWords(words);
  // In a short name one typo can hide the head noun: "orange juce" is not an orange.
  const shouldCorrect = !hasProductTerm || words.length <= MAX_SHORT_NAME_WORD_COUNT;
  if (!shouldCorrect || unknownIndexes.length === 0) {
    return { category, isConfident };
  }
  correctWords ??= createWordCorrector(trie, listMarkerWords(overrideRules));
  const corrected = classifyWords(
    correctWords(words, unknownIndexes.slice(0, MAX_CORRECTED_WORD_COUNT), hasProductTerm),
  );
  return {
    category: corrected.category,
    isConfident: isConfident && corrected.category === category,
  };
}
