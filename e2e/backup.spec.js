import { unzipSync } from "fflate";
import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { DatabaseSync } from "node:sqlite";

import { chooseBackup, dismissRestoredDialog, restoreAtFirstRun, saveBackup, startBackup } from "./steps/backup";
import { clickButton, expectText, openMoreEntry } from "./steps/controls";
import { expect, test } from "./support/fixtures";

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

test("a restore on a clean install reproduces every row and file", async ({ page, app }) => {
  await app.open({ scenario: "sample" });
  const bytes = await saveBackup(page);
  await app.reinstall();
  await restoreAtFirstRun(page, bytes);

  const originalData = readArchiveData(bytes);
  expect(originalData.tables.estimates).not.toHaveLength(0);
  expect(originalData.files).not.toHaveLength(0);
  expect(readArchiveData(await saveBackup(page))).toEqual(originalData);
});

test("unzip accepts the archive", async ({ page, app }, testInfo) => {
  await app.open({ scenario: "sample" });
  const path = testInfo.outputPath("backup.zip");
  writeFileSync(path, await saveBackup(page));
  expect(execFileSync("unzip", ["-tq", path], { encoding: "utf8" })).toContain("No errors detected");
});

test("a backup saved to a folder is remembered after a relaunch", async ({ page, app }) => {
  await app.open();
  await openMoreEntry(page, "Backup");
  await startBackup(page, /^Save to a folder/);
  await expectText(page, "Backup saved");
  await app.relaunch();
  await openMoreEntry(page, "Backup");
  await expectText(page, "Backed up today");
});

test("a shared backup does not count until the owner confirms it", async ({ page, app }) => {
  await app.open();
  await openMoreEntry(page, "Backup");
  await startBackup(page, /^Send with another app/);
  await clickButton(page, "Not saved");
  await expect(page.getByRole("heading", { name: "Not backed up yet" })).toBeVisible();
});

test("Cancel stops a backup", async ({ page, app }) => {
  await app.open();
  await openMoreEntry(page, "Backup");
  await app.controls.pauseNext("files.read");
  await startBackup(page, /^Save to a folder/);
  await expectText(page, "Making your backup");
  await clickButton(page, "Cancel");
  await app.controls.resume();
  await expect(page.getByRole("heading", { name: "Not backed up yet" })).toBeVisible();
});

test("a failed backup says so and can be tried again", async ({ page, app }) => {
  await app.open();
  await openMoreEntry(page, "Backup");
  await app.controls.failNext("files.copyIntoDirectory");
  await startBackup(page, /^Save to a folder/);
  await expectText(page, "The backup wasn’t saved");
  await clickButton(page, "Try again");
  await clickButton(page, /^Save to a folder/);
  await expectText(page, "Backup saved");
});

test("a truncated backup is refused", async ({ page, app }) => {
  await app.open();
  const bytes = await saveBackup(page);
  await openMoreEntry(page, "Restore");
  await chooseBackup(page, bytes.subarray(0, -500));
  await expectText(page, "This backup is incomplete");
});

test("the owner can back up the phone in the middle of a restore, and then finish it", async ({ page, app }) => {
  await app.open();
  const bytes = await saveBackup(page);
  await openMoreEntry(page, "Restore");
  await chooseBackup(page, bytes);
  await clickButton(page, "Back up this phone first");
  await startBackup(page, /^Save to a folder/);
  await clickButton(page, "Done");
  await clickButton(page, "Restore this backup");
  await clickButton(page, "Replace everything");
  await dismissRestoredDialog(page);
  await expect(page.getByRole("heading", { name: "Estimates", exact: true })).toBeVisible();
});

test("reminders are rebuilt from the restored records", async ({ page, app }) => {
  const listReminders = async () =>
    (await app.controls.getScheduledNotifications()).filter(({ data }) => data.estimateId);
  await app.open({ scenario: "sample", controls: [["setPermission", "notifications", "granted"]] });
  const bytes = await saveBackup(page);
  const expectedReminders = await listReminders();
  expect(expectedReminders).not.toHaveLength(0);

  await app.reinstall();
  await restoreAtFirstRun(page, bytes);
  await expect.poll(listReminders).toEqual(expectedReminders);
});
