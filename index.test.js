import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";

import "./index";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
// jest-expo's SQLite mock returns no rows.
jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: jest.requireActual("./dev/testing/nodeDatabase").createNodeDatabase(":memory:").adapter.open,
}));
// These load native modules on import, for which the presets have no mocks.
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-notifications", () => ({}));
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));

test("the production entry opens on the first-run screen", async () => {
  const [Root] = registerRootComponent.mock.lastCall;
  await render(<Root />);
  expect(await screen.findByRole("button", { name: "Restore from a backup" })).toBeOnTheScreen();
});
