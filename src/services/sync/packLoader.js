import { decodePack, isPackIntact } from '../../../core/pack/container.js';
import { SyncError } from '../../../core/pack/syncError.js';
import { splitIntoBatches } from '../../../core/splitIntoBatches.js';
import { BATCH_SIZE } from './syncTask.js';

/** Few enough that on a slow connection some packs finish before the batch times out. */
const PARALLEL_REQUEST_COUNT = 10;

/** Loads packs from the cache or the network, a batch at a time, ahead of their use. */
export function createPackLoader({ catalogSource, packCache, task }) {
  const usedPackIds = [];
  let lastBatch = Promise.resolve();

  async function downloadPacks(packIds, onPackLoaded) {
    const packs = new Map();
    const queuedIds = [...packIds];
    let isWaiting = true;
    async function drainQueue() {
      while (isWaiting && queuedIds.length > 0) {
        const packId = queuedIds.shift();
        const data = await catalogSource.getPack(packId);
        if (isWaiting) {
          packs.set(packId, data);
          onPackLoaded();
        }
      }
    }
    // A failed request does not end the batch: the packs that do arrive serve the retry.
    const failure = await task
      .request(() => Promise.allSettled(Array.from({ length: PARALLEL_REQUEST_COUNT }, drainQueue)))
      .then(
        (results) => results.find((result) => result.status === 'rejected')?.reason,
        (error) => error,
      );
    isWaiting = false;
    return { packs, failure };
  }

  async function selectIntactPacks(packs) {
    const intactPacks = [];
    for (const [packId, data] of packs) {
      if (isPackIntact(packId, data)) {
        intactPacks.push([packId, data]);
      }
      await task.yieldThread();
    }
    return intactPacks;
  }

  async function loadBatch(packIds, onPackLoaded) {
    task.throwIfCancelled();
    const batch = new Map(await selectIntactPacks(await packCache.getPacks(packIds)));
    batch.forEach(() => onPackLoaded());
    const missingIds = packIds.filter((packId) => !batch.has(packId));
    if (missingIds.length === 0) {
      return batch;
    }
    const { packs, failure } = await downloadPacks(missingIds, onPackLoaded);
    const intactPacks = await selectIntactPacks(packs);
    if (intactPacks.length > 0) {
      await packCache.addPacks(intactPacks);
    }
    if (failure) {
      throw failure;
    }
    intactPacks.forEach(([packId, data]) => batch.set(packId, data));
    const corruptId = missingIds.find((packId) => !batch.has(packId));
    if (corruptId !== undefined) {
      throw new SyncError('corrupt', `Pack ${corruptId} is missing or fails its checksum.`);
    }
    return batch;
  }

  return {
    /** Starts loading `packIds` in order, and returns `readPack(packId)`. */
    openPacks(packIds, onProgress = () => {}) {
      const uniqueIds = [...new Set(packIds)];
      const batchesByPackId = new Map();
      let loadedCount = 0;
      const onPackLoaded = () => onProgress((loadedCount += 1) / uniqueIds.length);
      for (const batchIds of splitIntoBatches(uniqueIds, BATCH_SIZE)) {
        lastBatch = lastBatch.then(() => loadBatch(batchIds, onPackLoaded));
        batchIds.forEach((packId) => batchesByPackId.set(packId, lastBatch));
      }
      // A failure reaches the reader through `readPack`, when it gets to that batch.
      lastBatch.catch(() => {});
      usedPackIds.push(...uniqueIds);

      return async (packId) => {
        const batch = await batchesByPackId.get(packId);
        await task.pause();
        const content = decodePack(batch.get(packId));
        await task.pause();
        return content;
      };
    },

    /** Resolves when no batch is running. */
    waitUntilIdle: () => lastBatch.catch(() => {}),

    removeUnusedPacks: () => packCache.removeOtherPacks(usedPackIds),
  };
}
