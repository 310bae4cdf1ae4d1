import { fillFields } from "./setup";

/** On the customer picker or the customer form. */
export async function saveNewCustomer(page, { name = "Lakeside Dental", phone, email, siteAddress } = {}) {
  await fillFields(page, { "Customer name": name, Phone: phone, Email: email, "Site address": siteAddress });
  await page.getByRole("button", { name: "Save customer" }).click();
}

/** On the customer picker. */
export async function pickCustomer(page, name) {
  await fillFields(page, { "Customer name": name });
  await page.getByRole("button", { name }).click();
}
