import { serializeCsv } from "../../utils/csv";
import { formatMoneyInput, sumCents } from "../../utils/money";
import { formatInvoiceNumber, formatQuoteNumber } from "../documentNumbers";
import { getSignedAmountCents } from "./account";
import { getChargedCents } from "./invoiceStatus";
import { formatPaymentMethod, PAYMENT_KIND_LABELS } from "./payments";

const INVOICE_STATUS_LABELS = { open: "Open", paid: "Paid", void: "Void" };

const formatAmount = (cents) => `${cents < 0 ? "-" : ""}${formatMoneyInput(Math.abs(cents))}`;

// A void invoice keeps its row, so that no number is missing, but charges nothing, so that columns can be summed.
function sumTaxCents(invoice, isIncluded = () => true) {
  return invoice.status === "void" ? 0 : sumCents(invoice.taxAmounts.filter(isIncluded));
}

/** Each column is `[heading, getCell]`. */
function serializeColumns(columns, items) {
  const rows = items.map((item) => columns.map(([, getCell]) => getCell(item)));
  return serializeCsv([columns.map(([heading]) => heading), ...rows]);
}

const INVOICE_NUMBER_COLUMN = ["Invoice", ({ invoiceNumber }) => invoiceNumber && formatInvoiceNumber(invoiceNumber)];
const QUOTE_NUMBER_COLUMN = ["Quote", ({ quoteNumber }) => quoteNumber && formatQuoteNumber(quoteNumber)];

export function serializeInvoicesCsv(invoices) {
  const taxNames = [...new Set(invoices.flatMap((invoice) => invoice.taxAmounts.map((tax) => tax.name)))];
  const taxColumns = taxNames.map((name) => [
    `Tax: ${name}`,
    (invoice) => formatAmount(sumTaxCents(invoice, (tax) => tax.name === name)),
  ]);
  const columns = [
    INVOICE_NUMBER_COLUMN,
    ["Date", (invoice) => invoice.issueDate],
    ["Due date", (invoice) => invoice.dueDate],
    ["Status", (invoice) => INVOICE_STATUS_LABELS[invoice.status]],
    ["Customer", (invoice) => invoice.customerName],
    ["Description", (invoice) => invoice.title],
    QUOTE_NUMBER_COLUMN,
    ["Contract month", (invoice) => invoice.periodMonth],
    ["Currency", (invoice) => invoice.currency],
    ["Before tax", (invoice) => formatAmount(getChargedCents(invoice) - sumTaxCents(invoice))],
    ...taxColumns,
    ["Total", (invoice) => formatAmount(getChargedCents(invoice))],
    ["Received", (invoice) => formatAmount(invoice.receivedCents)],
    ["Balance", (invoice) => formatAmount(getChargedCents(invoice) - invoice.receivedCents)],
  ];
  return serializeColumns(columns, invoices);
}

export function serializePaymentsCsv(payments) {
  const columns = [
    ["Date", (payment) => payment.date],
    ["Type", (payment) => PAYMENT_KIND_LABELS[payment.kind]],
    ["Customer", (payment) => payment.customerName],
    INVOICE_NUMBER_COLUMN,
    QUOTE_NUMBER_COLUMN,
    ["Method", (payment) => formatPaymentMethod(payment.method, payment.currency)],
    ["Currency", (payment) => payment.currency],
    ["Amount", (payment) => formatAmount(getSignedAmountCents(payment))],
    ["Note", (payment) => payment.note],
  ];
  return serializeColumns(columns, payments);
}
