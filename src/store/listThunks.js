import { clampQuantity } from '../../core/limits.js';
import { getItemKey, getListItemName, getMatchedQuantity } from '../../core/listItem.js';
import { cleanText } from '../../core/text.js';
import { createId } from './createId.js';
import { saveProductMatches, selectCategoryOverrides } from './historySlice.js';
import {
  selectActiveItems,
  selectActiveList,
  selectActiveListId,
  selectListItem,
} from './listSelectors.js';
import {
  addListItems,
  insertList,
  removeList,
  removeListItems,
  replaceListItems,
  restoreListItems,
  setItemChecked,
  setItemQuantity,
  setListName,
  setListUpdatedAt,
  setManualCategory,
} from './listsSlice.js';
import { showToast } from './toastSlice.js';

const getTimestamp = (clock) => new Date(clock.getNow()).toISOString();

/** Dispatches `action`, which edits the active list, and updates that list's `updatedAt`. */
function editActiveList(action) {
  return (dispatch, getState, { clock }) => {
    dispatch(action);
    const listId = selectActiveListId(getState());
    dispatch(setListUpdatedAt({ listId, updatedAt: getTimestamp(clock) }));
  };
}

/** The product's name and category are copied, so that the item outlives its catalog entry. */
function getProductFields(product) {
  return {
    barcode: product.barcode,
    customName: null,
    productName: product.name,
    defaultCategory: product.defaultCategory ?? null,
    isWeighted: Boolean(product.isWeighted),
  };
}

function getCustomFields(name) {
  return {
    barcode: null,
    customName: cleanText(name),
    productName: null,
    defaultCategory: null,
    isWeighted: false,
  };
}

export function createList(name) {
  return (dispatch, getState, { clock }) => {
    const createdAt = getTimestamp(clock);
    const list = {
      id: createId(),
      name: cleanText(name),
      createdAt,
      updatedAt: createdAt,
      isActive: true,
    };
    dispatch(insertList({ list, listItems: [] }));
  };
}

/** Returns the active list's id, creating the default list when there is none. */
function ensureActiveList() {
  return (dispatch, getState, { i18n }) => {
    if (selectActiveList(getState()) === null) {
      dispatch(createList(i18n.t('list.defaultName')));
    }
    return selectActiveListId(getState());
  };
}

export function renameActiveList(name) {
  return (dispatch) => {
    const listId = dispatch(ensureActiveList());
    dispatch(editActiveList(setListName({ listId, name: cleanText(name) })));
  };
}

export function deleteActiveList() {
  return (dispatch, getState) => {
    const list = selectActiveList(getState());
    const undoAction = insertList({ list, listItems: selectActiveItems(getState()) });
    dispatch(removeList(list.id));
    dispatch(
      showToast({ messageKey: 'list.listDeleted', values: { name: list.name }, undoAction }),
    );
  };
}

/**
 * Adds `[{ product | name, quantity, checked }]` to the active list. An item that is already listed
 * has its quantity increased.
 */
export function addItems(entries) {
  return (dispatch, getState, { clock }) => {
    const listId = dispatch(ensureActiveList());
    const lastPosition = selectActiveItems(getState()).at(-1)?.position ?? 0;
    const listItems = entries.map(({ product, name, quantity = 1, checked = false }, index) => ({
      id: createId(),
      listId,
      ...(product ? getProductFields(product) : getCustomFields(name)),
      quantity: clampQuantity(quantity),
      checked,
      category: null,
      categorySource: 'none',
      position: lastPosition + index + 1,
      addedAt: getTimestamp(clock),
    }));
    dispatch(editActiveList(addListItems({ listId, listItems })));
  };
}

/** Adds one entry from outside the List screen, where only a toast shows that it worked. */
export function addItemWithToast(entry) {
  return (dispatch) => {
    dispatch(addItems([entry]));
    const name = entry.product?.name ?? cleanText(entry.name);
    dispatch(showToast({ messageKey: 'list.itemAdded', values: { name } }));
  };
}

/** Adds an entry of the item history again. A product that left the catalog is added by name. */
export function addHistoryItem({ barcode, name }, typedQuantity, typedName = '') {
  return async (dispatch, getState, { catalog }) => {
    const products = await catalog.getProducts(barcode ? [barcode] : []).catch(() => new Map());
    const product = products.get(barcode);
    const quantity = product
      ? getMatchedQuantity({ customName: typedName, quantity: typedQuantity }, product)
      : typedQuantity;
    dispatch(addItems([{ product, name, quantity }]));
  };
}

/** A new name is a new item to the classifier, so only a manual category is kept. */
export function renameItem(listItem, name) {
  const categoryFields = listItem.categorySource === 'ai' && {
    category: null,
    categorySource: 'none',
  };
  const renamedItem = { ...listItem, ...getCustomFields(name), ...categoryFields };
  return editActiveList(replaceListItems({ listId: listItem.listId, listItems: [renamedItem] }));
}

/** The quantity is kept unless its unit changes between packages and kilograms. */
export function replaceProduct(listItem, product) {
  const fields = getProductFields(product);
  const quantity = fields.isWeighted === listItem.isWeighted ? listItem.quantity : 1;
  const listItems = [{ ...listItem, ...fields, quantity }];
  return editActiveList(replaceListItems({ listId: listItem.listId, listItems }));
}

export const changeQuantity = (id, quantity) => editActiveList(setItemQuantity({ id, quantity }));

export const changeChecked = (id, checked) => editActiveList(setItemChecked({ id, checked }));

export const changeCategory = (listItem, category) =>
  editActiveList(setManualCategory({ id: listItem.id, itemKey: getItemKey(listItem), category }));

/** Deletes items of the active list, and offers to undo it. */
export function deleteItems(listItems) {
  return (dispatch) => {
    const [firstItem] = listItems;
    dispatch(editActiveList(removeListItems(listItems.map((listItem) => listItem.id))));
    dispatch(
      showToast({
        messageKey: 'list.itemsDeleted',
        values: { count: listItems.length, name: getListItemName(firstItem) },
        undoAction: restoreListItems({ listId: firstItem.listId, listItems }),
      }),
    );
  };
}

/** Returns `listItem` as `product`, keeping the category that the shopper chose for its name. */
function matchItem(state, listItem, product, quantity = getMatchedQuantity(listItem, product)) {
  const categoryOverride = selectCategoryOverrides(state)[getItemKey(listItem)];
  const categoryFields = categoryOverride &&
    listItem.category === null && { category: categoryOverride.category, categorySource: 'manual' };

  return { ...listItem, ...getProductFields(product), ...categoryFields, quantity };
}

/**
 * Turns custom items into products. `choices` are `[{ listItem, product, quantity? }]`, and a null
 * `product` skips its item.
 */
export function applyProductMatches(choices) {
  return (dispatch, getState) => {
    const state = getState();
    // An item may have been edited or deleted since its product was proposed.
    const listItems = choices.flatMap(({ listItem: { id }, product, quantity }) => {
      const listItem = selectListItem(state, id);
      return product && listItem?.barcode === null
        ? matchItem(state, listItem, product, quantity)
        : [];
    });
    const matches = choices.map(({ listItem, product }) => ({
      itemKey: getItemKey(listItem),
      barcode: product?.barcode ?? null,
    }));
    dispatch(saveProductMatches(matches));
    dispatch(editActiveList(replaceListItems({ listId: selectActiveListId(state), listItems })));
  };
}
