import { computeCheckDigit } from '../../core/barcode.js';
import { parseAgorot } from '../../core/money.js';
import { parseUnitSize } from '../../core/unitSize.js';
import { BRANCH_TABLE } from './branchTable.js';
import { LOOSE_PRODUCE_TABLE, PRODUCT_TABLE } from './productTable.js';
import { createRandom } from './random.js';
import { SHOWCASE_PRODUCTS } from './showcaseProducts.js';

const splitLines = (table) => table.trim().split(/\s*\n\s*/);

/** A barcode depends only on the product's name and brand, so editing the table keeps the others. */
function createBarcode(name, brand) {
  const payload = `72901${createRandom('barcode', name, brand).nextInteger(2_000_000, 9_999_999)}`;
  return payload + computeCheckDigit(payload);
}

/** Chains put a package's count in its name, and the importer trusts no other source for it. */
function appendCount(name, unitSize) {
  const { amount, unit } = parseUnitSize(unitSize);
  return unit === 'unit' && amount > 1 ? `${name}, ${amount} יח׳` : name;
}

function parseProductRow(row, category) {
  const [name, brand, unitSize, price] = row.replace(/^\*/, '').split('|');
  return {
    barcode: createBarcode(name, brand),
    name: appendCount(name, unitSize),
    brand,
    unitSize,
    isWeighted: false,
    category,
    typicalPrice: parseAgorot(price),
    isStaple: row.startsWith('*'),
  };
}

export const PACKAGED_PRODUCTS = [
  ...SHOWCASE_PRODUCTS.map(({ row, category, ...overrides }) => ({
    ...parseProductRow(row, category),
    ...overrides,
  })),
  ...Object.entries(PRODUCT_TABLE).flatMap(([category, table]) =>
    splitLines(table).map((row) => parseProductRow(row, category)),
  ),
];

/** Loose produce has no barcode: each chain gives it an internal code. */
export const LOOSE_PRODUCTS = splitLines(LOOSE_PRODUCE_TABLE).map((row) => {
  const [name, price] = row.split('|');
  return {
    name,
    brand: null,
    unitSize: null,
    isWeighted: true,
    category: 'produce',
    typicalPrice: parseAgorot(price),
    isStaple: true,
  };
});

export const SAMPLE_BRANCHES = splitLines(BRANCH_TABLE).map((row, index) => {
  const [chainId, name, address, city, option] = row.split('|');
  return {
    id: `${chainId}-${index + 1}`,
    chainId,
    name,
    address,
    city,
    isSmall: option === 'small',
    isStale: option === 'stale',
  };
});
