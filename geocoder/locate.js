import {
  findMinimum,
  getPointDistance,
  interpolatePoint,
  unprojectPoint,
} from '../core/localities/plane.js';
import { isHouseNumber } from './parseAddress.js';

/** Returns the member of `points` with the least total distance to the others. */
export function findCentralPoint(points) {
  return findMinimum(points, (candidate) =>
    points.reduce((total, point) => total + getPointDistance(candidate, point), 0),
  );
}

/** Returns `{ point, precision }` for `houseNumber`, which may be null, on a located feature. */
export function locateOnFeature({ points, houses, isSite }, houseNumber) {
  if (houseNumber === null || houses.length === 0) {
    return { point: findCentralPoint(points), precision: isSite ? 'site' : 'street' };
  }
  const lower = houses.findLast((house) => house[2] <= houseNumber);
  const upper = houses.find((house) => house[2] >= houseNumber);
  if (lower && upper) {
    const fraction = (houseNumber - lower[2]) / (upper[2] - lower[2] || 1);
    return { point: interpolatePoint(lower, upper, fraction), precision: 'house' };
  }
  return { point: lower ?? upper, precision: 'street' };
}

/**
 * Returns `{ lat, lng, precision, feature, houseNumber }` for the best located member of
 * `featureMatches`, or the centre of `locality` when there is none.
 */
export function locateMatches(locality, featureMatches) {
  const [match] = featureMatches.filter(({ feature }) => feature.points.length > 0);
  if (!match) {
    return { lat: locality.lat, lng: locality.lng, precision: 'locality' };
  }
  const { feature } = match;
  const houseNumber =
    !feature.isSite && isHouseNumber(match.houseNumber) ? match.houseNumber : null;
  const { point, precision } = locateOnFeature(feature, houseNumber);
  return { ...unprojectPoint(point, locality), precision, feature, houseNumber };
}
