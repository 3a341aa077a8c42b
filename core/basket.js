import { negateAgorot, scaleAgorot, sumAgorot } from './money.js';
import { getEffectivePrice, priceOffers, priceOffer } from './promotion.js';

/**
 * @typedef {object} BasketLine A listed product priced at every branch.
 * @property {string} barcode
 * @property {number} quantity
 * @property {Array<?number>} totals Agorot by branch index; null where the product is missing.
 * @property {number} stockCount The number of branches that stock it.
 * @property {?object} cheapestBranch The nearest of the cheapest branches.
 *
 * @typedef {object} Basket
 * @property {BasketLine[]} lines
 * @property {Array<{branch: object, total: number, pricedCount: number, missingCount: number}>}
 *   branchTotals By branch index.
 */

function findNextExpiry(pricings) {
  const expiryTimes = pricings
    .flatMap((pricing) => pricing.appliedPromotions)
    .filter((promotion) => promotion.endsAt !== null)
    .map((promotion) => Date.parse(promotion.endsAt));
  return Math.min(...expiryTimes);
}

function priceLine({ barcode, quantity, offers }, branches, branchIndexes, now) {
  const offersInRange = offers.filter((offer) => branchIndexes.has(offer.branchId));
  const pricings = priceOffers(offersInRange, quantity, now);
  const totals = new Array(branches.length).fill(null);
  offersInRange.forEach((offer, index) => {
    totals[branchIndexes.get(offer.branchId)] = pricings[index].total;
  });
  const distinctPricings = [...new Set(pricings)];
  const lowestTotal = Math.min(...distinctPricings.map((pricing) => pricing.total));
  const cheapestBranch = branches[totals.indexOf(lowestTotal)] ?? null;
  const validity = { offers, pricedAt: now, validUntil: findNextExpiry(distinctPricings) };
  return { barcode, quantity, totals, stockCount: pricings.length, cheapestBranch, ...validity };
}

/**
 * Returns `{ total, unitPrice }` for `line` at a branch, or null when the branch lacks it.
 * `unitPrice` is null when a bundle or a cap makes the units cost different amounts.
 */
export function getLinePrice({ offers, quantity, pricedAt }, branchId) {
  const offer = offers.find((candidate) => candidate.branchId === branchId);
  if (offer === undefined) {
    return null;
  }
  const { total } = priceOffer(offer, quantity, pricedAt);
  const unitPrice = getEffectivePrice(offer, pricedAt);
  return { total, unitPrice: scaleAgorot(unitPrice, quantity) === total ? unitPrice : null };
}

function isStillValid(line, { quantity, offers }, now) {
  return (
    line !== undefined &&
    line.quantity === quantity &&
    line.offers === offers &&
    line.pricedAt <= now &&
    now <= line.validUntil
  );
}

function getAmounts(lines, branchIndex) {
  return lines.map((line) => line.totals[branchIndex]).filter((total) => total !== null);
}

/** Returns `basket` with its lines replaced by `lines`, summing only those that differ. */
export function replaceLines(basket, lines) {
  const [previousLineSet, lineSet] = [new Set(basket.lines), new Set(lines)];
  const addedLines = lines.filter((line) => !previousLineSet.has(line));
  const removedLines = basket.lines.filter((line) => !lineSet.has(line));
  if (addedLines.length === 0 && removedLines.length === 0) {
    return basket;
  }
  const branchTotals = basket.branchTotals.map((previous, branchIndex) => {
    const addedAmounts = getAmounts(addedLines, branchIndex);
    const removedAmounts = getAmounts(removedLines, branchIndex);
    const pricedCount = previous.pricedCount + addedAmounts.length - removedAmounts.length;
    const total = sumAgorot([previous.total, ...addedAmounts, ...removedAmounts.map(negateAgorot)]);
    return {
      branch: previous.branch,
      total,
      pricedCount,
      missingCount: lines.length - pricedCount,
    };
  });
  return { ...basket, lines, branchTotals };
}

function createEmptyBasket(branches) {
  return {
    branches,
    branchIndexes: new Map(branches.map((branch, index) => [branch.id, index])),
    lines: [],
    branchTotals: branches.map((branch) => ({ branch, total: 0, pricedCount: 0, missingCount: 0 })),
  };
}

/**
 * Prices `entries` (`{ barcode, quantity, offers }`, one for each barcode) at each of `branches`
 * (nearest first) at time `now`. Lines that are unchanged since `previousBasket` are reused.
 */
export function priceBasket({ entries, branches, now }, previousBasket = null) {
  const basket =
    previousBasket?.branches === branches ? previousBasket : createEmptyBasket(branches);
  const previousLines = new Map(basket.lines.map((line) => [line.barcode, line]));
  const lines = entries.map((entry) => {
    const previousLine = previousLines.get(entry.barcode);
    return isStillValid(previousLine, entry, now)
      ? previousLine
      : priceLine(entry, branches, basket.branchIndexes, now);
  });
  return replaceLines(basket, lines);
}

/** Orders branch totals from the best: fewest missing, then lowest total, then nearest. */
export function compareBranchTotals(first, second) {
  return (
    first.missingCount - second.missingCount ||
    first.total - second.total ||
    first.branch.distanceMeters - second.branch.distanceMeters
  );
}

/** Returns the branch total of the cheapest single branch, or null when nothing is priced. */
export function findCheapestBranch({ branchTotals }) {
  return branchTotals
    .filter((branchTotal) => branchTotal.pricedCount > 0)
    .reduce(
      (best, candidate) =>
        best === null || compareBranchTotals(candidate, best) < 0 ? candidate : best,
      null,
    );
}
