import { getBoundsOfDistance, getDistance } from 'geolib';

/** Returns the great-circle distance in whole metres between two `{ lat, lng }` points. */
export function getDistanceMeters(from, to) {
  return getDistance(from, to);
}

/** Returns the `{ west, south, east, north }` box around a circle. */
export function getCircleBounds(center, radiusMeters) {
  const [southWest, northEast] = getBoundsOfDistance(center, radiusMeters);
  return {
    west: southWest.longitude,
    south: southWest.latitude,
    east: northEast.longitude,
    north: northEast.latitude,
  };
}

/** Returns `branches`, each with its `distanceMeters` from `point`, nearest first. */
export function measureBranches(branches, point) {
  return branches
    .map((branch) => ({ ...branch, distanceMeters: getDistanceMeters(point, branch) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

/** True when a measured branch is within `radiusKm` and its chain is enabled. */
export function isBranchInRange(branch, radiusKm, disabledChainIds = []) {
  return branch.distanceMeters <= radiusKm * 1000 && !disabledChainIds.includes(branch.chainId);
}
