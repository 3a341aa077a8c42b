// The two places where sqliteWorker.js can keep database files.

// Each database takes a second file for its journal.
const MAX_FILE_COUNT = 16;

/** The files allow one worker at a time, so wait for the previous page's worker to end. */
function acquireFileLock() {
  return new Promise((resolve) => {
    navigator.locks.request('salsala-sqlite', () => {
      resolve();
      return new Promise(() => {});
    });
  });
}

/** Files in the origin's private file system, which survive a reload. */
export async function openPersistentStorage(sqlite3) {
  await acquireFileLock();
  const pool = await sqlite3.installOpfsSAHPoolVfs({ initialCapacity: MAX_FILE_COUNT });
  return {
    openDatabase: (path) => new pool.OpfsSAHPoolDb(path),
    removeDatabase: (path) => ['', '-journal'].forEach((suffix) => pool.unlink(path + suffix)),
    listPaths: () => pool.getFileNames(),
    writeFile: (path, bytes) => pool.importDb(path, bytes),
  };
}

/** Files in the worker's memory. In Playwright's incognito contexts they are much faster. */
export function openMemoryStorage(sqlite3) {
  const paths = new Set();
  return {
    openDatabase(path) {
      paths.add(path);
      return new sqlite3.oo1.DB(path);
    },
    removeDatabase(path) {
      // The API cannot unlink, and SQLite reads an empty file as a new database.
      sqlite3.capi.sqlite3_js_posix_create_file(path, new Uint8Array(0));
      paths.delete(path);
    },
    listPaths: () => [...paths],
    writeFile(path, bytes) {
      sqlite3.capi.sqlite3_js_posix_create_file(path, bytes);
      paths.add(path);
    },
  };
}
