import { strFromU8, strToU8, unzipSync } from "fflate";

import {
  addUndecodedPhoto,
  createArchiveBytes,
  createFilledContext,
  listCachedFiles,
} from "../../../dev/testing/backupFixtures";
import { getBackupStatus } from "./backupStatus";
import { createBackup } from "./createBackup";
import { saveBackup, shareBackup } from "./saveBackup";

let context;
let files;

beforeEach(async () => {
  context = await createFilledContext();
  files = context.device.files;
});

function pickDirectory() {
  context.device.controls.queuePickedDirectory();
  return files.pickDirectory();
}

describe("createBackup", () => {
  test("writes a manifest with the counts and a checksum for each entry", async () => {
    const archive = unzipSync(await createArchiveBytes(context));
    const manifest = JSON.parse(strFromU8(archive["manifest.json"]));
    expect(manifest).toMatchObject({ app: "Spadework", counts: { customers: 1, estimates: 1, photos: 2 } });
    expect([...manifest.entries.map(({ name }) => name), "manifest.json"]).toEqual(Object.keys(archive));
  });

  test("reports a missing photo and continues", async () => {
    const photo = await addUndecodedPhoto(context, strToU8("lost"));
    await files.remove(files.getDocumentUri(photo.relativePath));
    expect(await createBackup(context)).toMatchObject({ missingFileCount: 1 });
  });

  test("leaves out a photo whose content no longer matches its checksum", async () => {
    const photo = await addUndecodedPhoto(context, strToU8("intact"));
    await files.writeBytes(files.getDocumentUri(photo.relativePath), strToU8("broken"));
    expect(Object.keys(unzipSync(await createArchiveBytes(context)))).not.toContain(photo.relativePath);
  });

  test("reports progress that ends at 1", async () => {
    const onProgress = jest.fn();
    await createBackup(context, { onProgress });
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test("stops when cancelled, and leaves no file", async () => {
    const controller = new AbortController();
    const backup = createBackup(context, { signal: controller.signal, onProgress: () => controller.abort() });
    await expect(backup).rejects.toMatchObject({ code: "cancelled" });
    expect(listCachedFiles(context)).toEqual([]);
  });

  test("refuses when the archive would not fit in free storage", async () => {
    context.device.controls.setFreeByteCount(1000);
    await expect(createBackup(context)).rejects.toMatchObject({ code: "insufficientStorage" });
  });

  test("works with the clock before the earliest zip timestamp", async () => {
    context.device.controls.setDate("1970-01-02");
    expect(unzipSync(await createArchiveBytes(context))).toHaveProperty(["manifest.json"]);
  });
});

describe("backup status", () => {
  test("records a backup once its copy is verified", async () => {
    await saveBackup(context, { backup: await createBackup(context), directoryUri: await pickDirectory() });
    expect(await getBackupStatus(context)).toMatchObject({
      isOverdue: false,
      description: "Last backup: May 12, 2027",
    });
  });

  test("is overdue seven days after a backup", async () => {
    await saveBackup(context, { backup: await createBackup(context), directoryUri: await pickDirectory() });
    context.device.controls.setDate("2027-05-19");
    expect(await getBackupStatus(context)).toMatchObject({ isOverdue: true, ageDays: 7 });
  });

  test("does not record a backup that was only shared", async () => {
    await shareBackup(context, { backup: await createBackup(context) });
    expect(await getBackupStatus(context)).toMatchObject({ lastBackupAt: null });
  });

  test("rejects and removes a copy that differs from the archive", async () => {
    const directoryUri = await pickDirectory();
    files.copyIntoDirectory = async () => {
      await files.writeBytes(`${directoryUri}/copy.zip`, strToU8("truncated"));
      return `${directoryUri}/copy.zip`;
    };
    const saving = saveBackup(context, { backup: await createBackup(context), directoryUri });
    await expect(saving).rejects.toMatchObject({ code: "copyMismatch" });
    expect(await files.listFiles(directoryUri)).toEqual([]);
  });
});
