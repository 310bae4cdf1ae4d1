import { findJobEstimates } from "../../database/repositories/estimateRepository";
import { estimatesTable, filesTable } from "../../database/tables";
import { assertActionAllowed, isActionAllowed, isCurrentAccepted } from "../../domain/estimates/estimateStatus";
import { assertEstimateReady } from "../../domain/estimates/readiness";
import { listIncludedLineItems } from "../../domain/lineItems/options";
import { RuleError } from "../../utils/RuleError";
import { getCurrentDate, getTimestamp } from "../clock";
import { insertSnapshot } from "../files/insertSnapshot";
import { storeFile } from "../files/storeFile";
import { loadEstimateRecord } from "./getEstimateRecord";

function assertAcceptanceEvidence({ signatureUri, signerName, acceptanceNote }) {
  if (signatureUri && !signerName?.trim()) {
    throw new RuleError(`signerName must not be blank with a signatureUri, received "${signerName}"`, {
      userMessage: "Enter the name of the person signing.",
    });
  }
  if (!signatureUri && !acceptanceNote?.trim()) {
    throw new RuleError(`acceptanceNote must not be blank without a signatureUri, received "${acceptanceNote}"`, {
      userMessage: "Enter a note on how the customer accepted.",
    });
  }
}

function assertHasIncludedLines(record) {
  if (listIncludedLineItems(record).length > 0) return;
  throw new RuleError(`every line of estimate ${record.estimate.id} is in a declined option`, {
    userMessage: "Every option is unticked, so there is no work to accept. Tick one first.",
  });
}

/** `acceptedDate` is stored as a local date, so that it prints the same after the phone changes time zone. */
function insertRecordSnapshot(handle, context, record) {
  const { isLocked, signatureFile, ...recordContent } = record;
  const content = { ...recordContent, acceptedDate: getCurrentDate(context) };
  const photoFileIds = record.photos.flatMap((photo) => [photo.fileId, photo.thumbnailFileId]);
  return insertSnapshot(handle, context, { content, fileIds: [record.business.logoFileId, ...photoFileIds] });
}

/** Replaces the job's accepted estimate, if it has one, and declines its undecided variants. */
async function closeOtherVariants(handle, estimate, decidedDate) {
  const variants = await findJobEstimates(handle, estimate.measurementSetId);
  for (const variant of variants.filter(({ id }) => id !== estimate.id)) {
    if (isCurrentAccepted(variant)) {
      await estimatesTable.update(handle, variant.id, { replacedByEstimateId: estimate.id });
    } else if (isActionAllowed(variant, "decline")) {
      await estimatesTable.update(handle, variant.id, {
        status: "declined",
        declineReason: "otherVariant",
        decidedDate,
      });
    }
  }
}

/**
 * Accepts and locks an estimate. Takes either `signatureUri`, a temporary PNG, with `signerName`, or `acceptanceNote`
 * for an acceptance without a signature.
 */
export async function acceptEstimate(context, { estimateId, signatureUri, signerName, acceptanceNote }) {
  assertAcceptanceEvidence({ signatureUri, signerName, acceptanceNote });
  const signatureFile = signatureUri && (await storeFile(context, { sourceUri: signatureUri, mimeType: "image/png" }));

  await context.database.runTransaction(async (handle) => {
    const record = await loadEstimateRecord(handle, estimateId);
    assertActionAllowed(record.estimate, "accept");
    assertEstimateReady(record);
    assertHasIncludedLines(record);

    const timestamp = getTimestamp(context);
    const decidedDate = getCurrentDate(context);
    if (signatureFile) await filesTable.insert(handle, signatureFile);
    await closeOtherVariants(handle, record.estimate, decidedDate);
    await estimatesTable.update(handle, estimateId, {
      status: "accepted",
      snapshotId: await insertRecordSnapshot(handle, context, record),
      signatureFileId: signatureFile?.id,
      signerName,
      acceptanceNote,
      acceptedAt: timestamp,
      lastActivityAt: timestamp,
      decidedDate,
    });
  });
}
