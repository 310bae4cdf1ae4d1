import { screen, waitFor } from "@testing-library/react-native";

import { createTestEstimate } from "../../../dev/testing/fixtures";
import { renderApp } from "../../../dev/testing/renderApp";
import { pressControl } from "../../../dev/testing/userActions";
import { acceptEstimate } from "../../services/estimates/acceptEstimate";

/** Opens the detail screen of an accepted estimate, and returns the device's controls. */
async function openEstimateDetail() {
  const { device } = await renderApp({
    async prepare(context) {
      await acceptEstimate(context, { estimateId: await createTestEstimate(context), acceptanceNote: "By phone" });
    },
  });
  await pressControl("Accepted", "tab");
  await pressControl(/Lakeside Dental/);
  return device.controls;
}

function waitForShare(controls) {
  return waitFor(() => expect(controls.getCalls("sharing.shareFile")).toHaveLength(1));
}

test("the preview shows the HTML that is printed", async () => {
  const controls = await openEstimateDetail();
  await pressControl("View PDF");
  const preview = await screen.findByLabelText("Document preview");

  await pressControl("Share PDF");
  await waitForShare(controls);

  expect(controls.getCalls("printing.printToFile")[0][0].html).toBe(preview.props.html);
});

test("a failed PDF is shared after Retry", async () => {
  const controls = await openEstimateDetail();
  controls.failNext("printing.printToFile");

  await pressControl("Share");
  await pressControl("Try again");
  await waitForShare(controls);

  expect(controls.getCalls("printing.printToFile")).toHaveLength(2);
});

test("Email offers the share sheet when there is no mail app", async () => {
  const controls = await openEstimateDetail();
  controls.setMailAvailable(false);

  await pressControl("Email");
  await pressControl("Share PDF");
  await waitForShare(controls);

  expect(controls.getCalls("mail.compose")).toEqual([]);
});
