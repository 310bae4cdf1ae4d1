import { createContract } from "./steps/contracts";
import {
  chooseRadio,
  clickButton,
  clickDialogButton,
  expectText,
  fillFields,
  getButton,
  getField,
  openMoreEntry,
  openTab,
  toggleCheckbox,
  toggleSwitch,
} from "./steps/controls";
import { openSettingsPage } from "./steps/settings";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ page, app }) => {
  await app.open({ date: "2027-05-12" });
  await createContract(page, { customerName: "Dana Whitfield", price: "50" });
});

test("returning to the foreground bills the ticked visits and shows a banner", async ({ page, app }) => {
  await toggleCheckbox(page, "Wed, May 12");
  await clickButton(page, "Back");
  await app.resumeOn("2027-06-01");
  await clickButton(page, "Send invoices");
  await expect(getButton(page, /Dana Whitfield.*\$50\.00/)).toBeVisible();
});

test("switching a contract off offers to bill what is owed", async ({ page }) => {
  await toggleCheckbox(page, "Wed, May 12");
  await toggleSwitch(page, "Active");
  await clickDialogButton(page, "Bill now");
  await expect(getButton(page, "Add payment")).toBeVisible();
});

test("an added visit appears in the log", async ({ page }) => {
  await clickButton(page, "Add visit");
  await clickButton(page, "Save visit");
  await expect(page.getByRole("checkbox", { name: "Wed, May 12" })).toHaveCount(2);
});

test("a price that is unclear stays in its field with a message", async ({ page }) => {
  await clickButton(page, /Every Wed/);
  await fillFields(page, { "Service price": "5o" });
  await clickButton(page, "Save contract");
  await expectText(page, "Enter dollars and cents, like 1,250.50");
  await expect(getField(page, "Service price")).toHaveValue("5o");
});

test("an edit that was being typed when the app closed opens again", async ({ page, app }) => {
  await clickButton(page, /Every Wed/);
  await fillFields(page, { "Service price": "55" });
  await chooseRadio(page, "Per month");
  await app.relaunch();
  await clickButton(page, "Save contract");
  await openTab(page, "All contracts");
  await expect(getButton(page, /Dana Whitfield.*\$55\.00/)).toBeVisible();
});

test("invoices raised while another tab was open are announced on Estimates", async ({ page, app }) => {
  await toggleCheckbox(page, "Wed, May 12");
  await clickButton(page, "Back");
  await app.resumeOn("2027-06-01");
  await openTab(page, "Estimates");
  await expect(page.getByRole("heading", { name: "No estimates yet" })).toBeVisible();
  await expect(getButton(page, "Send invoices")).toBeVisible();
});

test("correcting the currency in Settings reaches a running contract's invoice", async ({ page, app }) => {
  await toggleCheckbox(page, "Wed, May 12");
  await clickButton(page, "Back");
  await openMoreEntry(page, "Settings");
  await openSettingsPage(page, "Units and currency");
  await chooseRadio(page, "CAD");
  await clickButton(page, "Save");
  await clickDialogButton(page, "Yes, change");
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();

  await app.controls.setDate("2027-06-01");
  await app.relaunch();
  await clickButton(page, "Send invoices");
  await clickButton(page, "Share INV-0001");
  expect((await app.waitForPdf()).text).toContain("Total (CAD) $50.00");
});
