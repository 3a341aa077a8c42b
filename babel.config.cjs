module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  env: {
    // Jest loads modules as CommonJS, where `import.meta` does not exist.
    test: { plugins: ['babel-plugin-transform-import-meta'] },
  },
};
