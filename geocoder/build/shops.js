import { getDistanceMeters } from '../../core/geo.js';
import { createFeatureEntries } from '../nameEntries.js';
import { createNameIndex } from '../nameIndex.js';
import { normalizeFeatureName, removeTypeWords } from './feature.js';
import { isNearby } from './matchRegistry.js';

const MAX_CENTER_DISTANCE_METERS = 8000;

/** Adds the house number of each mapped shop to the street of that name which passes by it. */
export function addShopAddresses(localities, { shops }) {
  const addresses = shops
    .filter(({ tags }) => tags['addr:street'] && tags['addr:housenumber'])
    .map(({ lat, lng, tags }) => ({
      streetName: removeTypeWords(normalizeFeatureName(tags['addr:street'])),
      house: { number: parseInt(tags['addr:housenumber'], 10), lat, lng },
    }))
    .filter(({ streetName }) => streetName !== '');

  for (const locality of localities) {
    const streets = locality.features.filter((feature) => !feature.isSite);
    const index = createNameIndex(createFeatureEntries(streets));
    for (const { streetName, house } of addresses) {
      if (getDistanceMeters(house, locality) <= MAX_CENTER_DISTANCE_METERS) {
        const candidates = index.findClosest(streetName).map(({ entry }) => entry.feature);
        candidates.find((street) => isNearby(street, house))?.houses.push(house);
      }
    }
  }
}
