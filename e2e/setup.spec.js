import { clickButton, fillFields, getField, getRow, openMoreEntry } from "./steps/controls";
import { completeSetup } from "./steps/setup";
import { expect, test } from "./support/fixtures";

test("what Setup takes appears in Settings", async ({ page, app }) => {
  await app.open({ scenario: "firstRun" });
  await completeSetup(page, { licenseNumber: "LC-204817", taxRate: "9,975", depositPercent: "30" });

  await openMoreEntry(page, "Settings");
  await expect(getRow(page, "License and insurance")).toContainText("LC-204817");
  await expect(getRow(page, "Taxes")).toContainText("Tax 9.975%");
  await expect(getRow(page, "Estimate terms")).toContainText("30% deposit");
});

test("Setup resumes at the same step, with its text, after a relaunch", async ({ page, app }) => {
  await app.open({ scenario: "firstRun" });
  await clickButton(page, "Get started");
  await fillFields(page, { "Business name": "Fern & Flagstone" });
  await clickButton(page, "Continue");
  await expect(page.getByRole("heading", { name: "What do you do?" })).toBeVisible();

  await app.relaunch();
  await clickButton(page, "Continue setup");
  await expect(page.getByRole("heading", { name: "What do you do?" })).toBeVisible();
  await clickButton(page, "Back");
  await expect(getField(page, "Business name")).toHaveValue("Fern & Flagstone");
});

test("the return key moves to the next field", async ({ page, app }) => {
  await app.open({ scenario: "firstRun" });
  await clickButton(page, "Get started");
  await expect(getField(page, "Business name")).toBeFocused();
  await page.keyboard.press("Enter");
  await expect(getField(page, "Phone")).toBeFocused();
});
