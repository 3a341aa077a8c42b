import { createMemoryStore } from '../../dev/fakes/createMemoryStore.js';
import {
  AS_OF,
  createBuiltCatalog,
  createRecord,
  DAY_MS,
  NOW,
} from '../../dev/testing/catalogFixtures.js';
import { publishCatalog } from './publishCatalog.js';

const PRICES = {
  'alpha-1': { 101: 590, 102: [1000, { description: 'ב-8', bundlePrice: 800 }] },
  'alpha-2': { 101: 590 },
  'beta-1': { 101: 610, 103: 250 },
};

let store;
let changedPaths;

beforeEach(() => {
  const memoryStore = createMemoryStore();
  store = {
    ...memoryStore,
    writeChanges(changes) {
      changedPaths.push(...changes.map((change) => change.path));
      return memoryStore.writeChanges(changes);
    },
  };
});

function publish(prices, { day = 0, failedChainIds = [], products, ...options } = {}) {
  const now = NOW + day * DAY_MS;
  const asOf = new Date(now).toISOString();
  changedPaths = [];
  const builtCatalog = createBuiltCatalog(prices, { asOf, failedChainIds, products });
  return publishCatalog({ builtCatalog, store, now, ...options });
}

const listChanged = (collection) =>
  changedPaths.filter((path) => path.startsWith(`${collection}/`));
const getPrice = (id) => store.documents.get(`prices/${id}`)?.price;

describe('documents', () => {
  test('has one document per chain, branch, product and price', async () => {
    const { version } = await publish(PRICES);

    expect(Object.fromEntries(store.documents)).toMatchObject({
      'chains/alpha': { id: 'alpha', name: 'רשת alpha', colour: '#123456' },
      'branches/beta-1': { chainId: 'beta', lat: 32.08, lng: 34.78, geohash: 'sv8wrryp8' },
      'products/103': { barcode: '103', name: 'מוצר 103' },
      'prices/alpha-1_102': {
        branchId: 'alpha-1',
        barcode: '102',
        price: '10.00',
        promoPrice: '8.00',
        promoDescription: 'ב-8',
        updatedAt: AS_OF,
      },
      'meta/snapshot': { version, manifestId: version, isPublishing: false },
    });
  });

  test('packs only skips the product and price documents', async () => {
    await publish(PRICES, { isPacksOnly: true });

    expect(new Set(changedPaths.map((path) => path.split('/')[0]))).toEqual(
      new Set(['packs', 'chains', 'branches']),
    );
  });

  test('documentVersion stays at the last full publish', async () => {
    const { version } = await publish(PRICES);
    await publish(PRICES, { day: 1, isPacksOnly: true });

    const snapshot = store.documents.get('meta/snapshot');
    expect(snapshot.documentVersion).toBe(version);
    expect(snapshot.version).not.toBe(version);
  });

  test('a catalog without prices is refused', async () => {
    await expect(publish({ 'alpha-1': {} })).rejects.toThrow('no branch with prices');
    expect(store.documents.size).toBe(0);
  });
});

describe('only changes are written', () => {
  test('the same catalog keeps its version and writes nothing', async () => {
    const { version } = await publish(PRICES);

    expect(await publish(PRICES)).toMatchObject({ version, writeCount: 0, deleteCount: 0 });
  });

  test('one changed price writes one price document', async () => {
    await publish(PRICES);
    await publish({ ...PRICES, 'alpha-2': { 101: 640 } }, { day: 1 });

    expect([...listChanged('prices'), ...listChanged('products')]).toEqual(['prices/alpha-2_101']);
  });

  test('the documents of a closed branch and a delisted item are deleted', async () => {
    await publish(PRICES);
    await publish({ 'alpha-1': PRICES['alpha-1'], 'beta-1': { 101: 610 } });

    expect(await store.listDocumentIds('branches')).toEqual(['alpha-1', 'beta-1']);
    expect(await store.listDocumentIds('prices')).toEqual([
      'alpha-1_101',
      'alpha-1_102',
      'beta-1_101',
    ]);
  });

  test('a full publish catches up with earlier publishes of packs only', async () => {
    await publish(PRICES);
    await publish({ ...PRICES, 'alpha-2': { 101: 640 } }, { day: 1, isPacksOnly: true });
    await publish({ ...PRICES, 'alpha-2': { 101: 640 } }, { day: 5, isPacksOnly: true });
    await publish({ ...PRICES, 'alpha-2': { 101: 640 } }, { day: 6 });

    expect(getPrice('alpha-2_101')).toBe('6.40');
  });
});

describe('a chain keeps its last good prices', () => {
  const BETA_ONLY = { 'beta-1': { 101: 620, 103: 250 } };
  const SHRUNK = { ...BETA_ONLY, 'alpha-1': { 101: 1 } };

  beforeEach(() => publish(PRICES));

  test.each([
    ['failed', BETA_ONLY, { failedChainIds: ['alpha'] }],
    ['shrank', SHRUNK, {}],
    ['skipped', SHRUNK, { onlyChainId: 'beta' }],
  ])('with their true date when its status is %s', async (status, prices, options) => {
    const { chainSummaries } = await publish(prices, { day: 1, ...options });

    expect(chainSummaries).toEqual([
      { chainId: 'alpha', status, branchCount: 2, priceCount: 3 },
      { chainId: 'beta', status: 'built', branchCount: 1, priceCount: 2 },
    ]);
    expect(listChanged('prices')).toEqual(['prices/beta-1_101']);
    expect(store.documents.get('branches/alpha-1').priceUpdatedAt).toBe(AS_OF);
  });

  test('only in the branches that a failed download did not update', async () => {
    const prices = { ...BETA_ONLY, 'alpha-2': { 101: 640 } };

    const { chainSummaries } = await publish(prices, { day: 1, failedChainIds: ['alpha'] });

    expect(chainSummaries[0]).toMatchObject({ status: 'partial', branchCount: 2 });
    expect([getPrice('alpha-1_101'), getPrice('alpha-2_101')]).toEqual(['5.90', '6.40']);
    expect(store.documents.get('branches/alpha-1').priceUpdatedAt).toBe(AS_OF);
  });

  test('when the files of a failed download are no newer', async () => {
    await publish({ ...PRICES, 'alpha-2': { 101: 640 } }, { failedChainIds: ['alpha'] });

    expect(getPrice('alpha-2_101')).toBe('5.90');
  });

  test('for 14 days at most', async () => {
    await publish(BETA_ONLY, { day: 15, failedChainIds: ['alpha'] });

    expect(await store.listDocumentIds('branches')).toEqual(['beta-1']);
  });

  test('unless the operator allows it to shrink', async () => {
    await publish(SHRUNK, { day: 1, canShrink: true });

    expect(getPrice('alpha-1_101')).toBe('0.01');
  });
});

test.each([
  ['failed', {}, { failedChainIds: ['alpha', 'beta'] }],
  ['shrank', {}, {}],
  ['failed', { 'gamma-1': {} }, { failedChainIds: ['alpha', 'beta'] }],
])(
  'a publish that keeps every chain as %s changes nothing: %j',
  async (status, prices, options) => {
    await publish(PRICES);
    const documentsBefore = new Map(store.documents);

    await expect(publish(prices, { day: 1, ...options })).rejects.toThrow(
      `nothing was published (alpha: ${status}, beta: ${status})`,
    );
    expect(store.documents).toEqual(documentsBefore);
  },
);

test('a build older than the published one is refused', async () => {
  await publish(PRICES, { day: 1 });

  await expect(publish(PRICES)).rejects.toThrow(`The build of ${AS_OF} is older`);
  expect(changedPaths).toEqual([]);
});

test('a build dated in the future does not block the next one', async () => {
  await publish(PRICES, { day: 365, now: NOW });

  await publish({ ...PRICES, 'alpha-2': { 101: 640 } }, { day: 1 });

  expect(getPrice('alpha-2_101')).toBe('6.40');
});

test('a chain that the build lacks cannot be selected', async () => {
  await expect(publish(PRICES, { onlyChainId: 'gamma' })).rejects.toThrow('no chain "gamma"');
});

describe('packs', () => {
  const createPrices = (price) => createRecord(100, (index) => [1000 + index, price]);
  const WIDE_PRICES = { 'alpha-1': createPrices(500), 'alpha-2': createPrices(500) };
  const options = { isPacksOnly: true };

  beforeEach(() => publish(WIDE_PRICES, options));

  test('a chain-wide change of a few prices writes only the branch, directory and root packs', async () => {
    const prices = { ...createPrices(500), 1000: 550 };
    await publish({ 'alpha-1': prices, 'alpha-2': prices }, options);

    expect(listChanged('packs')).toHaveLength(3);
  });

  test("a change of most prices replaces the chain's base too", async () => {
    await publish({ 'alpha-1': createPrices(600), 'alpha-2': createPrices(600) }, options);

    // The branch pack is the same as before: every item has the base's first offer.
    expect(listChanged('packs')).toHaveLength(2);
  });

  test('a replaced version stays for the grace period and is then removed', async () => {
    const { manifestId } = store.documents.get('meta/snapshot');
    await publish(WIDE_PRICES, { ...options, day: 1 });
    await publish(WIDE_PRICES, { ...options, day: 2 });
    expect(store.documents.has(`packs/${manifestId}`)).toBe(true);

    await publish(WIDE_PRICES, { ...options, day: 3 });
    expect(store.documents.has(`packs/${manifestId}`)).toBe(false);
  });
});

test('of two overlapping publishes, the one that started first fails', async () => {
  await publish(PRICES);
  const slowCatalog = createBuiltCatalog(PRICES);
  let otherPublish;
  const builtCatalog = {
    ...slowCatalog,
    async readOffers(branchId) {
      await (otherPublish ??= publish({ ...PRICES, 'alpha-2': { 101: 640 } }));
      return slowCatalog.readOffers(branchId);
    },
  };

  await expect(publishCatalog({ builtCatalog, store })).rejects.toThrow('Another publish');
  expect(store.documents.get('meta/snapshot').version).toBe((await otherPublish).version);
});

test('the next publish repairs the documents that an overlapping publish wrote late', async () => {
  const createPrices = (price) => ({ 'alpha-1': { 101: price }, 'alpha-2': { 101: price } });
  await publish(createPrices(500));
  const slowStore = {
    ...store,
    async writeChanges(changes) {
      if (changes[0]?.path === 'prices/alpha-2_101') {
        await publish(createPrices(700));
      }
      return store.writeChanges(changes);
    },
  };
  await expect(publish(createPrices(600), { store: slowStore })).rejects.toThrow('Another publish');

  await publish(createPrices(700));

  expect(getPrice('alpha-2_101')).toBe('7.00');
});
