import { getLocalityRows } from './localityTable.js';
import { isInServiceArea } from './serviceArea.js';

test('contains every locality', () => {
  const localities = getLocalityRows().map((row) => row.locality);
  expect(localities.filter((locality) => !isInServiceArea(locality))).toEqual([]);
});

test.each([
  ['Beirut', 33.817, 35.49],
  ['Cairo', 30.084, 31.352],
  ['Amman airport', 31.715, 36],
  ['Aqaba', 29.527, 35.008],
  ['Taba', 29.487, 34.893],
  ['Tyre', 33.27, 35.2],
  ['the sea off Tel Aviv', 32.08, 34.7],
])('excludes %s', (name, lat, lng) => {
  expect(isInServiceArea({ lat, lng })).toBe(false);
});

test('excludes a position that is not a number', () => {
  expect(isInServiceArea({ lat: NaN, lng: NaN })).toBe(false);
});
