import { transformAsync, version as babelVersion } from '@babel/core';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DATA_DIRECTORY, PROJECT_ROOT } from '../../paths.js';

const CACHE_DIRECTORY = path.join(DATA_DIRECTORY, 'babel-cache');

// Libraries that ship JSX or worklets for the app's bundler to compile.
const UNCOMPILED_LIBRARY =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet)\//;

const BABEL_OPTIONS = {
  configFile: false,
  babelrc: false,
  sourceMaps: true,
  plugins: [
    ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
    ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
  ],
};

const hashValues = (...values) => createHash('sha1').update(JSON.stringify(values)).digest('hex');

const { dependencies } = JSON.parse(readFileSync(path.join(PROJECT_ROOT, 'package.json'), 'utf8'));
const toolchainHash = hashValues(
  BABEL_OPTIONS,
  babelVersion,
  dependencies['react-native-worklets'],
);

async function transformWithCache(source, filename) {
  const cachePath = path.join(CACHE_DIRECTORY, hashValues(toolchainHash, filename, source));
  if (existsSync(cachePath)) {
    return JSON.parse(await readFile(cachePath, 'utf8'));
  }
  const { code, map } = await transformAsync(source, { ...BABEL_OPTIONS, filename });

  // The rename is atomic, so a concurrent build never reads a partial entry.
  const temporaryPath = `${cachePath}.${randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, JSON.stringify({ code, map }));
  await rename(temporaryPath, cachePath);
  return { code, map };
}

/** A Vite and Rolldown plugin that compiles JSX in `.js` files, and worklets, as Metro does. */
export function createBabelPlugin() {
  return {
    name: 'salsala-babel',
    enforce: 'pre',
    transform(source, id) {
      const [filename] = id.split('?');
      const isProjectFile = path.isAbsolute(filename) && !filename.includes('/node_modules/');
      const shouldTransform =
        filename.endsWith('.js') && (isProjectFile || UNCOMPILED_LIBRARY.test(filename));
      return shouldTransform ? transformWithCache(source, filename) : null;
    },
  };
}
