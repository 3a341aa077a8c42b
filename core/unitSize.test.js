import { computeUnitPrice } from './unitSize.js';

test.each([
  ['250 g', 590, 1, { price: 236, basis: '100g' }],
  ['1 kg', 990, 1, { price: 99, basis: '100g' }],
  ['1.5 l', 2000, 3, { price: 44, basis: '100ml' }],
  ['12 unit', 1410, 1, { price: 118, basis: 'unit' }],
])('%s at %i agorot for %i packages', (unitSize, total, quantity, expected) => {
  expect(computeUnitPrice({ unitSize }, total, quantity)).toEqual(expected);
});

test('a weighted product is sold by the kilogram, whatever its unitSize', () => {
  const product = { isWeighted: true, unitSize: '100 g' };
  expect(computeUnitPrice(product, 1000, 2)).toEqual({ price: 500, basis: 'kg' });
});

test.each([null, '1 unit', '0 g', 'מארז'])('unitSize %j has no unit price', (unitSize) => {
  expect(computeUnitPrice({ unitSize }, 1000)).toBeNull();
});
