/** The Latin spellings of each Hebrew letter. Final letters are in medial form. */
const LATIN_SPELLINGS = {
  א: ['a', 'e', 'i', 'o', 'u'],
  ב: ['b', 'v', 'w', 'ff'],
  ג: ['g', 'j', 'gh'],
  ד: ['d'],
  ה: ['h'],
  ו: ['v', 'w', 'o', 'u', 'ou', 'au'],
  ז: ['z', 'j', 'zh', 's'],
  ח: ['h', 'ch', 'kh'],
  ט: ['t', 'th'],
  י: ['i', 'y', 'j', 'ee', 'ei'],
  כ: ['k', 'c', 'ch', 'kh', 'h'],
  ל: ['l'],
  מ: ['m'],
  נ: ['n'],
  ס: ['s', 'c'],
  ע: ['a', 'e', 'i', 'o', 'u'],
  פ: ['p', 'f', 'ph'],
  צ: ['tz', 'ts', 'z', 'c', 'ch', 'tch', 'tsch', 'cz'],
  ק: ['k', 'q', 'c', 'ck'],
  ר: ['r'],
  ש: ['sh', 's', 'sch'],
  ת: ['t', 'th'],
};

// The cost of a letter that has no counterpart in the other script. Other letters need one.
const HEBREW_OMISSION_COSTS = { א: 0.2, ע: 0.1, ה: 0.2, י: 0.4, ו: 0.7, ח: 0.8 };
const LATIN_OMISSION_COSTS = { a: 0.05, e: 0.05, i: 0.3, y: 0.3, o: 0.45, u: 0.45, h: 0.5 };

const MAX_COST = 1;

const STABLE_CONSONANTS = { ד: 'd', ל: 'l', מ: 'm', נ: 'n', ר: 'r' };

/**
 * Returns the consonants of `name` that have one spelling in both scripts. A Hebrew name and its
 * transliterations share this key, so it selects the names worth aligning.
 */
export function createConsonantKey(name) {
  return name
    .replace(/[^dlmnrדלמנר]/g, '')
    .replace(/[דלמנר]/g, (letter) => STABLE_CONSONANTS[letter])
    .replace(/(.)\1+/g, '$1');
}

function getOmissionCost(costs, text, index) {
  return text[index] === text[index - 1] ? 0 : (costs[text[index]] ?? Infinity);
}

/**
 * Returns a quick test of whether a Hebrew name can be `latinName`: it has no consonant that
 * `latinName` does not spell. Most names fail it, and need not be aligned.
 */
export function createConsonantFilter(latinName) {
  const latin = latinName.replaceAll(' ', '');
  const absentLetters = Object.keys(LATIN_SPELLINGS)
    .filter((letter) => !(letter in HEBREW_OMISSION_COSTS))
    .filter((letter) => !LATIN_SPELLINGS[letter].some((spelling) => latin.includes(spelling)));
  return (hebrewName) => !absentLetters.some((letter) => hebrewName.includes(letter));
}

/**
 * Returns the cost of the cheapest alignment of two normalized names: 0 for a letter-by-letter
 * transliteration, up to 1 for a doubtful one, and Infinity for anything worse.
 */
export function getTransliterationCost(latinName, hebrewName) {
  // Hebrew marks a vowel at either end of a name with a letter.
  const hasUnwrittenVowel = /[aiou]$/.test(latinName) && !/[אהויע]$/.test(hebrewName);
  const hasUnspokenVowel = /^[אע]/.test(hebrewName) && !/^(?:[aeiouy]|ha)/.test(latinName);
  if (hasUnwrittenVowel || hasUnspokenVowel) {
    return Infinity;
  }
  const latin = latinName.replaceAll(' ', '');
  const hebrew = hebrewName.replaceAll(' ', '');
  // costs[index] is the cost of aligning the Hebrew letters so far with that many Latin ones.
  let costs = [0, ...Array(latin.length).fill(Infinity)];
  for (let hebrewIndex = 0; ; hebrewIndex++) {
    for (let index = 0; index < latin.length; index++) {
      if (costs[index] <= MAX_COST) {
        const cost = costs[index] + getOmissionCost(LATIN_OMISSION_COSTS, latin, index);
        costs[index + 1] = Math.min(costs[index + 1], cost);
      }
    }
    if (hebrewIndex === hebrew.length || costs.every((cost) => cost > MAX_COST)) {
      return costs[latin.length] <= MAX_COST ? costs[latin.length] : Infinity;
    }
    const omissionCost = getOmissionCost(HEBREW_OMISSION_COSTS, hebrew, hebrewIndex);
    const nextCosts = costs.map((cost) => cost + omissionCost);
    for (const spelling of LATIN_SPELLINGS[hebrew[hebrewIndex]] ?? []) {
      let index = latin.indexOf(spelling);
      while (index !== -1) {
        const end = index + spelling.length;
        nextCosts[end] = Math.min(nextCosts[end], costs[index]);
        index = latin.indexOf(spelling, index + 1);
      }
    }
    costs = nextCosts;
  }
}
