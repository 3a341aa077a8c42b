import { findMinimum } from '../../core/findMinimum.js';
import { getPointDistance, projectPosition } from '../../core/localities/plane.js';

const CENTRAL_STOP_NAME = /בנק|דואר|מועצה|עירי|מרכז מסחרי|קניון|שוק|קופת חולים|(?:^| )מרכז$/;
const WEIGHTS = { stop: 1, centralStop: 3, shop: 2 };
const DENSITY_RADIUS_METERS = 450;
const CENTER_RADIUS_METERS = 1500;
// A village is small enough for its official centre, and a large city has several busy ones.
const MIN_POPULATION = 2000;
const MAX_POPULATION = 60_000;

const getGaussian = (distance, radius) => Math.exp(-((distance / radius) ** 2) / 2);

/**
 * Returns the `[x, y]` near the centre of a town where its `stops` and `shops` are densest.
 * The official centre is geometric, and can be far from the main street.
 */
export function findActivityCenter(locality, { stops, shops }) {
  if (locality.population < MIN_POPULATION || locality.population > MAX_POPULATION) {
    return [0, 0];
  }
  const createSample = (position, weight) => ({
    point: projectPosition(position, locality).map(Math.round),
    weight,
  });
  const getStopWeight = ({ nameParts }) =>
    nameParts.some((part) => CENTRAL_STOP_NAME.test(part)) ? WEIGHTS.centralStop : WEIGHTS.stop;
  const samples = [
    ...stops.map((stop) => createSample(stop.position, getStopWeight(stop))),
    ...shops.map((shop) => createSample(shop, WEIGHTS.shop)),
  ];
  const getDensity = (candidate) =>
    samples.reduce(
      (total, { point, weight }) =>
        total + weight * getGaussian(getPointDistance(candidate, point), DENSITY_RADIUS_METERS),
      0,
    );
  const getScore = (candidate) =>
    getDensity(candidate) * getGaussian(Math.hypot(...candidate), CENTER_RADIUS_METERS);
  const candidates = [[0, 0], ...samples.map((sample) => sample.point)];
  return findMinimum(candidates, (candidate) => -getScore(candidate));
}
