const { createReadStream } = require("node:fs");
const { resolve } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { resolver, transformer } = require("../metro.config");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = resolver.assetExts;
config.transformer.getTransformOptions = transformer.getTransformOptions;
// The app's source lies above this project, and Fast Refresh must see it change.
config.watchFolders = [resolve(__dirname, "..")];

// Metro bundles an asset whose extension has two parts, as pdf.js's have, but will not serve one.
config.server.enhanceMiddleware = (metro) => (request, response, next) => {
  const script = /^\/assets\/.*(pdf(?:\.worker)?\.min\.mjs)/.exec(request.url)?.[1];
  if (!script) return metro(request, response, next);
  response.setHeader("content-type", "text/javascript");
  createReadStream(require.resolve(`pdfjs-dist/legacy/build/${script}`)).pipe(response);
};

module.exports = config;
