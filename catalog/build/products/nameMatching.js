import { tokenizeText } from '../../../core/text.js';

const STEM_LENGTH = 3;
const GENERIC_WORDS = new Set(
  tokenizeText('גרם ליטר יחידות יחידה מארז בטעם ללא ארוז ארוזה במשקל משקל שקיל טרי טריה בדצ'),
);

const MULTIPACK_PATTERN =
  /מארז|מאגדת|זוג|צמד|(שליש|רביע|חמיש|שי?ש|שמינ|עשיר)י+[הת]|[*×]|\d ?x|x ?\d|\d ?\+ ?\d|\d (שקיקים|שקיות|קפסולות|מנות)/i;

/** True when `name` describes several units in one package. */
export function isMultipackName(name) {
  return MULTIPACK_PATTERN.test(name);
}

/**
 * Returns the first letters of each significant word, without the vowel letters ו and י, so that
 * spelling variants, plurals and cut words compare equal.
 */
export function getWordStems(name) {
  const words = tokenizeText(name.replace(/[\d.%]+/g, ' ')).filter(
    (word) => word.length >= STEM_LENGTH && !GENERIC_WORDS.has(word),
  );
  return new Set(words.map((word) => word.replace(/(?!^)[וי]/g, '').slice(0, STEM_LENGTH)));
}

export function hasCommonStem(firstStems, secondStems) {
  return [...firstStems].some((stem) => secondStems.has(stem));
}
