import { EMULATOR_HOST, isPortFree } from '../emulators/allocatePorts.js';
import { EMULATOR_PROJECT_ID } from '../emulators/projectId.js';
import { startEmulators } from '../emulators/startEmulators.js';
import { importFeeds } from './importFeeds.js';

/** The emulators of `npm run dev`, in the form that `createEmulatorApp` takes. */
export const DEV_BACKEND_ADDRESS = {
  host: EMULATOR_HOST,
  firestorePort: 8080,
  functionsPort: 5001,
  projectId: EMULATOR_PROJECT_ID,
};

/**
 * Starts the emulators, on free ports unless `ports` are given, and imports feeds into them. The
 * other options are `importFeeds`'s. Resolves to `{ address, modelPort, logPath, stop }`.
 */
export async function startBackend({ ports, ...importOptions }) {
  const emulatorsPromise = startEmulators({ ports });
  const addressPromise = emulatorsPromise.then(({ firestorePort, functionsPort }) => ({
    ...DEV_BACKEND_ADDRESS,
    firestorePort,
    functionsPort,
  }));

  // The catalog builds while the emulators start.
  const results = await Promise.allSettled([
    addressPromise,
    importFeeds({ ...importOptions, addressPromise }),
  ]);
  const { modelPort, logPath, stop } = await emulatorsPromise;
  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) {
    await stop();
    throw failure.reason;
  }
  return { address: await addressPromise, modelPort, logPath, stop };
}

/** Resolves to `{ address }` of the emulators that `npm run dev` is running. */
export async function findDevBackend() {
  if (await isPortFree(DEV_BACKEND_ADDRESS.firestorePort)) {
    throw new Error(
      `Nothing listens on port ${DEV_BACKEND_ADDRESS.firestorePort}. Run: npm run dev`,
    );
  }
  return { address: DEV_BACKEND_ADDRESS };
}
