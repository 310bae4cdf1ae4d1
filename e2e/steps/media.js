import { listEllipsePoints } from "../../dev/sampleData/pictures/createRaster";
import { createYardPhotoBytes } from "../../dev/sampleData/pictures/yardPhotos";
import { expect, getApp } from "../support/fixtures";
import { clickButton, clickDialogButton } from "./estimates";
import { chooseOption } from "./measure";

/** Presses `buttonName` ("Camera", "Gallery" or "Add photos") and picks one drawn photo for each of `scenes`. */
export async function pickPhotos(page, buttonName, scenes = ["bareBed"]) {
  await getApp(page).controls.queuePickedImages(scenes.map((scene) => createYardPhotoBytes(scene)));
  await clickButton(page, buttonName);
}

/** Drags through `points`, which are fractions of the sketch pad's size. A single point is a tap. */
export async function drawOnSketch(page, points) {
  const pad = page.getByRole("img", { name: "Sketch pad" });
  await pad.hover();
  const { x, y, width, height } = await pad.boundingBox();
  const [start, ...rest] = points.map(([left, top]) => [x + left * width, y + top * height]);
  await page.mouse.move(...start);
  await page.mouse.down();
  for (const point of rest) await page.mouse.move(...point);
  await page.mouse.up();
}

export function drawBed(page, center = [0.4, 0.35]) {
  const outline = listEllipsePoints(center, [0.28, 0.16], (angle) => 1 + 0.12 * Math.sin(3 * angle));
  return drawOnSketch(
    page,
    outline.filter((_, index) => index % 2 === 0),
  );
}

export async function addSketchLabel(page, text, point = [0.4, 0.35]) {
  await chooseOption(page, "Label");
  await drawOnSketch(page, [point]);
  await page.getByRole("dialog").getByRole("textbox").fill(text);
  await clickDialogButton(page, "Add");
  await expect(page.getByRole("img", { name: "Sketch pad" })).toContainText(text);
}
