import { resolveCategory, getMatchedQuantity } from './listItem.js';

test.each([
  ['the stored category', 'frozen', 'snacks', 'drinks', 'frozen'],
  ['the override', null, 'snacks', 'drinks', 'snacks'],
  ["the product's default", null, undefined, 'drinks', 'drinks'],
  ["the classifier's answer", null, undefined, null, 'bakery'],
])('resolveCategory falls back to %s', (_, category, override, defaultCategory, expected) => {
  expect(resolveCategory({ productName: 'לחם', category, defaultCategory }, override)).toBe(
    expected,
  );
});

test.each([
  ['עגבניות 2 קילו', 1, 2],
  ['קילו עגבניות', 3, 3],
  ['בננות', 6, 1],
])('%s with quantity %i is %i kg of a weighted product', (customName, quantity, expected) => {
  expect(getMatchedQuantity({ customName, quantity }, { isWeighted: true })).toBe(expected);
});
