import fc from 'fast-check';
import { priceBasket } from '../../core/basket.js';
import { createPromotion } from '../../core/promotion.js';
import { HOUR_MS } from '../../core/time.js';
import { AS_OF, NOW } from './catalogFixtures.js';

/** Returns `count` branches with ids `b0`, `b1` and so on, nearest first, in `chainCount` chains. */
export function createBranches(count, chainCount = count) {
  return Array.from({ length: count }, (_, index) => ({
    id: `b${index}`,
    chainId: `chain${index % chainCount}`,
    distanceMeters: 100 * (index + 1),
    priceUpdatedAt: AS_OF,
  }));
}

export function createOffer(price, ...promotionFields) {
  return { price, promotions: promotionFields.map(createPromotion) };
}

/** `cells` holds, by branch index, a price, an offer, or null where the product is missing. */
export function createOffers(cells) {
  return cells.flatMap((cell, index) =>
    cell === null
      ? []
      : { ...(typeof cell === 'number' ? createOffer(cell) : cell), branchId: `b${index}` },
  );
}

/** Prices one unit of each product. `rows` holds each product's `cells`, and `p0` is the first. */
export function createBasket(rows, chainCount) {
  const entries = rows.map((cells, index) => ({
    barcode: `p${index}`,
    quantity: 1,
    offers: createOffers(cells),
  }));
  return priceBasket({ entries, branches: createBranches(rows[0].length, chainCount), now: NOW });
}

export const arbitraryPrice = fc.integer({ min: 1, max: 3000 });
export const arbitraryQuantity = fc.integer({ min: 1, max: 99 });

const arbitraryPromotion = fc.record({
  bundleQuantity: fc.integer({ min: 1, max: 4 }),
  bundlePrice: arbitraryPrice,
  minQuantity: fc.constantFrom(1, 1, 3),
  maxQuantity: fc.constantFrom(null, null, 4, 6),
  condition: fc.constantFrom(null, null, null, 'club'),
  endsAt: fc.option(fc.nat(3).map((hours) => new Date(NOW + hours * HOUR_MS).toISOString())),
});

export const arbitraryOffer = fc
  .tuple(arbitraryPrice, fc.array(arbitraryPromotion, { maxLength: 3 }))
  .map(([price, promotions]) => createOffer(price, ...promotions));

/** Generates rows of `branchCount` cells from `cell`, about a third of them missing. */
export function createArbitraryRows(cell, branchCount) {
  const row = fc.array(fc.option(cell, { freq: 3 }), {
    minLength: branchCount,
    maxLength: branchCount,
  });
  return fc.array(row, { minLength: 1, maxLength: 6 });
}
