import fc from 'fast-check';
import { distance } from 'fastest-levenshtein';
import { normalizeName } from '../core/localities/tokenizeAddress.js';
import { createPhoneticKey, isOneEditApart } from './spelling.js';

test.each([
  ['ארלוזורוב', 'ארלוזרוב'],
  ['הגליל', 'גליל'],
  ['משה דיין', 'דיין משה'],
  ['Kefar Weradim', 'Kfar Vradim'],
])('%s and %s share a phonetic key', (first, second) => {
  expect(createPhoneticKey(normalizeName(first))).toBe(createPhoneticKey(normalizeName(second)));
});

test('a transposition is one edit', () => {
  expect(isOneEditApart('herzl', 'hezrl')).toBe(true);
});

test('agrees with the Levenshtein distance, transpositions aside', () => {
  const words = fc.string({ unit: fc.constantFrom('a', 'b', 'c'), maxLength: 5 });
  const sortLetters = (word) => [...word].sort().join('');
  const property = fc.property(words, words, (first, second) => {
    fc.pre(sortLetters(first) !== sortLetters(second));
    return isOneEditApart(first, second) === (distance(first, second) === 1);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
