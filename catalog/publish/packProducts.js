import { isDeepStrictEqual } from 'node:util';
import { groupBy } from '../../core/collections.js';
import { sortBarcodes } from '../../core/pack/columns.js';
import { encodeProductPack } from '../../core/pack/productPack.js';
import { splitIntoBatches } from '../../core/splitIntoBatches.js';

const PRODUCTS_PER_PACK = 2500;

// Phones hold the published packs, so new and changed products are appended in packs of their own.
// All products are repacked when either limit is passed.
const MAX_CHANGED_SHARE = 0.2;
const MAX_EXCESS_PACK_COUNT = 30;

/** Groups products that the same phones need: those of one chain, and those of several. */
function partitionProducts(stocksByBarcode) {
  const groups = groupBy(sortBarcodes([...stocksByBarcode.keys()]), (barcode) => {
    const { chainIds } = stocksByBarcode.get(barcode);
    return chainIds.length === 1 ? chainIds[0] : null;
  });
  return [...groups.values()].flatMap((barcodes) => splitIntoBatches(barcodes, PRODUCTS_PER_PACK));
}

/**
 * Packs the products of `stocksByBarcode`, a Map of barcode to `{ product, chainIds }`.
 * Resolves to `{ productPackIds, packIndexesByBarcode }`.
 */
export async function packProducts(stocksByBarcode, previous, addPack) {
  const previousPackIds = previous?.manifest.productPackIds ?? [];
  const previousProducts = (await previous?.readProducts()) ?? new Map();
  const unchangedPackIndexes = new Map();
  const changedBarcodes = [];
  for (const [barcode, { product }] of stocksByBarcode) {
    const published = previousProducts.get(barcode);
    if (isDeepStrictEqual(published?.product, product)) {
      unchangedPackIndexes.set(barcode, published.packIndex);
    } else {
      changedBarcodes.push(barcode);
    }
  }

  function appendPacks(keptPackIds, packIndexesByBarcode, chunks) {
    const newPackIds = chunks.map((barcodes, index) => {
      barcodes.forEach((barcode) => packIndexesByBarcode.set(barcode, keptPackIds.length + index));
      return addPack(
        encodeProductPack(barcodes.map((barcode) => stocksByBarcode.get(barcode).product)),
      );
    });
    return { productPackIds: [...keptPackIds, ...newPackIds], packIndexesByBarcode };
  }

  const partition = partitionProducts(stocksByBarcode);
  const changedChunks = splitIntoBatches(sortBarcodes(changedBarcodes), PRODUCTS_PER_PACK);
  const obsoleteCount = previousProducts.size - unchangedPackIndexes.size;
  const shouldRepack =
    Math.max(changedBarcodes.length, obsoleteCount) > stocksByBarcode.size * MAX_CHANGED_SHARE ||
    previousPackIds.length + changedChunks.length > partition.length + MAX_EXCESS_PACK_COUNT;
  return shouldRepack
    ? appendPacks([], new Map(), partition)
    : appendPacks(previousPackIds, unchangedPackIndexes, changedChunks);
}
