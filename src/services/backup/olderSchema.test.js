import {
  createArchiveBytes,
  createFilledContext,
  dumpData,
  restoreArchiveBytes,
} from "../../../dev/testing/backupFixtures";
import { createTestDevice } from "../../../dev/testing/createTestDevice";
import { insertTestProfile } from "../../../dev/testing/fixtures";
import { createDatabase, createHandle } from "../../database/createDatabase";
import { migrateDatabase } from "../../database/migrateDatabase";
import { MIGRATIONS } from "../../database/migrations";

// The app under test is one migration ahead of the released one.
jest.mock("../../database/migrations", () => ({
  MIGRATIONS: [
    ...jest.requireActual("../../database/migrations").MIGRATIONS,
    "ALTER TABLE businessProfile ADD COLUMN website TEXT NOT NULL DEFAULT 'none'",
  ],
}));

test("migrates a backup that has an older schema", async () => {
  const device = createTestDevice();
  const connection = await device.database.open();
  await migrateDatabase(createHandle(connection), MIGRATIONS.slice(0, -1));
  const olderContext = { device, database: createDatabase(connection) };
  await insertTestProfile(olderContext, { name: "Older Co." });

  const context = await createFilledContext();
  await restoreArchiveBytes(context, await createArchiveBytes(olderContext));
  expect((await dumpData(context)).tables.businessProfile).toMatchObject([{ name: "Older Co.", website: "none" }]);
});
