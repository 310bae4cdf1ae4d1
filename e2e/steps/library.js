import { expect, getApp } from "../support/fixtures";
import { clickButton, clickDialogButton, expectText, fillFields, getButton, openTab } from "./controls";

export function getLibraryRow(page, title) {
  return getButton(page, new RegExp(`^${title}, (\\$|No price)`));
}

export async function openLibrary(page) {
  await openTab(page, "Library");
  await expect(getButton(page, "Adjust all")).toBeVisible();
}

export function searchLibrary(page, text) {
  return page.getByLabel("Search library").filter({ visible: true }).fill(text);
}

export function expectLibraryPrice(page, title, priceText) {
  return expect(getLibraryRow(page, title)).toHaveAccessibleName(`${title}, ${priceText}`);
}

/** From the Library tab and back to it. */
export async function raiseAllPrices(page, percent) {
  await clickButton(page, "Adjust all");
  await fillFields(page, { Percentage: percent });
  await clickButton(page, /^Raise \d+ prices?$/);
  await expectText(page, `Prices raised ${percent}%`);
}

/** From the Library tab; returns the text of the shared file. */
export async function exportLibrary(page) {
  await clickButton(page, "Import or export CSV");
  await clickDialogButton(page, /^Export CSV/);
  return (await getApp(page).waitForSharedFile()).bytes.toString();
}

/** From the Library tab to the import preview. `content` is text or a Buffer. */
export async function previewImport(page, content) {
  await getApp(page).controls.queuePickedDocument({ name: "Supplier prices.csv", bytes: Buffer.from(content) });
  await clickButton(page, "Import or export CSV");
  await clickDialogButton(page, /^Import CSV/);
}

/** From the editor to the preview of a template. */
export async function previewTemplate(page, name) {
  await clickButton(page, "Use template");
  await clickButton(page, name);
  await expect(page.getByRole("switch", { name: /Offer as an option/ })).toBeAttached();
}

/** From a template's preview or the library picker to the editor's Lines tab. */
export async function addPreviewedLines(page) {
  await clickButton(page, /^Add \d+ lines?$/);
  await expect(getButton(page, "Save as template")).toBeAttached();
}
