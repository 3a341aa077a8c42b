import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { proposeProducts } from '../services/proposeProducts.js';
import { selectBranchesInRange } from '../store/branchSelectors.js';
import { selectNow } from '../store/deviceSlice.js';
import { selectProductMatches } from '../store/historySlice.js';
import { selectActiveItems } from '../store/listSelectors.js';
import { useCatalogQuery } from './useCatalogQuery.js';

/**
 * Proposes products for the active list's custom items, or only for `listItemId`. Undefined at
 * first. The list is read once, so that applying the proposals does not change them on screen.
 */
export function useProductProposals(listItemId) {
  const store = useStore();
  const runQuery = useCallback(
    (catalog) => {
      const state = store.getState();
      return proposeProducts(catalog, {
        listItems: selectActiveItems(state).filter(
          ({ id, barcode }) => barcode === null && (listItemId === undefined || id === listItemId),
        ),
        productMatches: selectProductMatches(state),
        branches: selectBranchesInRange(state),
        now: selectNow(state),
      });
    },
    [listItemId, store],
  );
  return useCatalogQuery(runQuery).data;
}
