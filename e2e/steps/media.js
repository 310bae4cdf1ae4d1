import { listEllipsePoints } from "../../dev/sampleData/pictures/createRaster";
import { createYardPhotoBytes } from "../../dev/sampleData/pictures/yardPhotos";
import { expect, getApp } from "../support/fixtures";
import { chooseRadio, clickButton, clickDialogButton, dragOnPad } from "./controls";

/** Presses `buttonName` ("Camera", "Gallery" or "Add photos") and picks one drawn photo for each of `scenes`. */
export async function pickPhotos(page, buttonName, scenes = ["bareBed"]) {
  await getApp(page).controls.queuePickedImages(scenes.map((scene) => createYardPhotoBytes(scene)));
  await clickButton(page, buttonName);
}

export function getSketchPad(page) {
  return page.getByRole("img", { name: "Sketch pad" });
}

export function drawBed(page, center = [0.4, 0.35]) {
  const outline = listEllipsePoints(center, [0.28, 0.16], (angle) => 1 + 0.12 * Math.sin(3 * angle));
  const points = outline.filter((_, index) => index % 2 === 0);
  return dragOnPad(getSketchPad(page), points);
}

export async function addSketchLabel(page, text, point = [0.4, 0.35]) {
  await chooseRadio(page, "Label");
  await dragOnPad(getSketchPad(page), [point]);
  await page.getByRole("dialog").getByRole("textbox").fill(text);
  await clickDialogButton(page, "Add");
  await expect(getSketchPad(page)).toContainText(text);
}
