import { clickButton, expectText, fillFields, getButton, getRow, openMoreEntry } from "./steps/controls";
import { saveNewCustomer } from "./steps/customers";
import { expect, test } from "./support/fixtures";

test("a double tap on Save customer creates one customer", async ({ page, app }) => {
  await app.open();
  await openMoreEntry(page, "Customers");
  await clickButton(page, "New customer");
  await fillFields(page, { "Customer name": "Lakeside Dental" });
  await getButton(page, "Save customer").evaluate((button) => {
    button.click();
    button.click();
  });
  await expectText(page, "No work yet");
  await clickButton(page, "Back");
  await expect(getRow(page, "Lakeside Dental")).toHaveCount(1);
});

test("Undo brings back a deleted customer", async ({ page, app }) => {
  await app.open();
  await openMoreEntry(page, "Customers");
  await clickButton(page, "New customer");
  await saveNewCustomer(page);
  await clickButton(page, "More actions");
  await clickButton(page, "Delete customer");
  await expectText(page, "No customers yet");
  await clickButton(page, "Undo");
  await expect(getRow(page, "Lakeside Dental")).toBeVisible();
});

test("the picker finds a customer without their accents and starts an estimate", async ({ page, app }) => {
  await app.open({ scenario: "sample" });
  await clickButton(page, "New estimate");
  await fillFields(page, { "Customer name": "nunez" });
  await getRow(page, "Elena Núñez").click();
  await expect(page.getByRole("heading", { name: "Elena Núñez" })).toBeVisible();
});

test("a row beside the floating button can be tapped", async ({ page, app }) => {
  await app.open({ scenario: "sample" });
  await openMoreEntry(page, "Customers");
  await expect(getRow(page, "Birch Lane")).toBeVisible();
  const buttonBox = await getButton(page, "New customer").boundingBox();
  await page.mouse.click(buttonBox.x / 2, buttonBox.y + buttonBox.height / 2);
  await expect(getButton(page, "Call")).toBeVisible();
});
