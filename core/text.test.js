import { cleanText, matchesQuery, normalizeText } from './text.js';

test('cleanText removes invisible characters and extra spaces', () => {
  expect(cleanText('\u200f חלב\u00a0\u2060 3%\n')).toBe('חלב 3%');
});

test.each([
  ['קוטג׳', "קוטג'"],
  ['תפו״א', 'תפו”א'],
  ['לֶחֶם', 'לחם'],
  ['בן־עמי', 'בן עמי'],
  ['Café', 'cafe'],
  ['حَلِيب', 'حليب'],
])('%s and %s normalize alike', (first, second) => {
  expect(normalizeText(first)).toBe(normalizeText(second));
});

test('normalizeText keeps percent signs and decimal points only', () => {
  expect(normalizeText('Milk, 1.5% (l.)')).toBe('milk 1.5% l');
});

test('matchesQuery takes prefixes in any order, including one that ends in a final letter', () => {
  expect(matchesQuery('לחמניות מתוקות', 'מתו לחם')).toBe(true);
});

test('matchesQuery requires every word', () => {
  expect(matchesQuery('לחמניות מתוקות', 'לחם אחיד')).toBe(false);
});
