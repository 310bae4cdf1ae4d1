import { getCurrentDate } from "../../src/services/clock";
import { getEstimateRecord } from "../../src/services/estimates/getEstimateRecord";
import { convertEstimateToInvoice } from "../../src/services/invoices/convertEstimateToInvoice";
import { markInvoiceSent } from "../../src/services/invoices/invoiceSending";
import { voidInvoice } from "../../src/services/invoices/voidInvoice";
import { getAccount } from "../../src/services/payments/account";
import { recordPayment } from "../../src/services/payments/savePayment";
import { addDaysToDate } from "../../src/utils/dates";

const PART_PAYMENT_CENTS = 2000_00;

/** Oldest first: the number of days before today, the customer, their job's plan, the event and the payment method. */
const BILLING_EVENTS = [
  [88, "Riverside Chapel", "cleanup", "invoice"],
  [77, "Riverside Chapel", "cleanup", "settle", "check"],
  [66, "Dana Whitfield", "patio", "deposit", "check"],
  [45, "Elena Núñez", "planting", "deposit", "card"],
  [31, "Marcus Okafor", "mulch", "deposit", "cash"],
  [29, "Marcus Okafor", "mulch", "invoice"],
  [29, "Marcus Okafor", "mulch", "void"],
  [26, "Elena Núñez", "planting", "invoice"],
  [22, "Marcus Okafor", "mulch", "invoice"],
  [15, "Marcus Okafor", "mulch", "settle", "transfer"],
  [8, "Dana Whitfield", "patio", "invoice"],
  [6, "Tom and Priya Shah", "planting", "deposit", "transfer"],
  [3, "Dana Whitfield", "patio", "partPayment", "transfer"],
  [2, "Grace Lindqvist", "mulch", "invoice"],
];

async function applyBillingEvent(context, { estimateId, event, method }) {
  const { invoice, balanceCents } = await getAccount(context, { estimateId });
  if (event === "invoice") {
    const { id } = await convertEstimateToInvoice(context, { estimateId });
    return markInvoiceSent(context, { invoiceId: id });
  }
  if (event === "void") return voidInvoice(context, { invoiceId: invoice.id });

  const { totals } = await getEstimateRecord(context, { estimateId });
  const amountCents = { deposit: totals.depositCents, partPayment: PART_PAYMENT_CENTS, settle: balanceCents }[event];
  const kind = event === "deposit" ? "deposit" : "payment";
  return recordPayment(context, { estimateId, kind, amountCents, date: getCurrentDate(context), method });
}

export async function addSampleInvoices(context, sample) {
  const { clock, controls } = context.device;
  const currentTime = clock.now();
  const currentDate = getCurrentDate(context);
  for (const [ageDays, customer, plan, event, method] of BILLING_EVENTS) {
    const { estimateId } = sample.estimates.find((job) => job.customer === customer && job.plan === plan);
    controls.setDate(addDaysToDate(currentDate, -ageDays));
    await applyBillingEvent(context, { estimateId, event, method });
  }
  controls.setDate(currentTime);
}
