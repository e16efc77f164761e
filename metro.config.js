const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The browser's QR decoder ships as one of our own files.
config.resolver.assetExts.push("wasm");
// So does pdf.js, which a page loads only when it shows a PDF.
config.resolver.assetExts.push("min.mjs");
// A module runs when it is first used, so that Today does not wait for the rest of the app.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
// Public settings are written into the code, so a changed one must not meet a cached transform.
config.cacheVersion += Object.entries(process.env)
  .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
  .join();

// So is the PDF page's absolute path, and all checkouts on a machine share one cache.
config.cacheVersion += __dirname;

module.exports = config;
