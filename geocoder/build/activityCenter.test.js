import { unprojectPoint } from '../../core/localities/plane.js';
import { findActivityCenter } from './activityCenter.js';

const town = { lat: 32, lng: 35, population: 10_000 };
const createShops = (eastMeters, count) => Array(count).fill(unprojectPoint([eastMeters, 0], town));

test('moves to where the shops are', () => {
  const shops = [...createShops(-800, 1), ...createShops(800, 3)];
  expect(findActivityCenter(town, { stops: [], shops })[0]).toBeCloseTo(800, -1);
});

test('prefers the town to a larger group of shops far outside it', () => {
  const shops = [...createShops(300, 2), ...createShops(4000, 6)];
  expect(findActivityCenter(town, { stops: [], shops })[0]).toBeCloseTo(300, -1);
});

test('keeps the official centre of a town without stops or shops', () => {
  expect(findActivityCenter(town, { stops: [], shops: [] })).toEqual([0, 0]);
});
