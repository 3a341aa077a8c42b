import { normalizeBarcode } from '../../../core/barcode.js';
import { scaleAgorot } from '../../../core/money.js';
import { createPromotion } from '../../../core/promotion.js';
import { incrementCount } from '../collections.js';
import { readDescription } from './description.js';
import { readCondition, readMaxQuantity } from './restrictions.js';
import { readPairedReward, readReward } from './rewards.js';

/** A deeper discount is a gift or a misread unit more often than a real price. */
const MIN_PRICE_FRACTION = 0.15;
const CONDITION_REWARD_TYPE = 0;
const BASKET_ITEM_CODE = '0';

function indexByCode(itemSets) {
  return new Map(
    itemSets.flatMap((terms) => terms.itemCodes.map((code) => [normalizeBarcode(code), terms])),
  );
}

function isBasketGroup({ minimumBasket, itemSets }) {
  const hasOnlyBasketCode = ({ itemCodes }) =>
    itemCodes.every((code) => normalizeBarcode(code) === BASKET_ITEM_CODE);
  return minimumBasket !== null && itemSets.every(hasOnlyBasketCode);
}

function isConditionGroup({ minimumBasket, itemSets }) {
  return (
    minimumBasket === null &&
    itemSets.every(({ rewardType }) => rewardType === CONDITION_REWARD_TYPE)
  );
}

/**
 * Returns the item sets that get the reward, and `requiredTermsByCode` when other items must be
 * bought first. Null for a combination of different products, which no single price can express.
 */
function findRewardedItems({ groups, layout }) {
  const itemGroups = groups.filter((group) => !isBasketGroup(group));
  if (itemGroups.length === 1) {
    const { itemSets } = itemGroups[0];
    const giftSets = layout === 'grouped' ? [] : itemSets.filter(({ isGift }) => isGift);
    // Some chains mark every item as a gift; the flag has a meaning only where it differs.
    return giftSets.length === 0 || giftSets.length === itemSets.length
      ? { itemSets, read: readReward }
      : {
          itemSets: giftSets,
          read: readReward,
          requiredTermsByCode: indexByCode(itemSets.filter(({ isGift }) => !isGift)),
        };
  }
  const conditionGroups = itemGroups.filter(isConditionGroup);
  if (itemGroups.length !== 2 || conditionGroups.length !== 1) {
    return null;
  }
  return {
    itemSets: itemGroups.find((group) => group !== conditionGroups[0]).itemSets,
    read: readPairedReward,
    requiredTermsByCode: indexByCode(conditionGroups[0].itemSets),
  };
}

function isPlausible({ bundlePrice, bundleQuantity, minQuantity, maxQuantity }, regularPrice) {
  const regularTotal = scaleAgorot(regularPrice, bundleQuantity);
  return (
    bundlePrice < regularTotal &&
    bundlePrice / regularTotal >= MIN_PRICE_FRACTION &&
    (maxQuantity ?? Infinity) >= Math.max(bundleQuantity, minQuantity)
  );
}

/** Yields `[code, promotion]` for each stocked item that `record` certainly makes cheaper. */
function* resolveRecord(record, description, itemsByCode) {
  const condition = readCondition(record, description);
  const rewardedItems = findRewardedItems(record);
  if (condition === null || rewardedItems === null) {
    return;
  }
  const { itemSets, read, requiredTermsByCode } = rewardedItems;
  for (const terms of itemSets) {
    for (const code of terms.itemCodes.map(normalizeBarcode)) {
      const item = itemsByCode.get(code);
      if (item === undefined || requiredTermsByCode?.has(code) === false) {
        continue;
      }
      const reward = read(
        { terms, item, layout: record.layout, description },
        requiredTermsByCode?.get(code),
      );
      const promotion =
        reward &&
        createPromotion({
          ...reward,
          ...condition,
          description: description.text,
          maxQuantity: readMaxQuantity({ record, terms, description, reward }),
          endsAt: record.endsAt,
        });
      if (promotion !== null && isPlausible(promotion, item.price)) {
        yield [code, promotion];
      }
    }
  }
}

function isRunning({ isActive, startsAt, endsAt }, asOf) {
  return isActive && (startsAt ?? asOf) <= asOf && asOf <= (endsAt ?? asOf);
}

/**
 * Converts one branch's promotion records to Promotions for the items in `itemsByCode`
 * (`{ price, isWeighted }` by code without leading zeros), at the ISO time `asOf`.
 * Returns `{ promotionsByCode, counts }`. Equal promotions are one shared object.
 */
export function resolvePromotions(records, itemsByCode, asOf) {
  const promotionsByCode = new Map();
  const promotionsByKey = new Map();
  const counts = {};
  for (const record of records) {
    const description = readDescription(record.description);
    if (!isRunning(record, asOf)) {
      incrementCount(counts, 'notRunning');
    } else if (description.isNonOffer || record.hasSchedule) {
      incrementCount(counts, 'notPublic');
    } else {
      const entries = [...resolveRecord(record, description, itemsByCode)];
      incrementCount(counts, entries.length > 0 ? 'applied' : 'notApplied');
      for (const [code, promotion] of entries) {
        const key = JSON.stringify(promotion);
        if (!promotionsByKey.has(key)) {
          promotionsByKey.set(key, promotion);
        }
        promotionsByCode.set(code, [
          ...new Set(promotionsByCode.get(code)).add(promotionsByKey.get(key)),
        ]);
      }
    }
  }
  return { promotionsByCode, counts };
}
