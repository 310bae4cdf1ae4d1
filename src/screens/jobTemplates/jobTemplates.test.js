import { screen, userEvent } from "@testing-library/react-native";

import { createTestEstimate } from "../../../dev/testing/fixtures";
import { renderApp } from "../../../dev/testing/renderApp";
import { fillField, openMainTab, pressControl } from "../../../dev/testing/userActions";
import { saveMeasurement } from "../../services/measurements/saveMeasurement";

async function renderMeasuredEstimate(lineItems = [{ description: "Bird bath" }]) {
  await renderApp({
    async prepare(context) {
      const estimateId = await createTestEstimate(context, { lineItems });
      await saveMeasurement(context, {
        estimateId,
        values: { method: "rectangle", dimensionA: "20", dimensionB: "10" },
      });
    },
  });
  await pressControl(/Lakeside Dental/);
}

async function renderTemplateEditor(name) {
  await renderApp();
  await openMainTab("Library");
  await pressControl("Templates");
  await pressControl(name);
}

test("a preview follows the typed depth", async () => {
  await renderMeasuredEstimate();
  await pressControl("Use template");
  await pressControl("Mulch bed");
  await fillField("Depth, Hardwood mulch", "2");
  expect(await screen.findByText("1.25 cu yd × $48.00")).toBeOnTheScreen();
});

test("a line unticked in the preview is not added", async () => {
  await renderMeasuredEstimate();
  await pressControl("Use template");
  await pressControl("Mulch bed");
  await pressControl(/Steel edging/, "checkbox");
  await pressControl("Add 3 lines");
  await screen.findByText("Save as template");
  expect(screen.getByText("Install edging")).toBeOnTheScreen();
  expect(screen.queryByText("Steel edging")).toBeNull();
});

test("a wall template asks for a length and then uses it", async () => {
  await renderMeasuredEstimate();
  await pressControl("Use template");
  await pressControl("Retaining wall");
  await pressControl("Add a length");
  // The first match is the Length segment of the method selector.
  const [, lengthField] = await screen.findAllByLabelText("Length");
  await userEvent.paste(lengthField, "40");
  await pressControl("Save length");
  expect(await screen.findAllByText("40 ft measured")).toHaveLength(3);
});

test("the library picker adds a ticked item", async () => {
  await renderMeasuredEstimate();
  await pressControl("Add line");
  await pressControl(/Aluminum edging/, "checkbox");
  await pressControl("Add 1 line");
  expect(await screen.findByText("1 ft × $4.90")).toBeOnTheScreen();
});

test("lines saved as a template are offered on the next use", async () => {
  await renderMeasuredEstimate();
  await pressControl("Save as template");
  await fillField("Template name", "Garden ornaments");
  await pressControl("Save template");
  await pressControl("Use template");
  expect(await screen.findByRole("button", { name: "Garden ornaments" })).toBeOnTheScreen();
});

test("an unticked line is left out of a saved template", async () => {
  await renderMeasuredEstimate([{ description: "Bird bath" }, { description: "Sundial" }]);
  await pressControl("Save as template");
  await pressControl(/Sundial/, "checkbox");
  await fillField("Template name", "Garden ornaments");
  await pressControl("Save template");
  await pressControl("Use template");
  await pressControl("Garden ornaments");
  expect(await screen.findByRole("checkbox", { name: /Bird bath/ })).toBeOnTheScreen();
  expect(screen.queryByRole("checkbox", { name: /Sundial/ })).toBeNull();
});

test("a renamed template is listed by its new name", async () => {
  await renderTemplateEditor("Mulch bed");
  await fillField("Template name", "Bark bed");
  await pressControl("Back");
  expect(await screen.findByRole("button", { name: "Bark bed" })).toBeOnTheScreen();
});

test("a line keeps its depth when its item is changed", async () => {
  await renderTemplateEditor("Mulch bed");
  await pressControl(/Hardwood mulch/);
  await pressControl(/Change/);
  await pressControl(/^Cedar mulch/);
  expect(await screen.findByLabelText("Depth")).toHaveDisplayValue("3");
  await pressControl("Save line");
  expect(await screen.findByRole("button", { name: /Cedar mulch.*Depth 3 in/ })).toBeOnTheScreen();
});

test("a removed line returns with Undo", async () => {
  await renderTemplateEditor("Mulch bed");
  await pressControl(/Install edging/);
  await pressControl("Remove line");
  await pressControl("Undo");
  expect(await screen.findByRole("button", { name: /Install edging.*Edge or length/ })).toBeOnTheScreen();
});
