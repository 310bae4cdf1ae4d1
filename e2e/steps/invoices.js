import { expect } from "../support/fixtures";
import { clickButton, clickDialogButton } from "./estimates";
import { openTab } from "./settings";

/** On the payment form. `method` is a chip's label. */
export async function savePaymentForm(page, { amount, method, note } = {}) {
  if (amount) await page.getByRole("textbox", { name: "Amount" }).fill(amount);
  if (method) await page.getByRole("radio", { name: method }).click();
  if (note) await page.getByRole("textbox", { name: "Note" }).fill(note);
  await clickButton(page, /^Save/);
}

/** On the detail screen of an accepted estimate. */
export async function recordDeposit(page, amount) {
  await clickButton(page, "Record deposit");
  await savePaymentForm(page, { amount });
  await expect(page.getByRole("button", { name: /^Deposit/ })).toBeVisible();
}

/** From an accepted estimate to its invoice. `depositAnswer` is "Yes" or "No", for an estimate that will ask. */
export async function convertToInvoice(page, { depositAnswer } = {}) {
  await clickButton(page, "Convert to invoice");
  if (depositAnswer) await clickDialogButton(page, new RegExp(`^${depositAnswer},`));
  if (depositAnswer === "Yes") await savePaymentForm(page);
  await expect(page.getByRole("status", { name: /^Balance due/ })).toBeVisible();
}

/** On an invoice's detail screen. */
export async function addPayment(page, amount) {
  await clickButton(page, "Add payment");
  await savePaymentForm(page, { amount });
}

/** On an invoice's detail screen. `status` is the text of its badge. */
export async function expectInvoiceBalance(page, amount, { label = "Balance due", status } = {}) {
  const balanceCard = page.getByRole("status", { name: `${label} ${amount}` });
  await expect(balanceCard).toBeVisible();
  if (status) await expect(balanceCard).toContainText(status);
}

/** From any tab, opens the newest invoice that matches a customer's name or a number. */
export async function openInvoice(page, searchText) {
  await openTab(page, "Invoices");
  await page.getByLabel("Search all invoices").fill(searchText);
  await expect(page.getByRole("tab", { name: "Overdue" })).toBeHidden();
  await page
    .getByRole("button", { name: new RegExp(`${searchText}.*\\$`) })
    .first()
    .click();
}
