import { addNumberingDirections } from './numberingDirection.js';

/** Returns a street that runs 500 m east at `y`, with a house at each `[x, number]`. */
function createStreet(y, housePairs = []) {
  const points = [0, 500].map((x) => [x, y, x]);
  return { isSite: false, points, houses: housePairs.map(([x, number]) => [x, y, number]) };
}

test('numbers a street away from the centre when nothing else is known', () => {
  expect(addNumberingDirections([createStreet(0)])[0].forwardLogOdds).toBeGreaterThan(0);
});

test('follows a parallel street that is numbered towards the centre', () => {
  const neighbor = createStreet(100, [
    [450, 3],
    [50, 31],
  ]);
  expect(addNumberingDirections([createStreet(0), neighbor])[0].forwardLogOdds).toBeLessThan(0);
});
