import { execFileSync } from "node:child_process";
import { existsSync, globSync, readFileSync } from "node:fs";

import { colors } from "../src/theme";

let config;
let androidResults;
let iosResults;

function listGrantedPermissions({ manifest }) {
  return manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
}

beforeAll(() => {
  const commandArguments = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  config = JSON.parse(execFileSync(process.execPath, commandArguments, { env }));
  ({ android: androidResults, ios: iosResults } = config._internal.modResults);
});

test("the Android release manifest removes the network permissions", () => {
  expect(androidResults.releaseManifest.manifest["uses-permission"]).toEqual([
    { $: { "android:name": "android.permission.INTERNET", "tools:node": "remove" } },
    { $: { "android:name": "android.permission.ACCESS_NETWORK_STATE", "tools:node": "remove" } },
  ]);
});

test("Android cloud backup is disabled", () => {
  expect(androidResults.manifest.manifest.application[0].$["android:allowBackup"]).toBe("false");
});

test("the Android main manifest declares only the permissions in use", () => {
  // The camera needs the storage permissions on Android 9 and earlier; a debug build needs INTERNET for Metro.
  expect(listGrantedPermissions(androidResults.manifest).sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "INTERNET",
    "READ_EXTERNAL_STORAGE",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("the installed libraries add only permissions in use to an Android release", () => {
  const manifests = globSync("node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml").map((manifestPath) =>
    readFileSync(manifestPath, "utf8"),
  );
  const libraryPermissions = manifests.join("").match(/(?<=<uses-permission\s+android:name=")[^"]+/g);
  const removedPermissions = [androidResults.manifest, androidResults.releaseManifest]
    .flatMap(({ manifest }) => manifest["uses-permission"])
    .filter(({ $ }) => $["tools:node"] === "remove")
    .map(({ $ }) => $["android:name"]);
  const keptPermissions = new Set(libraryPermissions).difference(new Set(removedPermissions));
  expect([...keptPermissions].map((name) => name.replace("android.permission.", "")).sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "CAMERA",
    "POST_NOTIFICATIONS",
    "READ_EXTERNAL_STORAGE",
    "RECEIVE_BOOT_COMPLETED",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("the Android theme has the accent color of the app", () => {
  const appTheme = androidResults.styles.resources.style.find(({ $ }) => $.name === "AppTheme");
  expect(appTheme.item).toContainEqual({ $: { name: "colorAccent" }, _: colors.blue });
});

test("iOS has usage descriptions only for the camera, photos and foreground location", () => {
  const usageKeys = Object.keys(iosResults.infoPlist).filter((key) => key.endsWith("UsageDescription"));
  expect(usageKeys.sort()).toEqual([
    "NSCameraUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
});

test("iOS has no push notification entitlement", () => {
  expect(iosResults.entitlements).toEqual({});
});

test("every image in the config exists", () => {
  const imagePaths = JSON.stringify([config.icon, config.android, config.plugins]).match(/\.\/assets\/[\w-]+\.png/g);
  expect(imagePaths.filter((imagePath) => !existsSync(imagePath))).toEqual([]);
});
