import { findMinimum } from '../../core/findMinimum.js';
import { getPointDistance } from '../../core/localities/plane.js';

/** Returns each point's distance from `root` along the minimum spanning tree of `points`. */
function measureTreeDistances(points, root) {
  const distances = new Map([[root, 0]]);
  const parents = new Map(points.filter((point) => point !== root).map((point) => [point, root]));
  while (parents.size > 0) {
    const [point, parent] = findMinimum(parents, (edge) => getPointDistance(...edge));
    distances.set(point, distances.get(parent) + getPointDistance(point, parent));
    parents.delete(point);
    for (const [other, otherParent] of parents) {
      if (getPointDistance(other, point) < getPointDistance(other, otherParent)) {
        parents.set(other, point);
      }
    }
  }
  return distances;
}

const findFarthest = (distances) => findMinimum(distances.keys(), (point) => -distances.get(point));

/**
 * Returns a street's unordered `points` as `[x, y, offset]`, sorted by `offset`: the metres from
 * one end along the street's curve. A point on a side branch has the offset of its fork.
 */
export function traceStreetLine(points) {
  if (points.length === 0) {
    return [];
  }
  const start = findFarthest(measureTreeDistances(points, points[0]));
  const startDistances = measureTreeDistances(points, start);
  const end = findFarthest(startDistances);
  const endDistances = measureTreeDistances(points, end);
  const getOffset = (point) =>
    (startDistances.get(point) - endDistances.get(point) + startDistances.get(end)) / 2;
  return points
    .map((point) => [...point, Math.round(getOffset(point))])
    .sort((first, second) => first[2] - second[2]);
}
