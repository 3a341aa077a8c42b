import { findMinimum } from '../core/localities/findMinimum.js';
import { getPointDistance, interpolatePoint } from '../core/localities/plane.js';

// Points are [x, y] in metres from the locality's centre, and houses are [x, y, number].
const DEFAULT_METERS_PER_NUMBER = 14;
const MIN_METERS_PER_NUMBER = 4;
const MAX_METERS_PER_NUMBER = 20;
const MIN_DIRECTION_NUMBER_RANGE = 6;
const MIN_DIRECTION_DISTANCE_METERS = 100;
const DISTANCE_SMOOTHING_METERS = 50;
const CENTER_DISTANCE_WEIGHT = 0.5;
const UNNUMBERED_STREET_WEIGHT = 0.5;
const MAX_OFF_STREET_METERS = 120;
const MAX_HOUSE_PRECISION_METERS = 150;

const getNumber = (house) => house[2];
const getCenterDistance = (point) => getPointDistance(point, [0, 0]);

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

function findEnds(points) {
  const findFarthest = (origin) => findMinimum(points, (point) => -getPointDistance(point, origin));
  const end = findFarthest(findFarthest(points[0]));
  return [findFarthest(end), end];
}

/** Returns the street's two ends, lowest numbers first, and its length per house number. */
function inferNumbering(points, houses) {
  const ends = findEnds(points);
  const orient = (getStartCost) =>
    findMinimum([ends, ends.toReversed()], ([start, end]) => getStartCost(start, end));
  // Numbers usually increase away from the centre of a town.
  if (houses.length === 0) {
    return { ends: orient(getCenterDistance), metersPerNumber: DEFAULT_METERS_PER_NUMBER };
  }

  const [first, last] = [houses[0], houses.at(-1)];
  const numberRange = getNumber(last) - getNumber(first);
  const distance = getPointDistance(first, last);
  if (numberRange >= MIN_DIRECTION_NUMBER_RANGE && distance > MIN_DIRECTION_DISTANCE_METERS) {
    const metersPerNumber = distance / numberRange;
    return {
      ends: orient((start, end) => getPointDistance(start, first) + getPointDistance(end, last)),
      metersPerNumber: Math.min(
        MAX_METERS_PER_NUMBER,
        Math.max(MIN_METERS_PER_NUMBER, metersPerNumber),
      ),
    };
  }

  // With one known position, the start is the end whose distance from it best fits its number.
  const expectedDistance = getNumber(first) * DEFAULT_METERS_PER_NUMBER;
  const getStartCost = (start, end) => {
    const ratio =
      (getPointDistance(start, first) + DISTANCE_SMOOTHING_METERS) /
      (expectedDistance + DISTANCE_SMOOTHING_METERS);
    const centerCost = getCenterDistance(start) / (getPointDistance(start, end) || 1);
    return Math.abs(Math.log(ratio)) + CENTER_DISTANCE_WEIGHT * centerCost;
  };
  return { ends: orient(getStartCost), metersPerNumber: DEFAULT_METERS_PER_NUMBER };
}

function extrapolateHouse(points, houses, houseNumber) {
  const { ends, metersPerNumber } = inferNumbering(points, houses);
  const [start, end] = ends;
  const getFractionToEnd = (origin, numberCount) =>
    Math.min(1, (numberCount * metersPerNumber) / (getPointDistance(origin, end) || 1));
  if (houses.length === 0) {
    // The direction is a guess, so the estimate stays closer to the middle.
    const offset = (getFractionToEnd(start, houseNumber) - 0.5) * UNNUMBERED_STREET_WEIGHT;
    return interpolatePoint(start, end, 0.5 + offset);
  }
  const [first, last] = [houses[0], houses.at(-1)];
  return houseNumber < getNumber(first)
    ? interpolatePoint(start, first, houseNumber / getNumber(first))
    : interpolatePoint(last, end, getFractionToEnd(last, houseNumber - getNumber(last)));
}

/** Returns the known houses just below and just above `houseNumber`, if there are both. */
function findBracket(houses, houseNumber) {
  const lower = houses.findLast((house) => getNumber(house) <= houseNumber);
  const upper = houses.find((house) => getNumber(house) >= houseNumber);
  return lower && upper ? [lower, upper] : undefined;
}

/**
 * Estimates where `houseNumber` is on a street, from its `points` and its known `houses` in
 * ascending order. Returns `{ point, precision }`: 'house' near a known number, else 'street'.
 */
export function estimateHousePoint({ points, houses }, houseNumber) {
  // The odd and even sides of a street are often numbered at different rates.
  const sameSideHouses = houses.filter((house) => getNumber(house) % 2 === houseNumber % 2);
  const bracket = findBracket(sameSideHouses, houseNumber) ?? findBracket(houses, houseNumber);
  if (bracket) {
    const [lower, upper] = bracket;
    const fraction = (houseNumber - getNumber(lower)) / (getNumber(upper) - getNumber(lower) || 1);
    const point = interpolatePoint(lower, upper, fraction);
    const distance = getPointDistance(point, findNearestPoint(bracket, point));
    if (distance <= MAX_HOUSE_PRECISION_METERS) {
      return { point, precision: 'house' };
    }
    return { point: snapToStreet(points, point), precision: 'street' };
  }
  const point = extrapolateHouse(points, houses, houseNumber);
  return { point: snapToStreet(points, point), precision: 'street' };
}

/** A straight line between two points of a curved street can leave it. */
function snapToStreet(points, point) {
  const nearestPoint = findNearestPoint(points, point);
  return getPointDistance(point, nearestPoint) > MAX_OFF_STREET_METERS ? nearestPoint : point;
}
