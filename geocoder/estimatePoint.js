import { findMinimum } from '../core/findMinimum.js';
import { getPointDistance, interpolatePoint } from '../core/localities/plane.js';
import { estimateOffset } from './estimateOffset.js';

// Points are [x, y] in metres from the locality's centre, and houses are [x, y, number].
// A street's points are [x, y, offset], in ascending order of their distance along it.
const MAX_HOUSE_PRECISION_METERS = 150;
const MAX_ANCHOR_COUNT = 8;

const getNumber = (house) => house[2];
const getOffset = (point) => point[2];

/** Returns the member of `points` with the least total distance to the others. */
export function findCentralPoint(points) {
  return findMinimum(points, (candidate) =>
    points.reduce((total, point) => total + getPointDistance(candidate, point), 0),
  );
}

/** Returns the member of `points` that is nearest to `target`. */
export function findNearestPoint(points, target) {
  return findMinimum(points, (point) => getPointDistance(point, target));
}

/** Returns the known houses just below and just above `houseNumber`, if there are both. */
function findBracket(houses, houseNumber) {
  const lower = houses.findLast((house) => getNumber(house) <= houseNumber);
  const upper = houses.find((house) => getNumber(house) >= houseNumber);
  return lower && upper ? [lower, upper] : undefined;
}

/** Returns the point between two known houses, unless it is far from both. */
function interpolateHouse(houses, houseNumber) {
  // The odd and even sides of a street are often numbered at different rates.
  const sameSideHouses = houses.filter((house) => getNumber(house) % 2 === houseNumber % 2);
  const bracket = findBracket(sameSideHouses, houseNumber) ?? findBracket(houses, houseNumber);
  if (!bracket) {
    return undefined;
  }
  const [lower, upper] = bracket;
  const fraction = (houseNumber - getNumber(lower)) / (getNumber(upper) - getNumber(lower) || 1);
  const point = interpolatePoint(lower, upper, fraction);
  const distance = getPointDistance(point, findNearestPoint(bracket, point));
  return distance <= MAX_HOUSE_PRECISION_METERS ? point : undefined;
}

/** Returns `{ number, offset }` for the known houses whose numbers are nearest to `houseNumber`. */
function listAnchors({ points, houses }, houseNumber) {
  const getNumberGap = (house) => Math.abs(getNumber(house) - houseNumber);
  return houses
    .toSorted((first, second) => getNumberGap(first) - getNumberGap(second))
    .slice(0, MAX_ANCHOR_COUNT)
    .map((house) => ({
      number: getNumber(house),
      offset: getOffset(findNearestPoint(points, house)),
    }));
}

function getPointAtOffset(points, offset) {
  const previous = points.findLast((point) => getOffset(point) <= offset);
  const next = points.find((point) => getOffset(point) > offset) ?? previous;
  const fraction = (offset - getOffset(previous)) / (getOffset(next) - getOffset(previous) || 1);
  return interpolatePoint(previous, next, fraction);
}

/**
 * Estimates where `houseNumber` is on `street`, whose known `houses` are in ascending order.
 * Returns `{ point, precision }`: 'house' near a known number, else 'street'.
 */
export function estimateHousePoint(street, houseNumber) {
  const housePoint = interpolateHouse(street.houses, houseNumber);
  if (housePoint) {
    return { point: housePoint, precision: 'house' };
  }
  const offset = estimateOffset(houseNumber, {
    length: getOffset(street.points.at(-1)),
    forwardLogOdds: street.forwardLogOdds,
    anchors: listAnchors(street, houseNumber),
  });
  return { point: getPointAtOffset(street.points, offset), precision: 'street' };
}
