import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MODEL_STUB_API_KEY, startModelStub } from '../model/startModelStub.js';
import { allocatePorts, EMULATOR_HOST } from './allocatePorts.js';
import { checkPrerequisites } from './checkPrerequisites.js';
import { postCallable } from './postCallable.js';
import { EMULATOR_PROJECT_ID } from './projectId.js';
import { readFailureLine, startFirebaseCli } from './startFirebaseCli.js';
import { writeRunDirectory } from './writeRunDirectory.js';

const FUNCTION_NAMES = ['sortCategories', 'geocodeIsrael'];

/**
 * Sends an invalid request, which starts the function's worker and proves that the build loads.
 * The CLI reports a successful start even when it does not.
 */
async function warmUpFunction({ name, port, logPath }) {
  const response = await postCallable({ host: `${EMULATOR_HOST}:${port}`, name, data: null });
  if (response.status !== 400) {
    throw new Error(`The function ${name} did not load: ${await readFailureLine(logPath)}`);
  }
}

/**
 * Builds the functions, then starts the model stub and the Firestore and Functions emulators.
 * Each run has its own temporary directory, and free ports except those given in
 * `ports: { firestore, functions, model }`. Rejects with a one-line message.
 */
export async function startEmulators({
  ports: requestedPorts = {},
  modelApiKey = MODEL_STUB_API_KEY,
} = {}) {
  await checkPrerequisites();
  const ports = await allocatePorts(requestedPorts);
  const runDirectory = await mkdtemp(path.join(tmpdir(), 'salsala-'));
  const logPath = path.join(runDirectory, 'emulators.log');
  let modelStub;
  let firebaseCli;
  let stopPromise;

  async function releaseResources() {
    await firebaseCli?.stop();
    await modelStub?.stop();
    await rm(runDirectory, { recursive: true, force: true });
  }
  const stop = () => (stopPromise ??= releaseResources());

  try {
    modelStub = await startModelStub({ port: ports.model });
    await writeRunDirectory({ runDirectory, ports, modelBaseUrl: modelStub.baseUrl, modelApiKey });
    firebaseCli = await startFirebaseCli({ runDirectory, ports, logPath });
    await Promise.all(
      FUNCTION_NAMES.map((name) => warmUpFunction({ name, port: ports.functions, logPath })),
    );
  } catch (error) {
    await stop();
    throw error;
  }

  return {
    projectId: EMULATOR_PROJECT_ID,
    firestorePort: ports.firestore,
    functionsPort: ports.functions,
    modelPort: ports.model,
    logPath,
    stop,
  };
}
