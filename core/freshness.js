import { HOUR_MS } from './time.js';

const MAX_SYNC_AGE_MS = 24 * HOUR_MS;
const MAX_SNAPSHOT_AGE_MS = 48 * HOUR_MS;
const MAX_BRANCH_PRICE_AGE_MS = 72 * HOUR_MS;

const isOlderThan = (isoTime, maxAgeMs, now) => now - Date.parse(isoTime) > maxAgeMs;

export function hasOldPrices(branch, now) {
  return isOlderThan(branch.priceUpdatedAt, MAX_BRANCH_PRICE_AGE_MS, now);
}

/**
 * Returns the ISO time that a stale snapshot's prices date from, or null while it is current.
 * A snapshot that was already old when it was synced dates from its publication.
 */
export function getStaleDate({ lastSyncAt, publishedAt }, now) {
  if (isOlderThan(publishedAt, MAX_SNAPSHOT_AGE_MS, Date.parse(lastSyncAt))) {
    return publishedAt;
  }
  if (isOlderThan(lastSyncAt, MAX_SYNC_AGE_MS, now)) {
    return lastSyncAt;
  }
  return isOlderThan(publishedAt, MAX_SNAPSHOT_AGE_MS, now) ? publishedAt : null;
}
