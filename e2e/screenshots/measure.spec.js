import {
  chooseRadio,
  clickButton,
  clickDialogButton,
  expectText,
  fillFields,
  getRow,
  openTab,
  toggleCheckbox,
  toggleSwitch,
} from "../steps/controls";
import { startEstimate } from "../steps/editor";
import { openEstimate } from "../steps/estimates";
import {
  addCircle,
  addRectangle,
  chooseOtherMaterial,
  openCalculator,
  saveArea,
  saveWalk,
  walkEdge,
} from "../steps/measure";
import { expect, test } from "../support/fixtures";

// Longer than the Walk screen's own wait for a first fix.
const NO_FIX_TIMEOUT_MS = 40_000;

async function openNewEstimate(page, app) {
  await app.open();
  await startEstimate(page);
}

test("area form", async ({ page, app, captureScreen }) => {
  await openNewEstimate(page, app);
  await captureScreen("measure-empty");
  await clickButton(page, "Shape");
  await captureScreen("measure-form-blank");
  await fillFields(page, { Length: "0", Width: "ten" });
  await clickButton(page, "Save area");
  await captureScreen("measure-form-errors");
  await fillFields(page, { Length: "20", Name: "Front bed", Width: "10" });
  await captureScreen("measure-form-rectangle");
  await chooseRadio(page, "Triangle");
  await captureScreen("measure-form-triangle");
  await chooseRadio(page, "Circle");
  await captureScreen("measure-form-circle");
  await chooseRadio(page, "Trapezoid");
  await fillFields(page, { Height: `8' 7"` });
  await captureScreen("measure-form-trapezoid");
  await saveArea(page);

  await clickButton(page, "Known area");
  await fillFields(page, { Area: "1,250" });
  await captureScreen("measure-form-known-area");
  await toggleSwitch(page, "Cut out of another area");
  await clickButton(page, "Save area");
  await captureScreen("measure-form-cut-out-too-large");
  await chooseRadio(page, "Length");
  await fillFields(page, { Length: "19" });
  await captureScreen("measure-form-length");
});

test("list and calculator @tablet", async ({ page, app, captureScreen }) => {
  await openNewEstimate(page, app);
  await openCalculator(page);
  await captureScreen("calculator-no-areas");
  await clickButton(page, "Close");
  await addRectangle(page, { length: 20, width: 10, name: "Front bed" });
  await walkEdge(page, "good");
  await clickButton(page, "Stop");
  await saveWalk(page, "Back lawn");
  await addRectangle(page, { length: 36, width: 20, name: "Pool", cutOutOf: "Back lawn" });
  await addCircle(page, { radius: 5, name: "Tree ring" });
  await captureScreen("measure-list");

  await openCalculator(page);
  await toggleCheckbox(page, "Front bed");
  await captureScreen("calculator-mulch");
  await clickButton(page, /per cu yd/);
  await captureScreen("calculator-library-items");
  await getRow(page, "Hardwood mulch").last().click();
  for (const material of ["Sod", "Edging", "Plants", "Seed"]) {
    await chooseOtherMaterial(page, material);
    await captureScreen(`calculator-${material.toLowerCase()}`);
  }
  await chooseOtherMaterial(page, "Wall blocks");
  await fillFields(page, { "Wall length": "19" });
  await captureScreen("calculator-wall");
  await clickButton(page, "Add as line");

  await openTab(page, "Measure");
  await getRow(page, "Back lawn").click();
  await captureScreen("measure-form-walked");
});

test("walk @tablet", async ({ page, app, captureScreen }) => {
  await openNewEstimate(page, app);
  await clickButton(page, "Walk");
  await captureScreen("walk-ready");
  await clickButton(page, "Start");
  await app.controls.playWalk("poorSignal");
  await captureScreen("walk-poor-signal");
  await clickButton(page, "Stop");
  await captureScreen("walk-too-few-points");
  await clickButton(page, "Resume");
  await app.controls.playWalk("stoppedShort");
  await captureScreen("walk-recording");
  await app.controls.setForeground(false);
  await app.controls.setForeground(true);
  await captureScreen("walk-interrupted");
  await clickButton(page, "Undo");
  await captureScreen("walk-paused");
  await clickButton(page, "Stop");
  await captureScreen("walk-gap");

  for (const [scriptName, name] of [
    ["crossed", "walk-crossed"],
    ["straightLine", "walk-flat"],
    ["smallBed", "walk-wide-band"],
  ]) {
    await clickButton(page, "Start over");
    await clickDialogButton(page, "Start over");
    await clickButton(page, "Start");
    await app.controls.playWalk(scriptName);
    await clickButton(page, "Stop");
    await captureScreen(name);
  }
  await clickButton(page, "Close");
  await captureScreen("walk-discard");
});

test("walk without a position", async ({ page, app, captureScreen }) => {
  await openNewEstimate(page, app);
  await app.controls.setPermission("location", "denied");
  await clickButton(page, "Walk");
  await captureScreen("walk-denied");
  await app.controls.setPermission("location", "approximate");
  await clickButton(page, "Try again");
  await captureScreen("walk-approximate");
  await app.controls.setPermission("location", "granted");
  await app.controls.setLocationServicesEnabled(false);
  await clickButton(page, "Try again");
  await captureScreen("walk-services-off");
  await app.controls.setLocationServicesEnabled(true);
  await clickButton(page, "Try again");
  await expect(page.getByText("No GPS position")).toBeVisible({ timeout: NO_FIX_TIMEOUT_MS });
  await captureScreen("walk-no-fix");
});

test("a sent estimate whose measurements changed", async ({ page, app, captureScreen }) => {
  await app.open({ scenario: "sample" });
  await openEstimate(page, "Oakridge HOA");
  await clickButton(page, "Edit");
  await openTab(page, "Measure");
  await getRow(page, "Common lawn").click();
  await fillFields(page, { Length: "100" });
  await saveArea(page);
  await captureScreen("measure-changed");
  await clickButton(page, "Update quantities");
  await expectText(page, "3 lines updated");
});
