import { MAX_QUANTITY } from '../../../core/limits.js';

/** Smaller amounts are not baskets: 0.01 and 1.00 mean none, and "over 7" is a cut "over 75". */
const MAX_NOMINAL_BASKET = 900;
const PAYMENT_METHOD_REMARK = 'אמצעי תשלום';

/**
 * Returns `{ condition, minimumBasket }` from the fields and the description together, or null
 * when a minimum basket is mentioned and its amount is unknown.
 */
export function readCondition(record, description) {
  const amount = Math.max(
    description.minimumBasket,
    ...record.groups.map((group) => group.minimumBasket),
  );
  const minimumBasket = amount > MAX_NOMINAL_BASKET ? amount : null;
  if (description.hasMinimumBasket && minimumBasket === null) {
    return null;
  }
  if (record.isCoupon || description.isCoupon) {
    return { condition: 'coupon', minimumBasket };
  }
  if (
    record.isClubOnly ||
    description.isClubOnly ||
    record.remarks.includes(PAYMENT_METHOD_REMARK)
  ) {
    return { condition: 'club', minimumBasket };
  }
  return { condition: minimumBasket === null ? null : 'minimumBasket', minimumBasket };
}

/**
 * Returns the whole units or kilograms that a promotion covers, or null when it has no limit.
 * Where the fields and the description differ, the lowest limit is used.
 */
export function readMaxQuantity({ record, terms, description, reward }) {
  const redemptionQuantity = Math.max(reward.bundleQuantity ?? 1, reward.minQuantity ?? 1);
  const convertToUnits = (quantity, isRedemptionCount) =>
    isRedemptionCount || quantity < redemptionQuantity ? quantity * redemptionQuantity : quantity;
  const { quantityLimit } = description;
  const limits = [
    reward.maxQuantity,
    terms.maxQuantity && convertToUnits(terms.maxQuantity, record.layout === 'line'),
    record.redemptionLimit && convertToUnits(record.redemptionLimit, true),
    // A limit of 600 with a MinQty of 0.01 is 6 kg.
    record.redemptionLimit >= MAX_QUANTITY && record.redemptionLimit * terms.minQuantity,
    quantityLimit && convertToUnits(quantityLimit.quantity, quantityLimit.isRedemptionCount),
  ];
  const maxQuantity = Math.floor(Math.min(...limits.filter((limit) => limit > 0)));
  return maxQuantity < MAX_QUANTITY ? maxQuantity : null;
}
