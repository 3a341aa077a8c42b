import { setLogLevel } from 'firebase/firestore/lite';
import { createFirestoreStore } from '../../../catalog/publish/firestoreStore.js';
import { publishCatalog } from '../../../catalog/publish/publishCatalog.js';
import { allocatePorts } from '../../../dev/emulators/allocatePorts.js';
import { createEmulatorApp } from '../../../dev/emulators/connectEmulators.js';
import { createTestApp } from '../../../dev/emulators/testHelpers.js';
import { createBuiltCatalog, createRecord } from '../../../dev/testing/catalogFixtures.js';
import { openPhone, removeManifest } from '../../../dev/testing/catalogHarness.js';
import { recordFetch } from '../../../dev/testing/recordFetch.js';
import { createFirestoreSource } from './createFirestoreSource.js';

const PROJECT_IDS = { packs: 'demo-sync-packs', documents: 'demo-sync-documents' };
const BUNDLE = { description: '2 ב-10', bundleQuantity: 2, bundlePrice: 1000, maxQuantity: 4 };
const CLUB = { description: 'מועדון', bundlePrice: 450, condition: 'club' };

// 32 branches make two batches, and the first batch's 2,040 prices make two pages.
const CATALOG = createBuiltCatalog({
  ...createRecord(32, (branchIndex) => [
    `${branchIndex < 20 ? 'alpha' : 'beta'}-${branchIndex}`,
    {
      ...createRecord(66, (index) => [
        7290000000000 + index + branchIndex,
        500 + (index % 3) * branchIndex,
      ]),
      101: [700, BUNDLE, ...(branchIndex % 2 === 0 ? [CLUB] : [])],
      'produce:tomato': [690, { description: `ב-${branchIndex}`, bundlePrice: 590 }],
    },
  ]),
  'alpha-900': { 101: 710 },
});

const openLayout = (layout) => openPhone(createFirestoreSource(createTestApp(PROJECT_IDS[layout])));

async function recordRequests(operation) {
  const recorder = recordFetch();
  await operation().finally(recorder.stop);
  return recorder.requests;
}

beforeAll(async () => {
  // The SDK logs each request that fails, and two tests expect a failure.
  setLogLevel('silent');
  for (const [layout, projectId] of Object.entries(PROJECT_IDS)) {
    const store = createFirestoreStore(projectId);
    await publishCatalog({ builtCatalog: CATALOG, store, isPacksOnly: layout === 'packs' });
    if (layout === 'documents') {
      await removeManifest(store);
    }
    await store.close();
  }
});

test('both layouts give exactly the same local rows', async () => {
  const packPhone = await openLayout('packs');
  const documentPhone = await openLayout('documents');

  await packPhone.sync();
  await documentPhone.sync();

  expect(Object.keys(await packPhone.readPrices('101'))).toHaveLength(32);
  expect(await documentPhone.dumpRows()).toEqual(await packPhone.dumpRows());
});

describe.each(Object.keys(PROJECT_IDS))('privacy with %s', (layout) => {
  test('two positions in one cell send identical requests, all to Firestore', async () => {
    const firstPhone = await openLayout(layout);
    const secondPhone = await openLayout(layout);

    const first = await recordRequests(() =>
      firstPhone.sync({ lat: 32.0771, lng: 34.7771, radiusKm: 1 }),
    );
    const second = await recordRequests(() =>
      secondPhone.sync({ lat: 32.0931, lng: 34.7961, radiusKm: 1 }),
    );

    expect(first.length).toBeGreaterThan(5);
    expect(second).toEqual(first);
    expect(new Set(first.map(({ url }) => new URL(url).host))).toEqual(
      new Set([process.env.FIRESTORE_EMULATOR_HOST]),
    );
  });

  test('scanning and searching send nothing, and change no later request', async () => {
    const idlePhone = await openLayout(layout);
    const usedPhone = await openLayout(layout);
    await idlePhone.sync();
    await usedPhone.sync();
    const location = { lat: 32.8, lng: 35, radiusKm: 5 };

    const idleRequests = await recordRequests(() => idlePhone.sync(location));
    const usedRequests = await recordRequests(async () => {
      await usedPhone.catalog.getProducts(['101', '999']);
      await usedPhone.catalog.getOffers(['101', '999']);
      await usedPhone.catalog.searchProducts({ query: 'מוצר', branchIds: ['beta-20'], limit: 5 });
      await usedPhone.catalog.getBranchProducts({ branchId: 'beta-20', limit: 5 });
      await usedPhone.sync(location);
    });

    expect(usedRequests).toEqual(idleRequests);
  });
});

test("the rules' refusal has the code refused", async () => {
  const source = createFirestoreSource(createTestApp(PROJECT_IDS.packs));

  await expect(source.getPack('parent/children/child')).rejects.toMatchObject({ code: 'refused' });
});

test('an unreachable server has the code network', async () => {
  const { firestore: unusedPort } = await allocatePorts({});
  const app = createEmulatorApp({
    host: '127.0.0.1',
    firestorePort: unusedPort,
    functionsPort: unusedPort,
  });
  const phone = await openPhone(createFirestoreSource(app));

  await expect(phone.sync()).rejects.toMatchObject({ code: 'network' });
});
