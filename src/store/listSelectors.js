import { createSelector } from '@reduxjs/toolkit';
import { getItemKey, resolveCategory } from '../../core/listItem.js';
import { selectCategoryOverrides, selectProductMatches } from './historySlice.js';
import { selectCategoryOrder, selectIsGrouped } from './settingsSlice.js';

export const selectListItemsById = (state) => state.lists.listItems;
export const selectListItem = (state, id) => state.lists.listItems[id];
export const selectSortId = (state) => state.lists.sortId;
export const selectIsSorting = (state) => selectSortId(state) !== null;

/** `{ id }` of the item that was just added, a new object each time. Null after a paste. */
export const selectLastAddition = (state) => state.lists.lastAddition;

export const selectLists = createSelector([(state) => state.lists.shoppingLists], (listsById) =>
  Object.values(listsById).sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  ),
);

/** Null until the first item is added or list is created, and after the last list is deleted. */
export const selectActiveList = (state) => selectLists(state).find((list) => list.isActive) ?? null;

export const selectActiveListId = (state) => selectActiveList(state)?.id;

export const selectActiveItems = createSelector(
  [selectListItemsById, selectActiveListId],
  (itemsById, listId) =>
    Object.values(itemsById)
      .filter((listItem) => listItem.listId === listId)
      .sort((first, second) => first.position - second.position),
);

export const selectItemCount = (state) => selectActiveItems(state).length;

export const selectCheckedCount = (state) =>
  selectActiveItems(state).filter((listItem) => listItem.checked).length;

export const selectCustomCount = (state) =>
  selectActiveItems(state).filter((listItem) => listItem.barcode === null).length;

/** The number of custom items that the shopper has not chosen to leave without a product. */
export const selectUnreviewedCount = createSelector(
  [selectActiveItems, selectProductMatches],
  (listItems, productMatches) =>
    listItems.filter(
      (listItem) =>
        listItem.barcode === null && productMatches[getItemKey(listItem)]?.barcode !== null,
    ).length,
);

export const selectListedQuantity = (state, barcode) =>
  selectActiveItems(state).find((listItem) => listItem.barcode === barcode)?.quantity ?? 0;

// Items are immutable, so each is classified once and not on every edit of the list.
const categoryCache = new WeakMap();

/** Returns the category that `listItem` is shown under. */
function getDisplayedCategory(listItem, categoryOverrides) {
  if (categoryCache.get(listItem)?.categoryOverrides !== categoryOverrides) {
    const categoryOverride = categoryOverrides[getItemKey(listItem)]?.category;
    const category = resolveCategory(listItem, categoryOverride);
    categoryCache.set(listItem, { categoryOverrides, category });
  }
  return categoryCache.get(listItem).category;
}

export const selectItemCategory = (state, listItem) =>
  getDisplayedCategory(listItem, selectCategoryOverrides(state));

/** The active list as `[{ category, listItems }]`. The flat view is one section with no category. */
export const selectListSections = createSelector(
  [selectActiveItems, selectCategoryOverrides, selectCategoryOrder, selectIsGrouped],
  (listItems, categoryOverrides, categoryOrder, isGrouped) => {
    if (!isGrouped) {
      return [{ category: null, listItems }];
    }
    const itemsByCategory = new Map(categoryOrder.map((category) => [category, []]));
    for (const listItem of listItems) {
      itemsByCategory.get(getDisplayedCategory(listItem, categoryOverrides)).push(listItem);
    }
    return [...itemsByCategory]
      .map(([category, sectionItems]) => ({ category, listItems: sectionItems }))
      .filter((section) => section.listItems.length > 0);
  },
);
