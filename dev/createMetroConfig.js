const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const productionConfig = require('../metro.config');

const WATCHED_DIRECTORIES = [
  'app',
  'assets',
  'bootstrap',
  'core',
  'dev',
  'platform',
  'state',
  'theme',
  'ui',
  'widget',
];

/** Configures Metro for a dev entry point, whose Expo project root does not contain the app's source. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts = productionConfig.resolver.assetExts;
  config.watchFolders.push(...WATCHED_DIRECTORIES.map((directory) => path.join(__dirname, '..', directory)));
  return config;
}

module.exports = { createMetroConfig };
