import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { createFunctionsClient } from '../../../src/services/createFunctionsClient.js';
import { createFirestoreSource } from '../../../src/services/sync/createFirestoreSource.js';
import { createTestApp } from '../../emulators/testHelpers.js';
import { trackCalls } from './settleApp.js';

const PUBLISH_SCRIPT = fileURLToPath(new URL('./publishToEmulator.js', import.meta.url));

function trackAdapter(adapter) {
  return Object.fromEntries(
    Object.entries(adapter).map(([name, method]) => [name, trackCalls(method)]),
  );
}

/**
 * Publishes the test catalog to the Firestore emulator under `projectId`, and returns the app's
 * real `catalogSource` and `functions` adapters for renderApp.
 */
export function connectServer(projectId) {
  execFileSync(process.execPath, [PUBLISH_SCRIPT, projectId], { env: process.env });
  return {
    catalogSource: trackAdapter(createFirestoreSource(createTestApp(projectId))),
    functions: trackAdapter(createFunctionsClient(createTestApp())),
  };
}
