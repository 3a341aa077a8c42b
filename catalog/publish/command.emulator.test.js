import { spawnSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { createBuiltCatalog } from '../../dev/testing/catalogFixtures.js';
import { createTestDirectory } from '../../dev/testing/catalogHarness.js';
import { commitBuiltCatalog, writeOffers } from '../build/builtCatalog.js';
import { createFirestoreStore } from './firestoreStore.js';

async function writeBuiltCatalog(fields) {
  const { readOffers, ...catalog } = createBuiltCatalog(
    { 'alpha-1': { 101: 590, 102: 700 } },
    fields,
  );
  const directory = createTestDirectory();
  mkdirSync(join(directory, 'offers'));
  await writeOffers(join(directory, 'offers'), 'alpha-1', await readOffers('alpha-1'));
  await commitBuiltCatalog(directory, { ...catalog, offersDirectoryName: 'offers' }, {});
  return directory;
}

function runPublish(args, env = process.env) {
  return spawnSync(process.execPath, ['catalog/cli.js', 'publish', ...args], {
    env,
    encoding: 'utf8',
  });
}

async function readDocument(projectId, path) {
  const store = createFirestoreStore(projectId);
  return store.getDocument(path).finally(store.close);
}

test('publishes a built catalog and prints a summary per chain', async () => {
  const result = runPublish(['--catalog', await writeBuiltCatalog(), '--project', 'demo-publish']);

  expect(result).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/alpha +1 branches +2 prices +published/),
  });
  expect(await readDocument('demo-publish', 'prices/alpha-1_101')).toMatchObject({ price: '5.90' });
});

test('exits with status 1 when every chain was kept', async () => {
  runPublish(['--catalog', await writeBuiltCatalog(), '--project', 'demo-all-kept']);
  const directory = await writeBuiltCatalog({ failedChainIds: ['alpha'] });

  expect(runPublish(['--catalog', directory, '--project', 'demo-all-kept'])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Every chain was kept'),
  });
});

test('a dry run counts the writes and makes none', async () => {
  const directory = await writeBuiltCatalog();

  const { stdout } = runPublish(['--catalog', directory, '--project', 'demo-dry-run', '--dry-run']);

  expect(stdout).toMatch(/Dry run: .* needs 12 writes/);
  expect(await readDocument('demo-dry-run', 'meta/snapshot')).toBeNull();
  expect(await readDocument('demo-dry-run', 'chains/alpha')).toBeNull();
});

test('outside the emulator the project must be explicit', () => {
  const { FIRESTORE_EMULATOR_HOST, ...env } = process.env;

  expect(runPublish(['--catalog', createTestDirectory()], env)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('--project is required'),
  });
});

test('a directory without a catalog fails with its name', () => {
  const directory = createTestDirectory();

  expect(runPublish(['--catalog', directory])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(directory),
  });
});
