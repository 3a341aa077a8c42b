// Runs SQLite off the main thread, as the phone does. The worker's name selects the storage.
import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { openMemoryStorage, openPersistentStorage } from './sqliteStorage.js';

function executeSql(database, sql, params = []) {
  return database.exec({ sql, bind: params, rowMode: 'object', returnValue: 'resultRows' });
}

async function createOperations() {
  const sqlite3 = await initializeSqlite();
  const openStorage = self.name === 'persistent' ? openPersistentStorage : openMemoryStorage;
  const storage = await openStorage(sqlite3);
  const databases = new Map();

  function exportFile(path) {
    const database = storage.openDatabase(path);
    const bytes = sqlite3.capi.sqlite3_js_db_export(database);
    database.close();
    return { path, bytes };
  }

  return {
    open(handle, path) {
      databases.set(handle, storage.openDatabase(path));
    },
    execute: (handle, sql, params) => executeSql(databases.get(handle), sql, params),
    executeBatch(handle, statements) {
      databases.get(handle).transaction((database) => {
        statements.forEach(([sql, params]) => executeSql(database, sql, params));
      });
    },
    close: (handle) => databases.get(handle).close(),
    remove: storage.removeDatabase,
    removeAll() {
      databases.forEach((database) => database.close());
      storage.listPaths().forEach(storage.removeDatabase);
    },
    exportFiles: () => storage.listPaths().map(exportFile),
    importFiles: (files) => files.forEach(({ path, bytes }) => storage.writeFile(path, bytes)),
  };
}

const operationsPromise = createOperations();

self.onmessage = async ({ data: { operation, args }, ports: [replyPort] }) => {
  try {
    const operations = await operationsPromise;
    replyPort.postMessage({ result: operations[operation](...args) });
  } catch (error) {
    replyPort.postMessage({ errorMessage: error.message });
  }
};
