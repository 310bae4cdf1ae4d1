import * as fc from "fast-check";

import { createTestContext } from "../../../dev/testing/createTestContext";
import { acceptTestEstimate } from "../../../dev/testing/estimateFixtures";
import { buildLineItem, buildTax, createTestEstimate } from "../../../dev/testing/fixtures";
import { recordTestPayment } from "../../../dev/testing/invoiceFixtures";
import { buildRectangleValues } from "../../../dev/testing/measurementFixtures";
import { addTestPhoto } from "../../../dev/testing/mediaFixtures";
import { estimatesTable } from "../../database/tables";
import { ESTIMATE_STATUS_LABELS } from "../../domain/estimates/estimateStatus";
import { listOutdatedLineItems } from "../../domain/materials/quantityRules";
import { getPresetDateRange } from "../../domain/reports/dateRange";
import { addDaysToDate } from "../../utils/dates";
import { sumCents } from "../../utils/money";
import { RuleError } from "../../utils/RuleError";
import { getCurrentDate } from "../clock";
import { buildEstimateDocument } from "../documents/buildEstimateDocument";
import { removeUnusedFiles } from "../files/removeUnusedFiles";
import { convertEstimateToInvoice } from "../invoices/convertEstimateToInvoice";
import { deleteMeasurement } from "../measurements/deleteMeasurement";
import { saveMeasurement } from "../measurements/saveMeasurement";
import { deletePhoto } from "../media/photos";
import { getReports } from "../reports/getReports";
import { runForegroundWork } from "../runForegroundWork";
import { addLineItems } from "./addLineItems";
import { createVariant, duplicateEstimate } from "./copyEstimate";
import { deleteDraftEstimate } from "./deleteDraftEstimate";
import { cancelEstimate, declineEstimate, extendEstimate, markEstimateSent, reopenEstimate } from "./estimateStatus";
import { getEstimateRecord } from "./getEstimateRecord";
import { getEstimateSummary } from "./listEstimates";

// Each action receives the record of a random estimate, with its `estimateId` and a random `size`.
const ACTIONS = {
  createVariant,
  deleteDraftEstimate,
  declineEstimate,
  reopenEstimate,
  cancelEstimate,
  send: (context, { estimateId }) => markEstimateSent(context, { estimateId, includesVariants: true }),
  accept: (context, { estimateId }) => acceptTestEstimate(context, estimateId),
  duplicate: (context, { estimateId, customer }) => duplicateEstimate(context, { estimateId, customerId: customer.id }),
  extend: (context, { estimateId, size }) =>
    extendEstimate(context, { estimateId, validUntil: addDaysToDate(getCurrentDate(context), size) }),
  invoice: (context, { estimateId }) => convertEstimateToInvoice(context, { estimateId, isReissue: true }),
  pay: (context, { estimateId, size }) => recordTestPayment(context, { estimateId, amountCents: size }),
  resize: (context, { estimateId, measurements, size }) =>
    saveMeasurement(context, {
      estimateId,
      measurementId: measurements[0]?.id,
      values: buildRectangleValues(size, 10),
    }),
  deleteMeasurement: (context, { estimateId, measurements }) =>
    deleteMeasurement(context, { estimateId, measurementId: measurements[0]?.id }),
  deletePhoto: (context, { photos }) => photos[0] && deletePhoto(context, { photoId: photos[0].id }),
  async launchLater(context, { size }) {
    context.device.controls.setDate(addDaysToDate(getCurrentDate(context), size));
    await runForegroundWork(context);
    await removeUnusedFiles(context);
  },
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  index: fc.nat(5),
  size: fc.integer({ min: 1, max: 45 }),
});

async function createMeasuredJob(context) {
  const estimateId = await createTestEstimate(context);
  const measurementId = await saveMeasurement(context, { estimateId, values: buildRectangleValues(20, 10) });
  const quantityRule = { kind: "area", measurementIds: [measurementId] };
  const lineItems = [buildLineItem({ quantity: "200", unit: "sq ft", formulaNote: "200 sq ft", quantityRule })];
  await addLineItems(context, { estimateId, lineItems });
  await addTestPhoto(context, { estimateId });
  await createVariant(context, { estimateId });
}

async function listRecords(context) {
  const estimates = await context.database.runQuery((handle) => estimatesTable.findAll(handle));
  return Promise.all(estimates.map(({ id }) => getEstimateRecord(context, { estimateId: id })));
}

/** Calls `check(context, records)` after each step of random sequences. A refused step is skipped. */
function assertAfterEachStep(check) {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }), async (steps) => {
    const context = await createTestContext({ profile: { taxes: [buildTax()] } });
    await createMeasuredJob(context);
    for (const { action, index, size } of steps) {
      const records = await listRecords(context);
      if (records.length === 0) break;
      const record = records[index % records.length];
      try {
        await ACTIONS[action](context, { ...record, estimateId: record.estimate.id, size });
      } catch (error) {
        if (!(error instanceof RuleError)) throw error;
      }
      await check(context, await listRecords(context));
    }
    await context.device.controls.dispose();
  });
  return fc.assert(property, { seed: 2027, numRuns: 20 });
}

test("an accepted estimate always prints as it did at acceptance", async () => {
  const firstHtmlsByContext = new Map();
  await assertAfterEachStep(async (context, records) => {
    for (const { estimate } of records.filter((record) => record.isLocked)) {
      const { html } = await buildEstimateDocument(context, { estimateId: estimate.id });
      if (!firstHtmlsByContext.has(context)) firstHtmlsByContext.set(context, new Map());
      const firstHtmls = firstHtmlsByContext.get(context);
      if (!firstHtmls.has(estimate.id)) firstHtmls.set(estimate.id, html);
      expect(html).toBe(firstHtmls.get(estimate.id));
    }
  });
});

test("the stored total of an estimate is always the calculated one", async () => {
  await assertAfterEachStep((_context, records) => {
    expect(records.map(({ estimate }) => estimate.totalCents)).toEqual(records.map(({ totals }) => totals.totalCents));
  });
});

test("the lines of a draft always follow its measurements", async () => {
  await assertAfterEachStep((_context, records) => {
    expect(records.filter(({ estimate }) => estimate.status === "draft").flatMap(listOutdatedLineItems)).toEqual([]);
  });
});

test("reports count every job exactly once", async () => {
  await assertAfterEachStep(async (context, records) => {
    const { outcomes } = await getReports(context, getPresetDateRange("allTime", getCurrentDate(context)));
    const jobIds = new Set(records.map(({ estimate }) => estimate.measurementSetId));
    expect(outcomes.decidedCount + outcomes.openCount).toBe(jobIds.size);
  });
});

/** Returns the estimates that count under `status`: the first variant of each job. */
function listCountedEstimates(estimates, status) {
  const current = estimates.filter((estimate) => estimate.replacedByEstimateId === null);
  const wonJobIds = current.filter((estimate) => estimate.status === "accepted").map((job) => job.measurementSetId);
  const isLostStatus = status === "declined" || status === "expired";
  const candidates = current
    .filter((estimate) => estimate.status === status && estimate.declineReason !== "otherVariant")
    .filter((estimate) => !(isLostStatus && wonJobIds.includes(estimate.measurementSetId)));
  return candidates.filter(({ measurementSetId, quoteNumber }) =>
    candidates.every((other) => other.measurementSetId !== measurementSetId || other.quoteNumber >= quoteNumber),
  );
}

test("the summary of each status is always the sum of its jobs", async () => {
  await assertAfterEachStep(async (context, records) => {
    const estimates = records.map(({ estimate }) => estimate);
    for (const status of Object.keys(ESTIMATE_STATUS_LABELS)) {
      const counted = listCountedEstimates(estimates, status);
      const totalCents = sumCents(counted, (estimate) => estimate.totalCents);
      const expected = counted.length > 0 ? [{ currency: "USD", jobCount: counted.length, totalCents }] : [];
      expect((await getEstimateSummary(context, { status })).totals).toEqual(expected);
    }
  });
});
