import { splitIntoBatches } from './splitIntoBatches.js';

test.each([
  { items: [], expected: [] },
  { items: [1, 2], expected: [[1, 2]] },
  { items: [1, 2, 3], expected: [[1, 2], [3]] },
])('splits $items into batches of at most 2', ({ items, expected }) => {
  expect(splitIntoBatches(items, 2)).toEqual(expected);
});
