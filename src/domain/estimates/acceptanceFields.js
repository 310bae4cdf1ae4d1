import { z } from "zod";

import { textField } from "../fields";

export const signerSchema = z.object({ signerName: textField({ requiredMessage: "Enter your name" }) });

export const acceptanceNoteField = textField({ requiredMessage: "Enter a note on how they said yes", maxLength: 500 });
