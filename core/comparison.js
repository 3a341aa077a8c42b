import { hasOldPrices } from './freshness.js';
import { subtractAgorot } from './money.js';
import { getActivePromotions, priceOffers } from './promotion.js';

/** Returns a string that is equal for offers with the same price and running promotions. */
function getOfferKey(offer, now) {
  return offer.promotions.length === 0
    ? String(offer.price)
    : [offer.price, ...getActivePromotions(offer, now).flatMap(Object.values)].join(' ');
}

/** Collapses the rows of one chain with the same offer into the nearest, keeping their order. */
function groupRows(rows, currentBranchId, now) {
  const groupsByKey = new Map();
  for (const row of rows) {
    const { branch, offer } = row;
    const priceDate = hasOldPrices(branch, now) ? branch.priceUpdatedAt.slice(0, 10) : '';
    const key =
      branch.id === currentBranchId
        ? branch.id
        : `${branch.chainId} ${priceDate} ${getOfferKey(offer, now)}`;
    if (groupsByKey.has(key)) {
      groupsByKey.get(key).otherBranches.push(branch);
    } else {
      groupsByKey.set(key, { ...row, otherBranches: [] });
    }
  }
  return [...groupsByKey.values()];
}

/**
 * Compares one product's `offers` across `branches` (in range, nearest first) for `quantity` units.
 * Returns null when none of them stocks it. `groups` are ordered by total, then by distance.
 * `reference` is the row that `saving` is measured against: the shopper's current branch when it
 * stocks the product, and otherwise the nearest branch that does.
 */
export function compareOffers({ offers, branches, quantity, now, currentBranchId = null }) {
  const offersByBranchId = new Map(offers.map((offer) => [offer.branchId, offer]));
  const stockingBranches = branches.filter((branch) => offersByBranchId.has(branch.id));
  if (stockingBranches.length === 0) {
    return null;
  }

  const branchOffers = stockingBranches.map((branch) => offersByBranchId.get(branch.id));
  const rows = priceOffers(branchOffers, quantity, now).map((pricing, index) => ({
    branch: stockingBranches[index],
    offer: branchOffers[index],
    ...pricing,
  }));
  const nearestBranchId = rows[0].branch.id;
  const reference = rows.find((row) => row.branch.id === currentBranchId) ?? rows[0];
  rows.sort(
    (first, second) =>
      first.total - second.total || first.branch.distanceMeters - second.branch.distanceMeters,
  );

  return {
    groups: groupRows(rows, currentBranchId, now),
    branchCount: rows.length,
    nearestBranchId,
    reference,
    lowestTotal: rows[0].total,
    highestTotal: rows[rows.length - 1].total,
    saving: subtractAgorot(reference.total, rows[0].total),
  };
}
