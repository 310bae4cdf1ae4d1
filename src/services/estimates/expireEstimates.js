import { expireSentEstimates } from "../../database/repositories/estimateRepository";
import { getCurrentDate } from "../clock";

export async function expireEstimates(context) {
  await context.database.runTransaction((handle) => expireSentEstimates(handle, getCurrentDate(context)));
}
