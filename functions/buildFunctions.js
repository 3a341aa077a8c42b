import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

// The build keeps these project-relative paths, so the entry finds the gazetteer in both trees.
const ENTRY_PATH = 'functions/index.js';

// The Firebase CLI and runtime load these by name. Every other import is bundled.
const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'];

async function createPackageManifest() {
  const { version, devDependencies } = JSON.parse(
    await readFile(path.join(PROJECT_DIRECTORY, 'package.json'), 'utf8'),
  );
  return {
    name: 'salsala-functions',
    version,
    private: true,
    type: 'module',
    main: ENTRY_PATH,
    dependencies: Object.fromEntries(
      EXTERNAL_PACKAGES.map((name) => [name, devDependencies[name]]),
    ),
  };
}

/** Replaces `outputDirectory` with a deployable package that refers to no file outside itself. */
export async function buildFunctions(outputDirectory) {
  await rm(outputDirectory, { recursive: true, force: true });
  await build({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: [ENTRY_PATH],
    outfile: path.join(outputDirectory, ENTRY_PATH),
    bundle: true,
    external: EXTERNAL_PACKAGES,
    platform: 'node',
    format: 'esm',
    charset: 'utf8',
  });
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    `${JSON.stringify(await createPackageManifest(), null, 2)}\n`,
  );
}
