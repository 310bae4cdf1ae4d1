import { openMoreEntry } from "./steps/settings";
import { completeSetup, fillFields } from "./steps/setup";
import { expect, test } from "./support/fixtures";

test("what Setup takes appears in Settings", async ({ page, app }) => {
  await app.open({ scenario: "firstRun" });
  await completeSetup(page, { licenseNumber: "LC-204817", taxRate: "9,975", depositPercent: "30" });

  await openMoreEntry(page, "Settings");
  await expect(page.getByRole("button", { name: /^License and insurance/ })).toContainText("LC-204817");
  await expect(page.getByRole("button", { name: /^Taxes/ })).toContainText("Tax 9.975%");
  await expect(page.getByRole("button", { name: /^Estimate terms/ })).toContainText("30% deposit");
});

test("Setup resumes at the same step, with its text, after a relaunch", async ({ page, app }) => {
  await app.open({ scenario: "firstRun" });
  await page.getByRole("button", { name: "Get started" }).click();
  await fillFields(page, { "Business name": "Fern & Flagstone" });
  await page.getByRole("button", { name: "Continue" }).click();
  await expect(page.getByRole("heading", { name: "What do you do?" })).toBeVisible();

  await app.relaunch();
  await page.getByRole("button", { name: "Continue setup" }).click();
  await expect(page.getByRole("heading", { name: "What do you do?" })).toBeVisible();
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(page.getByRole("textbox", { name: "Business name" })).toHaveValue("Fern & Flagstone");
});

test("the return key moves to the next field", async ({ page, app }) => {
  await app.open({ scenario: "firstRun" });
  await page.getByRole("button", { name: "Get started" }).click();
  await expect(page.getByRole("textbox", { name: "Business name" })).toBeFocused();
  await page.keyboard.press("Enter");
  await expect(page.getByRole("textbox", { name: "Phone" })).toBeFocused();
});
