import { billContracts } from "./contracts/billContracts";
import { expireEstimates } from "./estimates/expireEstimates";

const FOREGROUND_STEPS = [expireEstimates, billContracts];

/** Brings the records up to the current date. Runs at launch, on each return to the foreground and at midnight. */
export async function runForegroundWork(context) {
  for (const runStep of FOREGROUND_STEPS) await runStep(context);
}
