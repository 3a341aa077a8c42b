import { statSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { createFakeCatalogSource } from '../../dev/fakes/createFakeCatalogSource.js';
import {
  AS_OF,
  createBuiltCatalog,
  createRecord,
  createThreeBatchCatalog,
  DAY_MS,
  HAIFA,
  TEL_AVIV,
} from '../../dev/testing/catalogFixtures.js';
import { holdRequests, openPhone, openSyncedPhone } from '../../dev/testing/catalogHarness.js';

const PRICES = {
  'alpha-1': { 101: 590, 102: 1000 },
  'alpha-2': { 101: 640 },
  'beta-900': { 101: 610, 103: 250 },
};

describe('a first sync', () => {
  test('has every chain, and only the branches and products of the area', async () => {
    const { catalog } = await openSyncedPhone(createBuiltCatalog(PRICES));

    expect(await catalog.getSnapshot()).toMatchObject({
      lastSyncAt: AS_OF,
      chains: [{ id: 'alpha' }, { id: 'beta' }],
      branches: [
        { id: 'alpha-1', productCount: 2 },
        { id: 'alpha-2', productCount: 1 },
      ],
    });
    expect([...(await catalog.getProducts(['101', '102', '103'])).keys()]).toEqual(['101', '102']);
  });

  test('far from any branch gives an empty snapshot', async () => {
    const phone = await openPhone(await createFakeCatalogSource(createBuiltCatalog(PRICES)));

    expect(await phone.sync({ lat: 30.6, lng: 34.8, radiusKm: 5 })).toMatchObject({ branches: [] });
  });

  test('reports rising progress, up to every branch and chain', async () => {
    const phone = await openPhone(await createFakeCatalogSource(createThreeBatchCatalog(1)));
    const reports = [];

    await phone.sync(TEL_AVIV, (progress) => reports.push(progress));

    const fractions = reports.map((report) => report.fraction);
    expect(fractions).toEqual(fractions.toSorted((first, second) => first - second));
    expect(new Set(fractions).size).toBeGreaterThan(30);
    expect(reports.at(-1)).toMatchObject({
      fraction: 1,
      completedBranchCount: 70,
      branchCount: 70,
      completedChainIds: ['alpha', 'beta'],
    });
  });

  test('is still there after a restart without a network', async () => {
    const phone = await openSyncedPhone(createBuiltCatalog(PRICES));
    await phone.catalog.close();

    const restarted = await openPhone(null, phone.directory);

    expect(await restarted.readPrices('101')).toEqual({ 'alpha-1': 590, 'alpha-2': 640 });
  });

  test('of a project without a catalog fails as unpublished', async () => {
    const phone = await openPhone(await createFakeCatalogSource());

    await expect(phone.sync()).rejects.toMatchObject({ code: 'unpublished' });
  });
});

test('before the first sync every query is empty', async () => {
  const { catalog } = await openPhone(null);

  expect(await catalog.getSnapshot()).toBeNull();
  expect(await catalog.getOffers(['101'])).toEqual(new Map());
  expect(await catalog.searchProducts({ query: 'חלב', branchIds: [], limit: 5 })).toEqual([]);
});

describe('a refresh', () => {
  test('reads one document and renews lastSyncAt when nothing changed', async () => {
    const phone = await openSyncedPhone(createBuiltCatalog(PRICES));
    phone.clock.now += DAY_MS;

    const { lastSyncAt } = await phone.sync();

    expect(phone.source.requests).toEqual([{ method: 'getMeta', args: [] }]);
    expect(lastSyncAt).toBe('2027-01-11T04:00:00.000Z');
  });

  test('downloads only the changed branch, the directory and the root', async () => {
    const phone = await openSyncedPhone(createBuiltCatalog(PRICES));
    await phone.source.publish(createBuiltCatalog({ ...PRICES, 'alpha-2': { 101: 690 } }));

    await phone.sync();

    expect(phone.source.requests.filter(({ method }) => method === 'getPack')).toHaveLength(3);
    expect(await phone.readPrices('101')).toEqual({ 'alpha-1': 590, 'alpha-2': 690 });
  });

  test('replaces a renamed product, whose new record is in an added pack', async () => {
    const prices = { 'alpha-1': createRecord(20, (index) => [100 + index, 500]) };
    const phone = await openSyncedPhone(createBuiltCatalog(prices));
    await phone.source.publish(createBuiltCatalog(prices, { products: { 101: { name: 'חלב' } } }));

    await phone.sync();

    const products = await phone.catalog.getProducts(['100', '101']);
    expect([...products.values()].map((product) => product.name)).toEqual(['מוצר 100', 'חלב']);
  });

  test('in another city removes the old branches and their packs from disk', async () => {
    const largeBranch = createRecord(20_000, (index) => [1000 + index * index, 100 + index]);
    const phone = await openSyncedPhone(createBuiltCatalog({ ...PRICES, 'alpha-3': largeBranch }));
    const getCacheSize = () => statSync(join(phone.directory, 'packs.db')).size;
    const sizeBefore = getCacheSize();

    await phone.sync(HAIFA);

    expect(await phone.readPrices('101')).toEqual({ 'beta-900': 610 });
    expect(phone.listFiles()).toEqual(['catalog-b.db', 'packs.db']);
    expect(getCacheSize()).toBeLessThan(sizeBefore / 4);
  });
});

test('a newer sync supersedes a running one without waiting for its answer', async () => {
  const phone = await openPhone(await createFakeCatalogSource(createBuiltCatalog(PRICES)));
  const { reached } = holdRequests(phone.source, () => phone.source.requests.length === 5);
  const firstResult = phone.sync(TEL_AVIV).catch((error) => error);
  await reached;

  await phone.sync(HAIFA);

  expect(await firstResult).toMatchObject({ code: 'cancelled' });
  expect(await phone.readPrices('101')).toEqual({ 'beta-900': 610 });
});

test('a phone has exactly the published offers after any two publishes', async () => {
  const promotions = fc.record({
    description: fc.constantFrom('', '2 ב-10', 'מ"ל\n\\ 😀'),
    bundlePrice: fc.constantFrom(0, 990),
    condition: fc.constantFrom(null, 'club'),
    endsAt: fc.constantFrom(null, AS_OF),
  });
  const offers = fc
    .tuple(fc.constantFrom(1, 590, 590, 590, 1_234_567), fc.array(promotions, { maxLength: 2 }))
    .map((terms) => terms.flat());
  const barcodes = [
    '7',
    '101',
    '7290000176420',
    '99999999999999999999',
    'alpha:12',
    'produce:tomato',
  ];
  const catalogs = fc
    .dictionary(
      fc.constantFrom('alpha-1', 'alpha-2', 'alpha-3', 'alpha-4', 'beta-1', 'beta-2'),
      fc.dictionary(fc.constantFrom(...barcodes), offers, { minKeys: 1 }),
      { minKeys: 1 },
    )
    .map((prices) => createBuiltCatalog(prices));

  await fc.assert(
    fc.asyncProperty(catalogs, catalogs, async (first, second) => {
      const phone = await openSyncedPhone(first);
      await phone.source.publish(second);
      await phone.sync();

      const localOffers = [...(await phone.catalog.getOffers(barcodes))].flatMap(
        ([barcode, list]) => list.map((offer) => ({ barcode, ...offer })),
      );
      const expectedOffers = await Promise.all(
        second.branches.map(async ({ id }) =>
          (await second.readOffers(id)).map((offer) => ({ branchId: id, ...offer })),
        ),
      );
      expect(new Set(localOffers)).toEqual(new Set(expectedOffers.flat()));
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('a chain whose 200 branches all differ keeps each price apart', async () => {
  const phone = await openSyncedPhone(
    createBuiltCatalog(createRecord(200, (index) => [`alpha-${index}`, { 101: 500 + index }])),
  );

  expect(await phone.readPrices('101')).toEqual(
    createRecord(200, (index) => [`alpha-${index}`, 500 + index]),
  );
});

test('a chain that needs several packs of each kind arrives whole', async () => {
  const prices = createRecord(6500, (index) => [
    1000 + index,
    [500 + index, { description: `מבצע ${index}`, bundlePrice: 400 + index }],
  ]);
  const builtCatalog = createBuiltCatalog({ 'alpha-1': prices });
  const { catalog } = await openSyncedPhone(builtCatalog);

  const rows = await catalog.getBranchProducts({ branchId: 'alpha-1', limit: 7000 });

  expect(
    rows.map(({ product, offer: { price, promotions } }) => ({
      barcode: product.barcode,
      price,
      promotions,
    })),
  ).toEqual(await builtCatalog.readOffers('alpha-1'));
});
