import { createNameKey } from '../core/localities/tokenizeAddress.js';
import { isLatin } from './vocabulary.js';

const HOMOPHONES = { ט: 'ת', ק: 'כ', ע: 'א' };

function simplifyHebrewWord(word) {
  return word
    .replace(/^(?:ה(?=...)|אל(?=....)|אל$)/, '')
    .replace(/(?!^)(?:[וי]|א(?!$))/g, '')
    .replace(/א$/, 'ה')
    .replace(/[טקע]/g, (letter) => HOMOPHONES[letter]);
}

function simplifyLatinWord(word) {
  return createNameKey(
    word
      .replace(/^(?:ha|al$|el$)/, '')
      .replace(/sch/g, 'sh')
      .replace(/(?<=c)ae/, 'e'),
  )
    .replace(/(?!^)ei?|h$/g, '')
    .replace(/u/g, 'o');
}

/**
 * Returns the key shared by non-standard spellings of a normalized name. It ignores word order,
 * the definite article, vowel letters and the difference between letters that sound the same.
 */
export function createPhoneticKey(name) {
  return name
    .split(' ')
    .map((word) => (isLatin(word) ? simplifyLatinWord(word) : simplifyHebrewWord(word)))
    .sort()
    .join('');
}

/** True when one insertion, deletion, substitution or transposition turns `first` into `second`. */
export function isOneEditApart(first, second) {
  if (first === second || Math.abs(first.length - second.length) > 1) {
    return false;
  }
  let index = 0;
  while (first[index] === second[index]) {
    index += 1;
  }
  // Most pairs differ throughout, and their last letters tell so without slicing.
  if (index + 2 < Math.min(first.length, second.length) && first.at(-1) !== second.at(-1)) {
    return false;
  }
  const hasEqualTails = (firstOffset, secondOffset) =>
    first.slice(index + firstOffset) === second.slice(index + secondOffset);
  const isTransposed = first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    hasEqualTails(1, 1) ||
    hasEqualTails(1, 0) ||
    hasEqualTails(0, 1) ||
    (isTransposed && hasEqualTails(2, 2))
  );
}
