import { chooseBackup, saveBackup } from "../steps/backup";
import { clickButton, openMoreEntry } from "../steps/controls";
import { expect, test } from "../support/fixtures";

async function removeOneStoredFile(page) {
  await page.evaluate(async () => {
    const { files } = globalThis.testLaunch.device;
    await files.remove((await files.listFiles(files.getDocumentUri("files")))[0]);
  });
}

function createCapture(page, captureScreen) {
  return async function captureWhenShown(text, name) {
    await expect(page.getByText(text).last()).toBeVisible();
    await captureScreen(name);
  };
}

test("backup", async ({ page, app, captureScreen }) => {
  const captureWhenShown = createCapture(page, captureScreen);
  await app.open({ scenario: "sample" });
  await openMoreEntry(page, "Backup");
  await captureWhenShown("What goes in it", "backup-overview");
  await clickButton(page, "Back up now");
  await captureWhenShown("Where should it go?", "backup-destination");

  await app.controls.pauseNext("files.read", { skipCount: 4 });
  await app.controls.failNext("files.copyIntoDirectory");
  await clickButton(page, /^Save to a folder/);
  await captureWhenShown("Making your backup", "backup-progress");
  await app.controls.resume();
  await captureWhenShown("The backup wasn’t saved", "backup-failed");

  await removeOneStoredFile(page);
  await clickButton(page, "Try again");
  await clickButton(page, /^Send with another app/);
  await captureWhenShown("Was the backup saved?", "backup-confirm-shared");
  await clickButton(page, "Yes, it’s saved");
  await captureWhenShown("1 picture left out", "backup-saved-picture-missing");
  await clickButton(page, "Done");
  await openMoreEntry(page, "Backup");
  await captureWhenShown("Backed up today", "backup-up-to-date");
});

test("restore @tablet", async ({ page, app, captureScreen }) => {
  const captureWhenShown = createCapture(page, captureScreen);
  await app.open({ scenario: "sample" });
  const bytes = await saveBackup(page);
  await openMoreEntry(page, "Restore");
  await captureWhenShown("Bring your business back", "restore-introduction");
  await chooseBackup(page, Buffer.from("not a zip"));
  await captureWhenShown("isn’t a Spadework backup", "restore-not-a-backup");
  await chooseBackup(page, bytes.subarray(0, -500));
  await captureWhenShown("This backup is incomplete", "restore-damaged");

  await app.controls.pauseNext("files.getSha256");
  await chooseBackup(page, bytes);
  await captureWhenShown("Checking the backup", "restore-checking");
  await app.controls.resume();
  await captureWhenShown("Back up this phone first", "restore-review");
  await clickButton(page, "Restore this backup");
  await captureWhenShown("Replace everything?", "restore-confirm");
  await clickButton(page, "Replace everything");
  await captureWhenShown("Backup restored", "restore-done");

  await app.reinstall();
  await clickButton(page, "Restore from a backup");
  await chooseBackup(page, bytes);
  await captureWhenShown("Backup of May 12, 2027", "restore-review-first-run");
});
