import { createBranchDecoder } from '../../core/pack/branchPack.js';
import { readChainBase } from '../../core/pack/chainBase.js';
import { memoize } from '../../core/collections.js';
import { decodePack, isPackIntact } from '../../core/pack/container.js';
import { listBasePackIds, readManifest } from '../../core/pack/manifest.js';
import { parsePromotions } from '../../core/pack/priceTable.js';
import { decodeProductPack } from '../../core/pack/productPack.js';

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
  // Branches are read chain by chain, so only the latest chain stays in memory.
  let openChain = null;

  async function openBase(chainId) {
    if (openChain?.chainId !== chainId) {
      const base = await readChainBase(chainsById.get(chainId), readPack);
      const getPromotions = memoize(parsePromotions);
      openChain = { chainId, base, getPromotions, ...createBranchDecoder(base) };
    }
    return openChain;
  }

  return {
    manifest,
    chainsById,
    readBase: async (chainId) => (await openBase(chainId)).base,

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
      const { table, decodeBranch, getPromotions } = await openBase(branch.chainId);
      const { itemIndexes, prices, promotionIndexes } = decodeBranch(await readPack(branch.packId));
      return Array.from(itemIndexes, (itemIndex, index) => ({
        barcode: table.barcodes[itemIndex],
        price: prices[index],
        promotions: getPromotions(table.promotionSets[promotionIndexes[index]]),
      }));
    },

    /** Returns a string that is equal in two versions only if the branch's offers are equal. */
    getOffersKey(branchId) {
      const branch = branchesById.get(branchId);
      return branch && [branch.packId, ...listBasePackIds(chainsById.get(branch.chainId))].join();
    },
  };
}
