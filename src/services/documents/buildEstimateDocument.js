import { findJobEstimates } from "../../database/repositories/estimateRepository";
import { customersTable } from "../../database/tables";
import { composeEstimateEmail } from "../../documents/estimate/estimateEmail";
import { renderEstimateHtml } from "../../documents/estimate/renderEstimateHtml";
import { buildEstimatePresentation } from "../../domain/estimates/buildEstimatePresentation";
import { isOnOffer } from "../../domain/estimates/estimateStatus";
import { findReadinessProblem } from "../../domain/estimates/readiness";
import { describeRevision } from "../../domain/estimates/variants";
import { getCurrentDate } from "../clock";
import { loadEstimateRecord } from "../estimates/getEstimateRecord";
import { readImageDataUri } from "./readImageDataUri";

async function loadRecords(handle, context, { estimateId, includesVariants }) {
  const record = await loadEstimateRecord(handle, estimateId);
  if (!includesVariants || record.isLocked) return [record];

  const records = [];
  for (const variant of await findJobEstimates(handle, record.estimate.measurementSetId)) {
    const isIncluded = variant.id === estimateId || isOnOffer(variant, getCurrentDate(context));
    if (isIncluded) records.push(await loadEstimateRecord(handle, variant.id));
  }
  return records.filter((variant) => variant.estimate.id === estimateId || findReadinessProblem(variant) === null);
}

async function buildAcceptance(context, { estimate, signatureFile, acceptedDate }) {
  return {
    signerName: estimate.signerName,
    date: acceptedDate,
    isSigned: signatureFile !== null,
    signatureDataUri: await readImageDataUri(context, signatureFile?.relativePath),
  };
}

async function buildVariant(context, record) {
  const { estimate, isLocked } = record;
  const variants = await context.database.runQuery((handle) => findJobEstimates(handle, estimate.measurementSetId));
  const presentation = { ...buildEstimatePresentation(record), revisionNote: describeRevision(estimate, variants) };
  return { presentation, acceptance: isLocked ? await buildAcceptance(context, record) : null };
}

/** Variants start as copies, so an image that several of them show is embedded once. */
async function embedPhotos(context, records) {
  const photosByFileId = new Map(records.flatMap(({ photos }) => photos.map((photo) => [photo.fileId, photo])));
  const embeddedPhotos = [];
  for (const { kind, caption, relativePath } of photosByFileId.values()) {
    embeddedPhotos.push({ kind, caption, dataUri: await readImageDataUri(context, relativePath) });
  }
  return embeddedPhotos.filter(({ dataUri }) => dataUri !== null);
}

/**
 * Builds the document that `sendDocument.js` prints. `includesVariants` adds the job's other open, fully priced
 * variants and a comparison; `isFirstPageOnly` leaves out the later pages, which hold the lines and photos.
 */
export async function buildEstimateDocument(
  context,
  { estimateId, includesVariants = false, isFirstPageOnly = false },
) {
  const records = await context.database.runQuery((handle) =>
    loadRecords(handle, context, { estimateId, includesVariants }),
  );
  const [{ business, customer, measurements }] = records;
  // A snapshot holds the customer as they were at signing, but the email goes to their current address.
  const recipient = await context.database.runQuery((handle) => customersTable.findById(handle, customer.id));
  const variants = await Promise.all(records.map((record) => buildVariant(context, record)));
  const quoteNumbers = variants.map(({ presentation }) => presentation.quoteNumber);
  const numberRange = quoteNumbers.length > 1 ? `${quoteNumbers[0]} to ${quoteNumbers.at(-1)}` : quoteNumbers[0];
  const fileName = `${numberRange} ${customer.name}`;

  const html = renderEstimateHtml({
    title: fileName,
    business,
    logoDataUri: await readImageDataUri(context, business.logoPath),
    customer,
    variants,
    measurements,
    photos: isFirstPageOnly ? [] : await embedPhotos(context, records),
    isFirstPageOnly,
  });
  return {
    html,
    paperSize: business.paperSize,
    fileName,
    email: composeEstimateEmail({ business, customer: recipient, variants }),
  };
}
