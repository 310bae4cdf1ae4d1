import { unzipSync } from "fflate";
import { DatabaseSync } from "node:sqlite";
import { writeFileSync } from "node:fs";

import { expect, getApp, test } from "../support/fixtures";
import { clickButton } from "./estimates";
import { openMoreEntry } from "./settings";

export async function startBackup(page, destination) {
  await clickButton(page, "Back up now");
  await clickButton(page, destination);
}

/** From any tab, backs up through the share sheet and returns the archive. Ends on the More tab. */
export async function saveBackup(page) {
  await openMoreEntry(page, "Backup");
  await startBackup(page, /^Send with another app/);
  await clickButton(page, "Yes, it’s saved");
  await clickButton(page, "Done");
  return (await getApp(page).waitForSharedFile()).bytes;
}

export async function chooseBackup(page, bytes) {
  await getApp(page).controls.queuePickedDocument({ name: "backup.zip", bytes });
  await clickButton(page, "Choose a backup");
}

export async function dismissRestoredDialog(page) {
  await expect(page.getByText("Backup restored")).toBeVisible();
  await clickButton(page, "OK");
}

export async function restoreAtFirstRun(page, bytes) {
  await clickButton(page, "Restore from a backup");
  await chooseBackup(page, bytes);
  await clickButton(page, "Restore this backup");
  await dismissRestoredDialog(page);
}

/** Every file and row in an archive, apart from the time of the last backup. */
function readArchiveData(bytes) {
  const { "spadework.db": databaseBytes, "manifest.json": manifestBytes, ...files } = unzipSync(bytes);
  const path = test.info().outputPath("backup.db");
  writeFileSync(path, databaseBytes);
  const database = new DatabaseSync(path);
  const readRows = (name) => database.prepare(`SELECT * FROM ${name}`).all();
  const tableNames = readRows("sqlite_schema WHERE type = 'table'").map(({ name }) => name);
  const tables = tableNames.map((name) => [name, readRows(name).filter(({ key }) => key !== "lastBackupAt")]);
  database.close();
  return {
    tables: Object.fromEntries(tables),
    files: Object.entries(files).map(([name, content]) => [name, Buffer.from(content).toString("base64")]),
  };
}

/** Backs up, restores on a clean install, and expects a second backup to hold the same rows and files. All offline. */
export async function checkRestoreOnCleanInstall(page) {
  await getApp(page).goOffline();
  const bytes = await saveBackup(page);
  await getApp(page).reinstall();
  await restoreAtFirstRun(page, bytes);

  const originalData = readArchiveData(bytes);
  expect(originalData.tables.estimates).not.toHaveLength(0);
  expect(originalData.files).not.toHaveLength(0);
  expect(readArchiveData(await saveBackup(page))).toEqual(originalData);
}
