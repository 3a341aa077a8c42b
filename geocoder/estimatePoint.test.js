import { estimateHousePoint } from './estimatePoint.js';

// A street that runs 1,000 m east from the centre of its town.
const points = Array.from({ length: 11 }, (_, index) => [index * 100, 0]);

function estimateX(housePairs, houseNumber) {
  const houses = housePairs.map(([number, x]) => [x, 0, number]);
  const { point, precision } = estimateHousePoint({ points, houses }, houseNumber);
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
  ).toEqual([500, 'street']);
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
  ).toEqual([500, 'street']);
});

test('stops at the end of the street', () => {
  expect(
    estimateX(
      [
        [10, 100],
        [30, 300],
      ],
      900,
    ),
  ).toEqual([1000, 'street']);
});

test('puts low numbers nearer the town centre when no house is known', () => {
  expect(estimateX([], 1)[0]).toBeLessThan(estimateX([], 60)[0]);
});
