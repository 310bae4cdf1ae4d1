import { clickButton, openMoreEntry } from "../steps/controls";
import { expect, test } from "../support/fixtures";

function scrollToHeading(page, name) {
  return page.getByRole("heading", { name }).evaluate((heading) => heading.scrollIntoView());
}

test("reports @tablet", async ({ page, app, captureScreen }) => {
  await app.open({ scenario: "sample" });
  await openMoreEntry(page, "Reports");
  await expect(page.getByRole("heading", { name: "Win rate" })).toBeVisible();
  await captureScreen("reports");
  await scrollToHeading(page, "Invoiced and collected");
  await captureScreen("reports-income");
  await clickButton(page, "Show monthly figures");
  await captureScreen("reports-income-figures");
  await page.getByRole("radio", { name: "This month" }).click();
  await scrollToHeading(page, "Most-declined options");
  await captureScreen("reports-this-month");
  await page.getByRole("radio", { name: "Last year" }).click();
  await captureScreen("reports-empty");
});
