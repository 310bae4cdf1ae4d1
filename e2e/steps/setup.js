import { expect } from "../support/fixtures";
import { chooseRadio, clickButton, fillFields, getField, getTab, toggleCheckbox, toggleSwitch } from "./controls";

async function continueToStep(page, heading) {
  await clickButton(page, "Continue");
  await expect(page.getByRole("heading", { name: heading })).toBeVisible();
}

/** Goes from the first-run screen to the tabs. `trades` holds labels; `taxOn` is "Materials", "Labor" or "Both". */
export async function completeSetup(page, options = {}) {
  const { name = "Evergreen Yard Co.", trades = ["Beds and mulch"], taxRate, taxOn, depositPercent } = options;
  const { isMetric, licenseNumber, insurer, policyNumber } = options;
  const { currency, taxName, secondTax, isTaxOnFees, taxNumber, paymentInstructions } = options;

  await clickButton(page, "Get started");
  await fillFields(page, { "Business name": name });
  await continueToStep(page, "What do you do?");

  for (const trade of trades) await toggleCheckbox(page, trade);
  await continueToStep(page, "Units and tax");

  if (currency) await chooseRadio(page, currency);
  if (isMetric) await chooseRadio(page, "Metres");
  await fillFields(page, { "Tax name": taxName, "Tax rate": taxRate });
  if (taxOn) await chooseRadio(page, taxOn);
  if (isTaxOnFees) await toggleSwitch(page, "Also tax fees");
  if (secondTax) {
    await clickButton(page, "Add a second tax");
    await fillFields(page, { "Second tax name": secondTax.name, "Second tax rate": secondTax.rate });
  }
  await continueToStep(page, /^Licen[sc]e and insurance/);

  await fillFields(page, { "License number": licenseNumber, Insurer: insurer, "Policy number": policyNumber });
  if (taxNumber) await getField(page, /^(Tax number|ABN)$/).fill(taxNumber);
  await continueToStep(page, "Your terms");

  await fillFields(page, { Deposit: depositPercent, "Payment instructions": paymentInstructions });
  await clickButton(page, "Finish setup");
  await expect(getTab(page, "More")).toBeVisible();
}
