import { SyncError } from '../../../core/pack/syncError.js';

export const BATCH_SIZE = 30;
export const BATCH_TIMEOUT_MS = 30_000;

/** How long a sync computes before it lets touches and frames through. */
const TIME_SLICE_MS = 20;

/** Returns the cancellation, timeout and scheduling of one sync. */
export function createSyncTask() {
  const pendingRejections = new Set();
  let cancellation = null;
  let sliceStartedAt = Date.now();

  function throwIfCancelled() {
    if (cancellation !== null) {
      throw cancellation;
    }
  }

  /** Yields to the event loop when the time slice is used up. */
  async function yieldThread() {
    if (Date.now() - sliceStartedAt >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartedAt = Date.now();
    }
  }

  return {
    throwIfCancelled,
    yieldThread,

    cancel() {
      cancellation ??= new SyncError('cancelled', 'The sync was cancelled.');
      pendingRejections.forEach((reject) => reject(cancellation));
    },

    /** Yields like `yieldThread`, and rejects once the task is cancelled. */
    async pause() {
      await yieldThread();
      throwIfCancelled();
    },

    /**
     * Resolves to the result of `sendRequests()`, or rejects on the timeout or on cancellation.
     * The Firestore SDK cannot abort a request, so a late answer is dropped.
     */
    async request(sendRequests) {
      throwIfCancelled();
      let rejectRequest;
      const interruption = new Promise((_, reject) => {
        rejectRequest = reject;
      });
      const timer = setTimeout(
        () => rejectRequest(new SyncError('timeout', `No answer in ${BATCH_TIMEOUT_MS} ms.`)),
        BATCH_TIMEOUT_MS,
      );
      pendingRejections.add(rejectRequest);
      try {
        return await Promise.race([interruption, sendRequests()]);
      } finally {
        clearTimeout(timer);
        pendingRejections.delete(rejectRequest);
      }
    },
  };
}
