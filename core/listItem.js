import { classifyItem } from './classifier/classifyItem.js';
import { clampQuantity } from './limits.js';
import { mentionsKilograms, parseKilograms } from './quantityText.js';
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

/**
 * Returns the quantity of a custom item as `product`. For a weighted product "עגבניות 2 קילו" is
 * 2 kg, but a count such as "6 בננות" is no weight and becomes 1 kg.
 */
export function getMatchedQuantity({ customName, quantity }, product) {
  if (!product.isWeighted) {
    return quantity;
  }
  return mentionsKilograms(customName)
    ? clampQuantity(quantity * (parseKilograms(customName) ?? 1))
    : 1;
}
