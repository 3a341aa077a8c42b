import { SyncError } from '../../../core/pack/syncError.js';
import { createThreeBatchCatalog } from '../../../dev/testing/catalogFixtures.js';
import { holdRequests, openOutdatedPhone, readState } from '../../../dev/testing/catalogHarness.js';
import { BATCH_TIMEOUT_MS } from './syncTask.js';

// The number of the request that starts each batch. Packs: the version, the root, the directory
// and three batches. Documents: the version, the branches, three batches of prices, the
// products and the version again.
const BOUNDARIES = [
  ...[1, 2, 3, 4, 34, 64].map((requestNumber) => ['packs', requestNumber]),
  ...[1, 3, 4, 5, 6, 7, 8].map((requestNumber) => ['documents', requestNumber]),
];

function failFromRequest(source, requestNumber, code) {
  source.setInterceptor(async () => {
    if (source.requests.length >= requestNumber) {
      throw new SyncError(code, 'Simulated failure.');
    }
  });
}

const listPackRequests = (source) =>
  source.requests.filter(({ method }) => method === 'getPack').map(({ args }) => args[0]);

afterEach(() => jest.useRealTimers());

describe.each(BOUNDARIES)('%s, at request %d', (layout, requestNumber) => {
  test.each(['network', 'refused'])('a %s failure keeps the old snapshot', async (code) => {
    const phone = await openOutdatedPhone(layout);
    const stateBefore = await readState(phone);
    failFromRequest(phone.source, requestNumber, code);

    await expect(phone.sync()).rejects.toMatchObject({ code });

    expect(await readState(phone)).toEqual(stateBefore);
    expect(phone.listFiles()).toEqual(['catalog-a.db', 'packs.db']);
  });

  test('a hang fails at 30 s, and the late answer writes nothing', async () => {
    const phone = await openOutdatedPhone(layout);
    const stateBefore = await readState(phone);
    const hold = holdRequests(phone.source, () => phone.source.requests.length >= requestNumber);
    jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'setImmediate'], advanceTimers: 1 });
    const result = phone.sync().catch((error) => error);
    await hold.reached;

    jest.advanceTimersByTime(BATCH_TIMEOUT_MS);
    expect(await result).toMatchObject({ code: 'timeout' });

    phone.sqlite.intercept = jest.fn();
    hold.release();
    await jest.advanceTimersByTimeAsync(BATCH_TIMEOUT_MS);
    expect(phone.sqlite.intercept).not.toHaveBeenCalled();
    expect(await readState(phone)).toEqual(stateBefore);
  });

  test('queries answer from the old snapshot while the sync waits', async () => {
    const phone = await openOutdatedPhone(layout);
    const stateBefore = await readState(phone);
    const hold = holdRequests(phone.source, () => phone.source.requests.length >= requestNumber);
    const result = phone.sync();
    await hold.reached;

    expect(await readState(phone)).toEqual(stateBefore);

    hold.release();
    await result;
    expect(await readState(phone)).toMatchObject({ priceCount: 140, lastDigits: [2] });
  });

  test('erasing stops the sync and leaves no file', async () => {
    const phone = await openOutdatedPhone(layout);
    const hold = holdRequests(phone.source, () => phone.source.requests.length >= requestNumber);
    const result = phone.sync().catch((error) => error);
    await hold.reached;

    await phone.catalog.erase();
    hold.release();

    expect(await result).toMatchObject({ code: 'cancelled' });
    expect(await phone.catalog.getSnapshot()).toBeNull();
    expect(phone.listFiles()).toEqual([]);
  });
});

test('a retry requests only the packs that had not arrived', async () => {
  const phone = await openOutdatedPhone();
  failFromRequest(phone.source, 40, 'network');
  await expect(phone.sync()).rejects.toMatchObject({ code: 'network' });
  const arrivedIds = listPackRequests(phone.source).slice(0, 38);
  phone.source.setInterceptor(null);
  phone.source.requests.length = 0;

  await phone.sync();

  expect(listPackRequests(phone.source).filter((id) => arrivedIds.includes(id))).toEqual([]);
  expect(await readState(phone)).toMatchObject({ priceCount: 140, lastDigits: [2] });
});

test.each([
  ['missing', () => null],
  ['truncated', ({ data }) => ({ data: data.slice(0, -4) })],
  ['of another type', () => ({ data: 5 })],
])('a pack that is %s keeps the old snapshot, and is not cached', async (_, corrupt) => {
  const phone = await openOutdatedPhone();
  const stateBefore = await readState(phone);
  const { store, requests } = phone.source;
  let original;
  phone.source.setInterceptor(async ({ args }) => {
    if (requests.length === 50) {
      const path = `packs/${args[0]}`;
      original = { path, data: store.documents.get(path) };
      await store.writeChanges([{ path, data: corrupt(original.data) }]);
    }
  });

  await expect(phone.sync()).rejects.toMatchObject({ code: 'corrupt' });
  expect(await readState(phone)).toEqual(stateBefore);

  await store.writeChanges([original]);
  await phone.sync();
  expect(await readState(phone)).toMatchObject({ lastDigits: [2] });
});

test('a newer pack format keeps the old snapshot and asks for an update', async () => {
  const phone = await openOutdatedPhone();
  const stateBefore = await readState(phone);
  phone.source.store.documents.get('meta/snapshot').format += 1;

  await expect(phone.sync()).rejects.toMatchObject({ code: 'updateRequired' });

  expect(await readState(phone)).toEqual(stateBefore);
});

describe('a publish during the sync', () => {
  async function syncAcrossPublish(phone) {
    const hold = holdRequests(phone.source, () => phone.source.requests.length === 5);
    const result = phone.sync();
    await hold.reached;
    await phone.source.publish(createThreeBatchCatalog(3), { isPacksOnly: false });
    hold.release();
    return result;
  }

  test('leaves the pack reader on the version that it started with', async () => {
    const phone = await openOutdatedPhone('packs');

    await syncAcrossPublish(phone);

    expect(await readState(phone)).toMatchObject({ priceCount: 140, lastDigits: [2] });
  });

  test('makes the document reader keep the old snapshot', async () => {
    const phone = await openOutdatedPhone('documents');
    const stateBefore = await readState(phone);

    await expect(syncAcrossPublish(phone)).rejects.toMatchObject({ code: 'publishing' });

    expect(await readState(phone)).toEqual(stateBefore);
  });
});

test('the document reader does not start while a publish is running', async () => {
  const phone = await openOutdatedPhone('documents');
  phone.source.store.documents.get('meta/snapshot').isPublishing = true;

  await expect(phone.sync()).rejects.toMatchObject({ code: 'publishing' });

  expect(phone.source.requests).toHaveLength(1);
});
