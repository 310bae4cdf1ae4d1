import { useState } from "react";

import { AutosaveField, NumberField, SectionHeader, SegmentedControl } from "../../components";
import { createMoneyField, createPercentField } from "../../domain/fields";
import { NO_AMOUNT } from "../../domain/pricing/calculateTotals";
import { formatMoney, formatMoneyInput } from "../../utils/money";

const MODE_OPTIONS = [
  { value: "none", label: "None" },
  { value: "fixed", label: "Fixed" },
  { value: "percent", label: "Percent" },
];

// Each schema parses typed text into an amount rule. A blank field is no amount.
const FIELDS_BY_MODE = {
  fixed: {
    noun: "amount",
    prefix: "$",
    schema: createMoneyField({ isOptional: true }).transform((amountCents) =>
      amountCents === null ? NO_AMOUNT : { mode: "fixed", amountCents },
    ),
    formatRule: (rule) => formatMoneyInput(rule.amountCents ?? null),
  },
  percent: {
    noun: "percent",
    unit: "%",
    schema: createPercentField({ isOptional: true }).transform((percent) =>
      percent === null ? NO_AMOUNT : { mode: "percent", percent },
    ),
    formatRule: (rule) => rule.percent ?? "",
  },
};

/**
 * Edits a none, fixed or percent rule, saving as it is typed. `amountCents` is what the rule comes to, and `labels` has
 * the label of the field in each mode. `prepareMode(mode)` resolves with a second argument for `onSave`, or
 * with null to keep the current mode. `renderFooter` takes the selected mode.
 */
export function AmountRuleFields({
  title,
  icon,
  iconColor,
  rule,
  amountCents,
  labels,
  onSave,
  prepareMode = () => ({}),
  renderFooter,
}) {
  // A mode with a blank field is stored as "none", so the selection and each mode's last rule are kept here.
  const [selectedMode, setSelectedMode] = useState(rule.mode);
  const [rulesByMode, setRulesByMode] = useState({});
  const [storedRule, setStoredRule] = useState(rule);
  if (rule !== storedRule) {
    setStoredRule(rule);
    if (rule.mode !== "none") setSelectedMode(rule.mode);
  }
  const field = FIELDS_BY_MODE[selectedMode];

  async function changeMode(mode) {
    if (mode === selectedMode) return;
    const answers = await prepareMode(mode);
    if (answers === null) return;
    await onSave(rulesByMode[mode] ?? NO_AMOUNT, answers);
    setRulesByMode({ ...rulesByMode, [selectedMode]: rule });
    setSelectedMode(mode);
  }

  return (
    <>
      <SectionHeader
        title={title}
        icon={icon}
        iconColor={iconColor}
        value={rule.mode === "none" ? null : formatMoney(amountCents)}
      />
      <SegmentedControl label={title} isLabelHidden options={MODE_OPTIONS} value={selectedMode} onChange={changeMode} />
      {field ? (
        <AutosaveField
          key={selectedMode}
          as={NumberField}
          label={labels[selectedMode]}
          accessibilityLabel={`${title} ${field.noun}`}
          prefix={field.prefix}
          unit={field.unit}
          value={field.formatRule(rule)}
          schema={field.schema}
          onSave={onSave}
        />
      ) : null}
      {renderFooter?.(selectedMode)}
    </>
  );
}
