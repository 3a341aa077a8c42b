import { scaleAgorot } from './money.js';

// A product's `unitSize` is "<amount> <unit>", such as "500 g" or "1.5 l". Screens translate it.

const UNIT_SIZE_PATTERN = /^(\d+(?:\.\d+)?) (g|kg|ml|l|unit|m)$/;

/** For each unit: the basis of its comparison price, and how much of the unit that basis is. */
const COMPARISON_BASES = {
  g: { basis: '100g', amount: '100' },
  kg: { basis: '100g', amount: '0.1' },
  ml: { basis: '100ml', amount: '100' },
  l: { basis: '100ml', amount: '0.1' },
  unit: { basis: 'unit', amount: '1' },
  m: { basis: 'm', amount: '1' },
};

export function createUnitSize(amount, unit) {
  return `${amount} ${unit}`;
}

/** Returns `{ amount, unit }`, or null when `unitSize` is absent or free text. */
export function parseUnitSize(unitSize) {
  const match = UNIT_SIZE_PATTERN.exec(unitSize ?? '');
  return match && Number(match[1]) > 0 ? { amount: Number(match[1]), unit: match[2] } : null;
}

/**
 * Returns `{ price, basis }` per 100 g, 100 ml, metre or unit for `quantity` packages that cost
 * `total` agorot, and per kilogram for a weighted product. Null when the package size is unknown or
 * is a single unit.
 */
export function computeUnitPrice(product, total, quantity = 1) {
  if (product.isWeighted) {
    return { price: scaleAgorot(total, 1, quantity), basis: 'kg' };
  }
  const size = parseUnitSize(product.unitSize);
  if (size === null || (size.unit === 'unit' && size.amount === 1)) {
    return null;
  }
  const { basis, amount } = COMPARISON_BASES[size.unit];
  return { price: scaleAgorot(total, amount, size.amount * quantity), basis };
}
