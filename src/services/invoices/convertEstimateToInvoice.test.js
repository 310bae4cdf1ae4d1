import { createTestContext } from "../../../dev/testing/createTestContext";
import { acceptTestEstimate } from "../../../dev/testing/estimateFixtures";
import { createTestEstimate } from "../../../dev/testing/fixtures";
import {
  acceptReplacement,
  buildPayment,
  createAcceptedJob,
  createJobInvoice,
  recordTestPayment,
} from "../../../dev/testing/invoiceFixtures";
import { createVariant } from "../estimates/copyEstimate";
import { getEstimateRecord } from "../estimates/getEstimateRecord";
import { getAccount } from "../payments/account";
import { convertEstimateToInvoice } from "./convertEstimateToInvoice";
import { getInvoiceRecord } from "./getInvoiceRecord";
import { listInvoices } from "./listInvoices";

let context;
beforeEach(async () => {
  context = await createTestContext({ date: "2027-05-12", profile: { depositPercent: "30" } });
});

const listAllInvoices = () => listInvoices(context, { limit: 10 });

async function convertToRecord(params) {
  const invoice = await convertEstimateToInvoice(context, params);
  return getInvoiceRecord(context, { invoiceId: invoice.id });
}

describe("converting", () => {
  test("deducts a 30% deposit of 370.37 from 1,234.55, leaving 864.18", async () => {
    const estimateId = await createAcceptedJob(context, 1234_55);
    const { totals } = await getEstimateRecord(context, { estimateId });
    await recordTestPayment(context, { estimateId, kind: "deposit", amountCents: totals.depositCents });

    expect(await convertToRecord({ estimateId })).toMatchObject({
      invoice: { totalCents: 1234_55, receivedCents: 370_37 },
      balanceCents: 864_18,
    });
  });

  test("deducts nothing for a deposit that was asked for but not received", async () => {
    const estimateId = await createAcceptedJob(context, 2000_00);
    expect((await convertToRecord({ estimateId })).balanceCents).toBe(2000_00);
  });

  test("records a deposit that is reported during conversion", async () => {
    const estimateId = await createAcceptedJob(context, 2000_00);
    const record = await convertToRecord({ estimateId, deposit: buildPayment(context, { amountCents: 500_00 }) });
    expect(record).toMatchObject({ payments: [{ kind: "deposit", amountCents: 500_00 }], balanceCents: 1500_00 });
  });

  test("refuses to record a deposit again", async () => {
    const estimateId = await createAcceptedJob(context, 2000_00);
    const deposit = buildPayment(context, { kind: "deposit", amountCents: 500_00 });
    await recordTestPayment(context, { estimateId, ...deposit });
    await expect(convertEstimateToInvoice(context, { estimateId, deposit })).rejects.toThrow("deposit must be absent");
  });

  test("issues a paid invoice when the deposit covers the total", async () => {
    const estimateId = await createAcceptedJob(context, 2000_00);
    await recordTestPayment(context, { estimateId, kind: "deposit", amountCents: 2000_00 });
    expect((await convertEstimateToInvoice(context, { estimateId })).status).toBe("paid");
  });

  test("sets the due date from the profile's days until due", async () => {
    expect(await createJobInvoice(context, 100_00)).toMatchObject({ issueDate: "2027-05-12", dueDate: "2027-05-26" });
  });

  test("refuses an estimate that is not accepted", async () => {
    const estimateId = await createTestEstimate(context);
    await expect(convertEstimateToInvoice(context, { estimateId })).rejects.toThrow("is not the accepted estimate");
  });

  test("refuses a variant that was not chosen", async () => {
    const estimateId = await createTestEstimate(context);
    await acceptTestEstimate(context, await createVariant(context, { estimateId }));

    await expect(convertEstimateToInvoice(context, { estimateId })).rejects.toThrow("is not the accepted estimate");
  });

  test("issues one invoice for two concurrent conversions", async () => {
    const estimateId = await createAcceptedJob(context, 2000_00);
    await Promise.allSettled([1, 2].map(() => convertEstimateToInvoice(context, { estimateId })));
    expect(await listAllInvoices()).toHaveLength(1);
  });

  test("keeps neither the deposit nor the number when a write fails", async () => {
    const estimateId = await createAcceptedJob(context, 2000_00);
    const deposit = buildPayment(context, { amountCents: 500_00 });
    context.device.controls.failNext("database.runAsync", { skipCount: 3 });
    await expect(convertEstimateToInvoice(context, { estimateId, deposit })).rejects.toThrow();

    expect(await convertEstimateToInvoice(context, { estimateId })).toMatchObject({
      invoiceNumber: 1,
      receivedCents: 0,
    });
  });
});

describe("a replacement variant", () => {
  let firstInvoice;
  beforeEach(async () => {
    firstInvoice = await createJobInvoice(context, 2000_00);
    await recordTestPayment(context, { invoiceId: firstInvoice.id, amountCents: 1200_00 });
  });

  const acceptVariant = (amountCents) => acceptReplacement(context, firstInvoice.estimateId, amountCents);

  test("is not invoiced without consent to reissue", async () => {
    const estimateId = await acceptVariant(3000_00);
    await expect(convertEstimateToInvoice(context, { estimateId })).rejects.toMatchObject({
      userMessage: "This job is already on INV-0001.",
    });
  });

  test("voids the first invoice and moves its payments when reissued", async () => {
    await convertEstimateToInvoice(context, { estimateId: await acceptVariant(3000_00), isReissue: true });
    expect(await listAllInvoices()).toMatchObject([
      { invoiceNumber: 2, status: "open", totalCents: 3000_00, receivedCents: 1200_00 },
      { invoiceNumber: 1, status: "void", totalCents: 2000_00, receivedCents: 0 },
    ]);
  });

  test("owes the customer what exceeds a lower total", async () => {
    const record = await convertToRecord({ estimateId: await acceptVariant(900_00), isReissue: true });
    expect(record).toMatchObject({ invoice: { status: "paid" }, balanceCents: 0, excessCents: 300_00 });
  });

  test("owes nothing once that excess is refunded", async () => {
    const estimateId = await acceptVariant(900_00);
    await convertEstimateToInvoice(context, { estimateId, isReissue: true });
    await recordTestPayment(context, { estimateId, kind: "refund", amountCents: 300_00 });
    expect(await getAccount(context, { estimateId })).toMatchObject({ balanceCents: 0, excessCents: 0 });
  });

  test("stops the replaced estimate from being invoiced", async () => {
    await acceptVariant(3000_00);
    const conversion = convertEstimateToInvoice(context, { estimateId: firstInvoice.estimateId, isReissue: true });
    await expect(conversion).rejects.toThrow("is not the accepted estimate");
  });
});
