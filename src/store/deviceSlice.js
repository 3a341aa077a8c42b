import { createSlice } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isOnline: true, isForeground: true, now: 0 },
  reducers: {
    setOnline(state, { payload }) {
      state.isOnline = payload;
    },
    setForeground(state, { payload }) {
      state.isForeground = payload;
    },
    setNow(state, { payload }) {
      state.now = payload;
    },
  },
});

export const { setOnline, setForeground, setNow } = deviceSlice.actions;

export const selectIsOnline = (state) => state.device.isOnline;
export const selectIsForeground = (state) => state.device.isForeground;

/** The time in epoch milliseconds, updated every minute so that expiry shows by itself. */
export const selectNow = (state) => state.device.now;
