import { findMinimum, getPointDistance, projectPosition } from '../../core/localities/plane.js';
import { groupBy } from '../nameIndex.js';
import { findCentralPoint } from '../locate.js';

const MAX_CENTER_DISTANCE_METERS = 15_000;
const MIN_POINT_SPACING_METERS = 25;
const MAX_STREET_GAP_METERS = 1500;
const MAX_SITE_GAP_METERS = 700;
const MAX_HOUSE_NUMBER = 999;

function removeNearDuplicates(points) {
  const keptPoints = [];
  for (const point of points) {
    if (keptPoints.every((kept) => getPointDistance(kept, point) >= MIN_POINT_SPACING_METERS)) {
      keptPoints.push(point);
    }
  }
  return keptPoints;
}

/** Returns the largest group of `points` that are connected by gaps of at most `maxGap` metres. */
function findLargestCluster(points, maxGap) {
  const unvisitedPoints = new Set(points);
  const clusters = [];
  for (const seed of unvisitedPoints) {
    const cluster = [seed];
    unvisitedPoints.delete(seed);
    for (const member of cluster) {
      for (const point of unvisitedPoints) {
        if (getPointDistance(member, point) <= maxGap) {
          unvisitedPoints.delete(point);
          cluster.push(point);
        }
      }
    }
    clusters.push(cluster);
  }
  return findMinimum(clusters, (cluster) => -cluster.length) ?? [];
}

/**
 * Returns a feature's `points` as `[x, y]` and its `houses` as `[x, y, number]` in ascending order
 * of number, in whole metres from the centre of `locality`, without outliers.
 */
export function compactGeometry(feature, locality) {
  const projectRounded = (position) => projectPosition(position, locality).map(Math.round);
  const isInLocality = ([x, y]) => Math.hypot(x, y) <= MAX_CENTER_DISTANCE_METERS;
  const maxGap = feature.isSite ? MAX_SITE_GAP_METERS : MAX_STREET_GAP_METERS;

  const allPoints = feature.positions.map(projectRounded).filter(isInLocality);
  const points = findLargestCluster(removeNearDuplicates(allPoints), maxGap);
  const allHouses = feature.houses
    .filter(({ number }) => number >= 1 && number <= MAX_HOUSE_NUMBER)
    .map((house) => [...projectRounded(house), house.number])
    .filter((house) => points.some((point) => getPointDistance(point, house) <= maxGap));
  const houses = [...groupBy(allHouses, (house) => house[2]).values()]
    .map(findCentralPoint)
    .sort((first, second) => first[2] - second[2]);
  return { points, houses };
}
