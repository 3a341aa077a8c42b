import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { findCheapestBranch, priceBasket } from '../../core/basket.js';
import { findBestSplit } from '../../core/split.js';
import { selectBranchesInRange } from './branchSelectors.js';
import { selectNow } from './deviceSlice.js';
import { selectListOffers } from './listOffers.js';
import { selectActiveItems } from './listSelectors.js';

// Only a cache: priceBasket reuses the lines that have not changed.
let previousBasket = null;

/** The active list priced at every branch in range. A product joins once its offers are loaded. */
export const selectBasket = createSelector(
  [selectActiveItems, selectListOffers, selectBranchesInRange, selectNow],
  (listItems, offersByBarcode, branches, now) => {
    const entries = listItems
      .filter(({ barcode }) => barcode !== null && barcode in offersByBarcode)
      .map(({ barcode, quantity }) => ({ barcode, quantity, offers: offersByBarcode[barcode] }));
    previousBasket = priceBasket({ entries, branches, now }, previousBasket);
    return previousBasket;
  },
);

export const selectCheapestBranch = createSelector([selectBasket], findCheapestBranch);

/** Takes a basket, not the state, so that a screen can defer it. Both basket screens share it. */
export const getBestSplit = lruMemoize(findBestSplit);

/** Undefined for a custom item, and for a product whose offers are still loading. */
export const selectBasketLine = (state, barcode) =>
  selectBasket(state).lines.find((line) => line.barcode === barcode);

export const selectItemsByBarcode = createSelector(
  [selectActiveItems],
  (listItems) => new Map(listItems.map((listItem) => [listItem.barcode, listItem])),
);
