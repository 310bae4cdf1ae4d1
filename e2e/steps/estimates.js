import { expect } from "../support/fixtures";

const SIGNATURE_POINTS = [
  [0.15, 0.65],
  [0.25, 0.2],
  [0.3, 0.65],
  [0.42, 0.35],
  [0.5, 0.62],
  [0.62, 0.42],
  [0.85, 0.52],
];

export function clickButton(page, name) {
  return page.getByRole("button", { name, exact: typeof name === "string" }).click();
}

export function clickDialogButton(page, name) {
  return clickButton(page.getByRole("dialog"), name);
}

export async function chooseMenuAction(page, name) {
  await clickButton(page, "More actions");
  await clickDialogButton(page, new RegExp(name));
}

export function openStatusTab(page, name) {
  return page.getByRole("tab", { name, exact: true }).click();
}

/** From the Estimates list, opens the newest match of a customer's name or a quote number. */
export async function openEstimate(page, searchText) {
  await page.getByLabel("Search customers").fill(searchText);
  await expect(page.getByRole("tablist", { name: "Status" })).toBeHidden();
  await page
    .getByRole("button", { name: new RegExp(`${searchText}.*\\$`) })
    .first()
    .click();
}

export function expectPresentTotal(page, amount) {
  return expect(page.getByRole("status", { name: `Total ${amount}` })).toBeVisible();
}

export async function drawSignature(page) {
  const pad = page.getByRole("img", { name: "Signature pad" });
  await pad.hover();
  const { x, y, width, height } = await pad.boundingBox();
  const [start, ...rest] = SIGNATURE_POINTS.map(([left, top]) => [x + left * width, y + top * height]);
  await page.mouse.move(...start);
  await page.mouse.down();
  for (const point of rest) await page.mouse.move(...point, { steps: 4 });
  await page.mouse.up();
}

/** From Present to the detail screen of the signed estimate. */
export async function signEstimate(page) {
  await clickButton(page, "Accept and sign");
  await drawSignature(page);
  await clickButton(page, "Accept");
  await expect(page.getByText(/To change the work, create a variant/)).toBeVisible();
}

/** Starts on Present, for an estimate Q-0001 with a "Front bed" of 200 sq ft. Ends in the editor of its variant. */
export async function checkVariantAfterSigning(page) {
  await signEstimate(page);
  await clickButton(page, "Edit");
  await expect(page.getByRole("dialog")).toContainText("Q-0001 is locked");
  await clickDialogButton(page, "Create variant");
  await expect(page.getByText(/^Q-0002/).filter({ visible: true })).toBeVisible();
  await page.getByRole("tab", { name: "Measure" }).click();
  await expect(page.getByRole("button", { name: /^Front bed/ })).toContainText("200");
}
