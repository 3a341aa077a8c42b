import { getPercent, getQuantile } from '../statistics.js';

export const NEAR_DISTANCE_METERS = 500;

/** Summarizes position `errors` in metres. An address that was not found has an infinite error. */
export function summarizeErrors(errors) {
  const getError = (quantile) => Math.round(getQuantile(errors, quantile));
  return {
    rowCount: errors.length,
    foundPercent: getPercent(errors, Number.isFinite),
    medianErrorMeters: getError(0.5),
    p90ErrorMeters: getError(0.9),
    within500MetersPercent: getPercent(errors, (error) => error <= NEAR_DISTANCE_METERS),
  };
}
