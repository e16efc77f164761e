const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The browser's QR decoder ships as one of our own files.
config.resolver.assetExts.push("wasm");

module.exports = config;
