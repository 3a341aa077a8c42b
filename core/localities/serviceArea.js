import { isPointInPolygon } from 'geolib';
import { findNearestSegmentPoint, getPointDistance, projectPosition } from './plane.js';
import { SERVICE_AREA_JSON } from './serviceArea.generated.js';

// Some localities and beaches touch the outline.
const MARGIN_METERS = 100;
const ORIGIN = [0, 0];

let outline;

function getOutline() {
  outline ??= JSON.parse(SERVICE_AREA_JSON).map(([lng, lat]) => ({ lat, lng }));
  return outline;
}

function isNearOutline(position) {
  const points = getOutline().map((vertex) => projectPosition(vertex, position));
  return points.slice(1).some((point, index) => {
    const nearestPoint = findNearestSegmentPoint(ORIGIN, points[index], point);
    return getPointDistance(ORIGIN, nearestPoint) <= MARGIN_METERS;
  });
}

/** True when the position is inside the area that the chains serve, or within 100 m of it. */
export function isInServiceArea({ lat, lng }) {
  return isPointInPolygon({ lat, lng }, getOutline()) || isNearOutline({ lat, lng });
}
