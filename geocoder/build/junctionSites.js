import { getDistanceMeters } from '../../core/geo.js';
import { createNameKey, normalizeName } from '../../core/localities/tokenizeAddress.js';
import { createLocalityEntries } from '../nameEntries.js';
import { createNameIndex } from '../nameIndex.js';
import { createFeature, normalizeFeatureName } from './feature.js';
import { convertItm } from './sources.js';

// "צומת לכפר כליל" describes a turn, and is not a name.
const NAMED_JUNCTION = /^(?:צומת|מחלף) (?!ל|כביש|\d)/;
const ENTRANCE_PREFIX = 'כניסה ל';
const MAX_ENTRANCE_GAP_METERS = 300;

/** Adds the named junctions and interchanges that no bus stop has located. */
export function addJunctionSites({ junctions }, findLocality) {
  for (const row of junctions.filter(({ teur }) => NAMED_JUNCTION.test(teur))) {
    const position = convertItm(row.X_Lamas, row.Y_Lamas);
    const locality = findLocality(position);
    const key = createNameKey(normalizeFeatureName(row.teur));
    const isKnown = ({ names, positions }) =>
      positions.length > 0 && names.some((name) => createNameKey(name) === key);
    if (locality && !locality.features.some(isKnown)) {
      const site = createFeature({ name: row.teur, isSite: true }, locality);
      locality.features.push({ ...site, positions: [position] });
    }
  }
}

/**
 * Adds the junction that CBS names "the entrance to" a locality, as a site. One that is far from
 * the locality's streets and stops is only the turn from a highway, and is left out.
 */
export function addEntrances(localities, { junctions }) {
  const localityIndex = createNameIndex(createLocalityEntries(localities));
  for (const row of junctions.filter(({ teur }) => teur.startsWith(ENTRANCE_PREFIX))) {
    const position = convertItm(row.X_Lamas, row.Y_Lamas);
    const isNearEntrance = (other) => getDistanceMeters(position, other) <= MAX_ENTRANCE_GAP_METERS;
    const locality = localityIndex
      .findExact(normalizeName(row.teur.slice(ENTRANCE_PREFIX.length)))
      .map(({ entry }) => entry.locality)
      .find(({ features }) => features.some(({ positions }) => positions.some(isNearEntrance)));
    if (locality) {
      const site = createFeature(
        { name: 'כניסה ליישוב', nameEn: 'Entrance', isSite: true },
        locality,
      );
      locality.features.push({ ...site, positions: [position] });
    }
  }
}
