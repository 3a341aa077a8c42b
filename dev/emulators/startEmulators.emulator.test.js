import { existsSync } from 'node:fs';
import path from 'node:path';
import { collection, getDocs, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { EMULATOR_HOST, isPortFree } from './allocatePorts.js';
import { startEmulators } from './startEmulators.js';
import { callFunction, createTestApp } from './testHelpers.js';

const START_TIMEOUT_MS = 180_000;

test('names a busy port', async () => {
  const port = Number(process.env.MODEL_STUB_HOST.split(':')[1]);
  await expect(startEmulators({ ports: { functions: port } })).rejects.toThrow(
    `Port ${port} (functions) is in use.`,
  );
});

test('applies the security rules to every project id', async () => {
  setLogLevel('silent');
  const firestore = getFirestore(createTestApp('demo-another-project'));
  await expect(getDocs(collection(firestore, 'packs'))).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

describe('a second run, with a blank model key', () => {
  let emulators;

  const callSort = (host) =>
    callFunction({ host, name: 'sortCategories', data: { names: ['חלב'] } });

  beforeAll(async () => {
    emulators = await startEmulators({ modelApiKey: ' ' });
  }, START_TIMEOUT_MS);

  afterAll(() => emulators.stop());

  test('fails sortCategories with the name of the missing secret', async () => {
    expect(await callSort(`${EMULATOR_HOST}:${emulators.functionsPort}`)).toEqual({
      error: { status: 'FAILED_PRECONDITION', message: 'MODEL_API_KEY is not set.' },
    });
  });

  describe('once stopped', () => {
    beforeAll(() => emulators.stop());

    test.each(['firestorePort', 'functionsPort', 'modelPort'])('has released %s', async (name) => {
      expect(await isPortFree(emulators[name])).toBe(true);
    });

    test('has removed its directory', () => {
      expect(existsSync(path.dirname(emulators.logPath))).toBe(false);
    });

    test('has left the first run working', async () => {
      expect(await callSort(process.env.FUNCTIONS_EMULATOR_HOST)).toHaveProperty('result');
    });
  });
});
