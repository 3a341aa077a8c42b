import { classifyItem } from './classifier/classifyItem.js';
import { normalizeText } from './text.js';

export function getListItemName(listItem) {
  return listItem.customName ?? listItem.productName;
}

/** Returns the identity of an item across lists: its barcode, or else its normalized name. */
export function getItemKey({ barcode, customName }) {
  // A name of only symbols or emoji normalizes to nothing and is its own key.
  return barcode ?? `name:${normalizeText(customName) || customName}`;
}

/** Returns the category that a list item is shown under. `categoryOverride` may be absent. */
export function resolveCategory(listItem, categoryOverride) {
  return (
    listItem.category ??
    categoryOverride ??
    listItem.defaultCategory ??
    classifyItem(getListItemName(listItem)).category
  );
}

export function getProductCategory(product) {
  return product.defaultCategory ?? classifyItem(product.name).category;
}
