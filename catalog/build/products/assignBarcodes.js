import {
  createInternalBarcode,
  createProduceBarcode,
  hasValidCheckDigit,
  isInStoreBarcode,
} from '../../../core/barcode.js';
import { groupBy } from '../../../core/collections.js';
import { computeMedianPrice, computePriceRatio } from '../collections.js';
import { getWordStems, hasCommonStem } from './nameMatching.js';
import { findProduceId } from './produce.js';

const GTIN_PATTERN = /^\d{8,13}$/;
/** Internal codes padded to look like Israeli barcodes. */
const PADDED_INTERNAL_PATTERN = /^729000000\d{4}$/;
const SHORT_CODE_PATTERN = /^\d{5,7}$/;
/** Shorter codes pass the check digit by chance too often to be trusted without a matching name. */
const RELIABLE_GTIN_PATTERN = /^(\d{11,}|729\d{5})$/;

/** One short code in ten has a valid check digit by chance. */
const MIN_EXPANDABLE_SHARE = 0.4;
const MIN_EXPANDABLE_COUNT = 10;
const MAX_SAME_PRODUCT_PRICE_RATIO = 1.5;
/** Dried fruit and deli salads are sold by weight under the bare name too, at higher prices. */
const MAX_PRODUCE_PRICE = 5500;
const MAX_PRODUCE_PRICE_RATIO = 3;
const LOOSE_PATTERN = /תפזורת|משקל/;

function isSharedCode(code) {
  return (
    GTIN_PATTERN.test(code) &&
    hasValidCheckDigit(code) &&
    !isInStoreBarcode(code) &&
    !PADDED_INTERNAL_PATTERN.test(code)
  );
}

function expandCode(code) {
  return `729${code.padStart(10, '0')}`;
}

function getItemStems(item) {
  return getWordStems(item.names.map(({ text }) => text).join(' '));
}

function getMedianPrice(items) {
  return computeMedianPrice(items.map(({ medianPrice }) => medianPrice));
}

/** Returns the produce id of each weighted item that is loose produce at a believable price. */
function matchProduce(items) {
  const candidates = items.filter(
    (item) => item.isWeighted && item.names.length > 0 && item.medianPrice <= MAX_PRODUCE_PRICE,
  );
  const produceIds = new Map();
  for (const [produceId, group] of groupBy(candidates, findItemProduceId)) {
    const maxPrice = getMedianPrice(group) * MAX_PRODUCE_PRICE_RATIO;
    for (const item of produceId === null ? [] : group) {
      if (item.medianPrice <= maxPrice) {
        produceIds.set(item, produceId);
      }
    }
  }
  return produceIds;
}

/** Every name must agree, since a cut name can hide the word "organic" or "packed". */
function findItemProduceId({ names }) {
  const [produceId, ...otherIds] = names.map(({ text }) => findProduceId(text));
  const isCertain =
    names.some(({ text, isTruncated }) => !isTruncated || LOOSE_PATTERN.test(text)) &&
    otherIds.every((id) => id === produceId);
  return isCertain ? produceId : null;
}

/** Returns the items whose short code is a barcode without its `729` prefix and zeros. */
function findShortenedItems(items, itemsBySharedCode) {
  const shortItems = items.filter((item) => SHORT_CODE_PATTERN.test(item.code) && !item.isWeighted);
  return [...groupBy(shortItems, (item) => item.chainId).values()].flatMap((chainItems) => {
    const validItems = chainItems.filter((item) => isSharedCode(expandCode(item.code)));
    const isChainPractice =
      validItems.length >= MIN_EXPANDABLE_COUNT &&
      validItems.length / chainItems.length >= MIN_EXPANDABLE_SHARE;
    return validItems.filter((item) => {
      const fullCodeItems = itemsBySharedCode.get(expandCode(item.code));
      if (fullCodeItems === undefined) {
        return isChainPractice;
      }
      const stems = getItemStems(item);
      const hasMatchingName = fullCodeItems.some((other) =>
        hasCommonStem(stems, getItemStems(other)),
      );
      return hasMatchingName && validItems.length / chainItems.length >= MIN_EXPANDABLE_SHARE;
    });
  });
}

/** Of the items with one code, returns those that are the same product in the same unit. */
function selectSameProduct(code, items) {
  if (items.length === 1) {
    return items;
  }
  const stemsByItem = new Map(items.map((item) => [item, getItemStems(item)]));
  const hasSimilarPrice = (item, others) =>
    computePriceRatio(item.medianPrice, getMedianPrice(others)) <= MAX_SAME_PRODUCT_PRICE_RATIO;
  const namedItems = items.filter((item) => {
    const others = items.filter((other) => other !== item && stemsByItem.get(other).size > 0);
    const stems = stemsByItem.get(item);
    if (
      others.length === 0 ||
      others.some((other) => hasCommonStem(stems, stemsByItem.get(other)))
    ) {
      return true;
    }
    return RELIABLE_GTIN_PATTERN.test(code) && !item.isWeighted && hasSimilarPrice(item, others);
  });
  // Chains forget the weighted flag, so a different flag at a similar price is the same unit.
  const isWeighted = isMostlyWeighted(namedItems);
  const majority = namedItems.filter((item) => item.isWeighted === isWeighted);
  return namedItems.filter(
    (item) => item.isWeighted === isWeighted || hasSimilarPrice(item, majority),
  );
}

export function isMostlyWeighted(items) {
  return items.filter(({ isWeighted }) => isWeighted).length * 2 >= items.length;
}

/**
 * Decides which product each chain's item is. Returns `{ barcode, produceId, items }` groups.
 * An item that is not certainly a shared product keeps a code that is valid in its chain only.
 */
export function assignBarcodes(items) {
  const produceIds = matchProduce(items);
  const otherItems = items.filter((item) => !produceIds.has(item));
  const itemsBySharedCode = groupBy(
    otherItems.filter(({ code }) => isSharedCode(code)),
    ({ code }) => code,
  );
  for (const item of findShortenedItems(otherItems, itemsBySharedCode)) {
    const code = expandCode(item.code);
    itemsBySharedCode.set(code, [...(itemsBySharedCode.get(code) ?? []), item]);
  }

  const barcodes = new Map([...produceIds].map(([item, id]) => [item, createProduceBarcode(id)]));
  for (const [code, group] of itemsBySharedCode) {
    selectSameProduct(code, group).forEach((item) => barcodes.set(item, code));
  }
  const itemsByBarcode = groupBy(
    items,
    (item) => barcodes.get(item) ?? createInternalBarcode(item.chainId, item.code),
  );
  return [...itemsByBarcode].map(([barcode, group]) => ({
    barcode,
    produceId: produceIds.get(group[0]) ?? null,
    items: group,
  }));
}
