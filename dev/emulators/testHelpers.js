import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { createEmulatorApp } from './connectEmulators.js';
import { postCallable } from './postCallable.js';

const LOG_TIMEOUT_MS = 10_000;

/** A Firebase app connected to the emulators that the Jest global setup started. */
export function createTestApp(projectId) {
  const [host, firestorePort] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
  const [, functionsPort] = process.env.FUNCTIONS_EMULATOR_HOST.split(':');
  return createEmulatorApp({ host, firestorePort, functionsPort, projectId });
}

/** Calls a function and returns the callable protocol's body: `{ result }` or `{ error }`. */
export async function callFunction(request) {
  const response = await postCallable(request);
  return response.json();
}

/** Waits until the functions have logged `expectedText`, and returns the whole emulator log. */
export async function waitForLog(expectedText) {
  const deadline = Date.now() + LOG_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const log = await readFile(process.env.EMULATOR_LOG_PATH, 'utf8');
    if (log.includes(expectedText)) {
      return log;
    }
    await sleep(50);
  }
  throw new Error(`The emulator log has no "${expectedText}" after ${LOG_TIMEOUT_MS} ms.`);
}
