import fc from 'fast-check';
import { deflateSync } from 'fflate';
import { computeChecksum, decodePack, encodePack, isPackIntact } from './container.js';

const roundTrip = (content) => decodePack(encodePack(content, deflateSync));

test('any text and integer columns survive a round trip', () => {
  const contents = fc.record({
    json: fc.string({
      unit: fc.oneof(fc.constantFrom(...'אבתךף׳àú\\\n\t\0'), fc.string({ unit: 'binary' })),
    }),
    columns: fc.array(fc.array(fc.maxSafeNat())),
  });
  fc.assert(
    fc.property(contents, (content) => {
      expect(roundTrip(content)).toEqual(content);
    }),
    { seed: 1 },
  );
});

test('a text longer than the argument limit of a call is decoded', () => {
  const text = 'חלב 3% '.repeat(50_000);

  expect(roundTrip({ json: text }).json).toBe(text);
});

test.each([-1, 1.5, NaN, undefined])('a column with %s is rejected', (value) => {
  expect(() => roundTrip({ json: null, columns: [[value]] })).toThrow('non-negative integers');
});

test('changing any one character fails the checksum', () => {
  const data = encodePack({ json: 'חלב', columns: [[1, 2, 300]] }, deflateSync);
  const packId = `0123456789abcdef${computeChecksum(data)}`;
  const corruptions = [...data].map(
    (_, index) => `${data.slice(0, index)}#${data.slice(index + 1)}`,
  );

  expect(isPackIntact(packId, data)).toBe(true);
  expect(corruptions.filter((corruption) => isPackIntact(packId, corruption))).toEqual([]);
});

test('a pack of format 1 keeps its meaning', () => {
  expect(decodePack('8:U3r+5qGCsaoSAA==.8:W/Lq97qpVxhZAQ==.0:AwA=')).toEqual({
    json: 'חלב 3%',
    columns: [[7290000176420, 5], []],
  });
});
