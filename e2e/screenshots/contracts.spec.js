import { createContract } from "../steps/contracts";
import { clickButton, getButton, openTab, toggleCheckbox, toggleSwitch } from "../steps/controls";
import { saveNewCustomer } from "../steps/customers";
import { expect, test } from "../support/fixtures";

test("contracts: first contract", async ({ page, app, captureScreen }) => {
  await app.open();
  await openTab(page, "Contracts");
  await captureScreen("contracts-empty");
  await clickButton(page, "New contract");
  await saveNewCustomer(page, { name: "Dana Whitfield" });
  await clickButton(page, "Add a service");
  await clickButton(page, "Save contract");
  await captureScreen("contracts-form-errors");
});

test("contracts: a season @tablet", async ({ page, app, captureScreen }) => {
  await app.open({ scenario: "sample" });
  await openTab(page, "Contracts");
  await captureScreen("contracts-week");
  await clickButton(page, "Review past visits");
  await captureScreen("contracts-undecided-visits");
  await clickButton(page, /^More for/);
  await captureScreen("contracts-visit-menu");
  await clickButton(page, "Move to another day");
  await captureScreen("contracts-move-visit");
  await clickButton(page, "Close");
  await clickButton(page, "Back");
  await openTab(page, "All contracts");
  await captureScreen("contracts-list");
  await clickButton(page, /Dana Whitfield/);
  await captureScreen("contracts-detail");
  await clickButton(page, /Every Wed/);
  await captureScreen("contracts-form");
  await clickButton(page, "Close");
  await toggleSwitch(page, "Active");
  await captureScreen("contracts-bill-owed");
  await clickButton(page, "Not now");
  await clickButton(page, "Back");
  await openTab(page, "This week");
  await app.resumeOn("2027-06-01");
  await expect(getButton(page, "Send invoices")).toBeVisible();
  await captureScreen("contracts-billing-banner");
  await clickButton(page, "Send invoices");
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
  await toggleCheckbox(page, "Dana Whitfield");
  await openTab(page, "Next week");
  await captureScreen("contracts-next-week");
});
