const EMULATOR_PATTERN = /connect\w+Emulator|_EMULATOR_HOST|localhost|127\.0\.0\.1|10\.0\.2\.2/;

// Node and browsers have these, so tests and the preview pass with them. Hermes in React Native
// 0.86 does not.
const UNSUPPORTED_CALLS = [
  '.throwIfAborted(',
  '.toSorted(',
  'AbortSignal.any(',
  'AbortSignal.timeout(',
  'Array.fromAsync(',
  'Intl.DisplayNames(',
  'Intl.ListFormat(',
  'Intl.Locale(',
  'Intl.RelativeTimeFormat(',
  'Intl.Segmenter(',
  'Map.groupBy(',
  'Object.groupBy(',
  'structuredClone(',
  'TextDecoder(',
];

/** Returns a message for each module or import that must not be in a release bundle. */
export function findBundleProblems({ platform, nativeLibraries, modules }) {
  const projectModules = modules.filter(({ path }) => !path.includes('node_modules/'));
  const isBundled = ({ name }) =>
    modules.some(({ path }) => path.includes(`node_modules/${name}/`));

  return [
    ...projectModules
      .filter(({ path }) => path.startsWith('dev/'))
      .map(({ path }) => `the release bundle includes the development module ${path}`),
    ...projectModules
      .filter(({ source }) => EMULATOR_PATTERN.test(source))
      .map(({ path }) => `${path} refers to an emulator or a local address`),
    ...projectModules.flatMap(({ path, source }) =>
      UNSUPPORTED_CALLS.filter((call) => source.includes(call)).map(
        (call) => `${path} calls ${call}), which Hermes does not provide`,
      ),
    ),
    ...nativeLibraries
      .filter((library) => isBundled(library) && !library.linkedPlatforms.includes(platform))
      .map(({ name }) => `the bundle imports ${name}, which autolinking does not link`),
  ];
}

/** Returns a message for each linked library whose codegen specification produced no file. */
export function findCodegenProblems({ platform, nativeLibraries, generatedPaths }) {
  return nativeLibraries
    .filter(({ codegenName, linkedPlatforms }) => codegenName && linkedPlatforms.includes(platform))
    .filter(({ codegenName }) => !generatedPaths.some((path) => path.includes(codegenName)))
    .map(({ name, codegenName }) => `codegen generated no ${codegenName} file for ${name}`);
}
