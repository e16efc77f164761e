const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const KEY = "android:configChanges";

/** Otherwise a new text size or zoom restarts Android's activity, after which no picker opens. */
module.exports = (config) =>
  withAndroidManifest(config, (manifest) => {
    const { $ } = AndroidConfig.Manifest.getMainActivityOrThrow(manifest.modResults);
    $[KEY] = [...new Set([...$[KEY].split("|"), "fontScale", "density"])].join("|");
    return manifest;
  });
