import { describeTaxes } from "../../domain/business/taxForm";
import { localizeWords } from "../../domain/regionalWords";
import { formatCount, joinDetails } from "../../utils/text";
import {
  BusinessFields,
  CredentialFields,
  EstimateTermsFields,
  InvoiceFields,
  RegionFields,
  WasteFields,
} from "./profileFields";
import { TaxFields } from "./TaxFields";

const NEW_ESTIMATES_NOTE = "Changes apply to new estimates. The ones you have already made stay as they are.";

/**
 * The pages of Settings that edit the profile. `describeProfile(profile)` summarizes the current values, and `contractField`
 * names a value of which contracts keep a copy.
 */
export const PROFILE_SECTIONS = {
  business: {
    title: "Business details",
    icon: "storefront-outline",
    color: "green",
    Fields: BusinessFields,
    describeProfile: (profile) => joinDetails([profile.name, profile.phone]),
  },
  credentials: {
    title: "License and insurance",
    icon: "shield-checkmark-outline",
    color: "green",
    Fields: CredentialFields,
    describeProfile: (profile) =>
      joinDetails([profile.licenseNumber, profile.insurer, profile.taxNumber]) || "Not entered",
  },
  region: {
    title: "Units and currency",
    icon: "globe-outline",
    color: "blue",
    Fields: RegionFields,
    contractField: "currency",
    note: "Changes apply to new estimates. Your library prices are never converted: new units add items for you to price.",
    describeProfile: (profile) =>
      joinDetails([profile.unitSystem === "metric" ? "Metres" : "Feet and yards", profile.currency]),
  },
  taxes: {
    title: "Taxes",
    icon: "calculator-outline",
    color: "blue",
    Fields: TaxFields,
    contractField: "taxes",
    note: NEW_ESTIMATES_NOTE,
    describeProfile: (profile) => describeTaxes(profile.taxes),
  },
  terms: {
    title: "Estimate terms",
    icon: "document-text-outline",
    color: "indigo",
    Fields: EstimateTermsFields,
    note: NEW_ESTIMATES_NOTE,
    describeProfile: ({ depositPercent, validDays }) =>
      joinDetails([
        depositPercent === "0" ? "No deposit" : `${depositPercent}% deposit`,
        `valid ${formatCount(validDays, "day")}`,
      ]),
  },
  invoices: {
    title: "Invoices and paper",
    icon: "receipt-outline",
    color: "indigo",
    Fields: InvoiceFields,
    note: "Invoices you have already issued stay as they are.",
    describeProfile: ({ dueDays, paperSize }) =>
      joinDetails([
        dueDays === 0 ? "Due on receipt" : `Due in ${formatCount(dueDays, "day")}`,
        paperSize === "a4" ? "A4" : "Letter",
      ]),
  },
  waste: {
    title: "Waste",
    icon: "cut-outline",
    color: "amber",
    Fields: WasteFields,
    note: "Added to the area for cuts and breakage when you calculate sod or pavers.",
    describeProfile: (profile) =>
      joinDetails([
        `${localizeWords("Sod", profile.currency)} ${profile.sodWastePercent}%`,
        `pavers ${profile.paverWastePercent}%`,
      ]),
  },
};
