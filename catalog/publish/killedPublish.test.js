import { createFakeCatalogSource } from '../../dev/fakes/createFakeCatalogSource.js';
import { createBuiltCatalog } from '../../dev/testing/catalogFixtures.js';
import { openPhone } from '../../dev/testing/catalogHarness.js';

const OLD_CATALOG = createBuiltCatalog({
  'alpha-1': { 101: 500, 102: 700 },
  'beta-1': { 101: 510 },
});
const NEW_CATALOG = createBuiltCatalog({
  'alpha-1': { 101: 600, 103: 900 },
  'beta-1': { 101: 610 },
});
const OLD_PRICES = { 'alpha-1': 500, 'beta-1': 510 };
const NEW_PRICES = { 'alpha-1': 600, 'beta-1': 610 };

/** Returns `store` with every write after the first `writeLimit` failing. */
function limitWrites(store, writeLimit) {
  let writeCount = 0;
  function countWrite() {
    writeCount += 1;
    if (writeCount > writeLimit) {
      throw new Error('Killed');
    }
  }
  return {
    ...store,
    async writeChanges(changes) {
      for (const change of changes) {
        countWrite();
        await store.writeChanges([change]);
      }
    },
    async runTransaction(path, getChanges) {
      countWrite();
      await store.runTransaction(path, getChanges);
    },
  };
}

/** Resolves to a source for each write at which a publish of NEW_CATALOG can be killed. */
async function createKilledSources() {
  const sources = [];
  for (let isFinished = false; !isFinished;) {
    const source = await createFakeCatalogSource(OLD_CATALOG, { isPacksOnly: false });
    const store = limitWrites(source.store, sources.length);
    isFinished = await source.publish(NEW_CATALOG, { store, isPacksOnly: false }).then(
      () => true,
      (error) => (error.message === 'Killed' ? false : Promise.reject(error)),
    );
    sources.push(source);
  }
  return sources;
}

test('a phone gets the old prices until the last write, and then the new', async () => {
  const pricesByKillPoint = [];
  for (const source of await createKilledSources()) {
    const phone = await openPhone(source);
    await phone.sync();
    pricesByKillPoint.push(await phone.readPrices('101'));
  }

  expect(pricesByKillPoint.length).toBeGreaterThan(10);
  expect(pricesByKillPoint).toEqual([...pricesByKillPoint.slice(1).fill(OLD_PRICES), NEW_PRICES]);
});

test('the next publish repairs the documents, even those that return to their old value', async () => {
  const { store: expected } = await createFakeCatalogSource(OLD_CATALOG, { isPacksOnly: false });

  for (const source of await createKilledSources()) {
    await source.publish(OLD_CATALOG, { isPacksOnly: false });

    expect(await source.store.getCollection('prices')).toEqual(
      await expected.getCollection('prices'),
    );
  }
});
