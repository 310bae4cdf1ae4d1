import { render, screen } from "@testing-library/react-native";
import { App } from "../../../App";
import { createTestContext } from "../../../dev/testing/createTestContext";
import { renderApp } from "../../../dev/testing/renderApp";
import { openMainTab, pressControl } from "../../../dev/testing/userActions";
import { Text } from "../../components";
import { ErrorBoundary } from "./ErrorBoundary";

test("a database that fails to open keeps its data for a retry", async () => {
  const { device } = await createTestContext({ profile: { name: "Fern & Flagstone" } });
  device.controls.failNext("database.open");
  await render(<App device={device} />);
  expect(await screen.findByText("Spadework can’t open your data")).toBeOnTheScreen();

  await pressControl("Try again");
  await openMainTab("More");
  expect(await screen.findByText("Fern & Flagstone")).toBeOnTheScreen();
});

test("a second mount does not open the database again", async () => {
  const { device } = await renderApp();
  await screen.findByLabelText("More");
  await screen.unmount();

  const openDatabase = jest.spyOn(device.database, "open");
  await render(<App device={device} />);
  await screen.findByLabelText("More");
  expect(openDatabase).not.toHaveBeenCalled();
});

test("a mount while the database is opening does not open it again", async () => {
  const { device } = await createTestContext();
  const openDatabase = jest.spyOn(device.database, "open").mockReturnValue(new Promise(() => {}));
  await render(<App device={device} />);
  await screen.unmount();

  await render(<App device={device} />);
  expect(openDatabase).toHaveBeenCalledTimes(1);
});

test("the error boundary renders its children again on request", async () => {
  const getText = jest.fn(() => {
    throw new Error("render failed");
  });
  const Child = () => <Text>{getText()}</Text>;
  // React reports a caught error through console.error, which would otherwise fail the test.
  console.error.mockImplementation(() => {});
  await render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  console.error.mockClear();

  getText.mockImplementation(() => "Estimates");
  await pressControl("Back to Spadework");
  expect(screen.getByText("Estimates")).toBeOnTheScreen();
});
