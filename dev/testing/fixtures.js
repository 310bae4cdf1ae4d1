import { BUSINESS_PROFILE_ID } from "../../src/database/repositories/businessProfileRepository";
import { businessProfileTable } from "../../src/database/tables";
import { createCustomer } from "../../src/services/customers/createCustomer";
import { addLineItems } from "../../src/services/estimates/addLineItems";
import { createEstimate } from "../../src/services/estimates/createEstimate";

/** A US business with no tax and no deposit, so that a test's totals are the sums of its lines. */
const TEST_PROFILE = {
  id: BUSINESS_PROFILE_ID,
  name: "Evergreen Yard Co.",
  unitSystem: "imperial",
  currency: "USD",
  taxes: [],
  depositPercent: "0",
  validDays: 30,
  sodWastePercent: "5",
  paverWastePercent: "10",
  dueDays: 14,
  invoiceTitle: "Invoice",
  paperSize: "letter",
  trades: ["bedsAndMulch"],
};

export function insertTestProfile({ database }, overrides = {}) {
  return database.runTransaction((handle) => businessProfileTable.insert(handle, { ...TEST_PROFILE, ...overrides }));
}

/** Writes `bytes` to a new file in the cache, as a picker or a drawing canvas does, and returns its uri. */
export async function writeCachedFile({ device: { files, ids } }, bytes) {
  const uri = files.getCacheUri(`${ids.createId()}.png`);
  await files.writeBytes(uri, bytes);
  return uri;
}

export function updateTestProfile({ database }, changes) {
  return database.runTransaction((handle) => businessProfileTable.update(handle, BUSINESS_PROFILE_ID, changes));
}

export function buildTax(overrides = {}) {
  return { name: "Sales tax", ratePercent: "8", taxOn: "both", includesFees: false, ...overrides };
}

export function buildLineItem(overrides = {}) {
  return { section: "bedPreparation", description: "Hardwood mulch", unitPriceCents: 100_00, ...overrides };
}

export function createTestCustomer(context, overrides = {}) {
  return createCustomer(context, { name: "Lakeside Dental", ...overrides });
}

/** Creates a draft and returns its id. Each entry of `lineItems` holds overrides for `buildLineItem`. */
export async function createTestEstimate(context, { customerId, lineItems = [{}] } = {}) {
  const estimateId = await createEstimate(context, { customerId: customerId ?? (await createTestCustomer(context)) });
  await addLineItems(context, { estimateId, lineItems: lineItems.map(buildLineItem) });
  return estimateId;
}
