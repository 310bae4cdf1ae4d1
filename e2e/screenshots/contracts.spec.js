import { createContract } from "../steps/contracts";
import { clickButton, openTab } from "../steps/controls";
import { saveNewCustomer } from "../steps/customers";
import { test } from "../support/fixtures";

test("contracts: first contract", async ({ page, app, captureScreen }) => {
  await app.open();
  await openTab(page, "Contracts");
  await captureScreen("contracts-empty");
  await page.getByRole("button", { name: "New contract" }).click();
  await saveNewCustomer(page, { name: "Dana Whitfield" });
  await page.getByRole("button", { name: "Add a service" }).click();
  await page.getByRole("button", { name: "Save contract" }).click();
  await captureScreen("contracts-form-errors");
});

test("contracts: a season @tablet", async ({ page, app, captureScreen }) => {
  await app.open({ scenario: "sample" });
  await openTab(page, "Contracts");
  await captureScreen("contracts-week");
  await page.getByRole("button", { name: "Review past visits" }).click();
  await captureScreen("contracts-undecided-visits");
  await page.getByRole("button", { name: /^More for/ }).click();
  await captureScreen("contracts-visit-menu");
  await page.getByRole("button", { name: "Move to another day" }).click();
  await captureScreen("contracts-move-visit");
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("tab", { name: "All contracts" }).click();
  await captureScreen("contracts-list");
  await page.getByRole("button", { name: /Dana Whitfield/ }).click();
  await captureScreen("contracts-detail");
  await page.getByRole("button", { name: /Every Wed/ }).click();
  await captureScreen("contracts-form");
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("switch", { name: /Active/ }).click();
  await captureScreen("contracts-bill-owed");
  await page.getByRole("button", { name: "Not now" }).click();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("tab", { name: "This week" }).click();
  await app.resumeOn("2027-06-01");
  await page.getByRole("button", { name: "Send invoices" }).waitFor();
  await captureScreen("contracts-billing-banner");
  await page.getByRole("button", { name: "Send invoices" }).click();
  await captureScreen("invoices-to-send");
});

test("contracts: a rained-out day", async ({ page, app, captureScreen }) => {
  await app.open({ date: "2027-05-12" });
  for (const customerName of ["Dana Whitfield", "Marcus Okafor"]) {
    await createContract(page, { customerName, price: "450" });
    await clickButton(page, "Back");
  }
  await clickButton(page, /^All visits on/);
  await captureScreen("contracts-day-menu");
  await clickButton(page, /^Move all/);
  await captureScreen("contracts-move-day");
  await clickButton(page, "Close");
  await page.getByRole("checkbox", { name: /^Dana Whitfield/ }).click();
  await openTab(page, "Next week");
  await captureScreen("contracts-next-week");
});
