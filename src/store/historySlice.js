import { createSelector, createSlice, isAnyOf } from '@reduxjs/toolkit';
import { getItemKey, getListItemName } from '../../core/listItem.js';
import { addListItems, replaceListItems, setManualCategory } from './listsSlice.js';

const MAX_RECENT_SCAN_COUNT = 30;
const MAX_HISTORY_COUNT = 1000;

function sortNewestFirst(recordsByKey, timeColumn) {
  return Object.entries(recordsByKey).sort(
    ([, first], [, second]) => Date.parse(second[timeColumn]) - Date.parse(first[timeColumn]),
  );
}

function removeOldest(recordsByKey, timeColumn, maxCount) {
  if (Object.keys(recordsByKey).length > maxCount) {
    sortNewestFirst(recordsByKey, timeColumn)
      .slice(maxCount)
      .forEach(([key]) => delete recordsByKey[key]);
  }
}

/** Per-item records that are independent of any list. */
export const historySlice = createSlice({
  name: 'history',
  initialState: { itemHistory: {}, categoryOverrides: {}, productMatches: {}, recentScans: {} },
  reducers: {
    recordScan(state, { payload: scan }) {
      state.recentScans[scan.barcode] = scan;
      removeOldest(state.recentScans, 'scannedAt', MAX_RECENT_SCAN_COUNT);
    },
    clearRecentScans(state) {
      state.recentScans = {};
    },
    /** The payload is `[{ itemKey, barcode }]`. A null barcode records that matching was skipped. */
    saveProductMatches(state, { payload: matches }) {
      matches.forEach((match) => (state.productMatches[match.itemKey] = match));
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(setManualCategory, (state, { payload: { itemKey, category } }) => {
        state.categoryOverrides[itemKey] = { itemKey, category };
      })
      .addMatcher(isAnyOf(addListItems, replaceListItems), (state, { payload: { listItems } }) => {
        for (const listItem of listItems) {
          const itemKey = getItemKey(listItem);
          state.itemHistory[itemKey] = {
            itemKey,
            barcode: listItem.barcode,
            name: getListItemName(listItem),
            useCount: (state.itemHistory[itemKey]?.useCount ?? 0) + 1,
            lastUsedAt: listItem.addedAt,
          };
        }
        removeOldest(state.itemHistory, 'lastUsedAt', MAX_HISTORY_COUNT);
      }),
});

export const { recordScan, clearRecentScans, saveProductMatches } = historySlice.actions;

export const selectCategoryOverrides = (state) => state.history.categoryOverrides;
export const selectProductMatches = (state) => state.history.productMatches;

export const selectRecentScans = createSelector([(state) => state.history.recentScans], (scans) =>
  sortNewestFirst(scans, 'scannedAt').map(([, scan]) => scan),
);

/** Items that were on a list before, the most often added first. */
export const selectItemHistory = createSelector([(state) => state.history.itemHistory], (history) =>
  sortNewestFirst(history, 'lastUsedAt')
    .map(([, entry]) => entry)
    .sort((first, second) => second.useCount - first.useCount),
);
