import { program } from 'commander';
import { addFeedOptions, getClockOffsetMs } from './backend/feedOptions.js';
import { DEV_BACKEND_ADDRESS, startBackend } from './backend/startBackend.js';
import { isPortFree } from './emulators/allocatePorts.js';
import { checkPrerequisites } from './emulators/checkPrerequisites.js';
import { startPreviewServer } from './preview/server/startPreviewServer.js';
import { runCommand } from './runCommand.js';
import { startMetro } from './startMetro.js';

const { host, firestorePort, functionsPort } = DEV_BACKEND_ADDRESS;
const PORTS = { Firestore: firestorePort, Functions: functionsPort, Metro: 8081, preview: 5173 };

async function checkPorts() {
  for (const [name, port] of Object.entries(PORTS)) {
    if (!(await isPortFree(port))) {
      throw new Error(`Port ${port} (${name}) is in use. Stop the program that uses it.`);
    }
  }
}

const { feeds, asOf } = addFeedOptions(program).name('npm run dev --').parse().opts();

await runCommand(async ({ startService, signal }) => {
  await checkPrerequisites();
  await checkPorts();

  console.log(`Starting the emulators and importing ${feeds ?? 'the sample feeds'}...`);
  const ports = { firestore: firestorePort, functions: functionsPort };
  const settings = {
    backend: DEV_BACKEND_ADDRESS,
    clockOffsetMs: getClockOffsetMs(asOf),
    hasSamplePrices: !feeds,
  };
  const metroPromise = startService(startMetro(PORTS.Metro));
  const metroFailure = metroPromise.then(async ({ exitPromise }) => {
    const [exitCode, signalName] = await exitPromise;
    throw new Error(`Metro exited with ${signalName ?? `code ${exitCode}`}.`);
  });
  const startup = Promise.all([
    startService(
      startBackend({ ports, feedDirectory: feeds, asOf, isPacksOnly: Boolean(feeds), signal }),
    ),
    metroPromise,
    startService(startPreviewServer({ port: PORTS.preview, settings })),
  ]);
  const [backend, metro, preview] = await Promise.race([startup, metroFailure]);

  console.log(`
  Preview     ${preview.url}
  Metro       ${metro.url}
  Firestore   http://${host}:${firestorePort}
  Functions   http://${host}:${functionsPort} (log: ${backend.logPath})
  Model stub  http://${host}:${backend.modelPort}

${feeds ? '' : 'The sample prices are invented. '}Press Ctrl-C to stop.`);

  // Runs until Metro exits or a signal arrives.
  await metroFailure;
});
