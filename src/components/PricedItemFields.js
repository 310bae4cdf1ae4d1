import { useState } from "react";
import { useWatch } from "react-hook-form";

import { COST_CLASS_LABELS } from "../domain/library/libraryItem";
import { resolveUnit } from "../domain/lineItems/pricedItemSchema";
import { UNITS } from "../domain/units";
import { useWordLocalizer } from "../state/useWordLocalizer";
import { Row } from "./basics/Row";
import { ChipGroup } from "./choices/ChipGroup";
import { FormChipGroup, FormNumberField, FormSegmentedControl, FormTextField } from "./fields/formBindings";
import { SECTION_OPTIONS } from "./sectionOptions";

const OTHER_UNIT = "";
const PRICING_MODE_OPTIONS = [
  { value: "unit", label: "By unit" },
  { value: "hour", label: "By hour" },
  { value: "potSize", label: "By pot size" },
];
const POT_SIZE_HINTS = { imperial: "Like #3, 5 gal or 4 in", metric: "Like 200 mm or 45 L" };

function listCommonUnits(unitSystem) {
  const { area, volume, length, weight, bulkWeight } = UNITS[unitSystem];
  return ["each", area, volume, length, "visit", weight, bulkWeight];
}

function UnitFields({ form, unitSystem }) {
  const commonUnits = listCommonUnits(unitSystem);
  const unit = useWatch({ control: form.control, name: "unit", exact: true });
  const [isOther, setIsOther] = useState(!commonUnits.includes(unit));

  function chooseUnit(value) {
    setIsOther(value === OTHER_UNIT);
    form.setValue("unit", value, { shouldDirty: true });
  }

  return (
    <>
      <ChipGroup
        label="Unit"
        columnCount={4}
        options={[...commonUnits.map((value) => ({ value, label: value })), { value: OTHER_UNIT, label: "Other" }]}
        value={isOther ? OTHER_UNIT : unit}
        onChange={chooseUnit}
      />
      {isOther ? (
        <FormTextField form={form} name="unit" label="Unit name" placeholder="bag, load, day" autoCapitalize="none" />
      ) : null}
    </>
  );
}

/**
 * The fields of `createPricedItemSchema`. `autoFocus` is true for the description, or "price". `children` follow the
 * quantity and the price.
 */
export function PricedItemFields({
  form,
  unitSystem,
  descriptionLabel = "Description",
  hasQuantity = false,
  autoFocus = false,
  children,
}) {
  const localize = useWordLocalizer();
  const costClassOptions = Object.entries(COST_CLASS_LABELS).map(([value, label]) => ({
    value,
    label: localize(label),
  }));
  // Without `exact`, "unit" also matches "unitPriceCents", and each key of a price would render every field.
  const [pricingMode, typedUnit] = useWatch({ control: form.control, name: ["pricingMode", "unit"], exact: true });
  const unit = resolveUnit({ pricingMode, unit: typedUnit });
  const unitSuffix = unit === "each" || unit === "" ? undefined : unit;
  const moneyProps = { form, prefix: "$", unit: unitSuffix && `/ ${unitSuffix}` };

  function changePricingMode(mode) {
    if (mode !== "unit") form.setValue("costClass", mode === "hour" ? "labor" : "materials");
    if (mode === "potSize" && form.getValues("description") === "") form.setValue("section", "planting");
  }

  return (
    <>
      <FormTextField
        form={form}
        name="description"
        label={descriptionLabel}
        nextName={hasQuantity ? "quantity" : "unitPriceCents"}
        autoFocus={autoFocus === true}
      />
      <Row align="flex-start" isEven>
        {hasQuantity ? (
          <FormNumberField form={form} name="quantity" label="Quantity" unit={unitSuffix} nextName="unitPriceCents" />
        ) : null}
        <FormNumberField {...moneyProps} name="unitPriceCents" label="Price" autoFocus={autoFocus === "price"} />
      </Row>
      {children}
      <FormSegmentedControl
        form={form}
        name="pricingMode"
        label="Charged"
        options={PRICING_MODE_OPTIONS}
        onChange={changePricingMode}
      />
      {pricingMode === "unit" ? <UnitFields form={form} unitSystem={unitSystem} /> : null}
      {pricingMode === "potSize" ? (
        <FormTextField
          form={form}
          name="potSize"
          label="Pot size"
          hint={POT_SIZE_HINTS[unitSystem]}
          autoCapitalize="none"
        />
      ) : null}
      <FormSegmentedControl form={form} name="costClass" label="Counts as" options={costClassOptions} />
      <FormChipGroup form={form} name="section" label="Section" options={SECTION_OPTIONS} isScrollable />

      <FormNumberField
        {...moneyProps}
        name="unitCostCents"
        label="Your cost"
        hint="Optional. It shows your margin, and customers never see it."
      />
    </>
  );
}
