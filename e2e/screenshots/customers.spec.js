import { fillFields, openMoreEntry } from "../steps/controls";
import { saveNewCustomer } from "../steps/customers";
import { expect, test } from "../support/fixtures";

test("customers of a season", async ({ page, app, captureScreen }) => {
  const pressButton = (name) => page.getByRole("button", { name }).click();
  await app.open({ scenario: "sample" });
  await openMoreEntry(page, "Customers");
  await captureScreen("customers-list");

  await page.getByRole("searchbox").fill("zzz");
  await captureScreen("customers-no-match");

  await page.getByRole("searchbox").fill("marcus");
  await pressButton("Marcus Okafor");
  await captureScreen("customer-detail");

  await pressButton("More actions");
  await captureScreen("customer-menu");

  await pressButton("Delete customer");
  await captureScreen("customer-archive-offer");

  await pressButton("Archive");
  await expect(page.getByRole("button", { name: "Undo" })).toBeVisible();
  await captureScreen("customer-archived");
});

test("first customer", async ({ page, app, captureScreen }) => {
  await app.open();
  await openMoreEntry(page, "Customers");
  await captureScreen("customers-empty");

  await page.getByRole("button", { name: "New customer" }).click();
  await saveNewCustomer(page, { name: "The Lakeside Family Dental and Orthodontic Partnership", email: "desk@" });
  await captureScreen("customer-form-error");

  await fillFields(page, { Email: "desk@lakeside.example" });
  await page.getByRole("button", { name: "Save customer" }).click();
  await expect(page.getByText("No work yet")).toBeVisible();
  await captureScreen("customer-detail-empty");
});

test("customer picker", async ({ page, app, captureScreen }) => {
  await app.open({ scenario: "sample" });
  await page.getByRole("button", { name: "New estimate" }).click();
  await captureScreen("customer-picker");

  await fillFields(page, { "Customer name": "Lakes" });
  await captureScreen("customer-picker-match");
});
