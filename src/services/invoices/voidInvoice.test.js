import { createTestContext } from "../../../dev/testing/createTestContext";
import { createContractInvoice, createJobInvoice, recordTestPayment } from "../../../dev/testing/invoiceFixtures";
import { cancelEstimate } from "../estimates/estimateStatus";
import { getAccount } from "../payments/account";
import { convertEstimateToInvoice } from "./convertEstimateToInvoice";
import { getInvoiceRecord } from "./getInvoiceRecord";
import { voidInvoice } from "./voidInvoice";

let context;
beforeEach(async () => {
  context = await createTestContext();
});

describe("a job's invoice with a payment", () => {
  let invoiceId, estimateId;
  beforeEach(async () => {
    ({ id: invoiceId, estimateId } = await createJobInvoice(context, 2000_00));
    await recordTestPayment(context, { invoiceId, amountCents: 500_00 });
  });

  test("keeps its number and total when voided, and asks for nothing", async () => {
    await voidInvoice(context, { invoiceId });
    expect(await getInvoiceRecord(context, { invoiceId })).toMatchObject({
      invoice: { invoiceNumber: 1, status: "void", totalCents: 2000_00 },
      payments: [],
      balanceCents: 0,
    });
  });

  test("leaves the payment to the job's next invoice", async () => {
    await voidInvoice(context, { invoiceId });
    const nextInvoice = await convertEstimateToInvoice(context, { estimateId });
    expect(nextInvoice).toMatchObject({ invoiceNumber: 2, receivedCents: 500_00 });
  });

  test("makes the payment refundable when the job is cancelled", async () => {
    await cancelEstimate(context, { estimateId });
    await recordTestPayment(context, { estimateId, kind: "refund", amountCents: 200_00 });
    expect(await getAccount(context, { estimateId })).toMatchObject({ invoice: null, excessCents: 300_00 });
  });

  test("takes no further payment once the job is cancelled", async () => {
    await cancelEstimate(context, { estimateId });
    await expect(recordTestPayment(context, { invoiceId, amountCents: 1 })).rejects.toThrow("maxAmountCents 0");
  });
});

describe("a void contract invoice with a payment", () => {
  let invoiceId;
  beforeEach(async () => {
    invoiceId = (await createContractInvoice(context, 300_00)).id;
    await recordTestPayment(context, { invoiceId, amountCents: 120_00 });
    await voidInvoice(context, { invoiceId });
  });

  test("owes the payment to the customer", async () => {
    expect((await getInvoiceRecord(context, { invoiceId })).excessCents).toBe(120_00);
  });

  test("stays void after the refund", async () => {
    await recordTestPayment(context, { invoiceId, kind: "refund", amountCents: 120_00 });
    expect(await getInvoiceRecord(context, { invoiceId })).toMatchObject({
      invoice: { status: "void" },
      excessCents: 0,
    });
  });
});
