const { resolve } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { resolver } = require("../metro.config");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = resolver.assetExts;
// The app's source lies above this project, and Fast Refresh must see it change.
config.watchFolders = [resolve(__dirname, "..")];

module.exports = config;
