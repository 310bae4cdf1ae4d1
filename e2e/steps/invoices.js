import { expect } from "../support/fixtures";
import { clickButton, clickFirstRecordRow, fillFields, getRow, getTab, openTab } from "./controls";

/** Without `amount`, saves the amount that the form suggests. */
export async function savePaymentForm(page, amount) {
  await fillFields(page, { Amount: amount });
  await clickButton(page, /^Save/);
}

/** On the detail screen of an accepted estimate. */
export async function recordDeposit(page, amount) {
  await clickButton(page, "Record deposit");
  await savePaymentForm(page, amount);
  await expect(getRow(page, "Deposit")).toBeVisible();
}

/** From an accepted estimate with no deposit due to its invoice. */
export async function convertToInvoice(page) {
  await clickButton(page, "Convert to invoice");
  await expect(page.getByRole("status", { name: /^Balance due/ })).toBeVisible();
}

/** On an invoice's detail screen. */
export async function addPayment(page, amount) {
  await clickButton(page, "Add payment");
  await savePaymentForm(page, amount);
}

/** On an invoice's detail screen. `status` is the text of its badge. */
export async function expectInvoiceBalance(page, amount, { status } = {}) {
  const balanceCard = page.getByRole("status", { name: `Balance due ${amount}` });
  await expect(balanceCard).toBeVisible();
  if (status) await expect(balanceCard).toContainText(status);
}

/** From any tab, opens the newest invoice that matches a customer's name or a number. */
export async function openInvoice(page, searchText) {
  await openTab(page, "Invoices");
  await page.getByLabel("Search all invoices").fill(searchText);
  await expect(getTab(page, "Overdue")).toBeHidden();
  await clickFirstRecordRow(page, searchText);
}
