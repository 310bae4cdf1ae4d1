import { clickButton, clickDialogButton, getButton } from "../steps/controls";
import { openEstimate } from "../steps/estimates";
import { test } from "../support/fixtures";

test("document preview @tablet", async ({ page, app, captureScreen }) => {
  await app.open({ scenario: "sample", controls: [["setMailAvailable", false]] });
  await openEstimate(page, "Maple Court");
  await getButton(page, "See every page").scrollIntoViewIfNeeded();
  await captureScreen("document-card");
  await clickButton(page, "See every page");
  await captureScreen("document-preview");
  await clickButton(page, "Email");
  await captureScreen("document-no-mail-app");
  await app.controls.failNext("printing.printToFile");
  await clickDialogButton(page, "Share PDF");
  await captureScreen("document-failed");
});
