import { z } from "zod";
import { createEmailField, createIntegerField, createPercentField, createTextField } from "../fields";
import { TRADES } from "../library/trades";
import { taxesSchema, toTaxFormValues } from "./taxForm";

export const CURRENCIES = ["USD", "CAD", "AUD"];

const MAX_PARAGRAPH_LENGTH = 2000;

/** A blank percentage means zero. */
const createZeroablePercentField = () =>
  createPercentField({ isOptional: true }).transform((percent) => percent ?? "0");

/** The fields that Settings edits. Setup adds `trades`. */
export const profileSchema = z.object({
  name: createTextField({ requiredMessage: "Enter your business name", maxLength: 100 }),
  logo: z.object({ fileId: z.string(), relativePath: z.string() }).nullable(),
  address: createTextField(),
  phone: createTextField({ maxLength: 40 }),
  email: createEmailField(),
  licenseNumber: createTextField({ maxLength: 60 }),
  insurer: createTextField({ maxLength: 100 }),
  policyNumber: createTextField({ maxLength: 60 }),
  taxNumber: createTextField({ maxLength: 60 }),
  unitSystem: z.enum(["imperial", "metric"]),
  currency: z.enum(CURRENCIES),
  taxes: taxesSchema,
  depositPercent: createZeroablePercentField(),
  validDays: createIntegerField({ min: 1, max: 365 }),
  paymentTerms: createTextField({ maxLength: MAX_PARAGRAPH_LENGTH }),
  warranty: createTextField({ maxLength: MAX_PARAGRAPH_LENGTH }),
  sodWastePercent: createZeroablePercentField(),
  paverWastePercent: createZeroablePercentField(),
  invoiceTitle: createTextField({ maxLength: 30 }).transform((title) => title || "Invoice"),
  dueDays: createIntegerField({ min: 0, max: 365 }),
  paymentInstructions: createTextField({ maxLength: MAX_PARAGRAPH_LENGTH }),
  paperSize: z.enum(["letter", "a4"]),
});

export const setupSchema = profileSchema.extend({
  trades: z.array(z.enum(TRADES)).min(1, "Choose at least one trade"),
});

function getRegionalDefaults(currency) {
  if (currency === "AUD") return { invoiceTitle: "Tax Invoice", paperSize: "a4", unitSystem: "metric" };
  return { invoiceTitle: "Invoice", paperSize: "letter" };
}

/**
 * Returns the regional fields that follow a change of currency: those still at the default of `previousCurrency`.
 * Only Australia has one unit system, so leaving AUD keeps the units.
 */
export function getRegionalChanges(values, previousCurrency, currency) {
  const previousDefaults = getRegionalDefaults(previousCurrency);
  const entries = Object.entries(getRegionalDefaults(currency));
  return Object.fromEntries(
    entries.filter(([name]) => !(name in previousDefaults) || values[name] === previousDefaults[name]),
  );
}

export const INITIAL_SETUP_VALUES = {
  name: "",
  logo: null,
  address: "",
  phone: "",
  email: "",
  licenseNumber: "",
  insurer: "",
  policyNumber: "",
  taxNumber: "",
  unitSystem: "imperial",
  currency: "USD",
  taxes: toTaxFormValues([]),
  depositPercent: "",
  validDays: "30",
  paymentTerms: "We invoice the balance on completion.",
  warranty: "",
  sodWastePercent: "5",
  paverWastePercent: "10",
  dueDays: "14",
  paymentInstructions: "",
  trades: [],
  ...getRegionalDefaults("USD"),
};

export function toProfileFormValues(profile) {
  return {
    ...Object.fromEntries(Object.keys(profileSchema.shape).map((name) => [name, profile[name]])),
    logo: profile.logoFileId ? { fileId: profile.logoFileId, relativePath: profile.logoPath } : null,
    taxes: toTaxFormValues(profile.taxes),
    validDays: String(profile.validDays),
    dueDays: String(profile.dueDays),
  };
}

/** Converts the output of `profileSchema` or `setupSchema` to columns of the profile. */
export function toProfileColumns({ logo, ...values }) {
  return { ...values, logoFileId: logo?.fileId ?? null };
}
