import { z } from "zod";

import { createTextField } from "../fields";

export const signerSchema = z.object({ signerName: createTextField({ requiredMessage: "Enter your name" }) });

export const acceptanceNoteField = createTextField({
  requiredMessage: "Enter a note on how they said yes",
  maxLength: 500,
});
