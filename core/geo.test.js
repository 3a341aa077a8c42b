import { getDistanceMeters, isBranchInRange, measureBranches } from './geo.js';

const ORIGIN = { lat: 32, lng: 35 };

test('a degree of latitude is about 111 km', () => {
  expect(getDistanceMeters(ORIGIN, { lat: 33, lng: 35 }) / 1000).toBeCloseTo(111, 0);
});

test('measureBranches orders from the nearest', () => {
  const branches = [32.2, 31.9].map((lat) => ({ lat, lng: 35 }));
  expect(measureBranches(branches, ORIGIN).map(({ lat }) => lat)).toEqual([31.9, 32.2]);
});

test('the radius is inclusive', () => {
  const branches = [5000, 5001].map((distanceMeters) => ({ distanceMeters }));
  expect(branches.map((branch) => isBranchInRange(branch, 5))).toEqual([true, false]);
});

test('a branch of a disabled chain is out of range', () => {
  expect(isBranchInRange({ distanceMeters: 0, chainId: 'alpha' }, 5, ['alpha'])).toBe(false);
});
