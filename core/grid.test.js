import fc from 'fast-check';
import { computeDestinationPoint } from 'geolib';
import { containsPoint, coversLocation, getArea, getAreaBounds } from './grid.js';
import { RADIUS_OPTIONS_KM } from './limits.js';

const locations = fc.record({
  lat: fc.double({ min: 29.4, max: 33.4, noNaN: true }),
  lng: fc.double({ min: 34.2, max: 35.9, noNaN: true }),
  radiusKm: fc.constantFrom(...RADIUS_OPTIONS_KM),
});

test('two positions in one cell have the same area', () => {
  expect(getArea({ lat: 32.0771, lng: 34.7771, radiusKm: 5 })).toEqual(
    getArea({ lat: 32.0931, lng: 34.7961, radiusKm: 5 }),
  );
});

test("a location's area covers it, wherever it is in its cell", () => {
  fc.assert(
    fc.property(locations, (location) => coversLocation(getArea(location), location)),
    { seed: 1, numRuns: 1000 },
  );
});

test('a branch at the edge of the radius is inside the area and its bounding box', () => {
  fc.assert(
    fc.property(locations, fc.integer({ min: 0, max: 359 }), (location, bearing) => {
      const point = computeDestinationPoint(location, location.radiusKm * 1000, bearing);
      const { south, west, north, east } = getAreaBounds(getArea(location));

      expect(containsPoint(getArea(location), point)).toBe(true);
      expect(point.latitude >= south && point.latitude <= north).toBe(true);
      expect(point.longitude >= west && point.longitude <= east).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['a smaller radius', { lat: 32.08, lng: 34.78, radiusKm: 3 }, true],
  ['a larger radius', { lat: 32.08, lng: 34.78, radiusKm: 10 }, false],
  ['another city', { lat: 32.8, lng: 35, radiusKm: 1 }, false],
])('coverage of %s', (_, location, isCovered) => {
  expect(coversLocation(getArea({ lat: 32.08, lng: 34.78, radiusKm: 5 }), location)).toBe(
    isCovered,
  );
});
