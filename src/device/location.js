import * as Location from "expo-location";

// Accuracy.High reports only every 50 m on Android.
const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

function toFix({ coords, timestamp }) {
  return { latitude: coords.latitude, longitude: coords.longitude, accuracyM: coords.accuracy, timestampMs: timestamp };
}

export const location = {
  async requestPermission() {
    const { status, canAskAgain, ios, android } = await Location.requestForegroundPermissionsAsync();
    const isApproximate = ios?.accuracy === "reduced" || android?.accuracy === "coarse";
    return { status, canAskAgain, isPrecise: status === "granted" && !isApproximate };
  },
  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),
  async watchFixes(onFix, onError) {
    const subscription = await Location.watchPositionAsync(
      WATCH_OPTIONS,
      (position) => onFix(toFix(position)),
      (reason) => onError?.(new Error(reason)),
    );
    return () => subscription.remove();
  },
};
