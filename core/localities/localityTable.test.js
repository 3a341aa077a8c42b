import { getLocalityNames } from './aliases.js';
import { findNearestLocality, getLocalityRows } from './localityTable.js';

test('names a position in a village after the village', () => {
  expect(findNearestLocality({ lat: 32.69, lng: 35.197 })).toMatchObject({
    name: 'נהלל',
    nameEn: 'Nahalal',
    district: 'north',
  });
});

test('names the outskirts of a city after the city, though a village centre is nearer', () => {
  const gilo = { lat: 31.731, lng: 35.188 };
  expect(findNearestLocality(gilo).nameEn).toBe('Jerusalem');
});

test('the generated table holds the current aliases', () => {
  const rows = getLocalityRows();
  expect(rows.map((row) => row.names)).toEqual(rows.map((row) => getLocalityNames(row.locality)));
});
