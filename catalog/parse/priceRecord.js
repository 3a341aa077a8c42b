import { parseAmount, parseFlag } from './fields.js';
import { parseIsraelTime } from './israelTime.js';
import { memoize } from './memoize.js';
import { normalizeUnitSize, parseUnit } from './units.js';

const parseUpdateTime = memoize((text = '') => parseIsraelTime(text));

const getSizeParser = memoize((unitText) => {
  const unit = parseUnit(unitText);
  return memoize((quantityText) => normalizeUnitSize(Number(quantityText), unit));
});

function findRejectionReason(row, price) {
  if (row.itemCode === undefined) {
    return 'missing ItemCode';
  }
  if (price === null) {
    return `ItemPrice "${row.itemPrice ?? ''}" is not a decimal number`;
  }
  if (price < 0) {
    return 'negative price';
  }
  return price === 0 ? 'zero price' : null;
}

/**
 * Converts a price row to a record, or to `{ itemCode, reason }`. `price` is in agorot and
 * `updateTime` in epoch milliseconds.
 */
export function createPriceRecord(row) {
  const price = parseAmount(row.itemPrice);
  const reason = findRejectionReason(row, price);
  if (reason !== null) {
    return { itemCode: row.itemCode ?? null, reason };
  }
  const isWeighted = parseFlag(row.isWeighted);
  return {
    itemCode: row.itemCode,
    price,
    name: row.itemName ?? '',
    description: row.itemDescription ?? '',
    manufacturer: row.manufacturer ?? '',
    // A weighted item's price is per kilogram, whatever its unit fields say.
    unitSize: isWeighted ? null : getSizeParser(row.unit)(row.quantity),
    isWeighted,
    updateTime: parseUpdateTime(row.updateTime),
  };
}
