export const NEAR_DISTANCE_METERS = 500;

/** Returns the percentage of `items` for which `isCounted` holds, to one decimal place. */
export const getPercent = (items, isCounted) =>
  Number(((100 * items.filter(isCounted).length) / items.length).toFixed(1));

/** Summarizes position `errors` in metres. An address that was not found has an infinite error. */
export function summarizeErrors(errors) {
  const sortedErrors = errors.toSorted((first, second) => first - second);
  const getError = (quantile) => Math.round(sortedErrors[Math.floor(errors.length * quantile)]);
  return {
    rowCount: errors.length,
    foundPercent: getPercent(errors, Number.isFinite),
    medianErrorMeters: getError(0.5),
    p90ErrorMeters: getError(0.9),
    within500MetersPercent: getPercent(errors, (error) => error <= NEAR_DISTANCE_METERS),
  };
}
