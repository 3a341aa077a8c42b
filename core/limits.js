export const MIN_QUANTITY = 1;
export const MAX_QUANTITY = 99;
export const MAX_LIST_NAME_LENGTH = 40;
export const MAX_ITEM_NAME_LENGTH = 120;
export const MAX_PASTED_ITEM_COUNT = 500;
export const MAX_SORT_NAME_COUNT = 200;
export const MAX_ADDRESS_LENGTH = 200;
export const RADIUS_OPTIONS_KM = [1, 3, 5, 10, 20];
export const DEFAULT_RADIUS_KM = 5;

export function clampQuantity(quantity) {
  return Math.min(MAX_QUANTITY, Math.max(MIN_QUANTITY, quantity));
}
