import { clickButton, clickDialogButton, fillFields, getField } from "./steps/controls";
import { startEstimate } from "./steps/editor";
import { expectPresentTotal, signEstimate } from "./steps/estimates";
import { addPreviewedLines, previewTemplate } from "./steps/library";
import { addRectangle, openCalculator } from "./steps/measure";
import { completeSetup } from "./steps/setup";
import { expect, test } from "./support/fixtures";

const MAX_TAP_COUNT = 12;

/** Counts every press on the page outside the signature pad. */
async function startCountingTaps(page) {
  let tapCount = 0;
  await page.exposeFunction("recordTap", () => (tapCount += 1));
  await page.evaluate(() => {
    const recordPress = ({ target }) => target.closest("[aria-label='Signature pad']") || globalThis.recordTap();
    globalThis.addEventListener("pointerdown", recordPress, { capture: true });
  });
  return () => tapCount;
}

/** Types without touching the field, so the field must already have the focus. */
async function typeInFocusedField(page, name, text) {
  await expect(getField(page, name)).toBeFocused();
  await page.keyboard.type(text);
}

test("from first run, a measured mulch job is priced, signed and shared as a PDF", async ({ page, app }) => {
  await app.open({ scenario: "firstRun", date: "2027-05-21" });
  await completeSetup(page, {
    taxRate: "8",
    taxOn: "Materials",
    depositPercent: "30",
    licenseNumber: "LC-204817",
    insurer: "Harbor Mutual",
    policyNumber: "GL-7731",
  });

  await startEstimate(page, { name: "Lakeside Dental", siteAddress: "8 Shoreline Drive" });
  await addRectangle(page, { length: 20, width: 10 });
  await openCalculator(page);
  await fillFields(page, { Depth: "3" });
  await clickButton(page, "Add as line");

  // A new library has no prices, so Present first leads to the line.
  await clickButton(page, "Present");
  await clickDialogButton(page, "Add the price");
  await fillFields(page, { Price: "48" });
  await clickButton(page, "Save line");

  await clickButton(page, "Present");
  await expectPresentTotal(page, "$103.68");
  await signEstimate(page);
  await clickButton(page, "Share");

  expect((await app.waitForSharedFile()).name).toBe("Q-0001 Lakeside Dental.pdf");
  const [firstPage] = (await app.waitForPdf()).pages;
  const businessTexts = ["Evergreen Yard Co.", "LC-204817", "Harbor Mutual", "GL-7731"];
  const jobTexts = ["Q-0001", "Lakeside Dental", "8 Shoreline Drive", "$96.00", "$7.68", "$103.68", "$31.10"];
  for (const text of [...businessTexts, ...jobTexts]) expect(firstPage).toContain(text);
  expect(firstPage).toMatch(/Accepted by.*Lakeside Dental/);
});

test("a measured mulch-and-edging job for a new customer is signed in at most 12 taps", async ({ page, app }) => {
  await app.open();
  const getTapCount = await startCountingTaps(page);

  await clickButton(page, "New estimate");
  await typeInFocusedField(page, "Customer name", "Dana Whitfield");
  await clickButton(page, "Save customer");
  await clickButton(page, "Shape");
  await typeInFocusedField(page, "Length", "20\n");
  await typeInFocusedField(page, "Width", "10");
  await clickButton(page, "Save area");
  await previewTemplate(page, "Mulch bed");
  await addPreviewedLines(page);
  await clickButton(page, "Present");
  await expectPresentTotal(page, "$591.00");
  await signEstimate(page);

  test.info().annotations.push({ type: "taps", description: String(getTapCount()) });
  expect(getTapCount()).toBeGreaterThan(0);
  expect(getTapCount()).toBeLessThanOrEqual(MAX_TAP_COUNT);
});
