const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// npm hoists the app's packages to the repository root. Watching only that
// directory, beside this one, keeps Metro out of packages/server.
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '../../node_modules')],
  // Babel inlines this variable, so it is part of the transform cache key.
  cacheVersion: process.env.WARDLINE_API_URL ?? '',
});
