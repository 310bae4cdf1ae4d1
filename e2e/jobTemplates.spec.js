import { clickButton, clickDialogButton, expectText, fillFields, toggleCheckbox, toggleSwitch } from "./steps/controls";
import { startEstimate } from "./steps/editor";
import { expectPresentTotal, signEstimate } from "./steps/estimates";
import { addPreviewedLines, getLibraryRow, openLibrary, previewTemplate, searchLibrary } from "./steps/library";
import { addRectangle } from "./steps/measure";
import { completeSetup } from "./steps/setup";
import { expect, test } from "./support/fixtures";

async function startMeasuredJob(page) {
  await startEstimate(page);
  await addRectangle(page, { length: 20, width: 10 });
}

test("no cost or margin reaches Present or the PDF", async ({ page, app }) => {
  // The unit costs of the four lines, their total, and the words for them.
  const privateText = /\$(29\.00|24\.00|2\.60|1\.25|337\.00)|cost|margin/i;
  await app.open();
  await startMeasuredJob(page);
  await previewTemplate(page, "Mulch bed");
  await addPreviewedLines(page);
  await clickButton(page, "Present");
  await expectPresentTotal(page, "$591.00");
  expect(await page.locator("body").innerText()).not.toMatch(privateText);

  await signEstimate(page);
  await clickButton(page, "Share");
  const { text } = await app.waitForPdf();
  expect(text).toContain("$48.00");
  expect(text).not.toMatch(privateText);
});

test("a template asks for a missing price only once", async ({ page, app }) => {
  await app.open({ scenario: "firstRun" });
  await completeSetup(page);
  await startMeasuredJob(page);
  await previewTemplate(page, "Mulch bed");
  await fillFields(page, { "Price of Steel edging": "4.25" });
  await addPreviewedLines(page);
  await expectText(page, "60 ft × $4.25");

  await previewTemplate(page, "Gravel area");
  await expect(page.getByLabel("Price of Pea gravel")).toBeVisible();
  await expect(page.getByLabel("Price of Steel edging")).toBeHidden();
});

test("a template added as an option is unticked as one", async ({ page, app }) => {
  await app.open();
  await startMeasuredJob(page);
  await previewTemplate(page, "Mulch bed");
  await addPreviewedLines(page);
  await previewTemplate(page, "Paver patio");
  await toggleSwitch(page, "Offer as an option");
  await addPreviewedLines(page);
  await clickButton(page, "Present");
  await toggleCheckbox(page, "Paver patio");
  await expectPresentTotal(page, "$591.00");
});

test("a template made by the owner prices a job", async ({ page, app }) => {
  await app.open();
  await openLibrary(page);
  await clickButton(page, "Templates");
  await clickButton(page, "New template");
  await fillFields(page, { "Template name": "Rock bed" });
  await clickDialogButton(page, "Create");
  await clickButton(page, "Add line");
  await searchLibrary(page, "river");
  await getLibraryRow(page, "River rock").click();
  await fillFields(page, { Depth: "2" });
  await clickButton(page, "Save line");
  await expectText(page, "Area × depth · Depth 2 in");

  await app.relaunch();
  await startMeasuredJob(page);
  await previewTemplate(page, "Rock bed");
  await expectText(page, "1.25 cu yd × $135.00");
});

test("lines saved from an estimate keep their swapped material and depth", async ({ page, app }) => {
  await app.open();
  await startMeasuredJob(page);
  await previewTemplate(page, "Mulch bed");
  await clickButton(page, "Swap Hardwood mulch");
  await clickDialogButton(page, /^Cedar mulch/);
  await fillFields(page, { "Depth, Cedar mulch": "2" });
  await addPreviewedLines(page);
  await clickButton(page, "Save as template");
  await fillFields(page, { "Template name": "Cedar top-up" });
  await clickButton(page, "Save template");

  await previewTemplate(page, "Cedar top-up");
  await expect(page.getByRole("checkbox", { name: /Cedar mulch 1.25 cu yd × \$66.00/ })).toBeVisible();
});
