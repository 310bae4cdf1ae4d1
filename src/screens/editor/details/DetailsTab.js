import { AutosaveField, DateField, ScreenScroll, SectionHeader, SegmentedControl } from "../../../components";
import { DETAIL_FIELDS } from "../../../domain/estimates/detailFields";
import { localizeWords } from "../../../domain/regionalWords";
import { useCurrentDate } from "../../../state/useCurrentDate";
import { AmountRuleFields } from "../AmountRuleFields";
import { useEstimateEditing } from "../useEstimateEditing";
import { ScopeSection } from "./ScopeSection";

const DEPOSIT_LABELS = { fixed: "Amount, up to the total", percent: "Percent of the total" };
const PRICE_DETAIL_OPTIONS = [
  { value: "itemized", label: "Itemized", hint: "Every line shows its quantity and price." },
  { value: "sections", label: "By section", hint: "One price for each section. Options always show a price." },
  { value: "single", label: "One price", hint: "One price for the job. Options always show a price." },
];

export function DetailsTab({ record }) {
  const { estimate, totals } = record;
  const { updateDetails } = useEstimateEditing(estimate.id);
  const currentDate = useCurrentDate();
  const bindText = (name) => ({
    value: estimate[name],
    schema: DETAIL_FIELDS[name],
    onSave: (text) => updateDetails({ [name]: text }),
  });

  return (
    <ScreenScroll>
      <AutosaveField label="Job title" placeholder="Front beds and patio" {...bindText("title")} />
      <ScopeSection record={record} />
      <AmountRuleFields
        title="Deposit"
        icon="wallet"
        iconColor="green"
        labels={DEPOSIT_LABELS}
        rule={estimate.deposit}
        amountCents={totals.depositCents}
        onSave={(deposit) => updateDetails({ deposit })}
      />
      <SectionHeader title="Terms" icon="document-text" iconColor="indigo" />
      <DateField
        label="Valid until"
        value={estimate.validUntil}
        minimumDate={currentDate}
        currency={estimate.currency}
        onChange={(validUntil) => updateDetails({ validUntil })}
      />
      <AutosaveField label="Payment terms" isMultiline {...bindText("paymentTerms")} />
      <AutosaveField label="Plant warranty" isMultiline {...bindText("warranty")} />
      <SectionHeader title="What the customer sees" icon="eye" iconColor="blue" />
      <SegmentedControl
        label="Price detail"
        options={PRICE_DETAIL_OPTIONS.map(({ value, label }) => ({
          value,
          label: localizeWords(label, estimate.currency),
        }))}
        value={estimate.priceDetail}
        hint={PRICE_DETAIL_OPTIONS.find(({ value }) => value === estimate.priceDetail).hint}
        onChange={(priceDetail) => updateDetails({ priceDetail })}
      />
      <AutosaveField
        label="Variant name"
        placeholder="Good, Better or Best"
        hint="The customer sees it when a job has several variants."
        {...bindText("variantLabel")}
      />
    </ScreenScroll>
  );
}
