import { createTestContext } from "../../../dev/testing/createTestContext";
import { createSentEstimate, getTestEstimate, signTestEstimate } from "../../../dev/testing/estimateFixtures";
import { buildLineItem, createTestEstimate } from "../../../dev/testing/fixtures";
import { convertEstimateToInvoice } from "../invoices/convertEstimateToInvoice";
import { listInvoices } from "../invoices/listInvoices";
import { addLineItems } from "./addLineItems";
import { createVariant } from "./copyEstimate";
import { cancelEstimate, declineEstimate, extendEstimate, markEstimateSent, reopenEstimate } from "./estimateStatus";
import { expireEstimates } from "./expireEstimates";

let context;

const getStatus = async (estimateId) => (await getTestEstimate(context, estimateId)).status;

beforeEach(async () => {
  context = await createTestContext({ date: "2027-05-31" });
});

describe("markEstimateSent", () => {
  test("moves a draft to sent", async () => {
    expect(await getStatus(await createSentEstimate(context))).toBe("sent");
  });

  test("refuses an unpriced line and names it", async () => {
    const estimateId = await createTestEstimate(context, {
      lineItems: [{}, { description: "Edging", unitPriceCents: null }],
    });

    await expect(markEstimateSent(context, { estimateId })).rejects.toMatchObject({
      userMessage: expect.stringContaining("“Edging” has no price"),
    });
  });

  test("refuses a draft whose valid-until date has passed", async () => {
    const estimateId = await createTestEstimate(context);
    context.device.controls.setDate("2027-07-01");
    await expect(markEstimateSent(context, { estimateId })).rejects.toMatchObject({ code: "pastValidUntil" });
  });

  test("with includesVariants sends only the variants that are fully priced", async () => {
    const estimateId = await createTestEstimate(context);
    const pricedId = await createVariant(context, { estimateId });
    const unpricedId = await createVariant(context, { estimateId });
    await addLineItems(context, { estimateId: unpricedId, lineItems: [buildLineItem({ unitPriceCents: null })] });
    await markEstimateSent(context, { estimateId, includesVariants: true });
    expect([await getStatus(pricedId), await getStatus(unpricedId)]).toEqual(["sent", "draft"]);
  });
});

describe("expireEstimates", () => {
  test("dates the expiry to the day after validUntil, however late it runs", async () => {
    const estimateId = await createSentEstimate(context);
    context.device.controls.setDate("2027-09-15");
    await expireEstimates(context);
    expect(await getTestEstimate(context, estimateId)).toMatchObject({ status: "expired", decidedDate: "2027-07-01" });
  });

  test("leaves a draft unchanged", async () => {
    const estimateId = await createTestEstimate(context);
    context.device.controls.setDate("2027-09-15");
    await expireEstimates(context);
    expect(await getStatus(estimateId)).toBe("draft");
  });
});

describe("extendEstimate", () => {
  test("returns an expired estimate to sent", async () => {
    const estimateId = await createSentEstimate(context);
    context.device.controls.setDate("2027-07-05");
    await expireEstimates(context);
    await extendEstimate(context, { estimateId, validUntil: "2027-07-19" });
    expect(await getTestEstimate(context, estimateId)).toMatchObject({
      status: "sent",
      validUntil: "2027-07-19",
      decidedDate: null,
    });
  });

  test("refuses a past date", async () => {
    const extension = extendEstimate(context, {
      estimateId: await createSentEstimate(context),
      validUntil: "2027-05-30",
    });
    await expect(extension).rejects.toMatchObject({ code: "pastValidUntil" });
  });

  test("does not shorten another variant", async () => {
    const estimateId = await createSentEstimate(context);
    context.device.controls.setDate("2027-06-29");
    const variantId = await createVariant(context, { estimateId });
    await extendEstimate(context, { estimateId, validUntil: "2027-07-07", includesVariants: true });
    expect((await getTestEstimate(context, variantId)).validUntil).toBe("2027-07-29");
  });
});

describe("declineEstimate", () => {
  test.each([
    [false, "draft"],
    [true, "declined"],
  ])("with includesVariants %s leaves another variant as %s", async (includesVariants, expectedStatus) => {
    const estimateId = await createSentEstimate(context);
    const variantId = await createVariant(context, { estimateId });
    await declineEstimate(context, { estimateId, includesVariants });
    expect([await getStatus(estimateId), await getStatus(variantId)]).toEqual(["declined", expectedStatus]);
  });
});

describe("reopenEstimate", () => {
  test.each([
    ["sent", createSentEstimate],
    ["draft", createTestEstimate],
  ])("returns an estimate that was %s to that status", async (status, createEstimate) => {
    const estimateId = await createEstimate(context);
    await declineEstimate(context, { estimateId });
    await reopenEstimate(context, { estimateId });
    expect(await getTestEstimate(context, estimateId)).toMatchObject({
      status,
      declineReason: null,
      decidedDate: null,
    });
  });

  test("restarts a valid-until date that has passed", async () => {
    const estimateId = await createSentEstimate(context);
    await declineEstimate(context, { estimateId });
    context.device.controls.setDate("2027-09-01");
    await reopenEstimate(context, { estimateId });
    expect((await getTestEstimate(context, estimateId)).validUntil).toBe("2027-10-01");
  });
});

describe("cancelEstimate", () => {
  let estimateId;

  beforeEach(async () => {
    estimateId = await createTestEstimate(context);
    await signTestEstimate(context, estimateId);
  });

  test("moves the job to declined and keeps its snapshot", async () => {
    const { snapshotId } = await getTestEstimate(context, estimateId);
    await cancelEstimate(context, { estimateId });
    expect(await getTestEstimate(context, estimateId)).toMatchObject({
      status: "declined",
      declineReason: "cancelled",
      snapshotId,
    });
  });

  test("voids the job's invoice", async () => {
    await convertEstimateToInvoice(context, { estimateId });
    await cancelEstimate(context, { estimateId });
    expect(await listInvoices(context, { filter: "void", limit: 10 })).toHaveLength(1);
  });

  test("cannot be reversed by reopening", async () => {
    await cancelEstimate(context, { estimateId });
    await expect(reopenEstimate(context, { estimateId })).rejects.toMatchObject({ code: "invalidStatus" });
  });
});
