import { createSlice } from '@reduxjs/toolkit';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    /** The payload is `{ messageKey, values?, undoAction? }`. */
    showToast: (state, { payload }) => payload,
    hideToast: () => null,
  },
});

export const { showToast, hideToast } = toastSlice.actions;

export const selectToast = (state) => state.toast;
