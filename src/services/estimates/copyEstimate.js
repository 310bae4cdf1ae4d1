import { findBusinessProfile } from "../../database/repositories/businessProfileRepository";
import { findMeasurements } from "../../database/repositories/measurementRepository";
import { findPhotoRows } from "../../database/repositories/photoRepository";
import {
  estimatesTable,
  extraFeesTable,
  lineItemsTable,
  measurementsTable,
  optionGroupsTable,
  photosTable,
} from "../../database/tables";
import { getOriginalLabel } from "../../domain/estimates/variants";
import { listOutdatedLineItems } from "../../domain/materials/quantityRules";
import { insertDraftEstimate, insertMeasurementSet } from "./createEstimate";
import { reconcileEstimate } from "./editEstimate";
import { loadEstimateRecord } from "./getEstimateRecord";

const COPIED_COLUMNS = [
  "title",
  "unitSystem",
  "currency",
  "taxes",
  "discount",
  "fuel",
  "deposit",
  "scopeText",
  "isScopeEdited",
  "paymentTerms",
  "warranty",
  "priceDetail",
];

/** Allocates a new id for each row. The returned function maps an old id to its new one, and any other id to itself. */
function createIdMapper({ device }, rows) {
  const newIdsById = new Map(rows.map((row) => [row.id, device.ids.createId()]));
  return (id) => newIdsById.get(id) ?? id;
}

/** Inserts a draft with the content of `record` and the columns in `fields`, and returns its id. */
async function insertCopy(handle, context, { estimate, optionGroups, lineItems, extraFees, photos }, fields) {
  const mapId = createIdMapper(context, [...optionGroups, ...lineItems, ...extraFees, ...photos]);
  const estimateId = await insertDraftEstimate(handle, context, {
    ...Object.fromEntries(COPIED_COLUMNS.map((column) => [column, estimate[column]])),
    discountOptionGroupId: mapId(estimate.discountOptionGroupId),
    ...fields,
  });
  const copyRow = (row) => ({ ...row, id: mapId(row.id), estimateId });
  const copyPricedRow = (row) => ({ ...copyRow(row), optionGroupId: mapId(row.optionGroupId) });
  await optionGroupsTable.insertMany(handle, optionGroups.map(copyRow));
  await lineItemsTable.insertMany(handle, lineItems.map(copyPricedRow));
  await extraFeesTable.insertMany(handle, extraFees.map(copyPricedRow));
  await photosTable.insertMany(handle, photos.map(copyRow));
  await reconcileEstimate(handle, context, estimateId);
  return estimateId;
}

/** Returns the lines with the quantities that their rules give; a rule whose measurement was deleted is dropped. */
function recalculateLineItems({ estimate, lineItems }, measurements) {
  const updates = listOutdatedLineItems({ estimate, lineItems, measurements });
  const updatesById = new Map(updates.map(({ lineItem, ...update }) => [lineItem.id, update]));
  const measurementIds = new Set(measurements.map(({ id }) => id));
  return lineItems.map((lineItem) => {
    const isRuleValid = lineItem.quantityRule?.measurementIds.every((id) => measurementIds.has(id));
    return { ...lineItem, ...updatesById.get(lineItem.id), quantityRule: isRuleValid ? lineItem.quantityRule : null };
  });
}

/** Creates a draft with its own quote number on the job's current measurements, and returns its id. */
export function createVariant(context, { estimateId, variantLabel = "" }) {
  return context.database.runTransaction(async (handle) => {
    const record = await loadEstimateRecord(handle, estimateId);
    const { customerId, measurementSetId } = record.estimate;
    const content = {
      ...record,
      lineItems: recalculateLineItems(record, await findMeasurements(handle, measurementSetId)),
      photos: await findPhotoRows(handle, estimateId),
    };
    if (!record.isLocked) {
      await estimatesTable.update(handle, estimateId, {
        variantLabel: getOriginalLabel(record.estimate, variantLabel),
      });
    }
    const fields = { customerId, measurementSetId, parentEstimateId: estimateId, variantLabel };
    return insertCopy(handle, context, content, fields);
  });
}

/** A new job takes today's taxes, unless its prices are in a currency that the business no longer uses. */
async function findNewJobTaxes(handle, estimate) {
  const profile = await findBusinessProfile(handle);
  return profile.currency === estimate.currency ? profile.taxes : estimate.taxes;
}

/** Copies an estimate and its measurements as a new job, and returns its id. Site media stays with its customer. */
export function duplicateEstimate(context, { estimateId, customerId }) {
  return context.database.runTransaction(async (handle) => {
    const record = await loadEstimateRecord(handle, estimateId);
    const measurementSetId = await insertMeasurementSet(handle, context, customerId);
    const mapId = createIdMapper(context, record.measurements);
    const measurements = record.measurements.map((measurement) => ({
      ...measurement,
      id: mapId(measurement.id),
      parentMeasurementId: mapId(measurement.parentMeasurementId),
      measurementSetId,
    }));
    await measurementsTable.insertMany(handle, measurements);

    const lineItems = recalculateLineItems(record, record.measurements).map(({ quantityRule, ...lineItem }) => ({
      ...lineItem,
      quantityRule: quantityRule && { ...quantityRule, measurementIds: quantityRule.measurementIds.map(mapId) },
    }));
    const isSameCustomer = customerId === record.estimate.customerId;
    const photos = (await findPhotoRows(handle, estimateId)).filter(
      ({ kind }) => isSameCustomer || kind === "pastWork",
    );
    const fields = { customerId, measurementSetId, taxes: await findNewJobTaxes(handle, record.estimate) };
    return insertCopy(handle, context, { ...record, lineItems, photos }, fields);
  });
}
