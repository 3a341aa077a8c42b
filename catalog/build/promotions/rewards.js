import { scaleAgorot, subtractAgorot, sumAgorot } from '../../../core/money.js';
import { computePriceRatio } from '../collections.js';

// Each reader takes `{ terms, item, layout, description }` and returns `{ bundlePrice }` with
// optional `bundleQuantity`, `minQuantity` and `maxQuantity`, or null when it is not certain.

/** Descriptions round: "2 for 70" is sold at 69.90. */
const MAX_STATED_PRICE_RATIO = 1.02;
/** Up to this MinQty, a weighted promotion applies to any amount. */
const MAX_NOMINAL_KILOGRAMS = 0.1;
const GRAMS_PER_KILOGRAM = 1000;
const FREE_UNITS_REWARD_TYPE = 7;
const BOTTLE_DEPOSITS = [30, 120];

function isAmountStated(description, amount) {
  return description.amounts.some(
    (statedAmount) =>
      amount > 0 && computePriceRatio(statedAmount, amount) <= MAX_STATED_PRICE_RATIO,
  );
}

/** False when the description names a price and none of `amounts` is in it. */
function agreesWithDescription(description, amounts) {
  return (
    description.statedPrices.length === 0 ||
    amounts.some((amount) => isAmountStated(description, amount))
  );
}

function isPercentStated(description, percent) {
  return description.amounts.includes(Math.round(percent * 100));
}

/** Flat files give a percentage in percent or in hundredths of a percent. */
function getPercent({ discountRate }) {
  return discountRate > 100 ? discountRate / 100 : discountRate;
}

function applyPercent(price, percent) {
  return scaleAgorot(price, Math.round(10_000 - percent * 100), 10_000);
}

function readWeightedPrice({ terms, layout, description }) {
  const { discountedPrice } = terms;
  const kilograms = terms.minQuantity ?? 1;
  // Flat files give a price per kilogram, except where the description shows it to be the total.
  const isTotal =
    kilograms > MAX_NOMINAL_KILOGRAMS &&
    (layout !== 'flat' ||
      (isAmountStated(description, discountedPrice) && !description.isPerKilogram));
  const kilogramPrice = isTotal ? scaleAgorot(discountedPrice, 1, kilograms) : discountedPrice;
  const statedWeights = [1, 0.1, kilograms, Math.ceil(kilograms)];
  if (
    !agreesWithDescription(
      description,
      statedWeights.map((weight) => scaleAgorot(kilogramPrice, weight)),
    )
  ) {
    return null;
  }
  return isTotal && Number.isInteger(kilograms)
    ? { bundleQuantity: kilograms, bundlePrice: discountedPrice }
    : { minQuantity: Math.ceil(kilograms), bundlePrice: kilogramPrice };
}

function readFixedPrice(context) {
  const { terms, item, layout, description } = context;
  if (terms.discountedPrice === null) {
    return terms.discountType === 1 ? readAmountOff(context) : null;
  }
  if (item.isWeighted) {
    return readWeightedPrice(context);
  }
  const bundleQuantity = terms.minQuantity ?? 1;
  if (!Number.isInteger(bundleQuantity) || terms.isWeighted) {
    return null;
  }
  const bundlePrice = scaleAgorot(
    terms.discountedPrice,
    layout === 'itemized' ? bundleQuantity : 1,
  );
  if (description.hasLastUnitDiscount || description.freeUnits !== null) {
    // The price must cover the units that are paid in full, or it is only the last unit's price.
    const paidQuantity = bundleQuantity - (description.freeUnits?.freeQuantity ?? 1);
    const isTotal = paidQuantity > 0 && bundlePrice >= scaleAgorot(item.price, paidQuantity);
    return isTotal ? { bundleQuantity, bundlePrice } : null;
  }
  // A description can give the price before bottle deposits, which the field and shelf include.
  const deposits = description.hasDeposit ? BOTTLE_DEPOSITS : [];
  const netPrices = deposits.map((deposit) =>
    subtractAgorot(bundlePrice, scaleAgorot(deposit, bundleQuantity)),
  );
  return agreesWithDescription(description, [terms.discountedPrice, ...netPrices])
    ? { bundleQuantity, bundlePrice }
    : null;
}

/** The amount is in agorot or in shekels, depending on the chain, so the description decides. */
function readAmountOff({ terms, item, description }) {
  if (terms.discountRate === null || (terms.minQuantity ?? 1) !== 1 || item.isWeighted) {
    return null;
  }
  const amount = [terms.discountRate, scaleAgorot(100, terms.discountRate)].find((candidate) =>
    description.amounts.includes(candidate),
  );
  return amount === undefined ? null : { bundlePrice: subtractAgorot(item.price, amount) };
}

function readPercentOff(context) {
  const { terms, item, layout, description } = context;
  if (description.hasLastUnitDiscount || description.freeUnits !== null) {
    return readLastUnitDiscount(context);
  }
  const quantity = terms.minQuantity ?? 1;
  if (terms.discountedPrice !== null && quantity <= 1) {
    return readFixedPrice(context);
  }
  const percent = getPercent(terms);
  const isCertain = layout === 'grouped' || isPercentStated(description, percent);
  return percent > 0 && isCertain
    ? { minQuantity: Math.ceil(quantity), bundlePrice: applyPercent(item.price, percent) }
    : null;
}

function readLastUnitDiscount({ terms, item, layout, description }) {
  const bundleQuantity = terms.minQuantity;
  if (item.isWeighted || !Number.isInteger(bundleQuantity) || bundleQuantity < 2) {
    return null;
  }
  const createBundle = (paidQuantity, lastUnitPrice = 0) => ({
    bundleQuantity,
    bundlePrice: sumAgorot([scaleAgorot(item.price, paidQuantity), lastUnitPrice]),
  });
  const percent = terms.discountType === 1 ? null : getPercent(terms);
  const { freeUnits, hasLastUnitDiscount } = description;
  if (freeUnits !== null) {
    const isConsistent = freeUnits.quantity === bundleQuantity && (percent ?? 100) === 100;
    return isConsistent ? createBundle(bundleQuantity - freeUnits.freeQuantity) : null;
  }
  if (percent === null && terms.rewardType === FREE_UNITS_REWARD_TYPE && layout === 'flat') {
    return terms.giftCount > 0 && !hasLastUnitDiscount
      ? createBundle(bundleQuantity - terms.giftCount)
      : null;
  }
  if (percent === null) {
    const isLastUnitPrice =
      hasLastUnitDiscount && description.statedPrices.includes(terms.discountedPrice);
    return isLastUnitPrice ? createBundle(bundleQuantity - 1, terms.discountedPrice) : null;
  }
  // Chains with one row per item also use these reward types for till messages, such as age checks.
  const isConsistent = hasLastUnitDiscount
    ? isPercentStated(description, percent) || !description.text.includes('%')
    : layout !== 'line' && description.statedPrices.length === 0;
  return isConsistent ? createBundle(bundleQuantity - 1, applyPercent(item.price, percent)) : null;
}

/** A weighted item listed as its own gift: the gift price is per kilogram and MinQty a cap in grams. */
function readGiftPrice({ terms, item, description }) {
  const isCertain =
    item.isWeighted &&
    terms.giftPrice !== null &&
    terms.minQuantity >= GRAMS_PER_KILOGRAM &&
    agreesWithDescription(description, [terms.giftPrice]);
  return isCertain
    ? { bundlePrice: terms.giftPrice, maxQuantity: terms.minQuantity / GRAMS_PER_KILOGRAM }
    : null;
}

/** Other reward types are conditions (0) or gifts of another product (4, 11). */
const READERS_BY_REWARD_TYPE = {
  1: readFixedPrice,
  2: readPercentOff,
  3: readFixedPrice,
  6: readGiftPrice,
  7: readLastUnitDiscount,
  8: readLastUnitDiscount,
  9: readLastUnitDiscount,
  10: readFixedPrice,
};

/** Reads the reward of a promotion with one group of items. */
export function readReward(context) {
  return READERS_BY_REWARD_TYPE[context.terms.rewardType]?.(context) ?? null;
}

/** Reads "buy some at the regular price, get more for less" for an item that is in both groups. */
export function readPairedReward({ terms, item }, requiredTerms) {
  const quantities = [requiredTerms.minQuantity ?? 1, terms.minQuantity ?? 1];
  const hasReward =
    terms.discountedPrice !== null || (terms.discountRate > 0 && terms.discountRate <= 100);
  if (item.isWeighted || !hasReward || !quantities.every(Number.isInteger)) {
    return null;
  }
  const [requiredQuantity, rewardQuantity] = quantities;
  const rewardPrice =
    terms.discountedPrice ??
    applyPercent(scaleAgorot(item.price, rewardQuantity), terms.discountRate);
  return {
    bundleQuantity: requiredQuantity + rewardQuantity,
    bundlePrice: sumAgorot([scaleAgorot(item.price, requiredQuantity), rewardPrice]),
  };
}
