import { clickButton } from "./steps/estimates";
import { openMoreEntry } from "./steps/settings";
import { expect, test } from "./support/fixtures";

test("an empty date range leads to the win rate of all time", async ({ page, app }) => {
  await app.open({ scenario: "sample" });
  await openMoreEntry(page, "Reports");
  await page.getByRole("radio", { name: "Last year" }).click();
  await clickButton(page, "Show all time");
  await expect(page.getByText("70%")).toBeVisible();
});
