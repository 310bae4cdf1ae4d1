import { z } from "zod";

import { formatMoneyInput } from "../../utils/money";
import { createMoneyField, createTextField } from "../fields";
import { EXTRA_FEE_LABELS } from "./extraFee";
import { OPTION_SHAPE, toOptionFormValues } from "./options";

export const extraFeeSchema = z.object({
  ...OPTION_SHAPE,
  kind: z.enum(Object.keys(EXTRA_FEE_LABELS)),
  description: createTextField(),
  amountCents: createMoneyField(),
});

export function toExtraFeeFormValues({ kind, description = "", amountCents = null, optionGroupId }, optionGroups) {
  return {
    ...toOptionFormValues(optionGroups, optionGroupId),
    kind,
    description,
    amountCents: formatMoneyInput(amountCents),
  };
}
