import { createBranchDecoder } from '../../../core/pack/branchPack.js';
import { readChainBase } from '../../../core/pack/chainBase.js';
import { listBasePackIds, readManifest } from '../../../core/pack/manifest.js';
import { decodeProductPack } from '../../../core/pack/productPack.js';
import { selectBranches } from './selectBranches.js';

/** Returns the reader (see runSync.js) of the packs that `manifestId` lists for `area`. */
export async function openPackReader({ manifestId, area, packLoader, onDownloadProgress }) {
  const manifest = await readManifest(manifestId, packLoader.openPacks);
  const { chains, groups } = selectBranches(manifest.chains, manifest.branches, area);
  const productPackIndexes = new Set(
    groups.flatMap((group) => group.branches.flatMap((branch) => branch.productPackIndexes)),
  );
  const productPackIds = manifest.productPackIds.filter((_, index) =>
    productPackIndexes.has(index),
  );
  const pricePackIds = groups.flatMap(({ chain, branches }) => [
    ...listBasePackIds(chain),
    ...branches.map((branch) => branch.packId),
  ]);
  const readPack = packLoader.openPacks([...pricePackIds, ...productPackIds], onDownloadProgress);

  return {
    chains,
    groups,

    async readPriceTable({ chain, branches }, onBranchRead) {
      const { table, decodeBranch } = createBranchDecoder(await readChainBase(chain, readPack));
      for (const branch of branches) {
        table.branches.push(decodeBranch(await readPack(branch.packId)));
        onBranchRead();
      }
      return table;
    },

    async readProducts(onProducts) {
      for (const packId of productPackIds) {
        onProducts(decodeProductPack(await readPack(packId)));
      }
    },
  };
}
