import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { buildFunctions, writeLockfile } from './buildFunctions.js';

const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

let temporaryDirectory;
let copyDirectory;
let manifest;

const readJson = async (...segments) => JSON.parse(await readFile(path.join(...segments), 'utf8'));

/** Evaluates `expression` in a new Node process, where `build` is the copy's entry module. */
async function evaluateInCopy(expression) {
  const script = `
    const build = await import('./${manifest.main}');
    console.log(JSON.stringify(await ${expression}));`;
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--input-type=module', '--eval', script],
    { cwd: copyDirectory, env: { ...process.env, GCLOUD_PROJECT: 'demo-build' } },
  );
  return JSON.parse(stdout);
}

beforeAll(async () => {
  temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'salsala-build-'));
  const buildDirectory = path.join(temporaryDirectory, 'build');
  await buildFunctions(buildDirectory);
  await writeLockfile(buildDirectory);

  copyDirectory = path.join(temporaryDirectory, 'copy');
  await cp(buildDirectory, copyDirectory, { recursive: true });
  await rm(buildDirectory, { recursive: true });

  // As after a deploy, the copy can import only the dependencies that it declares.
  manifest = await readJson(copyDirectory, 'package.json');
  await mkdir(path.join(copyDirectory, 'node_modules'));
  for (const name of Object.keys(manifest.dependencies)) {
    await symlink(
      path.join(PROJECT_DIRECTORY, 'node_modules', name),
      path.join(copyDirectory, 'node_modules', name),
    );
  }
});

afterAll(() => rm(temporaryDirectory, { recursive: true }));

test('exports the two functions', async () => {
  expect(await evaluateInCopy('Object.keys(build)')).toEqual(['geocodeIsrael', 'sortCategories']);
});

test('geocodes from its own gazetteer', async () => {
  const answer = await evaluateInCopy(
    `build.geocodeIsrael.run({ data: { address: 'חיפה' }, rawRequest: { headers: {} } })`,
  );
  expect(answer).toMatchObject({ label: 'חיפה', precision: 'locality' });
});

test('holds no path into the project', async () => {
  const source = await readFile(path.join(copyDirectory, manifest.main), 'utf8');
  expect(source.includes(PROJECT_DIRECTORY)).toBe(false);
});

test("locks the project's versions of its own dependencies only", async () => {
  const { packages } = await readJson(copyDirectory, 'package-lock.json');
  const { packages: projectPackages } = await readJson(PROJECT_DIRECTORY, 'package-lock.json');
  const firestorePath = 'node_modules/@google-cloud/firestore';
  expect(packages[firestorePath].version).toBe(projectPackages[firestorePath].version);
  expect(packages['node_modules/react-native']).toBeUndefined();
});
