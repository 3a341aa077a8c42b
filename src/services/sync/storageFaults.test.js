import { cpSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createNodeSqlite } from '../../../dev/fakes/createNodeSqlite.js';
import { createThreeBatchCatalog, TEL_AVIV } from '../../../dev/testing/catalogFixtures.js';
import {
  createTestDirectory,
  openOutdatedPhone,
  openPhone,
  openSyncedPhone,
  readState,
} from '../../../dev/testing/catalogHarness.js';
import { createCatalog } from '../createCatalog.js';

const NEW_PRICES = { priceCount: 140, lastDigits: [2] };
const PAGE_SIZE = 4096;

/** Resolves to a copy of the phone's files from before each database call of one sync. */
async function captureKillPoints(phone) {
  const directories = [];
  phone.sqlite.intercept = () => {
    directories.push(createTestDirectory());
    cpSync(phone.directory, directories.at(-1), { recursive: true });
  };
  await phone.sync();
  phone.sqlite.intercept = () => {};
  return directories;
}

async function restartAfter(phone, changeFiles) {
  await phone.catalog.close();
  changeFiles((name) => join(phone.directory, name));
  return openPhone(phone.source, phone.directory);
}

describe.each(['packs', 'documents'])('with %s', (layout) => {
  test('a process killed at any step restarts with the whole old or the whole new snapshot', async () => {
    const phone = await openOutdatedPhone(layout);
    const oldState = await readState(phone);
    const directories = await captureKillPoints(phone);
    const states = [];

    for (const directory of directories) {
      const restarted = await openPhone(phone.source, directory);
      states.push(await readState(restarted));
      expect(restarted.listFiles().filter((name) => name.startsWith('catalog'))).toHaveLength(1);
    }

    const distinctStates = [...new Set(states.map((state) => JSON.stringify(state)))];
    expect(distinctStates.map((state) => JSON.parse(state))).toEqual([
      oldState,
      await readState(phone),
    ]);
  });

  test('a disk that fills at any write keeps the old snapshot and frees the partial one', async () => {
    const phone = await openOutdatedPhone(layout);
    const stateBefore = await readState(phone);
    let writeLimit = 0;

    for (; ; writeLimit += 1) {
      let writeCount = 0;
      phone.sqlite.intercept = (_, sql) => {
        if (/^(INSERT|CREATE|DELETE)/.test(sql) && (writeCount += 1) > writeLimit) {
          throw new Error('database or disk is full');
        }
      };
      const error = await phone.sync().then(
        () => null,
        (failure) => failure,
      );
      if (error === null) {
        break;
      }
      expect(error.code).toBe('storage');
      expect(await readState(phone)).toEqual(stateBefore);
      expect(phone.listFiles()).toEqual(['catalog-a.db', 'packs.db']);
    }

    expect(writeLimit).toBeGreaterThan(8);
    expect(await readState(phone)).toMatchObject(NEW_PRICES);
  });
});

test('a query that spans the switch answers wholly from the old snapshot', async () => {
  const phone = await openOutdatedPhone();
  let syncResult;
  phone.sqlite.intercept = async (_, sql) => {
    if (sql.includes('FROM promotion_sets') && syncResult === undefined) {
      const { version } = await phone.catalog.getSnapshot();
      syncResult = phone.sync();
      while ((await phone.catalog.getSnapshot()).version === version) {
        await new Promise((resolve) => setTimeout(resolve, 1));
      }
    }
  };

  expect(await phone.readPrices('101')).toMatchObject({ 'alpha-0': 501, 'beta-69': 501 });
  await syncResult;
});

test('syncs that fail on a full disk do not grow the pack cache', async () => {
  const phone = await openSyncedPhone(createThreeBatchCatalog(1));
  const cache = await createNodeSqlite(phone.directory).open({ name: 'packs.db' });
  const countPacks = async () => (await cache.execute('SELECT id FROM packs')).length;
  const packCount = await countPacks();
  phone.sqlite.intercept = (_, sql) => {
    if (sql.startsWith('INSERT INTO products')) {
      throw new Error('database or disk is full');
    }
  };

  for (const lastDigit of [2, 3]) {
    await phone.source.publish(createThreeBatchCatalog(lastDigit));
    await expect(phone.sync()).rejects.toMatchObject({ code: 'storage' });
  }

  expect(await countPacks()).toBe(packCount);
  await cache.close();
});

describe('a snapshot that is locked at start', () => {
  async function openLockedCatalog(phone) {
    await phone.catalog.close();
    phone.sqlite.intercept = (_, sql) => {
      if (sql.includes('sqlite_master')) {
        throw new Error('database is locked');
      }
    };
    return createCatalog({ sqlite: phone.sqlite, catalogSource: phone.source, clock: phone.clock });
  }

  test('is there at the next start', async () => {
    const phone = await openSyncedPhone(createThreeBatchCatalog(2));

    await (await openLockedCatalog(phone)).close();

    expect(await readState(await openPhone(null, phone.directory))).toMatchObject(NEW_PRICES);
  });

  test('survives a sync that fails', async () => {
    const phone = await openSyncedPhone(createThreeBatchCatalog(2));
    const catalog = await openLockedCatalog(phone);

    await expect(catalog.sync({ location: TEL_AVIV })).rejects.toMatchObject({ code: 'storage' });
    await catalog.close();

    expect(await readState(await openPhone(null, phone.directory))).toMatchObject(NEW_PRICES);
  });
});

describe('a corrupt catalog database', () => {
  test.each([
    ['overwritten', (path) => writeFileSync(path, 'x'.repeat(2 * PAGE_SIZE))],
    ['truncated', (path) => truncateSync(path, 3 * PAGE_SIZE)],
  ])('that is %s starts empty, and is rebuilt from the cached packs', async (_, corrupt) => {
    const phone = await restartAfter(await openSyncedPhone(createThreeBatchCatalog(2)), (getPath) =>
      corrupt(getPath('catalog-a.db')),
    );
    expect(await phone.catalog.getSnapshot()).toBeNull();

    await phone.sync();

    expect(phone.source.requests).toEqual([{ method: 'getMeta', args: [] }]);
    expect(await readState(phone)).toMatchObject(NEW_PRICES);
  });

  test('with damaged JSON is rebuilt by the next sync', async () => {
    const phone = await openSyncedPhone(createThreeBatchCatalog(2));
    const database = await phone.sqlite.open({ name: 'catalog-a.db' });
    await database.execute('UPDATE offers SET variants = substr(variants, 2)');
    await database.close();
    await expect(phone.readPrices('101')).rejects.toThrow();

    await phone.sync();

    expect(await readState(phone)).toMatchObject(NEW_PRICES);
  });

  test('that a query discovers is dropped, so the next sync rebuilds it', async () => {
    const syncedPhone = await openSyncedPhone(createThreeBatchCatalog(2));
    const database = await syncedPhone.sqlite.open({ name: 'catalog-a.db' });
    const [{ rootpage }] = await database.execute(
      "SELECT rootpage FROM sqlite_master WHERE name = 'offers'",
    );
    await database.close();
    const phone = await restartAfter(syncedPhone, (getPath) => {
      const bytes = readFileSync(getPath('catalog-a.db'));
      writeFileSync(
        getPath('catalog-a.db'),
        bytes.fill(0xff, (rootpage - 1) * PAGE_SIZE, rootpage * PAGE_SIZE),
      );
    });

    await expect(phone.readPrices('101')).rejects.toMatchObject({ code: 'storage' });
    expect(await phone.catalog.getSnapshot()).toBeNull();

    await phone.sync();
    expect(await readState(phone)).toMatchObject(NEW_PRICES);
  });
});

describe('a corrupt pack cache', () => {
  test.each([
    ['file', (bytes) => bytes.fill(0xff)],
    ['table', (bytes) => bytes.fill(0xff, 2 * PAGE_SIZE)],
    ['pack', (bytes) => Buffer.from(bytes.toString('latin1').replaceAll('.0:', '.1:'), 'latin1')],
  ])('with a damaged %s is downloaded again', async (_, corrupt) => {
    const phone = await restartAfter(await openSyncedPhone(createThreeBatchCatalog(2)), (getPath) =>
      writeFileSync(getPath('packs.db'), corrupt(readFileSync(getPath('packs.db')))),
    );

    await phone.sync({ lat: 32.08, lng: 34.78, radiusKm: 3 });

    expect(phone.source.requests.length).toBeGreaterThan(1);
    expect(await readState(phone)).toMatchObject(NEW_PRICES);
  });
});

test('an erased catalog can sync again', async () => {
  const phone = await openOutdatedPhone();
  await phone.catalog.erase();

  await phone.sync();

  expect(await readState(phone)).toMatchObject(NEW_PRICES);
});
