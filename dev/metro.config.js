const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = ['node_modules', 'src', 'assets', 'server/src/domain'].map((directory) =>
  path.join(__dirname, '..', directory),
);

module.exports = config;
