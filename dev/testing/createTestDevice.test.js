import { createTestDevice } from "./createTestDevice";

test("opens a connection with foreign keys off, as expo-sqlite does", async () => {
  const connection = await createTestDevice().database.open();
  expect(await connection.getFirstAsync("PRAGMA foreign_keys")).toEqual({ foreign_keys: 0 });
});

test("binds an integer as REAL, as iOS does", async () => {
  const connection = await createTestDevice().database.open();
  expect(await connection.getFirstAsync("SELECT CAST(? AS TEXT) AS text", [5])).toEqual({ text: "5.0" });
});

test("fails one call after the skipped calls", async () => {
  const { files, controls } = createTestDevice();
  const uri = files.getCacheUri("a");
  controls.failNext("files.exists", { skipCount: 1 });
  const results = await Promise.allSettled([files.exists(uri), files.exists(uri), files.exists(uri)]);
  expect(results.map(({ status }) => status)).toEqual(["fulfilled", "rejected", "fulfilled"]);
});

test("refuses to print an image that is not embedded", async () => {
  const job = { html: '<img src="file:///logo.png">', widthPt: 612, heightPt: 792 };
  await expect(createTestDevice().printing.printToFile(job)).rejects.toThrow("data: URI");
});
