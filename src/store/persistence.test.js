import { TEL_AVIV } from '../../dev/testing/catalogFixtures.js';
import {
  chooseLocation,
  flushTasks,
  MILK,
  openApp,
  openSyncedApp,
} from '../../dev/testing/storeHarness.js';
import { selectRecentScans } from './historySlice.js';
import { addItems, changeCategory, changeChecked, createList, deleteItems } from './listThunks.js';
import { selectLocation } from './locationSlice.js';
import { addRecentScan } from './scanThunks.js';
import { setCategoryOrder, setChainsEnabled, setLanguage } from './settingsSlice.js';
import { selectToast } from './toastSlice.js';

const selectStoredData = ({ lists, history, settings, location }) => [
  lists.shoppingLists,
  lists.listItems,
  history,
  settings,
  location.locationSettings,
];

const failSaves = (app) =>
  jest
    .spyOn(app.sqlite.databases['user.db'], 'executeBatch')
    .mockRejectedValue(new Error('database or disk is full'));

test('lists, history, settings and the location survive a restart', async () => {
  const app = await openSyncedApp();
  app.addNames(`'); DROP TABLE listItems; -- 🍎`, '007');
  app.dispatch(createList('שבת'));
  app.dispatch(addItems([{ product: { ...MILK, isWeighted: true }, quantity: 3 }]));
  app.dispatch(changeChecked(app.getItems()[0].id, true));
  app.dispatch(changeCategory(app.getItems()[0], 'drinks'));
  app.dispatch(setChainsEnabled({ chainIds: ['beta'], enabled: false }));
  app.dispatch(setCategoryOrder(['drinks', 'produce']));
  await app.dispatch(addRecentScan('101'));
  const expectedData = app.select(selectStoredData);
  expect((await app.restart()).select(selectStoredData)).toEqual(expectedData);
});

test('the stored language applies at startup', async () => {
  const app = await openApp();
  app.dispatch(setLanguage('en'));
  expect((await app.restart()).i18n.language).toBe('en');
});

test('each edit is on disk without a clean stop', async () => {
  const app = await openApp();
  app.addNames('חלב', 'לחם');
  await flushTasks();
  app.dispatch(deleteItems([app.getItems()[0]]));
  await flushTasks();
  expect((await app.openCopy()).getNames()).toEqual(['לחם']);
});

test('an edit in the same tick as the stop is saved', async () => {
  const app = await openApp();
  app.addNames('חלב');
  expect((await app.restart()).getNames()).toEqual(['חלב']);
});

test('only catalog products become recent scans', async () => {
  const app = await openSyncedApp();
  await Promise.all(['101', '999'].map((barcode) => app.dispatch(addRecentScan(barcode))));
  expect(app.select(selectRecentScans)).toMatchObject([{ barcode: '101', name: MILK.name }]);
});

describe('a failed save', () => {
  test('is reported, and the edit stays on screen', async () => {
    const app = await openApp();
    failSaves(app);
    app.addNames('חלב');
    await flushTasks();
    expect(app.select(selectToast).messageKey).toBe('common.saveFailed');
    expect(app.getNames()).toEqual(['חלב']);
  });

  test('is repeated until it succeeds', async () => {
    const app = await openApp();
    jest.useFakeTimers();
    const executeBatch = failSaves(app);
    app.addNames('חלב');
    await jest.advanceTimersByTimeAsync(12_000);
    executeBatch.mockRestore();
    await jest.advanceTimersByTimeAsync(5000);
    expect((await app.openCopy()).getNames()).toEqual(['חלב']);
  });

  test('is written with the next edit', async () => {
    const app = await openApp();
    const executeBatch = failSaves(app);
    app.addNames('חלב');
    await flushTasks();
    executeBatch.mockRestore();
    app.addNames('לחם');
    await flushTasks();
    expect((await app.openCopy()).getNames()).toEqual(['חלב', 'לחם']);
  });

  test('of the lists does not block the location', async () => {
    const app = await openApp({ isOnline: false });
    failSaves(app);
    app.addNames('חלב');
    app.dispatch(chooseLocation(TEL_AVIV));
    await flushTasks();
    expect((await app.openCopy()).select(selectLocation)).toMatchObject(TEL_AVIV);
  });
});
