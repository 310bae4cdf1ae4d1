import { getApp } from "../support/fixtures";
import { clickButton, expectText, openMoreEntry } from "./controls";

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
  await expectText(page, "Backup restored");
  await clickButton(page, "OK");
}

export async function restoreAtFirstRun(page, bytes) {
  await clickButton(page, "Restore from a backup");
  await chooseBackup(page, bytes);
  await clickButton(page, "Restore this backup");
  await dismissRestoredDialog(page);
}
