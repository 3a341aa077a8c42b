import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { getListItemName } from '../../core/listItem.js';
import { createI18n } from '../../src/i18n/createI18n.js';
import { startApp } from '../../src/startApp.js';
import { selectIsSyncing } from '../../src/store/catalogSlice.js';
import { selectActiveItems } from '../../src/store/listSelectors.js';
import { addItems } from '../../src/store/listThunks.js';
import { chooseAddress } from '../../src/store/locationThunks.js';
import { createDeviceStore } from '../fakes/createDeviceStore.js';
import { createFakeCatalogSource } from '../fakes/createFakeCatalogSource.js';
import { createNodeSqlite } from '../fakes/createNodeSqlite.js';
import { createBuiltCatalog, NOW, TEL_AVIV } from './catalogFixtures.js';

// Runs the app without React, on real SQLite files and the real sync.

const openApps = [];

afterEach(async () => {
  const apps = openApps.splice(0);
  await Promise.all(apps.map(({ stop }) => stop()));
  apps.forEach(({ directory }) => rmSync(directory, { recursive: true, force: true }));
  jest.useRealTimers();
});

export const MILK = { barcode: '101', name: 'חלב 3%', defaultCategory: 'dairy_eggs' };
export const RICE = { barcode: '102', name: 'אורז פרסי', defaultCategory: null };

/** Two branches in Tel Aviv and one in Haifa. Only the dearer Tel Aviv branch stocks rice. */
export function createShopCatalog(milkPrice = 600) {
  const prices = {
    'alpha-1': { 101: milkPrice },
    'beta-1': { 101: 700, 102: 1000 },
    'alpha-900': { 101: 500 },
  };
  return createBuiltCatalog(prices, { products: { 101: MILK, 102: RICE } });
}

const { setTimeout: setRealTimeout } = globalThis;
const sleep = (milliseconds) => new Promise((resolve) => setRealTimeout(resolve, milliseconds));

/** Waits for work that needs no timer, such as queries and saves. */
export const flushTasks = () => sleep(0);

export async function waitUntil(isDone) {
  for (let attemptCount = 0; !isDone(); attemptCount += 1) {
    if (attemptCount === 5000) {
      throw new Error(`Timed out waiting for ${isDone}.`);
    }
    await sleep(2);
  }
}

export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }));
  return deferred;
}

/** Adds `databases`, the latest connection to each file by name, for tests to spy on. */
function createObservedSqlite(directory) {
  const nodeSqlite = createNodeSqlite(directory);
  const databases = {};
  const open = async (file) => (databases[file.name] = await nodeSqlite.open(file));
  return { ...nodeSqlite, databases, open };
}

function createAdapters(device) {
  return {
    clock: { getNow: () => device.getState().now },
    functions: { sortCategories: jest.fn(), geocodeAddress: jest.fn() },
    location: { getPosition: jest.fn(async () => device.getState().position) },
    permissions: { request: jest.fn(async () => 'granted') },
    sharing: { shareText: jest.fn() },
    appState: { subscribe: (listener) => device.subscribeToKey('isForeground', listener) },
    network: {
      subscribe(listener) {
        listener(device.getState().isOnline);
        return device.subscribeToKey('isOnline', listener);
      },
    },
  };
}

/**
 * Starts the app, and stops it after the test. `deviceState` overrides `now`, `position` and
 * `isOnline`. `setDevice` changes them and `isForeground` later.
 */
export async function openApp({ source, existingDirectory, ...deviceState } = {}) {
  const catalogSource = source ?? (await createFakeCatalogSource(createShopCatalog()));
  const position = { lat: TEL_AVIV.lat, lng: TEL_AVIV.lng };
  const initialState = { now: NOW, position, isOnline: true, isForeground: true };
  const device = createDeviceStore({ ...initialState, ...deviceState });
  const sqlite = createObservedSqlite(existingDirectory);
  const { directory } = sqlite;
  const adapters = { ...createAdapters(device), sqlite, catalogSource };
  const { store, services, stop } = await startApp(adapters, createI18n());
  openApps.push({ stop, directory });

  const select = (selector, ...args) => selector(store.getState(), ...args);
  return {
    ...services,
    source: catalogSource,
    dispatch: store.dispatch,
    subscribe: store.subscribe,
    select,
    setDevice: device.setState,
    addNames: (...names) => store.dispatch(addItems(names.map((name) => ({ name })))),
    getItems: () => select(selectActiveItems),
    getNames: () => select(selectActiveItems).map(getListItemName),
    hasTextOnDisk: (text) =>
      readdirSync(directory).some((name) => readFileSync(join(directory, name)).includes(text)),

    async waitUntilIdle() {
      await flushTasks();
      await waitUntil(() => !select(selectIsSyncing));
      await flushTasks();
    },

    /** Stops the app, and starts it again on the same files. */
    async restart(changes) {
      await stop();
      return openApp({
        source: catalogSource,
        existingDirectory: directory,
        ...device.getState(),
        ...changes,
      });
    },

    /** Starts a second app on the same files without stopping this one, as after a killed process. */
    openCopy: () =>
      openApp({ source: catalogSource, existingDirectory: directory, isOnline: false }),
  };
}

export const chooseLocation = ({ lat, lng, radiusKm }) =>
  chooseAddress({ label: 'רחוב הבדיקה 7', lat, lng }, radiusKm);

/** Starts the app with an address in Tel Aviv and its prices. */
export async function openSyncedApp(options) {
  const app = await openApp(options);
  app.dispatch(chooseLocation(TEL_AVIV));
  await app.waitUntilIdle();
  return app;
}
