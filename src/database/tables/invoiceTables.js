import { defineTable } from "../defineTable";

export const invoicesTable = defineTable("invoices", { booleanColumns: ["isAutomatic"], jsonColumns: ["taxAmounts"] });
export const paymentsTable = defineTable("payments");
