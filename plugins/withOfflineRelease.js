const path = require("node:path");
const { AndroidConfig, BaseMods } = require("expo/config-plugins");

const NETWORK_PERMISSIONS = ["android.permission.INTERNET", "android.permission.ACCESS_NETWORK_STATE"];

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      "xmlns:android": "http://schemas.android.com/apk/res/android",
      "xmlns:tools": "http://schemas.android.com/tools",
    },
    "uses-permission": NETWORK_PERMISSIONS.map((name) => ({ $: { "android:name": name, "tools:node": "remove" } })),
  },
};

/**
 * Removes the network permissions from Android release builds. Gradle merges src/release/AndroidManifest.xml into
 * that variant only, so a debug build still reaches Metro.
 */
module.exports = function withOfflineRelease(config) {
  return BaseMods.withGeneratedBaseMods(config, {
    platform: "android",
    saveToInternal: true,
    skipEmptyMod: false,
    providers: {
      releaseManifest: BaseMods.provider({
        isIntrospective: true,
        getFilePath: ({ modRequest }) =>
          path.join(modRequest.platformProjectRoot, "app/src/release/AndroidManifest.xml"),
        read: () => RELEASE_MANIFEST,
        async write(filePath, { modRequest, modResults }) {
          if (!modRequest.introspect) await AndroidConfig.Manifest.writeAndroidManifestAsync(filePath, modResults);
        },
      }),
    },
  });
};
