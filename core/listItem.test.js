import { resolveCategory } from './listItem.js';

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
