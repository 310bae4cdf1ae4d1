import { Notice } from "../../../components";
import { toBig } from "../../../utils/decimal";
import { useTypedAmounts } from "./useTypedAmounts";

/** The formula behind a measured quantity, or a warning once another quantity is typed over it. */
export function FormulaNotice({ form, lineItem }) {
  const { quantity } = useTypedAmounts(form);
  if (!lineItem.formulaNote) return null;
  if (quantity !== null && toBig(quantity).eq(lineItem.quantity)) {
    return <Notice tone="green" icon="calculator-outline" message={lineItem.formulaNote.replaceAll(". ", ".\n")} />;
  }
  return <Notice tone="blue" icon="create-outline" message="A typed quantity no longer follows the measurements." />;
}
