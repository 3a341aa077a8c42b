import { createNodeSqlite } from '../../dev/fakes/createNodeSqlite.js';
import { migrateDatabase } from './migrate.js';

const CREATE_NOTES = ['CREATE TABLE notes (text TEXT)'];
const ADD_AUTHOR = ['ALTER TABLE notes ADD COLUMN author TEXT'];

let database;

beforeEach(async () => {
  database = await createNodeSqlite().open({ name: 'test.db' });
});

afterEach(() => database.close());

test('runs only the migrations that are new, and keeps the rows', async () => {
  await migrateDatabase(database, [CREATE_NOTES]);
  await database.execute("INSERT INTO notes VALUES ('first')");

  await migrateDatabase(database, [CREATE_NOTES, ADD_AUTHOR]);

  expect(await database.execute('SELECT * FROM notes')).toEqual([{ text: 'first', author: null }]);
});

test('rolls back the whole of a migration that fails', async () => {
  await expect(migrateDatabase(database, [[...CREATE_NOTES, 'NOT SQL']])).rejects.toMatchObject({
    code: 'SQLITE_ERROR',
  });

  expect(await database.execute('SELECT name FROM sqlite_master')).toEqual([]);
  expect(await database.execute('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
});

test('rejects a database from a newer version of the app', async () => {
  await migrateDatabase(database, [CREATE_NOTES, ADD_AUTHOR]);

  await expect(migrateDatabase(database, [CREATE_NOTES])).rejects.toThrow('Schema version 2');
});
