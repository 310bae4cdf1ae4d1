import { paymentsTable } from "../tables";

/** Exactly one of `measurementSetId` and `invoiceId` is null. */
export function findOwnerPayments(handle, { measurementSetId, invoiceId }) {
  return paymentsTable.findAll(handle, "WHERE measurementSetId = ? OR invoiceId = ? ORDER BY date, rowid", [
    measurementSetId,
    invoiceId,
  ]);
}

export async function moveInvoicePayments(handle, { fromInvoiceId, toInvoiceId }) {
  await handle.run("UPDATE payments SET invoiceId = ? WHERE invoiceId = ?", [toInvoiceId, fromInvoiceId]);
}

/** Each payment with its customer, the invoice that it counts toward, and the job's most recently accepted quote. */
export function findPaymentsDatedBetween(handle, { startDate, endDate }) {
  return handle.getAll(
    `SELECT payments.*, customers.name AS customerName, estimates.quoteNumber,
       coalesce(contractInvoices.invoiceNumber, jobInvoices.invoiceNumber) AS invoiceNumber
     FROM payments
     LEFT JOIN invoices AS contractInvoices ON contractInvoices.id = payments.invoiceId
     LEFT JOIN invoices AS jobInvoices
       ON jobInvoices.measurementSetId = payments.measurementSetId AND jobInvoices.status <> 'void'
     LEFT JOIN estimates ON estimates.id = coalesce(jobInvoices.estimateId, (
       SELECT id FROM estimates
       WHERE measurementSetId = payments.measurementSetId AND snapshotId IS NOT NULL
       ORDER BY replacedByEstimateId IS NULL DESC, acceptedAt DESC LIMIT 1))
     JOIN customers ON customers.id = coalesce(contractInvoices.customerId, estimates.customerId)
     WHERE payments.date BETWEEN ? AND ?
     ORDER BY payments.date, payments.rowid`,
    [startDate, endDate],
  );
}

export async function countPaymentsDatedBetween(handle, { startDate, endDate }) {
  const sql = "SELECT count(*) AS paymentCount FROM payments WHERE date BETWEEN ? AND ?";
  return (await handle.getFirst(sql, [startDate, endDate])).paymentCount;
}
