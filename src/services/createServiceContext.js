import { openDatabase } from "../database/openDatabase";

/** Opens and migrates the database, and returns the first argument of every service. */
export async function createServiceContext(device) {
  return { device, database: await openDatabase(device.database) };
}
