import { estimateHousePoint } from './estimatePoint.js';

// A street that runs 1,000 m east from the centre of its town.
const points = Array.from({ length: 11 }, (_, index) => [index * 100, 0, index * 100]);

function estimateX(housePairs, houseNumber, forwardLogOdds = 0) {
  const houses = housePairs.map(([number, x]) => [x, 0, number]);
  const { point, precision } = estimateHousePoint({ points, houses, forwardLogOdds }, houseNumber);
  return [Math.round(point[0]), precision];
}

test('returns a known house', () => {
  expect(estimateX([[10, 120]], 10)).toEqual([120, 'house']);
});

test('interpolates between houses on the same side of the street', () => {
  const houses = [
    [10, 100],
    [19, 700],
    [30, 300],
  ];
  expect(estimateX(houses, 20)).toEqual([200, 'house']);
});

test('claims only street precision far from any known house', () => {
  expect(
    estimateX(
      [
        [2, 0],
        [102, 1000],
      ],
      52,
    ),
  ).toEqual([expect.closeTo(500, -2), 'street']);
});

test('continues past the last house in the direction of the numbers', () => {
  expect(
    estimateX(
      [
        [10, 900],
        [30, 700],
      ],
      50,
    ),
  ).toEqual([expect.closeTo(480, -2), 'street']);
});

test('stays on the street when the number is too high for it', () => {
  const [x] = estimateX(
    [
      [10, 100],
      [30, 300],
    ],
    150,
  );
  expect(x).toBeGreaterThan(500);
  expect(x).toBeLessThanOrEqual(1000);
});

test('starts the numbers at the likelier end when no house is known', () => {
  expect(estimateX([], 2, 2)[0]).toBeLessThan(150);
  expect(estimateX([], 2, -2)[0]).toBeGreaterThan(850);
});

test('lets one known house overrule the likelier end', () => {
  expect(estimateX([[4, 950]], 20, 2)[0]).toBeGreaterThan(600);
});

test('follows the bend of a street', () => {
  const bentPoints = [
    [0, 0, 0],
    [500, 0, 500],
    [500, 500, 1000],
  ];
  const houses = [
    [0, 0, 2],
    [500, 500, 82],
  ];
  const { point } = estimateHousePoint({ points: bentPoints, houses, forwardLogOdds: 0 }, 42);
  expect(point).toEqual([expect.closeTo(500, -2), expect.closeTo(0, -2)]);
});
