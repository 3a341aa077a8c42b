import { parseKilograms, splitQuantity } from './quantityText.js';

test.each([
  ['2 חלב', 'חלב', 2],
  ['2חלב', 'חלב', 2],
  ['2 חלב 3%', 'חלב 3%', 2],
  ['ביצים x3', 'ביצים', 3],
  ['ביצים × 12', 'ביצים', 12],
  ['חלב 3%X2', 'חלב 3%', 2],
  ['קוטג׳*2', 'קוטג׳', 2],
  ["קוטג'*2", "קוטג'", 2],
  ['יוגורט כפול 4', 'יוגורט', 4],
  ['יוגורט (4)', 'יוגורט', 4],
  ['יוגורט - 4 יחידות', 'יוגורט', 4],
  ['יוגורט, 4', 'יוגורט', 4],
  ["4 יח' יוגורט", 'יוגורט', 4],
  ['2 קילו עגבניות', 'קילו עגבניות', 2],
  ['500 גרם גבינה - 2', '500 גרם גבינה', 2],
  ['2x milk', 'milk', 2],
  ['3 lemons', 'lemons', 3],
])('reads %j as %j with quantity %i', (text, name, quantity) => {
  expect(splitQuantity(text)).toEqual({ name, quantity });
});

test.each([
  'חלב 3%',
  '3% חלב',
  '3 אחוז חלב',
  '50 גרם שמרים',
  '2 ליטר קולה',
  '1.5 ליטר מים',
  'חיתולים מידה 4',
  '12 ביצים',
  'ביצים (12)',
  'שקיות 75x90',
  'Ajax 2',
  '7 up',
  '0 חלב',
  'חלב x100',
])('keeps the number of %j in the name', (text) => {
  expect(splitQuantity(text)).toEqual({ name: text, quantity: 1 });
});

test.each([
  ['עגבניות 2 קילו', 2],
  ['בצל (3 ק"ג)', 3],
  ['עגבניות 1.5 קילו', null],
  ['חצי קילו גזר', null],
])('parseKilograms reads %j as %j', (name, expected) => {
  expect(parseKilograms(name)).toBe(expected);
});
