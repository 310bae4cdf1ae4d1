import { findTotalsContent } from "../../database/repositories/estimateContentRepository";
import { estimatesTable } from "../../database/tables";
import { generateScopeText } from "../../domain/scope/generateScopeText";
import { RuleError } from "../../utils/RuleError";
import { getCurrentDate } from "../clock";
import { assertUnlocked, editEstimate, storeTotals } from "../estimates/editEstimate";
import { loadEstimate } from "../estimates/getEstimateRecord";
import { getEstimateRow } from "./getEstimateRow";

const TEXT_COLUMNS = ["title", "variantLabel", "scopeText", "paymentTerms", "warranty"];
const EDITABLE_COLUMNS = [...TEXT_COLUMNS, "deposit", "validUntil", "priceDetail", "fuel", "taxes"];

function assertEditableChanges(changes, currentDate) {
  const otherColumn = Object.keys(changes).find((column) => !EDITABLE_COLUMNS.includes(column));
  if (otherColumn) throw new RangeError(`changes may hold ${EDITABLE_COLUMNS.join(", ")}; received ${otherColumn}`);
  if (changes.validUntil < currentDate) {
    throw new RuleError(`validUntil ${changes.validUntil} is before currentDate ${currentDate}`, {
      userMessage: "That day has passed. Choose today or a later day.",
    });
  }
}

/** It runs for each typed key and changes no line, so it skips the loading and the checks of `editEstimate`. */
export function updateEstimateDetails(context, { estimateId, changes }) {
  async function applyChanges(handle) {
    const estimate = await loadEstimate(handle, estimateId);
    assertUnlocked(estimate);
    assertEditableChanges(changes, getCurrentDate(context));
    const isScopeChanged = changes.scopeText !== undefined && changes.scopeText !== estimate.scopeText;
    const isScopeEdited = isScopeChanged ? changes.scopeText !== "" : estimate.isScopeEdited;
    const isExtended = estimate.status === "expired" && changes.validUntil !== undefined;
    const statusChanges = isExtended ? { status: "sent", decidedDate: null } : {};
    const content = await findTotalsContent(handle, estimateId);
    await storeTotals(handle, context, { estimate, content, changes: { ...changes, ...statusChanges, isScopeEdited } });
  }
  // Text is saved at each key, but it changes no total, so the screen reloads only when typing pauses.
  const isText = Object.keys(changes).every((column) => TEXT_COLUMNS.includes(column));
  return context.database.runTransaction(applyChanges, { notification: isText ? "debounced" : "immediate" });
}

/** A fixed discount with an `optionGroupId` applies only while that option is ticked. */
export function setDiscount(context, { estimateId, discount, optionGroupId = null }) {
  return editEstimate(context, estimateId, (handle, record) => {
    const isConditional = discount.mode === "fixed" && optionGroupId !== null;
    const discountOptionGroupId = isConditional ? getEstimateRow(record.optionGroups, optionGroupId).id : null;
    return estimatesTable.update(handle, estimateId, { discount, discountOptionGroupId });
  });
}

/** Replaces the scope of work with text generated from the priced lines. */
export function generateScope(context, { estimateId }) {
  return editEstimate(context, estimateId, (handle, record) => {
    const scopeText = generateScopeText(record);
    if (scopeText === "") {
      throw new RuleError(`estimate ${estimateId} has no priced line`, {
        userMessage: "The scope is written from your priced lines. Add or price a line first.",
      });
    }
    return estimatesTable.update(handle, estimateId, { scopeText, isScopeEdited: false });
  });
}
