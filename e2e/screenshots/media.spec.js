import { chooseRadio, clickButton, clickDialogButton, dragOnPad, getButton, openTab } from "../steps/controls";
import { startEstimate } from "../steps/editor";
import { openEstimate } from "../steps/estimates";
import { addSketchLabel, drawBed, getSketchPad, pickPhotos } from "../steps/media";
import { expect, test } from "../support/fixtures";

test("media of the sample job @tablet", async ({ page, app, captureScreen }) => {
  await app.open({ scenario: "sample" });
  await openEstimate(page, "Q-0042");
  await openTab(page, "Media");
  await captureScreen("media-tab");
  await clickButton(page, /^Site photo 1/);
  await captureScreen("media-photo");
  await clickButton(page, "Delete photo");
  await captureScreen("media-photo-delete");
  await clickDialogButton(page, "Cancel");
  await clickButton(page, "Done");
  await clickButton(page, "Sketch 1");
  await captureScreen("media-sketch-edit");
  await clickButton(page, "Close");
  await clickButton(page, "Pick past work");
  await captureScreen("media-past-work");
});

test("empty, denied and failed media", async ({ page, app, captureScreen }) => {
  await app.open({ controls: [["setPermission", "camera", "denied"]] });
  await startEstimate(page);
  await openTab(page, "Media");
  await captureScreen("media-tab-empty");
  await clickButton(page, "Camera");
  await captureScreen("media-camera-denied");
  await app.controls.failNext("files.move");
  await pickPhotos(page, "Gallery", ["bareBed", "wornLawn"]);
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen("media-save-failed");
  await clickButton(page, "Skip");
  await clickButton(page, "Pick past work");
  await captureScreen("media-past-work-empty");
  await clickButton(page, "Done");

  await clickButton(page, "Sketch");
  await captureScreen("media-sketch-empty");
  await drawBed(page);
  await chooseRadio(page, "Green");
  await drawBed(page, [0.6, 0.75]);
  await addSketchLabel(page, "New lawn", [0.6, 0.75]);
  await chooseRadio(page, "Line");
  await chooseRadio(page, "Blue");
  await dragOnPad(getSketchPad(page), [
    [0.08, 0.9],
    [0.2, 0.6],
    [0.7, 0.55],
    [0.9, 0.1],
  ]);
  await captureScreen("media-sketch");
  await clickButton(page, "Save sketch");
  await getButton(page, "Sketch 1").scrollIntoViewIfNeeded();
  await captureScreen("media-sketch-saved");
});
