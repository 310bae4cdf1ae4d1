import {
  chooseRadio,
  clickButton,
  clickDialogButton,
  dragOnPad,
  expectText,
  getButton,
  getRow,
  openTab,
  toggleCheckbox,
} from "./steps/controls";
import { startEstimate } from "./steps/editor";
import { addSketchLabel, drawBed, getSketchPad, pickPhotos } from "./steps/media";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ page, app }) => {
  await app.open();
  await startEstimate(page);
  await openTab(page, "Media");
});

test("a site photo keeps its caption", async ({ page }) => {
  await pickPhotos(page, "Camera");
  await clickButton(page, "Site photo 1");
  await page.getByLabel("Caption", { exact: true }).fill("Front bed");
  await clickButton(page, "Done");

  await expect(getButton(page, "Site photo 1, Front bed")).toBeVisible();
});

test("a file that is not a picture is reported, and can be skipped", async ({ page, app }) => {
  await app.controls.queuePickedImages([Buffer.from("not a picture")]);
  await clickButton(page, "Gallery");
  await expect(page.getByRole("alert")).toContainText("That picture could not be read");

  await clickButton(page, "Skip");

  await expect(page.getByRole("alert")).toBeHidden();
});

test("a saved sketch can be edited later", async ({ page }) => {
  const pad = getSketchPad(page);
  await clickButton(page, "Sketch");
  await drawBed(page);
  await addSketchLabel(page, "Roses <3");
  await clickButton(page, "Save sketch");

  await clickButton(page, "Sketch 1");
  await chooseRadio(page, "Erase");
  await dragOnPad(pad, [[0.4, 0.35]]);
  await expect(pad).not.toContainText("Roses");
  await clickButton(page, "Undo");

  await expect(pad).toContainText("Roses <3");
});

test("closing a sketch with unsaved strokes asks first", async ({ page }) => {
  await clickButton(page, "Sketch");
  await drawBed(page);

  await clickButton(page, "Close");
  await clickDialogButton(page, "Keep editing");

  await expect(getButton(page, "Save sketch")).toBeEnabled();
});

test("past work added once can be picked for the next estimate", async ({ page, app }) => {
  await clickButton(page, "Pick past work");
  await pickPhotos(page, "Add photos", ["patio", "walkway"]);
  await expectText(page, "2 picked for this estimate");
  await app.relaunch();
  await startEstimate(page, { name: "Birch Lane" });
  await openTab(page, "Media");

  await clickButton(page, "Pick past work");
  await toggleCheckbox(page, "Past work photo 2");
  await clickButton(page, "Done");

  await expect(getRow(page, "Past work photo")).toHaveCount(1);
});
