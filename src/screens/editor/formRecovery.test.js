import { render, screen } from "@testing-library/react-native";

import { App } from "../../../App";
import { createTestEstimate } from "../../../dev/testing/fixtures";
import { renderApp } from "../../../dev/testing/renderApp";
import { fillField, findEditorTotal, pressControl } from "../../../dev/testing/userActions";
import { takeFormDraft } from "../../services/editor/formDraft";

let app;

async function restartApp() {
  await screen.unmount();
  await render(<App device={app.device} />);
}

beforeEach(async () => {
  app = await renderApp({ prepare: createTestEstimate });
  await pressControl(/Lakeside Dental/);
  await pressControl(/^Hardwood mulch/);
  await fillField("Quantity", "2.5");
});

test("a line that was being edited when the app closed opens again, and can be saved", async () => {
  await restartApp();
  await pressControl("Save line");
  expect(await findEditorTotal("$250.00")).toBeOnTheScreen();
});

test("a recovered form is kept through another restart", async () => {
  await restartApp();
  await screen.findByDisplayValue("2.5");
  await restartApp();
  expect(await screen.findByDisplayValue("2.5")).toBeOnTheScreen();
});

test("a saved form is not opened again", async () => {
  await pressControl("Save line");
  await findEditorTotal("$250.00");
  expect(await takeFormDraft(app.context)).toBeNull();
});

test("a recovered form that is discarded is not opened again", async () => {
  await restartApp();
  await screen.findByDisplayValue("2.5");
  await pressControl("Close");
  await pressControl("Discard");
  await findEditorTotal("$100.00");
  expect(await takeFormDraft(app.context)).toBeNull();
});

test("a form whose text was typed back to the saved value is not opened again", async () => {
  await fillField("Quantity", "1");
  await pressControl("Close");
  await findEditorTotal("$100.00");
  expect(await takeFormDraft(app.context)).toBeNull();
});
