import { CANCEL_ACTION, showConfirm, showDialog, showPrompt } from "../../components";
import { formatQuoteNumber } from "../../domain/documentNumbers";
import { acceptanceNoteField } from "../../domain/estimates/acceptanceFields";
import { DETAIL_FIELDS } from "../../domain/estimates/detailFields";
import { isChangedSinceSent } from "../../domain/estimates/estimateStatus";
import { addDaysToDate, formatDate } from "../../utils/dates";
import { formatMoney } from "../../utils/money";

const EXTENSION_DAY_COUNTS = [30, 14, 7];

export function confirmFixingProblem({ code, userMessage }) {
  const isUnpriced = code === "unpricedLine";
  return showConfirm({
    title: isUnpriced ? "A line needs a price" : "Nothing to quote yet",
    message: userMessage,
    confirmTitle: isUnpriced ? "Add the price" : "Add lines",
    icon: "pricetag",
  });
}

/** Resolves to the new valid-until date, or null. The days count from today if the current date has passed. */
export function askForValidUntil({ validUntil, currency }, currentDate) {
  const isPast = validUntil < currentDate;
  const actions = EXTENSION_DAY_COUNTS.map((dayCount, index) => {
    const value = addDaysToDate(isPast ? currentDate : validUntil, dayCount);
    const title = `${dayCount} days, to ${formatDate(value, currency, "short")}`;
    return { title, value, variant: index === 0 ? "primary" : "tinted" };
  });
  return showDialog({
    title: "Extend this estimate?",
    message: `It ${isPast ? "was" : "is"} valid until ${formatDate(validUntil, currency, "monthDay")}. Its prices stay the same.`,
    icon: "hourglass",
    tone: "amber",
    actions: [...actions, CANCEL_ACTION],
  });
}

/** Resolves to the value of `includesVariants`, or null. */
export function askForVariantScope({ title, icon, estimate, variantCount }) {
  return showDialog({
    title,
    message: `This job has ${variantCount} variants on offer.`,
    icon,
    tone: "blue",
    actions: [
      { title: `All ${variantCount} variants`, value: true, variant: "primary" },
      {
        title: `Only ${estimate.variantLabel || formatQuoteNumber(estimate.quoteNumber)}`,
        value: false,
        variant: "tinted",
      },
      CANCEL_ACTION,
    ],
  });
}

export function promptAcceptanceNote({ estimate, customer, totals }) {
  const warning = isChangedSinceSent(estimate)
    ? `The copy you sent was for ${formatMoney(estimate.sentTotalCents)}. `
    : "";
  return showPrompt({
    title: "Accept without a signature?",
    message: `${warning}${customer.name} agrees to ${formatMoney(totals.totalCents)}, with the options as they are ticked now. This locks the estimate.`,
    label: "Note",
    initialValue: "Said yes by phone",
    confirmTitle: "Accept",
    schema: acceptanceNoteField,
    icon: "call",
  });
}

export function promptVariantLabel(initialValue) {
  return showPrompt({
    title: "Create a variant",
    message: "It starts as a copy of this estimate, on the same measurements, with its own quote number.",
    label: "Variant name",
    placeholder: "Better, Best, With patio",
    initialValue,
    confirmTitle: "Create",
    schema: DETAIL_FIELDS.variantLabel,
    icon: "git-branch",
  });
}

export function confirmVariantOfLocked({ estimate }) {
  return showConfirm({
    title: `${formatQuoteNumber(estimate.quoteNumber)} is locked`,
    message:
      "An accepted estimate can’t change. A variant copies it under a new quote number, with the same measurements.",
    confirmTitle: "Create variant",
    icon: "lock-closed",
  });
}

export function confirmJobCancellation() {
  return showConfirm({
    title: "Cancel this job?",
    message:
      "It moves to Declined and any invoice is voided. The accepted copy is kept, and payments can be refunded. This can’t be undone.",
    confirmTitle: "Cancel job",
    cancelTitle: "Keep job",
    isDestructive: true,
    icon: "close-circle",
  });
}

export function confirmDraftDeletion({ estimate, customer }) {
  return showConfirm({
    title: `Delete ${formatQuoteNumber(estimate.quoteNumber)}?`,
    message: `This draft for ${customer.name} is deleted with its lines and photos. This can’t be undone.`,
    confirmTitle: "Delete draft",
    isDestructive: true,
    icon: "trash",
  });
}

/** Resolves to "same", "other" or null. */
export function askForDuplicateCustomer({ customer }) {
  return showDialog({
    title: "Who is the new job for?",
    message: "It gets its own copy of the measurements, lines and prices.",
    icon: "copy",
    tone: "blue",
    actions: [
      { title: customer.name, value: "same", variant: "primary" },
      { title: "Another customer", value: "other", variant: "tinted" },
      CANCEL_ACTION,
    ],
  });
}
