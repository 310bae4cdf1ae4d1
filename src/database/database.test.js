import { createTestDevice } from "../../dev/testing/createTestDevice";
import { getSchemaVersion, migrateDatabase, SCHEMA_VERSION } from "./migrateDatabase";
import { MIGRATIONS } from "./migrations";
import { openDatabase } from "./openDatabase";
import { allocateNumber } from "./repositories/counterRepository";
import { getSetting, putSetting } from "./repositories/settingRepository";
import { snapshotsTable } from "./tables";

let device;
let database;

beforeEach(async () => {
  device = createTestDevice();
  database = await openDatabase(device.database);
});

test("a new database is at the current schema version", async () => {
  expect(await database.runQuery(getSchemaVersion)).toBe(SCHEMA_VERSION);
});

test("foreign keys are enforced", async () => {
  const insertOrphan = (handle) => handle.run("INSERT INTO snapshotFiles VALUES ('missing', 'missing')");
  await expect(database.runTransaction(insertOrphan)).rejects.toThrow(/FOREIGN KEY/);
});

test("committed data is present after reopening", async () => {
  await database.runTransaction((handle) => putSetting(handle, "key", { value: 1 }));
  await database.close();
  const reopenedDatabase = await openDatabase(device.database);
  expect(await reopenedDatabase.runQuery((handle) => getSetting(handle, "key"))).toEqual({ value: 1 });
});

test("a transaction that throws is rolled back", async () => {
  const transaction = database.runTransaction(async (handle) => {
    await putSetting(handle, "key", 1);
    throw new Error("injected failure");
  });
  await expect(transaction).rejects.toThrow("injected failure");
  expect(await database.runQuery((handle) => getSetting(handle, "key"))).toBeNull();
});

test("concurrent transactions allocate distinct numbers", async () => {
  const allocateQuoteNumber = () => database.runTransaction((handle) => allocateNumber(handle, "quote"));
  expect(await Promise.all([allocateQuoteNumber(), allocateQuoteNumber()])).toEqual([1, 2]);
});

test("only a transaction that changes a row notifies listeners", async () => {
  const listener = jest.fn();
  database.subscribe(listener);
  await database.runTransaction((handle) => putSetting(handle, "key", 1));
  await database.runTransaction((handle) => putSetting(handle, "key", 1));
  expect(listener).toHaveBeenCalledTimes(1);
});

test("a transaction can skip the listeners", async () => {
  const listener = jest.fn();
  database.subscribe(listener);
  await database.runTransaction((handle) => putSetting(handle, "key", 1), { notification: "none" });
  expect(listener).not.toHaveBeenCalled();
});

test("a series of debounced transactions notifies at its start and after it pauses", async () => {
  jest.useFakeTimers();
  const listener = jest.fn();
  database.subscribe(listener);
  for (const text of ["m", "mu", "mul"]) {
    await database.runTransaction((handle) => putSetting(handle, "key", text), { notification: "debounced" });
  }
  expect(listener).toHaveBeenCalledTimes(1);
  jest.runAllTimers();
  jest.useRealTimers();
  expect(listener).toHaveBeenCalledTimes(2);
});

test("a snapshot cannot be updated", async () => {
  await database.runTransaction((handle) => snapshotsTable.insert(handle, { id: "a", content: {}, createdAt: "" }));
  const updateSnapshot = (handle) => snapshotsTable.update(handle, "a", { content: { totalCents: 1 } });
  await expect(database.runTransaction(updateSnapshot)).rejects.toThrow(/immutable/);
});

test("a later migration runs on existing data", async () => {
  await database.runTransaction((handle) => putSetting(handle, "key", 1));
  await database.runQuery((handle) => migrateDatabase(handle, [...MIGRATIONS, "UPDATE settings SET value = '2'"]));
  expect(await database.runQuery((handle) => getSetting(handle, "key"))).toBe(2);
});

test("a failed migration leaves the schema version unchanged", async () => {
  const migration = database.runQuery((handle) => migrateDatabase(handle, [...MIGRATIONS, "NOT SQL"]));
  await expect(migration).rejects.toThrow(/syntax/);
  expect(await database.runQuery(getSchemaVersion)).toBe(SCHEMA_VERSION);
});

test("a database with a newer schema is refused", async () => {
  await database.runQuery((handle) => handle.exec(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`));
  await database.close();
  await expect(openDatabase(device.database)).rejects.toMatchObject({ code: "newerSchema" });
});
