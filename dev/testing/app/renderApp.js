import { rmSync } from 'node:fs';
import { format } from 'node:util';
import { render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { App } from '../../../App.js';
import { createI18n } from '../../../src/i18n/createI18n.js';
import { startApp } from '../../../src/startApp.js';
import { addItems } from '../../../src/store/listThunks.js';
import { chooseAddress } from '../../../src/store/locationThunks.js';
import { setLanguage } from '../../../src/store/settingsSlice.js';
import { createFakeCatalogSource } from '../../fakes/createFakeCatalogSource.js';
import { createFakeDevice } from '../../fakes/createFakeDevice.js';
import { createNodeSqlite } from '../../fakes/createNodeSqlite.js';
import { pressTab } from './actions.js';
import { createAppCatalog, HOME, START_TIME } from './catalog.js';
import { runAndSettle, settleApp, trackCalls } from './settleApp.js';

let sqlite;
let backListeners;

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME, doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.clearAllMocks();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  backListeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
  sqlite = createNodeSqlite();
});

// A test fails when it logs an error or a warning, unless it clears that mock.
afterEach(() => {
  rmSync(sqlite.directory, { recursive: true, force: true });
  const calls = [...console.error.mock.calls, ...console.warn.mock.calls];
  jest.useRealTimers();
  expect(calls.map((args) => format(...args))).toEqual([]);
});

/** Android offers its back button to the newest listener first, until one handles it. */
export const pressBackButton = () =>
  runAndSettle(() => [...backListeners].reverse().some((listener) => listener()));

function createFakeFunctions() {
  return {
    geocodeAddress: jest.fn(async () => ({ notFound: true })),
    sortCategories: jest.fn(async (names) => names.map(() => 'other')),
  };
}

/** Stores what an earlier run of the app would have, without the cost of rendering that run. */
async function storeEarlierRun(adapters, { language, isFirstLaunch, items }) {
  const { store, stop } = await startApp(adapters, createI18n());
  store.dispatch(setLanguage(language));
  if (!isFirstLaunch) {
    store.dispatch(chooseAddress(HOME, 5));
  }
  if (items.length > 0) {
    store.dispatch(addItems(items.map((item) => (item.barcode ? { product: item } : item))));
  }
  await settleApp();
  await stop();
}

/**
 * Renders the app in English, synced at HOME with a 5 km radius and allowed to use the camera.
 * - `items`: the list, as products or as `{ product | name, quantity, checked }`.
 * - `tab`: the name of the tab to open.
 * - `isFirstLaunch`: no location or prices. With `language: null`, nothing at all is stored.
 * - `device`: the fake device's state at launch, `elapsedMs` after the sync.
 * - `catalogSource`, `functions`: replace the fakes of the server.
 */
export async function renderApp({
  items = [],
  tab,
  language = 'en',
  isFirstLaunch = false,
  device: deviceState,
  elapsedMs = 0,
  catalogSource,
  functions = createFakeFunctions(),
} = {}) {
  const services = {
    sqlite: { ...sqlite, remove: trackCalls(sqlite.remove) },
    catalogSource: catalogSource ?? (await createFakeCatalogSource(createAppCatalog())),
    functions,
  };
  if (language !== null) {
    const earlierAdapters = { ...createFakeDevice().adapters, ...services };
    await storeEarlierRun(earlierAdapters, { language, isFirstLaunch, items });
  }
  jest.setSystemTime(Date.now() + elapsedMs);

  const device = createFakeDevice({ permissions: { camera: 'granted' }, ...deviceState });
  const adapters = { ...device.adapters, ...services };

  async function launchApp() {
    render(<App adapters={adapters} />);
    await settleApp();
  }

  await launchApp();
  if (tab) {
    await pressTab(tab);
  }
  return {
    ...adapters,
    device: device.controls,
    async restart() {
      await runAndSettle(screen.unmount);
      await launchApp();
    },
  };
}

export const renderList = (items, options) => renderApp({ tab: 'List', items, ...options });
