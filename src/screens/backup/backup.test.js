import { screen, userEvent } from "@testing-library/react-native";

import { createArchiveBytes, createFilledContext } from "../../../dev/testing/backupFixtures";
import { renderApp } from "../../../dev/testing/renderApp";
import { openMainTab, pressControl } from "../../../dev/testing/userActions";
import { getBusinessProfile } from "../../services/business/getBusinessProfile";

async function openFromMore(rowName) {
  await openMainTab("More");
  await userEvent.press(await screen.findByText(rowName));
}

async function chooseBackup(device, bytes) {
  device.controls.queuePickedDocument({ name: "backup.zip", bytes });
  await pressControl("Choose a backup");
}

async function backUpToDirectory() {
  await openFromMore("Backup");
  await pressControl("Back up now");
  await pressControl(/Save to a folder/);
}

const createOtherBackup = async () => createArchiveBytes(await createFilledContext("Other Co."));

test("saves a backup to a picked directory", async () => {
  const { device } = await renderApp();
  device.controls.queuePickedDirectory();
  await backUpToDirectory();
  expect(await screen.findByText("Backup saved")).toBeOnTheScreen();
});

test("says how much storage a backup needs", async () => {
  const { device } = await renderApp();
  device.controls.queuePickedDirectory();
  device.controls.setFreeByteCount(0);
  await backUpToDirectory();
  expect(await screen.findByText(/Free up about/)).toBeOnTheScreen();
});

test("restores from the first-run screen into the app", async () => {
  const { device } = await renderApp({ scenario: "firstRun" });
  await pressControl("Restore from a backup");
  await chooseBackup(device, await createOtherBackup());
  await pressControl("Restore this backup");
  await pressControl("OK");
  expect(await screen.findByText("Lakeside Dental")).toBeOnTheScreen();
});

test("compares the backup with this phone before replacing anything", async () => {
  const { device } = await renderApp();
  await openFromMore("Restore");
  await chooseBackup(device, await createOtherBackup());
  expect(await screen.findByLabelText("Photos: This phone 0, Backup 2")).toBeOnTheScreen();
});

test("keeps the data when the replacement is not confirmed", async () => {
  const { device, context } = await renderApp();
  await openFromMore("Restore");
  await chooseBackup(device, await createOtherBackup());
  await pressControl("Restore this backup");
  await pressControl("Cancel");
  expect((await getBusinessProfile(context)).name).toBe("Evergreen Yard Co.");
});

test("explains a file that is not a backup", async () => {
  const { device } = await renderApp();
  await openFromMore("Restore");
  await chooseBackup(device, Uint8Array.of(1, 2, 3));
  expect(await screen.findByText(/isn’t a Spadework backup/)).toBeOnTheScreen();
});
