import { expect } from "../support/fixtures";

async function pressContinue(page, nextHeading) {
  await page.getByRole("button", { name: "Continue", exact: true }).click();
  await expect(page.getByRole("heading", { name: nextHeading })).toBeVisible();
}

/** Fills the text boxes named by the keys of `textByLabel`, skipping undefined values. */
export async function fillFields(page, textByLabel) {
  for (const [name, text] of Object.entries(textByLabel)) {
    if (text !== undefined) await page.getByRole("textbox", { name, exact: true }).fill(text);
  }
}

/** Goes from the first-run screen to the tabs. `trades` holds labels; `taxOn` is "Materials", "Labor" or "Both". */
export async function completeSetup(page, options = {}) {
  const { name = "Evergreen Yard Co.", trades = ["Beds and mulch"], taxRate, taxOn, depositPercent } = options;
  const { isMetric, licenseNumber, insurer, policyNumber } = options;
  const { currency, taxName, secondTax, isTaxOnFees, taxNumber, paymentInstructions } = options;

  await page.getByRole("button", { name: "Get started" }).click();
  await fillFields(page, { "Business name": name });
  await pressContinue(page, "What do you do?");

  for (const trade of trades) await page.getByRole("checkbox", { name: trade }).click();
  await pressContinue(page, "Units and tax");

  if (currency) await page.getByRole("radio", { name: currency }).click();
  if (isMetric) await page.getByRole("radio", { name: "Metres" }).click();
  await fillFields(page, { "Tax name": taxName, "Tax rate": taxRate });
  if (taxOn) await page.getByRole("radio", { name: taxOn }).click();
  if (isTaxOnFees) await page.getByRole("switch", { name: /^Also tax fees/ }).click();
  if (secondTax) {
    await page.getByRole("button", { name: "Add a second tax" }).click();
    await fillFields(page, { "Second tax name": secondTax.name, "Second tax rate": secondTax.rate });
  }
  await pressContinue(page, /^Licen[sc]e and insurance/);

  await fillFields(page, { "License number": licenseNumber, Insurer: insurer, "Policy number": policyNumber });
  if (taxNumber) await page.getByRole("textbox", { name: /^(Tax number|ABN)$/ }).fill(taxNumber);
  await pressContinue(page, "Your terms");

  await fillFields(page, { Deposit: depositPercent, "Payment instructions": paymentInstructions });
  await page.getByRole("button", { name: "Finish setup" }).click();
  await expect(page.getByRole("tab", { name: "More" })).toBeVisible();
}
