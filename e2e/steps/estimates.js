import { expect } from "../support/fixtures";
import { clickButton, clickFirstRecordRow, dragOnPad, expectText } from "./controls";

const SIGNATURE_POINTS = [
  [0.15, 0.65],
  [0.25, 0.2],
  [0.3, 0.65],
  [0.42, 0.35],
  [0.5, 0.62],
  [0.62, 0.42],
  [0.85, 0.52],
];

/** From the Estimates list, opens the newest match of a customer's name or a quote number. */
export async function openEstimate(page, searchText) {
  await page.getByLabel("Search customers").fill(searchText);
  await expect(page.getByRole("tablist", { name: "Status" })).toBeHidden();
  await clickFirstRecordRow(page, searchText);
}

export function expectPresentTotal(page, amount) {
  return expect(page.getByRole("status", { name: `Total ${amount}` })).toBeVisible();
}

export function drawSignature(page) {
  return dragOnPad(page.getByRole("img", { name: "Signature pad" }), SIGNATURE_POINTS);
}

/** From Present to the detail screen of the signed estimate. */
export async function signEstimate(page) {
  await clickButton(page, "Accept and sign");
  await drawSignature(page);
  await clickButton(page, "Accept");
  await expectText(page, /To change the work, create a variant/);
}
