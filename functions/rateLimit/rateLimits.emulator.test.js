import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { HOUR_MS } from '../../core/time.js';
import { EMULATOR_PROJECT_ID } from '../../dev/emulators/projectId.js';
import { callFunction, waitForLog } from '../../dev/emulators/testHelpers.js';
import { createRateLimiter } from './createRateLimiter.js';
import { RATE_LIMITS } from './rateLimits.js';

const EXHAUSTED_CLIENT = '203.0.113.50';

const app = initializeApp({ projectId: EMULATOR_PROJECT_ID });

afterAll(() => deleteApp(app));

/** Sets the client's counter for the hour of `now` to its limit, without hundreds of calls. */
async function exhaustClientLimit(name, now) {
  const firestore = getFirestore(app);
  const readSpy = jest.spyOn(firestore, 'getAll');
  const limiter = createRateLimiter({ firestore, ...RATE_LIMITS[name], getNow: () => now });
  await limiter.consumeRequest(EXHAUSTED_CLIENT);
  const clientCounter = readSpy.mock.calls.flat().find(({ id }) => /^[\da-f]{64}_/.test(id));
  readSpy.mockRestore();
  await clientCounter.update({ count: RATE_LIMITS[name].clientHourlyLimit });
}

describe.each([
  ['sortCategories', { names: ['חלב'] }],
  ['geocodeIsrael', { address: 'חיפה' }],
])('%s', (name, data) => {
  const callFrom = (forwardedFor) =>
    callFunction({ name, data, headers: { 'X-Forwarded-For': forwardedFor } });

  beforeAll(async () => {
    await exhaustClientLimit(name, Date.now());
    // The hour may end while the tests run.
    await exhaustClientLimit(name, Date.now() + HOUR_MS);
  });

  test('refuses a client that reached its limit on another instance', async () => {
    const { error } = await callFrom(EXHAUSTED_CLIENT);
    expect(error.status).toBe('RESOURCE_EXHAUSTED');
  });

  test('refuses that client when it adds an X-Forwarded-For entry of its own', async () => {
    const { error } = await callFrom(`198.51.100.1, ${EXHAUSTED_CLIENT}`);
    expect(error.status).toBe('RESOURCE_EXHAUSTED');
  });

  test('serves another client', async () => {
    expect(await callFrom('203.0.113.51')).toHaveProperty('result');
  });

  test('does not log the client address', async () => {
    await callFrom(EXHAUSTED_CLIENT);
    expect(await waitForLog(name)).not.toContain(EXHAUSTED_CLIENT);
  });
});
