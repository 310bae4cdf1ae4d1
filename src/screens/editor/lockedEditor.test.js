import { act, screen } from "@testing-library/react-native";

import { signTestEstimate } from "../../../dev/testing/estimateFixtures";
import { createTestEstimate } from "../../../dev/testing/fixtures";
import { renderApp } from "../../../dev/testing/renderApp";
import { pressControl } from "../../../dev/testing/userActions";

describe("an editor whose estimate has been signed since it opened", () => {
  beforeEach(async () => {
    const { context, device, prepared: estimateId } = await renderApp({ prepare: createTestEstimate });
    await pressControl(/Lakeside Dental/);
    await screen.findByRole("tab", { name: "Lines" });
    await signTestEstimate(context, estimateId);
    await act(() => device.controls.setForeground(true));
    await screen.findByText(/Signed May 12 by Pat Rivera/);
  });

  test("offers nothing to edit", () => {
    expect(screen.queryByRole("tab", { name: "Lines" })).toBeNull();
  });

  test("creates a variant", async () => {
    await pressControl("Create variant");
    expect(await screen.findByText("Q-0002")).toBeOnTheScreen();
  });

  test("leads to the signed estimate", async () => {
    await pressControl("View estimate");
    expect(await screen.findByRole("button", { name: "Convert to invoice" })).toBeOnTheScreen();
  });
});
