import { measureWalk } from "../../src/domain/measurement/measureWalk";
import { createWalkMeasurement } from "../../src/domain/measurement/walkMeasurement";
import { saveMeasurement } from "../../src/services/measurements/saveMeasurement";
import { WALK_SCRIPTS } from "../fakeLocation";
import { buildRectangleValues } from "../testing/measurementFixtures";

/** Adds a walked lawn with a pool cut out of it to the newest draft. */
export async function addSampleMeasurements(context, sample) {
  const { estimateId } = sample.estimates.findLast(({ outcome }) => outcome === "draft");
  const addMeasurement = (values) => saveMeasurement(context, { estimateId, values });
  const walk = measureWalk(WALK_SCRIPTS.good.createFixes(0));
  const parentMeasurementId = await addMeasurement({ ...createWalkMeasurement(walk, "imperial"), label: "Back lawn" });
  await addMeasurement(buildRectangleValues(36, 20, { label: "Pool", parentMeasurementId }));
}
