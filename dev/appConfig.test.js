import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";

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

test("the Android release manifest removes the internet permission", () => {
  expect(androidResults.releaseManifest.manifest["uses-permission"]).toEqual([
    { $: { "android:name": "android.permission.INTERNET", "tools:node": "remove" } },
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
