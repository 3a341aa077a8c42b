// Builds both release bundles into build/<platform>/, compiles them to Hermes bytecode, and checks
// them against autolinking and codegen. Needs neither Xcode nor the Android SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';
import { findBundleProblems, findCodegenProblems } from './bundle/findProblems.js';

const PLATFORMS = ['android', 'ios'];
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const require = createRequire(import.meta.url);
const projectDirectory = fileURLToPath(new URL('..', import.meta.url));
const buildDirectory = join(projectDirectory, 'build');

const findPackageDirectory = (name) => dirname(require.resolve(`${name}/package.json`));
const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

/** Runs `command` and returns its standard output. A failure throws with its standard error. */
function runCommand(command, args) {
  return execFileSync(command, args, {
    cwd: projectDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

function runReactNative(args) {
  const cliPath = join(findPackageDirectory('react-native'), 'cli.js');
  return runCommand(process.execPath, [cliPath, ...args]);
}

/** Returns the name that codegen generates files for, unless the library ships them itself. */
function readCodegenName(libraryDirectory) {
  const { codegenConfig } = readJson(join(libraryDirectory, 'package.json'));
  return codegenConfig?.includesGeneratedCode ? undefined : codegenConfig?.name;
}

/** Returns the libraries with native code, each with the platforms that autolinking links it on. */
function readNativeLibraries() {
  const { dependencies } = JSON.parse(runReactNative(['config']));
  return Object.values(dependencies).map(({ name, root, platforms }) => ({
    name,
    linkedPlatforms: PLATFORMS.filter((platform) => platforms[platform]),
    codegenName: readCodegenName(root),
  }));
}

/** Runs codegen and returns the paths of the generated files. */
function runCodegen(platform, outputDirectory) {
  runReactNative(['codegen', '--platform', platform, '--outputPath', outputDirectory]);
  return readdirSync(outputDirectory, { recursive: true });
}

/** Writes the release bundle to `bundlePath` and returns its modules as `{ path, source }`. */
function buildBundle(platform, bundlePath) {
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the native builds, which leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${dirname(bundlePath)}`,
  ]);
  const { sources, sourcesContent } = readJson(sourceMapPath);
  return sources.map((path, index) => ({
    path: relative(projectDirectory, path).replaceAll('\\', '/'),
    source: sourcesContent[index],
  }));
}

function compileBytecode(bundlePath, bytecodePath) {
  const hermescDirectory = join(findPackageDirectory('hermes-compiler'), 'hermesc');
  const hermescPath = join(hermescDirectory, HERMESC_BY_HOST[process.platform]);
  runCommand(hermescPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
}

/** Builds and checks one platform, and returns its problems. */
function buildPlatform(platform, nativeLibraries) {
  const outputDirectory = join(buildDirectory, platform);
  const bundlePath = join(outputDirectory, 'index.bundle');
  const bytecodePath = join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  const generatedPaths = runCodegen(platform, join(outputDirectory, 'codegen'));
  const modules = buildBundle(platform, bundlePath);
  compileBytecode(bundlePath, bytecodePath);

  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(2);
  console.log(
    `${relative(projectDirectory, bytecodePath)}: ${megabytes} MB, ${modules.length} modules`,
  );
  return [
    ...findCodegenProblems({ platform, nativeLibraries, generatedPaths }),
    ...findBundleProblems({ platform, nativeLibraries, modules }),
  ];
}

try {
  const nativeLibraries = readNativeLibraries();
  for (const platform of PLATFORMS) {
    for (const problem of buildPlatform(platform, nativeLibraries)) {
      console.error(`${platform}: ${problem}`);
      process.exitCode = 1;
    }
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
