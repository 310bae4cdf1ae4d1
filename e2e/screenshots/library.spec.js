import { clickButton, clickDialogButton, fillFields, openTab, toggleCheckbox } from "../steps/controls";
import { startEstimate } from "../steps/editor";
import {
  addPreviewedLines,
  getLibraryRow,
  openLibrary,
  previewImport,
  previewTemplate,
  searchLibrary,
} from "../steps/library";
import { addRectangle } from "../steps/measure";
import { completeSetup } from "../steps/setup";
import { test } from "../support/fixtures";

const SUPPLIER_CSV = `Section,Name,Unit,Price,Cost
Bed Preparation,Hardwood mulch,cu yd,$51.00,$31.50
Bed Preparation,Compost,cu yd,$55.00,
Bed Preparation,Steel edging,ft,$4.25,
Bed Preparation,Playground chips,cu yd,$62.00,$40.00
Hardscape,Bluestone treads,each,call us,
Roofing,Ridge cap,each,$12.00,`;

test("priced library @tablet", async ({ page, app, captureScreen }) => {
  await app.open();
  await openLibrary(page);
  await captureScreen("library-list");
  await getLibraryRow(page, "Aluminum edging").click();
  await captureScreen("library-item-form");
  await clickButton(page, "Close");
  await previewImport(page, SUPPLIER_CSV);
  await captureScreen("library-import-changed");
  await openTab(page, "Skipped");
  await captureScreen("library-import-skipped");
  await clickButton(page, "Close");
  await previewImport(page, Buffer.from("name,price\nCésped,1", "latin1"));
  await captureScreen("library-import-refused");
  await clickButton(page, "Close");
  await searchLibrary(page, "gazebo");
  await captureScreen("library-no-matches");
  await clickButton(page, "Show all items");
  await clickButton(page, "Adjust all");
  await captureScreen("library-adjust");
  await clickButton(page, /^Raise \d+/);
  await captureScreen("library-undo");
});

test("unpriced library", async ({ page, app, captureScreen }) => {
  await app.open({ scenario: "firstRun" });
  await completeSetup(page);
  await openLibrary(page);
  await captureScreen("library-unpriced");
  await clickButton(page, "Adjust all");
  await captureScreen("library-adjust-empty");
  await clickButton(page, "Close");
  await clickButton(page, "Add a trade");
  await toggleCheckbox(page, "Hardscape");
  await captureScreen("library-add-trade");
  await clickButton(page, "Close");
  await clickButton(page, "Type prices");
  await fillFields(page, { "Price of Aluminum edging": "4.90", "Price of Black dyed mulch": "5.4.0" });
  await captureScreen("library-type-prices");
  await clickButton(page, "Close");

  await openTab(page, "Estimates");
  await startEstimate(page);
  await previewTemplate(page, "Mulch bed");
  await captureScreen("template-preview-unmeasured");
});

test("adding lines", async ({ page, app, captureScreen }) => {
  await app.open();
  await startEstimate(page);
  await addRectangle(page, { length: 20, width: 16, name: "Patio" });
  await addRectangle(page, { length: 20, width: 10, name: "Front bed" });
  await clickButton(page, "Use template");
  await captureScreen("template-picker");
  await clickButton(page, /Paver patio/);
  await captureScreen("template-preview-patio");
  await clickButton(page, "Back");
  await clickButton(page, /Mulch bed/);
  await captureScreen("template-preview");
  await addPreviewedLines(page);
  await clickButton(page, "Save as template");
  await captureScreen("template-save");
  await clickButton(page, "Close");
  await clickButton(page, "Add line");
  await toggleCheckbox(page, "Black dyed mulch");
  await toggleCheckbox(page, "Compost");
  await captureScreen("library-picker");
});

test("editing templates", async ({ page, app, captureScreen }) => {
  await app.open();
  await openLibrary(page);
  await clickButton(page, "Templates");
  await captureScreen("template-list");
  await clickButton(page, /Paver patio/);
  await captureScreen("template-editor");
  await clickButton(page, /Haul away/);
  await captureScreen("template-line-form");
  await clickButton(page, "Close");
  await clickButton(page, "Back");
  await clickButton(page, "New template");
  await fillFields(page, { "Template name": "Fire pit area" });
  await clickDialogButton(page, "Create");
  await captureScreen("template-editor-empty");
  await clickButton(page, "Add line");
  await captureScreen("template-item-picker");
});
