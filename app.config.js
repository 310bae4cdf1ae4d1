const BRAND_GREEN = "#2E7D32";
const APPLICATION_ID = "app.spadework.mobile";

module.exports = {
  name: "Spadework",
  slug: "spadework",
  version: require("./package.json").version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  backgroundColor: "#F2F2F7",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BRAND_GREEN,
    },
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  plugins: [
    ["expo-splash-screen", { image: "./assets/splash-icon.png", imageWidth: 180, backgroundColor: BRAND_GREEN }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: "Spadework uses your location to measure an area while you walk its edge.",
        locationFullAccuracyPermission: false,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: "Spadework uses the camera to add photos of the site to an estimate.",
        photosPermission: "Spadework opens your photos so you can add your logo, site photos and past work.",
        microphonePermission: false,
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: BRAND_GREEN, enableRemoteNotifications: false },
    ],
    "./plugins/withOfflineRelease",
  ],
};
