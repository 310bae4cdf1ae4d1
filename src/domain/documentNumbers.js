function formatDocumentNumber(prefix, number) {
  return `${prefix}-${String(number).padStart(4, "0")}`;
}

export function formatQuoteNumber(quoteNumber) {
  return formatDocumentNumber("Q", quoteNumber);
}

export function formatInvoiceNumber(invoiceNumber) {
  return formatDocumentNumber("INV", invoiceNumber);
}
