import {
  clickButton,
  clickDialogButton,
  expectText,
  fillFields,
  getButton,
  getRow,
  openTab,
  toggleCheckbox,
} from "./steps/controls";
import { expectEditorTotal, startEstimate } from "./steps/editor";
import {
  addCircle,
  addRectangle,
  chooseOtherMaterial,
  getOrderCard,
  openCalculator,
  saveArea,
  saveWalk,
  walkEdge,
} from "./steps/measure";
import { completeSetup } from "./steps/setup";
import { expect, test } from "./support/fixtures";

const JOBS = {
  imperial: {
    sod: { lawn: [80, 50], pool: [36, 20], drive: [50, 12], expected: "2,814 sq ft" },
    mulch: { bed: [20, 10], border: [10, 3], radius: 5, depth: "3", newLength: "30" },
    volumes: { order: "3.00 cu yd", line: /\b3(\.00)? cu yd/, changedLine: /\b4(\.00)? cu yd/ },
    wall: { "Wall length": '228"', "Wall height": "28", "Block length": "11.5", "Block height": "4" },
  },
  metric: {
    sod: { lawn: [24, 15], pool: [11, 6], drive: [15, "3,5"], expected: "253.58 m²" },
    mulch: { bed: [6, 3], border: [3, 1], radius: 1.5, depth: "7.5", newLength: "9" },
    volumes: { order: "2.11 m³", line: /2\.11 m³/, changedLine: /2\.79 m³/ },
    wall: { "Wall length": "5.8", "Wall height": "70", "Block length": "29", "Block height": "10" },
  },
};

const addNamedRectangle = (page, name, [length, width], cutOutOf) =>
  addRectangle(page, { name, length, width, cutOutOf });
const expectOrder = (page, text) => expect(getOrderCard(page).getByText(text, { exact: true }).first()).toBeVisible();

async function startJob(page, app, unitSystem) {
  await app.open({ scenario: unitSystem === "metric" ? "firstRun" : "business" });
  if (unitSystem === "metric") await completeSetup(page, { isMetric: true });
  await startEstimate(page);
}

for (const [unitSystem, { sod, mulch, volumes, wall }] of Object.entries(JOBS)) {
  test.describe(unitSystem, () => {
    test.beforeEach(({ page, app }) => startJob(page, app, unitSystem));

    test("sod covers a lawn less its pool and drive, with waste", async ({ page }) => {
      await addNamedRectangle(page, "Lawn", sod.lawn);
      await addNamedRectangle(page, "Pool", sod.pool, "Lawn");
      await addNamedRectangle(page, "Drive", sod.drive, "Lawn");
      await openCalculator(page);
      await chooseOtherMaterial(page, "Sod");
      await expectOrder(page, sod.expected);
    });

    test("one mulch line covers three beds and follows a change", async ({ page }) => {
      await addNamedRectangle(page, "Front bed", mulch.bed);
      await addNamedRectangle(page, "Border", mulch.border);
      await addCircle(page, { name: "Tree ring", radius: mulch.radius });
      await openCalculator(page);
      await toggleCheckbox(page, "Front bed");
      await toggleCheckbox(page, "Border");
      await fillFields(page, { Depth: mulch.depth });
      await expectOrder(page, volumes.order);
      await clickButton(page, "Add as line");
      await expect(getButton(page, volumes.line)).toBeVisible();

      await openTab(page, "Measure");
      await getRow(page, "Front bed").click();
      await fillFields(page, { Length: mulch.newLength });
      await saveArea(page);
      await openTab(page, "Lines");
      await expect(getButton(page, volumes.changedLine)).toBeVisible();
    });

    test("a wall with no buried course takes 140 blocks", async ({ page }) => {
      await openCalculator(page);
      await chooseOtherMaterial(page, "Wall blocks");
      await fillFields(page, { ...wall, "Buried courses": "0" });
      await expectOrder(page, "140 wall blocks");
    });
  });
}

test.describe("measurements", () => {
  test.beforeEach(({ page, app }) => startJob(page, app, "imperial"));

  test("a deleted area comes back with Undo", async ({ page }) => {
    await addRectangle(page, { name: "Front bed", length: 20, width: 10 });
    await getRow(page, "Front bed").click();
    await clickButton(page, "Delete area");
    await expectText(page, "Nothing measured yet");
    await clickButton(page, "Undo");
    await expect(getRow(page, "Front bed")).toBeVisible();
  });

  test("a walk is saved with its band and disclaimer", async ({ page }) => {
    await walkEdge(page, "good");
    await clickButton(page, "Stop");
    await saveWalk(page, "Back lawn");
    await expect(getRow(page, "Back lawn")).toContainText(/Walked · ± [\d,]+ sq ft/);
    await expectText(page, "Estimate-grade measurement, not a survey");
  });

  test("a walk is kept when leaving is cancelled", async ({ page }) => {
    await walkEdge(page, "good");
    await clickButton(page, "Close");
    await clickButton(page, "Keep the walk");
    await expectText(page, "You are back at the start. Tap Stop.");
  });
});

test("a material that the library lacks is priced in the calculator", async ({ page, app }) => {
  await startJob(page, app, "metric");
  await addNamedRectangle(page, "Lawn", [10, 10]);
  await openCalculator(page);
  await chooseOtherMaterial(page, "Sod");
  await clickButton(page, "Set a price");
  await fillFields(page, { "Price per m²": "12" });
  await clickDialogButton(page, "Save");
  await expectText(page, "$12.00 per m²");
  await clickButton(page, "Add as line");
  await expectEditorTotal(page, "$1,260.00");
});
