import { clickButton, fillFields, openMoreEntry, openTab } from "../steps/controls";
import { openSettingsPage } from "../steps/settings";
import { test } from "../support/fixtures";

const PAGE_TITLES = {
  business: "Business details",
  credentials: "License and insurance",
  region: "Units and currency",
  taxes: "Taxes",
  terms: "Estimate terms",
  invoices: "Invoices and paper",
  waste: "Waste",
  materials: "Material sizes",
};

test("help", async ({ page, app, captureScreen }) => {
  await app.open();
  await openMoreEntry(page, "Help");
  await clickButton(page, "Walk the edge");
  await captureScreen("help");
});

test("more and settings", async ({ page, app, captureScreen }) => {
  await app.open({ scenario: "sample" });
  await openTab(page, "More");
  await captureScreen("more");

  await openMoreEntry(page, "Settings");
  await captureScreen("settings");

  for (const [name, title] of Object.entries(PAGE_TITLES)) {
    await openSettingsPage(page, title);
    await captureScreen(`settings-${name}`);
    await clickButton(page, "Back");
  }

  await openSettingsPage(page, "Numbering");
  await fillFields(page, { "Next quote number": "3" });
  await clickButton(page, "Save");
  await captureScreen("settings-numbering-error");

  await clickButton(page, "Back");
  await captureScreen("settings-discard-dialog");
});
