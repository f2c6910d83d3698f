const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const release = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];
// In a browser, SQLite runs as WebAssembly.
config.resolver.assetExts.push('wasm');
config.transformer.getTransformOptions = release.transformer.getTransformOptions;
// An export has the API's port written into its code, and Metro's cache would keep an earlier one.
if (process.env.NODE_ENV === 'production') {
  config.cacheVersion += `:${process.env.EXPO_PUBLIC_API_PORT}`;
}

module.exports = config;
