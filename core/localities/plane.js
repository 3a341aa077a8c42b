const METERS_PER_DEGREE = 111_195;

const getLongitudeScale = (origin) => METERS_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
const roundDegrees = (degrees) => Math.round(degrees * 1e5) / 1e5;

/**
 * Returns `position` as `[x, y]`, in metres east and north of `origin`. The projection is
 * equirectangular, so distances are accurate at the scale of a city.
 */
export function projectPosition(position, origin) {
  return [
    (position.lng - origin.lng) * getLongitudeScale(origin),
    (position.lat - origin.lat) * METERS_PER_DEGREE,
  ];
}

/** Inverts `projectPosition`, rounding to about one metre. */
export function unprojectPoint([x, y], origin) {
  return {
    lat: roundDegrees(origin.lat + y / METERS_PER_DEGREE),
    lng: roundDegrees(origin.lng + x / getLongitudeScale(origin)),
  };
}

/** Returns the distance between two `[x, y]` points. */
export function getPointDistance(first, second) {
  return Math.sqrt((first[0] - second[0]) ** 2 + (first[1] - second[1]) ** 2);
}

/** Returns the point at `fraction` of the way from `start` to `end`. */
export function interpolatePoint(start, end, fraction) {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

/** Returns the point of the segment from `start` to `end` that is nearest to `point`. */
export function findNearestSegmentPoint(point, start, end) {
  const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
  const dotProduct = (point[0] - start[0]) * deltaX + (point[1] - start[1]) * deltaY;
  const fraction = dotProduct / (deltaX ** 2 + deltaY ** 2 || 1);
  return interpolatePoint(start, end, Math.min(1, Math.max(0, fraction)));
}
