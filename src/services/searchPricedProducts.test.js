import { createBuiltCatalog, NOW } from '../../dev/testing/catalogFixtures.js';
import { openSyncedPhone } from '../../dev/testing/catalogHarness.js';
import { searchPricedProducts } from './searchPricedProducts.js';

const PRICES = {
  'alpha-1': { 101: 700, 102: 2000 },
  'alpha-2': { 101: [800, { bundlePrice: 650 }] },
  'alpha-3': { 101: [800, { bundlePrice: 100, condition: 'club' }] },
  'beta-1': { 101: 500 },
};
const PRODUCTS = { 101: { name: 'חלב 3%' }, 102: { name: 'מגבות נייר' } };

async function search(query) {
  const { catalog } = await openSyncedPhone(createBuiltCatalog(PRICES, { products: PRODUCTS }));
  const branches = ['alpha-1', 'alpha-2', 'alpha-3'].map((id) => ({ id }));
  return searchPricedProducts(catalog, { query, branches, limit: 5, now: NOW });
}

test('lowestPrice is what anyone pays in the given branches', async () => {
  expect(await search('חלב')).toMatchObject([{ barcode: '101', lowestPrice: 650 }]);
});

test.each(['נייר סופג', 'Paper Towels'])('finds a staple by its other name %s', async (query) => {
  expect(await search(query)).toMatchObject([{ barcode: '102' }]);
});

test('an empty query has no results', async () => {
  expect(await search('')).toEqual([]);
});
