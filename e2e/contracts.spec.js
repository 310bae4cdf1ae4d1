import { createContract } from "./steps/contracts";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ page, app }) => {
  await app.open({ date: "2027-05-12" });
  await createContract(page, { customerName: "Dana Whitfield", price: "50" });
});

test("returning to the foreground bills the ticked visits and shows a banner", async ({ page, app }) => {
  await page.getByRole("checkbox", { name: "Wed, May 12" }).click();
  await page.getByRole("button", { name: "Back" }).click();
  await app.resumeOn("2027-06-01");
  await page.getByRole("button", { name: "Send invoices" }).click();
  await expect(page.getByRole("button", { name: /Dana Whitfield.*\$50\.00/ })).toBeVisible();
});

test("switching a contract off offers to bill what is owed", async ({ page }) => {
  await page.getByRole("checkbox", { name: "Wed, May 12" }).click();
  await page.getByRole("switch", { name: /Active/ }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Bill now" }).click();
  await expect(page.getByRole("button", { name: "Add payment" })).toBeVisible();
});

test("an added visit appears in the log", async ({ page }) => {
  await page.getByRole("button", { name: "Add visit" }).click();
  await page.getByRole("button", { name: "Save visit" }).click();
  await expect(page.getByRole("checkbox", { name: "Wed, May 12" })).toHaveCount(2);
});

test("a price that is unclear stays in its field with a message", async ({ page }) => {
  await page.getByRole("button", { name: /Every Wed/ }).click();
  await page.getByRole("textbox", { name: "Service price" }).fill("5o");
  await page.getByRole("button", { name: "Save contract" }).click();
  await expect(page.getByText("Enter dollars and cents, like 1,250.50")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Service price" })).toHaveValue("5o");
});

test("an edit that was being typed when the app closed opens again", async ({ page, app }) => {
  await page.getByRole("button", { name: /Every Wed/ }).click();
  await page.getByRole("textbox", { name: "Service price" }).fill("55");
  await page.getByRole("radio", { name: "Per month" }).click();
  await expect(page.getByText(/^The same each month/)).toBeVisible();
  await app.relaunch();
  await page.getByRole("button", { name: "Save contract" }).click();
  await page.getByRole("tab", { name: "All contracts" }).click();
  await expect(page.getByRole("button", { name: /Dana Whitfield.*\$55\.00/ })).toBeVisible();
});

test("invoices raised while another tab was open are announced on Estimates", async ({ page, app }) => {
  await page.getByRole("checkbox", { name: "Wed, May 12" }).click();
  await page.getByRole("button", { name: "Back" }).click();
  await app.resumeOn("2027-06-01");
  await page.getByRole("tab", { name: "Estimates" }).click();
  await expect(page.getByRole("heading", { name: "No estimates yet" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Send invoices" })).toBeVisible();
});
