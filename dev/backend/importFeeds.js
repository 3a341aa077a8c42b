import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { DATA_DIRECTORY, PROJECT_ROOT } from '../paths.js';
import { writeSampleFeeds } from '../sample/index.js';
import { getClockOffsetMs } from './feedOptions.js';

async function runCatalogCommand(args, { env, signal, isQuiet }) {
  const child = spawn(process.execPath, ['catalog/cli.js', ...args], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...env },
    stdio: ['ignore', isQuiet ? 'ignore' : 'inherit', isQuiet ? 'pipe' : 'inherit'],
    signal,
  });
  const errorChunks = [];
  child.stderr?.on('data', (chunk) => errorChunks.push(chunk));
  const [exitCode] = await once(child, 'close');
  if (exitCode !== 0) {
    throw new Error(`catalog ${args[0]} exited with code ${exitCode}. ${errorChunks.join('')}`);
  }
}

/**
 * Builds a catalog with the real importer, from `feedDirectory` or else from new sample feeds, and
 * publishes it to the Firestore emulator once `addressPromise` resolves. `asOf` is YYYY-MM-DD.
 */
export async function importFeeds({
  feedDirectory,
  asOf,
  isPacksOnly = true,
  addressPromise,
  signal,
  isQuiet,
}) {
  await mkdir(DATA_DIRECTORY, { recursive: true });
  const workDirectory = await mkdtemp(path.join(DATA_DIRECTORY, 'import-'));
  const sampleDirectory = path.join(workDirectory, 'feeds');
  const catalogDirectory = path.join(workDirectory, 'catalog');

  try {
    if (!feedDirectory) {
      const now = Date.now() + getClockOffsetMs(asOf);
      await writeSampleFeeds({ outputDirectory: sampleDirectory, now });
    }
    await runCatalogCommand(
      [
        ...['build', '--feeds', feedDirectory ?? sampleDirectory, '--output', catalogDirectory],
        ...['--max-age-days', 'none'],
        ...(asOf ? ['--as-of', asOf] : []),
      ],
      { signal, isQuiet },
    );

    const { host, firestorePort, projectId } = await addressPromise;
    const env = {
      FIRESTORE_EMULATOR_HOST: `${host}:${firestorePort}`,
      METADATA_SERVER_DETECTION: 'none',
    };
    await runCatalogCommand(
      [
        ...['publish', '--catalog', catalogDirectory, '--project', projectId],
        ...(isPacksOnly ? ['--packs-only'] : []),
      ],
      { env, signal, isQuiet },
    );
  } finally {
    await rm(workDirectory, { recursive: true, force: true });
  }
}
