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
const MAX_CAUTIOUS_COST = 0;

// Typed items are short; in a longer name an incomplete last word was cut by the chain.
const MIN_TRUNCATED_NAME_WORD_COUNT = 3;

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

/** Returns `completeWord(start)`: the first of `words` that begins with `start`, or null. */
function createWordCompleter(words) {
  // Without a JIT, one native search of the joined words is far quicker than a loop over them.
  const text = ` ${words.join(' ')} `;
  return (start) => {
    const index = text.indexOf(` ${start}`);
    return index === -1 ? null : text.slice(index + 1, text.indexOf(' ', index + 1));
  };
}

/**
 * Returns `correctWords(words, indexes, isCautious)`, which replaces the misspelt, truncated or
 * joined words at `indexes` with words of `trie` or of `markerWords`. A word with no likely
 * correction is kept. `isCautious` allows only homophones and corrections that complete a term.
 */
export function createWordCorrector(trie, markerWords) {
  const nouns = new Set(markerWords);
  trie.children.forEach(({ senses }, word) => {
    if (senses?.some(({ role }) => NOUN_ROLES.includes(role))) {
      nouns.add(word);
    }
  });
  const nounsByPhoneticKey = indexByPhoneticKey([...nouns]);
  const knownWords = new Set([...nouns, ...trie.children.keys()]);
  const completeWord = createWordCompleter([...knownWords]);
  const isKnown = (word) => knownWords.has(word);
  const isTermStart = (word, nextWord) => trie.children.get(word)?.children?.has(nextWord) === true;

  function listCandidates(word, previousWord, nextWord) {
    const candidates = [];
    const expectedWords = trie.children.get(previousWord)?.children;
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
        if (!knownWords.has(edit) && !expectedWords?.has(edit)) {
          continue;
        }
        if (encodePhonetically(edit) === phoneticKey) {
          addCandidate(edit, formCost);
        } else if (form.length >= MIN_SOUND_CHANGE_LENGTH) {
          addCandidate(edit, formCost + COSTS.soundChange);
        }
      }
    }
    const mayBeIncomplete = nextWord === undefined && word.length >= MIN_SOUND_CHANGE_LENGTH;
    const completion = mayBeIncomplete && completeWord(word);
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

  function correctWord(words, index, isCautious) {
    const word = words[index];
    if (isKnown(word) || word.length < MIN_CORRECTED_LENGTH || word.length > MAX_CORRECTED_LENGTH) {
      return word;
    }
    const mayBeCut = index === words.length - 1 && words.length >= MIN_TRUNCATED_NAME_WORD_COUNT;
    const completion = mayBeCut && completeWord(word);
    if (completion) {
      return completion;
    }
    const [best] = listCandidates(word, words[index - 1], words[index + 1]).sort(
      (first, second) => first.cost - second.cost,
    );
    if (isCautious) {
      return best && best.cost <= MAX_CAUTIOUS_COST ? best.text : word;
    }
    return (
      best?.text ??
      splitJoinedWords(word) ??
      nounsByPhoneticKey.get(encodePhonetically(word)) ??
      word
    );
  }

  return (words, indexes, isCautious) =>
    words.flatMap((word, index) =>
      indexes.includes(index) ? correctWord(words, index, isCautious) : word,
    );
}
