import { useState } from "react";

import { ChipGroup, showActionMenu } from "../../../components";
import { getOptionName } from "../../../domain/lineItems/options";
import { setDiscount } from "../../../services/editor/estimateDetails";
import { AmountRuleFields } from "../AmountRuleFields";
import { useEstimateEditing } from "../useEstimateEditing";

const FIELD_LABELS = { fixed: "Amount off, up to the sum of the lines", percent: "Percent off the lines" };

export function DiscountFields({ record }) {
  const { estimate, optionGroups, totals } = record;
  const { runEdit } = useEstimateEditing(estimate.id);
  // The option is asked for before there is an amount to store it with.
  const [chosenOptionId, setChosenOptionId] = useState(estimate.discountOptionGroupId);
  const currentOptionId = estimate.discount.mode === "fixed" ? estimate.discountOptionGroupId : chosenOptionId;
  const optionGroupId = optionGroups.find(({ id }) => id === currentOptionId)?.id ?? null;
  const conditions = [
    { value: null, label: "Always" },
    ...optionGroups.map((group) => ({ value: group.id, label: `Only with ${getOptionName(record, group)}` })),
  ];

  async function askForOption() {
    const condition = await showActionMenu({
      title: "When does this discount apply?",
      message: "A discount that goes with an option drops out if the customer unticks it.",
      actions: conditions.map(({ value, label }) => ({
        title: label,
        icon: value === null ? "infinite" : "checkbox-outline",
        onPress: () => ({ optionGroupId: value }),
      })),
    });
    if (condition) setChosenOptionId(condition.optionGroupId);
    return condition;
  }

  function changeOption(nextOptionId) {
    setChosenOptionId(nextOptionId);
    return runEdit(setDiscount, { discount: estimate.discount, optionGroupId: nextOptionId });
  }

  const hasOptionChoice = (mode) => mode === "fixed" && optionGroups.length > 0;

  return (
    <AmountRuleFields
      title="Discount"
      icon="pricetag"
      iconColor="green"
      labels={FIELD_LABELS}
      rule={estimate.discount}
      amountCents={-totals.discountCents}
      prepareMode={(mode) => (hasOptionChoice(mode) ? askForOption() : {})}
      onSave={(discount, answers) => runEdit(setDiscount, { discount, optionGroupId, ...answers })}
      renderFooter={(mode) =>
        hasOptionChoice(mode) ? (
          <ChipGroup label="Applies" options={conditions} value={optionGroupId} onChange={changeOption} />
        ) : null
      }
    />
  );
}
