const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const phoneConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;
// Expo watches only the workspaces, and the app's source is at their root.
config.watchFolders = [path.dirname(__dirname)];
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
