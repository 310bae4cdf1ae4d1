import { formatDate } from "../../utils/dates";
import { formatMoney } from "../../utils/money";
import { joinDetails, joinWithAnd } from "../../utils/text";
import { html } from "../html";
import { renderLetterhead, renderSummaryRow } from "../letterhead";
import { renderAmountTable, renderTotals } from "../tables";
import { renderCallout, renderTextBlock } from "../textBlocks";

export function formatEstimateTitle({ title, variantLabel }) {
  return joinDetails([title, variantLabel]);
}

function listRequiredRows({ priceDetail, sections, fees, requiredCents }) {
  const rows = [
    ...sections.map(({ label, subtotalCents }) => ({ label, amountCents: subtotalCents })),
    ...fees.map(({ name, amountCents }) => ({ label: name, amountCents })),
  ];
  if (priceDetail !== "single" || rows.length === 0) return rows;
  return [{ label: "All work as described", amountCents: requiredCents }];
}

function toOptionRow({ name, isAccepted, amountCents, discountCents }) {
  return {
    label: isAccepted ? name : `${name} (not included)`,
    detail: discountCents > 0 && `A discount of ${formatMoney(discountCents)} applies with this option`,
    amountCents,
    isAccepted,
  };
}

function listClosingRows({ totalRows, totalCents, deposit }) {
  const rows = [...totalRows, { label: "Total", amountCents: totalCents, emphasis: "total" }];
  if (!deposit) return rows;
  const label = deposit.percent ? `Deposit due (${deposit.percent}%)` : "Deposit due";
  return [...rows, { label, amountCents: deposit.amountCents, emphasis: "strong" }];
}

function renderSignature(acceptance, currency) {
  const markText = acceptance?.isSigned ? "Signed on screen" : "Accepted without a signature";
  const mark = acceptance?.signatureDataUri
    ? html`<img src="${acceptance.signatureDataUri}" alt="Signature" />`
    : acceptance && html`<span class="muted">${markText}</span>`;

  return html`<div class="signature">
    <div class="signer">
      <div class="line">${mark}</div>
      Accepted by ${acceptance?.signerName}
    </div>
    <div class="date">
      <div class="line">${acceptance && formatDate(acceptance.date, currency, "long")}</div>
      Date
    </div>
  </div>`;
}

function formatContentsNote(partTitles) {
  if (partTitles.length === 0) return null;
  const [firstTitle, ...otherTitles] = partTitles;
  const contents = joinWithAnd([firstTitle, ...otherTitles.map((title) => title.toLowerCase())]);
  return `${contents} follow.`;
}

/** The offer on one page: who, what, how much, the terms and the signature. `partTitles` name what follows it. */
export function renderCoverPage({ business, logoDataUri, customer, presentation, acceptance, partTitles }) {
  const { currency } = presentation;
  const letterhead = renderLetterhead({
    business,
    logoDataUri,
    heading: "Estimate",
    number: presentation.quoteNumber,
    stamp: presentation.isDraft && "Draft",
  });
  const summaryRow = renderSummaryRow({
    customerLabel: "Prepared for",
    customer,
    facts: [
      { label: "Date", value: formatDate(presentation.issueDate, currency, "long") },
      { label: "Valid until", value: formatDate(presentation.validUntil, currency, "long") },
    ],
    amountLabel: "Total",
    amountCents: presentation.totalCents,
  });
  const terms = [
    renderTextBlock({ label: "Payment terms", text: presentation.paymentTerms }),
    presentation.deposit && renderTextBlock({ label: "How to pay the deposit", text: business.paymentInstructions }),
    renderTextBlock({ label: "Plant warranty", text: presentation.warranty }),
  ];
  const blocks = [
    letterhead,
    summaryRow,
    renderCallout({ title: formatEstimateTitle(presentation), text: presentation.scopeText }),
    renderTextBlock({ label: "Revision", text: presentation.revisionNote }),
    renderAmountTable({ label: "Work", rows: listRequiredRows(presentation) }),
    renderAmountTable({ label: "Options", rows: presentation.options.map(toOptionRow) }),
    renderTotals({ aside: terms, rows: listClosingRows(presentation) }),
  ];
  const draftNote = html`<p class="block strong">This draft is not fully priced and cannot be accepted yet.</p>`;

  return html`<div class="offer">${blocks}</div>
    <div class="acceptance unbreakable">
      ${presentation.isDraft ? draftNote : renderSignature(acceptance, currency)}
      <p class="note">${formatContentsNote(partTitles)}</p>
    </div>`;
}
