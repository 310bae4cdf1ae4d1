import { formatDate } from "../../utils/dates";
import { formatMoney } from "../../utils/money";
import { joinWithAnd } from "../../utils/text";
import { composeDocumentEmail } from "../documentEmail";

function composeMessage(variants) {
  const [{ presentation, acceptance }] = variants;
  const { title, totalCents, validUntil, currency, isDraft } = presentation;
  const job = title ? ` for “${title}”` : "";

  if (variants.length > 1) return `Attached are ${variants.length} choices${job}, compared on the first page.`;
  if (isDraft) return `Attached is a draft of your estimate${job}.`;
  const total = formatMoney(totalCents);
  if (acceptance) return `Attached is your copy of the accepted estimate${job}. The total is ${total}.`;
  const date = formatDate(validUntil, currency, "long");
  return `Attached is your estimate${job}. The total is ${total}, and the price is valid until ${date}.`;
}

export function composeEstimateEmail({ business, customer, variants }) {
  const quoteNumbers = joinWithAnd(variants.map(({ presentation }) => presentation.quoteNumber));
  const subject = `${variants.length > 1 ? "Estimates" : "Estimate"} ${quoteNumbers} from ${business.name}`;
  const revisionNote = variants.length === 1 && variants[0].presentation.revisionNote;
  const message = [composeMessage(variants), revisionNote].filter(Boolean).join(" ");
  return composeDocumentEmail({ business, customer, subject, message });
}
