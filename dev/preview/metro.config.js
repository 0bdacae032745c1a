const path = require('node:path');

const createWorkspaceMetroConfig = require('../createWorkspaceMetroConfig');

const config = createWorkspaceMetroConfig(__dirname);

config.server.enhanceMiddleware = (metroMiddleware) => {
  const buildDirectory = path.resolve(__dirname, '../../build');
  const { createBridge } = require('tsx/cjs/api').require('./bridge/createBridge.ts', __filename);
  const bridge = createBridge({
    libraryDirectory: path.join(buildDirectory, 'library'),
    profilesDirectory: path.join(buildDirectory, 'preview-profiles'),
  });
  return (request, response, next) =>
    bridge.handleRequest(request, response, () => metroMiddleware(request, response, next));
};

module.exports = config;
