import { encodePhonetically, listEdits, listInflections } from './wordForms.js';

const MIN_CORRECTED_LENGTH = 3;
const MAX_CORRECTED_LENGTH = 24;
const MIN_PART_LENGTH = 3;
const MIN_PHONETIC_KEY_LENGTH = 3;

// Shorter words are too close to each other for an edit that changes the sound to be a likely typo.
const MIN_SOUND_CHANGE_LENGTH = 4;

/** The cost of a correction is the sum of the entries that describe it. The cheapest wins. */
const COSTS = {
  soundChange: 2,
  truncation: 1,
  otherInflection: 1.5,
  notProductNoun: 2.5,
  completesTerm: -4,
};
const NOUN_ROLES = ['heads', 'foods', 'brands'];

function indexByPhoneticKey(words) {
  const wordsByKey = new Map();
  encodePhonetically(words.join(' '))
    .split(' ')
    .forEach((key, index) => {
      if (key.length >= MIN_PHONETIC_KEY_LENGTH && !wordsByKey.has(key)) {
        wordsByKey.set(key, words[index]);
      }
    });
  return wordsByKey;
}

/**
 * Returns `correctWords(words, indexes)`, which replaces the misspelt, truncated or joined words at
 * `indexes` with words of `trie` or of `markerWords`. A word with no likely correction is kept.
 */
export function createWordCorrector(trie, markerWords) {
  const nouns = new Set(markerWords);
  trie.children.forEach(({ senses }, word) => {
    if (senses?.some(({ role }) => NOUN_ROLES.includes(role))) {
      nouns.add(word);
    }
  });
  const nounList = [...nouns];
  const nounsByPhoneticKey = indexByPhoneticKey(nounList);
  const isKnown = (word) => trie.children.has(word) || nouns.has(word);
  const isTermStart = (word, nextWord) => trie.children.get(word)?.children?.has(nextWord) === true;

  function listCandidates(word, previousWord, nextWord) {
    const candidates = [];
    const addCandidate = (text, cost) => {
      const completesTerm = isTermStart(previousWord, text) || isTermStart(text, nextWord);
      const nounCost = nouns.has(text) ? 0 : COSTS.notProductNoun;
      candidates.push({ text, cost: cost + nounCost + (completesTerm ? COSTS.completesTerm : 0) });
    };
    // The lexicon lists one form of a word, so a misspelt plural is also corrected in the singular.
    for (const form of listInflections(word).filter(({ length }) => length <= word.length)) {
      const formCost = form === word ? 0 : COSTS.otherInflection;
      const phoneticKey = encodePhonetically(form);
      for (const edit of listEdits(form)) {
        if (!isKnown(edit) && !isTermStart(previousWord, edit)) {
          continue;
        }
        if (encodePhonetically(edit) === phoneticKey) {
          addCandidate(edit, formCost);
        } else if (form.length >= MIN_SOUND_CHANGE_LENGTH) {
          addCandidate(edit, formCost + COSTS.soundChange);
        }
      }
    }
    const completion = nextWord === undefined && nounList.find((noun) => noun.startsWith(word));
    if (completion) {
      addCandidate(completion, COSTS.truncation);
    }
    return candidates;
  }

  /** Separates two words that were joined to save space: שמןזית. */
  function splitJoinedWords(word) {
    for (let index = word.length - MIN_PART_LENGTH; index >= MIN_PART_LENGTH; index--) {
      const parts = [word.slice(0, index), word.slice(index)];
      if (parts.every(isKnown)) {
        return parts;
      }
    }
    return null;
  }

  function correctWord(word, previousWord, nextWord) {
    if (isKnown(word) || word.length < MIN_CORRECTED_LENGTH || word.length > MAX_CORRECTED_LENGTH) {
      return word;
    }
    const candidates = listCandidates(word, previousWord, nextWord);
    if (candidates.length > 0) {
      return candidates.reduce((best, next) => (next.cost < best.cost ? next : best)).text;
    }
    return splitJoinedWords(word) ?? nounsByPhoneticKey.get(encodePhonetically(word)) ?? word;
  }

  return (words, indexes) =>
    words.flatMap((word, index) =>
      indexes.includes(index) ? correctWord(word, words[index - 1], words[index + 1]) : word,
    );
}
