import { createSelector, createSlice } from '@reduxjs/toolkit';
import { CATEGORIES } from '../../core/categories.js';
import { DEFAULT_LANGUAGE } from '../i18n/resources.js';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { preferences: {}, chainFilters: {} },
  reducers: {
    setPreference(state, { payload: { name, value } }) {
      state.preferences[name] = { name, value };
    },
    setChainsEnabled(state, { payload: { chainIds, enabled } }) {
      chainIds.forEach((chainId) => (state.chainFilters[chainId] = { chainId, enabled }));
    },
  },
});

const { setPreference } = settingsSlice.actions;
export const { setChainsEnabled } = settingsSlice.actions;
export const setLanguage = (value) => setPreference({ name: 'language', value });
export const setGrouped = (value) => setPreference({ name: 'isGrouped', value });
export const setCategoryOrder = (value) => setPreference({ name: 'categoryOrder', value });

const getPreference = (state, name) => state.settings.preferences[name]?.value;
export const selectLanguage = (state) => getPreference(state, 'language') ?? DEFAULT_LANGUAGE;
export const selectIsGrouped = (state) => getPreference(state, 'isGrouped') ?? true;
export const selectCategoryOrder = (state) => getPreference(state, 'categoryOrder') ?? CATEGORIES;

/** A chain without a filter record is enabled, so a newly published chain starts enabled. */
export const selectDisabledChainIds = createSelector(
  [(state) => state.settings.chainFilters],
  (chainFilters) =>
    Object.values(chainFilters)
      .filter((filter) => !filter.enabled)
      .map((filter) => filter.chainId),
);
