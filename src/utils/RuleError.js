/** A refusal by a business rule. `message` is for developers; `userMessage` is shown on screen. */
export class RuleError extends Error {
  constructor(message, { userMessage, code = null, cause }) {
    super(message, { cause });
    this.name = "RuleError";
    this.userMessage = userMessage;
    this.code = code;
  }
}
