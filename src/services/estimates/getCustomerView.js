import { findJobEstimates } from "../../database/repositories/estimateRepository";
import { buildEstimatePresentation } from "../../domain/estimates/buildEstimatePresentation";
import { listDifferenceRows, listOptionDifferenceRows } from "../../domain/estimates/compareVariants";
import { isOnOffer } from "../../domain/estimates/estimateStatus";
import { listWorkRows } from "../../domain/estimates/listWorkRows";
import { describeRevision, formatVariantName } from "../../domain/estimates/variants";
import { listIncludedLineItems } from "../../domain/lineItems/options";
import { getCurrentDate } from "../clock";
import { loadEstimateRecord } from "./getEstimateRecord";

/** Returns `presentation` and those of its job's other variants that could be signed today, by quote number. */
async function loadOfferedPresentations(handle, context, variants, presentation) {
  const presentations = [];
  for (const variant of variants) {
    if (variant.id === presentation.estimateId) {
      presentations.push(presentation);
    } else if (isOnOffer(variant, getCurrentDate(context))) {
      const variantPresentation = buildEstimatePresentation(await loadEstimateRecord(handle, variant.id));
      if (!variantPresentation.isDraft) presentations.push(variantPresentation);
    }
  }
  return presentations;
}

/** Returns the only data that Present and Sign receive. It holds no costs, notes or other customers. */
export function getCustomerView(context, { estimateId }) {
  return context.database.runQuery(async (handle) => {
    const record = await loadEstimateRecord(handle, estimateId);
    const { name, logoPath, licenseNumber, insurer } = record.business;
    const presentation = buildEstimatePresentation(record);
    const variants = await findJobEstimates(handle, record.estimate.measurementSetId);
    const offered = await loadOfferedPresentations(handle, context, variants, presentation);
    // The required work is returned as `workRows`.
    const { sections, fees, ...terms } = presentation;
    return {
      ...terms,
      business: { name, logoPath, isLicensed: licenseNumber !== "", isInsured: insurer !== "" },
      customerName: record.customer.name,
      revisionNote: describeRevision(record.estimate, variants),
      hasIncludedLines: listIncludedLineItems(record).length > 0,
      taxName: record.estimate.taxes.length === 1 ? record.estimate.taxes[0].name : "Tax",
      workRows: listWorkRows(presentation),
      photos: record.photos,
      variants: offered.map((variant, index) => ({
        id: variant.estimateId,
        name: formatVariantName(variant, index),
        totalCents: variant.totalCents,
      })),
      variantDifferences:
        offered.length > 1 ? [...listDifferenceRows(offered), ...listOptionDifferenceRows(offered)] : [],
    };
  });
}
