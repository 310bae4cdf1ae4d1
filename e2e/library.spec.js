import { clickButton, expectText, fillFields, openTab, toggleCheckbox } from "./steps/controls";
import { startEstimate } from "./steps/editor";
import {
  addPreviewedLines,
  expectLibraryPrice,
  getLibraryRow,
  openLibrary,
  previewImport,
  raiseAllPrices,
  searchLibrary,
} from "./steps/library";
import { completeSetup } from "./steps/setup";
import { expect, test } from "./support/fixtures";

test("prices are typed down the unpriced list with the Next key", async ({ page, app }) => {
  await app.open({ scenario: "firstRun" });
  await completeSetup(page);
  await openLibrary(page);
  await clickButton(page, "Type prices");
  await expect(page.getByLabel("Price of Aluminum edging")).toBeFocused();
  await page.keyboard.type("4,90\n54\n");
  await clickButton(page, "Close");

  await expectLibraryPrice(page, "Aluminum edging", "$4.90 per ft");
  await expectLibraryPrice(page, "Black dyed mulch", "$54.00 per cu yd");
});

test("an adjustment can be undone after a restart", async ({ page, app }) => {
  await app.open();
  await openLibrary(page);
  await raiseAllPrices(page, "10");
  await app.relaunch();
  await openLibrary(page);
  await clickButton(page, "Undo");
  await expectLibraryPrice(page, "Black dyed mulch", "$54.00 per cu yd");
});

test("a deleted item returns with Undo", async ({ page, app }) => {
  await app.open();
  await openLibrary(page);
  await getLibraryRow(page, "Black dyed mulch").click();
  await clickButton(page, "Delete item");
  await expectText(page, "Item deleted");
  await expect(getLibraryRow(page, "Black dyed mulch")).toBeHidden();
  await clickButton(page, "Undo");
  await expectLibraryPrice(page, "Black dyed mulch", "$54.00 per cu yd");
});

test("an import applies the previewed changes and skips the bad row", async ({ page, app }) => {
  await app.open();
  await openLibrary(page);
  await previewImport(page, "Name;Price\r\nBlack dyed mulch;57,50\r\nCompost;call us\r\n");
  await expectText(page, "Price: $54.00 → $57.50");
  await clickButton(page, "Import 1 item");

  await expectLibraryPrice(page, "Black dyed mulch", "$57.50 per cu yd");
  await expectLibraryPrice(page, "Compost", "$52.00 per cu yd");
});

test("several items are added to an estimate at once, with their quantities", async ({ page, app }) => {
  await app.open();
  await startEstimate(page);
  await openTab(page, "Lines");
  await clickButton(page, "Add line");
  await toggleCheckbox(page, "Black dyed mulch");
  await clickButton(page, "More Black dyed mulch");
  await searchLibrary(page, "steel");
  await toggleCheckbox(page, "Steel edging");
  await clickButton(page, /^Quantity of Steel edging/);
  await fillFields(page, { Quantity: "92" });
  await clickButton(page, "Set quantity");
  await expectText(page, "$499.00");
  await addPreviewedLines(page);

  await expectText(page, "2 cu yd × $54.00");
  await expectText(page, "92 ft × $4.25");
});
