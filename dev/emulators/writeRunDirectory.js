import { mkdir, readFile, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buildFunctions } from '../../functions/buildFunctions.js';
import { PROJECT_ROOT } from '../paths.js';
import { EMULATOR_HOST } from './allocatePorts.js';

async function createFirebaseConfig(ports) {
  const { firestore, functions } = JSON.parse(
    await readFile(path.join(PROJECT_ROOT, 'firebase.json'), 'utf8'),
  );
  const getAddress = (name) => ({ host: EMULATOR_HOST, port: ports[name] });
  return {
    firestore: { rules: path.join(PROJECT_ROOT, firestore.rules) },
    functions: { source: 'functions', runtime: functions.runtime },
    emulators: {
      firestore: { ...getAddress('firestore'), websocketPort: ports.websocket },
      functions: getAddress('functions'),
      hub: getAddress('hub'),
      logging: getAddress('logging'),
      eventarc: getAddress('eventarc'),
      tasks: getAddress('tasks'),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** Fills `runDirectory` with a Firebase project for one run: its configuration and its own build. */
export async function writeRunDirectory({ runDirectory, ports, modelBaseUrl, modelApiKey }) {
  const writeRunFile = (name, content) => writeFile(path.join(runDirectory, name), content);

  await writeRunFile('firebase.json', JSON.stringify(await createFirebaseConfig(ports)));
  await buildFunctions(path.join(runDirectory, 'functions'));
  await symlink(path.join(PROJECT_ROOT, 'node_modules'), path.join(runDirectory, 'node_modules'));
  await writeRunFile('functions/.env.local', `MODEL_BASE_URL=${modelBaseUrl}\nMODEL_NAME=stub\n`);
  // The emulator asks Secret Manager for any secret that is missing or empty here.
  await writeRunFile('functions/.secret.local', `MODEL_API_KEY="${modelApiKey}"\n`);
  // The CLI downloads its message of the day unless its settings hold a recent one.
  await mkdir(path.join(runDirectory, 'configstore'));
  await writeRunFile(
    'configstore/firebase-tools.json',
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
}
