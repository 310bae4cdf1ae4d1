import { findBusinessProfile } from "../../database/repositories/businessProfileRepository";
import { allocateNumber } from "../../database/repositories/counterRepository";
import { estimatesTable, measurementSetsTable } from "../../database/tables";
import { NO_AMOUNT } from "../../domain/pricing/calculateTotals";
import { addDaysToDate } from "../../utils/dates";
import { getCurrentDate, getTimestamp } from "../clock";

/** Starts a job for a customer and returns its `measurementSetId`. */
export async function insertMeasurementSet(handle, context, customerId) {
  const id = context.device.ids.createId();
  await measurementSetsTable.insert(handle, { id, customerId, createdAt: getTimestamp(context) });
  return id;
}

/**
 * Inserts a draft with the next quote number and the profile's defaults, and returns its id. `fields` holds
 * `customerId`, `measurementSetId` and any overrides.
 */
export async function insertDraftEstimate(handle, context, fields) {
  const profile = await findBusinessProfile(handle);
  const id = context.device.ids.createId();
  const issueDate = getCurrentDate(context);
  const timestamp = getTimestamp(context);
  await estimatesTable.insert(handle, {
    id,
    quoteNumber: await allocateNumber(handle, "quote"),
    status: "draft",
    unitSystem: profile.unitSystem,
    currency: profile.currency,
    taxes: profile.taxes,
    discount: NO_AMOUNT,
    fuel: NO_AMOUNT,
    deposit: profile.depositPercent === "0" ? NO_AMOUNT : { mode: "percent", percent: profile.depositPercent },
    paymentTerms: profile.paymentTerms,
    warranty: profile.warranty,
    issueDate,
    validUntil: addDaysToDate(issueDate, profile.validDays),
    lastActivityAt: timestamp,
    createdAt: timestamp,
    ...fields,
  });
  return id;
}

/** Returns the id of the new estimate. */
export function createEstimate(context, { customerId }) {
  return context.database.runTransaction(async (handle) => {
    const measurementSetId = await insertMeasurementSet(handle, context, customerId);
    return insertDraftEstimate(handle, context, { customerId, measurementSetId });
  });
}
