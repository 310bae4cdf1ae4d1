import { expect } from "../support/fixtures";
import { fillFields } from "./setup";

/** `name` is "Estimates", "Invoices", "Contracts", "Library" or "More". */
export async function openTab(page, name) {
  await page.getByRole("tab", { name, exact: true }).click();
}

/** Opens an entry of the More tab, such as "Settings", "Customers", "Reports" or "Backup". */
export async function openMoreEntry(page, title) {
  await openTab(page, "More");
  await page.getByRole("button", { name: new RegExp(`^${title}`) }).click();
}

export async function openSettingsPage(page, title) {
  await page.getByRole("button", { name: new RegExp(`^${title}`) }).click();
  await expect(page.getByRole("heading", { name: title, exact: true })).toBeVisible();
}

export async function saveSettingsPage(page) {
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
}

/** Starts on any tab and ends on the Estimates tab. `taxOn` is "Materials", "Labor" or "Both". */
export async function setDefaultTax(page, { rate, taxOn }) {
  await openMoreEntry(page, "Settings");
  await openSettingsPage(page, "Taxes");
  await fillFields(page, { "Tax rate": rate });
  await page.getByRole("radio", { name: taxOn }).click();
  await saveSettingsPage(page);
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await openTab(page, "Estimates");
}
