import { findPricedContent, findTotalsContent } from "../../database/repositories/estimateContentRepository";
import { findJobEstimates } from "../../database/repositories/estimateRepository";
import { optionGroupsTable } from "../../database/tables";
import { isEstimateOpen } from "../../domain/estimates/estimateStatus";
import { getOptionName } from "../../domain/lineItems/options";
import { assertUnlocked, storeTotals } from "./editEstimate";
import { loadEstimate } from "./getEstimateRecord";

async function listNamedOptions(handle, estimate) {
  const content = { estimate, ...(await findPricedContent(handle, estimate.id)) };
  return content.optionGroups.map((group) => ({ id: group.id, name: getOptionName(content, group) }));
}

/** Finds the options of the same name in the job's other open variants, as `[{ estimate, optionGroupId }]`. */
async function findMatchingOptions(handle, estimate, optionGroupId) {
  const variants = await findJobEstimates(handle, estimate.measurementSetId);
  const otherVariants = variants.filter((variant) => variant.id !== estimate.id && isEstimateOpen(variant));
  if (otherVariants.length === 0) return [];

  const { name } = (await listNamedOptions(handle, estimate)).find(({ id }) => id === optionGroupId);
  const matches = [];
  for (const variant of otherVariants) {
    const option = (await listNamedOptions(handle, variant)).find((candidate) => candidate.name === name);
    if (option) matches.push({ estimate: variant, optionGroupId: option.id });
  }
  return matches;
}

/**
 * A tick changes no line and no scope text, so it skips the loading and the checks of `editEstimate`. With
 * `includesVariants` it applies to the whole job, so that the totals of its variants stay comparable.
 */
export function setOptionAccepted(context, { estimateId, optionGroupId, isAccepted, includesVariants = false }) {
  return context.database.runTransaction(async (handle) => {
    const estimate = await loadEstimate(handle, estimateId);
    assertUnlocked(estimate);
    const matches = includesVariants ? await findMatchingOptions(handle, estimate, optionGroupId) : [];
    for (const target of [{ estimate, optionGroupId }, ...matches]) {
      await optionGroupsTable.update(handle, target.optionGroupId, { isAccepted });
      const content = await findTotalsContent(handle, target.estimate.id);
      await storeTotals(handle, context, { estimate: target.estimate, content });
    }
  });
}
