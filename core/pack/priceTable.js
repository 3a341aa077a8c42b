import { createPromotion } from '../promotion.js';
import { createInterner, indexValues, memoize } from '../collections.js';

/**
 * @typedef {object} PriceTable One chain's offers, without an object per offer.
 * @property {string[]} barcodes
 * @property {string[]} promotionSets Serialized arrays of promotions. Index 0 is the empty array.
 * @property {BranchColumns[]} branches
 *
 * @typedef {object} BranchColumns Parallel arrays with one element per offer of a branch.
 * @property {Int32Array} itemIndexes Indexes into `barcodes`.
 * @property {Int32Array} prices Agorot.
 * @property {Int32Array} promotionIndexes Indexes into `promotionSets`.
 */

export const NO_PROMOTIONS = '[]';

const PROMOTION_FIELDS = [
  'description',
  'bundlePrice',
  'bundleQuantity',
  'minQuantity',
  'maxQuantity',
  'condition',
  'minimumBasket',
  'endsAt',
];

/** Returns JSON that is equal for equal arrays of promotions. */
function serializePromotions(promotions) {
  return promotions.length === 0
    ? NO_PROMOTIONS
    : JSON.stringify(promotions.map((promotion) => PROMOTION_FIELDS.map((key) => promotion[key])));
}

export function parsePromotions(promotionSet) {
  return JSON.parse(promotionSet).map((values) => {
    const fields = {};
    PROMOTION_FIELDS.forEach((key, index) => {
      fields[key] = values[index];
    });
    return createPromotion(fields);
  });
}

export function createBranchColumns(offerCount) {
  return {
    itemIndexes: new Int32Array(offerCount),
    prices: new Int32Array(offerCount),
    promotionIndexes: new Int32Array(offerCount),
  };
}

/** Returns an empty `table`, and `addBranch([{ barcode, price, promotions }])` to fill it. */
export function createPriceTableBuilder() {
  const table = { barcodes: [], promotionSets: [NO_PROMOTIONS], branches: [] };
  const internBarcode = createInterner(table.barcodes);
  const internSet = createInterner(table.promotionSets, indexValues(table.promotionSets));
  // Offers often share one array of promotions, which is then serialized once.
  const internPromotions = memoize(
    (promotions) => internSet(serializePromotions(promotions)),
    new WeakMap(),
  );

  function addBranch(offers) {
    const columns = createBranchColumns(offers.length);
    offers.forEach((offer, index) => {
      columns.itemIndexes[index] = internBarcode(offer.barcode);
      columns.prices[index] = offer.price;
      columns.promotionIndexes[index] =
        offer.promotions.length > 0 ? internPromotions(offer.promotions) : 0;
    });
    table.branches.push(columns);
  }

  return { table, addBranch };
}
