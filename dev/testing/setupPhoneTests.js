import "@shopify/flash-list/jestSetup";
import "react-native-gesture-handler/jestSetup";
import { configure } from "@testing-library/react-native";
import { TextInput } from "react-native";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);

// React Native's TextInput mock lacks this method.
TextInput.prototype.setSelection = jest.fn();

// The default of one second is too short for the first render of a screen on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

let consoleErrorSpy;

beforeEach(() => {
  consoleErrorSpy = jest.spyOn(console, "error");
});

afterEach(() => {
  const errorCalls = [...consoleErrorSpy.mock.calls];
  consoleErrorSpy.mockRestore();
  expect(errorCalls).toEqual([]);
});
