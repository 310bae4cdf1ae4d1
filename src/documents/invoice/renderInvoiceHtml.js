import { formatInvoiceNumber, formatQuoteNumber } from "../../domain/documentNumbers";
import { getSignedAmountCents } from "../../domain/invoices/account";
import { formatPaymentMethod, PAYMENT_KIND_LABELS } from "../../domain/invoices/payments";
import { formatDate } from "../../utils/dates";
import { renderDocument } from "../documentShell";
import { html } from "../html";
import { renderLetterhead, renderSummaryRow } from "../letterhead";
import { renderTotals } from "../tables";
import { renderCallout, renderTextBlock } from "../textBlocks";
import { renderWorkTables } from "./workTables";

const STAMPS = { paid: "Paid", void: "Void" };

function getOutstandingRow({ balanceCents, excessCents }) {
  return excessCents > 0
    ? { label: "Refund due", amountCents: excessCents }
    : { label: "Balance due", amountCents: balanceCents };
}

function toDeductionRow(payment) {
  const { kind, date, method, currency } = payment;
  const methodText = formatPaymentMethod(method, currency).toLowerCase();
  return {
    label: `${PAYMENT_KIND_LABELS[kind]}, ${formatDate(date, currency)} (${methodText})`,
    amountCents: -getSignedAmountCents(payment),
  };
}

function listClosingRows(record) {
  const { invoice, work, payments } = record;
  return [
    ...work.totalRows,
    { label: `Total (${invoice.currency})`, amountCents: invoice.totalCents, emphasis: "strong" },
    ...(invoice.status === "void" ? [{ label: "Voided", amountCents: -invoice.totalCents }] : []),
    ...payments.map(toDeductionRow),
    { ...getOutstandingRow(record), emphasis: "total" },
  ];
}

function renderTerms({ invoice, business, work }) {
  if (invoice.status !== "open") return null;
  const dueDate = formatDate(invoice.dueDate, invoice.currency, "long");
  const request = `Please pay by ${dueDate} and quote ${formatInvoiceNumber(invoice.invoiceNumber)}.`;
  return [
    renderTextBlock({ label: "How to pay", text: [business.paymentInstructions, request].filter(Boolean).join("\n") }),
    renderTextBlock({ label: "Payment terms", text: work.paymentTerms }),
  ];
}

/** Renders the result of `getInvoiceRecord`, plus a document `title` and `logoDataUri`. */
export function renderInvoiceHtml({ title, logoDataUri, ...record }) {
  const { invoice, business, customer, work } = record;
  const outstandingRow = getOutstandingRow(record);
  const blocks = [
    renderLetterhead({
      business,
      logoDataUri,
      heading: business.invoiceTitle,
      number: formatInvoiceNumber(invoice.invoiceNumber),
      stamp: STAMPS[invoice.status],
    }),
    renderSummaryRow({
      customerLabel: "Bill to",
      customer,
      facts: [
        { label: "Date", value: formatDate(invoice.issueDate, invoice.currency, "long") },
        { label: "Due date", value: formatDate(invoice.dueDate, invoice.currency, "long") },
      ],
      amountLabel: outstandingRow.label,
      amountCents: outstandingRow.amountCents,
    }),
    renderCallout({
      title: invoice.title,
      text: invoice.quoteNumber && `For the work accepted in estimate ${formatQuoteNumber(invoice.quoteNumber)}.`,
    }),
    renderWorkTables(work),
    renderTotals({ aside: renderTerms(record), rows: listClosingRows(record) }),
  ];
  return renderDocument({ title, paperSize: business.paperSize, body: html`${blocks}` });
}
