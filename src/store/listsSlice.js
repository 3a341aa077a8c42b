import { createSlice, original } from '@reduxjs/toolkit';
import { clampQuantity } from '../../core/limits.js';
import { getItemKey } from '../../core/listItem.js';

function activate(state, listId) {
  Object.values(state.shoppingLists).forEach((list) => (list.isActive = list.id === listId));
}

/** Reads the state before the action, which avoids creating a draft for every item. */
function getListItems(state, listId) {
  return Object.values(original(state.listItems)).filter((listItem) => listItem.listId === listId);
}

function indexItemIds(state, listId) {
  return new Map(
    getListItems(state, listId).map((listItem) => [getItemKey(listItem), listItem.id]),
  );
}

/** Stores `listItem`, or raises the quantity of the item in `idsByKey` that it duplicates. */
function mergeItem(state, idsByKey, listItem) {
  const itemKey = getItemKey(listItem);
  const listedItem = state.listItems[idsByKey.get(itemKey)];
  if (listedItem === undefined) {
    state.listItems[listItem.id] = listItem;
    idsByKey.set(itemKey, listItem.id);
  } else {
    listedItem.quantity = clampQuantity(listedItem.quantity + listItem.quantity);
    listedItem.checked &&= listItem.checked;
  }
}

/** An item that was deleted meanwhile is ignored. */
function updateItem(state, id, changes) {
  if (id in state.listItems) {
    Object.assign(state.listItems[id], changes);
  }
}

export const listsSlice = createSlice({
  name: 'lists',
  initialState: { shoppingLists: {}, listItems: {}, sortId: null, lastAddition: null },
  reducers: {
    /** Adds a new or restored list with its items, and makes it the active one. */
    insertList(state, { payload: { list, listItems } }) {
      state.shoppingLists[list.id] = { ...list };
      listItems.forEach((listItem) => (state.listItems[listItem.id] = listItem));
      activate(state, list.id);
    },
    activateList(state, { payload: listId }) {
      activate(state, listId);
    },
    setListName(state, { payload: { listId, name } }) {
      state.shoppingLists[listId].name = name;
    },
    setListUpdatedAt(state, { payload: { listId, updatedAt } }) {
      if (listId in state.shoppingLists) {
        state.shoppingLists[listId].updatedAt = updatedAt;
      }
    },
    removeList(state, { payload: listId }) {
      getListItems(state, listId).forEach(({ id }) => delete state.listItems[id]);
      delete state.shoppingLists[listId];
      const remainingLists = Object.values(state.shoppingLists);
      if (!remainingLists.some((list) => list.isActive)) {
        activate(state, remainingLists[0]?.id);
      }
    },
    addListItems(state, { payload: { listId, listItems } }) {
      const idsByKey = indexItemIds(state, listId);
      listItems.forEach((listItem) => mergeItem(state, idsByKey, listItem));
      state.lastAddition =
        listItems.length === 1 ? { id: idsByKey.get(getItemKey(listItems[0])) } : null;
    },
    restoreListItems(state, action) {
      if (action.payload.listId in state.shoppingLists) {
        listsSlice.caseReducers.addListItems(state, action);
      }
    },
    /** Replaces items by `listItems` with the same ids, merging those that become duplicates. */
    replaceListItems(state, { payload: { listId, listItems } }) {
      const idsByKey = indexItemIds(state, listId);
      listItems.forEach(({ id }) => delete state.listItems[id]);
      listItems.forEach((listItem) => mergeItem(state, idsByKey, listItem));
    },
    removeListItems(state, { payload: ids }) {
      ids.forEach((id) => delete state.listItems[id]);
    },
    setItemQuantity(state, { payload: { id, quantity } }) {
      updateItem(state, id, { quantity: clampQuantity(quantity) });
    },
    setItemChecked(state, { payload: { id, checked } }) {
      updateItem(state, id, { checked });
    },
    /** The payload's `itemKey` is for the history slice, which remembers the choice. */
    setManualCategory(state, { payload: { id, category } }) {
      updateItem(state, id, { category, categorySource: 'manual' });
    },
    /** The payload identifies the pending AI sort, and is null when there is none. */
    setSortId(state, { payload }) {
      state.sortId = payload;
    },
    setSortedCategories(state, { payload: assignments }) {
      for (const { id, category } of assignments) {
        updateItem(state, id, { category, categorySource: 'ai' });
      }
    },
  },
});

export const {
  insertList,
  activateList,
  setListName,
  setListUpdatedAt,
  removeList,
  addListItems,
  restoreListItems,
  replaceListItems,
  removeListItems,
  setItemQuantity,
  setItemChecked,
  setManualCategory,
  setSortId,
  setSortedCategories,
} = listsSlice.actions;
