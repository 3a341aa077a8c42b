import { toBranch, toChain } from '../../core/pack/documents.js';
import { createPriceTableBuilder } from '../../core/pack/priceTable.js';
import { DAY_MS } from '../../core/time.js';

const MAX_KEPT_AGE_MS = 14 * DAY_MS;

/** A chain with less than this share of its published prices has shrunk abruptly. */
const MIN_PRICE_SHARE = 0.5;

export function countPrices(branches) {
  return branches.reduce((count, branch) => count + branch.priceCount, 0);
}

async function readChain(chain, allBranches, readOffers) {
  const { table, addBranch } = createPriceTableBuilder();
  const branches = [];
  for (const branch of allBranches.toSorted((a, b) => a.id.localeCompare(b.id, 'en'))) {
    const offers = await readOffers(branch.id);
    if (offers.length > 0) {
      addBranch(offers);
      branches.push({ ...toBranch(branch), priceCount: offers.length });
    }
  }
  return { chain: chain && toChain(chain), branches, table };
}

/** Returns the `builtBranches` that are unpublished or have newer prices. */
function filterNewerBranches(builtBranches, publishedBranches) {
  const publishedTimes = new Map(
    publishedBranches.map((branch) => [branch.id, Date.parse(branch.priceUpdatedAt)]),
  );
  return builtBranches.filter(
    (branch) => Date.parse(branch.priceUpdatedAt) > (publishedTimes.get(branch.id) ?? 0),
  );
}

/**
 * Chooses between a chain's built and published prices. Resolves to
 * `{ status, chain, branches, table }`. `status` is `built`; `partial` when a failed download still
 * updated some branches; or the reason that all published prices stay: `skipped`, `failed` or
 * `shrank`.
 */
export async function selectChain(chainId, { builtCatalog, previous, onlyChainId, canShrink }) {
  const filterBranches = (branches) => branches.filter((branch) => branch.chainId === chainId);
  const publishedBranches = filterBranches(previous?.manifest.branches ?? []);
  const keepPublished = async (status, branches) => ({
    status,
    ...(await readChain(previous?.chainsById.get(chainId), branches, previous?.readOffers)),
  });

  if (onlyChainId !== undefined && chainId !== onlyChainId) {
    return keepPublished('skipped', publishedBranches);
  }
  const recentBranches = publishedBranches.filter(
    (branch) =>
      Date.parse(builtCatalog.asOf) - Date.parse(branch.priceUpdatedAt) <= MAX_KEPT_AGE_MS,
  );
  const builtBranches = filterBranches(builtCatalog.branches);
  const isPartial = builtCatalog.failedChainIds.includes(chainId) && recentBranches.length > 0;
  const updatedBranches = isPartial
    ? filterNewerBranches(builtBranches, publishedBranches)
    : builtBranches;
  const updatedIds = new Set(updatedBranches.map(({ id }) => id));
  if (isPartial && updatedIds.size === 0) {
    return keepPublished('failed', recentBranches);
  }
  const keptBranches = isPartial ? recentBranches.filter(({ id }) => !updatedIds.has(id)) : [];
  const next = await readChain(
    builtCatalog.chains.find((chain) => chain.id === chainId),
    [...updatedBranches, ...keptBranches],
    (branchId) => (updatedIds.has(branchId) ? builtCatalog : previous).readOffers(branchId),
  );
  if (!canShrink && countPrices(next.branches) < countPrices(recentBranches) * MIN_PRICE_SHARE) {
    return keepPublished('shrank', recentBranches);
  }
  return { status: isPartial ? 'partial' : 'built', ...next };
}
