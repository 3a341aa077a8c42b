import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import jest from 'eslint-plugin-jest';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TEST_FILES = ['**/*.test.js'];
const PHONE_FILES = ['index.js', 'App.js', 'src/**/*.js', 'core/**/*.js'];

const restrictImports = (target, from, message) => ({ target, from, message });

const LAYER_ZONES = [
  restrictImports(
    './core',
    ['./src', './geocoder', './functions', './catalog', './dev', './scripts'],
    'core/ imports nothing else in the project.',
  ),
  restrictImports(
    ['./src', './App.js', './index.js'],
    ['./geocoder', './functions', './catalog', './dev', './scripts'],
    'The app imports only core/.',
  ),
  restrictImports(
    './geocoder',
    ['./src', './functions', './catalog', './dev'],
    'geocoder/ imports only core/.',
  ),
  restrictImports(
    './functions',
    ['./src', './catalog', './dev'],
    'functions/ imports only core/ and geocoder/.',
  ),
  restrictImports(
    './catalog',
    ['./src', './functions', './dev'],
    'catalog/ imports only core/ and geocoder/.',
  ),
  restrictImports('./scripts', './dev', 'Only tests import dev/.'),
  restrictImports(
    ['./App.js', './src/!(platform)/**/*', './dev/**/*'],
    './src/platform',
    'Only index.js imports src/platform/.',
  ),
  restrictImports(
    ['./src/screens', './src/components'],
    ['./src/database', './src/services'],
    'Screens read the store and hooks, and dispatch actions.',
  ),
];

export default [
  { ignores: ['android/', 'ios/', 'build/', 'functions/dist/', 'coverage/', '.data/'] },
  js.configs.recommended,
  {
    files: ['**/*.js', '**/*.cjs'],
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { import: importPlugin, react },
    settings: { react: { version: 'detect' }, 'import/ignore': ['node_modules'] },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
    },
  },
  {
    files: ['**/*.js', '**/*.cjs'],
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }] },
  },
  { ignores: PHONE_FILES, languageOptions: { globals: globals.node } },
  {
    // Only the globals that React Native provides on Hermes.
    files: PHONE_FILES,
    languageOptions: {
      globals: {
        AbortController: 'readonly',
        clearInterval: 'readonly',
        clearTimeout: 'readonly',
        console: 'readonly',
        requestAnimationFrame: 'readonly',
        setInterval: 'readonly',
        setTimeout: 'readonly',
      },
    },
  },
  {
    files: ['dev/preview/**/*.js', 'dev/screenshots/**/*.js', '**/*.browser.test.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['App.js', 'src/**/*.js', 'dev/preview/**/*.js', 'dev/fakes/**/*.js'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['App.js', 'src/**/*.js'],
    ignores: ['src/components/AppText.js', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'Alert'],
          message: 'Use AppText and Dialog.',
        },
      ],
    },
  },
  {
    files: [...TEST_FILES, 'dev/testing/**/*.js'],
    plugins: { jest },
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*', 'fc.assert'] }],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
      'jest/no-identical-title': 'error',
      'jest/valid-expect': 'error',
    },
  },
];
