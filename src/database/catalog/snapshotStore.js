import { createCatalogFile, isCorruptionError } from './catalogFile.js';
import { beginSnapshotFile, readSnapshotFile, writeSnapshotRow } from './snapshotFile.js';

const FILE_NAMES = ['catalog-a.db', 'catalog-b.db'];

/** A file that cannot be deleted now is deleted at the next start or sync. */
const removeIfPossible = (file) => file.remove().catch(() => {});

/**
 * Opens the newest complete snapshot, and deletes older, incomplete and corrupt files. A file that
 * fails for another reason, such as a lock, may be intact: it stays on disk, in `unreadableFiles`.
 */
async function openNewestSnapshot(files) {
  const unreadableFiles = [];
  async function readCandidate(file) {
    try {
      return await readSnapshotFile(file);
    } catch (error) {
      if (!isCorruptionError(error)) {
        unreadableFiles.push(file);
        await file.close();
      }
      return null;
    }
  }

  const candidates = await Promise.all(files.map(readCandidate));
  const [newest = null] = candidates.filter(Boolean).sort((a, b) => b.sequence - a.sequence);
  const keptFiles = [newest?.database, ...unreadableFiles];
  await Promise.all(files.filter((file) => !keptFiles.includes(file)).map(removeIfPossible));
  return { newest, unreadableFiles };
}

/**
 * Opens the local catalog. It alternates between two files: queries read the current one while a
 * sync fills the other. Calls to `replace`, `confirm` and `erase` must not overlap.
 */
export async function openSnapshotStore(sqlite) {
  const files = FILE_NAMES.map((name) => createCatalogFile(sqlite, name));
  const pendingReads = new Set();
  const { newest, unreadableFiles } = await openNewestSnapshot(files);
  let current = newest;
  let lastSequence = current?.sequence ?? 0;

  async function switchTo(next) {
    current = next;
    await Promise.allSettled([...pendingReads]);
  }

  /** Runs `operation` on the current snapshot, which is dropped if it turns out to be corrupt. */
  async function runOnCurrent(operation) {
    const openSnapshot = current;
    const result = operation(openSnapshot);
    pendingReads.add(result);
    try {
      return await result;
    } catch (error) {
      if (isCorruptionError(error) && current === openSnapshot) {
        current = null;
      }
      throw error;
    } finally {
      pendingReads.delete(result);
    }
  }

  return {
    getSnapshot: () => current?.snapshot ?? null,

    /** Resolves to `query(openSnapshot)`, all from one snapshot, or to `emptyResult` without one. */
    read: async (query, emptyResult) => (current === null ? emptyResult : runOnCurrent(query)),

    /** Records that the current snapshot is still the published one. */
    confirm: (dates) =>
      runOnCurrent(async (openSnapshot) => {
        const snapshot = { ...openSnapshot.snapshot, ...dates };
        await writeSnapshotRow(openSnapshot.database, openSnapshot.sequence, snapshot);
        openSnapshot.snapshot = snapshot;
      }),

    /** Switches to the snapshot that `fill(database)` writes. It resolves to the row's fields. */
    async replace(fill) {
      const keptFile = current?.database ?? unreadableFiles[0];
      const [target, replaced] = keptFile === files[0] ? [files[1], files[0]] : files;
      let next;
      try {
        await target.remove();
        await beginSnapshotFile(target);
        const fields = await fill(target);
        lastSequence += 1;
        await writeSnapshotRow(target, lastSequence, fields);
        next = await readSnapshotFile(target);
      } catch (error) {
        await removeIfPossible(target);
        throw error;
      }
      await switchTo(next);
      await removeIfPossible(replaced);
    },

    async erase() {
      await switchTo(null);
      await Promise.all(files.map((file) => file.remove()));
    },

    async close() {
      await switchTo(null);
      await Promise.all(files.map((file) => file.close()));
    },
  };
}
