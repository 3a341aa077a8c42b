import { createBranchDecoder } from '../../core/pack/branchPack.js';
import { readChainBase } from '../../core/pack/chainBase.js';
import { decodePack, isPackIntact } from '../../core/pack/container.js';
import { listBasePackIds, readManifest } from '../../core/pack/manifest.js';
import { listOffers } from '../../core/pack/priceTable.js';
import { decodeProductPack } from '../../core/pack/productPack.js';

function memoize(compute) {
  const results = new Map();
  return (key) => {
    if (!results.has(key)) {
      results.set(key, compute(key));
    }
    return results.get(key);
  };
}

/** Returns `readPack(packId)`, which fetches each pack once unless it is in `newPacks`. */
export function createPackReader(store, newPacks) {
  const fetchPack = memoize(async (packId) => (await store.getDocument(`packs/${packId}`))?.data);
  return async (packId) => {
    const data = newPacks.get(packId) ?? (await fetchPack(packId));
    if (!isPackIntact(packId, data)) {
      throw new Error(`The published document packs/${packId} is missing or corrupt.`);
    }
    return decodePack(data);
  };
}

/** Opens one version of the catalog from its packs, which are read on demand. */
export async function openPublishedCatalog(manifestId, readPack) {
  const manifest = await readManifest(manifestId, () => readPack);
  const chainsById = new Map(manifest.chains.map((chain) => [chain.id, chain]));
  const branchesById = new Map(manifest.branches.map((branch) => [branch.id, branch]));
  const readBase = memoize((chainId) => readChainBase(chainsById.get(chainId), readPack));
  const getDecoder = memoize(async (chainId) => createBranchDecoder(await readBase(chainId)));

  return {
    manifest,
    chainsById,
    readBase,

    /** Resolves to a Map of barcode to `{ product, packIndex }`. */
    readProducts: memoize(async () => {
      const packs = await Promise.all(manifest.productPackIds.map(readPack));
      return new Map(
        packs.flatMap((pack, packIndex) =>
          decodeProductPack(pack).map((product) => [product.barcode, { product, packIndex }]),
        ),
      );
    }),

    /** Resolves to an empty array for a branch that this version lacks. */
    async readOffers(branchId) {
      const branch = branchesById.get(branchId);
      if (!branch) {
        return [];
      }
      const { table, decodeBranch } = await getDecoder(branch.chainId);
      return listOffers(table, decodeBranch(await readPack(branch.packId)));
    },

    /** Returns a string that is equal in two versions only if the branch's offers are equal. */
    getOffersKey(branchId) {
      const branch = branchesById.get(branchId);
      return branch && [branch.packId, ...listBasePackIds(chainsById.get(branch.chainId))].join();
    },
  };
}
