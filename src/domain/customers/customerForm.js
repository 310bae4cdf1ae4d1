import { z } from "zod";
import { createEmailField, createTextField } from "../fields";

export const customerSchema = z.object({
  name: createTextField({ requiredMessage: "Enter the customer’s name", maxLength: 100 }),
  phone: createTextField({ maxLength: 40 }),
  email: createEmailField(),
  siteAddress: createTextField(),
  notes: createTextField({ maxLength: 2000 }),
});

export function toCustomerFormValues(customer = {}) {
  return Object.fromEntries(Object.keys(customerSchema.shape).map((name) => [name, customer[name] ?? ""]));
}
