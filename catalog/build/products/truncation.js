import { incrementCount } from '../collections.js';
import { cleanName } from './cleanName.js';

const MIN_CUT_LENGTH = 20;
const MIN_CUT_COUNT = 20;

const MIN_WORD_LENGTH = 3;
const DANGLING_WORDS_PATTERN = /( (עם|ללא|של|על|בטעם|בטעמי|בניחוח|בתוספת|במילוי|בציפוי|[-+&]))+$/;
/** A number at the cut may have lost digits or its unit, unless it labels a size or stage. */
const DANGLING_NUMBER_PATTERN = /(?<!שלב|מידה|מספר|מס'?) [\d.*]+$/;

/** A field's width shows as a peak at one length, with few names just above it. */
function findCutLengths(rawNames) {
  const counts = {};
  rawNames.forEach((name) => incrementCount(counts, name.length));

  return Object.keys(counts)
    .map(Number)
    .filter((length) => length >= MIN_CUT_LENGTH && counts[length] >= MIN_CUT_COUNT)
    .filter((length) => counts[length] > 3 * (counts[length + 1] ?? 0))
    .filter((length) => counts[length] > 1.5 * (counts[length - 2] ?? 0));
}

/**
 * Learns from all of one chain's `rawNames` where it cuts them, and returns a function from a raw
 * name to `{ text, isTruncated }`. A cut word is dropped when short and gets an ellipsis otherwise.
 */
export function createNameReader(rawNames) {
  const cutLengths = findCutLengths(rawNames);
  const completeWords = new Set(
    rawNames.flatMap((name) =>
      name.split(' ').slice(0, name.length >= MIN_CUT_LENGTH ? -1 : undefined),
    ),
  );

  function repairEnding(rawName) {
    const lastWord = rawName.split(' ').at(-1);
    const name = cleanName(rawName);
    if (/(%|\d (גרם|מ"ל|ק"ג|ליטר|יח'))$/.test(name)) {
      return name;
    }
    const fragment = name.split(' ').at(-1);
    if (fragment.length < MIN_WORD_LENGTH || /^[\d.*]+$/.test(fragment)) {
      return name.replace(/ [^\d\s]{1,2}$/, '').replace(DANGLING_NUMBER_PATTERN, '');
    }
    return completeWords.has(lastWord) ? name : `${name}…`;
  }

  return (rawName) => {
    const isCutInWord = cutLengths.includes(rawName.length);
    // A name that was cut after a space is one character shorter.
    const isTruncated = isCutInWord || cutLengths.includes(rawName.length + 1);
    const text = isCutInWord ? repairEnding(rawName) : cleanName(rawName);
    return { text: isTruncated ? text.replace(DANGLING_WORDS_PATTERN, '') : text, isTruncated };
  };
}
