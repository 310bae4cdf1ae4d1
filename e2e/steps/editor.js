import { expect } from "../support/fixtures";
import {
  chooseRadio,
  clickButton,
  fillFields,
  getButton,
  getRadioGroup,
  getRow,
  getTab,
  openTab,
  toggleSwitch,
} from "./controls";
import { saveNewCustomer } from "./customers";

/** From the Estimates list to the editor of a new customer's draft. */
export async function startEstimate(page, customer) {
  await clickButton(page, "New estimate");
  await saveNewCustomer(page, customer);
  await expect(getTab(page, "Measure")).toBeVisible();
}

export async function openCustomLineForm(page) {
  await openTab(page, "Lines");
  await clickButton(page, "Add line");
  await clickButton(page, "Custom line");
}

export async function addCustomLine(page, { description, price, cost, section, costClass, isOptional }) {
  await openCustomLineForm(page);
  await fillFields(page, { Description: description, Price: price, "Your cost": cost });
  if (section) await chooseRadio(getRadioGroup(page, "Section"), section);
  if (costClass) await chooseRadio(getRadioGroup(page, "Counts as"), costClass);
  if (isOptional) await toggleSwitch(page, "Optional");
  await clickButton(page, "Save line");
  await expect(getRow(page, description)).toBeVisible();
}

/** `taxOn` is "Materials", "Labor" or "Both". */
export async function setEstimateTax(page, { ratePercent, taxOn }) {
  await openTab(page, "Extras");
  await clickButton(page, "Edit tax");
  await fillFields(page, { "Tax rate": ratePercent });
  await chooseRadio(getRadioGroup(page, "Tax applies to"), taxOn);
  await clickButton(page, "Save tax");
}

function getTotalButton(page) {
  return getButton(page, /Show breakdown$/);
}

export function expectEditorTotal(page, amount) {
  return expect(getTotalButton(page).getByText(amount, { exact: true })).toBeVisible();
}

export function openBreakdown(page) {
  return getTotalButton(page).click();
}

export async function expectBreakdownRow(page, label, amount) {
  await openBreakdown(page);
  const row = page.getByText(label, { exact: true }).filter({ visible: true }).locator("..");
  await expect(row).toHaveText(`${label}${amount}`);
  await clickButton(page, "Close");
}
