import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { getTestEstimate } from "../../../dev/testing/estimateFixtures";
import { buildLineItem, createTestEstimate } from "../../../dev/testing/fixtures";
import { renderApp } from "../../../dev/testing/renderApp";
import { pressControl } from "../../../dev/testing/userActions";
import { addLineItems } from "../../services/estimates/addLineItems";
import { createVariant } from "../../services/estimates/copyEstimate";
import { markEstimateSent } from "../../services/estimates/estimateStatus";
import * as money from "../../utils/money";

async function createEstimateWithOptions(context) {
  const estimateId = await createTestEstimate(context, {
    lineItems: [
      { unitPriceCents: 1200_00, unitCostCents: 731_19 },
      { description: "Edging", unitPriceCents: 800_00 },
    ],
  });
  for (const [optionGroupName, unitPriceCents] of [
    ["Patio", 5000_00],
    ["Drip line", 480_00],
  ]) {
    const lineItems = [buildLineItem({ description: optionGroupName, unitPriceCents, unitCostCents: 731_19 })];
    await addLineItems(context, { estimateId, lineItems, optionGroupName });
  }
  await markEstimateSent(context, { estimateId });
  return estimateId;
}

async function renderPresent(prepare = createEstimateWithOptions) {
  const app = await renderApp({ prepare });
  await pressControl("Sent", "tab");
  await pressControl(/Q-0001/);
  await pressControl("Present");
  await screen.findByLabelText("Total $7,480.00");
  return app;
}

afterEach(() => jest.restoreAllMocks());

test("unticking an option updates the total", async () => {
  await renderPresent();
  await pressControl(/^Patio/, "checkbox");
  expect(await screen.findByLabelText("Total $2,480.00")).toBeOnTheScreen();
});

test("a tick renders only its own row and the totals again", async () => {
  await renderPresent();
  // Every row formats its amount when it renders.
  const formatMoney = jest.spyOn(money, "formatMoney");
  await pressControl(/^Patio/, "checkbox");
  await screen.findByLabelText("Total $2,480.00");
  const renderedAmounts = new Set(formatMoney.mock.calls.flat());
  expect([...renderedAmounts].sort()).toEqual([2480_00, 5000_00]);
});

test("Present shows no cost or margin", async () => {
  await renderPresent();
  expect(screen.queryByText(/731\.19|cost|margin/i)).toBeNull();
});

test("Stay keeps Present open", async () => {
  await renderPresent();
  await pressControl("Leave customer view");
  await pressControl("Stay");
  expect(screen.getByRole("button", { name: "Accept and sign" })).toBeOnTheScreen();
});

test("Leave returns to the estimate", async () => {
  await renderPresent();
  await pressControl("Leave customer view");
  await pressControl("Leave");
  expect(await screen.findByRole("button", { name: "View PDF" })).toBeOnTheScreen();
});

test("the hardware back button asks before leaving Present", async () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  await renderPresent();
  const [[, handleBackPress]] = addEventListener.mock.calls;
  await act(() => handleBackPress());
  expect(await screen.findByText("Leave the customer view?")).toBeOnTheScreen();
});

test("Sign prefills the customer's name", async () => {
  await renderPresent();
  await pressControl("Accept and sign");
  expect(await screen.findByLabelText("Your name")).toHaveDisplayValue("Lakeside Dental");
});

test("Sign does not accept an empty signature", async () => {
  const { context, prepared: estimateId } = await renderPresent();
  await pressControl("Accept and sign");
  await pressControl("Accept");
  expect(await screen.findByText("Sign in the box first")).toBeOnTheScreen();
  expect((await getTestEstimate(context, estimateId)).status).toBe("sent");
});

test("Sign opens the selected variant even before Present has loaded it", async () => {
  const { device } = await renderPresent(async (context) => {
    await createVariant(context, { estimateId: await createEstimateWithOptions(context), variantLabel: "Best" });
  });
  device.controls.pauseNext("database.getFirstAsync");
  await pressControl(/^Best/, "radio");
  await pressControl("Accept and sign");
  await act(() => device.controls.resume());
  expect(await screen.findByText("Q-0002 · Evergreen Yard Co.")).toBeOnTheScreen();
});
