import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createCatalog } from '../../src/services/createCatalog.js';
import { createFakeCatalogSource } from '../fakes/createFakeCatalogSource.js';
import { createNodeSqlite } from '../fakes/createNodeSqlite.js';
import { createThreeBatchCatalog, DAY_MS, NOW, TEL_AVIV } from './catalogFixtures.js';

const TABLES = ['chains', 'branches', 'products', 'promotion_sets', 'offers'];

const cleanups = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
});

/** Returns a directory that is deleted after the test. */
export function createTestDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'salsala-catalog-'));
  cleanups.push(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Adds `intercept(name, sql)`, which runs before each database call and may throw. */
function createInterceptedSqlite(directory) {
  const nodeSqlite = createNodeSqlite(directory);
  const sqlite = {
    ...nodeSqlite,
    intercept: () => {},
    async open(file) {
      const database = await nodeSqlite.open(file);
      return {
        ...database,
        async execute(sql, params) {
          await sqlite.intercept(file.name, sql);
          return database.execute(sql, params);
        },
        async executeBatch(statements) {
          await sqlite.intercept(file.name, statements[0][0]);
          return database.executeBatch(statements);
        },
      };
    },
  };
  return sqlite;
}

/** Opens a catalog on real SQLite files, and closes it after the test. */
export async function openPhone(source, directory = createTestDirectory()) {
  const sqlite = createInterceptedSqlite(directory);
  const clock = { now: NOW, getNow: () => clock.now };
  const catalog = await createCatalog({ sqlite, catalogSource: source, clock });
  cleanups.push(catalog.close);
  return {
    catalog,
    source,
    sqlite,
    clock,
    directory,
    sync: (location = TEL_AVIV, onProgress) => catalog.sync({ location, onProgress }),
    listFiles: () => readdirSync(directory).sort(),

    /** Resolves to `{ branchId: price }` for one barcode. */
    async readPrices(barcode) {
      const offers = (await catalog.getOffers([barcode])).get(barcode) ?? [];
      return Object.fromEntries(offers.map((offer) => [offer.branchId, offer.price]));
    },

    /** Resolves to every row of the current snapshot's data tables. */
    async dumpRows() {
      const name = readdirSync(directory).find((fileName) => fileName.startsWith('catalog-'));
      const database = await sqlite.open({ name });
      const rows = await Promise.all(
        TABLES.map((table) => database.execute(`SELECT * FROM ${table}`)),
      );
      await database.close();
      return rows;
    },
  };
}

/** Publishes `builtCatalog`, syncs a new phone in Tel Aviv and clears the recorded requests. */
export async function openSyncedPhone(builtCatalog, publishOptions) {
  const phone = await openPhone(await createFakeCatalogSource(builtCatalog, publishOptions));
  await phone.sync();
  phone.source.requests.length = 0;
  return phone;
}

/** Leaves only the one-document-per-price layout visible in the publisher's `store`. */
export async function removeManifest(store) {
  const { version, publishedAt } = await store.getDocument('meta/snapshot');
  await store.writeChanges([{ path: 'meta/snapshot', data: { version, publishedAt } }]);
}

/** Makes `source` hold its answers to requests that match `shouldHold`, until `release()`. */
export function holdRequests(source, shouldHold) {
  let release;
  const released = new Promise((resolve) => {
    release = resolve;
  });
  const reached = new Promise((resolve) => {
    source.setInterceptor(async (request) => {
      if (shouldHold(request)) {
        resolve();
        await released;
      }
    });
  });
  return { reached, release };
}

/** Resolves to a phone whose prices end in 1, while the published ones end in 2. */
export async function openOutdatedPhone(layout = 'packs') {
  const phone = await openSyncedPhone(createThreeBatchCatalog(1));
  await phone.source.publish(createThreeBatchCatalog(2), { isPacksOnly: layout === 'packs' });
  if (layout === 'documents') {
    await removeManifest(phone.source.store);
  }
  phone.clock.now += DAY_MS;
  return phone;
}

/** Resolves to the snapshot and a summary of the prices of `createThreeBatchCatalog`. */
export async function readState({ catalog, readPrices }) {
  const prices = [await readPrices('101'), await readPrices('102')].flatMap(Object.values);
  return {
    snapshot: await catalog.getSnapshot(),
    priceCount: prices.length,
    lastDigits: [...new Set(prices.map((price) => price % 10))],
  };
}
