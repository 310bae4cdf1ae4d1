import { getField, presentEstimate, startEstimate } from "./steps/editor";
import { clickButton, clickDialogButton, expectPresentTotal, signEstimate } from "./steps/estimates";
import { checkMulchVolume } from "./steps/measure";
import { completeSetup } from "./steps/setup";
import { expect, test } from "./support/fixtures";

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
  await checkMulchVolume(page);
  await clickButton(page, "Add as line");

  // A new library has no prices, so Present first leads to the line.
  await presentEstimate(page);
  await clickDialogButton(page, "Add the price");
  await getField(page, "Price").fill("48");
  await clickButton(page, "Save line");

  await presentEstimate(page);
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
