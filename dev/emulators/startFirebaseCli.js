import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { open, readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { stripVTControlCharacters } from 'node:util';
import { EMULATOR_PROJECT_ID } from './projectId.js';

const POLL_INTERVAL_MS = 100;
const READY_FILE_NAME = 'ready';

// emulators:exec runs this script once the emulators are up, and stops them when it ends. It ends
// when its standard input closes, so the emulators stop even if this process is killed.
const SCRIPT = `touch ${READY_FILE_NAME} && cat`;

/** Keeps the CLI away from the network, the developer's Firebase account and other runs. */
function createEnvironment({ runDirectory, ports }) {
  return {
    ...process.env,
    TMPDIR: runDirectory,
    XDG_CONFIG_HOME: runDirectory,
    GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    // The CLI runs `npm show` to look for a newer firebase-functions.
    npm_config_offline: 'true',
    // The CLI notifies an editor extension on this port. The model stub answers 404 instead.
    VSCODE_WEBHOOK_PORT: String(ports.model),
    // The default of 10 seconds is too short on a busy machine.
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  };
}

/** The line of the CLI's log that best explains a failed start. */
export async function readFailureLine(logPath) {
  const lines = stripVTControlCharacters(await readFile(logPath, 'utf8'))
    .trim()
    .split('\n');
  return lines.find((line) => /Error|Failed/.test(line)) ?? lines.at(-1);
}

/** Runs the Firestore and Functions emulators of the project in `runDirectory`. */
export async function startFirebaseCli({ runDirectory, ports, logPath }) {
  const logFile = await open(logPath, 'a');
  const child = spawn(
    'firebase',
    ['emulators:exec', '--only', 'firestore,functions', '--project', EMULATOR_PROJECT_ID, SCRIPT],
    {
      cwd: runDirectory,
      env: createEnvironment({ runDirectory, ports }),
      stdio: ['pipe', logFile.fd, logFile.fd],
      // Ctrl-C must not reach the CLI: on a second signal it exits and leaves Java running.
      detached: true,
    },
  );
  const exitPromise = once(child, 'exit');
  await logFile.close();

  while (!existsSync(path.join(runDirectory, READY_FILE_NAME))) {
    if (child.exitCode !== null || child.signalCode !== null) {
      throw new Error(`The Firebase emulators did not start: ${await readFailureLine(logPath)}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }

  return {
    async stop() {
      child.stdin.end();
      await exitPromise;
    },
  };
}
