import { addCustomLine, openEditorTab, presentEstimate, startEstimate } from "./steps/editor";
import {
  checkVariantAfterSigning,
  chooseMenuAction,
  clickButton,
  clickDialogButton,
  expectPresentTotal,
  openEstimate,
  openStatusTab,
  signEstimate,
} from "./steps/estimates";
import { addRectangle } from "./steps/measure";
import { expect, test } from "./support/fixtures";

const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true });

async function startPricedEstimate(page) {
  await startEstimate(page);
  await addCustomLine(page, { description: "Mulch beds", price: "2,000" });
}

test("the variant of a signed estimate replaces it once it is signed too", async ({ page, app }) => {
  await app.open();
  await startEstimate(page);
  await addRectangle(page, { length: "20", width: "10", name: "Front bed" });
  await addCustomLine(page, { description: "Mulch beds", price: "2,000" });
  await presentEstimate(page);
  await checkVariantAfterSigning(page);

  await presentEstimate(page);
  await signEstimate(page);
  await clickButton(page, "Back");
  await openStatusTab(page, "Accepted");
  await expect(page.getByRole("button", { name: /Q-0001.*Replaced by Q-0002/ })).toBeVisible();
});

test("a customer switches variant, ticks an option and signs, and the others are declined", async ({ page, app }) => {
  await app.open({ scenario: "sample" });
  await openEstimate(page, "Maple Court");
  await clickButton(page, "Present");
  await page.getByRole("radio", { name: /^Good/ }).click();
  await expectPresentTotal(page, "$7,667.62");
  await page.getByRole("checkbox", { name: /^Sealing/ }).click();
  await expectPresentTotal(page, "$8,533.42");
  await signEstimate(page);

  await expect(getVisibleText(page, "Q-0037 · Good · Courtyard patio")).toBeVisible();
  await expect(page.getByRole("button", { name: /Not chosen/ })).toHaveCount(2);
});

test("presenting an estimate with an unpriced line leads to that line", async ({ page, app }) => {
  await app.open();
  await startEstimate(page);
  await addCustomLine(page, { description: "Stump grinding" });
  await presentEstimate(page);
  await clickDialogButton(page, "Add the price");
  await expect(page.getByRole("textbox", { name: "Description" })).toHaveValue("Stump grinding");
});

test("a shared draft is marked sent only when the owner says that it went", async ({ page, app }) => {
  await app.open();
  await startPricedEstimate(page);
  await chooseMenuAction(page, "Preview and share");
  await clickButton(page, "Share");
  await clickDialogButton(page, "Not yet");
  await expect(getVisibleText(page, /^Draft · until/)).toBeVisible();

  await clickButton(page, "Share");
  await clickDialogButton(page, "Mark sent");
  await expect(getVisibleText(page, "Until Jun 11")).toHaveCount(1);
  await expect(getVisibleText(page, /^Draft · until/)).toBeHidden();
});

test("a job is duplicated for another customer", async ({ page, app }) => {
  await app.open({ scenario: "sample" });
  await openEstimate(page, "Birch Lane");
  await chooseMenuAction(page, "Duplicate as a new job");
  await clickDialogButton(page, "Another customer");
  await clickButton(page, /Hilltop Bakery/);
  await expect(page.getByRole("heading", { name: "Hilltop Bakery" })).toBeVisible();
  await expect(getVisibleText(page, "Q-0043 · Cleanup")).toBeVisible();
});

for (const [timezoneId, utcOffset] of [
  ["America/Los_Angeles", "-07:00"],
  ["Australia/Sydney", "+10:00"],
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("an estimate saved three times is valid through 30 June and expires at midnight", async ({ page, app }) => {
      await app.open();
      await startPricedEstimate(page);
      await openEditorTab(page, "Details");
      for (let saveCount = 0; saveCount < 3; saveCount += 1) {
        await clickButton(page, /^Valid until/);
        const picker = page.getByRole("textbox", { name: "Valid until" });
        await picker.clear();
        await picker.fill("2027-06-30");
        await expect(page.getByRole("button", { name: "Valid until, Jun 30, 2027" })).toBeVisible();
      }
      await chooseMenuAction(page, "Mark sent");
      await clickButton(page, "Back");

      await openStatusTab(page, "Sent");
      await app.resumeOn(new Date(`2027-06-30T23:30:00${utcOffset}`));
      await expect(page.getByRole("button", { name: /Q-0001.*Expires today/ })).toBeVisible();
      await app.resumeOn(new Date(`2027-07-01T00:00:00${utcOffset}`));
      await openStatusTab(page, "Expired");
      await expect(page.getByRole("button", { name: /Q-0001.*Expired Jun 30/ })).toBeVisible();
    });
  });
}
