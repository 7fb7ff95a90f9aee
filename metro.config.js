const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite ships as WebAssembly in the browser build.
config.resolver.assetExts.push('wasm');

// A module runs on first use, so launch pays only for what Today needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
