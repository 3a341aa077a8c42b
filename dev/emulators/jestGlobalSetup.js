import { EMULATOR_HOST } from './allocatePorts.js';
import { startEmulators } from './startEmulators.js';

/** Jest runs a global setup module once, however many projects name it. */
export default async function setUpEmulators() {
  const emulators = await startEmulators();
  globalThis.firebaseEmulators = emulators;
  Object.assign(process.env, {
    FIRESTORE_EMULATOR_HOST: `${EMULATOR_HOST}:${emulators.firestorePort}`,
    FUNCTIONS_EMULATOR_HOST: `${EMULATOR_HOST}:${emulators.functionsPort}`,
    MODEL_STUB_HOST: `${EMULATOR_HOST}:${emulators.modelPort}`,
    EMULATOR_LOG_PATH: emulators.logPath,
    // Without this, the Admin SDK looks for credentials on Google's metadata server.
    METADATA_SERVER_DETECTION: 'none',
  });
}
