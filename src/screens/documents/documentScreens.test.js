import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { createTestEstimate } from "../../../dev/testing/fixtures";
import { renderApp } from "../../../dev/testing/renderApp";
import { acceptEstimate } from "../../services/estimates/acceptEstimate";

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Opens the detail screen of an accepted estimate, and returns the device's controls. */
async function openEstimateDetail() {
  const { device } = await renderApp({
    async prepare(context) {
      await acceptEstimate(context, { estimateId: await createTestEstimate(context), acceptanceNote: "By phone" });
    },
  });
  await pressControl("tab", "Accepted");
  await pressControl("button", /Lakeside Dental/);
  return device.controls;
}

function waitForShare(controls) {
  return waitFor(() => expect(controls.getCalls("sharing.shareFile")).toHaveLength(1));
}

test("the preview shows the HTML that is printed", async () => {
  const controls = await openEstimateDetail();
  await pressControl("button", "View PDF");
  const preview = await screen.findByLabelText("Document preview");

  await pressControl("button", "Share PDF");
  await waitForShare(controls);

  expect(controls.getCalls("printing.printToFile")[0][0].html).toBe(preview.props.html);
});

test("a failed PDF is shared after Retry", async () => {
  const controls = await openEstimateDetail();
  controls.failNext("printing.printToFile");

  await pressControl("button", "Share");
  await pressControl("button", "Try again");
  await waitForShare(controls);

  expect(controls.getCalls("printing.printToFile")).toHaveLength(2);
});

test("Email offers the share sheet when there is no mail app", async () => {
  const controls = await openEstimateDetail();
  controls.setMailAvailable(false);

  await pressControl("button", "Email");
  await pressControl("button", "Share PDF");
  await waitForShare(controls);

  expect(controls.getCalls("mail.compose")).toEqual([]);
});
