import { createHmac, randomBytes, randomInt } from 'node:crypto';
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { DAY_MS, HOUR_MS } from '../../core/time.js';

// Firestore sustains about one write a second to a document, so the busiest counter is sharded.
const GLOBAL_SHARD_COUNT = 8;

/** The fixed UTC window of `durationMs` that contains `now`. */
function getWindow(now, durationMs) {
  const start = now - (now % durationMs);
  return { id: new Date(start).toISOString(), expiresAt: new Date(start + durationMs) };
}

/**
 * Creates a rate limiter whose counters live in Firestore, so that it holds across instances.
 * Every document has an `expiresAt` field for the TTL policy in firestore.indexes.json.
 */
export function createRateLimiter({
  firestore,
  name,
  clientHourlyLimit,
  globalDailyLimit,
  getNow = Date.now,
}) {
  const collection = firestore.collection('rateLimits');
  let cachedSalt = null;

  /** A random salt that all instances share for one hour. Once it is deleted, no hash can be traced. */
  async function getSalt(hour) {
    if (cachedSalt?.hourId === hour.id) {
      return cachedSalt.value;
    }
    const reference = collection.doc(`salt_${hour.id}`);
    try {
      await reference.create({ value: randomBytes(32), expiresAt: hour.expiresAt });
    } catch (error) {
      if (error.code !== GrpcStatus.ALREADY_EXISTS) {
        throw error;
      }
    }
    const { value } = (await reference.get()).data();
    cachedSalt = { hourId: hour.id, value };
    return value;
  }

  /**
   * Adds one to a counter and returns its total. A transaction would make concurrent calls wait
   * and retry. Writing before reading needs none: the total includes this call and every call
   * admitted before it, so a race can refuse a call early but never admit one too many.
   */
  async function incrementCounter({ key, window, shardCount }) {
    const shards = Array.from({ length: shardCount }, (_, index) =>
      collection.doc(`${key}_${name}_${window.id}_${index}`),
    );
    await shards[randomInt(shardCount)].set(
      { count: FieldValue.increment(1), expiresAt: window.expiresAt },
      { merge: true },
    );
    const snapshots = await firestore.getAll(...shards);
    return snapshots.reduce((total, snapshot) => total + (snapshot.get('count') ?? 0), 0);
  }

  return {
    /** Counts one call from `clientNetwork`. Rejects with `resource-exhausted` past either limit. */
    async consumeRequest(clientNetwork) {
      const now = getNow();
      const hour = getWindow(now, HOUR_MS);
      const clientHash = createHmac('sha256', await getSalt(hour))
        .update(clientNetwork)
        .digest('hex');

      // The client is checked first, so that its refused calls do not use up the global limit.
      const clientCount = await incrementCounter({ key: clientHash, window: hour, shardCount: 1 });
      if (clientCount > clientHourlyLimit) {
        throw new HttpsError(
          'resource-exhausted',
          `${name} allows ${clientHourlyLimit} calls an hour from one address.`,
        );
      }

      const globalCount = await incrementCounter({
        key: 'global',
        window: getWindow(now, DAY_MS),
        shardCount: GLOBAL_SHARD_COUNT,
      });
      if (globalCount > globalDailyLimit) {
        throw new HttpsError('resource-exhausted', `${name} has reached its daily limit.`);
      }
    },
  };
}
