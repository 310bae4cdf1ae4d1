import { SectionHeader } from "../../components";
import {
  BusinessFields,
  CredentialFields,
  EstimateTermsFields,
  InvoiceFields,
  RegionFields,
  WasteFields,
} from "../settings/profileFields";
import { TaxFields } from "../settings/TaxFields";
import { TradeFields } from "./TradeFields";

function BusinessStep({ form }) {
  return <BusinessFields form={form} autoFocus />;
}

function PricingStep({ form }) {
  return (
    <>
      <RegionFields form={form} />
      <TaxFields form={form} />
      <SectionHeader title="Extra for cuts and breakage" />
      <WasteFields form={form} />
    </>
  );
}

function TermsStep({ form }) {
  return (
    <>
      <EstimateTermsFields form={form} />
      <SectionHeader title="Invoices" />
      <InvoiceFields form={form} />
    </>
  );
}

/** `fieldNames` are validated on Continue. From a step that `isSkippable`, Setup can finish with the defaults. */
export const SETUP_STEPS = [
  {
    title: "Your business",
    message: "Only the name is needed. You can add the rest later in Settings.",
    icon: "storefront",
    color: "green",
    Fields: BusinessStep,
    fieldNames: ["name", "logo", "phone", "email", "address"],
  },
  {
    title: "What do you do?",
    message: "Each trade fills your library with items, ready for your own prices.",
    icon: "leaf",
    color: "green",
    Fields: TradeFields,
    fieldNames: ["trades"],
  },
  {
    title: "Units and tax",
    message: "Enter the tax rate you charge. If you charge none, leave it blank.",
    icon: "calculator",
    color: "blue",
    Fields: PricingStep,
    fieldNames: ["unitSystem", "currency", "taxes", "sodWastePercent", "paverWastePercent"],
    isSkippable: true,
  },
  {
    title: "License and insurance",
    message: "Customers look for these. They print on page one.",
    icon: "shield-checkmark",
    color: "green",
    Fields: CredentialFields,
    fieldNames: ["licenseNumber", "insurer", "policyNumber", "taxNumber"],
    isSkippable: true,
  },
  {
    title: "Your terms",
    message: "Every estimate starts with these. You can change them job by job.",
    icon: "document-text",
    color: "indigo",
    Fields: TermsStep,
    fieldNames: [
      "depositPercent",
      "validDays",
      "paymentTerms",
      "warranty",
      "invoiceTitle",
      "dueDays",
      "paymentInstructions",
      "paperSize",
    ],
  },
];
