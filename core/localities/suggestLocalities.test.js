import { suggestLocalities } from './suggestLocalities.js';

function getFirstSuggestion(text) {
  const [{ locality, streetText }] = suggestLocalities(text, 5);
  return [locality.name, streetText];
}

test.each([
  ['a locality typed last', 'הרצל 40 רמ', ['רמת גן', 'הרצל 40']],
  ['a locality typed first', 'רמת גן, הר', ['רמת גן', 'הר']],
  ['a locality before a full street address', 'חיפה הרצל 4', ['חיפה', 'הרצל 4']],
  ['a locality after a street named after another', 'יבנה 4 תל', ['תל אביב-יפו', 'יבנה 4']],
  ['a name of two words', 'רמת הש', ['רמת השרון', '']],
  ['the second word of a name', 'מוצק', ['קריית מוצקין', '']],
  ['an abbreviation', 'הרצל 4 ב"ש', ['באר שבע', 'הרצל 4']],
  ['a spelling variant', 'קרית או', ['קריית אונו', '']],
  ['an English name', 'Herzl 4, petach t', ['פתח תקווה', 'Herzl 4']],
])('suggests %s', (description, text, expected) => {
  expect(getFirstSuggestion(text)).toEqual(expected);
});

test('returns the most populous localities, up to the limit', () => {
  const names = suggestLocalities('ח', 2).map(({ locality }) => locality.name);
  expect(names).toEqual(['חיפה', 'חולון']);
});

test('returns a locality once, however many of its names match', () => {
  expect(suggestLocalities('תל אביב', 5)).toHaveLength(1);
});

test.each(['', ' , ', 'zzzz'])('suggests nothing for "%s"', (text) => {
  expect(suggestLocalities(text, 5)).toEqual([]);
});
