import { createPngBytes } from "../../dev/fakes/createPngBytes";
import { fillFields } from "../steps/controls";
import { expect, test } from "../support/fixtures";

test("first run @tablet", async ({ page, app, captureScreen }) => {
  const pressButton = (name) => page.getByRole("button", { name }).click();
  await app.open({ scenario: "firstRun" });
  await expect(page.getByRole("heading", { name: "Spadework" })).toBeVisible();
  await captureScreen("setup-welcome");

  await pressButton("Get started");
  await pressButton("Continue");
  await captureScreen("setup-business-error");

  await fillFields(page, { "Business name": "Evergreen Yard Co.", Phone: "(608) 555-0142" });
  await app.controls.queuePickedImages([createPngBytes({ width: 120, height: 120 })]);
  await pressButton("Add your logo");
  await expect(page.getByRole("button", { name: "Remove logo" })).toBeVisible();
  await captureScreen("setup-business");

  await pressButton("Continue");
  await page.getByRole("checkbox", { name: "Beds and mulch" }).click();
  await page.getByRole("checkbox", { name: "Planting" }).click();
  await captureScreen("setup-trades");

  await pressButton("Continue");
  await fillFields(page, { "Tax name": "Sales tax", "Tax rate": "5.5" });
  await captureScreen("setup-tax");

  await pressButton("Continue");
  await captureScreen("setup-credentials");

  await pressButton("Continue");
  await captureScreen("setup-terms");
});

test("database failure", async ({ page, app, captureScreen }) => {
  await app.open({ controls: [["failNext", "database.open"]] });
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureScreen("launch-database-failure");
});
