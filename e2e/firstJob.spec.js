import {
  chooseMenuAction,
  clickButton,
  clickDialogButton,
  expectText,
  fillFields,
  getButton,
  getRow,
  openTab,
  toggleCheckbox,
  toggleSwitch,
} from "./steps/controls";
import { expectEditorTotal, startEstimate } from "./steps/editor";
import { expectPresentTotal, signEstimate } from "./steps/estimates";
import { addPayment, convertToInvoice, expectInvoiceBalance, recordDeposit } from "./steps/invoices";
import { addPreviewedLines, expectLibraryPrice, openLibrary, previewTemplate, searchLibrary } from "./steps/library";
import { addRectangle, saveArea } from "./steps/measure";
import { completeSetup } from "./steps/setup";
import { expect, test } from "./support/fixtures";

async function priceMulchBeds(page) {
  await addRectangle(page, { length: `24' 6"`, width: 4, name: "Front bed" });
  await addRectangle(page, { length: 17, width: 6, name: "Side bed" });
  await previewTemplate(page, "Mulch bed");
  await fillFields(page, { "Price of Hardwood mulch": "48", "Price of Spread mulch": "45" });
  await toggleCheckbox(page, "Steel edging");
  await toggleCheckbox(page, "Install edging");
  await addPreviewedLines(page);
}

async function addOptionalCompost(page) {
  await clickButton(page, "Add line");
  await toggleCheckbox(page, "Compost");
  await clickButton(page, "Set price of Compost");
  await fillFields(page, { "Price per cu yd": "60" });
  await clickDialogButton(page, "Save");
  await addPreviewedLines(page);
  await getRow(page, "Compost").click();
  await toggleSwitch(page, "Optional");
  await clickButton(page, "Save line");
}

async function offerDeeperCedarMulch(page) {
  await chooseMenuAction(page, "Create variant");
  await clickDialogButton(page, "Create");
  await expectText(page, /^Q-0002 · Better/);
  await getRow(page, "Hardwood mulch").click();
  await clickButton(page, /^Swap material/);
  await clickDialogButton(page, /^Cedar mulch/);
  await fillFields(page, { Price: "68" });
  await clickButton(page, /^Depth/);
  await fillFields(page, { Depth: "4" });
  await clickDialogButton(page, "Recalculate");
  await clickButton(page, "Save line");
}

async function widenSideBedAfterSigning(page) {
  await clickButton(page, "Edit");
  await clickDialogButton(page, "Create variant");
  await openTab(page, "Measure");
  await getRow(page, "Side bed").click();
  await fillFields(page, { Width: "8" });
  await saveArea(page);
}

test("a first job goes from an unpriced library through a variant and a revision to paid", async ({ page, app }) => {
  test.slow();
  await app.open({ scenario: "firstRun" });
  await completeSetup(page, { depositPercent: "20" });
  await startEstimate(page);
  await priceMulchBeds(page);
  await addOptionalCompost(page);
  await expectEditorTotal(page, "$246.00");
  await offerDeeperCedarMulch(page);
  await expectEditorTotal(page, "$342.50");

  await clickButton(page, "Present");
  await toggleCheckbox(page, "Compost");
  await expectPresentTotal(page, "$282.50");
  await expect(page.getByRole("radio", { name: "Good, $186.00" })).toBeVisible();
  await signEstimate(page);
  await recordDeposit(page);

  await widenSideBedAfterSigning(page);
  await clickButton(page, "Present");
  await expectText(page, "This replaces Q-0002, accepted at $282.50. It is $56.50 more.");
  await signEstimate(page);
  await convertToInvoice(page);
  await expectInvoiceBalance(page, "$282.50");
  await addPayment(page);
  await expectInvoiceBalance(page, "$0.00", { status: "Paid" });

  await app.relaunch();
  await openTab(page, "Accepted");
  await expect(getButton(page, /Q-0003.*\$339\.00, Paid$/)).toBeVisible();
  await openLibrary(page);
  await searchLibrary(page, "cedar");
  await expectLibraryPrice(page, "Cedar mulch", "$68.00 per cu yd");
});
