import { createSelector, createSlice, freeze } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectSnapshot } from './catalogSlice.js';
import { selectActiveItems } from './listSelectors.js';
import { recoverCatalog } from './syncThunks.js';

/** The offers of the active list's products by barcode, all from one snapshot. */
export const listOffersSlice = createSlice({
  name: 'listOffers',
  initialState: {},
  // A frozen value stops Immer from walking its thousands of offers.
  reducers: { setListOffers: (state, { payload }) => freeze(payload) },
});

export const selectListOffers = (state) => state.listOffers;

const selectListedBarcodes = createSelector(
  [selectActiveItems],
  (listItems) => listItems.flatMap((listItem) => listItem.barcode ?? []),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** Keeps the slice in step with the active list and the snapshot. Returns a function to stop it. */
export function startListOffers(store, catalog) {
  let latestRequest = {};
  let loadedSnapshot = null;

  async function loadOffers(request) {
    const { snapshot, barcodes } = request;
    const keptOffers = snapshot === loadedSnapshot ? selectListOffers(store.getState()) : {};
    const newOffers = await catalog.getOffers(
      barcodes.filter((barcode) => !(barcode in keptOffers)),
    );
    if (request === latestRequest) {
      const entries = barcodes.map((barcode) => [
        barcode,
        keptOffers[barcode] ?? newOffers.get(barcode) ?? [],
      ]);
      loadedSnapshot = snapshot;
      store.dispatch(listOffersSlice.actions.setListOffers(Object.fromEntries(entries)));
    }
  }

  function followState() {
    const state = store.getState();
    const request = { snapshot: selectSnapshot(state), barcodes: selectListedBarcodes(state) };
    if (!shallowEqual(request, latestRequest)) {
      latestRequest = request;
      loadOffers(request).catch(
        () => request === latestRequest && store.dispatch(recoverCatalog()),
      );
    }
  }

  followState();
  const unsubscribe = store.subscribe(followState);
  return () => {
    latestRequest = null;
    unsubscribe();
  };
}
