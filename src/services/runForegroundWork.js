import { billContracts } from "./contracts/billContracts";
import { expireEstimates } from "./estimates/expireEstimates";

/** Brings the records up to the current date. Runs at launch, on each return to the foreground and at midnight. */
export async function runForegroundWork(context) {
  await expireEstimates(context);
  await billContracts(context);
}
