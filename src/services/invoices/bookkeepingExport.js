import { countInvoicesIssuedBetween, findInvoicesIssuedBetween } from "../../database/repositories/invoiceRepository";
import { countPaymentsDatedBetween, findPaymentsDatedBetween } from "../../database/repositories/paymentRepository";
import { serializeInvoicesCsv, serializePaymentsCsv } from "../../domain/invoices/bookkeepingCsv";
import { isAllTime } from "../../domain/reports/dateRange";
import { shareCsv } from "../shareCsv";

function formatFileName(noun, dateRange) {
  return isAllTime(dateRange) ? `${noun} all time` : `${noun} ${dateRange.startDate} to ${dateRange.endDate}`;
}

export function countExportRows(context, dateRange) {
  return context.database.runQuery(async (handle) => ({
    invoiceCount: await countInvoicesIssuedBetween(handle, dateRange),
    paymentCount: await countPaymentsDatedBetween(handle, dateRange),
  }));
}

export async function exportInvoicesCsv(context, dateRange) {
  const invoices = await context.database.runQuery((handle) => findInvoicesIssuedBetween(handle, dateRange));
  const fileName = formatFileName("Invoices", dateRange);
  await shareCsv(context, { csv: serializeInvoicesCsv(invoices), fileName, dialogTitle: "Export invoices" });
}

export async function exportPaymentsCsv(context, dateRange) {
  const payments = await context.database.runQuery((handle) => findPaymentsDatedBetween(handle, dateRange));
  const fileName = formatFileName("Payments", dateRange);
  await shareCsv(context, { csv: serializePaymentsCsv(payments), fileName, dialogTitle: "Export payments" });
}
