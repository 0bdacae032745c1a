const createWorkspaceMetroConfig = require('../createWorkspaceMetroConfig');

module.exports = createWorkspaceMetroConfig(__dirname);
