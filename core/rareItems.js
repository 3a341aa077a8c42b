import { findCheapestBranch, replaceLines } from './basket.js';
import { subtractAgorot } from './money.js';

/** A product is rare when it is in at most this share of the branches that price anything. */
const RARE_SHARE = 0.34;
const MAX_CANDIDATE_COUNT = 6;

function listPairs(values) {
  return values.flatMap((first, index) => values.slice(index + 1).map((second) => [first, second]));
}

/** Returns the best alternative among the baskets that each lack one of `lineSets`, or null. */
function findBestAlternative(basket, winnerIndex, lineSets) {
  const alternatives = lineSets.flatMap((rareLines) => {
    const reducedBasket = replaceLines(
      basket,
      basket.lines.filter((line) => !rareLines.includes(line)),
    );
    const branchTotal = findCheapestBranch(reducedBasket);
    const saving =
      branchTotal &&
      subtractAgorot(reducedBasket.branchTotals[winnerIndex].total, branchTotal.total);
    return saving > 0
      ? [{ barcodes: rareLines.map((line) => line.barcode), branchTotal, saving }]
      : [];
  });
  // An alternative that the winner beats on price anyway was not decided by availability.
  return (
    alternatives
      .filter(({ branchTotal }) => {
        const fullTotal = basket.branchTotals[basket.branchIndexes.get(branchTotal.branch.id)];
        return fullTotal.missingCount > basket.branchTotals[winnerIndex].missingCount;
      })
      .sort((first, second) => second.saving - first.saving)[0] ?? null
  );
}

/**
 * Finds one or two rarely stocked products that decide the cheapest branch. Returns their
 * `barcodes`, the cheapest `branchTotal` without them and its `saving` on the rest, or null.
 */
export function findDecidingItems(basket) {
  const winner = findCheapestBranch(basket);
  if (winner === null) {
    return null;
  }
  const winnerIndex = basket.branchIndexes.get(winner.branch.id);
  const pricingBranchCount = basket.branchTotals.filter(
    ({ pricedCount }) => pricedCount > 0,
  ).length;
  const rareLines = basket.lines
    .filter(
      (line) =>
        line.totals[winnerIndex] !== null && line.stockCount <= pricingBranchCount * RARE_SHARE,
    )
    .sort((first, second) => first.stockCount - second.stockCount)
    .slice(0, MAX_CANDIDATE_COUNT);

  return (
    findBestAlternative(
      basket,
      winnerIndex,
      rareLines.map((line) => [line]),
    ) ?? findBestAlternative(basket, winnerIndex, listPairs(rareLines))
  );
}
