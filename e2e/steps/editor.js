import { expect } from "../support/fixtures";
import { saveNewCustomer } from "./customers";
import { clickButton } from "./estimates";

/** From the Estimates list to the editor of a new customer's draft. */
export async function startEstimate(page, customer) {
  await page.getByRole("button", { name: "New estimate" }).first().click();
  await saveNewCustomer(page, customer);
  await expect(page.getByRole("tab", { name: "Measure" })).toBeVisible();
}

export function openEditorTab(page, name) {
  return page.getByRole("tab", { name, exact: true }).click();
}

export function getField(page, name) {
  return page.getByRole("textbox", { name, exact: true });
}

export function chooseRadio(page, groupName, name) {
  return page.getByRole("radiogroup", { name: groupName, exact: true }).getByRole("radio", { name }).click();
}

export function toggleSwitch(page, title) {
  return page.getByRole("switch", { name: new RegExp(`^${title}`) }).click();
}

/** The row of a line or an option on the Lines tab. */
export function getLineRow(page, title) {
  return page.getByRole("button", { name: new RegExp(`^${title}`) });
}

export async function openCustomLineForm(page) {
  await openEditorTab(page, "Lines");
  await clickButton(page, "Add line");
  await clickButton(page, "Custom line");
}

export async function addCustomLine(page, { description, price = "", quantity, cost, section, costClass, isOptional }) {
  await openCustomLineForm(page);
  await getField(page, "Description").fill(description);
  await getField(page, "Price").fill(price);
  if (quantity) await getField(page, "Quantity").fill(quantity);
  if (cost) await getField(page, "Your cost").fill(cost);
  if (section) await chooseRadio(page, "Section", section);
  if (costClass) await chooseRadio(page, "Counts as", costClass);
  if (isOptional) await toggleSwitch(page, "Optional");
  await clickButton(page, "Save line");
  await expect(getLineRow(page, description)).toBeVisible();
}

export async function setFuelPercent(page, percent) {
  await openEditorTab(page, "Extras");
  await chooseRadio(page, "Fuel surcharge", "Percent");
  await getField(page, "Fuel surcharge percent").fill(percent);
}

/** `taxOn` is "Materials", "Labor" or "Both". */
export async function setEstimateTax(page, { ratePercent, taxOn }) {
  await openEditorTab(page, "Extras");
  await clickButton(page, "Edit tax");
  await getField(page, "Tax rate").fill(ratePercent);
  await chooseRadio(page, "Tax applies to", taxOn);
  await clickButton(page, "Save tax");
}

export function expectEditorTotal(page, amount) {
  return expect(page.getByRole("button", { name: `${amount}. Show breakdown` })).toBeVisible();
}

export function openBreakdown(page) {
  return clickButton(page, /Show breakdown$/);
}

export async function expectBreakdownRow(page, label, amount) {
  await openBreakdown(page);
  const row = page.getByText(label, { exact: true }).filter({ visible: true }).locator("..");
  await expect(row).toHaveText(`${label}${amount}`);
  await clickButton(page, "Close");
}

export function presentEstimate(page) {
  return clickButton(page, "Present");
}
