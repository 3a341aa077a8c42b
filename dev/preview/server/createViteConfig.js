import path from 'node:path';
import { PROJECT_ROOT } from '../../paths.js';
import { createBabelPlugin } from './babelPlugin.js';

const PREVIEW_ROOT = path.join(PROJECT_ROOT, 'dev/preview');
const PAGES = ['index.html', 'phone.html'].map((name) => path.join(PREVIEW_ROOT, name));

// Libraries keep their browser code in `.web.js` files. The app has none.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];

// Silences notices about build time and about libraries' 'use client' directives.
const BUILD_CHECKS = { bundlerTimings: false, moduleLevelDirective: false };

const GLOBALS = {
  __DEV__: 'true',
  global: 'globalThis',
  'process.env.NODE_ENV': '"development"',
};

/**
 * Returns the Vite configuration for both the dev server and the one-off build.
 * `settings` is `{ backend, clockOffsetMs, hasSamplePrices }`, which the workbench page reads.
 */
export function createViteConfig(settings) {
  return {
    configFile: false,
    envDir: false,
    mode: 'development',
    appType: 'mpa',
    root: PREVIEW_ROOT,
    cacheDir: path.join(PROJECT_ROOT, 'node_modules/.vite'),
    logLevel: 'warn',
    clearScreen: false,
    plugins: [createBabelPlugin()],
    define: { ...GLOBALS, 'import.meta.env.PREVIEW_SETTINGS': JSON.stringify(settings) },
    // As in Metro, a default import of a CommonJS module honours its `__esModule` flag.
    legacy: { inconsistentCjsInterop: true },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      entries: PAGES,
      // It locates its .wasm file relative to its own URL, which pre-bundling would change.
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        plugins: [createBabelPlugin()],
        resolve: { extensions: EXTENSIONS },
        transform: { define: GLOBALS },
      },
    },
    worker: { format: 'es', rolldownOptions: { checks: BUILD_CHECKS } },
    build: {
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { input: PAGES, checks: BUILD_CHECKS },
    },
  };
}
