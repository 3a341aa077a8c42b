import { priceOffers } from '../../core/promotion.js';
import { getStapleQuery } from './stapleQueries.js';

/** Returns those of `products` that `branchIds` stock, each with its `lowestPrice` there. */
export async function addLowestPrices(catalog, products, { branchIds, now }) {
  const offersByBarcode = await catalog.getOffers(products.map((product) => product.barcode));
  const branchIdSet = new Set(branchIds);
  return products.flatMap((product) => {
    const offers = (offersByBarcode.get(product.barcode) ?? []).filter((offer) =>
      branchIdSet.has(offer.branchId),
    );
    const prices = priceOffers(offers, 1, now).map(({ total }) => total);
    return prices.length === 0 ? [] : [{ ...product, lowestPrice: Math.min(...prices) }];
  });
}

/**
 * Returns the products matching `query` in `branches`, each with its `lowestPrice` there. A staple
 * that no product name matches, such as "נייר סופג", is searched by the name that chains use.
 */
export async function searchPricedProducts(catalog, { query, branches, limit, now }) {
  const branchIds = branches.map((branch) => branch.id);
  let products = await catalog.searchProducts({ query, branchIds, limit });
  const stapleQuery = getStapleQuery(query);
  if (products.length === 0 && stapleQuery !== undefined) {
    products = await catalog.searchProducts({ query: stapleQuery, branchIds, limit });
  }
  return addLowestPrices(catalog, products, { branchIds, now });
}
