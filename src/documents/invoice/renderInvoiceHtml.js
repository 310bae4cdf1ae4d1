import { formatInvoiceNumber, formatQuoteNumber } from "../../domain/documentNumbers";
import { getSignedAmountCents, sumReceivedCents } from "../../domain/invoices/account";
import { formatPaymentMethod, PAYMENT_KIND_LABELS } from "../../domain/invoices/payments";
import { formatDate } from "../../utils/dates";
import { renderDocument } from "../documentShell";
import { html } from "../html";
import { renderLetterhead, renderSummaryRow } from "../letterhead";
import { renderAmountTable, renderTotals } from "../tables";
import { renderCallout, renderTextBlock } from "../textBlocks";
import { renderWorkTables } from "./workTables";

const STAMPS = { paid: "Paid", void: "Void" };

function getOutstandingRow({ balanceCents, excessCents }) {
  return excessCents > 0
    ? { label: "Refund due", amountCents: excessCents }
    : { label: "Balance due", amountCents: balanceCents };
}

/** The total, what is deducted from it, and the rest. Each kind of payment is one row. */
function listClosingRows(record) {
  const { invoice, work, payments } = record;
  const sumKind = (kind) => sumReceivedCents(payments.filter((payment) => payment.kind === kind));
  const deductionRows = [
    { label: "Voided", amountCents: invoice.status === "void" ? -invoice.totalCents : 0 },
    { label: "Deposit received", amountCents: -sumKind("deposit") },
    { label: "Payments received", amountCents: -sumKind("payment") },
    { label: "Refunded", amountCents: -sumKind("refund") },
  ];
  return [
    ...work.totalRows,
    { label: `Total (${invoice.currency})`, amountCents: invoice.totalCents, emphasis: "strong" },
    ...deductionRows.filter((row) => row.amountCents !== 0),
    { ...getOutstandingRow(record), emphasis: "total" },
  ];
}

function toPaymentRow(payment) {
  const { kind, date, method, currency } = payment;
  return {
    label: [formatDate(date, currency, "long"), PAYMENT_KIND_LABELS[kind], formatPaymentMethod(method, currency)].join(
      " · ",
    ),
    amountCents: getSignedAmountCents(payment),
  };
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
  const { invoice, business, customer, work, payments } = record;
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
    renderAmountTable({ label: "Payments", rows: payments.map(toPaymentRow) }),
  ];
  return renderDocument({ title, paperSize: business.paperSize, body: html`${blocks}` });
}
