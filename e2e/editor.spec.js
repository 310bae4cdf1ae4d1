import {
  chooseRadio,
  clickButton,
  clickDialogButton,
  expectText,
  fillFields,
  getButton,
  getField,
  getRadioGroup,
  getRow,
  openTab,
  toggleSwitch,
} from "./steps/controls";
import {
  addCustomLine,
  expectBreakdownRow,
  expectEditorTotal,
  openCustomLineForm,
  setEstimateTax,
  startEstimate,
} from "./steps/editor";
import { openEstimate } from "./steps/estimates";
import { searchLibrary } from "./steps/library";
import { expect, test } from "./support/fixtures";

const LONG_PRESS_MS = 600;

const getHandle = (page, title) => getButton(page, `Move or change ${title}`);

/** The hold is timed in the page, so it ends after the app's own long-press timers however slow the machine is. */
async function startLongPress(page, target) {
  await target.hover();
  await page.mouse.down();
  await page.evaluate((durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)), LONG_PRESS_MS);
}

async function chooseLineAction(page, title, actionName) {
  await getHandle(page, title).click();
  await getRow(page.getByRole("dialog"), actionName).click();
}

function expectLineOrder(page, titles) {
  const listLabels = () =>
    getRow(page, "Move or change").evaluateAll((handles) => handles.map((handle) => handle.ariaLabel));
  return expect.poll(listLabels).toEqual(titles.map((title) => `Move or change ${title}`));
}

async function reopenEstimate(page, app) {
  await app.relaunch();
  await openEstimate(page, "Lakeside Dental");
}

test.beforeEach(async ({ page, app }) => {
  await app.open();
  await startEstimate(page);
  await addCustomLine(page, { description: "Mulch", price: "100", cost: "60" });
});

test("a dragged line keeps its new position after a restart", async ({ page, app }) => {
  await addCustomLine(page, { description: "Edging", price: "50" });
  const targetBox = await getHandle(page, "Edging").boundingBox();
  await startLongPress(page, getHandle(page, "Mulch"));
  await page.mouse.move(targetBox.x + targetBox.width / 2, targetBox.y + targetBox.height, { steps: 12 });
  await page.mouse.up();
  await expectLineOrder(page, ["Edging", "Mulch"]);
  await reopenEstimate(page, app);
  await expectLineOrder(page, ["Edging", "Mulch"]);
});

test("a line moves without dragging", async ({ page }) => {
  await addCustomLine(page, { description: "Edging", price: "50" });
  await chooseLineAction(page, "Edging", "Move up");
  await expectLineOrder(page, ["Edging", "Mulch"]);
});

test("Undo brings back a deleted line", async ({ page }) => {
  await chooseLineAction(page, "Mulch", "Delete");
  await expectEditorTotal(page, "$0.00");
  await clickButton(page, "Undo");
  await expectEditorTotal(page, "$100.00");
});

test("an unclear price gets a message and stays as typed", async ({ page }) => {
  await getRow(page, "Mulch").click();
  await fillFields(page, { Price: "12..5" });
  await clickButton(page, "Save line");
  await expectText(page, "Enter dollars and cents, like 1,250.50");
  await expect(getField(page, "Price")).toHaveValue("12..5");
});

test("the notice of an unpriced line leads to its price", async ({ page }) => {
  await addCustomLine(page, { description: "Edging" });
  await clickButton(page, "Set price");
  await expect(getField(page, "Description")).toHaveValue("Edging");
  await expect(getField(page, "Price")).toBeFocused();
});

test("a custom line saved to the library can be picked again", async ({ page }) => {
  await openCustomLineForm(page);
  await fillFields(page, { Description: "Cedar gate" });
  await toggleSwitch(page, "Save to library");
  await clickButton(page, "Save line");
  await clickButton(page, "Add line");
  await searchLibrary(page, "Cedar gate");
  await expect(page.getByRole("checkbox", { name: /Cedar gate/ })).toBeVisible();
});

test("an exempt line is not taxed", async ({ page }) => {
  await setEstimateTax(page, { ratePercent: "10", taxOn: "Both" });
  await expectEditorTotal(page, "$110.00");
  await openTab(page, "Lines");
  await getRow(page, "Mulch").click();
  await toggleSwitch(page, "Tax exempt");
  await clickButton(page, "Save line");
  await expectEditorTotal(page, "$100.00");
});

test("a fee and a fixed discount drop out with their option", async ({ page }) => {
  await addCustomLine(page, { description: "Patio", price: "5000", isOptional: true });
  await openTab(page, "Extras");
  await clickButton(page, "Add dump fee");
  await fillFields(page, { Amount: "75" });
  await toggleSwitch(page, "Optional");
  await chooseRadio(getRadioGroup(page, "Part of"), "Patio");
  await clickButton(page, "Save fee");
  await chooseRadio(getRadioGroup(page, "Discount"), "Fixed");
  await clickDialogButton(page, /Only with Patio/);
  await fillFields(page, { "Discount amount": "200" });
  await expectEditorTotal(page, "$4,975.00");
  await openTab(page, "Lines");
  await chooseLineAction(page, "Patio", "Untick option");
  await expectEditorTotal(page, "$100.00");
});

test("the breakdown shows the margin", async ({ page }) => {
  await expectBreakdownRow(page, "Margin", "40%");
});

test("an edited scope is replaced only after asking", async ({ page }) => {
  await openTab(page, "Details");
  await fillFields(page, { "Scope of work": "My own words" });
  await clickButton(page, "Rewrite scope from lines");
  await expect(page.getByRole("dialog")).toContainText("Replace your wording?");
  await clickDialogButton(page, "Replace");
  await expect(getField(page, "Scope of work")).toHaveValue("We will spread the mulch.");
});

test("details survive a restart without being saved by hand", async ({ page, app }) => {
  await openTab(page, "Details");
  await getField(page, "Job title").pressSequentially("Front beds");
  await expectText(page, /^Q-\d+ · Front beds$/);
  await reopenEstimate(page, app);
  await openTab(page, "Details");
  await expect(getField(page, "Job title")).toHaveValue("Front beds");
});

test("a failed save keeps the form and its text", async ({ page, app }) => {
  await getRow(page, "Mulch").click();
  await fillFields(page, { Price: "120" });
  await app.controls.setWritesFailing(true);
  await clickButton(page, "Save line");
  await clickDialogButton(page, "OK");
  await app.controls.setWritesFailing(false);
  await clickButton(page, "Save line");
  await expectEditorTotal(page, "$120.00");
});
