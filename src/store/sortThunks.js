import { coerceCategory } from '../../core/categories.js';
import { getItemKey, getListItemName } from '../../core/listItem.js';
import { createId } from './createId.js';
import { selectCategoryOverrides } from './historySlice.js';
import { selectActiveItems, selectListItem, selectSortId } from './listSelectors.js';
import { setSortedCategories, setSortId } from './listsSlice.js';
import { setGrouped } from './settingsSlice.js';
import { showToast } from './toastSlice.js';

/** A category that the shopper chose, on this item or on an earlier list, is never re-sorted. */
function isSortable(state, listItem) {
  return (
    listItem.categorySource !== 'manual' &&
    !(getItemKey(listItem) in selectCategoryOverrides(state))
  );
}

/** False when the item was deleted, matched to a product or categorised while the call ran. */
function isStillSortable(state, listItem) {
  const currentItem = selectListItem(state, listItem.id);
  return (
    currentItem !== undefined &&
    getItemKey(currentItem) === getItemKey(listItem) &&
    isSortable(state, currentItem)
  );
}

/** Returns a category for each item: the product's default when it has one, else the model's. */
async function findCategories(listItems, { catalog, functions }) {
  const products = await catalog.getProducts(listItems.flatMap(({ barcode }) => barcode ?? []));
  const getDefaultCategory = (listItem) =>
    products.get(listItem.barcode)?.defaultCategory ?? listItem.defaultCategory;
  const unknownItems = listItems.filter((listItem) => !getDefaultCategory(listItem));
  const names = unknownItems.map(getListItemName);
  const answers = names.length === 0 ? [] : await functions.sortCategories(names);
  return listItems.map((listItem) =>
    coerceCategory(getDefaultCategory(listItem) ?? answers[unknownItems.indexOf(listItem)]),
  );
}

/** "Sort with AI". On any failure the list stays as it was. */
export function sortActiveList() {
  return async (dispatch, getState, services) => {
    const listItems = selectActiveItems(getState()).filter((item) => isSortable(getState(), item));
    const sortId = createId();
    dispatch(setSortId(sortId));
    const categories = await findCategories(listItems, services).catch(() => null);
    if (selectSortId(getState()) !== sortId) {
      // All data was deleted meanwhile, or a newer sort started.
      return;
    }
    dispatch(setSortId(null));
    if (categories === null) {
      dispatch(showToast({ messageKey: 'list.sortFailed' }));
      return;
    }
    const assignments = listItems.flatMap((listItem, index) =>
      isStillSortable(getState(), listItem) ? { id: listItem.id, category: categories[index] } : [],
    );
    dispatch(setSortedCategories(assignments));
    dispatch(setGrouped(true));
    dispatch(showToast({ messageKey: 'list.sorted' }));
  };
}
