import { groupBy } from '../../core/collections.js';
import { splitIntoBatches } from '../../core/splitIntoBatches.js';
import { computePriceRange } from './offers/priceRange.js';
import { assignBarcodes } from './products/assignBarcodes.js';

const PRODUCTS_PER_TASK = 5000;

/**
 * Merges the items of all chains into products. Returns `{ products, mappingsByChain }`, where a
 * chain's Map gives each item code its barcode and plausible price range.
 */
export async function buildProducts(plans, pool) {
  const plansByChain = groupBy(
    plans.filter((plan) => plan.priceFiles),
    (plan) => plan.chainId,
  );
  const chainItems = await pool.runTasks(
    'summarizeChain',
    [...plansByChain].map(([chainId, chainPlans]) => ({
      chainId,
      branchPriceFiles: chainPlans.map((plan) => plan.priceFiles),
    })),
  );
  const groups = assignBarcodes(chainItems.flat());
  const batches = splitIntoBatches(groups, PRODUCTS_PER_TASK);
  const products = (await pool.runTasks('createProducts', batches)).flat();

  const productsByBarcode = new Map(products.map((product) => [product.barcode, product]));
  const mappingsByChain = new Map([...plansByChain.keys()].map((chainId) => [chainId, new Map()]));
  for (const group of groups.filter(({ barcode }) => productsByBarcode.has(barcode))) {
    const { barcode, isWeighted: isProductWeighted } = productsByBarcode.get(group.barcode);
    const { minPrice, maxPrice } = computePriceRange(group);
    for (const { chainId, code, isWeighted, conflictingNames } of group.items) {
      mappingsByChain.get(chainId).set(code, {
        barcode,
        isProductWeighted,
        isWeighted,
        conflictingNames,
        minPrice,
        maxPrice,
      });
    }
  }
  return { products, mappingsByChain };
}
