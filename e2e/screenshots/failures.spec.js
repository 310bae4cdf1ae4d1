import { clickButton, expectText, fillFields, openMoreEntry, openTab } from "../steps/controls";
import { saveNewCustomer } from "../steps/customers";
import { startEstimate } from "../steps/editor";
import { expect, test } from "../support/fixtures";

test("a slow and a failed query", async ({ page, app, captureScreen }) => {
  await app.open();
  await openTab(page, "More");
  await expectText(page, "Not backed up yet");
  await app.controls.pauseNext("database.getAllAsync");
  await openMoreEntry(page, "Job templates");
  await expect(page.getByLabel("Loading")).toBeVisible();
  await captureScreen("state-loading");
  await app.controls.failNext("database.getAllAsync", { isPersistent: true });
  await app.controls.resume();
  await expectText(page, "This didn’t load");
  await captureScreen("state-load-failed");
});

test("a failed save", async ({ page, app, captureScreen }) => {
  await app.open();
  await startEstimate(page);
  await clickButton(page, "Shape");
  await fillFields(page, { Length: "20", Width: "10" });
  await app.controls.setWritesFailing(true);
  await clickButton(page, "Save area");
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen("state-save-failed");
});

test("a walk that is waiting for permission, and then cannot start GPS", async ({ page, app, captureScreen }) => {
  await app.open();
  await startEstimate(page);
  await app.controls.pauseNext("location.requestPermission");
  await clickButton(page, "Walk");
  await expectText(page, "Asking for your location");
  await captureScreen("walk-asking-permission");
  await app.controls.failNext("location.watchFixes");
  await app.controls.resume();
  await expectText(page, "GPS did not start");
  await captureScreen("walk-gps-failed");
});

test.describe("with a render error", () => {
  test.use({ expectedError: "injected render failure" });

  test("a screen that throws while rendering", async ({ page, app, captureScreen }) => {
    await app.open();
    await page.evaluate(() => {
      globalThis.testLaunch.device.views.Pager = () => {
        throw new Error("injected render failure");
      };
    });
    await clickButton(page, "New estimate");
    await saveNewCustomer(page);
    await expectText(page, "Something went wrong");
    await captureScreen("launch-error-boundary");
  });
});
