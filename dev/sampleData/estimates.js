import { advanceCounter } from "../../src/database/repositories/counterRepository";
import { evaluateQuantityRule } from "../../src/domain/materials/quantityRules";
import { getCurrentDate } from "../../src/services/clock";
import { createCustomer } from "../../src/services/customers/createCustomer";
import { generateScope, updateEstimateDetails } from "../../src/services/editor/estimateDetails";
import { saveExtraFee } from "../../src/services/editor/extraFees";
import { acceptEstimate } from "../../src/services/estimates/acceptEstimate";
import { insertLineItems, insertOptionGroup } from "../../src/services/estimates/addLineItems";
import { createVariant } from "../../src/services/estimates/copyEstimate";
import { createEstimate } from "../../src/services/estimates/createEstimate";
import { editEstimate } from "../../src/services/estimates/editEstimate";
import { declineEstimate, markEstimateSent } from "../../src/services/estimates/estimateStatus";
import { expireEstimates } from "../../src/services/estimates/expireEstimates";
import { saveMeasurement } from "../../src/services/measurements/saveMeasurement";
import { addDaysToDate } from "../../src/utils/dates";
import { writeCachedFile } from "../testing/fixtures";
import { SAMPLE_CUSTOMERS, SAMPLE_JOBS } from "./estimateSeason";
import { JOB_PLANS } from "./jobPlans";
import { createSampleLineItem } from "./library";
import { createSignatureBytes } from "./signature";

// Chosen so that the newest estimate is Q-0042.
const FIRST_QUOTE_NUMBER = 23;
const DECISION_DAY_COUNT = 2;

function buildPlannedLine([key, amount], { measurements }) {
  if (typeof amount === "string") return createSampleLineItem(key, amount);
  const { measurementIndexes = [...measurements.keys()], ...parameters } = amount;
  const quantityRule = { ...parameters, measurementIds: measurementIndexes.map((index) => measurements[index].id) };
  const { quantity, formulaNote } = evaluateQuantityRule(quantityRule, measurements, "imperial");
  return { ...createSampleLineItem(key, quantity), quantityRule, formulaNote };
}

/** Adds planned lines, as one option if `name` is given. */
function addPlannedLines(context, estimateId, { lines, name, isAccepted }) {
  return editEstimate(context, estimateId, async (handle, record) => {
    const optionGroupId = name ? await insertOptionGroup(handle, context, record, { name, isAccepted }) : null;
    const lineItems = lines.map((line) => ({ ...buildPlannedLine(line, record), optionGroupId }));
    await insertLineItems(handle, context, record, { lineItems });
  });
}

/** Returns the ids of the job's variants. */
async function createJob(context, customerId, job) {
  const { measurements = [], lines, options = [], fees = [], variants = [], ...changes } = JOB_PLANS[job.plan];
  const estimateId = await createEstimate(context, { customerId });
  await updateEstimateDetails(context, { estimateId, changes });
  for (const [index, measurement] of measurements.entries()) {
    const values = index === 0 && job.dimensionA ? { ...measurement, dimensionA: job.dimensionA } : measurement;
    await saveMeasurement(context, { estimateId, values });
  }
  for (const group of [{ lines }, ...options]) await addPlannedLines(context, estimateId, group);
  for (const fields of fees) await saveExtraFee(context, { estimateId, fields });

  const estimateIds = [estimateId];
  for (const variant of variants) {
    const { variantLabel } = variant;
    estimateIds.push(await createVariant(context, { estimateId: estimateIds.at(-1), variantLabel }));
    await addPlannedLines(context, estimateIds.at(-1), variant);
  }
  for (const id of estimateIds) await generateScope(context, { estimateId: id });
  return estimateIds;
}

async function applyOutcome(context, { estimateId, outcome, customer, signatureBytes }) {
  if (outcome === "declined") await declineEstimate(context, { estimateId });
  if (outcome === "accepted") await acceptEstimate(context, { estimateId, acceptanceNote: "Said yes by phone" });
  if (outcome === "signed") {
    const signatureUri = await writeCachedFile(context, signatureBytes);
    await acceptEstimate(context, { estimateId, signatureUri, signerName: customer });
  }
}

/** Sets `sample.customers` to ids by name, and `sample.estimates` to SAMPLE_JOBS with `estimateId` and `date`. */
export async function addSampleEstimates(context, sample) {
  const { clock, controls } = context.device;
  const currentTime = clock.now();
  const currentDate = getCurrentDate(context);
  const signatureBytes = createSignatureBytes();
  await context.database.runTransaction((handle) => advanceCounter(handle, "quote", FIRST_QUOTE_NUMBER));

  sample.customers = {};
  sample.estimates = [];
  for (const job of SAMPLE_JOBS) {
    const date = addDaysToDate(currentDate, -job.ageDays);
    controls.setDate(date);
    const customer = SAMPLE_CUSTOMERS.find(({ name }) => name === job.customer);
    sample.customers[job.customer] ??= await createCustomer(context, customer);
    const estimateIds = await createJob(context, sample.customers[job.customer], job);
    const estimateId = estimateIds[1] ?? estimateIds[0];
    if (job.outcome !== "draft") await markEstimateSent(context, { estimateId, includesVariants: true });
    controls.setDate(addDaysToDate(date, DECISION_DAY_COUNT));
    await applyOutcome(context, { ...job, estimateId, signatureBytes });
    sample.estimates.push({ ...job, estimateId, date });
  }
  controls.setDate(currentTime);
  await expireEstimates(context);
}
