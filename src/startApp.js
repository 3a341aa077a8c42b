import { openUserStorage } from './database/user/openUserStorage.js';
import { createCatalog } from './services/createCatalog.js';
import { createStore } from './store/createStore.js';
import { startListOffers } from './store/listOffers.js';
import { startPersistence } from './store/persistence.js';
import { selectLanguage } from './store/settingsSlice.js';
import { loadSnapshot } from './store/syncThunks.js';
import { watchDevice } from './store/watchDevice.js';

function followLanguage(store, i18n) {
  const applyLanguage = () => {
    const language = selectLanguage(store.getState());
    if (language !== i18n.language) {
      i18n.changeLanguage(language);
    }
  };
  applyLanguage();
  return store.subscribe(applyLanguage);
}

/** Opens the local databases and starts the store. Resolves to `{ store, services, stop }`. */
export async function startApp(adapters, i18n) {
  const [userStorage, catalog] = await Promise.all([
    openUserStorage(adapters.sqlite),
    createCatalog(adapters),
  ]);
  const services = { ...adapters, catalog, userStorage, i18n };
  const store = createStore(services);
  await store.dispatch(loadSnapshot());

  const stopFunctions = [
    followLanguage(store, i18n),
    startPersistence(store, userStorage),
    watchDevice(store, adapters),
    startListOffers(store, catalog),
    userStorage.close,
    catalog.close,
  ];
  const stop = () => Promise.all(stopFunctions.map((stopFunction) => stopFunction()));
  return { store, services, stop };
}
