import fc from 'fast-check';
import {
  computeCheckDigit,
  createInternalBarcode,
  formatBarcode,
  isInStoreBarcode,
  normalizeBarcode,
  parseBarcode,
} from './barcode.js';

const OPTIONS = { seed: 1 };
const validCode = fc
  .stringMatching(/^(\d{7}|\d{11}|\d{12})$/)
  .map((payload) => payload + computeCheckDigit(payload));

test('a UPC-A, its EAN-13 form and its feed form are one barcode', () => {
  const barcodes = [
    parseBarcode('050000463916').barcode,
    parseBarcode('0050000463916').barcode,
    normalizeBarcode('50000463916'),
  ];
  expect(barcodes).toEqual(Array(3).fill('50000463916'));
});

test.each([
  '4006381333931',
  ' 4 006381 333931\n',
  '400-6381–333931',
  '\u200e4006381333931\u200f',
  '٤٠٠٦٣٨١٣٣٣٩٣١',
])('parseBarcode accepts %j', (input) => {
  expect(parseBarcode(input)).toEqual({ barcode: '4006381333931' });
});

test.each([
  ['400638133393x', { error: 'characters' }],
  ['', { error: 'length', digitCount: 0 }],
  ['400638133', { error: 'length', digitCount: 9 }],
  ['4006381333932', { error: 'checkDigit' }],
])('parseBarcode names the fault of %j', (input, expected) => {
  expect(parseBarcode(input)).toEqual(expected);
});

test('every change of one digit is refused', () => {
  const increment = fc.integer({ min: 1, max: 9 });
  fc.assert(
    fc.property(validCode, fc.nat(), increment, (code, offset, step) => {
      const digits = [...code];
      const index = offset % code.length;
      digits[index] = (Number(digits[index]) + step) % 10;
      return parseBarcode(digits.join('')).error === 'checkDigit';
    }),
    OPTIONS,
  );
});

test('a formatted barcode parses to itself', () => {
  fc.assert(
    fc.property(validCode, (code) => {
      const { barcode } = parseBarcode(code);
      return parseBarcode(formatBarcode(barcode)).barcode === barcode;
    }),
    OPTIONS,
  );
});

test('parseBarcode returns either a barcode or an error for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      const result = parseBarcode(text);
      return 'barcode' in result !== 'error' in result;
    }),
    OPTIONS,
  );
});

test('only a 13-digit code with prefix 2 is an in-store label', () => {
  const barcodes = ['2000001012345', '7290000176420', '20000011'];
  expect(barcodes.map(isInStoreBarcode)).toEqual([true, false, false]);
});

test('an internal code with a slash is a valid document id', () => {
  expect(createInternalBarcode('alpha', '12/3')).toBe('alpha:12%2F3');
});

test('the same internal code in two chains is two barcodes', () => {
  expect(createInternalBarcode('alpha', '0015')).not.toBe(createInternalBarcode('beta', '0015'));
});
