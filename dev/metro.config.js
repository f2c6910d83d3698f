const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const release = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];
// In a browser, SQLite runs as WebAssembly.
config.resolver.assetExts.push('wasm');
config.transformer.getTransformOptions = release.transformer.getTransformOptions;

module.exports = config;
