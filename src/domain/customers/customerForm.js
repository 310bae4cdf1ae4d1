import { z } from "zod";
import { emailField, textField } from "../fields";

export const customerSchema = z.object({
  name: textField({ requiredMessage: "Enter the customer’s name", maxLength: 100 }),
  phone: textField({ maxLength: 40 }),
  email: emailField(),
  siteAddress: textField(),
  notes: textField({ maxLength: 2000 }),
});

export function toCustomerFormValues(customer = {}) {
  return Object.fromEntries(Object.keys(customerSchema.shape).map((name) => [name, customer[name] ?? ""]));
}
