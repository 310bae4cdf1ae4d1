// These steps start and end on the editor's Measure tab, except those that work inside the calculator or the walk.
import { expect, getApp } from "../support/fixtures";
import { clickButton, clickDialogButton } from "./estimates";
import { fillFields } from "./setup";

export const chooseOption = (page, name) => page.getByRole("radio", { name, exact: true }).click();
export const getMeasurementRow = (page, label) => page.getByRole("button", { name: new RegExp(`^${label}`) });
export const getOrderCard = (page) => page.getByRole("group", { name: "Order" });

export async function saveArea(page) {
  await clickButton(page, "Save area");
  await expect(page.getByRole("button", { name: "Known area" })).toBeVisible();
}

export async function addRectangle(page, { length, width, name, cutOutOf }) {
  await clickButton(page, "Shape");
  await fillFields(page, { Length: String(length), Width: String(width), Name: name });
  if (cutOutOf) {
    await page.getByRole("switch", { name: "Cut out of another area" }).click();
    await chooseOption(page, cutOutOf);
  }
  await saveArea(page);
}

export async function addCircle(page, { radius, name }) {
  await clickButton(page, "Shape");
  await chooseOption(page, "Circle");
  await fillFields(page, { Radius: String(radius), Name: name });
  await saveArea(page);
}

export async function openCalculator(page) {
  await clickButton(page, "Calculator");
  await expect(getOrderCard(page)).toBeVisible();
}

/** In the calculator. */
export async function chooseOtherMaterial(page, name) {
  await chooseOption(page, "More");
  await chooseOption(page, name);
}

/** Opens the walk, starts it and plays one of WALK_SCRIPTS. */
export async function walkEdge(page, scriptName) {
  await clickButton(page, "Walk");
  await clickButton(page, "Start");
  await getApp(page).controls.playWalk(scriptName);
}

/** On a stopped walk. */
export async function saveWalk(page, name) {
  await clickButton(page, "Save area");
  await fillFields(page, { Name: name });
  await clickDialogButton(page, "Save");
  await expect(getMeasurementRow(page, name)).toBeVisible();
}

/** Ends in the calculator. */
export async function checkMulchVolume(page) {
  await addRectangle(page, { length: 20, width: 10 });
  await openCalculator(page);
  await chooseOption(page, "Mulch");
  await fillFields(page, { Depth: "3" });
  await expect(getOrderCard(page)).toContainText("200 sq ft × 3 in ÷ 12 ÷ 27 = 1.85 cu yd");
  await expect(getOrderCard(page).getByText("2.00 cu yd", { exact: true })).toBeVisible();
}
