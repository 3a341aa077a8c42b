import { encodePhonetically, listEdits } from './wordForms.js';

const MIN_CORRECTED_LENGTH = 3;
const MAX_CORRECTED_LENGTH = 24;
const MIN_PART_LENGTH = 3;
const MIN_PHONETIC_KEY_LENGTH = 3;

/** Returns `correctWord(word, isLastWord)`, which maps an unknown word to known words of `trie`. */
export function createWordCorrector(trie) {
  const knownWords = [...trie.children.keys()];
  const wordsByPhoneticKey = new Map();
  encodePhonetically(knownWords.join(' '))
    .split(' ')
    .forEach((key, index) => {
      if (key.length >= MIN_PHONETIC_KEY_LENGTH && !wordsByPhoneticKey.has(key)) {
        wordsByPhoneticKey.set(key, knownWords[index]);
      }
    });

  const isKnown = (word) => trie.children.has(word);

  /** Separates two words that a chain joined to save space: שמןזית. */
  function splitJoinedWords(word) {
    for (let index = word.length - MIN_PART_LENGTH; index >= MIN_PART_LENGTH; index--) {
      const parts = [word.slice(0, index), word.slice(index)];
      if (parts.every(isKnown)) {
        return parts;
      }
    }
    return null;
  }

  return function correctWord(word, isLastWord) {
    if (word.length < MIN_CORRECTED_LENGTH || word.length > MAX_CORRECTED_LENGTH) {
      return [word];
    }
    const phoneticKey = encodePhonetically(word);
    const edits = listEdits(word).filter(isKnown);
    const correction =
      edits.find((edit) => encodePhonetically(edit) === phoneticKey) ??
      (isLastWord ? knownWords.find((knownWord) => knownWord.startsWith(word)) : null) ??
      edits[0];
    if (correction) {
      return [correction];
    }
    return splitJoinedWords(word) ?? [wordsByPhoneticKey.get(phoneticKey) ?? word];
  };
}
