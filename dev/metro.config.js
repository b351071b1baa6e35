const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
const { resolver: appResolver } = require("../metro.config");

config.watchFolders = [path.dirname(__dirname)];
config.resolver.sourceExts = appResolver.sourceExts;
config.resolver.blockList = appResolver.blockList;
// expo-sqlite loads SQLite as WebAssembly in a browser.
config.resolver.assetExts.push("wasm");

module.exports = config;
