import { formatInvoiceNumber } from "../../domain/documentNumbers";
import { buildEstimateWork } from "../../domain/invoices/invoiceWork";
import { formatMoney } from "../../utils/money";
import { RuleError } from "../../utils/RuleError";
import { loadEstimateRecord } from "../estimates/getEstimateRecord";
import { loadAccount } from "../payments/account";
import { insertPayment } from "../payments/savePayment";
import { insertInvoice } from "./insertInvoice";
import { voidJobInvoice } from "./voidInvoice";

function assertConvertible(estimate, account, { deposit, isReissue }) {
  if (account.acceptedEstimate?.id !== estimate.id) {
    throw new RuleError(`estimateId ${estimate.id} is not the accepted estimate of its job`, {
      userMessage: "Only the job’s latest accepted estimate can be invoiced.",
    });
  }
  if (account.invoice && (!isReissue || account.invoice.estimateId === estimate.id)) {
    throw new RuleError(`measurementSetId ${estimate.measurementSetId} already has invoiceId ${account.invoice.id}`, {
      userMessage: `This job is already on ${formatInvoiceNumber(account.invoice.invoiceNumber)}.`,
    });
  }
  if (account.currency !== estimate.currency) {
    throw new RuleError(`currency ${estimate.currency} differs from the job's currency ${account.currency}`, {
      userMessage: `This job was billed in ${account.currency}, so it cannot be invoiced in ${estimate.currency}.`,
    });
  }
  if (deposit && account.receivedCents > 0) {
    throw new RuleError(`deposit must be absent when receivedCents is ${account.receivedCents}`, {
      userMessage: `${formatMoney(account.receivedCents)} is already recorded for this job, and the invoice will deduct it.`,
    });
  }
}

/**
 * `deposit` is `{ amountCents, date, method, note }` for a deposit that was received but not yet recorded.
 * `isReissue` voids the invoice of the estimate that this one replaced.
 */
export function convertEstimateToInvoice(context, { estimateId, deposit, isReissue = false }) {
  return context.database.runTransaction(async (handle) => {
    const record = await loadEstimateRecord(handle, estimateId);
    const { customerId, measurementSetId, quoteNumber, title, currency } = record.estimate;
    assertConvertible(record.estimate, await loadAccount(handle, { measurementSetId }), { deposit, isReissue });

    await voidJobInvoice(handle, measurementSetId);
    const account = await loadAccount(handle, { measurementSetId });
    if (deposit) await insertPayment(handle, context, account, { ...deposit, kind: "deposit" });

    return insertInvoice(handle, context, {
      customerId,
      measurementSetId,
      estimateId,
      quoteNumber,
      title,
      currency,
      work: buildEstimateWork(record),
      receivedCents: account.receivedCents + (deposit?.amountCents ?? 0),
    });
  });
}
