import { migrateDatabase } from '../migrate.js';
import { createCatalogFile, isCorruptionError } from './catalogFile.js';

const MIGRATIONS = [['CREATE TABLE packs (id TEXT PRIMARY KEY, data TEXT NOT NULL)']];

/** Returns the downloaded packs on disk, which later syncs and retries reuse. */
export function createPackCache(sqlite) {
  const file = createCatalogFile(sqlite, 'packs.db');

  async function prepareFile() {
    // Deleted packs return their space to the system. Packs are checked on every read, so a
    // write that a power failure tears needs no flush to guard against it.
    await file.execute('PRAGMA auto_vacuum = FULL');
    await file.execute('PRAGMA synchronous = OFF');
    await migrateDatabase(file, MIGRATIONS);
  }

  async function recreateFile() {
    await file.remove();
    await prepareFile();
  }

  /** A corrupt cache is emptied, and `operation` then runs on the empty one. */
  async function recoverFromCorruption(operation) {
    try {
      return await operation();
    } catch (error) {
      if (!isCorruptionError(error)) {
        throw error;
      }
      await recreateFile();
      return operation();
    }
  }

  const execute = (sql, packIds) =>
    recoverFromCorruption(() => file.execute(sql, [JSON.stringify(packIds)]));

  return {
    /** Call before the other methods, and again after `erase`. */
    prepare: () => prepareFile().catch(recreateFile),

    /** Resolves to a Map of id to data for those of `packIds` that are cached. */
    async getPacks(packIds) {
      const rows = await execute(
        'SELECT * FROM packs WHERE id IN (SELECT value FROM json_each(?))',
        packIds,
      );
      return new Map(rows.map((row) => [row.id, row.data]));
    },

    /** Stores `[id, data]` pairs. */
    addPacks: (packs) =>
      recoverFromCorruption(() =>
        file.executeBatch(
          packs.map((pack) => ['INSERT OR REPLACE INTO packs VALUES (?, ?)', pack]),
        ),
      ),

    removeOtherPacks: (packIds) =>
      execute('DELETE FROM packs WHERE id NOT IN (SELECT value FROM json_each(?))', packIds),

    erase: file.remove,
    close: file.close,
  };
}
