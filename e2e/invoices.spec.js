import {
  chooseMenuAction,
  chooseRadio,
  clickButton,
  clickDialogButton,
  expectText,
  getField,
  getRow,
  openTab,
} from "./steps/controls";
import { openEstimate } from "./steps/estimates";
import { addPayment, convertToInvoice, expectInvoiceBalance, openInvoice, savePaymentForm } from "./steps/invoices";
import { expect, test } from "./support/fixtures";

test.beforeEach(({ app }) => app.open({ scenario: "sample" }));

test("a payment above the balance is blocked, and the exact balance settles the invoice", async ({ page }) => {
  await openInvoice(page, "Spring mulch");
  await clickButton(page, "Add payment");
  const amountField = getField(page, "Amount");
  const balance = await amountField.inputValue();

  await savePaymentForm(page, (Number(balance) + 0.01).toFixed(2));
  await expectText(page, /^That is more than the \$[\d,.]+ still owed\.$/);

  await savePaymentForm(page, balance);
  await expectInvoiceBalance(page, "$0.00", { status: "Paid" });
});

test("a failed save keeps the typed payment", async ({ page, app }) => {
  await openInvoice(page, "Spring mulch");
  await app.controls.setWritesFailing(true);
  await addPayment(page, "125");
  await clickDialogButton(page, "OK");
  await expect(getField(page, "Amount")).toHaveValue("125");
});

test("a deposit reported during conversion is deducted once", async ({ page }) => {
  await openEstimate(page, "Q-0033");
  await clickButton(page, "Convert to invoice");
  await clickDialogButton(page, /^Yes,/);
  await savePaymentForm(page);
  await expect(page.getByRole("status", { name: /^Balance due/ })).toBeVisible();
  await expect(getRow(page, "Deposit")).toHaveCount(1);
});

test("voiding an invoice and converting again carries its payments over", async ({ page }) => {
  await openInvoice(page, "Courtyard patio");
  const balanceLabel = await page.getByRole("status", { name: /^Balance due/ }).getAttribute("aria-label");
  await chooseMenuAction(page, "Void invoice");
  await clickDialogButton(page, "Void invoice");
  await clickButton(page, "Open Q-0026");
  await convertToInvoice(page);
  await expect(page.getByRole("status", { name: balanceLabel })).toBeVisible();
});

test("the shared PDF shows the tax, the payments and how to pay", async ({ page, app }) => {
  await openInvoice(page, "Courtyard patio");
  await clickButton(page, /^Share/);
  const { text } = await app.waitForPdf();
  for (const expectedText of [
    "Sales tax 5.5% on materials",
    "Deposit, Mar 7, 2027 (check)",
    "−$2,000.00",
    "Make checks payable",
  ]) {
    expect(text).toContain(expectedText);
  }
});

test("payments export as a CSV file named for its dates", async ({ page, app }) => {
  await openTab(page, "Invoices");
  await clickButton(page, "Export for bookkeeper");
  await chooseRadio(page, "This month");
  await clickButton(page, "Export payments");
  const { name, bytes } = await app.waitForSharedFile();
  expect(name).toBe("Payments 2027-05-01 to 2027-05-31.csv");
  expect(bytes.toString()).toContain("2027-05-09,Payment,Dana Whitfield");
});

test("a search with no match offers to show all invoices", async ({ page }) => {
  await openTab(page, "Invoices");
  await page.getByLabel("Search all invoices").fill("nobody");
  await clickButton(page, "Show all invoices");
  await expectText(page, "Total owed");
});
