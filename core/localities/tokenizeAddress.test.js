import fc from 'fast-check';
import { createNameKey, normalizeName, tokenizeAddress } from './tokenizeAddress.js';

const createKey = (text) => createNameKey(normalizeName(text));

test('splits a number from the word that it is attached to', () => {
  expect(normalizeName('הרצל12')).toBe('הרצל 12');
});

test('starts a new part after a comma but not after a dash', () => {
  expect(tokenizeAddress('a - b, c').map((token) => token.partIndex)).toEqual([0, 0, 1]);
});

test('starts a new segment after a dash but not after a hyphen', () => {
  expect(tokenizeAddress('a-b - c').map((token) => token.segmentIndex)).toEqual([0, 0, 1]);
});

test('gives offsets that select each word from any text', () => {
  const property = fc.property(fc.string({ unit: 'grapheme-ascii' }), (text) =>
    tokenizeAddress(text).every(
      ({ word, start, end }) => normalizeName(text.slice(start, end)) === word,
    ),
  );
  fc.assert(property, { seed: 1 });
});

test.each([
  ['קרית אתא', 'קריית אתא'],
  ['תֵּל־אָבִיב', 'תלאביב'],
  ['ת"א', 'ת.א.'],
  ['Petah Tiqwa', 'petach-tikva'],
])('%s and %s share a key', (first, second) => {
  expect(createKey(first)).toBe(createKey(second));
});

test('does not merge the same letter across two words', () => {
  expect(createKey('בני יהודה')).not.toBe(createKey('בן יהודה'));
});
