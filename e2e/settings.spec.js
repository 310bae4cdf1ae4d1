import { openMoreEntry, openSettingsPage, saveSettingsPage } from "./steps/settings";
import { fillFields } from "./steps/setup";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ page, app }) => {
  await app.open();
  await openMoreEntry(page, "Settings");
});

test("two taxes are saved by name", async ({ page }) => {
  await openSettingsPage(page, "Taxes");
  await page.getByRole("button", { name: "Add a second tax" }).click();
  await fillFields(page, { "Tax name": "GST", "Tax rate": "5", "Second tax name": "PST", "Second tax rate": "7" });
  await saveSettingsPage(page);
  await expect(page.getByText("GST 5% and PST 7%")).toBeVisible();
});

test("a failed save is reported and keeps the typed text", async ({ page, app }) => {
  await openSettingsPage(page, "Business details");
  await fillFields(page, { "Business name": "Fern & Flagstone" });
  await app.controls.setWritesFailing(true);
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(page.getByRole("dialog")).toContainText("Everything you saved before is safe");
  await page.getByRole("button", { name: "OK" }).click();
  await expect(page.getByRole("textbox", { name: "Business name" })).toHaveValue("Fern & Flagstone");
});
