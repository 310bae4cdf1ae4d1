import { clickButton, expectText, fillFields, getField, openMoreEntry } from "./steps/controls";
import { openSettingsPage, saveSettingsPage } from "./steps/settings";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ page, app }) => {
  await app.open();
  await openMoreEntry(page, "Settings");
});

test("two taxes are saved by name", async ({ page }) => {
  await openSettingsPage(page, "Taxes");
  await clickButton(page, "Add a second tax");
  await fillFields(page, { "Tax name": "GST", "Tax rate": "5", "Second tax name": "PST", "Second tax rate": "7" });
  await saveSettingsPage(page);
  await expectText(page, "GST 5% and PST 7%");
});

test("a failed save is reported and keeps the typed text", async ({ page, app }) => {
  await openSettingsPage(page, "Business details");
  await fillFields(page, { "Business name": "Fern & Flagstone" });
  await app.controls.setWritesFailing(true);
  await clickButton(page, "Save");
  await expect(page.getByRole("dialog")).toContainText("Everything you saved before is safe");
  await clickButton(page, "OK");
  await expect(getField(page, "Business name")).toHaveValue("Fern & Flagstone");
});
