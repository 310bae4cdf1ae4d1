import { findBusinessProfile } from "../../database/repositories/businessProfileRepository";

/** Returns null before Setup. */
export function getBusinessProfile({ database }) {
  return database.runQuery(findBusinessProfile);
}
