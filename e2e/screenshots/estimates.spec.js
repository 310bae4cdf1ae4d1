import { chooseMenuAction, clickButton, clickDialogButton, expectText, getButton, openTab } from "../steps/controls";
import { addCustomLine, startEstimate } from "../steps/editor";
import { openEstimate } from "../steps/estimates";
import { test } from "../support/fixtures";

test("the empty list", async ({ page, app, captureScreen }) => {
  await app.open();
  await expectText(page, "No estimates yet");
  await captureScreen("estimates-empty");
});

test("the list in every status @tablet", async ({ page, app, captureScreen }) => {
  await app.open({ scenario: "sample" });
  const summaries = {
    Draft: "being priced",
    Sent: "Waiting on",
    Accepted: "won",
    Declined: "lost",
    Expired: "follow up",
  };
  for (const [status, summary] of Object.entries(summaries)) {
    await openTab(page, status);
    await expectText(page, summary);
    await captureScreen(`estimates-${status.toLowerCase()}`);
  }
  await page.getByLabel("Search customers").fill("nunez");
  await expectText(page, "Elena Núñez");
  await captureScreen("estimates-search");
  await page.getByLabel("Search customers").fill("Zimmer");
  await expectText(page, "No estimates found");
  await captureScreen("estimates-search-empty");
});

test("a sent estimate with variants", async ({ page, app, captureScreen }) => {
  await app.open({ scenario: "sample" });
  await openEstimate(page, "Maple Court");
  await expectText(page, "Variants of this job");
  await captureScreen("estimate-detail-sent");
  await getButton(page, "See every page").scrollIntoViewIfNeeded();
  await captureScreen("estimate-detail-preview");
  await clickButton(page, "Mark declined");
  await captureScreen("estimate-decline-variants");
  await clickDialogButton(page, "Cancel");
  await clickButton(page, "Mark accepted");
  await captureScreen("estimate-mark-accepted");
  await clickDialogButton(page, "Cancel");
  await chooseMenuAction(page, "Create variant");
  await expectText(page, "Create a variant");
  await captureScreen("estimate-create-variant");
});

test("a sent estimate whose total has changed", async ({ page, app, captureScreen }) => {
  await app.open({ scenario: "sample" });
  await openEstimate(page, "Maple Court");
  await clickButton(page, "Edit");
  await addCustomLine(page, { description: "Gate repair", price: "80" });
  await getButton(page, "Preview and share").scrollIntoViewIfNeeded();
  await captureScreen("editor-changed-since-sent");
  await clickButton(page, "Preview and share");
  await expectText(page, "View PDF");
  await captureScreen("estimate-detail-changed-since-sent");
});

test("a signed estimate and its order list @tablet", async ({ page, app, captureScreen }) => {
  await app.open({ scenario: "sample" });
  await openEstimate(page, "Tom and Priya Shah");
  await expectText(page, "To change the work");
  await captureScreen("estimate-detail-signed");
  await clickButton(page, "Edit");
  await captureScreen("estimate-locked-dialog");
  await clickDialogButton(page, "Cancel");
  await clickButton(page, "Order list");
  await expectText(page, "Share list");
  await captureScreen("order-list");
});

test("an expired estimate", async ({ page, app, captureScreen }) => {
  await app.open({ scenario: "sample" });
  await openTab(page, "Expired");
  await clickButton(page, /^Grace Lindqvist/);
  await expectText(page, "View PDF");
  await captureScreen("estimate-detail-expired");
  await clickButton(page, "Extend");
  await captureScreen("estimate-extend");
});

test("reminders without the notification permission", async ({ page, app, captureScreen }) => {
  await app.open({ scenario: "sample", controls: [["setPermission", "notifications", "denied"]] });
  await openTab(page, "Sent");
  await expectText(page, "Open estimate");
  await captureScreen("reminder-banner");
  await openTab(page, "More");
  await clickButton(page, /Reminders/);
  await expectText(page, "Notifications are off");
  await captureScreen("reminder-settings");
});

test("an unfinished draft for a customer with a long name", async ({ page, app, captureScreen }) => {
  await app.open();
  await startEstimate(page, { name: "The Residences at Whispering Pines Homeowners Association, Phase Two" });
  await addCustomLine(page, { description: "Retaining wall", price: "1,250,000" });
  await clickButton(page, "Present");
  await expectText(page, "Accept and sign");
  await captureScreen("present-long-name");
  await clickButton(page, "Leave customer view");
  await clickDialogButton(page, "Leave");

  await addCustomLine(page, { description: "Stump grinding" });
  await clickButton(page, "Present");
  await expectText(page, "A line needs a price");
  await captureScreen("estimate-unpriced-dialog");
  await clickDialogButton(page, "Cancel");
  await clickButton(page, "More actions");
  await captureScreen("estimate-menu");
  await clickDialogButton(page, /Preview and share/);
  await expectText(page, "marked Draft");
  await captureScreen("estimate-detail-unpriced");
  await clickButton(page, "Back");
  await clickButton(page, "Back");
  await expectText(page, "being priced");
  await captureScreen("estimates-long-name");
});
