import { HOUR_MS } from '../../core/time.js';
import { HAIFA, TEL_AVIV } from '../../dev/testing/catalogFixtures.js';
import { holdRequests } from '../../dev/testing/catalogHarness.js';
import {
  chooseLocation,
  createDeferred,
  openApp,
  openSyncedApp,
} from '../../dev/testing/storeHarness.js';
import { selectBranchesInRange, selectCurrentBranch } from './branchSelectors.js';
import { selectNow, setNow } from './deviceSlice.js';
import { selectLocation } from './locationSlice.js';
import { changeRadius, locateDevice, lookUpAddress, markCurrentBranch } from './locationThunks.js';
import { selectPriceNotice } from './statusSelectors.js';

const BEIRUT = { lat: 33.817, lng: 35.49 };
const FOREIGN_POSITIONS = [BEIRUT, { lat: 30.084, lng: 31.352 }, { lat: 31.715, lng: 36.0 }];
const TEL_AVIV_IDS = ['alpha-1', 'beta-1'];

const getBranchIds = (app) => app.select(selectBranchesInRange).map(({ id }) => id);
const locate = (app) => app.dispatch(locateDevice(new AbortController().signal));
const createError = (code) => Object.assign(new Error(code), { code });

async function openLocatedApp() {
  const app = await openApp();
  await locate(app);
  await app.waitUntilIdle();
  return app;
}

function returnToForeground(app, deviceState) {
  app.setDevice({ isForeground: false, ...deviceState });
  app.setDevice({ isForeground: true });
}

describe('locateDevice', () => {
  test('loads the branches within 5 km of the position', async () => {
    const app = await openLocatedApp();
    expect(app.select(selectLocation)).toMatchObject({ mode: 'device', radiusKm: 5 });
    expect(getBranchIds(app)).toEqual(TEL_AVIV_IDS);
  });

  test.each([
    ['blocked', 'denied'],
    ['requestable', 'denied'],
    ['unavailable', 'disabled'],
  ])('reports the permission status %s as %s', async (permission, errorCode) => {
    const app = await openApp();
    app.permissions.request.mockResolvedValue(permission);
    expect(await locate(app)).toEqual({ errorCode });
  });

  test.each(['disabled', 'timeout'])('names the position failure %s', async (errorCode) => {
    const app = await openApp();
    app.location.getPosition.mockRejectedValue(createError(errorCode));
    expect(await locate(app)).toEqual({ errorCode });
  });

  test.each(FOREIGN_POSITIONS)('rejects %j and keeps the location', async (position) => {
    const app = await openSyncedApp({ position });
    expect(await locate(app)).toEqual({ errorCode: 'outsideIsrael' });
    expect(getBranchIds(app)).toEqual(TEL_AVIV_IDS);
  });

  test('discards the position after an abort', async () => {
    const app = await openApp();
    await app.dispatch(locateDevice(AbortSignal.abort()));
    expect(app.select(selectLocation)).toBeNull();
  });
});

describe('position refresh', () => {
  test('follows the device to another city without a prompt', async () => {
    const app = await openLocatedApp();
    returnToForeground(app, { position: HAIFA });
    await app.waitUntilIdle();
    expect(getBranchIds(app)).toEqual(['alpha-900']);
    expect(app.permissions.request).toHaveBeenCalledTimes(1);
  });

  test('follows the device within the synced area while offline', async () => {
    const app = await openLocatedApp();
    returnToForeground(app, { position: { lat: 32.081, lng: 34.78 }, isOnline: false });
    await app.waitUntilIdle();
    expect(app.select(selectLocation).lat).toBe(32.081);
  });

  test('keeps the old prices after leaving the area offline', async () => {
    const app = await openLocatedApp();
    returnToForeground(app, { position: HAIFA, isOnline: false });
    await app.waitUntilIdle();
    expect([app.select(selectPriceNotice), getBranchIds(app)]).toEqual(['leftArea', TEL_AVIV_IDS]);
  });

  test('moves once the connection returns', async () => {
    const app = await openLocatedApp();
    returnToForeground(app, { position: HAIFA, isOnline: false });
    await app.waitUntilIdle();
    app.setDevice({ isOnline: true });
    await app.waitUntilIdle();
    expect([app.select(selectPriceNotice), getBranchIds(app)]).toEqual([null, ['alpha-900']]);
  });

  test('keeps the location when GPS interference reports Beirut', async () => {
    const app = await openLocatedApp();
    returnToForeground(app, { position: BEIRUT });
    await app.waitUntilIdle();
    expect(app.select(selectPriceNotice)).toBe('outsideIsrael');
    expect(getBranchIds(app)).toEqual(TEL_AVIV_IDS);
  });

  test('keeps the location when there is no position', async () => {
    const app = await openLocatedApp();
    app.location.getPosition.mockRejectedValue(createError('timeout'));
    returnToForeground(app);
    await app.waitUntilIdle();
    expect([app.select(selectPriceNotice), getBranchIds(app)]).toEqual([null, TEL_AVIV_IDS]);
  });

  test('never reads the position for an address', async () => {
    const app = await openSyncedApp();
    returnToForeground(app);
    expect(app.location.getPosition).not.toHaveBeenCalled();
  });

  test('never reads the position in the background', async () => {
    const app = await openLocatedApp();
    app.location.getPosition.mockClear();
    app.setDevice({ isForeground: false, isOnline: false });
    app.setDevice({ isOnline: true });
    expect(app.location.getPosition).not.toHaveBeenCalled();
  });

  test('a late position does not replace an address chosen meanwhile', async () => {
    const app = await openLocatedApp();
    const position = createDeferred();
    app.location.getPosition.mockReturnValue(position.promise);
    returnToForeground(app);
    app.dispatch(chooseLocation(TEL_AVIV));
    position.resolve(HAIFA);
    await app.waitUntilIdle();
    expect(app.select(selectLocation)).toMatchObject({ mode: 'address', ...TEL_AVIV });
  });

  test("a radius change during the new city's download still moves there", async () => {
    const app = await openLocatedApp();
    const { reached, release } = holdRequests(app.source, ({ method }) => method === 'getPack');
    returnToForeground(app, { position: HAIFA });
    await reached;
    app.dispatch(changeRadius(10));
    release();
    await app.waitUntilIdle();
    expect(app.select(selectLocation)).toMatchObject({ ...HAIFA, radiusKm: 10 });
  });

  test('a move within an old, wider snapshot is covered after the sync', async () => {
    const app = await openLocatedApp();
    app.dispatch(changeRadius(20));
    await app.waitUntilIdle();
    app.setDevice({ isOnline: false });
    app.dispatch(changeRadius(1));
    await app.waitUntilIdle();
    app.setDevice({ position: { lat: 32.16, lng: 34.84 }, isOnline: true });
    await app.waitUntilIdle();
    expect([app.select(selectLocation).lat, app.select(selectPriceNotice)]).toEqual([32.16, null]);
  });
});

describe('lookUpAddress', () => {
  test.each([
    [TEL_AVIV, { match: TEL_AVIV }],
    [BEIRUT, { errorCode: 'outsideIsrael' }],
    [{ notFound: true }, { errorCode: 'notFound' }],
    [{ notFound: true, candidates: [HAIFA] }, { candidates: [HAIFA] }],
  ])('maps the answer %j', async (answer, expected) => {
    const app = await openApp();
    app.functions.geocodeAddress.mockResolvedValue(answer);
    expect(await app.dispatch(lookUpAddress('הרצל'))).toEqual(expected);
  });

  test.each([
    ['functions/resource-exhausted', 'busy'],
    ['functions/deadline-exceeded', 'network'],
  ])('reports %s as %s', async (code, errorCode) => {
    const app = await openApp();
    app.functions.geocodeAddress.mockRejectedValue(createError(code));
    expect(await app.dispatch(lookUpAddress('הרצל'))).toEqual({ errorCode });
  });

  test('reports being offline', async () => {
    const app = await openApp({ isOnline: false });
    expect(await app.dispatch(lookUpAddress('הרצל'))).toEqual({ errorCode: 'offline' });
  });
});

test('the current branch is forgotten after three hours', async () => {
  const app = await openSyncedApp();
  app.dispatch(markCurrentBranch('beta-1'));
  expect(app.select(selectCurrentBranch).id).toBe('beta-1');
  app.dispatch(setNow(app.select(selectNow) + 3 * HOUR_MS));
  expect(app.select(selectCurrentBranch)).toBeNull();
});
