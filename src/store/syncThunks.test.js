import { DAY_MS, HAIFA, NOW, TEL_AVIV } from '../../dev/testing/catalogFixtures.js';
import { holdRequests } from '../../dev/testing/catalogHarness.js';
import {
  chooseLocation,
  createDeferred,
  createShopCatalog,
  flushTasks,
  MILK,
  openApp,
  openSyncedApp,
  waitUntil,
} from '../../dev/testing/storeHarness.js';
import { selectCheapestBranch } from './basketSelectors.js';
import { selectSnapshot, selectSyncErrorCode } from './catalogSlice.js';
import { addItems } from './listThunks.js';
import { changeRadius } from './locationThunks.js';
import {
  selectPriceAvailability,
  selectPriceNotice,
  selectStaleDate,
  selectSyncStatus,
} from './statusSelectors.js';
import { refreshPrices, reloadCatalog } from './syncThunks.js';

const isPackRequest = ({ method }) => method === 'getPack';
const getTotal = (app) => app.select(selectCheapestBranch)?.total;

/** Resolves to an app with milk on its list at 6.00, while the published price is 6.50. */
async function openOutdatedApp() {
  const app = await openSyncedApp();
  app.dispatch(addItems([{ product: MILK }]));
  await app.source.publish(createShopCatalog(650));
  return app;
}

describe('triggers', () => {
  test('nothing is requested before a location is set', async () => {
    const app = await openApp();
    await app.waitUntilIdle();
    expect([app.select(selectSyncStatus), app.source.requests]).toEqual(['never', []]);
  });

  test('returning to the foreground replaces a sync whose connection died', async () => {
    const app = await openOutdatedApp();
    app.source.setInterceptor(() => new Promise(() => {}));
    app.dispatch(refreshPrices());
    await flushTasks();
    app.setDevice({ isForeground: false });
    app.source.setInterceptor(null);

    app.setDevice({ isForeground: true });

    await app.waitUntilIdle();
    expect(getTotal(app)).toBe(650);
  });

  test('opening the app syncs and reprices the list', async () => {
    const app = await (await openOutdatedApp()).restart();
    await app.waitUntilIdle();
    expect(getTotal(app)).toBe(650);
  });

  test.each(['isOnline', 'isForeground'])('%s becoming true syncs', async (key) => {
    const app = await openOutdatedApp();
    app.setDevice({ [key]: false });
    app.setDevice({ [key]: true });
    await app.waitUntilIdle();
    expect(getTotal(app)).toBe(650);
  });

  test('a first launch without a connection syncs when it returns', async () => {
    const app = await openSyncedApp({ isOnline: false });
    expect(app.select(selectPriceAvailability)).toBe('noPrices');
    app.setDevice({ isOnline: true });
    await app.waitUntilIdle();
    expect(app.select(selectPriceAvailability)).toBe('available');
  });

  test('reconnecting in the background does not sync', async () => {
    const app = await openOutdatedApp();
    app.setDevice({ isForeground: false, isOnline: false });
    app.setDevice({ isOnline: true });
    await app.waitUntilIdle();
    expect(getTotal(app)).toBe(600);
  });
});

describe('status', () => {
  test('opening offline keeps the status ok and the prices usable', async () => {
    const app = await (await openOutdatedApp()).restart({ isOnline: false });
    await app.waitUntilIdle();
    expect([app.select(selectSyncStatus), getTotal(app)]).toEqual(['ok', 600]);
  });

  test('a refresh while offline fails with its cause', async () => {
    const app = await openSyncedApp();
    app.setDevice({ isOnline: false });
    await app.dispatch(refreshPrices());
    expect(app.select(selectSyncErrorCode)).toBe('offline');
  });

  test('prices become stale while the app is open', async () => {
    jest.useFakeTimers({ doNotFake: ['setTimeout', 'Date', 'nextTick', 'setImmediate'] });
    const app = await openSyncedApp();
    app.setDevice({ now: NOW + DAY_MS + 1 });
    jest.advanceTimersByTime(60_000);
    expect(app.select(selectSyncStatus)).toBe('stale');
    expect(Date.parse(app.select(selectStaleDate))).toBe(NOW);
  });

  test('a dropped connection keeps the old prices and lastSyncAt', async () => {
    const app = await openOutdatedApp();
    const snapshot = app.select(selectSnapshot);
    app.setDevice({ now: NOW + 1000 });
    app.source.setFailure('network');
    await app.dispatch(refreshPrices());
    expect([app.select(selectSyncStatus), getTotal(app)]).toEqual(['failed', 600]);
    expect(app.select(selectSnapshot)).toBe(snapshot);
  });

  test('a hang fails at 30 s, and the late answer changes nothing', async () => {
    const app = await openOutdatedApp();
    jest.useFakeTimers();
    const { reached, release } = holdRequests(app.source, () => true);
    app.dispatch(refreshPrices());
    await reached;
    await jest.advanceTimersByTimeAsync(29_999);
    expect(app.select(selectSyncStatus)).toBe('syncing');
    await jest.advanceTimersByTimeAsync(1);
    release();
    await app.waitUntilIdle();
    expect([app.select(selectSyncErrorCode), getTotal(app)]).toEqual(['timeout', 600]);
  });

  test('while every request hangs, a list is priced and survives a restart', async () => {
    const app = await openSyncedApp();
    holdRequests(app.source, () => true);
    app.dispatch(refreshPrices());
    app.dispatch(addItems([{ product: MILK, quantity: 2 }]));
    const nextApp = await app.restart();
    await flushTasks();
    expect([nextApp.select(selectSyncStatus), getTotal(nextApp)]).toEqual(['syncing', 1200]);
  });

  test('a larger radius chosen offline is reported as not downloaded', async () => {
    const app = await openSyncedApp();
    app.setDevice({ isOnline: false });
    app.dispatch(changeRadius(20));
    expect(app.select(selectPriceNotice)).toBe('notDownloaded');
  });

  test('a synced area without branches is not reported as missing prices', async () => {
    const app = await openApp();
    app.dispatch(chooseLocation({ lat: 30.6, lng: 34.8, radiusKm: 5 }));
    await app.waitUntilIdle();
    expect(app.select(selectPriceAvailability)).toBe('noBranches');
  });
});

describe('overlapping requests', () => {
  test('a radius change during a sync stays syncing until the new area is stored', async () => {
    const app = await openOutdatedApp();
    const { reached, release } = holdRequests(app.source, isPackRequest);
    app.dispatch(refreshPrices());
    await reached;
    const statuses = new Set();
    app.subscribe(() => statuses.add(app.select(selectSyncStatus)));
    app.dispatch(changeRadius(20));
    await flushTasks();
    expect([...statuses]).toEqual(['syncing']);
    release();
    await app.waitUntilIdle();
    expect([app.select(selectSyncStatus), app.select(selectPriceNotice)]).toEqual(['ok', null]);
  });

  test('a superseded sync that still completes does not end the newer one', async () => {
    const app = await openSyncedApp();
    // The first sync finds nothing changed, and is past its last cancellation point in this write.
    const write = createDeferred();
    const database = app.sqlite.databases['catalog-a.db'];
    const execute = jest.spyOn(database, 'execute').mockReturnValueOnce(write.promise);
    const firstRefresh = app.dispatch(refreshPrices());
    await waitUntil(() => execute.mock.calls.length > 0);
    holdRequests(app.source, () => true);
    app.dispatch(chooseLocation(HAIFA));
    write.resolve([]);
    await firstRefresh;
    expect(app.select(selectSyncStatus)).toBe('syncing');
  });

  test('an older sync does not hide that a location chosen offline failed', async () => {
    const app = await openOutdatedApp();
    const { reached, release } = holdRequests(app.source, isPackRequest);
    const firstRefresh = app.dispatch(refreshPrices());
    await reached;
    app.setDevice({ isOnline: false });
    app.dispatch(chooseLocation(HAIFA));
    release();
    await firstRefresh;
    expect(app.select(selectSyncStatus)).toBe('failed');
  });

  test('the last of several quick location changes wins', async () => {
    const app = await openOutdatedApp();
    [HAIFA, TEL_AVIV, HAIFA].forEach((location) => app.dispatch(chooseLocation(location)));
    await app.waitUntilIdle();
    expect([app.select(selectSyncStatus), getTotal(app)]).toEqual(['ok', 500]);
  });

  test('reloadCatalog during a sync ends with prices', async () => {
    const app = await openOutdatedApp();
    app.dispatch(refreshPrices());
    await app.dispatch(reloadCatalog());
    await app.waitUntilIdle();
    expect([app.select(selectSyncStatus), getTotal(app)]).toEqual(['ok', 650]);
  });
});
