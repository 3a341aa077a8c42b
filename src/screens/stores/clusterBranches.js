import { getBounds } from 'geolib';
import Supercluster from 'supercluster';

/** Pins closer than this many points merge, so that each keeps room for a thumb. */
const CLUSTER_RADIUS = 40;
const TILE_SIZE = 256;
const MAX_ZOOM = 20;
/** Branches within this many degrees (about 30 m) stay one cluster however far the map zooms. */
const INSEPARABLE_SPAN = 0.0003;

export function createClusterIndex(branches) {
  const points = branches.map((branch) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [branch.lng, branch.lat] },
    properties: { branch },
  }));
  return new Supercluster({ radius: CLUSTER_RADIUS, extent: TILE_SIZE, maxZoom: MAX_ZOOM }).load(
    points,
  );
}

/**
 * Returns the pins for `bounds` on a map `mapWidth` points wide, as `{ id, lat, lng, branches }`.
 * An id stays the same for as long as its pin holds the same branches.
 */
export function getPins(clusterIndex, { west, south, east, north }, mapWidth) {
  const zoom = Math.round(Math.log2((360 * mapWidth) / (TILE_SIZE * (east - west))));
  // Pins just outside the view are included, so that they are there when a pan begins.
  const margin = (east - west) / 2;
  const box = [west - margin, south - margin, east + margin, north + margin];
  return clusterIndex.getClusters(box, Math.min(zoom, MAX_ZOOM)).map((feature) => {
    const leaves = feature.properties.cluster
      ? clusterIndex.getLeaves(feature.id, Infinity)
      : [feature];
    const branches = leaves
      .map((leaf) => leaf.properties.branch)
      .sort((first, second) => first.distanceMeters - second.distanceMeters);
    const [lng, lat] = feature.geometry.coordinates;
    return { id: `${branches[0].id}+${branches.length}`, lat, lng, branches };
  });
}

/** Returns the bounds around `points` with a margin, or null when zooming cannot separate them. */
export function getSeparatingBounds(points) {
  const { minLat, maxLat, minLng, maxLng } = getBounds(points);
  const span = Math.max(maxLat - minLat, maxLng - minLng);
  const margin = span / 4;
  return span < INSEPARABLE_SPAN
    ? null
    : {
        west: minLng - margin,
        south: minLat - margin,
        east: maxLng + margin,
        north: maxLat + margin,
      };
}
