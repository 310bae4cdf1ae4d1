import { act, screen } from "@testing-library/react-native";

import { WALK_SCRIPTS } from "../../../dev/fakeLocation";
import { createTestEstimate } from "../../../dev/testing/fixtures";
import { buildRectangleValues } from "../../../dev/testing/measurementFixtures";
import { renderApp } from "../../../dev/testing/renderApp";
import { fillField, pressControl } from "../../../dev/testing/userActions";
import { ScreenHeader } from "../../components";
import { getEstimateRecord } from "../../services/estimates/getEstimateRecord";
import { saveMeasurement } from "../../services/measurements/saveMeasurement";

// The header renders whenever its whole screen does, so its calls count those renders.
jest.mock("../../components/screen/ScreenHeader", () => ({
  ScreenHeader: jest.fn(jest.requireActual("../../components/screen/ScreenHeader").ScreenHeader),
}));

async function prepareEstimate(context) {
  const estimateId = await createTestEstimate(context, { lineItems: [] });
  await saveMeasurement(context, { estimateId, values: buildRectangleValues(20, 10, { label: "Front bed" }) });
  return estimateId;
}

async function openMeasureTab() {
  const { device, context, prepared: estimateId } = await renderApp({ prepare: prepareEstimate });
  await pressControl(/Lakeside Dental/);
  await screen.findByText("Front bed");
  return { device, getRecord: () => getEstimateRecord(context, { estimateId }) };
}

async function walkAndStop(scriptName) {
  const { device } = await openMeasureTab();
  await pressControl("Walk");
  await pressControl("Start");
  await act(() => device.controls.playWalk(scriptName));
  await pressControl("Stop");
}

test("the drawing shows the area as it is typed", async () => {
  await openMeasureTab();
  await pressControl("Shape");
  await fillField("Length", `12' 6"`);
  await fillField("Width", "10");
  expect(await screen.findByText("125 sq ft")).toBeOnTheScreen();
});

test("an unclear dimension keeps its text and gets a message", async () => {
  await openMeasureTab();
  await pressControl("Shape");
  await fillField("Length", "12x");
  await pressControl("Save area");
  expect(await screen.findByText(`Enter feet, like 12.5 or 12' 6"`)).toBeOnTheScreen();
  expect(screen.getByLabelText("Length")).toHaveDisplayValue("12x");
});

test("an edited area is saved under its new name", async () => {
  await openMeasureTab();
  await pressControl(/Front bed/);
  await fillField("Name", "Rose bed");
  await pressControl("Save area");
  expect(await screen.findByRole("button", { name: /Rose bed/ })).toBeOnTheScreen();
});

test("the calculator adds a priced line that keeps its rule", async () => {
  const { getRecord } = await openMeasureTab();
  await pressControl("Calculator");
  await screen.findByText("Rounded up to 2.00 cu yd");
  await pressControl("Add as line");
  await screen.findByText(/added$/);
  expect((await getRecord()).lineItems).toMatchObject([
    { quantity: "2", unitPriceCents: expect.any(Number), quantityRule: { kind: "volume", depth: "3" } },
  ]);
});

test("a walk is saved as an estimate-grade area", async () => {
  await walkAndStop("good");
  await pressControl("Save area");
  await pressControl("Save");
  expect(await screen.findByText(/^Walked · ±/)).toBeOnTheScreen();
  expect(screen.getByText("Estimate-grade measurement, not a survey")).toBeOnTheScreen();
});

test("a crossed walk cannot be saved", async () => {
  await walkAndStop("crossed");
  expect(screen.getByText("The outline crosses itself")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save area" })).toBeDisabled();
});

test("denied location offers typed entry", async () => {
  const { device } = await openMeasureTab();
  device.controls.setPermission("location", "denied");
  await pressControl("Walk");
  await screen.findByText("Location is not allowed");
  await pressControl("Type it instead");
  expect(await screen.findByLabelText("Width")).toBeOnTheScreen();
});

describe("the whole screen is not rendered again", () => {
  async function countScreenRenders(action) {
    ScreenHeader.mockClear();
    await action();
    return ScreenHeader.mock.calls.length;
  }

  test("by typing a dimension", async () => {
    await openMeasureTab();
    await pressControl("Shape");
    await fillField("Length", "2");
    expect(await countScreenRenders(() => fillField("Length", "20"))).toBe(0);
  });

  test("by typing a depth", async () => {
    await openMeasureTab();
    await pressControl("Calculator");
    await screen.findByText("Rounded up to 2.00 cu yd");
    expect(await countScreenRenders(() => fillField("Depth", "4"))).toBe(0);
  });

  test("by a new fix", async () => {
    const { device } = await openMeasureTab();
    const [firstFix, ...laterFixes] = WALK_SCRIPTS.good.createFixes(0);
    await pressControl("Walk");
    await pressControl("Start");
    await act(() => device.controls.emitFixes([firstFix]));
    expect(await countScreenRenders(() => act(() => device.controls.emitFixes(laterFixes)))).toBe(0);
  });
});
