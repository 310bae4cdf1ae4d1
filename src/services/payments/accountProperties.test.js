import * as fc from "fast-check";

import { createTestContext } from "../../../dev/testing/createTestContext";
import {
  acceptReplacement,
  buildPayment,
  createAcceptedJob,
  recordTestPayment,
} from "../../../dev/testing/invoiceFixtures";
import { sumReceivedCents } from "../../domain/invoices/account";
import { sumCents } from "../../utils/money";
import { RuleError } from "../../utils/RuleError";
import { cancelEstimate } from "../estimates/estimateStatus";
import { convertEstimateToInvoice } from "../invoices/convertEstimateToInvoice";
import { listInvoices } from "../invoices/listInvoices";
import { voidInvoice } from "../invoices/voidInvoice";
import { getAccount } from "./account";
import { deletePayment, updatePayment } from "./savePayment";

// Each action receives the job, whose `payments` is the expected list, and changes it only if the service succeeds.
const ACTIONS = {
  async pay(context, job, amountCents) {
    job.payments.push(await recordTestPayment(context, { estimateId: job.estimateId, amountCents }));
  },
  async refund(context, job, amountCents) {
    job.payments.push(await recordTestPayment(context, { estimateId: job.estimateId, kind: "refund", amountCents }));
  },
  async editPayment(context, { payments }, amountCents) {
    if (payments.length === 0) return;
    await updatePayment(context, { ...payments[0], paymentId: payments[0].id, amountCents });
    payments[0].amountCents = amountCents;
  },
  async deletePayment(context, { payments }) {
    if (payments.length === 0) return;
    await deletePayment(context, { paymentId: payments[0].id });
    payments.shift();
  },
  convert: (context, { estimateId }) => convertEstimateToInvoice(context, { estimateId, isReissue: true }),
  async convertWithDeposit(context, job, amountCents) {
    const deposit = buildPayment(context, { amountCents });
    await convertEstimateToInvoice(context, { estimateId: job.estimateId, deposit, isReissue: true });
    const { payments } = await getAccount(context, job);
    job.payments.push({ ...deposit, id: payments.at(-1).id });
  },
  async voidInvoice(context, { estimateId }) {
    const { invoice } = await getAccount(context, { estimateId });
    if (invoice) await voidInvoice(context, { invoiceId: invoice.id });
  },
  async replace(context, job, amountCents) {
    job.estimateId = await acceptReplacement(context, job.estimateId, amountCents * 2);
  },
  cancel: (context, { estimateId }) => cancelEstimate(context, { estimateId }),
};

function ignoreRefusal(error) {
  if (!(error instanceof RuleError)) throw error;
}

test("every cent received is on the job once, and on its one current invoice", async () => {
  const step = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.integer({ min: 1, max: 1000_00 }));
  const property = fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 25 }), async (steps) => {
    const context = await createTestContext();
    const job = { estimateId: await createAcceptedJob(context, 2000_00), payments: [] };

    for (const [action, amountCents] of steps) {
      await ACTIONS[action](context, job, amountCents).catch(ignoreRefusal);

      const expectedCents = sumReceivedCents(job.payments);
      const invoices = await listInvoices(context, { limit: steps.length });
      const currentInvoiceCount = invoices.filter((invoice) => invoice.status !== "void").length;
      expect((await getAccount(context, job)).receivedCents).toBe(expectedCents);
      expect(currentInvoiceCount).toBeLessThanOrEqual(1);
      expect(sumCents(invoices, (invoice) => invoice.receivedCents)).toBe(currentInvoiceCount * expectedCents);
    }
  });
  await fc.assert(property, { seed: 6, numRuns: 60 });
});
