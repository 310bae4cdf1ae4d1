import { profileSchema } from "../business/profileForm";
import { createTextField } from "../fields";

/** The schemas of an estimate's typed details, by column. */
export const DETAIL_FIELDS = {
  title: createTextField({ maxLength: 120 }),
  variantLabel: createTextField({ maxLength: 40 }),
  // Room for the generated text of an estimate with the most lines.
  scopeText: createTextField({ maxLength: 100_000 }),
  paymentTerms: profileSchema.shape.paymentTerms,
  warranty: profileSchema.shape.warranty,
};
