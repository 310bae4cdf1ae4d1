import { useWatch } from "react-hook-form";
import { FormNumberField, FormSegmentedControl, FormStepper, FormTextField, Row } from "../../components";
import { CURRENCIES, getRegionalChanges } from "../../domain/business/profileForm";
import { getTaxNumberLabel, localizeWords } from "../../domain/regionalWords";
import { LetterheadPreview } from "./LetterheadPreview";
import { LogoField } from "./LogoField";

// The sections of the profile form, shared by Setup and Settings.

const UNIT_OPTIONS = [
  { value: "imperial", label: "Feet and yards" },
  { value: "metric", label: "Metres" },
];
const CURRENCY_OPTIONS = CURRENCIES.map((currency) => ({ value: currency, label: currency }));
const PAPER_OPTIONS = [
  { value: "letter", label: "Letter" },
  { value: "a4", label: "A4" },
];
const TAX_NUMBER_HINTS = {
  USD: "Such as your EIN",
  CAD: "Each number after its name, like GST 123456789 RT0001, QST 1234567890 TQ0001",
  AUD: "It prints on every estimate and invoice",
};

const useFormCurrency = (form) => useWatch({ control: form.control, name: "currency" });

export function BusinessFields({ form, autoFocus }) {
  return (
    <>
      <FormTextField form={form} name="name" nextName="phone" label="Business name" kind="name" autoFocus={autoFocus} />
      <LogoField form={form} />
      <FormTextField form={form} name="phone" nextName="email" label="Phone" kind="phone" />
      <FormTextField form={form} name="email" nextName="address" label="Email" kind="email" />
      <FormTextField form={form} name="address" label="Address" kind="address" />
      <LetterheadPreview form={form} />
    </>
  );
}

export function RegionFields({ form }) {
  const currentCurrency = useFormCurrency(form);

  function applyRegionalDefaults(currency) {
    const changes = getRegionalChanges(form.getValues(), currentCurrency, currency);
    for (const [name, value] of Object.entries(changes)) form.setValue(name, value, { shouldDirty: true });
  }

  return (
    <>
      <FormSegmentedControl
        form={form}
        name="currency"
        label="Currency"
        options={CURRENCY_OPTIONS}
        onChange={applyRegionalDefaults}
      />
      <FormSegmentedControl form={form} name="unitSystem" label="Units" options={UNIT_OPTIONS} />
    </>
  );
}

export function CredentialFields({ form }) {
  const currency = useFormCurrency(form);
  return (
    <>
      <FormTextField
        form={form}
        name="licenseNumber"
        icon="ribbon-outline"
        nextName="insurer"
        label={localizeWords("License number", currency)}
        kind="code"
      />
      <FormTextField
        form={form}
        name="insurer"
        icon="shield-checkmark-outline"
        nextName="policyNumber"
        label="Insurer"
        kind="name"
      />
      <FormTextField
        form={form}
        name="policyNumber"
        icon="document-text-outline"
        nextName="taxNumber"
        label="Policy number"
        kind="code"
      />
      <FormTextField
        form={form}
        name="taxNumber"
        icon="business-outline"
        label={getTaxNumberLabel(currency)}
        kind="code"
        hint={TAX_NUMBER_HINTS[currency]}
      />
      <LetterheadPreview form={form} />
    </>
  );
}

export function EstimateTermsFields({ form }) {
  return (
    <>
      <Row align="flex-start" isEven>
        <FormNumberField
          form={form}
          name="depositPercent"
          nextName="validDays"
          label="Deposit"
          unit="%"
          placeholder="None"
        />
        <FormNumberField form={form} name="validDays" nextName="paymentTerms" label="Valid for" unit="days" isInteger />
      </Row>
      <FormTextField form={form} name="paymentTerms" label="Payment terms" isMultiline />
      <FormTextField
        form={form}
        name="warranty"
        label="Plant warranty"
        placeholder="What you guarantee, and for how long"
        isMultiline
      />
    </>
  );
}

export function WasteFields({ form }) {
  const currency = useFormCurrency(form);
  return (
    <>
      <FormStepper
        form={form}
        name="sodWastePercent"
        nextName="paverWastePercent"
        label={localizeWords("Sod waste", currency)}
        unit="%"
        max={100}
      />
      <FormStepper form={form} name="paverWastePercent" label="Paver waste" unit="%" max={100} />
    </>
  );
}

export function InvoiceFields({ form }) {
  const currency = useFormCurrency(form);
  return (
    <>
      <Row align="flex-start" isEven>
        <FormTextField form={form} name="invoiceTitle" nextName="dueDays" label="Invoice title" kind="name" />
        <FormNumberField
          form={form}
          name="dueDays"
          nextName="paymentInstructions"
          label="Due in"
          unit="days"
          isInteger
        />
      </Row>
      <FormTextField
        form={form}
        name="paymentInstructions"
        label="Payment instructions"
        placeholder={localizeWords("Your bank details, or who to make checks out to", currency)}
        isMultiline
      />
      <FormSegmentedControl form={form} name="paperSize" label="Paper size" options={PAPER_OPTIONS} />
    </>
  );
}
