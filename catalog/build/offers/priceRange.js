import { groupBy } from '../../../core/collections.js';
import { computeMedianPrice } from '../collections.js';

/** Outside these amounts in agorot, a price is a placeholder or a till entry. */
const MIN_PRICE = 50;
const MAX_PRICE = 999_800;

/** Convenience stores charge up to about 2.5 times the median; a case price is 4 times or more. */
const MAX_MEDIAN_RATIO = 3;
/** The median of two chains lies between them, so this allows a factor of 5 from one to the other. */
const MAX_TWO_CHAIN_MEDIAN_RATIO = Math.sqrt(5);
/** Discounters sell a few vegetables far below cost. */
const MAX_PRODUCE_MEDIAN_RATIO = 5;

/** Returns the `{ minPrice, maxPrice }` that are plausible for an `assignBarcodes` group. */
export function computePriceRange({ produceId, items }) {
  const chainPrices = [...groupBy(items, ({ chainId }) => chainId).values()].map((chainItems) =>
    computeMedianPrice(chainItems.map(({ medianPrice }) => medianPrice)),
  );
  const medianPrice = computeMedianPrice(chainPrices);
  const packagedRatio = chainPrices.length === 2 ? MAX_TWO_CHAIN_MEDIAN_RATIO : MAX_MEDIAN_RATIO;
  const ratio = produceId === null ? packagedRatio : MAX_PRODUCE_MEDIAN_RATIO;
  return {
    minPrice: Math.max(MIN_PRICE, medianPrice / ratio),
    maxPrice: Math.min(MAX_PRICE, medianPrice * ratio),
  };
}
