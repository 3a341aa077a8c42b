import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createRateLimiter } from './createRateLimiter.js';

const CLIENT = '203.0.113.7';
const OTHER_CLIENT = '203.0.113.8';
const NOW = '2027-01-10T08:30:00Z';
const NEXT_HOUR = '2027-01-10T09:00:00Z';
const NEXT_DAY = '2027-01-11T00:00:00Z';
const EXHAUSTED = { code: 'resource-exhausted' };

let app;

beforeEach(() => {
  const projectId = `demo-limit-${randomUUID().slice(0, 8)}`;
  app = initializeApp({ projectId }, projectId);
});

afterEach(() => deleteApp(app));

/** Each limiter has its own memory, like a function instance. */
function createLimiter({ now = NOW, ...options } = {}) {
  return createRateLimiter({
    firestore: getFirestore(app),
    name: 'sortCategories',
    clientHourlyLimit: 100,
    globalDailyLimit: 100,
    getNow: () => Date.parse(now),
    ...options,
  });
}

async function countAdmittedInSequence(limiter, clients) {
  let admittedCount = 0;
  for (const client of clients) {
    admittedCount += await countAdmitted([limiter.consumeRequest(client)]);
  }
  return admittedCount;
}

async function countAdmitted(calls) {
  const results = await Promise.allSettled(calls);
  const refusals = results.filter((result) => result.status === 'rejected');
  refusals.forEach(({ reason }) => expect(reason).toMatchObject(EXHAUSTED));
  return results.length - refusals.length;
}

const createClients = (count) => Array.from({ length: count }, (_, index) => `192.0.2.${index}`);

async function readDocuments() {
  const snapshot = await getFirestore(app).collection('rateLimits').get();
  return snapshot.docs.map((document) => ({ id: document.id, ...document.data() }));
}

describe('the client limit', () => {
  test('admits exactly clientHourlyLimit calls', async () => {
    const limiter = createLimiter({ clientHourlyLimit: 3 });
    expect(await countAdmittedInSequence(limiter, Array(5).fill(CLIENT))).toBe(3);
  });

  describe('once a client has reached it', () => {
    const consumeRequest = (client, options) =>
      createLimiter({ clientHourlyLimit: 1, ...options }).consumeRequest(client);

    beforeEach(() => consumeRequest(CLIENT));

    test('holds on another instance', async () => {
      await expect(consumeRequest(CLIENT)).rejects.toMatchObject(EXHAUSTED);
    });

    test('does not affect another client', async () => {
      await expect(consumeRequest(OTHER_CLIENT)).resolves.toBeUndefined();
    });

    test('does not affect another function', async () => {
      await expect(consumeRequest(CLIENT, { name: 'geocodeIsrael' })).resolves.toBeUndefined();
    });

    test('resets in the next hour', async () => {
      await expect(consumeRequest(CLIENT, { now: NEXT_HOUR })).resolves.toBeUndefined();
    });
  });

  test('is not exceeded by instances that start concurrently', async () => {
    const calls = Array.from({ length: 8 }, () =>
      createLimiter({ clientHourlyLimit: 3 }).consumeRequest(CLIENT),
    );
    expect(await countAdmitted(calls)).toBeLessThanOrEqual(3);
  });
});

describe('the global limit', () => {
  test('admits exactly globalDailyLimit calls across clients', async () => {
    const limiter = createLimiter({ globalDailyLimit: 10 });
    expect(await countAdmittedInSequence(limiter, createClients(12))).toBe(10);
  });

  test('admits every concurrent call below it', async () => {
    const limiter = createLimiter({ globalDailyLimit: 40 });
    const calls = createClients(40).map((client) => limiter.consumeRequest(client));
    expect(await countAdmitted(calls)).toBe(40);
  });

  test('is not exceeded by concurrent calls', async () => {
    const limiter = createLimiter({ globalDailyLimit: 10 });
    const calls = createClients(30).map((client) => limiter.consumeRequest(client));
    expect(await countAdmitted(calls)).toBeLessThanOrEqual(10);
  });

  test('is not used up by the refused calls of one client', async () => {
    const limiter = createLimiter({ clientHourlyLimit: 1, globalDailyLimit: 2 });
    await countAdmittedInSequence(limiter, Array(4).fill(CLIENT));
    await expect(limiter.consumeRequest(OTHER_CLIENT)).resolves.toBeUndefined();
  });

  test('still holds in the next hour', async () => {
    await createLimiter().consumeRequest(CLIENT);
    const limiter = createLimiter({ globalDailyLimit: 1, now: NEXT_HOUR });
    await expect(limiter.consumeRequest(CLIENT)).rejects.toMatchObject(EXHAUSTED);
  });

  test('resets on the next day', async () => {
    await createLimiter().consumeRequest(CLIENT);
    const limiter = createLimiter({ globalDailyLimit: 1, now: NEXT_DAY });
    await expect(limiter.consumeRequest(CLIENT)).resolves.toBeUndefined();
  });
});

describe('the stored documents', () => {
  test('do not contain the client address', async () => {
    await createLimiter().consumeRequest(CLIENT);
    const documents = await readDocuments();
    expect(documents).toHaveLength(3);
    expect(JSON.stringify(documents)).not.toContain(CLIENT);
  });

  test('expire when their window ends', async () => {
    await createLimiter().consumeRequest(CLIENT);
    const expiryTimes = (await readDocuments()).map(({ expiresAt }) => expiresAt.toMillis());
    expect(expiryTimes.sort()).toEqual([NEXT_HOUR, NEXT_HOUR, NEXT_DAY].map(Date.parse));
  });

  test('name one client by a different hash each hour', async () => {
    let now = NOW;
    const limiter = createLimiter({ getNow: () => Date.parse(now) });
    await limiter.consumeRequest(CLIENT);
    now = NEXT_HOUR;
    await limiter.consumeRequest(CLIENT);
    const hashes = (await readDocuments()).flatMap(({ id }) => id.match(/^[\da-f]{64}/) ?? []);
    expect(new Set(hashes).size).toBe(2);
  });
});
