import { useWatch } from "react-hook-form";
import { FormNumberField, FormSegmentedControl, FormTextField, Row } from "../../components";
import { CURRENCIES, getRegionalChanges } from "../../domain/business/profileForm";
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
const TAX_NUMBER_HINTS = { USD: "Such as your EIN", CAD: "Such as your GST/HST number", AUD: "Your ABN" };

export function BusinessFields({ form, autoFocus }) {
  return (
    <>
      <FormTextField form={form} name="name" nextName="phone" label="Business name" kind="name" autoFocus={autoFocus} />
      <LogoField form={form} />
      <FormTextField form={form} name="phone" nextName="email" label="Phone" kind="phone" />
      <FormTextField form={form} name="email" nextName="address" label="Email" kind="email" />
      <FormTextField form={form} name="address" label="Address" kind="name" />
    </>
  );
}

export function RegionFields({ form }) {
  const currentCurrency = useWatch({ control: form.control, name: "currency" });

  function applyRegionalDefaults(currency) {
    const changes = getRegionalChanges(form.getValues(), currentCurrency, currency);
    for (const [name, value] of Object.entries(changes)) form.setValue(name, value, { shouldDirty: true });
  }

  return (
    <>
      <FormSegmentedControl form={form} name="unitSystem" label="Units" options={UNIT_OPTIONS} />
      <FormSegmentedControl
        form={form}
        name="currency"
        label="Currency"
        options={CURRENCY_OPTIONS}
        onChange={applyRegionalDefaults}
      />
    </>
  );
}

export function CredentialFields({ form }) {
  const currency = useWatch({ control: form.control, name: "currency" });
  return (
    <>
      <FormTextField form={form} name="licenseNumber" nextName="insurer" label="License number" kind="code" />
      <FormTextField form={form} name="insurer" nextName="policyNumber" label="Insurer" kind="name" />
      <FormTextField form={form} name="policyNumber" nextName="taxNumber" label="Policy number" kind="code" />
      <FormTextField form={form} name="taxNumber" label="Tax number" kind="code" hint={TAX_NUMBER_HINTS[currency]} />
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
  return (
    <Row align="flex-start" isEven>
      <FormNumberField form={form} name="sodWastePercent" nextName="paverWastePercent" label="Sod waste" unit="%" />
      <FormNumberField form={form} name="paverWastePercent" label="Paver waste" unit="%" />
    </Row>
  );
}

export function InvoiceFields({ form }) {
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
        placeholder="Who to make checks out to, or your bank details"
        isMultiline
      />
      <FormSegmentedControl form={form} name="paperSize" label="Paper size" options={PAPER_OPTIONS} />
    </>
  );
}
