import { createPromotion } from '../../../core/promotion.js';
import { createBuiltCatalog } from '../../../dev/testing/catalogFixtures.js';
import { openSyncedPhone } from '../../../dev/testing/catalogHarness.js';

const BUNDLE = { description: '2 ב-10', bundleQuantity: 2, bundlePrice: 1000 };
const ENDED = { description: 'ב-3', bundlePrice: 300, endsAt: '2027-01-01T00:00:00.000Z' };
const TOMATO = {
  barcode: 'produce:tomato',
  name: 'עגבניה',
  brand: 'משק',
  unitSize: '1 kg',
  defaultCategory: 'produce',
  isWeighted: true,
};

let catalog;

beforeEach(async () => {
  const prices = {
    'alpha-1': { 101: [700, BUNDLE], 102: [400, ENDED], 'produce:tomato': 690 },
    'alpha-2': { 101: 650, 102: 400, 103: 900 },
    'beta-1': { 101: 600 },
  };
  const products = { 101: { name: 'שוקולד חלב' }, 102: { name: 'חלב' }, 'produce:tomato': TOMATO };
  ({ catalog } = await openSyncedPhone(createBuiltCatalog(prices, { products })));
});

test('getProducts returns each field, and no entry for an unknown barcode', async () => {
  expect(await catalog.getProducts(['produce:tomato', '999'])).toEqual(
    new Map([['produce:tomato', TOMATO]]),
  );
});

test("getOffers returns each branch's own price and promotions", async () => {
  expect([...(await catalog.getOffers(['101', '999']))]).toEqual([
    [
      '101',
      [
        { branchId: 'alpha-1', price: 700, promotions: [createPromotion(BUNDLE)] },
        { branchId: 'alpha-2', price: 650, promotions: [] },
        { branchId: 'beta-1', price: 600, promotions: [] },
      ],
    ],
  ]);
});

describe('getBranchProducts', () => {
  test("returns the branch's own offer with each product", async () => {
    expect(await catalog.getBranchProducts({ branchId: 'alpha-2', limit: 1 })).toMatchObject([
      {
        product: { name: 'שוקולד חלב' },
        offer: { branchId: 'alpha-2', price: 650, promotions: [] },
      },
    ]);
  });

  test.each([
    ['the most widely stocked first', {}, ['101', '102', 'produce:tomato']],
    ['a page', { limit: 1, offset: 1 }, ['102']],
    ['the best match first', { query: 'חלב' }, ['102', '101']],
    ['a category', { category: 'produce' }, ['produce:tomato']],
    ['products without a category as other', { category: 'other' }, ['101', '102']],
    ['only promotions that have not ended', { isPromotedOnly: true }, ['101']],
    ['nothing for an unknown branch', { branchId: 'gamma-1' }, []],
  ])('lists %s', async (_, options, expectedBarcodes) => {
    const results = await catalog.getBranchProducts({ branchId: 'alpha-1', limit: 10, ...options });

    expect(results.map((result) => result.product.barcode)).toEqual(expectedBarcodes);
  });
});
