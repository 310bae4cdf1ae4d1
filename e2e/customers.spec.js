import { pickCustomer, saveNewCustomer } from "./steps/customers";
import { openMoreEntry } from "./steps/settings";
import { expect, test } from "./support/fixtures";

test("a double tap on Save customer creates one customer", async ({ page, app }) => {
  await app.open();
  await openMoreEntry(page, "Customers");
  await page.getByRole("button", { name: "New customer" }).click();
  await page.getByRole("textbox", { name: "Customer name" }).fill("Lakeside Dental");
  await page.getByRole("button", { name: "Save customer" }).evaluate((button) => {
    button.click();
    button.click();
  });
  await expect(page.getByText("No work yet")).toBeVisible();
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(page.getByRole("button", { name: "Lakeside Dental" })).toHaveCount(1);
});

test("Undo brings back a deleted customer", async ({ page, app }) => {
  await app.open();
  await openMoreEntry(page, "Customers");
  await page.getByRole("button", { name: "New customer" }).click();
  await saveNewCustomer(page);
  await page.getByRole("button", { name: "More actions" }).click();
  await page.getByRole("button", { name: "Delete customer" }).click();
  await expect(page.getByText("No customers yet")).toBeVisible();
  await page.getByRole("button", { name: "Undo" }).click();
  await expect(page.getByRole("button", { name: "Lakeside Dental" })).toBeVisible();
});

test("the picker finds a customer without their accents and starts an estimate", async ({ page, app }) => {
  await app.open({ scenario: "sample" });
  await page.getByRole("button", { name: "New estimate" }).click();
  await page.getByRole("textbox", { name: "Customer name" }).fill("nunez");
  await expect(page.getByRole("button", { name: "Elena Núñez" })).toBeVisible();
  await pickCustomer(page, "Elena Núñez");
  await expect(page.getByRole("heading", { name: "Elena Núñez" })).toBeVisible();
});

test("a row beside the floating button can be tapped", async ({ page, app }) => {
  await app.open({ scenario: "sample" });
  await openMoreEntry(page, "Customers");
  await expect(page.getByRole("button", { name: "Birch Lane" })).toBeVisible();
  const buttonBox = await page.getByRole("button", { name: "New customer" }).boundingBox();
  await page.mouse.click(buttonBox.x / 2, buttonBox.y + buttonBox.height / 2);
  await expect(page.getByRole("button", { name: "Call" })).toBeVisible();
});
