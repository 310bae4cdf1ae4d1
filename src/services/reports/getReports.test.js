import { createTestContext } from "../../../dev/testing/createTestContext";
import { acceptTestEstimate, createSentEstimate } from "../../../dev/testing/estimateFixtures";
import { buildLineItem, createTestEstimate } from "../../../dev/testing/fixtures";
import {
  acceptReplacement,
  createAcceptedJob,
  createContractInvoice,
  createJobInvoice,
  recordTestPayment,
} from "../../../dev/testing/invoiceFixtures";
import { saveExtraFee } from "../editor/extraFees";
import { addLineItems } from "../estimates/addLineItems";
import { createVariant } from "../estimates/copyEstimate";
import { cancelEstimate, declineEstimate, markEstimateSent } from "../estimates/estimateStatus";
import { expireEstimates } from "../estimates/expireEstimates";
import { getEstimateRecord } from "../estimates/getEstimateRecord";
import { setOptionAccepted } from "../estimates/setOptionAccepted";
import { voidInvoice } from "../invoices/voidInvoice";
import { getReports } from "./getReports";

const MAY = { startDate: "2027-05-01", endDate: "2027-05-31" };
const YEAR = { startDate: "2027-01-01", endDate: "2027-12-31" };

let context;
beforeEach(async () => {
  context = await createTestContext({ date: "2027-05-12" });
});

test("a job won from three variants is one win and no loss", async () => {
  const estimateId = await createTestEstimate(context);
  const chosenId = await createVariant(context, { estimateId });
  await createVariant(context, { estimateId });
  await markEstimateSent(context, { estimateId, includesVariants: true });
  await acceptTestEstimate(context, chosenId);

  expect((await getReports(context, YEAR)).outcomes).toMatchObject({ winRatePercent: 100, decidedCount: 1 });
});

describe("win rate", () => {
  test("is won over won, declined and expired, with open jobs apart", async () => {
    await createAcceptedJob(context, 100_00);
    await declineEstimate(context, { estimateId: await createSentEstimate(context) });
    await createSentEstimate(context);
    context.device.controls.setDate("2027-07-01");
    await expireEstimates(context);
    await createSentEstimate(context);

    expect((await getReports(context, YEAR)).outcomes).toEqual({
      wonCount: 1,
      declinedCount: 1,
      expiredCount: 1,
      openCount: 1,
      decidedCount: 3,
      winRatePercent: 33,
    });
  });

  test("counts a job on the date that it was decided, not sent", async () => {
    const estimateId = await createSentEstimate(context);
    context.device.controls.setDate("2027-06-01");
    await acceptTestEstimate(context, estimateId);
    expect((await getReports(context, MAY)).outcomes.winRatePercent).toBeNull();
  });

  test("counts a job that was replaced and then cancelled as one loss", async () => {
    const estimateId = await acceptReplacement(context, await createAcceptedJob(context, 100_00), 200_00);
    await cancelEstimate(context, { estimateId });
    expect((await getReports(context, YEAR)).outcomes).toMatchObject({ wonCount: 0, declinedCount: 1 });
  });
});

test("the average uses each job's latest accepted total, in the month that it was first won", async () => {
  const estimateId = await createAcceptedJob(context, 1000_00);
  await createAcceptedJob(context, 500_01);
  context.device.controls.setDate("2027-06-20");
  await acceptReplacement(context, estimateId, 3000_00);
  expect((await getReports(context, MAY)).jobValues).toMatchObject({ jobCount: 2, averageCents: 1750_01 });
});

describe("declined options", () => {
  async function createJobWithOption({ description = "Sod", optionGroupName = "", isAccepted }) {
    const estimateId = await createTestEstimate(context);
    await addLineItems(context, { estimateId, lineItems: [buildLineItem({ description })], optionGroupName });
    const { optionGroups } = await getEstimateRecord(context, { estimateId });
    await setOptionAccepted(context, { estimateId, optionGroupId: optionGroups[0].id, isAccepted });
    return estimateId;
  }

  test("are ranked by name, whether it is a group's or a lone line's", async () => {
    const options = [
      { optionGroupName: "Patio", isAccepted: false },
      { description: "Drip line", isAccepted: false },
      { optionGroupName: "Drip line", isAccepted: false },
      { description: "Drip line", isAccepted: true },
      { description: "Edging", isAccepted: true },
    ];
    for (const option of options) await acceptTestEstimate(context, await createJobWithOption(option));

    expect((await getReports(context, YEAR)).declinedOptions).toEqual([
      { name: "Drip line", declinedCount: 2, offeredCount: 3 },
      { name: "Patio", declinedCount: 1, offeredCount: 1 },
    ]);
  });

  test("name a lone fee by its kind", async () => {
    const estimateId = await createTestEstimate(context);
    const option = { id: null, name: "", isAccepted: false };
    await saveExtraFee(context, { estimateId, fields: { kind: "delivery", amountCents: 75_00 }, option });
    await acceptTestEstimate(context, estimateId);

    expect((await getReports(context, YEAR)).declinedOptions).toMatchObject([{ name: "Delivery" }]);
  });

  test("do not count on an estimate that was declined", async () => {
    const estimateId = await createJobWithOption({ isAccepted: false });
    await markEstimateSent(context, { estimateId });
    await declineEstimate(context, { estimateId });
    expect((await getReports(context, YEAR)).declinedOptions).toEqual([]);
  });
});

describe("income", () => {
  test("lists consecutive months, by issue date and by payment date", async () => {
    const invoice = await createJobInvoice(context, 1000_00);
    await recordTestPayment(context, { invoiceId: invoice.id, amountCents: 400_00, date: "2027-07-02" });
    expect((await getReports(context, YEAR)).income.months).toEqual([
      { month: "2027-05", invoicedCents: 1000_00, collectedCents: 0 },
      { month: "2027-06", invoicedCents: 0, collectedCents: 0 },
      { month: "2027-07", invoicedCents: 0, collectedCents: 400_00 },
    ]);
  });

  test("leaves out a void invoice and subtracts its refund", async () => {
    const { id: invoiceId } = await createContractInvoice(context, 300_00);
    await recordTestPayment(context, { invoiceId, amountCents: 300_00 });
    await voidInvoice(context, { invoiceId });
    await recordTestPayment(context, { invoiceId, kind: "refund", amountCents: 250_00 });
    expect((await getReports(context, YEAR)).income).toMatchObject({ invoicedCents: 0, collectedCents: 50_00 });
  });

  test("covers one currency at a time", async () => {
    await createJobInvoice(context, 1000_00);
    await createContractInvoice(context, 300_00, { currency: "CAD" });
    expect(await getReports(context, { ...YEAR, currency: "CAD" })).toMatchObject({
      currencies: ["USD", "CAD"],
      income: { invoicedCents: 300_00 },
      jobValues: { jobCount: 0 },
    });
  });
});
