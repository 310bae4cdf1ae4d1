// The calculator's form values are { material, [selection name]: { measurementIds, length }, [material]: parameters },
// so each material keeps what was typed for it.
import { z } from "zod";

import { toBig } from "../../utils/decimal";
import { createLengthField } from "../fields";
import { formatFeetAndInches } from "../measurement/describeMeasurement";
import { hasArea, sumLengths } from "../measurement/measurementTotals";
import { MATERIALS } from "./materials";
import { listRuleParameters } from "./quantityRuleParameters";
import { getQuantityRuleBasis } from "./quantityRules";

// The prefilled length has two decimals, so a smaller difference is not an edit.
const LENGTH_TOLERANCE = "0.005";
// The calculator opens on the material of the first of these trades that the business has.
const MATERIALS_BY_TRADE = { bedsAndMulch: "mulch", hardscape: "pavers", lawnCare: "sod", planting: "plants" };

function getDefaultMaterial({ trades }) {
  return Object.entries(MATERIALS_BY_TRADE).find(([trade]) => trades.includes(trade))?.[1] ?? "mulch";
}

function createDefaultParameters(business, unitSystem) {
  const selectValue = (imperial, metric) => (unitSystem === "imperial" ? imperial : metric);
  const createBulk = (depth) => ({ depth, compactionPercent: "" });
  return {
    mulch: createBulk(selectValue("3", "7.5")),
    topsoil: createBulk(selectValue("4", "10")),
    compost: createBulk(selectValue("2", "5")),
    gravel: createBulk(selectValue("3", "7.5")),
    sand: createBulk(selectValue("1", "3")),
    sod: { wastePercent: business.sodWastePercent },
    pavers: { wastePercent: business.paverWastePercent },
    edging: {},
    plants: { spacing: selectValue("18", "45"), pattern: "grid" },
    seed: { rate: selectValue("6", "3") },
    fertilizer: { rate: selectValue("4", "2") },
    wallBlocks: {
      height: selectValue("24", "60"),
      buriedCourseCount: "1",
      blockLength: selectValue("12", "30"),
      blockHeight: selectValue("4", "10"),
    },
    wallCaps: { capLength: selectValue("12", "30") },
  };
}

export function isLengthBased(material) {
  return getQuantityRuleBasis(MATERIALS[material]) === "length";
}

export function listUsableMeasurements(material, measurements) {
  return measurements.filter(isLengthBased(material) ? ({ perimeter }) => perimeter : hasArea);
}

/** A wall has a selection of its own, so that it does not follow the edge of the bed chosen for mulch. */
export function getSelectionName(material) {
  return material === "wallBlocks" || material === "wallCaps" ? "wallSelection" : "selection";
}

/** The text that prefills the length field: the chosen perimeters and plain lengths, added up. */
export function formatMeasuredLength(measurementIds, { estimate: { unitSystem }, measurements }) {
  const chosenMeasurements = measurements.filter(({ id }) => measurementIds.includes(id));
  const length = sumLengths(chosenMeasurements, unitSystem);
  return length.eq(0) ? "" : (formatFeetAndInches(length, unitSystem) ?? length.round(2).toFixed());
}

function createSelection(measurement, record) {
  const measurementIds = measurement ? [measurement.id] : [];
  return { measurementIds, length: formatMeasuredLength(measurementIds, record) };
}

/** Starts on the latest area that is not a cut-out, and for a wall on the latest plain length. */
export function createCalculatorDefaults(record) {
  const latestArea = record.measurements.findLast((item) => hasArea(item) && !item.parentMeasurementId);
  const latestLength = record.measurements.findLast((item) => !hasArea(item));
  return {
    material: latestLength && !latestArea ? "edging" : getDefaultMaterial(record.business),
    selection: createSelection(latestArea ?? latestLength, record),
    wallSelection: createSelection(latestLength, record),
    ...createDefaultParameters(record.business, record.estimate.unitSystem),
  };
}

function createLengthAdjustment(length, chosenMeasurements, unitSystem) {
  const adjustment = toBig(length).minus(sumLengths(chosenMeasurements, unitSystem));
  return adjustment.abs().gt(LENGTH_TOLERANCE) ? { lengthAdjustment: adjustment.round(4).toFixed() } : {};
}

/** Validates the fields of `material`, and parses the form values into its quantity rule. */
export function createCalculatorSchema(material, { estimate: { unitSystem }, measurements }) {
  const { kind } = MATERIALS[material];
  const hasLength = isLengthBased(material);
  const selectionName = getSelectionName(material);
  const listChosen = (ids) => listUsableMeasurements(material, measurements).filter(({ id }) => ids.includes(id));
  const selectionFields = hasLength
    ? { measurementIds: z.array(z.string()), length: createLengthField({ unitSystem }) }
    : { measurementIds: z.array(z.string()).refine((ids) => listChosen(ids).length > 0, "Choose an area") };
  const parameterFields = listRuleParameters(kind, unitSystem).map(({ name, field }) => [name, field]);
  return z
    .object({
      [selectionName]: z.object(selectionFields),
      [material]: z.looseObject(Object.fromEntries(parameterFields)),
    })
    .transform((values) => {
      const { measurementIds, length } = values[selectionName];
      const chosenMeasurements = listChosen(measurementIds);
      return {
        kind,
        measurementIds: chosenMeasurements.map(({ id }) => id),
        ...values[material],
        ...(hasLength && createLengthAdjustment(length, chosenMeasurements, unitSystem)),
      };
    });
}
