import { restoreAtFirstRun, saveBackup } from "./steps/backup";
import { createContract } from "./steps/contracts";
import {
  chooseRadio,
  clickButton,
  clickDialogButton,
  expectText,
  fillFields,
  getButton,
  getRadioGroup,
  getRow,
  openTab,
  toggleCheckbox,
} from "./steps/controls";
import { addCustomLine, expectBreakdownRow, expectEditorTotal, setEstimateTax, startEstimate } from "./steps/editor";
import { expectPresentTotal, openEstimate, signEstimate } from "./steps/estimates";
import { addPayment, convertToInvoice, expectInvoiceBalance, recordDeposit } from "./steps/invoices";
import { expectLibraryPrice, exportLibrary, openLibrary, raiseAllPrices, searchLibrary } from "./steps/library";
import { addRectangle, getOrderCard, openCalculator, saveArea } from "./steps/measure";
import { pickPhotos } from "./steps/media";
import { completeSetup } from "./steps/setup";
import { expect, test } from "./support/fixtures";

const FRONT_BED = { length: 20, width: 10, name: "Front bed" };

async function addMaterialsAndLabor(page) {
  await addCustomLine(page, { description: "Hardwood mulch", price: "1000", costClass: "Materials" });
  await addCustomLine(page, { description: "Spread mulch", price: "500", costClass: "Labor" });
}

test("1. Setup with two trades seeds library rows with no prices", async ({ page, app }) => {
  await app.open({ scenario: "firstRun" });
  await completeSetup(page, { trades: ["Beds and mulch", "Lawn care"] });
  await openLibrary(page);
  await expectLibraryPrice(page, "Compost", "No price yet");

  const rows = (await exportLibrary(page)).trim().split("\r\n").slice(1);
  expect(rows.filter((row) => !/,,(materials|labor)$/.test(row))).toEqual([]);
  await expectText(page, `${rows.length} items with no price`);
  await searchLibrary(page, "aeration");
  await expectLibraryPrice(page, "Core aeration", "No price yet");
});

test.describe("in a new estimate", () => {
  test.beforeEach(async ({ page, app }) => {
    await app.open();
    await startEstimate(page);
  });

  test("2. a 20 × 10 ft rectangle is 200 sq ft", async ({ page }) => {
    await addRectangle(page, FRONT_BED);
    await expect(getRow(page, "Front bed")).toContainText(/200\s*sq ft/);
  });

  test("3. mulch 3 in deep on 200 sq ft is 1.85 cu yd, rounded up to 2.00", async ({ page }) => {
    await addRectangle(page, FRONT_BED);
    await openCalculator(page);
    await chooseRadio(page, "Mulch");
    await fillFields(page, { Depth: "3" });
    await expect(getOrderCard(page)).toContainText("200 sq ft × 3 in ÷ 12 ÷ 27 = 1.85 cu yd");
    await expect(getOrderCard(page).getByText("2.00 cu yd", { exact: true })).toBeVisible();
  });

  test("4. with location denied, Walk shows a message and typed entry works", async ({ page, app }) => {
    await app.controls.setPermission("location", "denied");
    await clickButton(page, "Walk");
    await expectText(page, "Location is not allowed");
    await expect(getButton(page, "Open Settings")).toBeVisible();
    await clickButton(page, "Type it instead");
    await fillFields(page, { Length: "20", Width: "10", Name: "Typed bed" });
    await saveArea(page);
    await expect(getRow(page, "Typed bed")).toContainText(/200\s*sq ft/);
  });

  test("5. unticking an optional 5,000 patio takes 7,000 to 2,000", async ({ page }) => {
    await addCustomLine(page, { description: "Front beds", price: "2,000" });
    await addCustomLine(page, { description: "Patio", price: "5,000", section: "Hardscape", isOptional: true });
    await clickButton(page, "Present");
    await expectPresentTotal(page, "$7,000.00");
    await toggleCheckbox(page, "Patio");
    await expectPresentTotal(page, "$2,000.00");
  });

  test("6. 10% fuel on materials 1,000 and labor 500 is 150", async ({ page }) => {
    await addMaterialsAndLabor(page);
    await openTab(page, "Extras");
    await chooseRadio(getRadioGroup(page, "Fuel surcharge"), "Percent");
    await fillFields(page, { "Fuel surcharge percent": "10" });
    await expectEditorTotal(page, "$1,650.00");
    await expectBreakdownRow(page, "Fuel surcharge (10%)", "$150.00");
  });

  test("7. 8% tax on labor only is 40", async ({ page }) => {
    await addMaterialsAndLabor(page);
    await setEstimateTax(page, { ratePercent: "8", taxOn: "Labor" });
    await expectEditorTotal(page, "$1,540.00");
    await expectBreakdownRow(page, "Tax 8% on labor", "$40.00");
  });

  test("8. editing a signed estimate creates a variant with a new number and the same areas", async ({ page }) => {
    await addRectangle(page, FRONT_BED);
    await addCustomLine(page, { description: "Hardwood mulch", price: "100" });
    await clickButton(page, "Present");
    await signEstimate(page);
    await clickButton(page, "Edit");
    await expect(page.getByRole("dialog")).toContainText("Q-0001 is locked");
    await clickDialogButton(page, "Create variant");
    await expectText(page, /^Q-0002/);
    await openTab(page, "Measure");
    await expect(getRow(page, "Front bed")).toContainText(/200\s*sq ft/);
  });

  test("9. a 2,000 job with a 500 deposit owes 1,500, and is paid by 1,500", async ({ page }) => {
    await addCustomLine(page, { description: "Paver patio", price: "2000" });
    await clickButton(page, "Present");
    await signEstimate(page);
    await recordDeposit(page, "500");
    await convertToInvoice(page);
    await expectInvoiceBalance(page, "$1,500.00");
    await addPayment(page, "1500");
    await expectInvoiceBalance(page, "$0.00", { status: "Paid" });
  });
});

test("10. a monthly contract raises one invoice on the 1st, and reopening adds none", async ({ page, app }) => {
  await app.open({ date: "2027-05-12" });
  await createContract(page, { customerName: "Oakridge HOA", price: "300", billing: "Per month" });
  await app.controls.setDate("2027-06-01");

  for (let launchCount = 0; launchCount < 2; launchCount += 1) {
    await app.relaunch();
    await openTab(page, "Invoices");
    await expect(getButton(page, /Oakridge HOA/)).toHaveText([/\$300\.00.*May 2027/]);
  }
});

test("11. Undo after raising the library 10% restores every price", async ({ page, app }) => {
  await app.open();
  await openLibrary(page);
  const originalCsv = await exportLibrary(page);
  await raiseAllPrices(page, "10");
  await expectLibraryPrice(page, "Black dyed mulch", "$59.40 per cu yd");

  await clickButton(page, "Undo");
  await expectLibraryPrice(page, "Black dyed mulch", "$54.00 per cu yd");
  expect(await exportLibrary(page)).toBe(originalCsv);
});

test("12. offline, a PDF is shared, and a backup reproduces it on a clean install", async ({ page, app }) => {
  async function shareSignedPdf() {
    await openEstimate(page, "Q-0001");
    await clickButton(page, "Share");
    expect(await app.waitForSharedFile()).toMatchObject({ name: "Q-0001 Lakeside Dental.pdf" });
    return app.waitForPdf();
  }

  await app.goOffline();
  await app.open();
  await startEstimate(page);
  await addCustomLine(page, { description: "Hardwood mulch", price: "100" });
  await openTab(page, "Media");
  await pickPhotos(page, "Camera");
  await expect(getButton(page, /Site photo/)).toBeVisible();
  await clickButton(page, "Present");
  await signEstimate(page);
  await app.relaunch();
  const originalPdf = await shareSignedPdf();
  expect(originalPdf.text).toContain("Hardwood mulch");
  expect(originalPdf.html).toContain("data:image/jpeg");

  await app.relaunch();
  const backupBytes = await saveBackup(page);
  await app.reinstall();
  await restoreAtFirstRun(page, backupBytes);
  expect((await shareSignedPdf()).html).toBe(originalPdf.html);
});
