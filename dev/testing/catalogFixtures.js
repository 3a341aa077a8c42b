import { createPromotion } from '../../core/promotion.js';
import { DAY_MS } from '../../core/time.js';

export { DAY_MS };

export const AS_OF = '2027-01-10T04:00:00.000Z';
export const NOW = Date.parse(AS_OF);

export const TEL_AVIV = { lat: 32.08, lng: 34.78, radiusKm: 5 };
export const HAIFA = { lat: 32.8, lng: 35.0, radiusKm: 5 };

function toOffer([barcode, terms]) {
  const [price, ...promotions] = [terms].flat();
  return { barcode, price, promotions: promotions.map(createPromotion) };
}

/**
 * Returns a BuiltCatalog from `{ 'chain-1': { barcode: price or [price, ...promotion fields] } }`.
 * Branches are in Tel Aviv, except that those numbered 900 and up are in Haifa.
 * `products` gives fields by barcode, and other options replace the catalog's own fields.
 */
export function createBuiltCatalog(
  pricesByBranch,
  { products = {}, asOf = AS_OF, ...fields } = {},
) {
  const branches = Object.keys(pricesByBranch).map((id) => {
    const [chainId, storeNumber] = id.split('-');
    const { lat, lng } = Number(storeNumber) >= 900 ? HAIFA : TEL_AVIV;
    return {
      id,
      chainId,
      name: `סניף ${storeNumber}`,
      address: `הרצל ${storeNumber}`,
      city: 'עיר',
      lat,
      lng,
      priceUpdatedAt: asOf,
      locationPrecision: 'street',
    };
  });
  const barcodes = new Set(Object.values(pricesByBranch).flatMap(Object.keys));
  return {
    asOf,
    branches,
    chains: [...new Set(branches.map((branch) => branch.chainId))].map((id) => ({
      id,
      name: `רשת ${id}`,
      nameEn: id,
      colour: '#123456',
      chainType: 'discount',
    })),
    products: [...barcodes].map((barcode) => ({
      barcode,
      name: `מוצר ${barcode}`,
      brand: null,
      unitSize: null,
      defaultCategory: null,
      isWeighted: false,
      ...products[barcode],
    })),
    failedChainIds: [],
    readOffers: async (branchId) => Object.entries(pricesByBranch[branchId]).map(toOffer),
    ...fields,
  };
}

/**
 * Returns a catalog of two chains with 35 branches each, which needs three batches of either
 * reader. Every branch has its own packs, and every price ends in `lastDigit`.
 */
export function createThreeBatchCatalog(lastDigit) {
  const entries = Array.from({ length: 70 }, (_, index) => [
    `${index < 35 ? 'alpha' : 'beta'}-${index}`,
    { 101: 500 + lastDigit, 102: 1000 + 10 * index + lastDigit },
  ]);
  return createBuiltCatalog(Object.fromEntries(entries));
}

/** Returns an object with the key and value of `createEntry(index)` for `count` indexes. */
export function createRecord(count, createEntry) {
  return Object.fromEntries(Array.from({ length: count }, (_, index) => createEntry(index)));
}
