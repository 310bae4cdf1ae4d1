import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { notifications } from "./notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const toResponse = (data) => ({ notification: { request: { content: { data } } } });

beforeEach(() => jest.resetAllMocks());

test("schedules with a typed date trigger and a fixed identifier", async () => {
  const fireAt = new Date(2027, 4, 19, 9);
  await notifications.schedule({ id: "backup", title: "Back up", body: "It’s time", fireAt, data: { kind: "backup" } });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "backup",
    content: { title: "Back up", body: "It’s time", data: { kind: "backup" } },
    trigger: { type: "date", date: fireAt, channelId: "reminders" },
  });
});

test("creates the channel before asking for permission, on Android only", async () => {
  const steps = [];
  Notifications.setNotificationChannelAsync.mockImplementation(async () => steps.push("channel"));
  Notifications.requestPermissionsAsync.mockImplementation(async () => steps.push("request"));
  await notifications.requestPermission();
  expect(steps).toEqual(Platform.select({ android: ["channel", "request"], ios: ["request"] }));
});

test("reports a refusal as a result and not as an error", async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain: false, granted: false });
  expect(await notifications.requestPermission()).toEqual({ status: "denied", canAskAgain: false });
});

test("delivers the tap that started the app, and clears it", () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(toResponse({ kind: "backup" }));
  notifications.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([[{ kind: "backup" }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test("delivers a tap while the app runs", () => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](toResponse({ kind: "quiet" }));
  expect(listener.mock.calls).toEqual([[{ kind: "quiet" }]]);
});
