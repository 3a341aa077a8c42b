const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro's file watcher exits when a directory vanishes while it is being added, as scratch ones do.
const GENERATED_DIRECTORIES = ['.data', 'build', 'functions/dist', 'screenshots'];

function createDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory).replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`^${escapedPath}([/\\\\]|$)`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      GENERATED_DIRECTORIES.map(createDirectoryPattern),
    ].flat(),
  },
});
