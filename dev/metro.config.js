const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

const appConfig = require("../metro.config");

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
config.watchFolders = [path.resolve(__dirname, "..")];
// SQLite runs in the browser as WebAssembly.
config.resolver.assetExts.push("wasm");

module.exports = config;
