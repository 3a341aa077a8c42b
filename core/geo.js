import { getDistance } from 'geolib';

/** Returns the great-circle distance in whole metres between two `{ lat, lng }` points. */
export function getDistanceMeters(from, to) {
  return getDistance(from, to);
}

/**
 * Returns the branches within `location.radiusKm` whose chain is not in `disabledChainIds`,
 * nearest first, each with `distanceMeters`.
 */
export function findBranchesInRange(branches, location, disabledChainIds) {
  return branches
    .filter((branch) => !disabledChainIds.includes(branch.chainId))
    .map((branch) => ({ ...branch, distanceMeters: getDistanceMeters(location, branch) }))
    .filter((branch) => branch.distanceMeters <= location.radiusKm * 1000)
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}
