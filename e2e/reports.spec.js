import { chooseRadio, clickButton, expectText, openMoreEntry } from "./steps/controls";
import { test } from "./support/fixtures";

test("an empty date range leads to the win rate of all time", async ({ page, app }) => {
  await app.open({ scenario: "sample" });
  await openMoreEntry(page, "Reports");
  await chooseRadio(page, "Last year");
  await clickButton(page, "Show all time");
  await expectText(page, "70%");
});
