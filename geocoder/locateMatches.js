import { findMinimum } from '../core/findMinimum.js';
import { getPointDistance, unprojectPoint } from '../core/localities/plane.js';
import { estimateHousePoint, findCentralPoint, findNearestPoint } from './estimatePoint.js';
import { isHouseNumber } from './parseAddress.js';

const MAX_CORNER_GAP_METERS = 60;
const MAX_SITE_GAP_METERS = 300;
const MAX_SITE_RADIUS_METERS = 400;

export const isLocated = (match) => match.feature.points.length > 0;

/** Returns the point of `feature` nearest to `otherFeature`, and the gap between the two. */
export function findMeetingPoint(feature, otherFeature) {
  const meetings = feature.points.map((point) => ({
    point,
    gap: getPointDistance(point, findNearestPoint(otherFeature.points, point)),
  }));
  return findMinimum(meetings, ({ gap }) => gap);
}

/** Returns `estimate` moved to the cross street or site `landmark`, if that is on `street`. */
function findLandmarkPoint(street, landmark, estimate) {
  const { point, gap } = findMeetingPoint(street, landmark);
  if (gap > (landmark.isSite ? MAX_SITE_GAP_METERS : MAX_CORNER_GAP_METERS)) {
    return undefined;
  }
  const center = findCentralPoint(landmark.points);
  const isCompact = landmark.points.every(
    (sitePoint) => getPointDistance(sitePoint, center) <= MAX_SITE_RADIUS_METERS,
  );
  // A mall is a better guide than an interpolated number; the rest only beat a rough estimate.
  if (landmark.isSite && isCompact) {
    return center;
  }
  if (estimate.precision === 'house') {
    return undefined;
  }
  if (!landmark.isSite) {
    return point;
  }
  const isInSite = (streetPoint) =>
    getPointDistance(streetPoint, findNearestPoint(landmark.points, streetPoint)) <=
    MAX_SITE_GAP_METERS;
  return isInSite(estimate.point)
    ? undefined
    : findNearestPoint(street.points.filter(isInSite), estimate.point);
}

function estimatePoint(feature, houseNumber, otherMatches) {
  if (feature.isSite) {
    return { point: findCentralPoint(feature.points), precision: 'site' };
  }
  const estimate =
    houseNumber === null
      ? { point: findCentralPoint(feature.points), precision: 'street' }
      : estimateHousePoint(feature, houseNumber);
  const isKnownHouse = feature.houses.some((house) => house[2] === houseNumber);
  const landmarkPoint = otherMatches
    .map((match) => match.feature)
    .filter((landmark) => landmark !== feature && !isKnownHouse)
    .map((landmark) => findLandmarkPoint(feature, landmark, estimate))
    .find(Boolean);
  return { ...estimate, point: landmarkPoint ?? estimate.point };
}

/**
 * Returns `{ lat, lng, precision, feature, houseNumber }` for the first located member of
 * `featureMatches`, refined by the others, or the activity centre of `locality` when there is none.
 */
export function locateMatches(locality, featureMatches) {
  const [match, ...otherMatches] = featureMatches.filter(isLocated);
  if (!match) {
    return { ...unprojectPoint(locality.activityCenter, locality), precision: 'locality' };
  }
  const { feature } = match;
  const hasHouseNumber = !feature.isSite && isHouseNumber(match.houseNumber);
  const houseNumber = hasHouseNumber ? match.houseNumber : null;
  const { point, precision } = estimatePoint(feature, houseNumber, otherMatches);
  return { ...unprojectPoint(point, locality), precision, feature, houseNumber };
}
