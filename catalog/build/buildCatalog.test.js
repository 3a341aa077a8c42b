import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import {
  createFileWriter,
  formatPriceFeed,
  formatPromotionFeed,
  formatStoresFeed,
  formatXml,
} from '../../dev/testing/feedFixtures.js';
import { buildCatalog } from './buildCatalog.js';
import { openBuiltCatalog } from './builtCatalog.js';

const writeFiles = createFileWriter();
const RAMI_LEVY = '7290058140886';
const SHUFERSAL = '7290027600007';
const SAUCE = '11210000094';
const COFFEE = '7290000176420';

const createStore = (StoreID, fields) => ({
  StoreID,
  StoreType: 1,
  StoreName: 'מרכז',
  Address: 'דיזנגוף 50',
  City: 5000,
  ...fields,
});
const createSauce = (ItemPrice, ItemCode = SAUCE) => ({
  ItemCode,
  ItemName: 'רוטב חריף',
  ItemPrice,
});
const createCoffee = (ItemPrice) => ({ ItemCode: COFFEE, ItemName: 'קפה נמס', ItemPrice });
const createDiscount = (PromotionID, DiscountedPrice) => ({
  PromotionID,
  RewardType: 1,
  MinQty: 1,
  DiscountedPrice,
  PromotionItems: { Item: { ItemCode: SAUCE } },
});

function createPriceFile(
  { feedId = RAMI_LEVY, storeNumber, day = 20, prefix = 'PriceFull' },
  items = [createSauce(10)],
) {
  const xml = formatPriceFeed(items, { feedId, storeNumber });
  return { [`${feedId}/${prefix}${feedId}-${storeNumber}-202610${day}0600.gz`]: gzipSync(xml) };
}

const FEED_FILES = {
  [`Stores${RAMI_LEVY}-202610250500.xml`]: formatStoresFeed({
    1: [
      ...[1, 2, 3, 4, 5, 416].map((id) => createStore(id)),
      createStore(39, { StoreType: 2 }),
      createStore(8, { City: 0, Address: 'unknown', StoreName: '8' }),
    ],
  }),
  [`Stores${SHUFERSAL}-202610200500.xml`]: formatStoresFeed(
    { 1: [createStore(1), createStore(3)], 5: [createStore(2)] },
    SHUFERSAL,
  ),
  ...createPriceFile({ storeNumber: 1, day: 19 }, [createSauce(12), createCoffee(20)]),
  ...createPriceFile({ storeNumber: 1, prefix: 'Price' }, [createSauce(11), createCoffee(0)]),
  ...createPriceFile({ storeNumber: 1, day: 22 }, [createSauce(13)]),
  ...createPriceFile({ storeNumber: 2 }, [
    createSauce(0.5),
    createCoffee(20),
    { ItemCode: 5, ItemName: 'דמי משלוח', ItemPrice: 30 },
  ]),
  ...createPriceFile({ storeNumber: 3, day: '01' }),
  ...createPriceFile({ storeNumber: 4, day: 19 }),
  [`PriceFull${RAMI_LEVY}-4-202610200600.gz`]: '<html></html>',
  ...createPriceFile({ storeNumber: 5 }, [
    {
      ItemCode: 100,
      ItemName: 'עגבניה',
      bIsWeighted: 1,
      ItemPrice: 4.9,
      PriceUpdateDate: '2026-10-19',
    },
    {
      ItemCode: 101,
      ItemName: 'עגבניות',
      bIsWeighted: 1,
      ItemPrice: 7.9,
      PriceUpdateDate: '2025-01-01',
    },
  ]),
  ...createPriceFile({ storeNumber: 8 }),
  ...createPriceFile({ storeNumber: 39 }),
  ...createPriceFile({ storeNumber: 70 }),
  ...createPriceFile({ storeNumber: 71 }),
  [`PriceFull${RAMI_LEVY}-416-202610200600.xml`]: formatPriceFeed([createSauce(10)], {
    storeNumber: 134,
  }),
  [`PromoFull${RAMI_LEVY}-1-202610190600.xml`]: formatPromotionFeed([createDiscount('0007', 8)]),
  [`Promo${RAMI_LEVY}-1-202610200600.xml`]: formatPromotionFeed([createDiscount('7', 9)]),
  ...createPriceFile({ feedId: SHUFERSAL, storeNumber: 1 }, [
    createSauce(12, `0${SAUCE}`),
    { ItemCode: 8, ItemName: 'מסירה אישית', ItemPrice: 0.1 },
  ]),
  ...createPriceFile({ feedId: SHUFERSAL, storeNumber: 2 }),
  ...createPriceFile({ feedId: SHUFERSAL, storeNumber: 3 }, [createSauce(10), createCoffee(20)]),
  [`PromoFull${SHUFERSAL}-3-202610200600.xml`]: formatXml({
    Promos: {
      ChainID: SHUFERSAL,
      StoreID: 3,
      Sales: {
        Sale: [SAUCE, COFFEE].map((ItemCode) => ({
          ItemCode,
          PromotionID: 1,
          RewardType: 3,
          MinQty: 1,
          DiscountedPrice: 8,
        })),
      },
    },
  }),
  ...createPriceFile({ feedId: '7290172900007', storeNumber: 1 }),
  'download-report.json': JSON.stringify({ failedChainIds: ['victory'] }),
  'overrides.json': JSON.stringify({ 'rami-levy-71': { name: 'הנמל', lat: 32.0975, lng: 34.775 } }),
};

let options;
let report;
let catalog;

const findBranch = (id) => catalog.branches.find((branch) => branch.id === id);
const findOffer = async (branchId, barcode) =>
  (await catalog.readOffers(branchId)).find((offer) => offer.barcode === barcode);

beforeAll(async () => {
  const feedsDirectory = await writeFiles(FEED_FILES);
  options = {
    feedsDirectory,
    outputDirectory: await writeFiles({}),
    overridesPath: join(feedsDirectory, 'overrides.json'),
    cutoffTime: Date.parse('2026-10-21T20:59:59Z'),
  };
  report = await buildCatalog(options);
  catalog = await openBuiltCatalog(options.outputDirectory);
});

describe('prices', () => {
  test('a delta applies over the last full file before the cutoff', async () => {
    expect((await findOffer('rami-levy-1', SAUCE)).price).toBe(1100);
  });

  test('a zero price in a delta withdraws the item', async () => {
    expect(await findOffer('rami-levy-1', COFFEE)).toBeUndefined();
  });

  test('a promotion delta replaces the promotion with its id', async () => {
    expect((await findOffer('rami-levy-1', SAUCE)).promotions).toMatchObject([
      { bundlePrice: 900 },
    ]);
  });

  test('rows that share a promotion id each apply to their item', async () => {
    const offers = await catalog.readOffers('shufersal-3');
    expect(offers.map(({ promotions }) => promotions[0].bundlePrice)).toEqual([800, 800]);
  });

  test('a barcode with a leading zero is the same product', async () => {
    expect((await findOffer('shufersal-1', SAUCE)).price).toBe(1200);
  });

  test('outliers and non-products are dropped', async () => {
    expect(await catalog.readOffers('rami-levy-2')).toEqual([
      { barcode: COFFEE, price: 2000, promotions: [] },
    ]);
  });

  test('an entry at a nominal price is dropped', async () => {
    expect(await findOffer('shufersal-1', 'shufersal:8')).toBeUndefined();
  });

  test('dropped rows are counted by cause', () => {
    const { droppedCounts } = report.chains.find(({ chainId }) => chainId === 'rami-levy');
    expect(droppedCounts).toEqual({ zeroPrice: 1, outlier: 1, nonProduct: 1 });
  });

  test('of two codes for one vegetable, the later update gives the price', async () => {
    expect((await findOffer('rami-levy-5', 'produce:tomato')).price).toBe(490);
  });
});

describe('branches', () => {
  test('a branch has its location and the time of its latest file', () => {
    expect(findBranch('rami-levy-1')).toEqual({
      id: 'rami-levy-1',
      chainId: 'rami-levy',
      name: 'מרכז',
      address: 'דיזנגוף 50',
      city: 'תל אביב-יפו',
      lat: expect.closeTo(32.075, 2),
      lng: expect.closeTo(34.775, 2),
      locationPrecision: 'house',
      priceUpdatedAt: '2026-10-20T03:00:00.000Z',
    });
  });

  test("Shufersal's subchain 5 is the chain Be", () => {
    expect(findBranch('be-2').chainId).toBe('be');
  });

  test("the file name gives the store when the header's store is not listed", () => {
    expect(findBranch('rami-levy-416')).toBeDefined();
  });

  test('an override places an unlisted branch', () => {
    expect(findBranch('rami-levy-71')).toMatchObject({
      name: 'הנמל',
      lat: 32.0975,
      city: 'תל אביב-יפו',
    });
  });

  test.each([
    ['rami-levy-3', 'stale'],
    ['rami-levy-8', 'notGeocoded'],
    ['rami-levy-39', 'online'],
    ['rami-levy-70', 'unlisted'],
  ])('%s is left out as %s', (id, reason) => {
    expect(findBranch(id)).toBeUndefined();
    expect(report.omittedBranches).toContainEqual(expect.objectContaining({ id, reason }));
  });
});

describe('faults', () => {
  test('a corrupt file is reported with its cause', () => {
    expect(report.refusedFiles).toMatchObject([
      { message: expect.stringContaining('-4-202610200600.gz: an HTML page') },
    ]);
  });

  test('the full file before a corrupt one is used with its own date', () => {
    expect(findBranch('rami-levy-4').priceUpdatedAt).toBe('2026-10-19T03:00:00.000Z');
  });

  test('a failed download and a missing Stores file mark a chain as failed', () => {
    expect(catalog.failedChainIds).toEqual(['victory', 'super-pharm']);
  });
});

describe('building into an existing output directory', () => {
  test('keeps the previous catalog when no branch results', async () => {
    await buildCatalog({ ...options, feedsDirectory: await writeFiles({}) });
    const previousCatalog = await openBuiltCatalog(options.outputDirectory);
    expect(await previousCatalog.readOffers('be-2')).toHaveLength(1);
  });

  test('replaces the previous catalog and leaves none of its files', async () => {
    const outputDirectory = await writeFiles({ 'offers-AAAAAA/be-9.json.gz': '', 'notes.txt': '' });
    await buildCatalog({ ...options, outputDirectory, chainId: 'be' });
    const names = await readdir(outputDirectory, { recursive: true });
    expect(names.map((name) => name.replace(/^offers-\w+/, 'offers')).sort()).toEqual([
      'catalog.json.gz',
      'notes.txt',
      'offers',
      join('offers', 'be-2.json.gz'),
      'report.json',
    ]);
  });
});
