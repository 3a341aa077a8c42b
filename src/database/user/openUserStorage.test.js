import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createNodeSqlite } from '../../../dev/fakes/createNodeSqlite.js';
import { createTestDirectory } from '../../../dev/testing/catalogHarness.js';
import { migrateDatabase } from '../migrate.js';
import { openUserStorage } from './openUserStorage.js';
import { LOCATION_SCHEMA, USER_SCHEMA } from './schemas.js';

let sqlite;
beforeEach(() => {
  sqlite = createNodeSqlite(createTestDirectory());
});

/** Resolves to `{ tableName: 'column TYPE, ...' }`. A "?" marks a nullable column, "*" the key. */
async function describeTables({ file, migrations }) {
  const database = await sqlite.open(file);
  await migrateDatabase(database, migrations);
  const rows = await database.execute(
    `SELECT tables.name, group_concat(
       columns.name || iif(pk, '*', '') || iif("notnull", '', '?') || ' ' || columns.type, ', '
     ) AS description
     FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' GROUP BY tables.name`,
  );
  await database.close();
  return Object.fromEntries(rows.map(({ name, description }) => [name, description]));
}

// A change to these expectations needs a new migration, never an edit of a released one.
test('the user schema is pinned', async () => {
  expect(await describeTables(USER_SCHEMA)).toEqual({
    shoppingLists: 'id* TEXT, name TEXT, createdAt TEXT, updatedAt TEXT, isActive INTEGER',
    listItems:
      'id* TEXT, listId TEXT, barcode? TEXT, customName? TEXT, productName? TEXT, ' +
      'defaultCategory? TEXT, isWeighted INTEGER, quantity INTEGER, checked INTEGER, ' +
      'category? TEXT, categorySource TEXT, position INTEGER, addedAt TEXT',
    itemHistory: 'itemKey* TEXT, barcode? TEXT, name TEXT, useCount INTEGER, lastUsedAt TEXT',
    categoryOverrides: 'itemKey* TEXT, category TEXT',
    productMatches: 'itemKey* TEXT, barcode? TEXT',
    recentScans: 'barcode* TEXT, name TEXT, scannedAt TEXT',
    chainFilters: 'chainId* TEXT, enabled INTEGER',
    preferences: 'name* TEXT, value TEXT',
  });
});

test('the location schema is pinned', async () => {
  expect(await describeTables(LOCATION_SCHEMA)).toEqual({
    locationSettings:
      'id* TEXT, mode TEXT, addressText? TEXT, addressTextEn? TEXT, lat REAL, lng REAL, radiusKm INTEGER',
  });
});

test('the location file is excluded from backups', async () => {
  const open = jest.spyOn(sqlite, 'open');
  await (await openUserStorage(sqlite)).close();
  expect(open).toHaveBeenCalledWith({ name: 'location.db', isBackedUp: false });
});

test('opens a version 1 database with its rows', async () => {
  const database = await sqlite.open(USER_SCHEMA.file);
  await migrateDatabase(database, USER_SCHEMA.migrations.slice(0, 1));
  await database.executeBatch([
    [`INSERT INTO shoppingLists VALUES ('list', 'שבת', '2027-01-01', '2027-01-02', 1)`],
    [
      `INSERT INTO listItems
       VALUES ('item', 'list', NULL, 'חלה', NULL, NULL, 0, 2, 1, 'bakery', 'manual', 1, '2027-01-02')`,
    ],
    [`INSERT INTO preferences VALUES ('language', '"en"')`],
  ]);
  await database.close();

  const storage = await openUserStorage(sqlite);
  await storage.close();
  expect(storage.initialTables).toMatchObject({
    shoppingLists: { list: { name: 'שבת', isActive: true } },
    listItems: { item: { customName: 'חלה', quantity: 2, checked: true, category: 'bakery' } },
    preferences: { language: { value: 'en' } },
  });
});

test('refuses a database from a newer app and leaves it whole', async () => {
  const database = await sqlite.open(USER_SCHEMA.file);
  await database.execute('PRAGMA user_version = 1000');
  await expect(openUserStorage(sqlite)).rejects.toThrow('Schema version 1000');
  expect(await database.execute('PRAGMA user_version')).toEqual([{ user_version: 1000 }]);
  await database.close();
});

test('a save with an invalid record writes none of its records', async () => {
  const storage = await openUserStorage(sqlite);
  const shoppingLists = {
    list: { id: 'list', name: 'שבת', createdAt: '', updatedAt: '', isActive: true },
  };
  const tables = { ...storage.initialTables, shoppingLists, listItems: { item: { id: 'item' } } };
  await expect(storage.save(tables)).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_NOTNULL' });
  await storage.close();
  const nextStorage = await openUserStorage(sqlite);
  await nextStorage.close();
  expect(nextStorage.initialTables.shoppingLists).toEqual({});
});

test('a corrupt location file is replaced by an empty one', async () => {
  writeFileSync(join(sqlite.directory, LOCATION_SCHEMA.file.name), 'not a database'.repeat(100));
  const storage = await openUserStorage(sqlite);
  await storage.close();
  expect(storage.initialTables.locationSettings).toEqual({});
});
