import { findMinimum } from '../../core/findMinimum.js';

/** Returns the first value with the highest score, or undefined when there is none. */
export function findMaxBy(values, getScore) {
  return findMinimum(values, (value) => -getScore(value));
}

export function incrementCount(counts, key, amount = 1) {
  counts[key] = (counts[key] ?? 0) + amount;
}

/** Prices are compared by ratio, so the two middle values are averaged geometrically. */
export function computeMedianPrice(prices) {
  const sortedPrices = Float64Array.from(prices).sort();
  const middleIndex = (sortedPrices.length - 1) / 2;
  return Math.sqrt(sortedPrices[Math.floor(middleIndex)] * sortedPrices[Math.ceil(middleIndex)]);
}

/** Returns the larger price divided by the smaller. */
export function computePriceRatio(firstPrice, secondPrice) {
  return Math.max(firstPrice / secondPrice, secondPrice / firstPrice);
}
