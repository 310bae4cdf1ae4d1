import { AppState } from "react-native";

import { appState, ids } from "./system";

jest.mock("expo-crypto", () => ({ getRandomValues: (bytes) => bytes.fill(0xab) }));

test("builds an id from expo-crypto's random bytes", () => {
  expect(ids.createId()).toMatch(/^.{8}-.{4}-7.{3}-.{4}-.{4}abababab$/);
});

test("a later id sorts after an earlier one", () => {
  jest.spyOn(Date, "now").mockReturnValueOnce(1_000).mockReturnValueOnce(2_000);
  const [earlierId, laterId] = [ids.createId(), ids.createId()];
  expect(earlierId < laterId).toBe(true);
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
