import { createServiceContext } from "../../src/services/createServiceContext";
import { createTestDevice } from "./createTestDevice";
import { insertTestProfile } from "./fixtures";

/** A service context on a new database. `profile` overrides the test profile; null leaves the app at first run. */
export async function createTestContext({ date, profile = {} } = {}) {
  const context = await createServiceContext(createTestDevice({ date }));
  if (profile !== null) await insertTestProfile(context, profile);
  return context;
}
