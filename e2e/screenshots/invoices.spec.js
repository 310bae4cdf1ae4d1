import {
  chooseMenuAction,
  chooseRadio,
  clickButton,
  clickDialogButton,
  expectText,
  getButton,
  getField,
  getRow,
  openTab,
} from "../steps/controls";
import { openEstimate } from "../steps/estimates";
import { expectInvoiceBalance, openInvoice, savePaymentForm } from "../steps/invoices";
import { test } from "../support/fixtures";

test("invoice list and export @tablet", async ({ page, app, captureScreen }) => {
  await app.open({ scenario: "sample" });
  await openTab(page, "Invoices");
  await expectText(page, "Total owed");
  await captureScreen("invoices-open");
  await openTab(page, "Paid");
  await captureScreen("invoices-paid");
  await page.getByLabel("Search all invoices").fill("nobody");
  await captureScreen("invoices-no-match");
  await clickButton(page, "Export for bookkeeper");
  await captureScreen("invoices-export");
  await chooseRadio(page, "Last year");
  await chooseRadio(page, "Custom");
  await captureScreen("invoices-export-custom-empty");
});

test("no invoices", async ({ page, app, captureScreen }) => {
  await app.open();
  await openTab(page, "Invoices");
  await expectText(page, "No invoices yet");
  await captureScreen("invoices-empty");
});

test("invoice detail, payment and void @tablet", async ({ page, app, captureScreen }) => {
  await app.open({ scenario: "sample" });
  await openInvoice(page, "Courtyard patio");
  await captureScreen("invoice-detail");
  await clickButton(page, /^Share/);
  await app.waitForPdf("screenshots/invoice.pdf");
  await clickButton(page, /^Deposit/);
  await captureScreen("payment-edit");
  await clickButton(page, "Close");
  await clickButton(page, "Add payment");
  await captureScreen("payment-new");
  const balance = await getField(page, "Amount").inputValue();
  await savePaymentForm(page, "99999");
  await captureScreen("payment-too-large");
  await savePaymentForm(page, balance);
  await expectInvoiceBalance(page, "$0.00");
  await captureScreen("invoice-paid");
  await chooseMenuAction(page, "Void invoice");
  await captureScreen("invoice-void-confirm");
  await clickDialogButton(page, "Void invoice");
  await captureScreen("invoice-void");
});

test("converting an estimate", async ({ page, app, captureScreen }) => {
  await app.open({ scenario: "sample" });
  await openEstimate(page, "Q-0033");
  await getButton(page, "Record deposit").scrollIntoViewIfNeeded();
  await captureScreen("job-deposit-due");
  await clickButton(page, "Convert to invoice");
  await captureScreen("job-deposit-question");
  await clickDialogButton(page, /^Yes/);
  await captureScreen("job-deposit-form");
});

test("refunding a cancelled job", async ({ page, app, captureScreen }) => {
  await app.open({ scenario: "sample" });
  await openEstimate(page, "Q-0026");
  await chooseMenuAction(page, "Cancel job");
  await clickDialogButton(page, "Cancel job");
  await getRow(page, "Payment").scrollIntoViewIfNeeded();
  await captureScreen("job-cancelled-refund-due");
  await clickButton(page, "Record refund");
  await captureScreen("job-refund-form");
});
