import { containsPoint } from '../../../core/grid.js';
import { groupBy } from '../../../core/collections.js';

function sortById(records) {
  return [...records].sort((first, second) => (first.id < second.id ? -1 : 1));
}

/**
 * Returns all `chains` in id order, and `groups`: a `{ chain, branches }` for each chain with a
 * branch in `area`. Both readers use this order, so they produce the same rows.
 */
export function selectBranches(chains, branches, area) {
  const branchesByChainId = groupBy(
    sortById(branches.filter((branch) => containsPoint(area, branch))),
    (branch) => branch.chainId,
  );
  const sortedChains = sortById(chains);
  return {
    chains: sortedChains,
    groups: sortedChains
      .filter((chain) => branchesByChainId.has(chain.id))
      .map((chain) => ({ chain, branches: branchesByChainId.get(chain.id) })),
  };
}
