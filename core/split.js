import { findCheapestBranch } from './basket.js';
import { subtractAgorot, sumAgorot } from './money.js';

/** A second trip is suggested only when it saves this many agorot or covers more items. */
const MIN_SAVING = 500;

/**
 * Returns, for each branch, what each line costs there above its lowest total anywhere. A missing
 * line costs more than all lines together, so that comparing sums compares coverage first.
 * These integers only rank the pairs; the amounts that are shown are summed afterwards.
 */
function computeExcessCosts({ lines, branches }) {
  const stockedLines = lines.filter((line) => line.stockCount > 0);
  const ranges = stockedLines.map((line) => {
    const totals = line.totals.filter((total) => total !== null);
    return { lowest: Math.min(...totals), highest: Math.max(...totals) };
  });
  const missingCost = sumAgorot(ranges.map(({ highest }) => highest)) + 1;
  return branches.map((branch, branchIndex) =>
    stockedLines.map(
      ({ totals }, lineIndex) => (totals[branchIndex] ?? missingCost) - ranges[lineIndex].lowest,
    ),
  );
}

/** Sums the lower cost of each line, and stops early once the sum exceeds `limit`. */
function sumLowerCosts(firstCosts, secondCosts, limit) {
  let sum = 0;
  for (let index = 0; index < firstCosts.length && sum <= limit; index += 1) {
    sum += firstCosts[index] < secondCosts[index] ? firstCosts[index] : secondCosts[index];
  }
  return sum;
}

/** Returns each chain's branch `indexes`, and `lowestCosts`, which none of its branches beats. */
function groupByChain(branches, costs) {
  const groupsByChainId = new Map();
  branches.forEach(({ chainId }, index) => {
    const group = groupsByChainId.get(chainId) ?? { indexes: [], lowestCosts: costs[index] };
    group.indexes.push(index);
    group.lowestCosts = group.lowestCosts.map((cost, lineIndex) =>
      Math.min(cost, costs[index][lineIndex]),
    );
    groupsByChainId.set(chainId, group);
  });
  return [...groupsByChainId.values()];
}

/** Returns every pair of groups, and each group with itself, from the lowest `bound` on its cost. */
function listGroupPairs(groups) {
  return groups
    .flatMap((firstGroup, index) =>
      groups.slice(index).map((secondGroup) => ({
        firstGroup,
        secondGroup,
        bound: sumLowerCosts(firstGroup.lowestCosts, secondGroup.lowestCosts, Infinity),
      })),
    )
    .sort((first, second) => first.bound - second.bound);
}

/**
 * Returns the indexes of the best pair, nearer first. Of equally good pairs, the one with the least
 * combined distance wins. A whole chain is skipped when even its lowest costs lose.
 */
function findBestPair(basket) {
  const { branches } = basket;
  const costs = computeExcessCosts(basket);
  let best = { indexes: null, cost: Infinity, distance: Infinity };

  function tryPair(first, second) {
    const cost = sumLowerCosts(costs[first], costs[second], best.cost);
    const distance = branches[first].distanceMeters + branches[second].distanceMeters;
    if (
      first !== second &&
      (cost < best.cost || (cost === best.cost && distance < best.distance))
    ) {
      best = { indexes: [Math.min(first, second), Math.max(first, second)], cost, distance };
    }
  }

  const findContenders = (group, otherGroup) =>
    group.indexes.filter(
      (index) => sumLowerCosts(costs[index], otherGroup.lowestCosts, best.cost) <= best.cost,
    );

  for (const { firstGroup, secondGroup, bound } of listGroupPairs(groupByChain(branches, costs))) {
    if (bound > best.cost) {
      break;
    }
    const secondIndexes = findContenders(secondGroup, firstGroup);
    for (const first of findContenders(firstGroup, secondGroup)) {
      secondIndexes.forEach((second) => tryPair(first, second));
    }
  }
  return best.indexes;
}

/** Gives each line to the cheaper of the two branches, and a tie to the nearer. */
function assignLines({ lines, branches }, [firstIndex, secondIndex]) {
  const getBranchIndex = ({ totals }) =>
    (totals[secondIndex] ?? Infinity) < (totals[firstIndex] ?? Infinity) ? secondIndex : firstIndex;
  return [firstIndex, secondIndex].map((branchIndex) => {
    const purchases = lines
      .filter((line) => getBranchIndex(line) === branchIndex && line.totals[branchIndex] !== null)
      .map(({ barcode, quantity, totals }) => ({ barcode, quantity, total: totals[branchIndex] }));
    return {
      branch: branches[branchIndex],
      purchases,
      total: sumAgorot(purchases.map(({ total }) => total)),
    };
  });
}

/**
 * Returns the best way to buy `basket` at two branches (fewest missing, then lowest total), or
 * null when it is not worth a second trip. `stops` start with the larger purchase. `saving` and
 * `extraItemCount` are against the cheapest single branch.
 */
export function findBestSplit(basket) {
  const single = findCheapestBranch(basket);
  if (single === null || basket.branches.length < 2) {
    return null;
  }
  const stops = assignLines(basket, findBestPair(basket)).sort(
    (first, second) => second.total - first.total,
  );
  const total = sumAgorot(stops.map((stop) => stop.total));
  const pricedCount = stops[0].purchases.length + stops[1].purchases.length;
  const saving = subtractAgorot(single.total, total);
  const extraItemCount = pricedCount - single.pricedCount;
  return extraItemCount > 0 || saving >= MIN_SAVING
    ? { stops, total, saving, extraItemCount, missingCount: basket.lines.length - pricedCount }
    : null;
}
