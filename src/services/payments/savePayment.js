import { paymentsTable } from "../../database/tables";
import { assertAmountWithinLimit, assertRefundsCovered } from "../../domain/invoices/account";
import { assertFound } from "../assertFound";
import { loadAccount, updateInvoiceBalance } from "./account";

export async function insertPayment(handle, context, account, { kind, amountCents, date, method, note = "" }) {
  const id = context.device.ids.createId();
  const payment = { id, ...account.owner, kind, amountCents, currency: account.currency, date, method, note };
  assertAmountWithinLimit(account, payment);
  await paymentsTable.insert(handle, payment);
  await updateInvoiceBalance(handle, account.owner);
  return payment;
}

async function loadPaymentWithAccount(handle, paymentId) {
  const payment = await paymentsTable.findById(handle, paymentId);
  assertFound(payment, { paymentId }, "That payment was already deleted.");
  const account = await loadAccount(handle, payment);
  return { payment, account, otherPayments: account.payments.filter(({ id }) => id !== paymentId) };
}

export function recordPayment(context, { estimateId, invoiceId, ...fields }) {
  return context.database.runTransaction(async (handle) => {
    const account = await loadAccount(handle, { estimateId, invoiceId });
    return insertPayment(handle, context, account, fields);
  });
}

export function updatePayment(context, { paymentId, amountCents, date, method, note = "" }) {
  return context.database.runTransaction(async (handle) => {
    const { payment, account, otherPayments } = await loadPaymentWithAccount(handle, paymentId);
    const updatedPayment = { ...payment, amountCents };
    assertAmountWithinLimit(account, updatedPayment);
    assertRefundsCovered([...otherPayments, updatedPayment]);
    await paymentsTable.update(handle, paymentId, { amountCents, date, method, note });
    await updateInvoiceBalance(handle, account.owner);
  });
}

export function deletePayment(context, { paymentId }) {
  return context.database.runTransaction(async (handle) => {
    const { account, otherPayments } = await loadPaymentWithAccount(handle, paymentId);
    assertRefundsCovered(otherPayments);
    await paymentsTable.remove(handle, paymentId);
    await updateInvoiceBalance(handle, account.owner);
  });
}
