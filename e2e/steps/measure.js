// These steps start and end on the editor's Measure tab, except those that work inside the calculator or the walk.
import { expect, getApp } from "../support/fixtures";
import { chooseRadio, clickButton, clickDialogButton, fillFields, getButton, getRow, toggleSwitch } from "./controls";

export function getOrderCard(page) {
  return page.getByRole("group", { name: "Order" });
}

export async function saveArea(page) {
  await clickButton(page, "Save area");
  await expect(getButton(page, "Known area")).toBeVisible();
}

export async function addRectangle(page, { length, width, name, cutOutOf }) {
  await clickButton(page, "Shape");
  await fillFields(page, { Length: String(length), Width: String(width), Name: name });
  if (cutOutOf) {
    await toggleSwitch(page, "Cut out of another area");
    await chooseRadio(page, cutOutOf);
  }
  await saveArea(page);
}

export async function addCircle(page, { radius, name }) {
  await clickButton(page, "Shape");
  await chooseRadio(page, "Circle");
  await fillFields(page, { Radius: String(radius), Name: name });
  await saveArea(page);
}

export async function openCalculator(page) {
  await clickButton(page, "Calculator");
  await expect(getOrderCard(page)).toBeVisible();
}

/** In the calculator. */
export async function chooseOtherMaterial(page, name) {
  await chooseRadio(page, "More");
  await chooseRadio(page, name);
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
  await expect(getRow(page, name)).toBeVisible();
}
