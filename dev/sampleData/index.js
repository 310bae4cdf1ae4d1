import { addBusiness, addSampleBusiness } from "./business";
import { addSampleContracts } from "./contracts";
import { addSampleEstimates } from "./estimates";
import { addExtremes } from "./extremes";
import { addSampleInvoices } from "./invoices";
import { addSampleMeasurements } from "./measurements";
import { addSampleLogo, addSampleMedia } from "./media";

// In dependency order. Each part receives the service context, and an object for the ids that later parts need.
const SAMPLE_PARTS = [
  addSampleBusiness,
  addSampleLogo,
  addSampleEstimates,
  addSampleMeasurements,
  addSampleMedia,
  addSampleInvoices,
  addSampleContracts,
];

async function addSampleSeason(context) {
  const sample = {};
  for (const addPart of SAMPLE_PARTS) await addPart(context, sample);
}

/** The data that the dev entry and the tests can start from. */
export const SCENARIOS = {
  firstRun: async () => {},
  business: addBusiness,
  sample: addSampleSeason,
  extremes: addExtremes,
};
