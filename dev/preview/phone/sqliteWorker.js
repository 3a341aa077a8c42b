// Runs SQLite off the main thread, as the phone does, on files in the origin's private file system.
import initializeSqlite from '@sqlite.org/sqlite-wasm';

// Each database takes a second file for its journal.
const MAX_FILE_COUNT = 16;

const databases = new Map();

/** The files allow one worker at a time, so wait for the previous page's worker to end. */
function acquireFileLock() {
  return new Promise((resolve) => {
    navigator.locks.request('salsala-sqlite', () => {
      resolve();
      return new Promise(() => {});
    });
  });
}

async function openFilePool() {
  const [sqlite3] = await Promise.all([initializeSqlite(), acquireFileLock()]);
  return sqlite3.installOpfsSAHPoolVfs({ initialCapacity: MAX_FILE_COUNT });
}

function executeSql(database, sql, params = []) {
  return database.exec({ sql, bind: params, rowMode: 'object', returnValue: 'resultRows' });
}

const operations = {
  open(pool, handle, path) {
    databases.set(handle, new pool.OpfsSAHPoolDb(path));
  },
  execute: (pool, handle, sql, params) => executeSql(databases.get(handle), sql, params),
  executeBatch(pool, handle, statements) {
    databases.get(handle).transaction((database) => {
      statements.forEach(([sql, params]) => executeSql(database, sql, params));
    });
  },
  close(pool, handle) {
    databases.get(handle).close();
  },
  remove(pool, path) {
    ['', '-journal', '-wal'].forEach((suffix) => pool.unlink(path + suffix));
  },
  removeAll(pool) {
    databases.forEach((database) => database.close());
    pool.getFileNames().forEach((path) => pool.unlink(path));
  },
  exportFiles: (pool) =>
    pool.getFileNames().map((path) => ({ path, bytes: pool.exportFile(path) })),
  importFiles(pool, files) {
    files.forEach(({ path, bytes }) => pool.importDb(path, bytes));
  },
};

const poolPromise = openFilePool();

self.onmessage = async ({ data: { operation, args }, ports: [replyPort] }) => {
  try {
    replyPort.postMessage({ result: operations[operation](await poolPromise, ...args) });
  } catch (error) {
    replyPort.postMessage({ errorMessage: error.message });
  }
};
