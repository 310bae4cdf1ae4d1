import { acceptEstimate } from "../../src/services/estimates/acceptEstimate";
import { markEstimateSent } from "../../src/services/estimates/estimateStatus";
import { getEstimateRecord } from "../../src/services/estimates/getEstimateRecord";
import { createPngBytes } from "../fakes/createPngBytes";
import { createTestEstimate, writeCachedFile } from "./fixtures";

export async function getTestEstimate(context, estimateId) {
  return (await getEstimateRecord(context, { estimateId })).estimate;
}

/** Takes the options of `createTestEstimate`, and returns the id. */
export async function createSentEstimate(context, options) {
  const estimateId = await createTestEstimate(context, options);
  await markEstimateSent(context, { estimateId });
  return estimateId;
}

export function acceptTestEstimate(context, estimateId) {
  return acceptEstimate(context, { estimateId, acceptanceNote: "Said yes by phone" });
}

export async function signTestEstimate(context, estimateId, signerName = "Pat Rivera") {
  const signatureUri = await writeCachedFile(context, createPngBytes());
  await acceptEstimate(context, { estimateId, signatureUri, signerName });
}
