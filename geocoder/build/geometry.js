import { findMinimum } from '../../core/findMinimum.js';
import { getPointDistance, projectPosition } from '../../core/localities/plane.js';
import { groupBy } from '../../core/collections.js';
import { findCentralPoint } from '../estimatePoint.js';
import { isHouseNumber } from '../parseAddress.js';
import { traceStreetLine } from './streetLine.js';
import { TEL_AVIV_CODE } from './streets.js';

const MAX_CENTER_DISTANCE_METERS = 15_000;
const MIN_POINT_SPACING_METERS = 25;
const MAX_STREET_GAP_METERS = 1500;
const MAX_SITE_GAP_METERS = 700;
const HOUSE_GAP_TOLERANCE_METERS = 300;
const MAX_METERS_PER_NUMBER = 40;
const MAX_BACKTRACK_METERS = 100;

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

function canExtend(progression, house) {
  const [last, beforeLast] = [progression.at(-1), progression.at(-2)];
  const maxGap = HOUSE_GAP_TOLERANCE_METERS + MAX_METERS_PER_NUMBER * (house[2] - last[2]);
  const isBacktracking =
    beforeLast !== undefined &&
    getPointDistance(beforeLast, house) < getPointDistance(beforeLast, last) - MAX_BACKTRACK_METERS;
  return getPointDistance(last, house) <= maxGap && !isBacktracking;
}

/** Returns the longest subsequence of the sorted `houses` that advances along a street. */
function findLongestProgression(houses) {
  const findLongest = (candidates) => findMinimum(candidates, (items) => -items.length) ?? [];
  const progressions = [];
  for (const house of houses) {
    const extendable = progressions.filter((progression) => canExtend(progression, house));
    progressions.push([...findLongest(extendable), house]);
  }
  return findLongest(progressions);
}

function removeMisplacedHouses(houses) {
  const sides = groupBy(houses, (house) => house[2] % 2).values();
  const keptHouses = new Set([...sides].flatMap(findLongestProgression));
  return houses.filter((house) => keptHouses.has(house));
}

/**
 * Returns a feature's `points` as `[x, y]`, or `[x, y, offset]` along a street, and its `houses` as
 * `[x, y, number]` in ascending order of number. Coordinates are whole metres from the centre of
 * `locality`, and outliers are removed.
 */
export function compactGeometry(feature, locality) {
  const projectRounded = (position) => projectPosition(position, locality).map(Math.round);
  const isInLocality = ([x, y]) => Math.hypot(x, y) <= MAX_CENTER_DISTANCE_METERS;
  const maxGap = feature.isSite ? MAX_SITE_GAP_METERS : MAX_STREET_GAP_METERS;

  const allPoints = feature.positions.map(projectRounded).filter(isInLocality);
  const points = findLargestCluster(removeNearDuplicates(allPoints), maxGap);
  const allHouses = feature.houses
    .filter(({ number }) => isHouseNumber(number))
    .map((house) => [...projectRounded(house), house.number])
    .filter((house) => points.some((point) => getPointDistance(point, house) <= maxGap));
  const houses = [...groupBy(allHouses, (house) => house[2]).values()]
    .map(findCentralPoint)
    .sort((first, second) => first[2] - second[2]);
  // A bus stop can carry a wrong number; the municipality's addresses are surveyed.
  const isSurveyed = locality.code === TEL_AVIV_CODE;
  return {
    points: feature.isSite ? points : traceStreetLine(points),
    houses: isSurveyed ? houses : removeMisplacedHouses(houses),
  };
}
