import { getBounds, isPointInPolygon } from 'geolib';
import { findMinimum } from '../../core/findMinimum.js';
import { projectPosition } from '../../core/localities/plane.js';
import { normalizeName } from '../../core/localities/tokenizeAddress.js';
import { createLocalityEntries } from '../nameEntries.js';
import { createNameIndex } from '../nameIndex.js';

const MAX_RURAL_DISTANCE_METERS = 3000;
const MAX_URBAN_DISTANCE_METERS = 15_000;

const getDistanceToCenter = (position, locality) =>
  Math.hypot(...projectPosition(position, locality));

/**
 * Returns a function that finds the locality of a position. Its optional `city` is the name that
 * the source gives, which may be a regional council's.
 */
export function createLocalityFinder(localities, outlines) {
  const nameIndex = createNameIndex(createLocalityEntries(localities));
  const polygons = outlines.flatMap(({ properties, geometry }) => {
    const locality = localities.find(({ code }) => code === properties.code);
    const parts = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
    return locality ? parts.map(([ring]) => ({ locality, ring, bounds: getBounds(ring) })) : [];
  });
  const containsPosition = ({ ring, bounds }, { lat, lng }) =>
    lat >= bounds.minLat && lat <= bounds.maxLat && isPointInPolygon({ lat, lng }, ring);

  return (position, city = '') => {
    const findNearest = (candidates, maxDistance) => {
      const nearest = findMinimum(candidates, (item) => getDistanceToCenter(position, item));
      return nearest && getDistanceToCenter(position, nearest) <= maxDistance ? nearest : null;
    };
    const namedLocalities = nameIndex
      .findExact(normalizeName(city))
      .map(({ entry }) => entry.locality);
    return (
      findNearest(namedLocalities, MAX_URBAN_DISTANCE_METERS) ??
      polygons.find((polygon) => containsPosition(polygon, position))?.locality ??
      findNearest(localities, MAX_RURAL_DISTANCE_METERS)
    );
  };
}
