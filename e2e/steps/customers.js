import { clickButton, fillFields } from "./controls";

/** On the customer picker or the customer form. */
export async function saveNewCustomer(page, { name = "Lakeside Dental", phone, email, siteAddress } = {}) {
  await fillFields(page, { "Customer name": name, Phone: phone, Email: email, "Site address": siteAddress });
  await clickButton(page, "Save customer");
}
