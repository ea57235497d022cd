const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const apiUrl = process.env.PHIN_API_URL ?? '';

/** A release build blocks cleartext traffic, so any other address would give an app that is always offline. */
function validateApiUrl() {
  if (!URL.canParse(apiUrl) || !apiUrl.startsWith('https://')) {
    throw new Error(`PHIN_API_URL must be the server's https:// address in a release bundle, received "${apiUrl}"`);
  }
}

module.exports = mergeConfig(defaultConfig, {
  // The sibling packages are consumed as source, and npm hoists the dependencies to the workspace root.
  watchFolders: ['../core', '../chart', '../../node_modules'].map((directory) => path.resolve(__dirname, directory)),
  // Babel inlines PHIN_API_URL, so a module compiled for another address must not be reused.
  cacheVersion: apiUrl,
  transformer: {
    getTransformOptions(entryPoints, options, getDependencies) {
      if (!options.dev) validateApiUrl();
      return defaultConfig.transformer.getTransformOptions(entryPoints, options, getDependencies);
    },
  },
});
