import fc from 'fast-check';
import { formatShekels, parseAgorot, scaleAgorot, subtractAgorot, sumAgorot } from './money.js';

const OPTIONS = { seed: 1 };
const amount = fc.integer({ min: 0, max: 10_000_000 });

test.each([
  ['10', 1000],
  ['4.35', 435],
  ['1.005', 101],
  ['.5', 50],
  ['7.', 700],
  ['-0.001', 0],
])('parseAgorot reads %s as %i', (shekels, expected) => {
  expect(parseAgorot(shekels)).toBe(expected);
});

test.each(['', ' ', '1,5', '1e3', '0x10', 'NaN', '₪5', '1.2.3', null, undefined])(
  'parseAgorot returns null for %j',
  (shekels) => {
    expect(parseAgorot(shekels)).toBeNull();
  },
);

test('formatShekels writes two decimal places', () => {
  expect([2400, 5, -150].map(formatShekels)).toEqual(['24.00', '0.05', '-1.50']);
});

test('parseAgorot inverts formatShekels', () => {
  fc.assert(
    fc.property(fc.integer(), (agorot) => parseAgorot(formatShekels(agorot)) === agorot),
    OPTIONS,
  );
});

test('sumAgorot equals the integer sum', () => {
  fc.assert(
    fc.property(fc.array(amount), (amounts) => {
      const expected = amounts.reduce((sum, value) => sum + BigInt(value), 0n);
      return BigInt(sumAgorot(amounts)) === expected;
    }),
    OPTIONS,
  );
});

test('subtractAgorot inverts sumAgorot', () => {
  fc.assert(
    fc.property(amount, amount, (a, b) => subtractAgorot(sumAgorot([a, b]), b) === a),
    OPTIONS,
  );
});

test('scaleAgorot equals the exact quotient rounded half up', () => {
  const factor = fc.integer({ min: 1, max: 99 });
  fc.assert(
    fc.property(amount, factor, factor, (agorot, numerator, denominator) => {
      const expected = BigInt(2 * agorot * numerator + denominator) / BigInt(2 * denominator);
      return BigInt(scaleAgorot(agorot, numerator, denominator)) === expected;
    }),
    OPTIONS,
  );
});
