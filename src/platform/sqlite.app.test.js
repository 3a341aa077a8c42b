// Runs op-sqlite's own JavaScript over a stub of its C++ binding (cpp/OPDatabase.cpp).
import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import BetterSqlite from 'better-sqlite3';
import { NativeModules } from 'react-native';

const OPTIONS = { name: 'catalog.db', isBackedUp: false };
let baseDirectory;

function openNativeConnection({ name, location }) {
  const path = join(baseDirectory, location, name);
  mkdirSync(dirname(path), { recursive: true });
  const connection = new BetterSqlite(path);
  connection.pragma('foreign_keys = OFF');

  function executeSync(sql, params = []) {
    const statement = connection.prepare(sql);
    if (statement.reader) {
      return { rows: statement.all(params) };
    }
    return { rows: [], rowsAffected: statement.run(params).changes };
  }

  return {
    executeSync,
    execute: async (sql, params) => executeSync(sql, params),
    async executeBatch(commands) {
      if (commands.length === 0) {
        throw new Error('No SQL commands provided');
      }
      connection.transaction(() => commands.forEach((command) => executeSync(...command)))();
    },
    flushPendingReactiveQueries: async () => {},
    close: () => connection.close(),
    delete() {
      connection.close();
      rmSync(path);
    },
  };
}

global.__OPSQLiteProxy = { open: openNativeConnection };
NativeModules.OPSQLite = {};
const { sqlite } = require('./sqlite.js');

const insertItem = (id) => ['INSERT INTO items VALUES (?)', [id]];
const getCatalogPath = () => join(baseDirectory, 'device-only', OPTIONS.name);

async function openWithTable() {
  const database = await sqlite.open(OPTIONS);
  await database.execute('CREATE TABLE items (id INTEGER PRIMARY KEY)');
  return database;
}

beforeEach(() => {
  baseDirectory = mkdtempSync(join(tmpdir(), 'salsala-op-sqlite-'));
});

afterEach(() => rmSync(baseDirectory, { recursive: true }));

test('runs a query after a batch that was called first', async () => {
  const database = await openWithTable();
  database.executeBatch([insertItem(1), insertItem(2)]);
  expect(await database.execute('SELECT id FROM items')).toEqual([{ id: 1 }, { id: 2 }]);
});

test('finishes a pending batch before closing', async () => {
  const database = await openWithTable();
  database.executeBatch([insertItem(1)]);
  await database.close();
  const reopenedDatabase = await sqlite.open(OPTIONS);
  expect(await reopenedDatabase.execute('SELECT id FROM items')).toEqual([{ id: 1 }]);
});

test('runs later calls after a failed batch', async () => {
  const database = await openWithTable();
  await expect(database.executeBatch([insertItem(1), insertItem(1)])).rejects.toMatchObject({
    message: expect.stringContaining('UNIQUE'),
  });
  expect(await database.execute('SELECT id FROM items')).toEqual([]);
});

test('accepts an empty batch', async () => {
  const database = await sqlite.open(OPTIONS);
  await expect(database.executeBatch([])).resolves.toBeUndefined();
});

test('enforces foreign keys', async () => {
  const database = await sqlite.open(OPTIONS);
  expect(await database.execute('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});

test.each([
  [true, 'backed-up'],
  [false, 'device-only'],
])('stores a database with isBackedUp %s in %s', async (isBackedUp, directory) => {
  await sqlite.open({ name: 'data.db', isBackedUp });
  expect(existsSync(join(baseDirectory, directory, 'data.db'))).toBe(true);
});

test('removes a corrupt database', async () => {
  await (await sqlite.open(OPTIONS)).close();
  writeFileSync(getCatalogPath(), 'not a database '.repeat(100));
  await sqlite.remove(OPTIONS);
  expect(existsSync(getCatalogPath())).toBe(false);
});

test('leaves no file after removing an absent database', async () => {
  await sqlite.remove(OPTIONS);
  expect(existsSync(getCatalogPath())).toBe(false);
});
