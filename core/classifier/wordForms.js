import { isHebrew } from './words.js';

// Each rule replaces a suffix. Words are normalized, so the plural ים is written ימ.
const HEBREW_SUFFIX_RULES = [
  ['ימ', ['', 'ה', 'י']],
  ['ות', ['ה', 'ת', '']],
  ['ת', ['ה', 'ות']],
  ['ה', ['ות', 'ת', 'ימ']],
  ['י', ['ימ', '']],
  ['', ['ימ', 'ות']],
];
const ENGLISH_SUFFIX_RULES = [
  ['ies', ['y']],
  ['ves', ['f', 'fe']],
  ['s', ['']],
  ['es', ['']],
  ['y', ['ies']],
  ['', ['s', 'es']],
];
const MIN_STEM_LENGTH = 2;
const MIN_INFLECTED_LENGTH = 3;

const HEBREW_PREFIX = /^(?:ו?[בלמה]|ו)(?=..)/;
const HEBREW_ALPHABET = [...'אבגדהוזחטיכלמנסעפצקרשת'];
const ENGLISH_ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/** Returns `word` followed by its possible singular, plural and construct forms. */
export function listInflections(word) {
  const forms = [word];
  if (word.length < MIN_INFLECTED_LENGTH) {
    return forms;
  }
  const suffixRules = isHebrew(word) ? HEBREW_SUFFIX_RULES : ENGLISH_SUFFIX_RULES;
  for (const [suffix, replacements] of suffixRules) {
    const stemLength = word.length - suffix.length;
    if (stemLength >= MIN_STEM_LENGTH && word.endsWith(suffix)) {
      const stem = word.slice(0, stemLength);
      replacements.forEach((replacement) => forms.push(stem + replacement));
    }
  }
  return forms;
}

/** Returns the letters of `word` that may be a Hebrew article, conjunction or preposition. */
export function getPrefix(word) {
  return HEBREW_PREFIX.exec(word)?.[0] ?? '';
}

/** Returns every string one edit from `word`: transpositions, insertions, deletions, substitutions. */
export function listEdits(word) {
  const alphabet = isHebrew(word) ? HEBREW_ALPHABET : ENGLISH_ALPHABET;
  const transpositions = [];
  const insertions = [];
  const deletions = [];
  const substitutions = [];
  // Descending, because the first letters of a word are the least likely to be mistyped.
  for (let index = word.length; index >= 0; index--) {
    const left = word.slice(0, index);
    const right = word.slice(index);
    const remainder = right.slice(1);
    alphabet.forEach((letter) => insertions.push(left + letter + right));
    if (right.length > 0) {
      deletions.push(left + remainder);
      alphabet.forEach((letter) => substitutions.push(left + letter + remainder));
    }
    if (right.length > 1) {
      transpositions.push(left + right[1] + right[0] + right.slice(2));
    }
  }
  return transpositions.concat(insertions, deletions, substitutions);
}

const SOUND_RULES = [
  [/(\S)[אעה]/g, '$1'],
  [/ע/g, 'א'],
  [/(\S)[וי]+/g, '$1'],
  [/ט/g, 'ת'],
  [/[קח]/g, 'כ'],
  [/ש/g, 'ס'],
  [/ph/g, 'f'],
  [/c(?=[eiy])|z/g, 's'],
  [/ch|c|qu|q/g, 'k'],
  [/(\S)[aeiouyh]+/g, '$1'],
  [/([a-z])\1+/g, '$1'],
];

/**
 * Replaces each space-separated word of `text` with its phonetic key: the first letter and the
 * consonants, with letters that sound alike merged.
 */
export function encodePhonetically(text) {
  return SOUND_RULES.reduce((key, [pattern, sound]) => key.replace(pattern, sound), text);
}
