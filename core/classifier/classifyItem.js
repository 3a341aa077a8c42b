import { MAX_ITEM_NAME_LENGTH } from '../limits.js';
import { createWordCorrector } from './correctWord.js';
import { LEXICON_SECTIONS } from './lexicon/index.js';
import { matchTerms } from './matchTerms.js';
import { createOverrideFinder } from './overrides.js';
import { scoreCategories } from './scoreCategories.js';
import { buildTermTrie } from './termTrie.js';
import { isHebrew, splitWords } from './words.js';

const MIN_CONFIDENT_MARGIN = 6;

// Built on first use, so that importing this module costs nothing at app start.
let trie;
let findOverride;
let correctWord;

function classifyWords(words) {
  const matches = matchTerms(words, trie);
  const [best, runnerUp] = scoreCategories(matches, !words.some(isHebrew));
  const [category, score] = best ?? [null, 0];
  const override = findOverride(words, category);
  return {
    category: override ?? category ?? 'other',
    isConfident: override !== null || score - (runnerUp?.[1] ?? 0) >= MIN_CONFIDENT_MARGIN,
    score,
    unknownIndexes: matches
      .filter(({ senses }) => senses.length === 0)
      .map(({ startIndex }) => startIndex),
  };
}

function correctWords(words, indexes) {
  correctWord ??= createWordCorrector(trie);
  return words.flatMap((word, index) =>
    indexes.includes(index) ? correctWord(word, index === words.length - 1) : word,
  );
}

/**
 * Returns `{ category, isConfident }` for a typed item or a chain's product name, in Hebrew or
 * English. Unrecognized text is `other`, and an answer that needed a correction is not confident.
 */
export function classifyItem(name) {
  trie ??= buildTermTrie(LEXICON_SECTIONS);
  findOverride ??= createOverrideFinder();
  const words = splitWords(name.trim().slice(0, MAX_ITEM_NAME_LENGTH));
  const { category, isConfident, unknownIndexes } = classifyWords(words);
  if (isConfident || unknownIndexes.length === 0) {
    return { category, isConfident };
  }
  return { category: classifyWords(correctWords(words, unknownIndexes)).category, isConfident };
}
