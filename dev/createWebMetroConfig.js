const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const phoneConfig = require('../metro.config');

/** Configures an Expo root below the repository root, where the app's source and node_modules are. */
function createWebMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.resolve(__dirname, '..')];
  config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;
  return config;
}

module.exports = { createWebMetroConfig };
