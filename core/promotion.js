import { scaleAgorot, sumAgorot } from './money.js';

/**
 * @typedef {object} Promotion
 * @property {string} description The chain's own text.
 * @property {number} bundleQuantity Units that `bundlePrice` buys; 1 for a plain discount.
 * @property {number} bundlePrice Agorot for `bundleQuantity` units.
 * @property {number} minQuantity Units required before the promotion applies; usually 1.
 * @property {?number} maxQuantity Units that the promotion covers at most.
 * @property {?('club'|'coupon'|'minimumBasket')} condition Set when not everyone can use it.
 * @property {?number} minimumBasket Agorot, when a minimum basket is required.
 * @property {?string} endsAt ISO datetime; null when open-ended.
 *
 * @typedef {object} Offer One product at one branch. Weighted products are priced per kilogram.
 * @property {string} branchId
 * @property {number} price The regular price in agorot.
 * @property {Promotion[]} promotions
 */

/** Returns a Promotion with every field present, in a fixed key order. */
export function createPromotion({
  description = '',
  bundleQuantity = 1,
  bundlePrice,
  minQuantity = 1,
  maxQuantity = null,
  condition = null,
  minimumBasket = null,
  endsAt = null,
}) {
  return {
    description,
    bundleQuantity,
    bundlePrice,
    minQuantity,
    maxQuantity,
    condition,
    minimumBasket,
    endsAt,
  };
}

function isActive(promotion, regularPrice, now) {
  return (
    (promotion.endsAt === null || now <= Date.parse(promotion.endsAt)) &&
    promotion.bundlePrice < scaleAgorot(regularPrice, promotion.bundleQuantity)
  );
}

/** Returns the promotions of `offer` that have not ended at `now` and are below the regular price. */
export function getActivePromotions(offer, now) {
  return offer.promotions.filter((promotion) => isActive(promotion, offer.price, now));
}

function getCoveredQuantity(promotion, quantity) {
  if (quantity < promotion.minQuantity) {
    return 0;
  }
  const eligibleQuantity = Math.min(quantity, promotion.maxQuantity ?? quantity);
  return eligibleQuantity - (eligibleQuantity % promotion.bundleQuantity);
}

/** Applies `promotions` in order. Units that none of them covers cost `regularPrice`. */
function applyPromotions(regularPrice, promotions, quantity) {
  const amounts = [];
  const appliedPromotions = [];
  let remainingQuantity = quantity;
  for (const promotion of promotions) {
    const coveredQuantity = getCoveredQuantity(promotion, remainingQuantity);
    if (coveredQuantity > 0) {
      amounts.push(scaleAgorot(promotion.bundlePrice, coveredQuantity, promotion.bundleQuantity));
      appliedPromotions.push(promotion);
      remainingQuantity -= coveredQuantity;
    }
    // Units above a cap cost the regular price.
    if (coveredQuantity > 0 && promotion.maxQuantity !== null && quantity > promotion.maxQuantity) {
      break;
    }
  }
  if (remainingQuantity > 0) {
    amounts.push(scaleAgorot(regularPrice, remainingQuantity));
  }
  return { total: sumAgorot(amounts), appliedPromotions };
}

/**
 * Returns `{ total, appliedPromotions }`: what anyone pays for `quantity` units at time `now`.
 * One bundle and one single-unit promotion can combine; the cheapest combination is used.
 * Promotions with a condition never apply.
 */
export function priceOffer(offer, quantity, now) {
  const regularPricing = { total: scaleAgorot(offer.price, quantity), appliedPromotions: [] };
  const promotions = offer.promotions.filter(
    (promotion) =>
      promotion.condition === null &&
      promotion.bundleQuantity <= quantity &&
      isActive(promotion, offer.price, now),
  );
  if (promotions.length === 0) {
    return regularPricing;
  }
  const bundles = promotions.filter((promotion) => promotion.bundleQuantity > 1);
  const discounts = promotions.filter((promotion) => promotion.bundleQuantity === 1);
  const combinations = [
    ...promotions.map((promotion) => [promotion]),
    ...bundles.flatMap((bundle) => discounts.map((discount) => [bundle, discount])),
  ];
  return combinations
    .map((combination) => applyPromotions(offer.price, combination, quantity))
    .reduce(
      (cheapest, candidate) => (candidate.total < cheapest.total ? candidate : cheapest),
      regularPricing,
    );
}

/** Returns what anyone pays for one unit: the promotional price when there is one. */
export function getEffectivePrice(offer, now) {
  return priceOffer(offer, 1, now).total;
}

/**
 * Returns `priceOffer`'s result for each of `offers`. Offers with one price and the same
 * `promotions` array, as the catalog returns them for a chain, share one result.
 */
export function priceOffers(offers, quantity, now) {
  const resultsByPromotions = new Map();
  return offers.map((offer) => {
    let resultsByPrice = resultsByPromotions.get(offer.promotions);
    if (resultsByPrice === undefined) {
      resultsByPrice = new Map();
      resultsByPromotions.set(offer.promotions, resultsByPrice);
    }
    let result = resultsByPrice.get(offer.price);
    if (result === undefined) {
      result = priceOffer(offer, quantity, now);
      resultsByPrice.set(offer.price, result);
    }
    return result;
  });
}
