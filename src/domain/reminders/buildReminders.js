import { addDaysToDate, formatDate, toDateString } from "../../utils/dates";
import { formatQuoteNumber } from "../documentNumbers";
import { BACKUP_DAY_COUNT, EXPIRING_DAY_COUNT, QUIET_DAY_COUNT } from "./reminderKinds";

const addDaysToTimestamp = (timestamp, dayCount) => addDaysToDate(toDateString(timestamp), dayCount);

/** Merges the sent variants of each job into its first variant, with their latest activity and earliest expiry. */
function mergeVariants(sentEstimates) {
  const jobsById = new Map();
  for (const estimate of sentEstimates) {
    const job = jobsById.get(estimate.measurementSetId) ?? { ...estimate };
    if (estimate.lastActivityAt > job.lastActivityAt) job.lastActivityAt = estimate.lastActivityAt;
    if (estimate.validUntil < job.validUntil) job.validUntil = estimate.validUntil;
    jobsById.set(estimate.measurementSetId, job);
  }
  return [...jobsById.values()];
}

function buildJobReminders(job) {
  const quoteNumber = formatQuoteNumber(job.quoteNumber);
  const expiring = {
    id: `expiring:${job.measurementSetId}`,
    kind: "expiring",
    estimateId: job.id,
    dueDate: addDaysToDate(job.validUntil, -EXPIRING_DAY_COUNT),
    title: `${job.customerName}’s quote is about to expire`,
    body: `${quoteNumber} is valid until ${formatDate(job.validUntil, job.currency, "short")}. Follow up or extend it.`,
  };
  const quiet = {
    id: `quiet:${job.measurementSetId}`,
    kind: "quiet",
    estimateId: job.id,
    dueDate: addDaysToTimestamp(job.lastActivityAt, QUIET_DAY_COUNT),
    title: `No word from ${job.customerName}`,
    body: `${quoteNumber} has been quiet for a week or more. A quick call may win it.`,
  };
  return quiet.dueDate <= job.validUntil ? [expiring, quiet] : [expiring];
}

function buildBackupReminder({ lastBackupAt, firstCustomerAt }) {
  return {
    id: "backup",
    kind: "backup",
    dueDate: addDaysToTimestamp(lastBackupAt ?? firstCustomerAt, BACKUP_DAY_COUNT),
    title: "Time to back up",
    body: "Your work is only on this phone. Save a copy somewhere safe.",
  };
}

/**
 * Returns every reminder that currently applies, past or future, ordered by `dueDate`.
 * `sentEstimates` must be ordered by quote number. Without a customer there is no data to back up.
 */
export function buildReminders({ sentEstimates, lastBackupAt, firstCustomerAt, switches }) {
  const reminders = mergeVariants(sentEstimates).flatMap(buildJobReminders);
  if (firstCustomerAt !== null) reminders.push(buildBackupReminder({ lastBackupAt, firstCustomerAt }));
  return reminders
    .filter((reminder) => switches[reminder.kind])
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate));
}
