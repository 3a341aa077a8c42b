import { useCallback } from 'react';
import { useCatalogQuery } from '../../hooks/useCatalogQuery.js';

/** Returns `{ barcode, product, offers }`, with no `product` when unknown. Undefined at first. */
export function useProductOffers(barcode) {
  const runQuery = useCallback(
    async (catalog) => {
      const [products, offers] = await Promise.all([
        catalog.getProducts([barcode]),
        catalog.getOffers([barcode]),
      ]);
      return { barcode, product: products.get(barcode), offers: offers.get(barcode) ?? [] };
    },
    [barcode],
  );
  return useCatalogQuery(runQuery).data;
}
