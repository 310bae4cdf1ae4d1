import { createArchiveBytes, createFilledContext, dumpData } from "../../../dev/testing/backupFixtures";
import { createServiceContext } from "../createServiceContext";
import { removeUnusedFiles } from "../files/removeUnusedFiles";
import { getBackupStatus } from "./backupStatus";
import { commitRestore } from "./commitRestore";
import { createBackup } from "./createBackup";
import { saveBackup } from "./saveBackup";
import { stageRestore } from "./stageRestore";

const STEP_PATTERN = /^(files|database)\./;
// Fewer steps than this would mean that STEP_PATTERN no longer matches the calls.
const MIN_STEP_COUNT = 20;
const FAILURE_MODES = [
  ["one step fails", false],
  ["the app is killed", true],
];

/**
 * Runs `operation(context)` with a failure at step 0, then at step 1, and so on until it runs out of steps. After each
 * run it launches again and calls `verify({ context, dataBefore, hasSucceeded })`. Returns the number of steps.
 */
async function failEachStep({ isPersistent, prepare, operation, verify }) {
  for (let stepIndex = 0; ; stepIndex += 1) {
    const interruptedContext = await createFilledContext("Old Co.");
    const { device } = interruptedContext;
    const prepared = await prepare(interruptedContext);
    const dataBefore = await dumpData(interruptedContext);

    const failure = device.controls.failNext(STEP_PATTERN, { skipCount: stepIndex, isPersistent });
    const [{ status }] = await Promise.allSettled([operation(interruptedContext, prepared)]);
    device.controls.clearFailures();

    await interruptedContext.database.close();
    const context = await createServiceContext(device);
    await removeUnusedFiles(context);
    await verify({ context, dataBefore, prepared, hasSucceeded: status === "fulfilled" });
    device.controls.dispose();
    if (!failure.hasFired) return stepIndex;
  }
}

test.each(FAILURE_MODES)("a restore leaves all the old data or all the new when %s", async (_mode, isPersistent) => {
  const source = await createFilledContext("New Co.");
  const bytes = await createArchiveBytes(source);
  const newData = await dumpData(source);

  const stepCount = await failEachStep({
    isPersistent,
    async prepare({ device }) {
      const uri = device.files.getCacheUri("picked.zip");
      await device.files.writeBytes(uri, bytes);
      return uri;
    },
    operation: async (context, uri) => commitRestore(context, { staged: await stageRestore(context, { uri }) }),
    async verify({ context, dataBefore, hasSucceeded }) {
      expect(await dumpData(context)).toEqual(hasSucceeded ? newData : dataBefore);
    },
  });
  expect(stepCount).toBeGreaterThan(MIN_STEP_COUNT);
});

test.each(FAILURE_MODES)("a backup is recorded only if it can be restored when %s", async (_mode, isPersistent) => {
  const stepCount = await failEachStep({
    isPersistent,
    prepare({ device }) {
      device.controls.queuePickedDirectory();
      return device.files.pickDirectory();
    },
    operation: async (context, directoryUri) =>
      saveBackup(context, { backup: await createBackup(context), directoryUri }),
    async verify({ context, dataBefore, prepared: directoryUri, hasSucceeded }) {
      expect(await dumpData(context)).toEqual(dataBefore);
      expect((await getBackupStatus(context)).lastBackupAt !== null).toBe(hasSucceeded);
      if (!hasSucceeded) return;
      const [uri] = await context.device.files.listFiles(directoryUri);
      expect(await stageRestore(context, { uri })).toMatchObject({ missingFileCount: 0 });
    },
  });
  expect(stepCount).toBeGreaterThan(MIN_STEP_COUNT);
});
