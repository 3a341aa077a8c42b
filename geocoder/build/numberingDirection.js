import { getPointDistance, interpolatePoint } from '../../core/localities/plane.js';

const MIN_NUMBER_RANGE = 8;
const MIN_HOUSE_DISTANCE_METERS = 150;
const NEIGHBOR_RADIUS_METERS = 300;
const VOTE_SCALE = 3;
const NEIGHBOR_LOG_ODDS = 1.5;
const OUTWARD_LOG_ODDS = 0.5;

/** Returns the `middle` and the unit `direction` of the straight line between two points. */
function createAxis(start, end) {
  const length = getPointDistance(start, end) || 1;
  return {
    middle: interpolatePoint(start, end, 0.5),
    direction: [(end[0] - start[0]) / length, (end[1] - start[1]) / length],
  };
}

function hasKnownDirection({ houses }) {
  const [first, last] = [houses[0], houses.at(-1)];
  return (
    houses.length > 1 &&
    last[2] - first[2] >= MIN_NUMBER_RANGE &&
    getPointDistance(first, last) > MIN_HOUSE_DISTANCE_METERS
  );
}

/** Returns up to 1 for an adjacent parallel axis, down to -1 for an opposite one. */
function getVote(axis, other) {
  const cosine = axis.direction[0] * other.direction[0] + axis.direction[1] * other.direction[1];
  const relativeDistance = getPointDistance(axis.middle, other.middle) / NEIGHBOR_RADIUS_METERS;
  return cosine ** 3 / (1 + relativeDistance ** 2);
}

/**
 * Returns a locality's `features` with `forwardLogOdds` on each located street: the log-odds that
 * its numbers start at its first point. Parallel streets are usually numbered in one direction,
 * and less reliably away from the centre. A street's own houses count at query time, not here.
 */
export function addNumberingDirections(features) {
  const knownAxes = features
    .filter(hasKnownDirection)
    .map((street) => ({ street, ...createAxis(street.houses[0], street.houses.at(-1)) }));

  function getForwardLogOdds(street) {
    const [start, end] = [street.points[0], street.points.at(-1)];
    const axis = createAxis(start, end);
    const voteTotal = knownAxes
      .filter((other) => other.street !== street)
      .reduce((total, other) => total + getVote(axis, other), 0);
    const outwardness =
      (getPointDistance(end, [0, 0]) - getPointDistance(start, [0, 0])) /
      (getPointDistance(start, end) || 1);
    const logOdds =
      NEIGHBOR_LOG_ODDS * Math.tanh(VOTE_SCALE * voteTotal) + OUTWARD_LOG_ODDS * outwardness;
    return Number(logOdds.toFixed(1));
  }

  return features.map((feature) =>
    feature.isSite || feature.points.length === 0
      ? feature
      : { ...feature, forwardLogOdds: getForwardLogOdds(feature) },
  );
}
