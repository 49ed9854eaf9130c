const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { parseApiUrl } = require('./app/modules/parseApiUrl');

const defaultConfig = getDefaultConfig(__dirname);

/** Matches a top-level directory, but no directory of the same name in node_modules. */
function createDirectoryPattern(directoryName) {
  const directory = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${directory.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

module.exports = mergeConfig(defaultConfig, {
  // The URL is inlined into index.js, so a cached transform is valid for one URL only.
  cacheVersion: process.env.EXPO_PUBLIC_API_URL ?? '',
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...['server', 'output'].map(createDirectoryPattern),
    ].flat(),
  },
  transformer: {
    // Gradle, Xcode and `npm run bundle` all pass through here with the build mode.
    getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev) {
        parseApiUrl(process.env.EXPO_PUBLIC_API_URL);
      }
      return defaultConfig.transformer.getTransformOptions(
        entryFiles,
        options,
        getDependencies,
      );
    },
  },
});
