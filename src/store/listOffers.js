import { createSelector, createSlice, freeze } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectSnapshot } from './catalogSlice.js';
import { selectActiveItems } from './listSelectors.js';
import { loadSnapshot, recoverCatalog } from './syncThunks.js';

/** The offers of the active list's products by barcode, all from one snapshot. */
export const listOffersSlice = createSlice({
  name: 'listOffers',
  initialState: {},
  // A frozen value stops Immer from walking its thousands of offers.
  reducers: { setListOffers: (state, { payload }) => freeze(payload) },
});

const { setListOffers } = listOffersSlice.actions;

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
  let hasRecovered = false;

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
      store.dispatch(setListOffers(Object.fromEntries(entries)));
    }
  }

  /** Shows no total rather than a partial one. Each sync repeats the query, so recovery runs once. */
  function handleFailure() {
    store.dispatch(setListOffers({}));
    store.dispatch(hasRecovered ? loadSnapshot() : recoverCatalog());
    hasRecovered = true;
  }

  function followState() {
    const state = store.getState();
    const request = { snapshot: selectSnapshot(state), barcodes: selectListedBarcodes(state) };
    if (!shallowEqual(request, latestRequest)) {
      latestRequest = request;
      loadOffers(request).catch(() => request === latestRequest && handleFailure());
    }
  }

  followState();
  const unsubscribe = store.subscribe(followState);
  return () => {
    latestRequest = null;
    unsubscribe();
  };
}
