import { execFile } from 'node:child_process';
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { build } from 'esbuild';

const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

// The build keeps these project-relative paths, so the entry finds the gazetteer in both trees.
const ENTRY_PATH = 'functions/index.js';
const GAZETTEER_PATH = 'geocoder/data';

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
  await cp(
    path.join(PROJECT_DIRECTORY, GAZETTEER_PATH),
    path.join(outputDirectory, GAZETTEER_PATH),
    { recursive: true },
  );
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    `${JSON.stringify(await createPackageManifest(), null, 2)}\n`,
  );
}

/** Adds the project's lockfile, pruned to the build's dependencies, so a deploy installs the tested versions. */
export async function writeLockfile(outputDirectory) {
  await cp(
    path.join(PROJECT_DIRECTORY, 'package-lock.json'),
    path.join(outputDirectory, 'package-lock.json'),
  );
  await promisify(execFile)('npm', ['install', '--package-lock-only', '--offline', '--no-audit'], {
    cwd: outputDirectory,
  });
}
