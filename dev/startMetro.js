import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { EMULATOR_HOST } from './emulators/allocatePorts.js';
import { PROJECT_ROOT } from './paths.js';

const POLL_INTERVAL_MS = 200;

/** Starts Metro for debug builds, and resolves to `{ url, exitPromise, stop }` once it listens. */
export async function startMetro(port) {
  const child = spawn(
    process.execPath,
    ['node_modules/react-native/cli.js', 'start', '--port', String(port), '--no-interactive'],
    { cwd: PROJECT_ROOT, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const exitPromise = once(child, 'exit');
  const url = `http://${EMULATOR_HOST}:${port}`;

  while (!(await isListening(url))) {
    if (child.exitCode !== null || child.signalCode !== null) {
      throw new Error('Metro exited while starting. Run `npm start` to see its output.');
    }
    await sleep(POLL_INTERVAL_MS);
  }

  return {
    url,
    exitPromise,
    async stop() {
      child.kill();
      await exitPromise;
    },
  };
}

function isListening(url) {
  return fetch(`${url}/status`).then(
    (response) => response.ok,
    () => false,
  );
}
