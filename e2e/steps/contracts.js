import { expect } from "@playwright/test";

import { saveNewCustomer } from "./customers";
import { openTab } from "./settings";

/** Creates a weekly contract for a new customer, and ends on its detail screen. */
export async function createContract(page, { customerName, email, service = "Mowing", price, billing = "Per visit" }) {
  await openTab(page, "Contracts");
  await page.getByRole("button", { name: "New contract" }).click();
  await saveNewCustomer(page, { name: customerName, email });
  await page.getByRole("radio", { name: billing }).click();
  await page.getByRole("textbox", { name: "Service", exact: true }).fill(service);
  await page.getByRole("textbox", { name: "Service price" }).fill(price);
  await page.getByRole("button", { name: "Save contract" }).click();
  await expect(page.getByRole("button", { name: "Add visit" })).toBeVisible();
}
