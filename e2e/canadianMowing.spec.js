import { createContract } from "./steps/contracts";
import { clickButton, clickDialogButton, expectText, toggleCheckbox } from "./steps/controls";
import { addPayment, expectInvoiceBalance, openInvoice } from "./steps/invoices";
import { completeSetup } from "./steps/setup";
import { expect, test } from "./support/fixtures";

const TAX_NUMBERS = "GST 123456789 RT0001, QST 1234567890 TQ0001";
const BUSINESS = {
  name: "Pelouses Gagné",
  trades: ["Lawn care"],
  currency: "CAD",
  taxName: "GST",
  taxRate: "5",
  secondTax: { name: "QST", rate: "9,975" },
  taxNumber: TAX_NUMBERS,
};

test.use({ timezoneId: "America/Toronto" });

async function chooseDayAction(page, dateText, action) {
  await clickButton(page, `All visits on ${dateText}`);
  await clickDialogButton(page, action);
}

test("a mowing business with two taxes bills a month, sends it and exports it", async ({ page, app }) => {
  await app.open({ scenario: "firstRun", date: "2027-05-24" });
  await completeSetup(page, BUSINESS);
  await createContract(page, { customerName: "Hélène Côté", email: "helene@example.com", price: "47,50" });
  await clickButton(page, "Back");
  await createContract(page, { customerName: "Condos du Parc", billing: "Per month", price: "1 250,00 $" });
  await clickButton(page, "Back");

  await test.step("a rained-out day moves to the next", async () => {
    await chooseDayAction(page, "Mon, May 24", /^Move all/);
    await clickButton(page, "Save visits");
    await app.resumeOn("2027-05-25");
    await chooseDayAction(page, "Tue, May 25", /^Tick all/);
    await expectText(page, "2 visits done");
    await app.resumeOn("2027-05-31");
    await toggleCheckbox(page, "Hélène Côté, Mon, May 31");
    await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(1);
  });

  await test.step("the month's invoices are sent in turn", async () => {
    await app.resumeOn("2027-06-01");
    await clickButton(page, "Send invoices");
    await clickButton(page, "Share INV-0002");
    await clickDialogButton(page, "Mark sent");
    expect((await app.waitForSharedFile()).name).toBe("INV-0002 Condos du Parc.pdf");
    expect((await app.waitForPdf()).text).toContain("Total (CAD) $1,437.19");
    await clickButton(page, "Email INV-0001");
    await clickDialogButton(page, "Mark sent");
    const { text } = await app.waitForPdf();
    const taxTexts = [TAX_NUMBERS, "GST 5% $4.75", "QST 9.975% $9.48", "Total (CAD) $109.23"];
    for (const expectedText of ["Mowing (May 25, May 31) 2 $47.50", ...taxTexts]) expect(text).toContain(expectedText);
    await clickButton(page, "Done");
  });

  await test.step("a payment reaches the bookkeeper's export", async () => {
    await openInvoice(page, "Condos");
    await addPayment(page, "1 000,50");
    await expectInvoiceBalance(page, "$436.69");
    await clickButton(page, "Back");
    await clickButton(page, "Export for bookkeeper");
    await clickButton(page, "Export invoices");
    const csv = (await app.waitForSharedFile()).bytes.toString();
    expect(csv).toContain("Before tax,Tax: GST,Tax: QST,Total,Received,Balance");
    expect(csv).toContain("CAD,1250.00,62.50,124.69,1437.19,1000.50,436.69");
  });
});
