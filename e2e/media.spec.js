import { openEditorTab, startEstimate } from "./steps/editor";
import { clickButton, clickDialogButton } from "./steps/estimates";
import { chooseOption } from "./steps/measure";
import { addSketchLabel, drawBed, drawOnSketch, pickPhotos } from "./steps/media";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ page, app }) => {
  await app.open();
  await startEstimate(page);
  await openEditorTab(page, "Media");
});

test("a site photo keeps its caption", async ({ page }) => {
  await pickPhotos(page, "Camera");
  await clickButton(page, "Site photo 1");
  await page.getByLabel("Caption", { exact: true }).fill("Front bed");
  await clickButton(page, "Done");

  await expect(page.getByRole("button", { name: "Site photo 1, Front bed" })).toBeVisible();
});

test("a file that is not a picture is reported, and can be skipped", async ({ page, app }) => {
  await app.controls.queuePickedImages([Buffer.from("not a picture")]);
  await clickButton(page, "Gallery");
  await expect(page.getByRole("alert")).toContainText("That picture could not be read");

  await clickButton(page, "Skip");

  await expect(page.getByRole("alert")).toBeHidden();
});

test("a saved sketch can be edited later", async ({ page }) => {
  const pad = page.getByRole("img", { name: "Sketch pad" });
  await clickButton(page, "Sketch");
  await drawBed(page);
  await addSketchLabel(page, "Roses <3");
  await clickButton(page, "Save sketch");

  await clickButton(page, "Sketch 1");
  await chooseOption(page, "Erase");
  await drawOnSketch(page, [[0.4, 0.35]]);
  await expect(pad).not.toContainText("Roses");
  await clickButton(page, "Undo");

  await expect(pad).toContainText("Roses <3");
});

test("closing a sketch with unsaved strokes asks first", async ({ page }) => {
  await clickButton(page, "Sketch");
  await drawBed(page);

  await clickButton(page, "Close");
  await clickDialogButton(page, "Keep editing");

  await expect(page.getByRole("button", { name: "Save sketch" })).toBeEnabled();
});

test("past work added once can be picked for the next estimate", async ({ page, app }) => {
  await clickButton(page, "Pick past work");
  await pickPhotos(page, "Add photos", ["patio", "walkway"]);
  await expect(page.getByText("2 picked for this estimate")).toBeVisible();
  await app.relaunch();
  await startEstimate(page, { name: "Birch Lane" });
  await openEditorTab(page, "Media");

  await clickButton(page, "Pick past work");
  await page.getByRole("checkbox", { name: "Past work photo 2" }).click();
  await clickButton(page, "Done");

  await expect(page.getByRole("button", { name: /^Past work photo/ })).toHaveCount(1);
});
