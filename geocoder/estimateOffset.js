// A model of house numbering. Numbers start at one end of a street and advance at a typical rate,
// with a spread that grows with the gap between two numbers. The constants were chosen by
// predicting known houses: see dev/evaluation/geocoderHouses.js.
const MIN_METERS_PER_NUMBER = 10;
const MAX_METERS_PER_NUMBER = 25;
const LENGTH_PER_EXTRA_METER = 250;
const PRIOR_NUMBER_COUNT = 20;
const BASE_SPREAD_METERS = 70;
const RELATIVE_SPREAD = 0.3;
const CANDIDATE_COUNT = 60;

const sumValues = (values) => values.reduce((total, value) => total + value, 0);

const getRange = (values) => (values.length > 0 ? Math.max(...values) - Math.min(...values) : 0);

/** Longer streets have larger plots. The rate between the `anchors` corrects that prior. */
function estimateMetersPerNumber(length, anchors) {
  const priorRate = Math.min(
    MAX_METERS_PER_NUMBER,
    MIN_METERS_PER_NUMBER + length / LENGTH_PER_EXTRA_METER,
  );
  const offsetRange = getRange(anchors.map((anchor) => anchor.offset));
  const numberRange = getRange(anchors.map((anchor) => anchor.number));
  return (offsetRange + priorRate * PRIOR_NUMBER_COUNT) / (numberRange + PRIOR_NUMBER_COUNT);
}

/** Student's t with two degrees of freedom, whose heavy tails tolerate a misnumbered bus stop. */
function getStepLogDensity(from, to, metersPerNumber) {
  const expectedDistance = (to.number - from.number) * metersPerNumber;
  const spread = BASE_SPREAD_METERS + RELATIVE_SPREAD * expectedDistance;
  const deviation = (to.offset - from.offset - expectedDistance) / spread;
  return -1.5 * Math.log(1 + deviation ** 2 / 2);
}

function getSequenceLogDensity(houses, metersPerNumber) {
  const streetStart = { number: 0, offset: 0 };
  return sumValues(
    houses.map((house, index) =>
      getStepLogDensity(houses[index - 1] ?? streetStart, house, metersPerNumber),
    ),
  );
}

/** The two sides of a street advance together, but only roughly, so both views count for half. */
function getLogDensity(houses, metersPerNumber) {
  const sortedHouses = houses.toSorted((first, second) => first.number - second.number);
  const oddHouses = sortedHouses.filter((house) => house.number % 2 === 1);
  const evenHouses = sortedHouses.filter((house) => house.number % 2 === 0);
  const sequences = [sortedHouses, oddHouses, evenHouses];
  return (
    sumValues(sequences.map((sequence) => getSequenceLogDensity(sequence, metersPerNumber))) / 2
  );
}

function findWeightedMedian(values, weights) {
  let remainingWeight = sumValues(weights) / 2;
  return values.find((value, index) => (remainingWeight -= weights[index]) <= 0);
}

/**
 * Returns the median estimate of how many metres along a street `houseNumber` is. `anchors` are
 * known houses, as `{ number, offset }`. `forwardLogOdds` is the prior log-odds that the numbers
 * start at offset 0 and not at `length`.
 */
export function estimateOffset(houseNumber, { length, forwardLogOdds, anchors }) {
  const metersPerNumber = estimateMetersPerNumber(length, anchors);
  const reverseHouse = ({ number, offset }) => ({ number, offset: length - offset });
  const offsets = Array.from(
    { length: CANDIDATE_COUNT },
    (_, index) => (length * index) / (CANDIDATE_COUNT - 1),
  );
  const weights = offsets.map((offset) => {
    const houses = [...anchors, { number: houseNumber, offset }];
    return (
      Math.exp(getLogDensity(houses, metersPerNumber) + forwardLogOdds) +
      Math.exp(getLogDensity(houses.map(reverseHouse), metersPerNumber))
    );
  });
  return findWeightedMedian(offsets, weights);
}
