import { clickButton, expectText, fillFields, getButton, getRow, openMoreEntry } from "../steps/controls";
import { saveNewCustomer } from "../steps/customers";
import { expect, test } from "../support/fixtures";

test("customers of a season", async ({ page, app, captureScreen }) => {
  await app.open({ scenario: "sample" });
  await openMoreEntry(page, "Customers");
  await captureScreen("customers-list");

  await page.getByRole("searchbox").fill("zzz");
  await captureScreen("customers-no-match");

  await page.getByRole("searchbox").fill("marcus");
  await getRow(page, "Marcus Okafor").click();
  await captureScreen("customer-detail");

  await clickButton(page, "More actions");
  await captureScreen("customer-menu");

  await clickButton(page, "Delete customer");
  await captureScreen("customer-archive-offer");

  await clickButton(page, "Archive");
  await expect(getButton(page, "Undo")).toBeVisible();
  await captureScreen("customer-archived");
});

test("first customer", async ({ page, app, captureScreen }) => {
  await app.open();
  await openMoreEntry(page, "Customers");
  await captureScreen("customers-empty");

  await clickButton(page, "New customer");
  await saveNewCustomer(page, { name: "The Lakeside Family Dental and Orthodontic Partnership", email: "desk@" });
  await captureScreen("customer-form-error");

  await fillFields(page, { Email: "desk@lakeside.example" });
  await clickButton(page, "Save customer");
  await expectText(page, "No work yet");
  await captureScreen("customer-detail-empty");
});

test("customer picker", async ({ page, app, captureScreen }) => {
  await app.open({ scenario: "sample" });
  await clickButton(page, "New estimate");
  await captureScreen("customer-picker");

  await fillFields(page, { "Customer name": "Lakes" });
  await captureScreen("customer-picker-match");
});
