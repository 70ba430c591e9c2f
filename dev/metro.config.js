const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { extra } = require('./app.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = ['src', 'assets', 'node_modules'].map((name) =>
  path.join(__dirname, '..', name),
);
// A browser bundle inlines the app config, and Metro's cache key does not cover it.
config.cacheVersion = `${extra.apiUrl} ${extra.liveUrl}`;

module.exports = config;
