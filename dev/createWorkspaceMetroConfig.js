const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Metro's configuration for a dev workspace, which bundles the sources in the repository root. */
module.exports = function createWorkspaceMetroConfig(workspaceDirectory) {
  const config = getDefaultConfig(workspaceDirectory);
  config.watchFolders = [path.resolve(__dirname, '..')];
  return config;
};
