import { z } from "zod";

import { parseDateString } from "../../utils/dates";
import { formatMoneyInput } from "../../utils/money";
import { taxesSchema, toTaxFormValues } from "../business/taxForm";
import { createIntegerField, createMoneyField, createTextField } from "../fields";
import { listAddedPastMonths } from "./billingMonths";
import { getWeekday } from "./schedule";

export const BLANK_SERVICE = { description: "", unitPriceCents: "", taxClass: "labor" };

const serviceSchema = z
  .object({
    description: createTextField({ requiredMessage: "Name the service", maxLength: 5000 }),
    unitPriceCents: createMoneyField(),
    taxClass: z.enum(["labor", "materials", "exempt"]),
  })
  .transform(({ taxClass, ...service }) => ({
    ...service,
    costClass: taxClass === "materials" ? "materials" : "labor",
    isTaxExempt: taxClass === "exempt",
  }));

const scheduleSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("weekly"),
    weekdays: z.array(z.number()).min(1, "Pick at least one day"),
    intervalWeeks: createIntegerField({ min: 1, max: 52 }),
  }),
  z.object({ kind: z.literal("monthly"), dayOfMonth: createIntegerField({ min: 1, max: 31 }) }),
]);

/** Parses the form into `{ terms, firstBillingMonth }`. */
export const contractSchema = z
  .object({
    title: createTextField(),
    billing: z.enum(["perVisit", "monthly"]),
    lineItems: z.array(serviceSchema).min(1),
    taxes: taxesSchema,
    schedule: scheduleSchema,
    startDate: z.string(),
    endDate: z.string().nullable(),
    firstBillingMonth: z.string().nullable(),
  })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ["endDate"],
    message: "Pick a day on or after the start",
  })
  .transform(({ firstBillingMonth, ...terms }) => ({
    terms: { ...terms, title: terms.title || terms.lineItems[0].description },
    firstBillingMonth,
  }));

function toServiceFormValues({ description, unitPriceCents, costClass, isTaxExempt }) {
  return {
    description,
    unitPriceCents: formatMoneyInput(unitPriceCents),
    taxClass: isTaxExempt ? "exempt" : costClass,
  };
}

/** `contract` is a stored contract, or the known fields of a new one. */
export function toContractFormValues(contract, currentDate) {
  const { title = "", billing = "perVisit", lineItems = [], schedule = {}, startDate = currentDate } = contract;
  return {
    title,
    billing,
    lineItems: lineItems.length > 0 ? lineItems.map(toServiceFormValues) : [BLANK_SERVICE],
    taxes: toTaxFormValues(contract.taxes),
    schedule: {
      kind: schedule.kind ?? "weekly",
      weekdays: schedule.weekdays ?? [getWeekday(startDate)],
      intervalWeeks: String(schedule.intervalWeeks ?? 1),
      dayOfMonth: String(schedule.dayOfMonth ?? parseDateString(startDate).getDate()),
    },
    startDate,
    endDate: contract.endDate ?? null,
    firstBillingMonth: null,
  };
}

/** Lists the ended months that the typed dates add to `contract`, newest first. */
export function listFirstBillingMonthChoices(dates, contract, currentDate) {
  return listAddedPastMonths(dates, contract.id ? contract : null, currentDate).reverse();
}
