import { findBusinessProfile } from "../../database/repositories/businessProfileRepository";
import { findPricedContent } from "../../database/repositories/estimateContentRepository";
import { findMeasurements } from "../../database/repositories/measurementRepository";
import { findEstimatePhotos } from "../../database/repositories/photoRepository";
import { customersTable, estimatesTable, filesTable, snapshotsTable } from "../../database/tables";
import { calculateEstimateTotals } from "../../domain/estimates/calculateEstimateTotals";
import { assertFound } from "../assertFound";

export async function loadEstimate(handle, estimateId) {
  const estimate = await estimatesTable.findById(handle, estimateId);
  assertFound(estimate, { estimateId }, "This estimate has been deleted.");
  return estimate;
}

async function loadLiveContent(handle, estimate) {
  const pricedContent = await findPricedContent(handle, estimate.id);
  return {
    ...pricedContent,
    business: await findBusinessProfile(handle),
    customer: await customersTable.findById(handle, estimate.customerId),
    measurements: await findMeasurements(handle, estimate.measurementSetId),
    photos: await findEstimatePhotos(handle, estimate.id),
    totals: calculateEstimateTotals({ estimate, ...pricedContent }),
  };
}

/** Returns an estimate with everything that it displays and prints. After acceptance that is its snapshot. */
export async function loadEstimateRecord(handle, estimateId) {
  const estimate = await loadEstimate(handle, estimateId);
  if (estimate.snapshotId === null) {
    return { ...(await loadLiveContent(handle, estimate)), estimate, signatureFile: null, isLocked: false };
  }
  const { content } = await snapshotsTable.findById(handle, estimate.snapshotId);
  const signatureFile = estimate.signatureFileId && (await filesTable.findById(handle, estimate.signatureFileId));
  // The content fields of the live row cannot change after acceptance; its status fields can.
  return { ...content, estimate, signatureFile, isLocked: true };
}

export function getEstimateRecord({ database }, { estimateId }) {
  return database.runQuery((handle) => loadEstimateRecord(handle, estimateId));
}
