import { splitIntoBatches } from '../splitIntoBatches.js';

/**
 * @typedef {object} Manifest Every pack of one version of the catalog.
 * @property {object[]} chains Chain records with `itemPackIds` and `promotionPackIds`.
 * @property {object[]} branches Branch records with `packId`, `priceCount`, and
 *   `productPackIndexes`: the indexes in `productPackIds` of the packs with the branch's products.
 * @property {string[]} productPackIds A product in a later pack replaces one in an earlier pack.
 * @property {string[]} directoryPackIds The packs that hold `branches`.
 */

const BRANCHES_PER_PACK = 250;

/** Encodes a manifest with `addPack(content) -> packId`, and returns the id of its root pack. */
export function writeManifest({ chains, branches, productPackIds }, addPack) {
  const directoryPackIds = splitIntoBatches(branches, BRANCHES_PER_PACK).map((chunk) =>
    addPack({ json: chunk }),
  );
  return addPack({ json: { chains, productPackIds, directoryPackIds } });
}

/** Reads a Manifest. `openPacks(packIds)` starts loading packs and returns `readPack(packId)`. */
export async function readManifest(manifestId, openPacks) {
  const readRoot = openPacks([manifestId]);
  const { json: root } = await readRoot(manifestId);
  const readPack = openPacks(root.directoryPackIds);
  const branches = [];
  for (const packId of root.directoryPackIds) {
    branches.push(...(await readPack(packId)).json);
  }
  return { ...root, branches };
}

export function listBasePackIds(chain) {
  return [...chain.itemPackIds, ...chain.promotionPackIds];
}

/** Returns the id of every pack that `manifest` refers to. */
export function listPackIds(manifest) {
  return [
    ...manifest.directoryPackIds,
    ...manifest.productPackIds,
    ...manifest.chains.flatMap(listBasePackIds),
    ...manifest.branches.map((branch) => branch.packId),
  ];
}
