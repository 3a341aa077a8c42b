import { SyncError } from '../../../core/pack/syncError.js';

// SQLite's own messages, which every driver passes on.
const CORRUPTION_MESSAGE = /malformed|not a database|corrupt|vtable constructor failed/i;

/** SQLite has no checksums, so damage inside a JSON column shows only as a SyntaxError. */
export function isCorruptionError(error) {
  return error instanceof SyntaxError || CORRUPTION_MESSAGE.test(error.cause?.message ?? '');
}

async function reportAsStorageError(name, operation) {
  try {
    return await operation();
  } catch (error) {
    throw new SyncError('storage', `Database ${name} failed: ${error.message}`, error);
  }
}

/**
 * Returns a Database that opens on first use, rejects with the code `storage`, and has `remove()`.
 * The file is excluded from backups, because its branches reveal the shopper's area.
 */
export function createCatalogFile(sqlite, name) {
  const file = { name, isBackedUp: false };
  let connection = null;

  const callDatabase = (call) =>
    reportAsStorageError(name, async () => call(await (connection ??= sqlite.open(file))));

  async function close() {
    const closingConnection = connection;
    connection = null;
    // A connection that failed to open has nothing to close.
    await closingConnection?.then((database) => database.close()).catch(() => {});
  }

  return {
    name,
    execute: (sql, params) => callDatabase((database) => database.execute(sql, params)),
    executeBatch: (statements) => callDatabase((database) => database.executeBatch(statements)),
    close,
    async remove() {
      await close();
      await reportAsStorageError(name, () => sqlite.remove(file));
    },
  };
}
