import { profileSchema } from "../business/profileForm";
import { textField } from "../fields";

/** The schemas of an estimate's typed details, by column. */
export const DETAIL_FIELDS = {
  title: textField({ maxLength: 120 }),
  variantLabel: textField({ maxLength: 40 }),
  // Room for the generated text of an estimate with the most lines.
  scopeText: textField({ maxLength: 100_000 }),
  paymentTerms: profileSchema.shape.paymentTerms,
  warranty: profileSchema.shape.warranty,
};
