// A test's file name selects its project:
//   *.test.js            plain Node
//   *.app.test.js        React Native and Testing Library
//   *.emulator.test.js   Node with the Firebase emulators running
//   *.browser.test.js    the preview in Chromium, with the emulators running

const commonOptions = {
  modulePathIgnorePatterns: ['<rootDir>/functions/dist', '<rootDir>/build'],
};

const ES_MODULE_PACKAGES = [
  'p-limit',
  'p-retry',
  'yocto-queue',
  'is-network-error',
  'get-port',
  'supercluster',
  'kdbush',
  'geolib',
  'uuid',
];

const NATIVE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@op-engineering',
  '@reduxjs',
  'react-redux',
  'react-error-boundary',
  'immer',
  'standard-navigation',
  'firebase',
  '@firebase',
];

const createIgnorePatterns = (packages) => [`node_modules/(?!(${packages.join('|')})/)`];

const nodeOptions = {
  ...commonOptions,
  testEnvironment: 'node',
  transform: {
    '\\.m?js$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', { targets: { node: 'current' } }]],
        plugins: ['babel-plugin-transform-import-meta'],
      },
    ],
  },
  transformIgnorePatterns: createIgnorePatterns(ES_MODULE_PACKAGES),
};

const appOptions = {
  ...commonOptions,
  preset: '@react-native/jest-preset',
  transform: { '\\.m?js$': 'babel-jest' },
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupApp.js'],
  transformIgnorePatterns: createIgnorePatterns([...ES_MODULE_PACKAGES, ...NATIVE_PACKAGES]),
};

const emulatorOptions = {
  globalSetup: '<rootDir>/dev/emulators/jestGlobalSetup.js',
  globalTeardown: '<rootDir>/dev/emulators/jestGlobalTeardown.js',
};

export default {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeOptions,
      displayName: 'node',
      testMatch: ['**/*.test.js', '!**/*.(app|emulator|browser|acceptance).test.js'],
    },
    { ...appOptions, displayName: 'app', testMatch: ['**/*.app.test.js'] },
    {
      ...nodeOptions,
      ...emulatorOptions,
      displayName: 'emulator',
      testMatch: ['**/*.(emulator|browser).test.js'],
    },
    {
      ...appOptions,
      ...emulatorOptions,
      displayName: 'acceptance',
      testMatch: ['**/*.acceptance.test.js'],
    },
  ],
};
