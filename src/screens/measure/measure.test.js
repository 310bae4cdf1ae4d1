import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";

import { createTestEstimate } from "../../../dev/testing/fixtures";
import { buildRectangleValues } from "../../../dev/testing/measurementFixtures";
import { renderApp } from "../../../dev/testing/renderApp";
import { getEstimateRecord } from "../../services/estimates/getEstimateRecord";
import { saveMeasurement } from "../../services/measurements/saveMeasurement";

const press = async (name) => userEvent.press(await screen.findByRole("button", { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function prepareEstimate(context) {
  const estimateId = await createTestEstimate(context, { lineItems: [] });
  await saveMeasurement(context, { estimateId, values: buildRectangleValues(20, 10, { label: "Front bed" }) });
  return estimateId;
}

async function openMeasureTab() {
  const { device, context, prepared: estimateId } = await renderApp({ prepare: prepareEstimate });
  await press(/Lakeside Dental/);
  await screen.findByText("Front bed");
  return { device, getRecord: () => getEstimateRecord(context, { estimateId }) };
}

async function walkAndStop(scriptName) {
  const { device } = await openMeasureTab();
  await press("Walk");
  await press("Start");
  await act(() => device.controls.playWalk(scriptName));
  await press("Stop");
}

test("the drawing shows the area as it is typed", async () => {
  await openMeasureTab();
  await press("Shape");
  await type("Length", `12' 6"`);
  await type("Width", "10");
  expect(await screen.findByText("125 sq ft")).toBeOnTheScreen();
});

test("an unclear dimension keeps its text and gets a message", async () => {
  await openMeasureTab();
  await press("Shape");
  await type("Length", "12x");
  await press("Save area");
  expect(await screen.findByText(`Enter feet, like 12.5 or 12' 6"`)).toBeOnTheScreen();
  expect(screen.getByLabelText("Length")).toHaveDisplayValue("12x");
});

test("an edited area is saved under its new name", async () => {
  await openMeasureTab();
  await press(/Front bed/);
  await type("Name", "Rose bed");
  await press("Save area");
  expect(await screen.findByRole("button", { name: /Rose bed/ })).toBeOnTheScreen();
});

test("the calculator adds a priced line that keeps its rule", async () => {
  const { getRecord } = await openMeasureTab();
  await press("Calculator");
  await screen.findByText("Rounded up to 2.00 cu yd");
  await press("Add as line");
  await screen.findByText(/added$/);
  expect((await getRecord()).lineItems).toMatchObject([
    { quantity: "2", unitPriceCents: expect.any(Number), quantityRule: { kind: "volume", depth: "3" } },
  ]);
});

test("a walk is saved as an estimate-grade area", async () => {
  await walkAndStop("good");
  await press("Save area");
  await press("Save");
  expect(await screen.findByText(/^Walked · ±.*not a survey$/s)).toBeOnTheScreen();
});

test("a crossed walk cannot be saved", async () => {
  await walkAndStop("crossed");
  expect(screen.getByText("The outline crosses itself")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save area" })).toBeDisabled();
});

test("denied location offers typed entry", async () => {
  const { device } = await openMeasureTab();
  device.controls.setPermission("location", "denied");
  await press("Walk");
  await screen.findByText("Location is not allowed");
  await press("Type it instead");
  expect(await screen.findByLabelText("Width")).toBeOnTheScreen();
});
