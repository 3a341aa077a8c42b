import { CHAINS } from '../../catalog/chains.js';
import { parseBarcode } from '../../core/barcode.js';
import { CATEGORIES } from '../../core/categories.js';
import { getDistanceMeters } from '../../core/geo.js';
import { getActivePromotions } from '../../core/promotion.js';
import { loadGeocoder } from '../../geocoder/index.js';
import { createSampleCatalog } from './createSampleCatalog.js';
import { PACKAGED_PRODUCTS, SAMPLE_BRANCHES } from './sampleRecords.js';
import { SHOWCASE_BARCODES, SHOWCASE_DIGITS, SHOWCASE_POSITIONS } from './showcase.js';

const NOW = Date.parse('2027-01-10T10:00:00Z');
const catalog = createSampleCatalog(NOW);
const geocoder = loadGeocoder();

const getDistance = (branch) =>
  getDistanceMeters(SHOWCASE_POSITIONS[0], geocoder.geocodeBranch(branch));

async function readAllOffers() {
  const offersByBranch = await Promise.all(
    catalog.branches.map(async (branch) =>
      (await catalog.readOffers(branch.id)).map((offer) => ({ ...offer, branch })),
    ),
  );
  return offersByBranch.flat();
}

const readOffersOf = async (barcode) =>
  (await readAllOffers()).filter((offer) => offer.barcode === barcode);

test('has 24 or more chains, of every type', () => {
  const chains = CHAINS.filter(({ id }) => SAMPLE_BRANCHES.some(({ chainId }) => chainId === id));
  expect(chains.length).toBeGreaterThanOrEqual(24);
  expect(new Set(chains.map((chain) => chain.chainType)).size).toBe(4);
});

test('has 400 or more products with distinct, valid barcodes', () => {
  const barcodes = new Set(PACKAGED_PRODUCTS.map(({ barcode }) => parseBarcode(barcode).barcode));
  expect(barcodes).not.toContain(undefined);
  expect(barcodes.size).toBe(PACKAGED_PRODUCTS.length);
  expect(barcodes.size).toBeGreaterThanOrEqual(400);
});

test('has products in every category', () => {
  expect(new Set(PACKAGED_PRODUCTS.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
});

test('every branch geocodes more precisely than to its city', () => {
  const unmatchedBranches = SAMPLE_BRANCHES.filter(
    (branch) => (geocoder.geocodeBranch(branch)?.precision ?? 'locality') === 'locality',
  );
  expect(unmatchedBranches).toEqual([]);
});

test('has 40 or more branches within 5 km of the first position', () => {
  const nearBranches = SAMPLE_BRANCHES.filter((branch) => getDistance(branch) <= 5000);
  expect(nearBranches.length).toBeGreaterThanOrEqual(40);
});

test('every promotion is running and below the regular price', async () => {
  const offers = (await readAllOffers()).filter(
    (offer) => getActivePromotions(offer, NOW).length < offer.promotions.length,
  );
  expect(offers).toEqual([]);
});

test('every showcase barcode can be scanned', () => {
  expect(SHOWCASE_BARCODES.filter(({ digits }) => parseBarcode(digits).error)).toEqual([]);
});

test('the nearest branch with the outsideRadius product is between 5 and 6 km away', async () => {
  const offers = await readOffersOf(SHOWCASE_DIGITS.outsideRadius);
  const distance = Math.min(...offers.map(({ branch }) => getDistance(branch)));
  expect(distance).toBeGreaterThan(5000);
  expect(distance).toBeLessThan(6000);
});

test('no branch sells the unknown product', async () => {
  expect(await readOffersOf(SHOWCASE_DIGITS.unknown)).toEqual([]);
});
