import { chooseBackup, saveBackup } from "../steps/backup";
import { clickButton, expectText, openMoreEntry } from "../steps/controls";
import { test } from "../support/fixtures";

async function removeOneStoredFile(page) {
  await page.evaluate(async () => {
    const { files } = globalThis.testLaunch.device;
    await files.remove((await files.listFiles(files.getDocumentUri("files")))[0]);
  });
}

test("backup", async ({ page, app, captureScreen }) => {
  await app.open({ scenario: "sample" });
  await openMoreEntry(page, "Backup");
  await expectText(page, "What goes in it");
  await captureScreen("backup-overview");
  await clickButton(page, "Back up now");
  await expectText(page, "Where should it go?");
  await captureScreen("backup-destination");

  await app.controls.pauseNext("files.read", { skipCount: 4 });
  await app.controls.failNext("files.copyIntoDirectory");
  await clickButton(page, /^Save to a folder/);
  await expectText(page, "Making your backup");
  await captureScreen("backup-progress");
  await app.controls.resume();
  await expectText(page, "The backup wasn’t saved");
  await captureScreen("backup-failed");

  await removeOneStoredFile(page);
  await clickButton(page, "Try again");
  await clickButton(page, /^Send with another app/);
  await expectText(page, "Was the backup saved?");
  await captureScreen("backup-confirm-shared");
  await clickButton(page, "Yes, it’s saved");
  await expectText(page, "1 picture left out");
  await captureScreen("backup-saved-picture-missing");
  await clickButton(page, "Done");
  await openMoreEntry(page, "Backup");
  await expectText(page, "Backed up today");
  await captureScreen("backup-up-to-date");
});

test("restore @tablet", async ({ page, app, captureScreen }) => {
  await app.open({ scenario: "sample" });
  const bytes = await saveBackup(page);
  await openMoreEntry(page, "Restore");
  await expectText(page, "Bring your business back");
  await captureScreen("restore-introduction");
  await chooseBackup(page, Buffer.from("not a zip"));
  await expectText(page, "isn’t a Spadework backup");
  await captureScreen("restore-not-a-backup");
  await chooseBackup(page, bytes.subarray(0, -500));
  await expectText(page, "This backup is incomplete");
  await captureScreen("restore-damaged");

  await app.controls.pauseNext("files.getSha256");
  await chooseBackup(page, bytes);
  await expectText(page, "Checking the backup");
  await captureScreen("restore-checking");
  await app.controls.resume();
  await expectText(page, "Back up this phone first");
  await captureScreen("restore-review");
  await clickButton(page, "Restore this backup");
  await expectText(page, "Replace everything?");
  await captureScreen("restore-confirm");
  await clickButton(page, "Replace everything");
  await expectText(page, "Backup restored");
  await captureScreen("restore-done");

  await app.reinstall();
  await clickButton(page, "Restore from a backup");
  await chooseBackup(page, bytes);
  await expectText(page, "Backup of May 12, 2027");
  await captureScreen("restore-review-first-run");
});
