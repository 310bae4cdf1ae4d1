import { formatByteCount } from "../../utils/byteCount";
import { RuleError } from "../../utils/RuleError";

const USER_MESSAGES = {
  notBackup: "This file isn’t a Spadework backup. Look for a zip file named “Spadework backup” with a date.",
  damaged:
    "This backup is incomplete or was changed after it was made. Copy it to this phone again, or choose an earlier one.",
  newerBackup: "This backup was made by a newer Spadework. Update the app, then try again.",
  tooManyEntries: "This file holds more than 200,000 items, which is more than Spadework can restore.",
  copyMismatch: "The saved copy doesn’t match your records, so it was removed. Try again, or choose another folder.",
  cancelled: "Cancelled.",
};

/** `code` is a key of USER_MESSAGES. */
export function createBackupError(code, message, cause) {
  return new RuleError(message, { userMessage: USER_MESSAGES[code], code, cause });
}

export function assertEnoughStorage({ requiredByteCount, freeByteCount }) {
  if (requiredByteCount <= freeByteCount) return;
  const shortfall = formatByteCount(requiredByteCount - freeByteCount);
  throw new RuleError(`requiredByteCount ${requiredByteCount} exceeds freeByteCount ${freeByteCount}`, {
    userMessage: `There isn’t enough room on this phone. Free up about ${shortfall}, then try again.`,
    code: "insufficientStorage",
  });
}
