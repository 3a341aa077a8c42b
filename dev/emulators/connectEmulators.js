import { getApps, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../core/region.js';
import { EMULATOR_PROJECT_ID } from './projectId.js';

/**
 * Returns a Firebase app connected to both emulators. Firestore keeps separate data for each
 * `projectId`, but the Functions emulator serves only the default one.
 */
export function createEmulatorApp({
  host,
  firestorePort,
  functionsPort,
  projectId = EMULATOR_PROJECT_ID,
}) {
  const appName = `${projectId}@${host}:${firestorePort}:${functionsPort}`;
  const existingApp = getApps().find((app) => app.name === appName);
  if (existingApp) {
    return existingApp;
  }
  const firebaseApp = initializeApp({ projectId }, appName);
  connectFirestoreEmulator(getFirestore(firebaseApp), host, Number(firestorePort));
  connectFunctionsEmulator(
    getFunctions(firebaseApp, FUNCTIONS_REGION),
    host,
    Number(functionsPort),
  );
  return firebaseApp;
}
