import { isolateText, joinParts, resolveParagraph } from './bidi.js';

const MIXED_NAME = 'Coca-Cola זירו 1.5 ליטר';

test('a name with any Hebrew is isolated right to left', () => {
  expect(isolateText(MIXED_NAME)).toBe(`\u2067${MIXED_NAME}\u2069`);
});

test('a negative price is isolated left to right', () => {
  expect(isolateText('-₪1.50')).toBe('\u2066-₪1.50\u2069');
});

test('isolated text is not isolated again', () => {
  expect(isolateText(isolateText(MIXED_NAME))).toBe(isolateText(MIXED_NAME));
});

test('joinParts skips empty parts', () => {
  expect(joinParts('a', null, false, 'b')).toBe('\u2066a\u2069 · \u2066b\u2069');
});

test('a Hebrew name that starts with Latin letters gets a right-to-left mark', () => {
  expect(resolveParagraph(MIXED_NAME, 'rtl')).toEqual({
    direction: 'rtl',
    text: `\u200f${MIXED_NAME}`,
  });
});

test('an isolated Hebrew name does not reverse an English sentence', () => {
  expect(resolveParagraph(`${isolateText('חלב')} added`, 'ltr').direction).toBe('ltr');
});

test.each(['rtl', 'ltr'])('text without letters follows the %s screen', (direction) => {
  expect(resolveParagraph('12', direction).direction).toBe(direction);
});
