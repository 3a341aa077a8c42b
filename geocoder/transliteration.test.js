import { normalizeName } from '../core/localities/tokenizeAddress.js';
import { createConsonantKey, getTransliterationCost } from './transliteration.js';

const PAIRS = [
  ['weizmann', 'ויצמן'],
  ['jabotinsky', "ז'בוטינסקי"],
  ['rothschild', 'רוטשילד'],
  ['ben gurion', 'בן גוריון'],
].map(([latin, hebrew]) => [latin, normalizeName(hebrew)]);

test.each(PAIRS)('%s aligns with %s', (latin, hebrew) => {
  expect(getTransliterationCost(latin, hebrew)).toBeLessThan(0.5);
});

test.each(PAIRS)('%s and %s share a consonant key', (latin, hebrew) => {
  expect(createConsonantKey(latin)).toBe(createConsonantKey(hebrew));
});

test('a different consonant does not align', () => {
  expect(getTransliterationCost('herzog', 'הרצל')).toBe(Infinity);
});

test('a final vowel needs a Hebrew letter', () => {
  expect(getTransliterationCost('herzla', 'הרצל')).toBe(Infinity);
});
