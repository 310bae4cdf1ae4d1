import * as Location from "expo-location";

import { location } from "./location";

jest.mock("expo-location", () => ({
  Accuracy: jest.requireActual("expo-location").Accuracy,
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(async () => ({ remove: jest.fn() })),
}));

test.each([
  [{ status: "granted", ios: { accuracy: "full" } }, true],
  [{ status: "granted", ios: { accuracy: "reduced" } }, false],
  [{ status: "granted", android: { accuracy: "fine" } }, true],
  [{ status: "granted", android: { accuracy: "coarse" } }, false],
  [{ status: "denied", android: { accuracy: "none" } }, false],
])("permission %j has isPrecise %s", async (response, isPrecise) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await location.requestPermission()).toMatchObject({ status: response.status, isPrecise });
});

test("asks for a fix every second, whatever the distance", async () => {
  await location.watchFixes(jest.fn());
  expect(Location.watchPositionAsync.mock.lastCall[0]).toEqual({
    accuracy: Location.Accuracy.BestForNavigation,
    distanceInterval: 0,
    timeInterval: 1000,
    mayShowUserSettingsDialog: false,
  });
});

test("converts a position to a fix, keeping a null accuracy", async () => {
  const onFix = jest.fn();
  await location.watchFixes(onFix);
  Location.watchPositionAsync.mock.lastCall[1]({
    coords: { latitude: 43, longitude: -89, accuracy: null },
    timestamp: 5,
  });
  expect(onFix).toHaveBeenCalledWith({ latitude: 43, longitude: -89, accuracyM: null, timestampMs: 5 });
});

test("reports the module's reason text as an error", async () => {
  const onError = jest.fn();
  await location.watchFixes(jest.fn(), onError);
  Location.watchPositionAsync.mock.lastCall[2]("Signal lost");
  expect(onError).toHaveBeenCalledWith(new Error("Signal lost"));
});

test("removes the subscription", async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValueOnce({ remove });
  (await location.watchFixes(jest.fn()))();
  expect(remove).toHaveBeenCalled();
});
