import { chooseRadio, clickButton, openMoreEntry, scrollToHeading } from "../steps/controls";
import { expect, test } from "../support/fixtures";

test("reports @tablet", async ({ page, app, captureScreen }) => {
  await app.open({ scenario: "sample" });
  await openMoreEntry(page, "Reports");
  await expect(page.getByRole("heading", { name: "Win rate" })).toBeVisible();
  await captureScreen("reports");
  await scrollToHeading(page, "Invoiced and collected");
  await captureScreen("reports-income");
  await clickButton(page, "Show monthly figures");
  await captureScreen("reports-income-figures");
  await chooseRadio(page, "This month");
  await scrollToHeading(page, "Most-declined options");
  await captureScreen("reports-this-month");
  await chooseRadio(page, "Last year");
  await captureScreen("reports-empty");
});
