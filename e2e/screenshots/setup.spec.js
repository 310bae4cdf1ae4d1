import { createPngBytes } from "../../dev/fakes/createPngBytes";
import { clickButton, fillFields, getButton, toggleCheckbox } from "../steps/controls";
import { expect, test } from "../support/fixtures";

test("first run @tablet", async ({ page, app, captureScreen }) => {
  await app.open({ scenario: "firstRun" });
  await expect(page.getByRole("heading", { name: "Spadework" })).toBeVisible();
  await captureScreen("setup-welcome");

  await clickButton(page, "Get started");
  await clickButton(page, "Continue");
  await captureScreen("setup-business-error");

  await fillFields(page, { "Business name": "Evergreen Yard Co.", Phone: "(608) 555-0142" });
  await app.controls.queuePickedImages([createPngBytes({ width: 120, height: 120 })]);
  await clickButton(page, /^Add your logo/);
  await expect(getButton(page, "Remove logo")).toBeVisible();
  await captureScreen("setup-business");

  await clickButton(page, "Continue");
  await toggleCheckbox(page, "Beds and mulch");
  await toggleCheckbox(page, "Planting");
  await captureScreen("setup-trades");

  await clickButton(page, "Continue");
  await fillFields(page, { "Tax name": "Sales tax", "Tax rate": "5.5" });
  await captureScreen("setup-tax");

  await clickButton(page, "Continue");
  await captureScreen("setup-credentials");

  await clickButton(page, "Continue");
  await captureScreen("setup-terms");
});

test("database failure", async ({ page, app, captureScreen }) => {
  await app.open({ controls: [["failNext", "database.open"]] });
  await expect(getButton(page, "Try again")).toBeVisible();
  await captureScreen("launch-database-failure");
});
