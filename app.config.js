const BRAND_GREEN = "#2E7D32";
const SELECTION_BLUE = "#0066FF";
const APPLICATION_ID = "app.spadework.mobile";

// Gradle merges these from the dependencies of expo-notifications, which the app uses only for local reminders.
const PUSH_PERMISSIONS = [
  "android.permission.WAKE_LOCK",
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
];
const LAUNCHER_BADGE_PERMISSIONS = [
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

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
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW", ...PUSH_PERMISSIONS, ...LAUNCHER_BADGE_PERMISSIONS],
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
    ["./plugins/withAndroidAccentColor", { color: SELECTION_BLUE }],
    "./plugins/withOfflineRelease",
  ],
};
