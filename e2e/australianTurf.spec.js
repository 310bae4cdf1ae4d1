import { clickButton, clickDialogButton, fillFields, getField, openTab } from "./steps/controls";
import { expectEditorTotal, startEstimate } from "./steps/editor";
import { signEstimate } from "./steps/estimates";
import { addPayment, convertToInvoice, expectInvoiceBalance, recordDeposit } from "./steps/invoices";
import { addPreviewedLines, previewTemplate } from "./steps/library";
import { addRectangle } from "./steps/measure";
import { completeSetup } from "./steps/setup";
import { expect, test } from "./support/fixtures";

const BUSINESS = {
  name: "Hawkesbury Turf Co",
  trades: ["Lawn care"],
  currency: "AUD",
  taxName: "GST",
  taxRate: "10",
  isTaxOnFees: true,
  taxNumber: "51 824 753 556",
  depositPercent: "20",
  paymentInstructions: "BSB 062-000, account 1234 5678",
};
const TEMPLATE_PRICES = ["6", "85", "40", "9", "14.50", "7"];
const A4_WIDTH_PT = 595;
const US_WORDS = /\b(ft|feet|foot|yd|yards?|inch(es)?|lb|sod|labor|dump|check|license|fertilizer|itemized)\b/i;

test.use({ timezoneId: "Australia/Sydney" });

async function expectPdfText(app, expectedTexts) {
  const { text, widthPt } = await app.waitForPdf();
  for (const expectedText of expectedTexts) expect(text).toContain(expectedText);
  expect(text).not.toMatch(US_WORDS);
  expect(widthPt).toBe(A4_WIDTH_PT);
}

// Daylight saving starts in Sydney on 3 October 2027, within the estimate's validity.
test("a turf layer quotes in metres with GST on fees, and collects on a Tax Invoice", async ({ page, app }) => {
  await app.open({ scenario: "firstRun", date: "2027-10-01" });
  await completeSetup(page, BUSINESS);

  await test.step("a lawn is priced from an unpriced library", async () => {
    await startEstimate(page, { name: "Priya Nair", email: "priya@example.com" });
    await addRectangle(page, { length: 12.5, width: 8, name: "Back lawn" });
    await previewTemplate(page, /^New turf/);
    const priceFields = getField(page, /price/i);
    for (const [index, price] of TEMPLATE_PRICES.entries()) await priceFields.nth(index).fill(price);
    await addPreviewedLines(page);
    await openTab(page, "Extras");
    await clickButton(page, "Add tip fee");
    await fillFields(page, { Amount: "180" });
    await clickButton(page, "Save fee");
    await expectEditorTotal(page, "$4,010.05");
  });

  await test.step("the signed estimate is in Australian terms", async () => {
    await clickButton(page, "Present");
    await signEstimate(page);
    await clickButton(page, "Share");
    await expectPdfText(app, ["31 October 2027", "105 m²", "Tip fee $180.00", "GST 10% $364.55", "BSB 062-000"]);
  });

  await test.step("the invoice deducts the deposit and is paid", async () => {
    await recordDeposit(page);
    await app.resumeOn("2027-10-04");
    await convertToInvoice(page);
    await clickButton(page, "Email");
    await clickDialogButton(page, "Mark sent");
    await expectPdfText(app, ["Tax Invoice", "ABN 51 824 753 556", "Total (AUD) $4,010.05", "Balance due $3,208.04"]);
    expect((await app.waitForCall("mail.compose")).body).toContain("$3,208.04 is due on 18 October 2027");
    await addPayment(page);
    await expectInvoiceBalance(page, "$0.00", { status: "Paid" });
  });
});
