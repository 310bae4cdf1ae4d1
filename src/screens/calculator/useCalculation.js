import { useMemo } from "react";
import { useWatch } from "react-hook-form";

import { createCalculatedLineItem } from "../../domain/materials/calculatedLineItems";
import { createCalculatorSchema } from "../../domain/materials/calculatorForm";

export function findChosenItem({ materialItems }, libraryItemId) {
  return materialItems.find(({ id }) => id === libraryItemId) ?? materialItems[0];
}

/**
 * The lines that the form would add; they are undefined while an input is missing or invalid. It watches every field,
 * so only the components that show a result call it.
 */
export function useCalculation(form, items, record) {
  const values = useWatch({ control: form.control });
  const { material, laborItem } = items;
  const schema = useMemo(() => createCalculatorSchema(material, record), [material, record]);
  const { data: rule } = schema.safeParse(values);
  const materialItem = findChosenItem(items, values.libraryItemId);
  return {
    materialItem,
    materialLine: rule && createCalculatedLineItem(rule, materialItem, record),
    laborLine: rule && laborItem && createCalculatedLineItem(rule, laborItem, record),
    includesLabor: values.includesLabor,
  };
}
