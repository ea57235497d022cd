const path = require('node:path');

const appConfig = require('@phin/mobile/metro.config');

// A debug build requests index.bundle, which Metro resolves against projectRoot.
module.exports = {
  ...appConfig,
  projectRoot: __dirname,
  watchFolders: [...appConfig.watchFolders, appConfig.projectRoot, path.resolve(__dirname, '..')],
  // Passes an asset's path in the query string, where the `../` of an asset outside projectRoot is preserved.
  transformer: { ...appConfig.transformer, publicPath: '/assets/?unstable_path=.' },
};
