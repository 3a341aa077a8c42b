import { createClusterIndex, getPins, getSeparatingBounds } from './clusterBranches.js';

const MAP_WIDTH = 390;
const COLUMN_COUNT = 30;
const SPACING_DEGREES = 0.012;

// A grid of 750 branches, about 34 km on each side.
const BRANCHES = Array.from({ length: 750 }, (_, index) => ({
  id: `alpha-${index}`,
  lat: 31.9 + Math.floor(index / COLUMN_COUNT) * SPACING_DEGREES,
  lng: 34.6 + (index % COLUMN_COUNT) * SPACING_DEGREES,
  distanceMeters: index,
}));
const WHOLE_AREA = { west: 34.58, south: 31.88, east: 34.97, north: 32.21 };

const clusterIndex = createClusterIndex(BRANCHES);
const getBranchIds = (pins) => pins.flatMap((pin) => pin.branches.map((branch) => branch.id));

describe('750 branches in view', () => {
  const pins = getPins(clusterIndex, WHOLE_AREA, MAP_WIDTH);

  test('cluster into few enough pins to read', () => {
    expect(pins.length).toBeGreaterThan(5);
    expect(pins.length).toBeLessThan(60);
  });

  test('are each in exactly one pin', () => {
    expect(getBranchIds(pins).sort()).toEqual(BRANCHES.map((branch) => branch.id).sort());
  });

  test('give each pin its own id', () => {
    expect(new Set(pins.map((pin) => pin.id)).size).toBe(pins.length);
  });

  test('keep their pin ids after a pan and a rebuilt index', () => {
    const pannedArea = {
      ...WHOLE_AREA,
      west: WHOLE_AREA.west + 0.05,
      east: WHOLE_AREA.east + 0.05,
    };

    const pannedPins = getPins(createClusterIndex(BRANCHES), pannedArea, MAP_WIDTH);

    expect(pannedPins.map((pin) => pin.id).sort()).toEqual(pins.map((pin) => pin.id).sort());
  });

  test('separate when the map fits a cluster’s bounds', () => {
    const cluster = pins.find((pin) => pin.branches.length > 1);

    const zoomedPins = getPins(clusterIndex, getSeparatingBounds(cluster.branches), MAP_WIDTH);

    const pinsOfCluster = zoomedPins.filter((pin) => cluster.branches.includes(pin.branches[0]));
    expect(pinsOfCluster.length).toBeGreaterThan(1);
  });
});

test('a street-level view has a pin for each branch near it and no others', () => {
  const streetArea = { west: 34.598, south: 31.898, east: 34.602, north: 31.902 };

  expect(getBranchIds(getPins(clusterIndex, streetArea, MAP_WIDTH))).toEqual(['alpha-0']);
});

test('branches at one point have no separating bounds', () => {
  expect(getSeparatingBounds([BRANCHES[0], { ...BRANCHES[0], id: 'beta-1' }])).toBeNull();
});
