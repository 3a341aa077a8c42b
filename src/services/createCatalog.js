import { getArea } from '../../core/grid.js';
import { SyncError } from '../../core/pack/syncError.js';
import { createPackCache } from '../database/catalog/packCache.js';
import { getBranchProducts, getOffers, getProducts } from '../database/catalog/queries.js';
import { searchProducts } from '../database/catalog/searchProducts.js';
import { openSnapshotStore } from '../database/catalog/snapshotStore.js';
import { runSync } from './sync/runSync.js';
import { createSyncTask } from './sync/syncTask.js';

/** Storage and network failures carry their code already, so any other is unreadable data. */
function toSyncError(error) {
  return error instanceof SyncError ? error : new SyncError('corrupt', error.message, error);
}

/** Opens the phone's copy of the price catalog. docs/sync.md describes each method. */
export async function createCatalog({ sqlite, catalogSource, clock }) {
  const snapshotStore = await openSnapshotStore(sqlite);
  const packCache = createPackCache(sqlite);
  let latestTask = null;
  let latestOperation = Promise.resolve();

  /** Cancels the running sync, and runs `operation(task)` once that has cleaned up. */
  function supersede(operation) {
    latestTask?.cancel();
    const task = createSyncTask();
    const result = latestOperation.then(() => operation(task));
    latestTask = task;
    latestOperation = result.catch(() => {});
    return result;
  }

  return {
    getSnapshot: async () => snapshotStore.getSnapshot(),

    sync: ({ location, onProgress = () => {} }) =>
      supersede(async (task) => {
        const area = getArea(location);
        const dependencies = { catalogSource, snapshotStore, packCache, clock };
        await runSync({ area, task, onProgress, ...dependencies }).catch((error) => {
          throw toSyncError(error);
        });
        return snapshotStore.getSnapshot();
      }),

    erase: () =>
      supersede(async () => {
        await Promise.all([snapshotStore.erase(), packCache.erase()]);
      }),

    close: () =>
      supersede(async () => {
        await Promise.all([snapshotStore.close(), packCache.close()]);
      }),

    getProducts: (barcodes) => snapshotStore.read((open) => getProducts(open, barcodes), new Map()),

    getOffers: (barcodes) => snapshotStore.read((open) => getOffers(open, barcodes), new Map()),

    searchProducts: (options) => snapshotStore.read((open) => searchProducts(open, options), []),

    getBranchProducts: (options) =>
      snapshotStore.read(
        (open) => getBranchProducts(open, { ...options, now: clock.getNow() }),
        [],
      ),
  };
}
