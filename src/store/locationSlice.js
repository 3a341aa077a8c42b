import { createSlice } from '@reduxjs/toolkit';

const SETTING_ID = 'current';

export const locationSlice = createSlice({
  name: 'location',
  initialState: {
    locationSettings: {},
    /** Why the latest device position was not adopted: `leftArea`, `outsideIsrael` or null. */
    positionIssue: null,
    /** `{ branchId, markedAt }` of the branch where the shopper said they are. */
    currentBranch: null,
    isFirstDownloadShown: false,
    initialTab: 'Scan',
  },
  reducers: {
    /** The payload is `{ mode, addressText, addressTextEn, lat, lng, radiusKm }`. */
    setLocation(state, { payload }) {
      state.isFirstDownloadShown ||= state.locationSettings[SETTING_ID] === undefined;
      state.locationSettings[SETTING_ID] = { ...payload, id: SETTING_ID };
      state.positionIssue = null;
    },
    setPositionIssue(state, { payload }) {
      state.positionIssue = payload;
    },
    setCurrentBranch(state, { payload }) {
      state.currentBranch = payload;
    },
    leaveFirstDownload(state, { payload: initialTab }) {
      state.isFirstDownloadShown = false;
      state.initialTab = initialTab;
    },
  },
});

export const { setLocation, setPositionIssue, setCurrentBranch, leaveFirstDownload } =
  locationSlice.actions;

export const selectLocation = (state) => state.location.locationSettings[SETTING_ID] ?? null;
export const selectPositionIssue = (state) => state.location.positionIssue;
export const selectIsFirstDownloadShown = (state) => state.location.isFirstDownloadShown;
export const selectInitialTab = (state) => state.location.initialTab;
