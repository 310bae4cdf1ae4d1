import {
  chooseRadio,
  clickButton,
  clickDialogButton,
  fillFields,
  getButton,
  getField,
  getRadioGroup,
  getRow,
  openTab,
  toggleSwitch,
} from "../steps/controls";
import { addCustomLine, openBreakdown, openCustomLineForm, startEstimate } from "../steps/editor";
import { openEstimate } from "../steps/estimates";
import { expect, test } from "../support/fixtures";

test("a priced estimate @tablet", async ({ page, app, captureScreen }) => {
  await app.open({ scenario: "sample" });
  await openEstimate(page, "Q-0042");
  await expect(getRow(page, "Hardwood mulch")).toBeVisible();
  await captureScreen("editor-lines");
  await getButton(page, "Save as template").scrollIntoViewIfNeeded();
  await captureScreen("editor-lines-end");
  await getRow(page, "Paver patio").first().click();
  await captureScreen("editor-option");
  await clickButton(page, "Back");
  await clickButton(page, "Move or change Spread mulch");
  await captureScreen("editor-line-menu");
  await clickDialogButton(page, /Delete/);
  await captureScreen("editor-line-deleted");
  await clickButton(page, "Undo");
  await getRow(page, "Hardwood mulch").click();
  await captureScreen("editor-line-form");
  await toggleSwitch(page, "Optional");
  await page.getByRole("switch", { name: /Tax exempt/ }).scrollIntoViewIfNeeded();
  await captureScreen("editor-line-form-optional");
  await clickButton(page, "Close");
  await clickDialogButton(page, "Discard");
  await openBreakdown(page);
  await captureScreen("editor-breakdown");
  await clickButton(page, "Close");

  await openTab(page, "Extras");
  await captureScreen("editor-extras");
  await chooseRadio(getRadioGroup(page, "Discount"), "Fixed");
  await captureScreen("editor-discount-question");
  await clickDialogButton(page, /Only with Paver patio/);
  await fillFields(page, { "Discount amount": "250" });
  await page.getByText("Not on fees or fuel").scrollIntoViewIfNeeded();
  await captureScreen("editor-discount");
  await clickButton(page, "Edit tax");
  await captureScreen("editor-taxes");
  await clickButton(page, "Close");
  await clickButton(page, "Add dump fee");
  await captureScreen("editor-fee-form");
  await clickButton(page, "Close");

  await openTab(page, "Details");
  await captureScreen("editor-details");
  await getField(page, "Variant name").scrollIntoViewIfNeeded();
  await captureScreen("editor-details-end");
  await clickButton(page, "More actions");
  await captureScreen("editor-menu");
});

test("a new estimate", async ({ page, app, captureScreen }) => {
  await app.open();
  await startEstimate(page, { name: "The Willowbrook Estates Homeowners Association" });
  await openTab(page, "Lines");
  await captureScreen("editor-lines-empty");
  await openCustomLineForm(page);
  await fillFields(page, { Price: "12..5" });
  await clickButton(page, "Save line");
  await captureScreen("editor-line-form-errors");
  await clickButton(page, "Close");
  await clickDialogButton(page, "Discard");
  await addCustomLine(page, {
    description: "Remove the old timber retaining wall behind the clubhouse",
    price: "1250000",
  });
  await addCustomLine(page, { description: "Cedar gate", isOptional: true });
  await captureScreen("editor-lines-unpriced");
  await openBreakdown(page);
  await captureScreen("editor-breakdown-no-costs");
});
