import { expect } from "../support/fixtures";
import { chooseRadio, clickButton, fillFields, getButton, openTab } from "./controls";
import { saveNewCustomer } from "./customers";

/** Creates a weekly contract for a new customer, and ends on its detail screen. */
export async function createContract(page, { customerName, email, price, billing = "Per visit" }) {
  await openTab(page, "Contracts");
  await clickButton(page, "New contract");
  await saveNewCustomer(page, { name: customerName, email });
  await chooseRadio(page, billing);
  await fillFields(page, { Service: "Mowing", "Service price": price });
  await clickButton(page, "Save contract");
  await expect(getButton(page, "Add visit")).toBeVisible();
}
