import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { searchPricedProducts } from '../services/searchPricedProducts.js';
import { selectBranchesInRange } from '../store/branchSelectors.js';
import { selectNow } from '../store/deviceSlice.js';
import { useCatalogQuery } from './useCatalogQuery.js';

/** Searches the products stocked in range. Each result has its `lowestPrice`. */
export function useProductSearch(query, limit) {
  const branches = useSelector(selectBranchesInRange);
  const now = useSelector(selectNow);
  const { data = [], isPending } = useCatalogQuery(
    useCallback(
      (catalog) => searchPricedProducts(catalog, { query, branches, limit, now }),
      [query, branches, limit, now],
    ),
  );
  return { products: data, isPending };
}
