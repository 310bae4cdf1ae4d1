import { RuleError } from "../../../utils/RuleError";

/** A fault in one row, or in the whole file when it is thrown before any row is read. */
export class CsvError extends RuleError {
  constructor(message, userMessage) {
    super(message, { userMessage });
  }
}
