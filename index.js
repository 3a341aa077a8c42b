import { AppRegistry } from 'react-native';
import { App } from './App.js';
import appManifest from './app.json';
import { appState } from './src/platform/appState.js';
import { camera } from './src/platform/camera/index.js';
import { clock } from './src/platform/clock.js';
import { directions } from './src/platform/directions.js';
import { getFirebaseApp } from './src/platform/firebaseApp.js';
import { haptics } from './src/platform/haptics.js';
import { location } from './src/platform/location.js';
import { map } from './src/platform/map/index.js';
import { network } from './src/platform/network.js';
import { permissions } from './src/platform/permissions.js';
import { sharing } from './src/platform/sharing.js';
import { sqlite } from './src/platform/sqlite.js';
import { createFunctionsClient } from './src/services/createFunctionsClient.js';
import { createFirestoreSource } from './src/services/sync/createFirestoreSource.js';

function createAdapters(firebaseApp) {
  return {
    appState,
    camera,
    catalogSource: createFirestoreSource(firebaseApp),
    clock,
    directions,
    functions: createFunctionsClient(firebaseApp),
    haptics,
    location,
    map,
    network,
    permissions,
    sharing,
    sqlite,
  };
}

/**
 * Registers the app with the phone's adapters, replacing any earlier registration.
 * `provideFirebaseApp` is called when the native side starts the app.
 */
export function registerApp(provideFirebaseApp) {
  AppRegistry.registerComponent(appManifest.name, () => {
    const adapters = createAdapters(provideFirebaseApp());
    return function Root() {
      return <App adapters={adapters} />;
    };
  });
}

registerApp(getFirebaseApp);
