import { migrateDatabase } from '../migrate.js';

function decodeRow(row, { booleanColumns = [], jsonColumns = [] }) {
  const record = { ...row };
  booleanColumns.forEach((column) => (record[column] = row[column] === 1));
  jsonColumns.forEach((column) => (record[column] = JSON.parse(row[column])));
  return record;
}

function createUpsert(tableName, record, { booleanColumns = [], jsonColumns = [] }) {
  const columns = Object.keys(record);
  const values = columns.map((column) => {
    if (jsonColumns.includes(column)) {
      return JSON.stringify(record[column]);
    }
    return booleanColumns.includes(column) ? Number(record[column]) : record[column];
  });
  const placeholders = columns.map(() => '?').join(', ');
  return [
    `INSERT OR REPLACE INTO ${tableName} (${columns.join(', ')}) VALUES (${placeholders})`,
    values,
  ];
}

/** Records are immutable, so a changed one is a different object. */
function createStatements(tableName, table, savedRecords, records) {
  if (records === savedRecords) {
    return [];
  }
  const deletions = Object.keys(savedRecords)
    .filter((key) => !(key in records))
    .map((key) => [`DELETE FROM ${tableName} WHERE ${table.keyColumn} = ?`, [key]]);
  const upserts = Object.keys(records)
    .filter((key) => records[key] !== savedRecords[key])
    .map((key) => createUpsert(tableName, records[key], table));
  return [...deletions, ...upserts];
}

async function readTables(database, tables) {
  const recordsByTable = {};
  for (const [tableName, table] of Object.entries(tables)) {
    const rows = await database.execute(`SELECT * FROM ${tableName}`);
    recordsByTable[tableName] = Object.fromEntries(
      rows.map((row) => [row[table.keyColumn], decodeRow(row, table)]),
    );
  }
  return recordsByTable;
}

/**
 * Opens a small database that is held in memory as `{ tableName: { key: record } }`.
 * Calls to `save` and `erase` must not overlap.
 */
export async function openRecordStore(sqlite, { file, migrations, tables }) {
  let database;
  let savedTables;

  async function open() {
    database = await sqlite.open(file);
    try {
      await migrateDatabase(database, migrations);
      savedTables = await readTables(database, tables);
    } catch (error) {
      await database.close();
      throw error;
    }
  }

  await open();

  return {
    initialTables: savedTables,

    /** Writes, in one transaction, the records that differ from the last successful save. */
    async save(recordsByTable) {
      const statements = Object.entries(tables).flatMap(([tableName, table]) =>
        createStatements(tableName, table, savedTables[tableName], recordsByTable[tableName]),
      );
      if (statements.length > 0) {
        await database.executeBatch(statements);
      }
      savedTables = recordsByTable;
    },

    /** Deletes the file itself, since deleted rows stay readable in SQLite's free pages. */
    async erase() {
      await database.close();
      try {
        await sqlite.remove(file);
      } finally {
        await open();
      }
    },

    close: () => database.close(),
  };
}
