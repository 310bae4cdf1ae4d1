import { AppState } from "react-native";

import { appState, ids } from "./system";

jest.mock("expo-crypto", () => ({ getRandomValues: (bytes) => bytes.fill(0xab) }));

test("builds an id from expo-crypto's random bytes", () => {
  expect(ids.createId()).toBe("abababab-abab-4bab-abab-abababababab");
});

test.each([
  [["inactive", "active"], []],
  [
    ["inactive", "background", "inactive", "active"],
    [false, true],
  ],
])("app states %j notify %j", (states, expected) => {
  const notifications = [];
  appState.subscribe((isForeground) => notifications.push(isForeground));
  states.forEach((state) => AppState.addEventListener.mock.lastCall[1](state));
  expect(notifications).toEqual(expected);
});
